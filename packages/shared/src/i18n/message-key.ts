/** A catalogue's key for a message: a short hash (FNV-1a), so that the English is not downloaded twice. */
export function messageKey(english: string, context: string = ""): string {
  let hash = 0x811c9dc5;
  for (const letter of context + english) hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
  return (hash >>> 0).toString(36);
}
