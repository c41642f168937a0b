import { expect, type Frame, type Page, test } from "@playwright/test";
import axe from "axe-core";
import { screenshot } from "./steps";

const wcag22aa: axe.RunOnly = {
  type: "tag",
  values: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"],
};
const contrast: axe.RunOnly = { type: "rule", values: ["color-contrast"] };
const pageColours = { light: "rgb(255, 255, 255)", dark: "rgb(26, 29, 33)" };

/** Loading axe, and carrying its full report out of the page, would each cost more than running it. */
async function violationsIn(frame: Frame, runOnly: axe.RunOnly): Promise<string[]> {
  if (!(await frame.evaluate(() => "axe" in window))) await frame.evaluate(axe.source);
  const options: axe.RunOptions = { runOnly, iframes: false, selectors: false, resultTypes: ["violations"] };
  return frame.evaluate(async (options) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(options);
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, options);
}

function textPastTheEdge(page: Page): Promise<(string | null)[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto]")]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return text.checkVisibility({ visibilityProperty: true }) && (left < -1 || right > innerWidth + 1);
      })
      .map((text) => text.textContent),
  );
}

async function switchTo(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("#root > div").first()).toHaveCSS("background-color", pageColours[colorScheme]);
}

/** Checks all of WCAG 2.2 AA that axe can. It looks again at something that is still fading in. */
export async function expectAccessible(frame: Frame, runOnly: axe.RunOnly = wcag22aa): Promise<void> {
  await expect.poll(() => violationsIn(frame, runOnly)).toEqual([]);
}

/** The screen fits its window and passes axe. Only the colours differ in dark, so only contrast is checked again. */
export function inspect(page: Page, name: string): Promise<void> {
  return test.step(`inspect ${name}`, async () => {
    await expect.poll(() => textPastTheEdge(page)).toEqual([]);
    await expectAccessible(page.mainFrame());
    await switchTo(page, "dark");
    await expectAccessible(page.mainFrame(), contrast);
    await switchTo(page, "light");
    await screenshot(page, name);
  });
}
