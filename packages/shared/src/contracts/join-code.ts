/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: a code is read off paper, and over the phone. */
export const joinCodeAlphabet = "ACDEFGHJKMNPQRTWXY34679";
export const JOIN_CODE_LENGTH = 8;

/** The code in what a person typed or pasted: any case, with spaces or dashes, or a whole link. */
export function readJoinCode(typed: string): string {
  const fromLink = /join\/([\w-]+)/i.exec(typed)?.[1];
  return (fromLink ?? typed)
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

/** Why this cannot be a code, in words that help to correct it. */
export function joinCodeFault(code: string): string | undefined {
  const stray = code.split("").find((character) => !joinCodeAlphabet.includes(character));
  if (code.length !== JOIN_CODE_LENGTH) {
    return `A code has ${JOIN_CODE_LENGTH} letters and digits. You have entered ${code.length}.`;
  }
  return stray && `A code never has “${stray}” in it. Look at that character again.`;
}

/** In two halves, as it is shown and printed. */
export function spacedJoinCode(code: string): string {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)} ${code.slice(JOIN_CODE_LENGTH / 2)}`;
}
