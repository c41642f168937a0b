import { expect, type Locator, type Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import type { Person } from "@watch/test-utils/people";
import type { Alert } from "@watch/shared/contracts/alerts";
import { inspect } from "./inspect";
import { button } from "./steps";

export const inStockholm = {
  geolocation: { latitude: 59.33258, longitude: 18.0649, accuracy: 12 },
  permissions: ["geolocation"],
};

/** An alert's position, in the same place. */
export const here = { lat: 59.3326, lng: 18.0649, accuracyM: 12 };

export async function alertsOf(person: Person): Promise<[Alert, ...Alert[]]> {
  return (await ok(person.get("/alerts"))).items;
}

export async function reachOf(sender: Person, { id }: { id: string }): Promise<Alert["reach"]> {
  return (await ok(sender.get(`/alerts/${id}`))).reach;
}

export async function atHome(page: Page): Promise<Page> {
  await expect(button(page, "New report")).toBeVisible();
  return page;
}

export function announced(page: Page, text: string): Locator {
  return page.locator(`[aria-live] [aria-label*="${text}"]`).first();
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

/** A screen of the flow has targets of 64 as well. */
export async function inspectStep(page: Page, name: string): Promise<void> {
  const targets = page.getByRole("button").or(page.getByRole("checkbox"));
  const small = await targets.evaluateAll((all) =>
    all
      .filter((target) => (target as HTMLElement).offsetHeight < 64)
      .map((target) => target.ariaLabel ?? target.textContent),
  );
  expect(small).toEqual([]);
  await inspect(page, name);
}
