import { expect, type Page } from "@playwright/test";

/** Waits for both service workers. Playwright's `setOffline` hangs while one of them is still being fetched. */
export async function workersAreReady(page: Page): Promise<void> {
  const active =
    "navigator.serviceWorker.getRegistrations().then((all) => all.filter((one) => one.active).length)";
  await expect.poll(() => page.evaluate(active)).toBe(2);
}
