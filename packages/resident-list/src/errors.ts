import { t } from "@watch/shared/i18n/translate";

const explanations = {
  empty: () => t("This list is empty. Paste some addresses, or choose another file."),
  pdf: () => t("A PDF cannot be read. Use the spreadsheet that it was made from, or paste the addresses."),
  tooManyPeople: () => t("This list has more than 2,000 people. Split it, and bring in one part at a time."),
  notAList: () => t("This file is not a list that can be read. Save it as .xlsx or CSV, or paste its cells."),
  strayQuote: (row: number) =>
    t(
      'Row {row} has a quotation mark (") out of place, so the rows after it cannot be told apart. Remove it and try again.',
      { row },
    ),
  damaged: () =>
    t(
      "This spreadsheet cannot be read: it may be of another kind, damaged or locked with a password. Save it as .xlsx or CSV, or paste its cells.",
    ),
  tooLarge: () =>
    t(
      "This list is too large. Copy the columns with names, addresses and e-mail addresses, for up to 2,000 people, and paste them instead.",
    ),
};

/** A list that cannot be read. The message tells the coordinator why, and what to do. */
export class ListError extends Error {
  readonly code: "unreadable_list" | "list_too_large";

  constructor(
    readonly reason: keyof typeof explanations,
    readonly row: number = 0,
  ) {
    super(explanations[reason](row));
    this.code = reason === "tooLarge" || reason === "tooManyPeople" ? "list_too_large" : "unreadable_list";
  }
}
