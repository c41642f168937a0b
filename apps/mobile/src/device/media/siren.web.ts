import { Asset } from "expo-asset";
import { type SirenSound, sirenSounds, sirenVibration, sirenVibrationMs } from "./siren-sounds";

/** A browser stays silent until the page has been touched once, and Safari never vibrates. */
export function soundSiren(sound: SirenSound): () => void {
  const audio = new Audio(Asset.fromModule(sirenSounds[sound]).uri);
  audio.loop = true;
  audio.play().catch(() => {});

  const vibrate = (pattern: number[]): unknown =>
    "vibrate" in navigator && navigator.userActivation.hasBeenActive && navigator.vibrate(pattern);
  // A browser's pattern starts with a vibration, and does not repeat.
  const buzz = (): unknown => vibrate(sirenVibration.slice(1));
  buzz();
  const timer = setInterval(buzz, sirenVibrationMs);

  return () => {
    clearInterval(timer);
    vibrate([]);
    audio.pause();
  };
}
