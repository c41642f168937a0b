import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";
import { button, expectAccessible } from "./steps";

export function checkbox(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name });
}

/** A screen reader's press, which need not wait out the guard against double taps. */
export function pressAtOnce(page: Page, name: string | RegExp): Promise<void> {
  return button(page, name).dispatchEvent("click");
}

/** The first two taps, from any tab. */
export async function chooseKind(page: Page, kind: string): Promise<void> {
  await button(page, "Emergency").click();
  await pressAtOnce(page, new RegExp(`^${kind}`));
}

/** All four taps. */
export async function sendAlert(page: Page, kind: string): Promise<void> {
  await chooseKind(page, kind);
  await pressAtOnce(page, "Alert my groups");
  await pressAtOnce(page, "Send");
}

/** Alerts come at night. Only the colours differ in dark, so only contrast is checked again. */
export async function expectAccessibleDayAndNight(page: Page): Promise<void> {
  const app = page.locator("#root > div").first();
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(app).not.toHaveCSS("background-color", "rgb(255, 255, 255)");
  const { violations } = await new AxeBuilder({ page }).withRules("color-contrast").setLegacyMode().analyze();
  expect(violations.flatMap(({ nodes }) => nodes.map(({ html }) => html))).toEqual([]);
  await page.emulateMedia({ colorScheme: "light" });
  await expect(app).toHaveCSS("background-color", "rgb(255, 255, 255)");
}
