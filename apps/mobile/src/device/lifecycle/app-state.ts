import { AppState, Linking, Platform } from "react-native";

export function isInFront(): boolean {
  return AppState.currentState !== "background";
}

/** Reports each move between the front and the background. iOS's brief "inactive" state is neither. */
export function watchAppState(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "inactive") onChange(state === "active");
  });
  return () => subscription.remove();
}

/** Opens the app's page in the phone's settings. A browser has no such page. */
export const openPhoneSettings = Platform.OS === "web" ? null : (): void => void Linking.openSettings();
