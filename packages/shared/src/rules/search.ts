const plainLetters: Record<string, string> = { ø: "o", æ: "ae", ß: "ss", ł: "l", đ: "d", ð: "d", ı: "i" };

/** A text as a search compares it, without case or accents, so that "asa" finds "Åsa". */
export function searchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øæßłđðı]/g, (letter) => plainLetters[letter] ?? letter)
    .trim();
}
