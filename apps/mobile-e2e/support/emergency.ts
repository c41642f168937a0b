import type { Locator, Page } from "@playwright/test";
import { button } from "./steps";

export function checkbox(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name });
}

/** The first two taps, from any tab. */
export async function chooseKind(page: Page, kind: string): Promise<void> {
  await button(page, "Emergency").click();
  await button(page, new RegExp(`^${kind}`)).click();
}

/** All four taps. */
export async function sendAlert(page: Page, kind: string): Promise<void> {
  await chooseKind(page, kind);
  await button(page, "Alert my groups").click();
  await button(page, "Send").click();
}
