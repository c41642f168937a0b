import { languages } from "@watch/shared/i18n/catalogues/languages";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { searchKey } from "@watch/shared/rules/search";
import { once } from "es-toolkit";
import unhomoglyph from "unhomoglyph";
import { invalid } from "#platform/errors";
import { inLanguage } from "#platform/language";

/**
 * The same for names that a reader could take for one another: it ignores case, accents, spacing, symbols and
 * look-alike letters. Looks are stored, so a change here needs a migration that sets them to null.
 */
export function lookOf(name: string): string {
  // Twice, since a capital and its small letter have different doubles.
  const plain = searchKey(unhomoglyph(searchKey(unhomoglyph(name.normalize("NFD")).normalize("NFKD"))))
    .replace(/[\p{Default_Ignorable_Code_Point}\p{Script=Inherited}]/gu, "")
    // A capital I has become an l, so the small one must too.
    .replaceAll("i", "l");
  return plain.replace(/[^\p{L}\p{M}\p{N}]/gu, "") || plain;
}

/** Whichever of these the app itself uses, a reader would believe them all. */
// Compared in every language at once, so not translated.
const formerMemberWords = [
  ["Tidigare medlem", "Före detta medlem", "F.d. medlem"],
  ["Ehemaliges Mitglied", "Früheres Mitglied"],
  ["Voormalig lid", "Oud-lid"],
  ["Entinen jäsen"],
].flat();

const reservedLooks = once(() =>
  [...formerMemberWords, ...languages.map((language) => inLanguage(language, () => shownName(null)))].map(
    lookOf,
  ),
);

/** Throws 422 for `field` if a person or group of this name would pass for a deleted account. */
export function refuseReservedName(field: string, name: string | undefined): void {
  if (name && reservedLooks().includes(lookOf(name))) {
    throw invalid({ [field]: t("The app uses that name for people who have left. Choose another.") });
  }
}
