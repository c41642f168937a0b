// A made-up language: English with each small vowel doubled, which is about a third longer. It takes Finnish's place.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { formatter } from "@lingui/format-po";
import { type Page, test } from "@playwright/test";
import { languageNames } from "@watch/shared/i18n/catalogues/languages";
import { messageKey } from "@watch/shared/i18n/message-key";

export const longLocale = "fi-FI";

/** A text of the app's words alone. One that holds a person's words may end in an ellipsis. */
export const onlyLengthened = /^(?=.*[áéíóú])(?!.*[aeiou](?![áéíóú]))/s;

const twins: Record<string, string> = { a: "á", e: "é", i: "í", o: "ó", u: "ú" };
const icuOrVowel = /\{\w+(?:\}|, \w+)|(?<=(?:plural,|select,|\}) )(?:one|other) (?=\{)|([aeiou])/g;

async function catalogue(): Promise<Record<string, string>> {
  const filename = join(test.info().project.testDir, "../../../packages/shared/locales/fi.po");
  const about = { locale: "fi", sourceLocale: "en", filename };
  const messages = Object.values(await formatter().parse(readFileSync(filename, "utf8"), about));
  return Object.fromEntries(
    messages.map(({ message = "", context }) => [
      messageKey(message, context ?? ""),
      message.replace(icuOrVowel, (found, vowel = "") => found + (twins[vowel] ?? "")),
    ]),
  );
}

/** Finds English words whether they were lengthened or not. */
export function anyLength(english: string | RegExp, { whole = false } = {}): RegExp {
  if (english instanceof RegExp)
    return new RegExp(english.source.replace(/[aeiou]/gi, "$&[áéíóú]?"), english.flags);
  const escaped = english.replace(/[.?()]/g, "\\$&");
  return anyLength(whole ? new RegExp(`^${escaped}$`) : new RegExp(escaped, "i"));
}

function wordsIn(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}

/** The names of months and days, alone and in a date. */
function dateWords(): string[] {
  const days = Array.from({ length: 12 }, (_, month) => new Date(2027, month, 15));
  const styles = (["short", "long"] as const).flatMap((length): Intl.DateTimeFormatOptions[] => [
    { weekday: length },
    { month: length },
    { weekday: length, day: "numeric", month: length },
  ]);
  return wordsIn(days.map((day) => styles.map((style) => day.toLocaleString(longLocale, style))).join());
}

/** Serves the language. Returns a search for words on the page that come from neither it nor the server. */
export async function serveLongLanguage(page: Page): Promise<() => Promise<string[]>> {
  const json = await catalogue();
  await page.route("**/app/languages/fi-*", (route) => route.fulfill({ json }));

  const known = new Set([...dateWords(), "klo", ...Object.values(languageNames)]);
  const learn = (_: string, value: unknown): void => {
    if (typeof value === "string") for (const word of wordsIn(value)) known.add(word);
  };
  page.on("response", (response) => {
    if (
      !response.headers()["content-type"]?.startsWith("application/json") ||
      response.url().includes("/app/")
    )
      return;
    // A body is lost when the page moves on.
    response.text().then(
      (body) => JSON.parse(body, learn),
      () => {},
    );
  });

  return async () => {
    const texts = await page
      .locator("#root *")
      .evaluateAll((all) =>
        all.flatMap((each) => [
          each.ariaLabel ?? "",
          each.getAttribute("placeholder") ?? "",
          each.childElementCount === 0 ? (each.textContent ?? "") : "",
        ]),
      );
    return texts.filter((text) =>
      wordsIn(text).some((word) => /[aeiou](?![áéíóú])/.test(word) && !known.has(word)),
    );
  };
}
