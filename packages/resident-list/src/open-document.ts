import { strFromU8 } from "fflate";

/** What one sheet keeps out of sight. Rows and columns count from 0. */
export type Hidden = { sheet: boolean; rows: Set<number>; columns: Set<number> };

/** A file may call the million empty rows after its last one hidden. */
const LONGEST_RUN = 10_000;

/** One entry for each sheet of an .ods file, and none for other files. SheetJS reports this only for Excel. */
export function hiddenInOpenDocument(content: Uint8Array | undefined): Hidden[] {
  const sheets: Hidden[] = [];
  const hiddenStyles = new Set<string | undefined>();
  let style: string | undefined;
  let next = { rows: 0, columns: 0 };
  const tags =
    /<(style:style|style:table-properties|table:table|table:table-row|table:table-column)(?=[\s/>])([^<>]*)>/g;
  for (const [, tag, attributes = ""] of strFromU8(content ?? new Uint8Array()).matchAll(tags)) {
    const read = (name: string): string | undefined => attributes.split(`:${name}="`)[1]?.split('"')[0];
    if (tag === "style:style") style = read("name");
    else if (tag === "style:table-properties") {
      if (read("display") === "false") hiddenStyles.add(style);
    } else if (tag === "table:table") {
      sheets.push({ sheet: hiddenStyles.has(read("style-name")), rows: new Set(), columns: new Set() });
      next = { rows: 0, columns: 0 };
    } else {
      const kind = tag === "table:table-row" ? "rows" : "columns";
      const count = Number(read(`number-${kind}-repeated`) ?? 1);
      const hiddenCount = (read("visibility") ?? "visible") === "visible" ? 0 : Math.min(count, LONGEST_RUN);
      for (let step = 0; step < hiddenCount; step++) sheets.at(-1)?.[kind].add(next[kind] + step);
      next[kind] += count;
    }
  }
  return sheets;
}
