import { AppRegistry, Platform } from "react-native";

const holds = new Set<Promise<void>>();

// Android runs timers in the background only during a task. `plugins/android.js` starts this one whenever the app leaves the front.
if (Platform.OS === "android")
  AppRegistry.registerHeadlessTask("keep-timers", () => async () => {
    await Promise.all(holds);
  });

/** Keeps timers running behind the dialler until the returned function is called. iOS suspends the app all the same. */
export function keepTimersRunning(): () => void {
  let release: () => void;
  const hold = new Promise<void>((resolve) => (release = resolve));
  holds.add(hold);
  return () => {
    holds.delete(hold);
    release();
  };
}
