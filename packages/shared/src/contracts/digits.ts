const digit = /\p{Nd}/u;

/** Turns the digits of any script into 0 to 9. Unicode keeps each script's ten together, from zero up. */
export function plainDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (found) => {
    const point = found.codePointAt(0) ?? 0;
    let before = 0;
    while (digit.test(String.fromCodePoint(point - before - 1))) before++;
    return String(before % 10);
  });
}
