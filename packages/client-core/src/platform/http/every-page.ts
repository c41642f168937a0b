import type { Page } from "@watch/shared/contracts/page";
import { sizes } from "@watch/shared/limits";

export type PageChoice = { cursor?: string; limit: number };

/** A whole list, in as few requests as the server allows. */
export async function everyPage<Item>(request: (page: PageChoice) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await request({ cursor, limit: sizes.pageItems });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
