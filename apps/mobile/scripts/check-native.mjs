// Checks what can be checked of the phone apps without Apple's or Google's SDK:
// both bundles build, and the generated projects ask for nothing more than we need.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const app = fileURLToPath(new URL("..", import.meta.url));
const modules = join(app, "../../node_modules");
// Inside the app, so that the copy finds the same packages.
const scratch = join(app, "dist/native-check");
const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");

const androidPermissions = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const iosPermissions = ["Camera", "LocationWhenInUse", "PhotoLibrary"];

const read = (...path) => readFileSync(join(...path), "utf8");
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function expo(cwd, ...args) {
  const env = { ...process.env, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };
  execFileSync(process.execPath, [expoCli, ...args], { cwd, env, stdio: ["ignore", "ignore", "inherit"] });
}

function checkBundles() {
  const output = join(scratch, "bundles");
  // Hermes's compiler refuses syntax that a phone could not run. It is not built for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  expo(app, "export", "--platform", "ios", "--platform", "android", ...bytecode, "--output-dir", output);
  assert.deepEqual(Object.keys(JSON.parse(read(output, "metadata.json")).fileMetadata).toSorted(), [
    "android",
    "ios",
  ]);
}

/** Gradle merges each library's manifest into the app's, so theirs count too. */
function checkAndroid() {
  const manifest = read(scratch, "android/app/src/main/AndroidManifest.xml");
  const libraries = Object.keys(JSON.parse(read(app, "package.json")).dependencies)
    .map((name) => join(modules, name, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path))
    .map((path) => read(path));
  const asked = matches([manifest, ...libraries].join(""), /<uses-permission[^>]*?permission\.(\w+)"/g);
  const removed = matches(manifest, /permission\.(\w+)" tools:node="remove"/g);

  assert.deepEqual(new Set(asked.filter((name) => !removed.includes(name))), new Set(androidPermissions));
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="neighbourhoodwatch"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  // With it on, the back button would pass by every sheet and dialog.
  assert.match(manifest, /enableOnBackInvokedCallback="false"/);
}

function checkAndroidAdditions() {
  const sources = join(scratch, "android/app/src/main/java");
  const kotlin = readdirSync(sources, { recursive: true })
    .filter((path) => path.endsWith(".kt"))
    .map((path) => read(sources, path))
    .join("");
  const [task] = matches(
    read(app, "src/device/lifecycle/background-timers.ts"),
    /registerHeadlessTask\("(.+?)"/g,
  );

  assert.deepEqual(matches(kotlin, /HeadlessJsTaskConfig\("(.+?)"/g), [task]);
  assert.equal(matches(kotlin, /(fun onPause)/g).length, 1);
  assert.match(kotlin, /intent\.data = null[^]*super\.onCreate\(null\)/);
  assert.match(kotlin, /setOkHttpClientFactory[^]*loadReactNative\(this\)/);
  assert.match(kotlin, /createClientBuilder\(applicationContext\)/);
  assert.match(read(scratch, "android/gradle.properties"), /^AsyncStorage_db_size_in_MB=50$/m);
}

function checkIos() {
  const project = readdirSync(join(scratch, "ios")).find((name) =>
    existsSync(join(scratch, "ios", name, "Info.plist")),
  );
  const info = read(scratch, "ios", project, "Info.plist");

  assert.deepEqual(new Set(matches(info, /<key>NS(\w+)UsageDescription</g)), new Set(iosPermissions));
  assert.match(info, /<string>neighbourhoodwatch<\/string>/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(info, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.match(read(scratch, "ios", project, "AppDelegate.swift"), /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(info, /UIBackgroundModes/);
  for (const [language, { ios }] of Object.entries(JSON.parse(read(app, "assets/native-words.json")))) {
    const strings = read(scratch, "ios", project, "Supporting", `${language}.lproj/InfoPlist.strings`);
    for (const name of iosPermissions) assert.ok(strings.includes(ios[`NS${name}UsageDescription`]));
  }
  assert.doesNotMatch(read(scratch, "ios", project, `${project}.entitlements`), /aps-environment/);
}

rmSync(scratch, { recursive: true, force: true });
try {
  mkdirSync(scratch, { recursive: true });
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(join(app, name), join(scratch, name), { recursive: true });
  }
  expo(scratch, "prebuild", "--no-install");
  checkAndroid();
  checkAndroidAdditions();
  checkIos();
  console.log("The iOS and Android projects ask only for the expected permissions.");
  checkBundles();
  console.log("The iOS and Android bundles build.");
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
