import type { ColumnRole, ListedResident } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/limits";
import { tidyResident } from "@watch/shared/rules/residents";
import { isNoName, namesSomeoneElse, roleOfHeader } from "./header-words";
import { doubtful, type Mailbox, readMailboxes } from "./mailboxes";
import { filled, holdsEmail } from "./sheet";
import { plainWords } from "./words";

export type Columns = { header: string[]; roles: ColumnRole[]; sectionColumn?: number };
export type Entry = { resident: ListedResident; mailbox?: Mailbox };

/** Everyone whom one row names, each with their own e-mail address or none. */
export function readRow(cells: string[], columns: Columns): Entry[] {
  const { roles, sectionColumn } = columns;
  const cellsOf = (wanted: ColumnRole): string[] =>
    roles.flatMap((role, column) => (role === wanted ? [cells[column] ?? ""] : []));
  const names = namesIn(cellsOf);
  const named = filled(names);
  const address = joinPlace(cellsOf("address"));
  const section = tidyResident({ address: cells[sectionColumn ?? -1] })
    .address?.slice(0, sizes.sectionName)
    .toWellFormed();
  const entry = (name: string | undefined, mailbox?: Mailbox): Entry => ({
    resident: { ...tidyResident({ name, address }), ...(section ? { section } : {}) },
    mailbox,
  });

  const emailCells = cellsOf("email");
  const entries: Entry[] = [];
  const withMailbox = new Set<string>();
  emailCells.forEach((cell, index) => {
    const mailboxes = readMailboxes(splitAddress(cells, cell, columns) ?? cell, named.length > 0);
    // Where the first owner's name is blank, their address is still not the second owner's.
    if (index === 0 && names.length > 1 && names.length === emailCells.length && !names[0]) {
      entries.push(...mailboxes.map((mailbox) => entry(mailbox.name, mailbox)));
      return;
    }
    for (const mailbox of mailboxes) {
      // "Owner 1, E-mail 1, Owner 2, E-mail 2": each address goes with its own name.
      const paired = names.length === emailCells.length && mailboxes.length === 1 && names[index];
      const name =
        paired || ownerOf(mailbox, named) || named.find((one) => !withMailbox.has(one)) || named[0];
      if (name) withMailbox.add(name);
      entries.push(entry(name ?? mailbox.name, mailbox));
    }
  });
  if (entries.length === 0) {
    const stray = emailCells.length > 0 ? strayAddress(cells, columns) : undefined;
    const name = named[0] ?? (roles.length === 1 ? cells[0] : undefined);
    if (name) withMailbox.add(name);
    entries.push(entry(name, stray === undefined ? undefined : doubtful(stray)));
  }
  return [...entries, ...named.filter((name) => !withMailbox.has(name)).map((name) => entry(name))];
}

/** One name for each person that the columns have room for, empty where the row has none. */
function namesIn(cellsOf: (role: ColumnRole) => string[]): string[] {
  const [first, middle, last] = [cellsOf("first_name"), cellsOf("middle_name"), cellsOf("last_name")];
  const count = Math.max(first.length, last.length);
  const split = Array.from({ length: count }, (_, index) => {
    // Two first names may share one last name.
    const family = index < last.length || !first[index] ? index : 0;
    const particles = count === 1 ? middle : [middle[family] ?? ""];
    return [first[index] ?? "", ...particles, last[family] ?? ""]
      .filter((part) => /\p{L}/u.test(part))
      .join(" ");
  });
  // Beside split names, a whole name is either the same person again or a partner.
  const whole = cellsOf("name").filter((name) => !split.some((other) => isSameName(name, other)));
  const names = [...split, ...whole].map((name) => (isNoName(name) ? "" : name));
  return count > 0 && !split.some(Boolean) && whole.length > 0 ? names.slice(count) : names;
}

function isSameName(a: string, b: string): boolean {
  const [short = [], long = []] = [a, b]
    .map((name) => plainWords(name).split(" "))
    .toSorted((x, y) => x.length - y.length);
  return short.every((word) => long.includes(word));
}

/** The one name with a word of its own in the address, as Nils has in nils.holm@example.org. */
function ownerOf({ written }: Mailbox, names: string[]): string | undefined {
  if (names.length < 2) return names[0];
  const parts = plainWords(written.split("@")[0] ?? "").split(" ");
  const owners = parts.map((part) => names.filter((name) => plainWords(name).split(" ").includes(part)));
  return owners.find((matches) => matches.length === 1)?.[0];
}

/** Leaves out a part that another column spells out: "Birch Lane" beside "Birch Lane 4". */
function joinPlace(cells: string[]): string {
  const parts = cells.filter((cell) => /[\p{L}\p{N}]/u.test(cell));
  const isRepeat = (part: string, index: number): boolean =>
    /\p{L}{4}/u.test(part) &&
    parts.some((other, at) => (other === part ? at < index : ` ${other} `.includes(` ${part} `)));
  return parts.filter((part, index) => !isRepeat(part, index)).join(" ");
}

/** Without a header, "anna,berg@example.org" looks like a name and an address. A name has a capital. */
function splitAddress(cells: string[], cell: string, { header }: Columns): string | undefined {
  const before = cells[cells.indexOf(cell) - 1] ?? "";
  if (header.length > 0 || !cell.includes("@") || !/^[a-z][a-z._-]*$/.test(before)) return undefined;
  return cell.toLowerCase().includes(before) ? undefined : `${before},${cell}`;
}

/** A stray separator shifts the address into another column. Whose it is, only the coordinator knows. */
function strayAddress(cells: string[], { header, roles }: Columns): string | undefined {
  const emailColumn = roles.indexOf("email");
  const column = cells.findIndex((cell, index) => {
    if (!holdsEmail([cell])) return false;
    if (roles[index] !== "ignore") return true;
    const title = header[index] ?? "";
    const isOthers = namesSomeoneElse(title) || roleOfHeader(title) === "email";
    return (
      !isOthers && /^\S+$/.test(cell) && index > emailColumn && (title === "" || cells[emailColumn] !== "")
    );
  });
  const before = cells[column - 1] ?? "";
  const isSplit = column === emailColumn + 1 && /^[a-z][a-z._-]*$/.test(before);
  return isSplit ? `${before},${cells[column]}` : cells[column];
}
