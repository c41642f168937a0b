import type { ColumnRole } from "@watch/shared/contracts/resident-lists";
import {
  isNoName,
  isOrdinaryHeader,
  namesNumber,
  namesNumberAddition,
  namesPostalAddress,
  roleOfHeader,
  saysOnlyName,
} from "./header-words";
import type { Layout } from "./layout";
import { columnValues, filled, holdsEmail, share } from "./sheet";
import { LOOKS_LIKE_NAME, plainWords } from "./words";

/** `role` is undefined until something has decided it. */
type Column = { index: number; header: string; values: string[]; role: ColumnRole | undefined };

const NOT_A_PLACE = /^\+|^[\d ()-]{7,}$|^\d{1,4}[./-]\d{1,2}[./-]\d{2,4}|^\d+[.,]\d+$|[%€£$]/;

const hasDigit = (value: string): boolean => /\d/.test(value);
const emailShare = ({ values }: Column): number => share(values, (value) => value.includes("@"));
const variety = ({ values }: Column): number => new Set(values).size;
const isOneWord = ({ values }: Column): boolean => share(values, (value) => !value.includes(" ")) > 0.6;
const countsRows = ({ values }: Column): boolean =>
  values.every((value, index) => value === String(index + 1));
const holdsNames = ({ role }: Column): boolean => role?.endsWith("name") ?? false;

/** Headers that we know decide first. What is still missing is then recognised by its contents. */
export function guessRoles({ header, body }: Layout, width: number, hidden?: Set<number>): ColumnRole[] {
  const wideRows = body.filter(({ cells }) => filled(cells).length > 1);
  const rows = wideRows.length * 2 >= body.length ? wideRows : body;
  const columns = Array.from({ length: width }, (_, index): Column => {
    const text = header[index] ?? "";
    const role = hidden?.has(index) ? "ignore" : roleOfHeader(text);
    return { index, header: text, values: columnValues(rows, index), role };
  });
  findEmails(
    columns,
    rows.map(({ cells }) => cells),
  );
  findNames(columns);
  findPlace(columns);
  return columns.map(({ role }) => role ?? "ignore");
}

function ignore(columns: Column[]): void {
  for (const column of columns) column.role = "ignore";
}

function unclaimed(columns: Column[], test: (value: string) => boolean): Column[] {
  return columns.filter(({ role, values }) => !role && share(values, test) >= 0.6);
}

/** A wrong column here invites strangers, so a doubtful one is used only when there is no better. */
function findEmails(columns: Column[], rows: string[][]): void {
  const named = columns.filter(({ role }) => role === "email");
  const ordinary = named.filter(({ header }) => isOrdinaryHeader(header));
  const chosen =
    ordinary.length > 0
      ? ordinary
      : named.filter(({ header }) => plainWords(header) === plainWords(named[0]?.header ?? ""));
  ignore(named.filter((column) => !chosen.includes(column)));
  const others = columns.filter((column) => !named.includes(column) && column.role !== "ignore");
  const likely = others.filter((column) => emailShare(column) >= (column.role ? 0.5 : 0.3));
  if (chosen.some(({ values }) => values.length > 0)) return ignore(likely.filter(({ role }) => !role));

  const count = (column: Column): number => emailShare(column) * column.values.length;
  const candidates =
    likely.length > 0 ? likely : others.filter(({ role, values }) => !role && holdsEmail(values));
  const [main, ...rest] = candidates.toSorted((a, b) => count(b) - count(a));
  if (!main) return;
  main.role = "email";
  for (const column of rest) {
    // Addresses that never share a row with the main column's were shifted by a stray separator.
    const isSecond = rows.some(
      (cells) => cells[main.index]?.includes("@") && cells[column.index]?.includes("@"),
    );
    if (isSecond) column.role = isOrdinaryHeader(column.header) ? "email" : "ignore";
  }
}

function findNames(columns: Column[]): void {
  // "Owner ID" and "Owner/tenant" sound like people, but hold numbers or kinds of people.
  ignore(columns.filter((column) => holdsNames(column) && holdsNoNames(column)));
  const named = columns.filter(holdsNames);
  if (named.some(({ header, values }) => isOrdinaryHeader(header) && values.length > 0)) {
    ignore(named.filter(({ header, role }) => role !== "middle_name" && !isOrdinaryHeader(header)));
    ignore(named.filter((column) => isOrdinaryHeader(column.header) && isCategory(column, named)));
  }
  if (named.length === 0) guessNames(columns);

  // Beside a first name, "Name" or "Nom" is the last name; beside a last name, "Nombre" is the first.
  const missing = (["first_name", "last_name"] as const).filter(
    (half) => !columns.some(({ role }) => role === half),
  );
  const whole = columns.find(({ role }) => role === "name");
  if (whole && missing.length === 1) whole.role = missing[0];
}

function holdsNoNames({ header, values, role }: Column): boolean {
  if (saysOnlyName(header)) return false;
  const written = values.filter((value) => /[\p{L}\p{N}]/u.test(value));
  return role !== "middle_name" && share(written, (value) => !/\p{L}/u.test(value) || isNoName(value)) > 0.6;
}

/** A few single words that recur beside a column of real names, such as "owner" in a language that we don't know. */
function isCategory(column: Column, named: Column[]): boolean {
  const recurs = variety(column) <= 3 && column.values.length >= 2 * variety(column) + 2;
  return column.role === "name" && recurs && isOneWord(column) && named.some((other) => variety(other) > 3);
}

function guessNames(columns: Column[]): void {
  const candidates = unclaimed(columns, (value) => LOOKS_LIKE_NAME.test(value) && value.length > 1);
  const most = Math.max(...candidates.map(variety));
  const varied = candidates.filter((candidate) => variety(candidate) * 2 >= most);
  const [first, next] = varied;
  if (!first) return;
  if (next?.index === first.index + 1 && isOneWord(first) && isOneWord(next)) {
    first.role = "first_name";
    next.role = "last_name";
  } else (varied.find((column) => !isOneWord(column)) ?? first).role = "name";
}

function findPlace(columns: Column[]): void {
  const place = (): Column[] => columns.filter(({ role, values }) => role === "address" && values.length > 0);
  const postal = place().filter(({ header }) => namesPostalAddress(header));
  ignore(postal);
  if (place().length === 0) {
    const candidates = unclaimed(columns, (value) => hasDigit(value) && !NOT_A_PLACE.test(value));
    const column = candidates.find((candidate) => !countsRows(candidate)) ?? postal[0] ?? candidates[0];
    if (column) column.role = "address";
    return;
  }

  const isPlace = (index: number): boolean => columns[index]?.role === "address";
  const isStreet = (index: number): boolean => isPlace(index) && lacksNumber(columns[index]);
  const numbers = columns.filter(({ role, header }) => !role && namesNumber(header));
  const isNeeded = place().every(lacksNumber);
  const number =
    numbers.find(({ index }) => isStreet(index - 1)) ??
    numbers.find((column) => isStreet(column.index + 1) && (isNeeded || !countsRows(column))) ??
    numbers.find((column) => !countsRows(column) && (isNeeded || isPlace(column.index - 1)));
  if (number) number.role = "address";
  for (const column of columns) {
    if (!column.role && namesNumberAddition(column.header, isPlace(column.index - 1)))
      column.role = "address";
  }
}

function lacksNumber(column: Column | undefined): boolean {
  return share(column?.values ?? [], (value) => !hasDigit(value)) > 0.5;
}
