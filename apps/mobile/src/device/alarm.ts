import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform, Vibration } from "react-native";
import { type AlarmSound, alarmSounds, alarmVibration } from "./alarm-sounds";

// iOS fixes the length of a vibration, and reads a pattern as the pauses alone.
const pattern = Platform.OS === "ios" ? [0, 700, 1800] : alarmVibration;

/** Sounds and vibrates, even with the ringer switched off, until the result is called. */
export function soundAlarm(sound: AlarmSound): () => void {
  Vibration.vibrate(pattern, true);
  let stopped = false;
  const playing = setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
    .then(() => {
      if (stopped) return undefined;
      const player = createAudioPlayer(alarmSounds[sound]);
      player.loop = true;
      player.play();
      return player;
    })
    // During a call the phone refuses to play, and the vibration has to do.
    .catch(() => undefined);

  return () => {
    stopped = true;
    Vibration.cancel();
    void playing.then((player) => {
      player?.pause();
      player?.release();
    });
  };
}
