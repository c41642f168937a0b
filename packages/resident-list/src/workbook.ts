import { sizes } from "@watch/shared/limits";
import { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { tooLarge, unreadable, ListError } from "./errors";

export type Sheet = { name: string | null; rows: string[][] };

const LAST_EXCEL_ROW = 1_048_576;
/** Deflate expands about a thousandfold at most, so one slice cannot overshoot the limit by much. */
const SLICE_BYTES = 4096;

export function isWorkbook(bytes: Uint8Array): boolean {
  return ["504b0304", "d0cf11e0"].includes(Buffer.from(bytes.subarray(0, 4)).toString("hex"));
}

/** The library is handed only parts that were measured first: it has no limits of its own. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    refuseVastGrids([...parts.values()]);
    const widths = paddedWidths(parts.get("xl/styles.xml") ?? "");
    const files = [...parts].map(([path, xml]) => [path, strToU8(restoreLeadingZeros(xml, widths))] as const);
    const sheets = await readExcelFile(Buffer.from(zipSync(Object.fromEntries(files), { level: 0 })), {
      parseNumber: (digits) => digits,
    });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellText)) }));
  } catch (error) {
    if (error instanceof ListError) throw error;
    throw unreadable(
      "This spreadsheet cannot be read: it may be of another kind, damaged or locked with a password. Save it as .xlsx or CSV, or paste its cells.",
    );
  }
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === "string" ? value : "";
}

function unpack(bytes: Uint8Array): Map<string, string> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!/^xl\/.*\.(xml|rels)$/.test(file.name)) return;
    if (chunksByPath.size >= sizes.workbookParts) throw tooLarge();
    const chunks: Uint8Array[] = [];
    chunksByPath.set(file.name, chunks);
    file.ondata = (error, chunk): void => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > sizes.workbookUnpackedBytes) throw tooLarge();
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
  }
  return new Map([...chunksByPath].map(([path, chunks]) => [path, strFromU8(Buffer.concat(chunks))]));
}

/** One value in a far corner makes the library fill in every cell before it. */
function refuseVastGrids(parts: string[]): void {
  let cells = 0;
  for (const xml of parts) {
    let rows = 0;
    let filledRows = 0;
    let columns = 0;
    const tags = /<(?:\w+:)?(row|c)\s([^<>]*)>/g;
    for (const [, tag, attributes = ""] of xml.matchAll(tags)) {
      for (const [, place = ""] of attributes.matchAll(/(?:^|[\s:"'])r\s*=\s*["']([^"']*)/g)) {
        const [, letters = "", row] = /^([A-Z]{0,3})(\d+)$/.exec(place) ?? [];
        if (!row || Number(row) > LAST_EXCEL_ROW) throw tooLarge();
        rows = Math.max(rows, Number(row));
        // A cell that closes itself holds only formatting.
        if (tag !== "c" || attributes.endsWith("/")) continue;
        columns = Math.max(columns, columnNumber(letters));
        filledRows = rows;
      }
    }
    cells += rows + filledRows * columns;
  }
  if (cells > sizes.workbookCells) throw tooLarge();
}

function columnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** For each cell style, the digits that a format such as "0000" pads a number to. */
function paddedWidths(styles: string): number[] {
  const widthOfFormat = new Map<string | undefined, number>();
  for (const [tag] of styles.matchAll(/<numFmt [^<>]*>/g)) {
    widthOfFormat.set(formatId(tag), /formatCode="(0{1,12})"/.exec(tag)?.[1]?.length ?? 0);
  }
  const cellStyles = styles.slice(styles.indexOf("<cellXfs"), styles.indexOf("</cellXfs>"));
  return Array.from(cellStyles.matchAll(/<xf [^<>]*>/g), ([tag]) => widthOfFormat.get(formatId(tag)) ?? 0);
}

function formatId(tag: string): string | undefined {
  return /numFmtId="(\d+)"/.exec(tag)?.[1];
}

/** Excel shows flat 0101 but stores 101 and a format, and the library drops the format. */
function restoreLeadingZeros(xml: string, widths: number[]): string {
  return xml.replaceAll(
    /(<c [^<>]*><v>)(\d+)(?:\.0)?(?=<\/v>)/g,
    (whole, opening: string, digits: string) => {
      if (/ t="(?!n")/.test(opening)) return whole;
      return opening + digits.padStart(widths[Number(/ s="(\d+)"/.exec(opening)?.[1])] ?? 0, "0");
    },
  );
}
