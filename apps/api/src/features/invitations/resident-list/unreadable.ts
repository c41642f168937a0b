/** A list that cannot be read. The message tells the coordinator why, and what to do. */
export class UnreadableList extends Error {
  constructor(
    readonly code: "unreadable_list" | "list_too_large",
    message: string,
  ) {
    super(message);
  }
}

export function unreadable(message: string): UnreadableList {
  return new UnreadableList("unreadable_list", message);
}

export function tooLarge(): UnreadableList {
  return new UnreadableList(
    "list_too_large",
    "This list is too large. Copy the columns with names, addresses and e-mail addresses, for up to 2,000 people, and paste them instead.",
  );
}
