import { t } from "@watch/shared/i18n/translate";

/** What the phone itself shows for the app. `npm run translations` writes it to assets/native-words.json. */
export function nativeWords(): Record<"ios" | "android", Record<string, string>> {
  const name = t("Neighbourhood Watch");
  return {
    ios: {
      CFBundleDisplayName: name,
      NSLocationWhenInUseUsageDescription: t(
        "Your location goes with the alerts and reports that you send, so that neighbours can find the place.",
      ),
      NSPhotoLibraryUsageDescription: t("Choose photos for a report or for your profile."),
      NSCameraUsageDescription: t("Take photos for a report or for your profile."),
    },
    android: { app_name: name },
  };
}
