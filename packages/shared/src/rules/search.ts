const plainLetters: Record<string, string> = { ø: "o", æ: "ae", ß: "ss", ł: "l", đ: "d", ð: "d", ı: "i" };

/** A text as a search compares it, without case, accents or typography: "asa o'neil" finds "Åsa O’Neil". */
export function searchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øæßłđðı]/g, (letter) => plainLetters[letter] ?? letter)
    .replace(/[‘’‛ʼʻ′`´]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, "")
    .trim();
}
