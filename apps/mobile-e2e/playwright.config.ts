import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

/** Without one, Playwright uses the Chromium that it installed itself. */
const chromiumOnPath = ["chromium", "chromium-browser", "google-chrome"]
  .flatMap((name) => (process.env.PATH ?? "").split(delimiter).map((folder) => join(folder, name)))
  .find((path) => existsSync(path));

/** This list replaces Playwright's own, so it repeats what matters of that. */
const unwantedFeatures = [
  // The address bar's pop-ups are web pages of their own, which double the cost of opening a window.
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess",
  // Requests to the browser's maker.
  "OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch,MediaRouter,LensOverlay",
  // Behaviour that upsets automation.
  "AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding",
  "HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,ThirdPartyStoragePartitioning",
];

const launchOptions = {
  executablePath: chromiumOnPath,
  args: [`--disable-features=${unwantedFeatures.join(",")}`],
};

/** No test's page lives long enough to repay the optimising compilers, or needs an emulated graphics card. */
const frugalArgs = ["--js-flags=--no-opt --no-maglev", "--disable-gpu"];

export default defineConfig({
  testDir: "tests",
  forbidOnly: Boolean(process.env.CI),
  // Each worker has its own server, and each test its own people.
  fullyParallel: true,
  workers: "50%",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A sheet that is sliding away would still be found by its text.
    contextOptions: { reducedMotion: "reduce" },
    // A service worker would hide requests from `page.route`.
    serviceWorkers: "block",
    locale: "en-GB",
    timezoneId: "Europe/Stockholm",
    screenshot: "only-on-failure",
  },
  projects: [{ use: { launchOptions: { ...launchOptions, args: [...launchOptions.args, ...frugalArgs] } } }],
});
