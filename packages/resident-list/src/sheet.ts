/** A row with the number that the spreadsheet shows for it. `cells` may have holes until it is tidied. */
export type Row = { number: number; cells: string[]; hidden?: boolean };

/** One table of text, whatever kind of file it came from. Only a workbook's sheets have names. */
export type Sheet = { name: string | null; rows: Row[]; hiddenColumns?: Set<number> };

export function numbered(rows: string[][]): Row[] {
  return rows.map((cells, index) => ({ number: index + 1, cells }));
}

export function holdsEmail(cells: string[]): boolean {
  return cells.some((cell) => cell.includes("@"));
}

export function filled(cells: string[]): string[] {
  return cells.filter((cell) => cell !== "");
}

export function columnValues(rows: Row[], column: number): string[] {
  return filled(rows.map(({ cells }) => cells[column] ?? ""));
}

/** The part of `values` that passes `test`, from 0 to 1. */
export function share(values: string[], test: (value: string) => boolean): number {
  return values.length === 0 ? 0 : values.filter(test).length / values.length;
}
