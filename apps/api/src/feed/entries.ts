import type { FeedItem } from "@watch/shared/contracts/feed";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { and, desc, eq, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { Db } from "../db/database";
import { markCursor, readCursor, toPage } from "../db/paging";
import { takeMark } from "../db/timeline";
import { idTaken } from "../errors";
import { memberIdsOf } from "../groups/audience";
import { memberships } from "../groups/tables";
import { tellStale, type Work } from "../work";
import { feedEntries } from "./tables";
import { entryReachesMember } from "./visibility";

export interface Entry {
  id: string;
  type: FeedItem["type"];
}

/** Puts a new report or alarm notice at the top of these groups' feeds. Call with the groups entered. */
export async function addToFeeds(
  { db }: Work,
  item: Omit<typeof feedEntries.$inferInsert, "groupId" | "mark">,
  groupIds: string[],
): Promise<void> {
  // Sharing an id with an item of another type would open that item to these groups.
  if ((await db.$count(feedEntries, eq(feedEntries.itemId, item.itemId))) > 0) throw idTaken();
  const mark = await takeMark(db);
  await db.insert(feedEntries).values(groupIds.map((groupId) => ({ ...item, groupId, mark })));
}

export function groupIdsOfItem(type: Entry["type"], itemId: SQLWrapper): SQL<string[]> {
  return sql`array(select ${feedEntries.groupId}::text from ${feedEntries}
    where ${feedEntries.itemId} = ${itemId} and ${feedEntries.type} = ${type} order by 1)`;
}

/**
 * What a person may see, newest first and each thing once. It takes one page from the index of each
 * of their groups and merges those, so the length of the feeds does not matter.
 */
export async function pageEntries(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
  only?: SQL,
): Promise<Page<Entry>> {
  const before = readCursor(markCursor, cursor);
  const newest = db
    .select({ id: feedEntries.itemId, type: feedEntries.type, mark: feedEntries.mark })
    .from(feedEntries)
    .where(and(entryReachesMember, before === undefined ? undefined : lt(feedEntries.mark, before), only))
    .orderBy(desc(feedEntries.mark))
    .limit(limit + 1)
    .as("newest");
  const rows = await db
    .selectDistinct({ id: newest.id, type: newest.type, mark: newest.mark })
    .from(memberships)
    .crossJoinLateral(newest)
    .where(eq(memberships.userId, userId))
    .orderBy(desc(newest.mark))
    .limit(limit + 1);
  return toPage(rows, limit, ({ mark }) => mark);
}

/** Puts each item in its entry's place. One that was deleted in between is left out. */
export function fillPage<Item extends { id: string; groupIds: string[] }>(
  page: Page<Entry>,
  items: Item[],
): Page<Item> {
  const byId = new Map(items.filter(({ groupIds }) => groupIds.length > 0).map((item) => [item.id, item]));
  return { ...page, items: page.items.flatMap(({ id }) => byId.get(id) ?? []) };
}

export async function tellFeedsStale(work: Work, groupIds: string[], ...otherPaths: string[]): Promise<void> {
  const feeds = groupIds.map((id) => `/groups/${id}/feed`);
  tellStale(
    work,
    await memberIdsOf(work.db, groupIds),
    "/feed",
    "/groups",
    "/map/pins",
    ...feeds,
    ...otherPaths,
  );
}
