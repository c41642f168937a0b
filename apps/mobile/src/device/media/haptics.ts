import * as Haptics from "expo-haptics";

/** A firm knock. A phone with no motor just stays still. */
export function knock(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => {});
}
