/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: a code is read off paper, and over the phone. */
export const joinCodeAlphabet = "ACDEFGHJKMNPQRTWXY34679";
export const JOIN_CODE_LENGTH = 8;
// These two sign someone in, so they are too long to guess. A code's length tells which kind it is.
export const DEVICE_CODE_LENGTH = 12;
export const PAPER_CODE_LENGTH = 16;
import { t } from "../i18n/translate";

/** The code in what a person typed or pasted: any case, with spaces or dashes, or a whole link. */
export function readJoinCode(typed: string): string {
  const fromLink = /join\/([\w-]+)/i.exec(typed)?.[1];
  return (fromLink ?? typed)
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

/** Why this cannot be a code of one of these lengths, in words that help to correct it. */
export function joinCodeFault(
  code: string,
  lengths: [number, ...number[]] = [JOIN_CODE_LENGTH, PAPER_CODE_LENGTH],
): string | undefined {
  const stray = code.split("").find((character) => !joinCodeAlphabet.includes(character));
  const nearest = lengths.reduce((best, length) =>
    Math.abs(length - code.length) < Math.abs(best - code.length) ? length : best,
  );
  if (code.length !== nearest) {
    return t("A code has {length} letters and digits. You have entered {count}.", {
      length: nearest,
      count: code.length,
    });
  }
  return stray && t("A code never has “{letter}” in it. Look at that character again.", { letter: stray });
}

/** In fours, as it is shown and printed. */
export function spacedJoinCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, "$& ");
}
