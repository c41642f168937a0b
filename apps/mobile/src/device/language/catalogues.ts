import { allCatalogues } from "@watch/shared/i18n/catalogues/all";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { addCatalogue } from "@watch/shared/i18n/translate";
// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

/** An installed app has them all. */
export function loadCatalogue(language: Language): Promise<void> {
  return Promise.resolve(addCatalogue(language, allCatalogues[language]));
}

export const borrowCatalogue = loadCatalogue;

export function markPageLanguage(_language: Language): void {}

export function declareLanguage(_language: Language): void {}
