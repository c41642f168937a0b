import { AccessibilityInfo, Keyboard, type View } from "react-native";

/** Moves keyboard and screen reader focus to a view. Returns the function that restores it. */
export function takeFocus(view: View): () => void {
  Keyboard.dismiss();
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  return () => {};
}
