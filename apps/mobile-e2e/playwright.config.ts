import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

/** Without one, Playwright uses the Chromium that it installed itself. */
const chromiumOnPath = ["chromium", "chromium-browser", "google-chrome"]
  .flatMap((name) => (process.env.PATH ?? "").split(delimiter).map((folder) => join(folder, name)))
  .find((path) => existsSync(path));

export default defineConfig({
  testDir: "tests",
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: chromiumOnPath },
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
});
