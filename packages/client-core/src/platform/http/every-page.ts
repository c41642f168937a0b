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

/** Reads on past pages whose items were all skipped as unknown, since an empty list cannot be scrolled to load more. */
export async function nextPageWithItems<Item>(
  cursor: string | null,
  request: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const page = await request(cursor ?? undefined);
  return page.items.length === 0 && page.nextCursor ? nextPageWithItems(page.nextCursor, request) : page;
}
