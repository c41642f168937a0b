/** A list that cannot be read. The message tells the coordinator why, and what to do. */
export class ListError extends Error {
  constructor(
    readonly code: "unreadable_list" | "list_too_large",
    message: string,
  ) {
    super(message);
  }
}

export function unreadable(message: string): ListError {
  return new ListError("unreadable_list", message);
}

export function tooLarge(): ListError {
  return new ListError(
    "list_too_large",
    "This list is too large. Copy the columns with names, addresses and e-mail addresses, for up to 2,000 people, and paste them instead.",
  );
}
