import { createHash } from "node:crypto";
import type { ColumnChoices, ColumnRole, ListCorrections } from "@watch/shared/contracts/resident-lists";

export type ReadingOptions = ListCorrections & { remembered?: ColumnChoices };
type Chosen = { roles: ColumnRole[]; sectionColumn: number | undefined; choices: ColumnChoices };

/** Corrections come first, then what was chosen for such a column before, then the guess. */
export function chooseColumns(header: string[], guesses: ColumnRole[], options: ReadingOptions): Chosen {
  const { columns, remembered } = options;
  const keys = columnKeys(header, guesses);
  const wanted = options.sectionColumn ?? (columns ? -1 : keys.indexOf(remembered?.section ?? ""));
  const section = keys[wanted];
  const entries = keys.map((key, column): [string, ColumnRole] => [
    key,
    columns?.[column] ?? remembered?.roles[key] ?? guesses[column] ?? "ignore",
  ]);
  return {
    roles: entries.map(([, role]) => role),
    sectionColumn: section === undefined ? undefined : wanted,
    choices: { roles: Object.fromEntries(entries), section },
  };
}

/** By header, so that a column may move. One without a header is known only in a list of the same shape. */
function columnKeys(header: string[], guesses: ColumnRole[]): string[] {
  return guesses.map((_, column) => {
    const text = header[column];
    const repeats = header.slice(0, column).filter((other) => other === text).length;
    const key = text ? [text.toLowerCase(), repeats] : [guesses, column];
    return createHash("sha256").update(JSON.stringify(key)).digest("base64url").slice(0, 12);
  });
}
