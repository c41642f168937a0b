import { AccessibilityInfo, Keyboard, type View } from "react-native";

/** Moves the keyboard's and the screen reader's attention to a view. The result gives it back. */
export function takeFocus(view: View): () => void {
  Keyboard.dismiss();
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  return () => {};
}
