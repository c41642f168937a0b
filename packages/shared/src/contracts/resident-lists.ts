import { z } from "zod";

export const columnRole = z.enum(["email", "name", "first_name", "last_name", "address", "ignore"]);
export type ColumnRole = z.output<typeof columnRole>;

const resident = z.object({ name: z.string().nullable(), address: z.string().nullable() });
export type Resident = z.output<typeof resident>;

const skippedRow = resident.extend({
  row: z.number().describe("The row's number in the spreadsheet, or the entry's place in a typed list."),
  reason: z.enum(["repeat", "no_email", "malformed_email", "already_invited"]),
  email: z.string().nullable().describe("What stood where the e-mail address belongs."),
  repeatOf: z.number().optional(),
});
export type SkippedRow = z.output<typeof skippedRow>;

export const residentList = z.object({
  people: z.array(resident.extend({ email: z.string() })),
  skipped: z.array(skippedRow),
  headings: z
    .array(z.object({ row: z.number(), text: z.string() }))
    .describe("Rows read as a title, a header or a total, and so not as people."),
  rowCount: z.number().describe("Rows that hold anything at all."),
  columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()), role: columnRole })),
  sheets: z.array(z.string()).describe("The names of a workbook's sheets that hold anything."),
  sheet: z.string().nullable(),
  lettersGuessed: z.boolean().describe("The file is not in Unicode, so its accented letters may be misread."),
});
export type ResidentList = z.output<typeof residentList>;

/** What a coordinator sets when the reader guessed wrongly. */
export type ListCorrections = { columns?: ColumnRole[]; sheet?: string };

/** Corrections in a form that fits next year's file too: each column is known by a hash of its header. */
export type ColumnChoices = { roles: Record<string, ColumnRole>; section?: string };
