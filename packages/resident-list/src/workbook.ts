import { unescape as unescapeUrl } from "node:querystring";
import * as XLSX from "@e965/xlsx";
import * as codePages from "@e965/xlsx/dist/cpexcel.full.mjs";
import { sizes } from "@watch/shared/limits";
import { unzipSync } from "fflate";
import { ListError } from "./errors";
import { roleOfHeader } from "./header-words";
import { isAttemptedAddress } from "./mailboxes";
import { type Hidden, hiddenInOpenDocument } from "./open-document";
import { holdsEmail, type Row, type Sheet } from "./sheet";

// Workbooks from before Excel 97 store their letters in a code page.
XLSX.set_cptable(codePages);

const LAST_EXCEL_ROW = 1_048_576;
const ZIP = "504b0304";
const OLD_EXCEL = "d0cf11e0";

function signatureOf(bytes: Uint8Array): string {
  return Buffer.from(bytes.subarray(0, 4)).toString("hex");
}

export function isWorkbook(bytes: Uint8Array): boolean {
  return [ZIP, OLD_EXCEL].includes(signatureOf(bytes));
}

/** Property systems often export an HTML table or XML, and name the file .xls. */
export function isMarkup(text: string): boolean {
  return /^\s*<(\?xml|!doctype|html|head|meta|style|body|div|table)[\s>]/i.test(text);
}

/** The visible sheets, with each cell's text as the spreadsheet shows it. */
export function readWorkbook(file: Uint8Array | string): Sheet[] {
  try {
    const isZip = typeof file !== "string" && signatureOf(file) === ZIP;
    const parts = isZip ? unpack(file) : {};
    const workbook = XLSX.read(typeof file === "string" ? file.trimStart() : Buffer.from(file), {
      type: typeof file === "string" ? "string" : "buffer",
      // Keeps "0101" in an HTML table from becoming a number.
      raw: true,
      cellHTML: false,
      // Hidden rows and columns come with the styles.
      cellStyles: true,
    });
    const inOpenDocument = hiddenInOpenDocument(parts["content.xml"]);
    return workbook.SheetNames.flatMap((name, index) => {
      const sheet = workbook.Sheets[name];
      // The library leaves out a sheet that it cannot parse, and another must not be read in its place.
      if (!sheet) throw new Error("A sheet is damaged.");
      const hidden = inOpenDocument[index] ?? hiddenInExcel(workbook, sheet, index);
      if (hidden.sheet || sheet["!type"] === "chart") return [];
      return [{ name, rows: rowsOf(sheet, hidden), hiddenColumns: hidden.columns }];
    });
  } catch (error) {
    if (error instanceof ListError) throw error;
    throw new ListError("damaged");
  }
}

/** Throws for an archive that is too large or damaged, on which SheetJS might never finish. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let parts = 0;
  let unpacked = 0;
  return unzipSync(bytes, {
    filter: ({ originalSize }) => {
      parts += 1;
      unpacked += originalSize;
      if (parts > sizes.workbookParts || unpacked > sizes.workbookUnpackedBytes)
        throw new ListError("tooLarge");
      return true;
    },
  });
}

function hiddenInExcel(workbook: XLSX.WorkBook, sheet: XLSX.WorkSheet, index: number): Hidden {
  const indexes = (lines: { hidden?: boolean }[] = []): Set<number> =>
    new Set(lines.flatMap((line, at) => (line.hidden ? [at] : [])));
  return {
    sheet: Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden),
    rows: indexes(sheet["!rows"]),
    columns: indexes(sheet["!cols"]),
  };
}

function rowsOf(sheet: XLSX.WorkSheet, hidden: Hidden): Row[] {
  const grid = new Map<number, string[]>();
  const links: Link[] = [];
  for (const place of Object.keys(sheet)) {
    if (place.startsWith("!")) continue;
    const cell = sheet[place] as XLSX.CellObject;
    const text = cell.t === "e" || cell.t === "z" ? "" : (cell.w ?? String(cell.v ?? ""));
    if (text === "") continue;
    const { r: row, c: column } = XLSX.utils.decode_cell(place);
    if (row >= LAST_EXCEL_ROW) throw new ListError("tooLarge");
    const cells = grid.get(row) ?? [];
    grid.set(row, cells);
    cells[column] = text;
    // An address that is shown wins over its link, which Excel leaves unchanged when the text is edited.
    const address = isAttemptedAddress(text) || text.trim() === "-" ? undefined : linkedAddress(cell, sheet);
    if (address) links.push({ cells, column, address });
  }
  const rows = [...grid]
    .map(([row, cells]) => ({ number: row + 1, cells, hidden: hidden.rows.has(row) }))
    .toSorted((a, b) => a.number - b.number);
  showLinks(links, rows);

  // A merged cell belongs to each row that it spans. Across columns it is still one value.
  for (const { s: start, e: end } of sheet["!merges"] ?? []) {
    const text = grid.get(start.r)?.[start.c];
    if (!text) continue;
    const last = Math.min(end.r, start.r + sizes.residentListRows);
    for (let row = start.r + 1; row <= last; row++) {
      const cells = grid.get(row);
      if (cells) cells[start.c] = text;
    }
  }
  return rows;
}

type Link = { cells: string[]; column: number; address: string };

function linkedAddress(
  { l: link, f: formula = "" }: XLSX.CellObject,
  sheet: XLSX.WorkSheet,
): string | undefined {
  const [, start, reference] = /^HYPERLINK\(\s*"([^"]*)"\s*(?:&\s*([$A-Z\d]+)\s*)?[,;)]/i.exec(formula) ?? [];
  const referenced = sheet[reference?.replaceAll("$", "") ?? ""] as XLSX.CellObject | undefined;
  const target = start === undefined ? link?.Target : start + String(referenced?.v ?? "");
  const address = /^mailto:([^?]+)/i.exec(target ?? "")?.[1];
  return address && unescapeUrl(address);
}

/** "Send mail" gives way to its address. A linked name stays, and its address goes in a new last column. */
function showLinks(links: Link[], rows: Row[]): void {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  for (const [column, inColumn] of Map.groupBy(links, (link) => link.column)) {
    const linked = new Set(inColumn.map(({ cells }) => cells));
    const header = rows
      .slice(0, 30)
      .flatMap(({ cells }) => (linked.has(cells) ? [] : (roleOfHeader(cells[column] ?? "") ?? [])));
    const holdsNames = !header.includes("email") && header.some((role) => role.endsWith("name"));
    for (const { cells, address } of inColumn) {
      if (!holdsNames) cells[column] = address;
      else if (!holdsEmail(cells)) cells[width] = address;
    }
  }
}
