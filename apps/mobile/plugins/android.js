// What the generated Android project needs beyond Expo's own settings.
const {
  CodeGenerator,
  withAndroidManifest,
  withGradleProperties,
  withMainActivity,
  withMainApplication,
  withPlugins,
} = require("expo/config-plugins");

/**
 * A plugin that puts Kotlin before a line of a generated file, or after it with an offset of 1.
 * @param {typeof withMainActivity} withFile
 * @param {{ tag: string, anchor: RegExp, offset?: number, kotlin: string }} addition
 */
function addKotlin(withFile, { tag, anchor, offset = 0, kotlin }) {
  return (config) =>
    withFile(config, (mod) => {
      const merging = { tag, anchor, offset, comment: "//", src: mod.modResults.contents, newSrc: kotlin };
      mod.modResults.contents = CodeGenerator.mergeContents(merging).contents;
      return mod;
    });
}

// The task is in src/device/lifecycle/background-timers.ts. It ends at once unless an alert is being sent.
const timersBehindTheDialler = addKotlin(withMainActivity, {
  tag: "keep-timers",
  anchor: /^class MainActivity/,
  offset: 1,
  kotlin: `
  override fun onPause() {
    runCatching {
      (application as com.facebook.react.ReactApplication).reactHost?.currentReactContext?.let { context ->
        val data = com.facebook.react.bridge.Arguments.createMap()
        val task = com.facebook.react.jstasks.HeadlessJsTaskConfig("keep-timers", data, 360_000L, true)
        com.facebook.react.jstasks.HeadlessJsTaskContext.getInstance(context).startTask(task)
      }
    }
    super.onPause()
  }`,
});

// An app that is killed during a call gets its first link again, which would open in place of the emergency.
const linksOpenOnce = addKotlin(withMainActivity, {
  tag: "links-open-once",
  anchor: /super\.onCreate\(null\)/,
  kotlin: `
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) {
      intent.data = null
    }`,
});

// OkHttp runs five requests at a time, so on a bad signal an alert would queue behind lists that hang.
// Only a builder that is given the context has an HTTP cache.
const noQueueForAlerts = addKotlin(withMainApplication, {
  tag: "no-request-queue",
  anchor: /super\.onCreate\(\)/,
  offset: 1,
  kotlin: `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      val dispatcher = okhttp3.Dispatcher()
      dispatcher.maxRequests = 256
      dispatcher.maxRequestsPerHost = 256
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder(applicationContext).dispatcher(dispatcher).build()
    }`,
});

/** With the default of 6 MB, a large cache would leave no room for an unsent report. */
function roomToStore(config) {
  const key = "AsyncStorage_db_size_in_MB";
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((line) => line.key !== key),
      { type: "property", key, value: "50" },
    ];
    return mod;
  });
}

/** Up to Android 9, the picker opens no camera without this permission. Later versions are never asked for it. */
function cameraOnOldPhones(config) {
  return withAndroidManifest(config, (mod) => {
    const storage = mod.modResults.manifest["uses-permission"].find(({ $ }) =>
      $["android:name"].endsWith(".WRITE_EXTERNAL_STORAGE"),
    );
    storage.$["android:maxSdkVersion"] = "28";
    return mod;
  });
}

module.exports = (config) =>
  withPlugins(config, [
    timersBehindTheDialler,
    linksOpenOnce,
    noQueueForAlerts,
    roomToStore,
    cameraOnOldPhones,
  ]);
