import { Asset } from "expo-asset";
import { create } from "zustand";
import { type SirenSound, sirenSounds, sirenVibration, sirenVibrationMs } from "./siren-sounds";

/** Whether the browser lets the siren play. Undefined until it has said. */
export const useSoundArmed = create<boolean | undefined>(() => undefined);

/** A WAV header and 30 ms of silence. It needs no network, and gives away nobody who is hiding. */
const SILENCE = `data:audio/wav;base64,UklGRggCAABXQVZFZm10IBAAAAABAAEAQB8AAIA+AAACABAAZGF0YeQBAAAA${"A".repeat(644)}`;

/** WebKit lets an element play at any time only if that same element has played during a tap. */
const audio = new Audio();
/** The last one is heard. */
let sirens: { sound: SirenSound }[] = [];

function play(): void {
  const siren = sirens.at(-1);
  // In Safari, "playback" passes the silent switch, and "ambient" leaves other apps' sound alone.
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = siren ? "playback" : "ambient";
  audio.src = siren ? Asset.fromModule(sirenSounds[siren.sound]).uri : SILENCE;
  audio.loop = siren !== undefined;
  audio.play().then(
    () => useSoundArmed.setState(true),
    // An abort means only that a later call has taken over.
    ({ name }: Error) => name !== "AbortError" && useSoundArmed.setState(false),
  );
}

// Not at the start of a touch: the "Sound is off" strip would leave, and move what is under the finger.
for (const gesture of ["click", "keydown"]) {
  addEventListener(gesture, () => useSoundArmed.getState() || play(), { capture: true });
}
// Some browsers need no tap, as for an installed app.
play();

function vibrate(pattern: number[]): void {
  // Safari cannot vibrate, Chromium logs an error before the first tap, and older Firefox does not know of taps.
  const { userActivation } = navigator as Partial<Navigator>;
  if ("vibrate" in navigator && userActivation?.hasBeenActive !== false) navigator.vibrate(pattern);
}

export function soundSiren(sound: SirenSound): () => void {
  const siren = { sound };
  sirens.push(siren);
  play();

  // A browser's pattern starts with a vibration, and does not repeat.
  const pattern = sirenVibration.slice(1);
  vibrate(pattern);
  const timer = setInterval(() => {
    vibrate(pattern);
    // On a bad signal, the sound may have failed to load.
    if (audio.error) play();
  }, sirenVibrationMs);

  return () => {
    clearInterval(timer);
    vibrate([]);
    sirens = sirens.filter((other) => other !== siren);
    audio.pause();
    // Silence takes its place, so that a headset's play button cannot start it again.
    play();
  };
}
