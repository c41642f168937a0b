import type { ResidentList, SkippedRow } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/limits";
import { searchKey } from "@watch/shared/rules/search";
import { ListError } from "./errors";
import { type Columns, type Entry, readRow } from "./row";
import { filled, type Row } from "./sheet";

export type ListedPerson = ResidentList["people"][number] & { row: number };
export type Residents = { people: ListedPerson[]; skipped: SkippedRow[] };

type Listed = Entry & { row: number; hidden?: boolean };

/** Turns each row into people to invite or a reason why not, so that nobody goes missing. */
export function readResidents(body: Row[], columns: Columns): Residents {
  const entries = readEntries(body, columns);
  const people: ListedPerson[] = [];
  const skipped: SkippedRow[] = [];
  const byEmail = new Map<string, Listed>();
  const rowOfPerson = new Map<string, number>();
  const remember = ({ resident, row }: Listed): void => {
    for (const key of [personKey(resident), personKey({ ...resident, address: null })]) {
      if (!rowOfPerson.has(key)) rowOfPerson.set(key, row);
    }
  };

  // Addresses come first, so that someone who is listed both with and without one gets only the mail.
  const withoutEmail: Listed[] = [];
  for (const entry of entries) {
    const { resident, mailbox, row, hidden } = entry;
    const written = mailbox?.written.slice(0, sizes.emailAddress) ?? null;
    const first = byEmail.get(mailbox?.email ?? "");
    if (hidden) skipped.push({ ...resident, row, reason: "hidden", email: mailbox?.email ?? written });
    else if (!mailbox) withoutEmail.push(entry);
    else if (!mailbox.email) skipped.push({ ...resident, row, reason: "malformed_email", email: written });
    else if (!first) {
      people.push({ email: mailbox.email, ...resident, row });
      byEmail.set(mailbox.email, entry);
      remember(entry);
    } else if (isSamePerson(entry, first)) {
      skipped.push({ ...resident, row, reason: "repeat", email: mailbox.email, repeatOf: first.row });
    }
    // An address opens one account, so a second person who shares it needs an invitation on paper.
    else withoutEmail.push(entry);
  }

  let onPaper = 0;
  for (const entry of withoutEmail) {
    const { resident, row } = entry;
    const repeatOf = resident.name || resident.address ? rowOfPerson.get(personKey(resident)) : undefined;
    skipped.push({
      ...resident,
      row,
      email: null,
      ...(repeatOf ? { reason: "repeat", repeatOf } : { reason: "no_email" }),
    });
    if (!repeatOf) onPaper += 1;
    remember(entry);
  }
  if (people.length + onPaper > sizes.residentListPeople) throw tooManyPeople();
  return { people, skipped: skipped.toSorted((a, b) => a.row - b.row) };
}

function readEntries(body: Row[], columns: Columns): Listed[] {
  const width = tableWidth(columns);
  const table = { ...columns, roles: columns.roles.slice(0, width) };
  const entries: Listed[] = [];
  for (const { number: row, cells, hidden } of body) {
    for (let start = 0; start < cells.length; start += width) {
      const part = cells.slice(start, start + width);
      if (filled(part).length > 0)
        entries.push(...readRow(part, table).map((entry) => ({ ...entry, row, hidden })));
    }
    if (entries.length > sizes.residentListRows + sizes.residentListPeople) throw tooManyPeople();
  }
  return entries;
}

/** A list laid out for printing may hold two tables side by side: "Flat, Name, E-mail, Flat, Name, E-mail". */
function tableWidth({ header, roles }: Columns): number {
  const width = header.indexOf(header[0] ?? "", 1);
  const repeats = width > 1 && header.every((text, column) => text === header[column % width]);
  return repeats && roles.slice(0, width).includes("address") ? width : roles.length;
}

function isSamePerson({ resident }: Entry, { resident: first }: Entry): boolean {
  if (resident.name)
    return (
      nameKey(resident.name) === nameKey(first.name) || (!first.name && resident.address === first.address)
    );
  return !resident.address || resident.address === first.address;
}

function personKey({ name, address }: Entry["resident"]): string {
  return `${nameKey(name)}\n${searchKey(address ?? "").replaceAll(" ", "")}`;
}

/** The same for "Lind, Per" and "PER LIND". */
function nameKey(name: string | null): string {
  return filled((name ?? "").toLowerCase().split(/[\s,.]+/))
    .toSorted()
    .join(" ");
}

function tooManyPeople(): ListError {
  return new ListError("tooManyPeople");
}
