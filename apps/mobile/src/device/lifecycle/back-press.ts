import { BackHandler } from "react-native";

/** Takes over Android's back button (Escape in a browser) until the returned function is called. */
export function captureBackPress(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
