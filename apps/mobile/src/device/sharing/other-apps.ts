import { openURL } from "expo-linking";

/** Says whether some app on the phone took the link. */
export function openInOtherApp(link: string): Promise<boolean> {
  return openURL(link).then(
    () => true,
    () => false,
  );
}
