import { AccessibilityInfo } from "react-native";

/** Has a screen reader say the words. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
