import { z } from "zod";
import { sizes } from "../limits";
import { line } from "./fields";
import { ids } from "./ids";
import { sectionName } from "./sections";

export const columnRole = z.enum([
  "email",
  "name",
  "first_name",
  "middle_name",
  "last_name",
  "address",
  "ignore",
]);
export type ColumnRole = z.output<typeof columnRole>;

const resident = z.object({ name: z.string().nullable(), address: z.string().nullable() });
export type Resident = z.output<typeof resident>;

const listed = resident.extend({
  section: z.string().optional().describe("What the row has in `sectionColumn`, if one was chosen."),
});
export type ListedResident = z.output<typeof listed>;

const skippedRow = listed.extend({
  row: z.number().describe("The row's number in the spreadsheet, or the entry's place in a typed list."),
  reason: z.enum(["repeat", "no_email", "malformed_email", "already_invited", "already_member", "hidden"]),
  email: z.string().nullable().describe("What stood where the e-mail address belongs."),
  repeatOf: z.number().optional(),
});
export type SkippedRow = z.output<typeof skippedRow>;

const listReading = z.object({
  people: z.array(listed.extend({ email: z.string() })),
  skipped: z.array(skippedRow),
  headings: z
    .array(z.object({ row: z.number(), text: z.string() }))
    .describe("Rows read as a title, a header or a total, and so not as people."),
  rowCount: z.number().describe("Rows that hold anything at all."),
  columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()), role: columnRole })),
  sectionColumn: z.number().optional().describe("The column, counted from 0, that gives each row's section."),
  sheets: z.array(z.string()).describe("The names of a workbook's visible sheets that hold anything."),
  sheet: z.string().nullable(),
  lettersGuessed: z.boolean().describe("The file is not in Unicode, so its accented letters may be misread."),
});
export type ListReading = z.output<typeof listReading>;

/** Only what differs. */
const newPlace = z.object({ addressLabel: line(1, sizes.addressLabel), section: sectionName }).partial();
export type NewPlace = z.output<typeof newPlace>;

const known = z.object({ displayName: z.string(), addressLabel: z.string().nullable() });
const member = z.object({ userId: ids.user });
const invited = z.object({ invitationId: ids.invitation });

const listComparison = z.object({
  recognised: z.number().describe("How many members and invited people are on this list."),
  leavers: z
    .array(member.extend(known.shape))
    .describe("Members who are not on this list, going by name and place."),
  movers: z
    .array(member.extend({ ...known.shape, to: newPlace }))
    .describe("Members whom the list gives another place or section."),
  invitedLeavers: z.array(invited.extend(known.shape)),
  invitedMovers: z.array(invited.extend({ ...known.shape, to: newPlace })),
});
export type ListComparison = z.output<typeof listComparison>;

export const residentList = listReading.extend(listComparison.shape);
export type ResidentList = z.output<typeof residentList>;

/** The parts of a comparison that a coordinator has confirmed. */
export const listChanges = z.object({
  leavers: z.array(member).max(sizes.membersPerGroup).default([]),
  movers: z
    .array(member.extend({ to: newPlace }))
    .max(sizes.membersPerGroup)
    .default([]),
  invitedLeavers: z.array(invited).max(sizes.membersPerGroup).default([]),
  invitedMovers: z
    .array(invited.extend({ to: newPlace }))
    .max(sizes.membersPerGroup)
    .default([]),
});
export type ListChanges = z.output<typeof listChanges>;

/** What a coordinator sets when the reader guessed wrongly. */
export type ListCorrections = { columns?: ColumnRole[]; sheet?: string; sectionColumn?: number };

/** Corrections in a form that fits next year's file too: each column is known by a hash of its header. */
export type ColumnChoices = { roles: Record<string, ColumnRole>; section?: string };
