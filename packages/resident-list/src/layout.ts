import type { ColumnRole } from "@watch/shared/contracts/resident-lists";
import { namesATotal, roleOfHeader } from "./header-words";

/** A row that holds something, with the number that the spreadsheet shows for it. */
export type Row = { number: number; cells: string[] };
export type Layout = { header: string[]; headings: Row[]; body: Row[] };

const DEEPEST_HEADER = 30;
const NAME = /^\p{L}[\p{L}\p{M} .,'’&/()"-]*$/u;
const NOT_A_PLACE = /^\+|^[\d ()-]{7,}$|^\d{1,4}[./-]\d{1,2}[./-]\d{2,4}|^\d+[.,]\d+$|[%€£$]/;

export function holdsEmail(cells: string[]): boolean {
  return cells.some((cell) => cell.includes("@"));
}

function filled(cells: string[]): string[] {
  return cells.filter((cell) => cell !== "");
}

/** Tells the residents' rows from the titles, headers and totals around them. */
export function findLayout(rows: Row[]): Layout {
  const headerIndex = findHeader(rows);
  const header = rows[headerIndex]?.cells ?? [];
  const headerText = filled(header).join();
  const isWide = rows.some(({ cells }) => filled(cells).length > 1);
  const layout: Layout = { header, headings: [], body: [] };
  rows.forEach((row, index) => {
    const [first = "", ...rest] = filled(row.cells);
    const standsAlone = rest.length === 0 && isWide;
    const isTitle = headerIndex < 0 && layout.body.length === 0 && standsAlone && !NAME.test(first);
    const isAside = filled(row.cells).join() === headerText || namesATotal(first) || first.startsWith("# ");
    const isHeading = index <= headerIndex || (!holdsEmail(row.cells) && (isTitle || isAside));
    (isHeading ? layout.headings : layout.body).push(row);
  });
  return layout;
}

function findHeader(rows: Row[]): number {
  const top = rows.slice(0, DEEPEST_HEADER);
  // A title may hold the board's own address, but unlike a resident's row it has little else.
  const widest = Math.max(...top.map(({ cells }) => filled(cells).length));
  const withEmail = top.filter(({ cells }) => holdsEmail(cells));
  const firstResident =
    withEmail.find(({ cells }) => filled(cells).length >= Math.min(widest, 3)) ??
    withEmail[1] ??
    withEmail[0];
  const above = firstResident ? top.slice(0, top.indexOf(firstResident)) : top;

  const scores = above.map(({ cells }) => headerScore(cells, widest));
  const best = Math.max(0, ...scores);
  if (best > 0) return scores.indexOf(best);

  // In a language that we don't know, the header is the row of words that has one above the addresses.
  const emailColumn = firstResident?.cells.findIndex((cell) => cell.includes("@")) ?? -1;
  return above.findIndex(
    ({ cells }) =>
      /^\p{L}[^.@]+$/u.test(cells[emailColumn] ?? "") && filled(cells).length > 1 && !/\d/.test(cells.join()),
  );
}

/** "Bo Ek, no e-mail, Flat 2" has header words too, so a row with numbers in it needs more of them. */
function headerScore(cells: string[], widest: number): number {
  const texts = filled(cells);
  if (holdsEmail(texts) || texts.some((text) => /^\d+$/.test(text) && text.length !== 4)) return 0;
  const known = texts.filter((text) => roleOfHeader(text) !== undefined && !/\d\d/.test(text)).length;
  if (texts.length === 1) return widest === 1 ? known : 0;
  const hasNumbers = texts.some((text) => /\d/.test(text));
  const enough = hasNumbers ? Math.min(3, texts.length) : Math.min(2, texts.length / 2);
  return known >= enough ? known : 0;
}

export function columnValues(body: Row[], column: number): string[] {
  return filled(body.map(({ cells }) => cells[column] ?? ""));
}

function share(values: string[], test: (value: string) => boolean): number {
  return values.length === 0 ? 0 : values.filter(test).length / values.length;
}

/** Headers that we know decide first. What is still missing is then recognised by its contents. */
export function guessRoles({ header, body }: Layout, width: number): ColumnRole[] {
  const columns = Array.from({ length: width }, (_, column) => columnValues(body, column));
  const roles = columns.map((values, column): ColumnRole | undefined => {
    const named = roleOfHeader(header[column] ?? "");
    const emailShare = share(values, (value) => value.includes("@"));
    if (named !== "ignore" && emailShare >= (named ? 0.5 : 0.3)) return "email";
    // "Contact number" and "Owner ID" sound like people, but hold none.
    const holdsNoNames = named?.endsWith("name") && share(values, (value) => !/\p{L}/u.test(value)) > 0.6;
    return holdsNoNames ? "ignore" : named;
  });
  const unclaimed = (test: (value: string) => boolean): number[] =>
    columns.flatMap((values, column) => (!roles[column] && share(values, test) >= 0.6 ? [column] : []));
  const variety = (column: number): number => new Set(columns[column]).size;

  if (!roles.includes("email")) {
    const column = columns.findIndex((values, index) => !roles[index] && holdsEmail(values));
    if (column >= 0) roles[column] = "email";
  }

  if (!roles.some((role) => role?.endsWith("name"))) {
    const candidates = unclaimed((value) => NAME.test(value) && value.length > 1);
    const most = Math.max(...candidates.map(variety));
    const [column, next] = candidates.filter((candidate) => variety(candidate) * 2 >= most);
    const isOneWord = (index: number): boolean =>
      share(columns[index] ?? [], (value) => !value.includes(" ")) > 0.6;
    const fullName = candidates.find((candidate) => variety(candidate) * 2 >= most && !isOneWord(candidate));
    if (column !== undefined && next === column + 1 && isOneWord(column) && isOneWord(next)) {
      roles[column] = "first_name";
      roles[next] = "last_name";
    } else if (column !== undefined) roles[fullName ?? column] = "name";
  }

  if (!roles.includes("address")) {
    const isRowCounter = (column: number): boolean =>
      columns[column]?.every((value, index) => value === String(index + 1)) ?? false;
    const candidates = unclaimed((value) => /\d/.test(value) && !NOT_A_PLACE.test(value));
    const column = candidates.find((candidate) => !isRowCounter(candidate)) ?? candidates[0];
    if (column !== undefined) roles[column] = "address";
  } else {
    // "Street" is followed by "No."; on its own, "No." may only count the rows.
    header.forEach((text, column) => {
      if (!roles[column] && roles[column - 1] === "address" && /^(no|nr|number|nummer)\.?$/i.test(text)) {
        roles[column] = "address";
      }
    });
  }

  // Beside a first name, "Name" or "Nom" is the last name; beside a last name, "Nombre" is the first.
  const missingHalf = (["first_name", "last_name"] as const).filter((half) => !roles.includes(half));
  return roles.map(
    (role) => (role === "name" && missingHalf.length === 1 ? missingHalf[0] : role) ?? "ignore",
  );
}
