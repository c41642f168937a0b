/** What to tell the person about a failure. */
export function failureWords(error: unknown): string {
  return error instanceof Error ? error.message : "Something went wrong. Please try again.";
}
