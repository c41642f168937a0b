// Writes the app's two sounds into assets/. Run it after changing them: node scripts/make-sounds.mjs
import { writeFileSync } from "node:fs";

const RATE = 16_000;
const FADE_SECONDS = 0.01;

/** A note made of the given harmonics, faded at both ends so that it does not click. */
function note(hertz, seconds, { harmonics, loudness }) {
  return Array.from({ length: Math.round(seconds * RATE) }, (_, sample) => {
    const time = sample / RATE;
    const wave = harmonics.reduce((sum, n) => sum + Math.sin(2 * Math.PI * hertz * n * time) / n, 0);
    return loudness * wave * Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
  });
}

const rest = (seconds) => note(0, seconds, { harmonics: [], loudness: 0 });

/** 16-bit mono PCM. */
function wav(samples) {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 32_767).buffer);
  const header = Buffer.from("RIFF....WAVEfmt ....................data....");
  header.writeUInt32LE(36 + data.length, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

// A square wave near 520 Hz wakes older people, and those who hear badly, better than a high beep does.
const harsh = { harmonics: [1, 3, 5, 7, 9], loudness: 1 };
const soft = { harmonics: [1], loudness: 0.5 };
const twoTones = [...note(520, 0.35, harsh), ...note(690, 0.35, harsh)];

const sounds = {
  // The pause lets a screen reader be heard.
  "emergency.wav": [...twoTones, ...twoTones, ...rest(1.1)],
  "drill.wav": [...note(523, 0.2, soft), ...note(659, 0.2, soft), ...note(784, 0.4, soft), ...rest(1.7)],
};

for (const [name, samples] of Object.entries(sounds)) {
  writeFileSync(new URL(`../assets/${name}`, import.meta.url), wav(samples));
}
