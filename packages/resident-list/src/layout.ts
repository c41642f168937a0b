import { LOOKS_LIKE_NAME } from "./words";
import { namesSomeoneElse, roleOfHeader } from "./header-words";
import { filled, holdsEmail, type Row } from "./sheet";

export type Layout = { header: string[]; headings: Row[]; body: Row[] };

const DEEPEST_HEADER = 30;

/** Finds the header, and sets it aside with the titles above it and its repeats on later pages. */
export function findLayout(rows: Row[]): Layout {
  const headerIndex = findHeader(rows);
  const header = rows[headerIndex]?.cells ?? [];
  const headerText = filled(header).join();
  const isWide = rows.some(({ cells }) => filled(cells).length > 1);
  const above = rows[headerIndex - 1]?.cells ?? [];
  const layout: Layout = { header: withGroupTitles(header, above), headings: [], body: [] };
  rows.forEach((row, index) => {
    const [first = "", ...rest] = filled(row.cells);
    const standsAlone = rest.length === 0 && isWide;
    const isTitle =
      headerIndex < 0 && layout.body.length === 0 && standsAlone && !LOOKS_LIKE_NAME.test(first);
    const repeatsHeader = filled(row.cells).join() === headerText;
    const isHeading = index <= headerIndex || (!holdsEmail(row.cells) && (isTitle || repeatsHeader));
    (isHeading ? layout.headings : layout.body).push(row);
  });
  return layout;
}

/** "Next of kin" over "Name" and "E-mail" belongs to both headers. A title in the first column belongs to none. */
function withGroupTitles(header: string[], above: string[]): string[] {
  let group = "";
  return Array.from({ length: Math.max(header.length, above.length) }, (_, column) => {
    const own = header[column] ?? "";
    const title = column === 0 && filled(above).length === 1 ? "" : (above[column] ?? "");
    group = title || group;
    if (!own) return roleOfHeader(title) ? title : "";
    return group !== own && namesSomeoneElse(group) && group.length < 30 ? `${group}: ${own}` : own;
  });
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
  if (best > 0) {
    // Of a header in two rows, the lower one names the columns.
    const index = scores.indexOf(best);
    return (scores[index + 1] ?? 0) >= Math.max(2, best - 1) ? index + 1 : index;
  }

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
