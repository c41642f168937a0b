import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { randomId } from "../random-id";

/** Stops the screen from locking by itself, which would halt the app's timers and sound, until the returned function is called. */
export function keepAwake(): () => void {
  const tag = randomId();
  // A browser may refuse.
  const kept = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void kept.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
