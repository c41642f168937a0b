// A character as people see it may be many code points, like a flag. Hermes has no Intl.Segmenter to find its end.
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { looksEmpty } from "../contracts/fields";

export function initials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => [...splitGraphemes(word)].find((character) => !looksEmpty(character)) ?? [])
    .slice(0, 2)
    .join("")
    .toUpperCase();
}

/** Shortens a text to fit a limit, without cutting a character in two. */
export function cutTo(text: string, length: number): string {
  if (text.length <= length) return text;
  let kept = "";
  for (const character of splitGraphemes(text)) {
    if (kept.length + character.length > length) break;
    kept += character;
  }
  return kept;
}
