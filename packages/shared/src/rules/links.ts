import { LinkifyIt } from "linkify-it";

export type TextPart = { text: string; isLink: boolean };

const finder = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false })
  .add("ftp:", null)
  .add("mailto:", null)
  .add("//", null);

/** Cuts a person's text at its http and https addresses. A link always shows where it leads. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  // Curly quotes and guillemets, which phones type by themselves, would be taken for part of an address.
  for (const { index, lastIndex, raw } of finder.match(text.replaceAll(/[“”„‘’«»]/g, " ")) ?? []) {
    parts.push({ text: text.slice(position, index), isLink: false }, { text: raw, isLink: true });
    position = lastIndex;
  }
  return [...parts, { text: text.slice(position), isLink: false }];
}
