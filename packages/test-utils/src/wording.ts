import { allCatalogues } from "@watch/shared/i18n/catalogues/all";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { addCatalogue, t, withLanguage } from "@watch/shared/i18n/translate";

/** `t` for one language, so that a translator's better wording breaks no test. */
export function wording(language: Language): typeof t {
  addCatalogue(language, allCatalogues[language]);
  return (...message) => withLanguage(language, () => t(...message));
}
