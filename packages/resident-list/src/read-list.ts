import type { ColumnChoices, ListReading } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/limits";
import { chooseColumns, type ReadingOptions } from "./choices";
import { guessRoles } from "./columns";
import { ListError } from "./errors";
import { setAsideHeadings } from "./headings";
import { findLayout } from "./layout";
import { readResidents, type Residents } from "./residents";
import { columnValues, holdsEmail, numbered, type Row, type Sheet } from "./sheet";
import { decodeText, readText } from "./text";
import { isVCard, readVCards } from "./vcard";
import { plainWords, words } from "./words";
import { isMarkup, isWorkbook, readWorkbook } from "./workbook";

export type ReadList = Omit<ListReading, "people"> & Residents & { choices: ColumnChoices };

const FORMER_RESIDENTS = words(String.raw`
  former moved old previous past archived? \S*flyttade? tidigare gamla \S*flyttede? tidligere entiset muuttaneet
  ehemalig\S* ausgezogen\S* alt oud\S* verhuisd vertrokken anciens?`);

/** Reads a resident list as it was typed, pasted or saved. Throws `ListError`. */
export function readResidentList(bytes: Uint8Array, options: ReadingOptions = {}): ReadList {
  const file = readFile(bytes);
  const sheets = file.sheets.filter(({ rows }) => rows.some(({ cells }) => cells.some(saysSomething)));
  const sheet = sheets.find(({ name }) => name === options.sheet) ?? likeliestSheet(sheets);
  if (!sheet) throw new ListError("empty");

  const rows = filledRows(sheet.rows);
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const layout = findLayout(rows);
  const guesses = guessRoles(layout, width, sheet.hiddenColumns);
  const { roles, sectionColumn, choices } = chooseColumns(layout.header, guesses, options);
  const { header, headings, body } = setAsideHeadings(layout, roles);
  return {
    ...readResidents(body, { header, roles, sectionColumn }),
    headings: headings.map(({ number, cells }) => ({
      row: number,
      text: excerpt(cells.filter(Boolean).join(" · ")),
    })),
    rowCount: rows.length,
    columns: roles.map((role, column) => ({
      header: excerpt(header[column] ?? ""),
      samples: columnValues(body, column).slice(0, 3).map(excerpt),
      role,
    })),
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: sheet.name,
    sectionColumn,
    choices,
    lettersGuessed: file.lettersGuessed,
  };
}

function readFile(bytes: Uint8Array): { sheets: Sheet[]; lettersGuessed: boolean } {
  if (bytes.length > sizes.residentListBytes) throw new ListError("tooLarge");
  if (Buffer.from(bytes.subarray(0, 5)).toString() === "%PDF-") {
    throw new ListError("pdf");
  }
  if (isWorkbook(bytes)) return { sheets: readWorkbook(bytes), lettersGuessed: false };
  const { text, lettersGuessed } = decodeText(bytes);
  if (isMarkup(text)) return { sheets: readWorkbook(text), lettersGuessed };
  const rows = isVCard(text) ? readVCards(text) : numbered(readText(text));
  return { sheets: [{ name: null, rows }], lettersGuessed };
}

/** The first with several addresses, since a cover sheet has one at most. "Moved out" is the last choice. */
function likeliestSheet(sheets: Sheet[]): Sheet | undefined {
  const current = sheets.filter(({ name }) => !FORMER_RESIDENTS.test(plainWords(name ?? "")));
  const withAddresses = (least: number): Sheet | undefined =>
    current.find(({ rows }) => rows.filter(({ cells }) => holdsEmail(cells)).length >= least);
  return withAddresses(2) ?? withAddresses(1) ?? current[0] ?? sheets[0];
}

/** A line of dashes is as good as blank. */
function saysSomething(cell: string): boolean {
  return /[\p{L}\p{N}]/u.test(cell);
}

function filledRows(raw: Row[]): Row[] {
  const rows = raw.filter(({ cells }) => cells.some(saysSomething));
  if (rows.length > sizes.residentListRows) throw new ListError("tooLarge");
  return rows.map((row) => {
    const width = row.cells.findLastIndex((cell: string | undefined) => saysSomething(cell ?? "")) + 1;
    if (width > sizes.residentListColumns) throw new ListError("tooLarge");
    return { ...row, cells: Array.from({ length: width }, (_, column) => tidyCell(row.cells[column] ?? "")) };
  });
}

function tidyCell(cell: string): string {
  return cell
    .normalize()
    .replaceAll(/[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u00ad\ufeff]/g, "")
    .replaceAll(/[\s\p{Cc}]+/gu, " ")
    .trim()
    // The two ways in which exports keep Excel from dropping the zero of 0101.
    .replace(/^="(.*)"$|^'(\d+)$/, "$1$2");
}

function excerpt(text: string): string {
  return text.slice(0, 80).toWellFormed();
}
