export type SirenSound = "emergency" | "drill";

export const alarmSounds: Record<SirenSound, number> = {
  emergency: require("../../../assets/emergency.wav"),
  drill: require("../../../assets/drill.wav"),
};

/** Milliseconds of stillness and of vibration, in turn. */
export const alarmVibration = [0, 600, 200, 600, 1100];
export const alarmVibrationMs = alarmVibration.reduce((sum, ms) => sum + ms);
