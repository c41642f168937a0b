import { AsyncLocalStorage } from "node:async_hooks";
import { allCatalogues } from "@watch/shared/i18n/catalogues/all";
import { type Language, languages } from "@watch/shared/i18n/catalogues/languages";
import { addCatalogue, scopeLanguageBy } from "@watch/shared/i18n/translate";
import type { MiddlewareHandler } from "hono";
import { languageDetector } from "hono/language";

const scope = new AsyncLocalStorage<Language>();
scopeLanguageBy(() => scope.getStore());
for (const language of languages) addCatalogue(language, allCatalogues[language]);

/** Everything that `task` words is in this language. An account from before there were languages has none. */
export function inLanguage<Result>(language: Language | null, task: () => Result): Result {
  return scope.run(language ?? "en", task);
}

const detectLanguage = languageDetector({
  // The web app keeps its choice in a cookie for /app only, since its page is asked for before any script runs.
  order: ["cookie", "header"],
  supportedLanguages: [...languages],
  caches: false,
});

/** Errors, and mail to someone with no account yet, follow `Accept-Language`. */
export const inRequestLanguage: MiddlewareHandler = (http, next) =>
  detectLanguage(http, () => inLanguage(http.get("language") as Language, next));
