import { type I18n, setupI18n } from "@lingui/core";
import { compileMessage } from "@lingui/message-utils/compileMessage";
import type { Language } from "./catalogues/languages";
import { messageKey } from "./message-key";

/** Translations by `messageKey`. `npm run translations` makes them from the PO files. */
export type Catalogue = Record<string, string>;

const catalogues: Partial<Record<Language, Catalogue>> = {};
const translators: Record<string, I18n> = {};

let chosen: { language: Language; locale: string } = { language: "en", locale: "en-GB" };
let scoped = (): Language | undefined => undefined;

export function addCatalogue(language: Language, catalogue: Catalogue): void {
  catalogues[language] = catalogue;
}

export function hasCatalogue(language: Language): boolean {
  return language in catalogues;
}

/** For the app, which has one reader. The locale adds their region's way with dates and numbers. */
export function chooseLanguage(language: Language, locale: string = localeOf(language)): void {
  chosen = { language, locale };
}

/** For the app, when it words a text for other readers. `task` must not be asynchronous. */
export function withLanguage<Result>(language: Language, task: () => Result): Result {
  const before = chosen;
  if (language !== before.language) chooseLanguage(language);
  try {
    return task();
  } finally {
    chosen = before;
  }
}

/** For the server, where each request and each recipient has a language of its own. */
export function scopeLanguageBy(read: () => Language | undefined): void {
  scoped = read;
}

function localeOf(language: Language): string {
  return language === "en" ? "en-GB" : language;
}

export function currentLanguage(): Language {
  return scoped() ?? chosen.language;
}

export function currentLocale(): string {
  const language = scoped();
  return language ? localeOf(language) : chosen.locale;
}

/**
 * Gives an ICU message in the reader's language. Write the English in place, and call this when the words are
 * needed, never when a module loads. `context` tells two meanings of the same English apart.
 */
export function t(english: string, values?: Record<string, string | number>, context?: string): string {
  const language = currentLanguage();
  const message = catalogues[language]?.[messageKey(english, context)] ?? english;
  if (!values || !message.includes("{")) return message;

  const locale = currentLocale();
  const translator = (translators[locale] ??= setupI18n({ locale, messages: { [locale]: {} } }));
  if (!translator.messages[message]) translator.load(locale, { [message]: compileMessage(message) });
  // Lingui decodes escapes such as \x0a in its result, and a person's text must stay as they wrote it.
  const escaped = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === "string" ? value.replaceAll("\\", "\\x5c") : value,
  ]);
  return translator.t(message, Object.fromEntries(escaped));
}
