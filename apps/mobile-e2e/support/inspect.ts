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

/** Text that ends in an ellipsis, or that spills out of a box around it. What scrolls is not cut. */
function textCutShort(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll("div[dir=auto], [role=heading][dir=auto]")]
      .filter((text) => {
        if (!text.checkVisibility({ visibilityProperty: true })) return false;
        if (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4) return true;
        const own = text.getBoundingClientRect();
        const letters = new Range();
        letters.selectNodeContents(text);
        if (
          getComputedStyle(text).whiteSpace === "nowrap" &&
          letters.getBoundingClientRect().width > own.width + 0.1
        )
          return true;
        for (let box = text.parentElement; box; box = box.parentElement) {
          const { overflow } = getComputedStyle(box);
          if (/auto|scroll/.test(overflow)) break;
          if (overflow === "visible" && !box.role) continue;
          const { left, right, top, bottom } = box.getBoundingClientRect();
          if (Math.max(left - own.left, own.right - right, top - own.top, own.bottom - bottom) > 2)
            return true;
        }
        return false;
      })
      .map((text) => text.textContent ?? ""),
  );
}

/** No text is past the window's edge, and none that matches `whole` is cut short. */
export async function expectToFit(page: Page, whole: RegExp = /./): Promise<void> {
  const misfits = async () => [
    ...(await textPastTheEdge(page)),
    ...(await textCutShort(page)).filter((text) => whole.test(text)),
  ];
  await expect.poll(misfits).toEqual([]);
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
