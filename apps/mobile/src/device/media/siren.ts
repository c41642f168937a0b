import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform, Vibration } from "react-native";
import { create } from "zustand";
import { type SirenSound, sirenSounds, sirenVibration, sirenVibrationMs } from "./siren-sounds";

/** Only a browser needs a tap before it may play. */
export const useSoundArmed = create<boolean | undefined>(() => true);

function vibrate(forMs: number): void {
  // iOS fixes the length of a vibration, and reads a pattern as the pauses alone.
  if (Platform.OS === "ios") return Vibration.vibrate([0, 700, 1800], true);
  // A final zero-length vibration keeps pauses and vibrations alternating when the pattern repeats.
  const rounds = Array.from({ length: Math.ceil(forMs / sirenVibrationMs) }, () => [...sirenVibration, 0]);
  Vibration.vibrate(rounds.flat());
}

/**
 * Sounds and vibrates, even with the ringer switched off, until the returned function is called. Android runs
 * no timer in the background to call it, so there the siren also ends by itself after `forMs`.
 */
export function soundSiren(sound: SirenSound, forMs: number): () => void {
  const until = Date.now() + forMs;
  vibrate(forMs);
  let stopped = false;
  const playing = setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
    .then(() => {
      if (stopped) return undefined;
      const player = createAudioPlayer(sirenSounds[sound]);
      player.loop = true;
      player.addListener("playbackStatusUpdate", ({ playing: isPlaying }) => {
        if (isPlaying && Date.now() >= until) player.pause();
      });
      player.play();
      return player;
    })
    // During a call the phone refuses to play, so it only vibrates.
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
