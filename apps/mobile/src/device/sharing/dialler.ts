import { openURL } from "expo-linking";

const GIVE_UP_AFTER_MS = 3000;

/**
 * Opens the dialler at 112, and says whether the system took the request. Nothing can tell whether
 * a call followed. `canOpenURL` is not asked, since it says no on phones that dial perfectly well.
 */
export function dial112(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), GIVE_UP_AFTER_MS);
    void openURL("tel:112")
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}
