import type { ListCorrections, ResidentList } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/limits";
import { columnValues, findLayout, guessRoles, holdsEmail, type Row } from "./layout";
import { readResidents, type Residents } from "./residents";
import { readText } from "./text";
import { tooLarge, unreadable } from "./errors";
import { isWorkbook, readSheets, type Sheet } from "./workbook";

export type ReadList = Omit<ResidentList, "people"> & Residents;

/** Reads a resident list as it was typed, pasted or saved. Throws `ListError`. */
export async function readResidentList(
  bytes: Uint8Array,
  corrections: ListCorrections = {},
): Promise<ReadList> {
  if (bytes.length > sizes.residentListBytes) throw tooLarge();
  if (Buffer.from(bytes.subarray(0, 5)).toString() === "%PDF-") {
    throw unreadable(
      "A PDF cannot be read. Use the spreadsheet that it was made from, or paste the addresses.",
    );
  }
  const text = isWorkbook(bytes) ? undefined : readText(bytes);
  const all: Sheet[] = text ? [{ name: null, rows: text.rows }] : await readSheets(bytes);
  const sheets = all.filter(({ rows }) => rows.some((cells) => cells.some(saysSomething)));
  const sheet = sheets.find(({ name }) => name === corrections.sheet) ?? likeliestSheet(sheets);
  if (!sheet) throw unreadable("This list is empty. Paste some addresses, or choose another file.");

  const rows = filledRows(sheet.rows);
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const layout = findLayout(rows);
  const roles = guessRoles(layout, width).map((guess, column) => corrections.columns?.[column] ?? guess);
  return {
    ...readResidents(layout.body, roles),
    headings: layout.headings.map(({ number, cells }) => ({
      row: number,
      text: excerpt(cells.filter(Boolean).join(" · ")),
    })),
    rowCount: rows.length,
    columns: roles.map((role, column) => ({
      header: excerpt(layout.header[column] ?? ""),
      samples: columnValues(layout.body, column).slice(0, 3).map(excerpt),
      role,
    })),
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: sheet.name,
    lettersGuessed: text?.lettersGuessed ?? false,
  };
}

/** The first with several addresses: a cover sheet has one at most, and "Moved out" comes later. */
function likeliestSheet(sheets: Sheet[]): Sheet | undefined {
  const withAddresses = (least: number): Sheet | undefined =>
    sheets.find(({ rows }) => rows.filter(holdsEmail).length >= least);
  return withAddresses(2) ?? withAddresses(1) ?? sheets[0];
}

/** A line of dashes is as good as blank. */
function saysSomething(cell: string): boolean {
  return /[\p{L}\p{N}]/u.test(cell);
}

function filledRows(raw: string[][]): Row[] {
  const rows: Row[] = [];
  raw.forEach((rawCells, index) => {
    const width = rawCells.findLastIndex(saysSomething) + 1;
    if (width === 0) return;
    if (width > sizes.residentListColumns || rows.length === sizes.residentListRows) throw tooLarge();
    rows.push({ number: index + 1, cells: rawCells.slice(0, width).map(tidyCell) });
  });
  return rows;
}

function tidyCell(cell: string): string {
  return cell
    .normalize()
    .replaceAll(/[\u200b\u200e\u200f\u202a-\u202e\u00ad\ufeff]/g, "")
    .replaceAll(/[\s\p{Cc}]+/gu, " ")
    .trim()
    // The two ways in which exports keep Excel from dropping the zero of 0101.
    .replace(/^="(.*)"$|^'(\d+)$/, "$1$2");
}

function excerpt(text: string): string {
  return text.slice(0, 80).toWellFormed();
}
