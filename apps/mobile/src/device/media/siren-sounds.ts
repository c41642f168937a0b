export type SirenSound = "emergency" | "drill";

export const sirenSounds: Record<SirenSound, number> = {
  emergency: require("@assets/emergency.wav"),
  drill: require("@assets/drill.wav"),
};

/** Alternating pause and vibration lengths, in milliseconds. */
export const sirenVibration = [0, 600, 200, 600, 1100];
export const sirenVibrationMs = sirenVibration.reduce((sum, ms) => sum + ms);
