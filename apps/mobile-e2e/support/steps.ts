import { expect, type Locator, type Page } from "@playwright/test";
import { codeIn } from "@watch/test-utils/mailbox";
import type { TestServer } from "@watch/test-utils/test-server";

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole("button", { name, exact: true });
}

export function field(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole("textbox", { name, exact: true });
}

export function checkbox(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole("checkbox", { name });
}

export function heading(page: Page, name: string | RegExp): Locator {
  return page.getByRole("heading", { name, exact: true });
}

/** Words on the screen in front. The screens behind it are still in the page. */
export function words(within: Page | Locator, text: string | RegExp): Locator {
  return within.getByText(text).filter({ visible: true });
}

/** After a load, Home asks for nothing but the tap or key that lets the browser play sound. */
export function turnSoundOn(page: Page): Promise<void> {
  return page.keyboard.press("a");
}

/** Answers "Not now" to the questions that follow a sign-in or the first group, whenever they come. */
export async function skipFirstSteps(page: Page): Promise<void> {
  const welcome = heading(page, "Welcome");
  await page.removeLocatorHandler(welcome);
  await page.addLocatorHandler(welcome, () =>
    expect(async () => {
      await button(page, "Not now").evaluateAll((found: HTMLElement[]) => found[0]?.click());
      expect(await welcome.count()).toBe(0);
    }).toPass(),
  );
}

/** Signs in as a person does, with the code from the real mail. Give a `name` for a new account. */
export async function signInByMail(
  page: Page,
  server: TestServer,
  email: string,
  name?: string,
): Promise<void> {
  await field(page, "E-mail address").fill(email);
  await button(page, "Send me a code").click();
  let mail = await server.mailbox.next(email);
  while (!mail.text.includes("sign-in code")) mail = await server.mailbox.next(email);
  await field(page, "Six-digit code").fill(codeIn(mail));
  await button(page, "Sign in").click();
  if (name !== undefined) {
    await field(page, "Your name").fill(name);
    await button(page, "Continue").click();
  }
  await skipFirstSteps(page);
}

/** Starts noting what the page asks the phone to dial. */
export async function watchDialler(page: Page): Promise<string[]> {
  const dialled: string[] = [];
  await page.exposeFunction("noteDialled", (url: string) => dialled.push(url));
  await page.evaluate(`navigation.addEventListener("navigate", (event) => {
    if (!event.destination.url.startsWith("tel:")) return;
    event.preventDefault();
    noteDialled(event.destination.url);
  })`);
  return dialled;
}

const pictures = [
  { suffix: "390", colorScheme: "light", width: 390, height: 844 },
  { suffix: "320", colorScheme: "dark", width: 320, height: 640 },
  { suffix: "zoomed", colorScheme: "light", width: 195, height: 422 },
  { suffix: "laptop", colorScheme: "light", width: 1280, height: 800 },
] as const;

/** With SCREENSHOTS set to a folder, saves the screen there in each of the sizes above. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  const viewport = page.viewportSize();
  if (!folder || !viewport) return;

  for (const { suffix, colorScheme, ...size } of pictures) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    // Only a picture depends on this wait: it lets a sheet finish sliding in.
    await page.waitForTimeout(300);
    await page.screenshot({ path: `${folder}/${name.replace(/\W+/g, "-")}.${suffix}.png` });
  }
  await page.setViewportSize(viewport);
}
