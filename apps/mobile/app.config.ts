import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import nativeWords from "./assets/native-words.json";

const applicationId = process.env.APP_ID ?? "org.neighbourhoodwatch.app";
const prompts = nativeWords.en.ios;
const night = "#111827";

const config: ExpoConfig = {
  name: "Neighbourhood Watch",
  slug: "neighbourhood-watch",
  version: "0.2.0",
  scheme: "neighbourhoodwatch",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-monochrome.png",
      backgroundColor: night,
    },
    // A backup would copy the cached alerts and addresses to a third party.
    allowBackup: false,
    permissions: ["android.permission.VIBRATE"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", lang: "en-GB", favicon: "./assets/favicon.png" },
  experiments: { baseUrl: "/app" },
  locales: nativeWords,
  plugins: [
    ["expo-localization", { supportedLocales: Object.keys(nativeWords) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/notification.png", sounds: ["./assets/emergency.wav"] }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 160, backgroundColor: night }],
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "@react-native-community/datetimepicker",
    "./plugins/android.js",
  ],
};

// expo-notifications asks for Apple's push service, which we do not use and a free Apple account cannot sign.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults["aps-environment"];
  return mod;
});
