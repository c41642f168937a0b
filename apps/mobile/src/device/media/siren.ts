import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform, Vibration } from "react-native";
import { type SirenSound, alarmSounds, alarmVibration, alarmVibrationMs } from "./siren-sounds";

function vibrate(forMs: number): void {
  // iOS fixes the length of a vibration, and reads a pattern as the pauses alone.
  if (Platform.OS === "ios") return Vibration.vibrate([0, 700, 1800], true);
  // The empty vibration at the end keeps the next round's pauses and vibrations in their turns.
  const rounds = Array.from({ length: Math.ceil(forMs / alarmVibrationMs) }, () => [...alarmVibration, 0]);
  Vibration.vibrate(rounds.flat());
}

/**
 * Sounds and vibrates, even with the ringer switched off, until the result is called. Android runs
 * no timer in the background to call it, so there the alarm also ends by itself after `forMs`.
 */
export function soundSiren(sound: SirenSound, forMs: number): () => void {
  const until = Date.now() + forMs;
  vibrate(forMs);
  let stopped = false;
  const playing = setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
    .then(() => {
      if (stopped) return undefined;
      const player = createAudioPlayer(alarmSounds[sound]);
      player.loop = true;
      player.addListener("playbackStatusUpdate", ({ playing: isPlaying }) => {
        if (isPlaying && Date.now() >= until) player.pause();
      });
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
