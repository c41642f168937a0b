import { Platform, Share } from "react-native";

/** Most desktop browsers have no share sheet: offer Copy there instead. */
export const canShareText = Platform.OS !== "web" || "share" in navigator;

export async function shareText(message: string): Promise<void> {
  // A browser rejects when the person closes the sheet, which is no failure.
  await Share.share({ message }).catch(() => {});
}
