import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { randomId } from "../random-id";

/** Stops the screen from locking by itself, which would halt the app's timers and sound, until the returned function is called. */
export function keepAwake(onChange: (held: boolean) => void = () => {}): () => void {
  const tag = randomId();
  const kept = activateKeepAwakeAsync(tag).then(
    () => onChange(true),
    () => onChange(false),
  );
  return () => void kept.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
