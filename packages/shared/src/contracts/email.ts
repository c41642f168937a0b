// oxlint-disable-next-line typescript/triple-slash-reference
/// <reference path="./punycode.d.ts" />
import punycode from "punycode.js";
import { sizes } from "../limits";

/**
 * The one spelling under which an address is stored, compared and mailed: lower-case ASCII, with its domain in
 * Punycode. It undoes only what keyboards and pasting add, and leaves a slip for the schema to refuse.
 */
export function canonicalEmail(written: string): string {
  const text = written
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .replace(/[‘’ʼ´]/g, "'")
    .replace(/[\u2010\u2011]/g, "-")
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"))
    .trim()
    .toLowerCase()
    .normalize();
  if (text.length > sizes.emailAddress) return text;
  return text.replace(
    /@([\p{L}\p{M}\d.。-]+)$/u,
    (_, domain: string) => `@${punycode.toASCII(domain.normalize("NFKC").toLowerCase())}`,
  );
}
