import * as Haptics from "expo-haptics";

/** One strong haptic pulse. It does nothing on a phone with no motor. */
export function hapticPulse(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => {});
}
