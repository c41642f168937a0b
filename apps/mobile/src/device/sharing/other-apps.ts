import { openURL } from "expo-linking";

/** Returns whether an app on the phone opened the link. */
export function openInOtherApp(link: string): Promise<boolean> {
  return openURL(link).then(
    () => true,
    () => false,
  );
}
