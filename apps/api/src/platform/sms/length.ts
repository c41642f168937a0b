// The SMS alphabet, GSM 03.38. A character of its extension takes two places.
const alphabet = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const extension = /[\^{}\\[~\]|€]/g;

export function isPlainText(text: string): boolean {
  return alphabet.test(text);
}

/** How many SMS a text takes. One letter outside the alphabet leaves room for 70 in place of 160. */
export function partsOf(text: string): number {
  const [length, whole, part] = isPlainText(text)
    ? [text.length + (text.match(extension)?.length ?? 0), 160, 153]
    : [text.length, 70, 67];
  return length <= whole ? 1 : Math.ceil(length / part);
}

/** Swaps the typographic marks that phones type for plain ones, which keep a text short. */
export function plainPunctuation(text: string): string {
  return text
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, "-")
    .replace(/\u00a0/g, " ");
}
