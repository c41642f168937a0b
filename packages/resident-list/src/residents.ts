import type { ColumnRole, Resident, SkippedRow } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/limits";
import { residentKey, tidyResident } from "@watch/shared/rules/residents";
import type { Row } from "./layout";
import { readMailboxes, type Mailbox } from "./mailboxes";
import { ListError } from "./errors";

export type ListedPerson = Resident & { email: string; row: number };
export type Residents = { people: ListedPerson[]; skipped: SkippedRow[] };

/** Turns each row into people to invite or a reason why not, so that none goes missing. */
export function readResidents(body: Row[], roles: ColumnRole[]): Residents {
  const result: Residents = { people: [], skipped: [] };
  const firstRowOf = new Map<string, number>();

  for (const { number: row, cells } of body) {
    for (const { mailbox, resident } of readRow(cells, roles)) {
      const written = mailbox?.written.slice(0, sizes.emailAddress) ?? null;
      if (mailbox && !mailbox.email) {
        result.skipped.push({ ...resident, row, reason: "malformed_email", email: written });
        continue;
      }
      const email = mailbox?.email ?? null;
      const key = residentKey({ ...resident, email });
      const repeatOf = firstRowOf.get(key);
      if (repeatOf) result.skipped.push({ ...resident, row, reason: "repeat", email, repeatOf });
      else if (email) result.people.push({ email, ...resident, row });
      else result.skipped.push({ ...resident, row, reason: "no_email", email: null });
      if (!repeatOf && (email || resident.name || resident.address)) firstRowOf.set(key, row);
    }
    if (firstRowOf.size > sizes.residentListPeople || result.skipped.length > sizes.residentListRows) {
      throw new ListError(
        "list_too_large",
        "This list has more than 2,000 people. Split it, and bring in one part at a time.",
      );
    }
  }
  return result;
}

function readRow(cells: string[], roles: ColumnRole[]): { mailbox?: Mailbox; resident: Resident }[] {
  const cellsOf = (wanted: ColumnRole): string[] =>
    roles.flatMap((role, column) => (role === wanted ? [cells[column] ?? ""] : []));
  const lastNames = cellsOf("last_name");
  const firstNames = cellsOf("first_name");
  const splitNames = Array.from({ length: Math.max(firstNames.length, lastNames.length) }, (_, index) =>
    `${firstNames[index] ?? ""} ${lastNames[index] ?? ""}`.trim(),
  );
  const names = splitNames.some(Boolean) ? splitNames : cellsOf("name");
  const household = names.filter(Boolean).join(" & ");
  const address = cellsOf("address").join(" ");
  const emailCells = cellsOf("email");

  // "Owner 1, E-mail 1, Owner 2, E-mail 2": each address goes with its own name.
  const found = emailCells.flatMap((cell, index) =>
    readMailboxes(cell).map((mailbox) => {
      const name = (names.length === emailCells.length && names[index]) || household || mailbox.name;
      return { mailbox, resident: tidyResident({ name, address }) };
    }),
  );
  if (found.length > 0) return found;

  // A stray separator shifts the address into another column. Whose it is, only the coordinator knows.
  const stray = cells.find((cell, column) => cell.includes("@") && roles[column] !== "ignore");
  const beyond =
    stray ??
    cells.slice(roles.findLastIndex((role) => role !== "ignore") + 1).find((cell) => /^\S+@\S+$/.test(cell));
  const resident = tidyResident({ name: household || (roles.length === 1 ? cells[0] : null), address });
  return [
    beyond && emailCells.length > 0
      ? { mailbox: { email: null, written: beyond, name: "" }, resident }
      : { resident },
  ];
}
