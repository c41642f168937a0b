import { searchKey } from "@watch/shared/rules/search";

export const LOOKS_LIKE_NAME = /^\p{L}[\p{L}\p{M} .,'’&/()"-]*$/u;

/** Lower-case words without accents, digits or punctuation: "E-mail 2" gives "e mail". */
export function plainWords(text: string): string {
  return searchKey(text)
    .replaceAll(/\P{L}+/gu, " ")
    .trim();
}

/** The alternatives of a pattern, from a list separated by white space. In the list, "." stands for a space. */
export function anyOf(list: string): string {
  return `(?:${list.trim().split(/\s+/).join("|")})`;
}

/** Finds any of these words in the result of `plainWords`. */
export function words(list: string): RegExp {
  return new RegExp(`(?:^| )${anyOf(list)}(?= |$)`);
}

/** Tests whether a text consists of these words and nothing else. */
export function onlyWords(list: string): (text: string) => boolean {
  const known = new RegExp(words(list), "g");
  return (text) => plainWords(text).replaceAll(known, "") === "";
}
