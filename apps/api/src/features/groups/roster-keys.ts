import { compareWords } from "@watch/shared/i18n/formats";
import { shownName } from "@watch/shared/rules/names";
import { searchKey } from "@watch/shared/rules/search";
import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";
import type { MembershipRow } from "./tables";
import { inLanguage } from "#platform/language";

// Made here and stored, since in SQL the result would depend on each database's collation and extensions.
// A change to these keys, or to `searchKey`, needs a migration of the stored ones.

/** A key that sorts naturally when compared bytewise: Å among the As, and 2 before 10 (numbers get a length prefix). */
export function orderKey(text: string): string {
  return searchKey(text)
    .normalize()
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, "0") + digits);
}

/** In Swedish and Finnish, Å, Ä and Ö come after Z, as these signs do. */
const nordicLetters: Record<string, string> = { å: "{", ä: "|", æ: "|", ö: "}", ø: "}", ü: "y" };

function nordicKey(name: string): string {
  return orderKey(
    name
      .toLowerCase()
      .normalize()
      .replace(/./g, (letter) => nordicLetters[letter] ?? letter),
  );
}

/** The column that holds names in the order of the reader's alphabet. */
export function readersOrder(): "nameOrder" | "nordicOrder" {
  return compareWords("å", "z") > 0 ? "nordicOrder" : "nameOrder";
}

/** To be written to each of a person's memberships whenever their name is. */
export function nameKeys(
  displayName: string,
): Pick<MembershipRow, "nameOrder" | "nordicOrder" | "nameSearch"> {
  const name = inLanguage("en", () => shownName(displayName));
  return { nameOrder: orderKey(name), nordicOrder: nordicKey(name), nameSearch: searchKey(name) };
}

/** A label with its keys. Members without one sort last. */
export function labelWithKeys(
  label: string | null | undefined,
): Pick<MembershipRow, "addressLabel" | "addressOrder" | "addressSearch"> {
  return label
    ? { addressLabel: label, addressOrder: `0${orderKey(label)}`, addressSearch: searchKey(label) }
    : { addressLabel: null, addressOrder: "1", addressSearch: "" };
}

/** An order key that has come back in a cursor. PostgreSQL takes no text with a NUL. */
export const orderKeyCursor = z.string().refine((key) => !key.includes("\0"));

/** Every word of the search must be in the text, whatever the case and accents. */
export function containsWords(searchKeys: SQLWrapper, search: string): SQL | undefined {
  const words = searchKey(search).split(" ").filter(Boolean);
  return and(...words.map((word) => sql`strpos(${searchKeys}, ${word}) > 0`));
}
