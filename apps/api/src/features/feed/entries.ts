import { feedPaths } from "@watch/shared/contracts/feed";
import { groupApi } from "@watch/shared/contracts/groups";
import type { AlarmId, AlertId, FeedItemId, GroupId, ReportId, UserId } from "@watch/shared/contracts/ids";
import { mapApi } from "@watch/shared/contracts/map";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { type ApiPath, pathOf } from "@watch/shared/contracts/paths";
import { and, desc, eq, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { firstRows, seqBefore, toPage } from "#platform/db/paging";
import { takeSeq } from "#platform/db/sequence";
import { idTaken } from "#platform/errors";
import { readerIdsOf } from "#features/groups/audience";
import { memberships } from "#features/groups/tables";
import { invalidate, type Transaction } from "#platform/transaction";
import { unreadPaths } from "#features/seen/marks";
import { feedEntries } from "./tables";
import { entryReachesMember } from "./visibility";
import { amongIds } from "#platform/db/columns";
import { onlyRow } from "#platform/db/rows";

/** The kind of id that each type of item has. */
export interface FeedItemIds {
  report: ReportId;
  alert: AlertId;
  alarm: AlarmId;
}
export type FeedItemType = keyof FeedItemIds;

export interface FeedEntry {
  id: FeedItemId;
  type: FeedItemType;
}

/** Sharing an id with an item of another type would open that item to other groups. */
export async function refuseIdInFeeds(db: Db, itemId: FeedItemId): Promise<void> {
  if ((await db.$count(feedEntries, eq(feedEntries.itemId, itemId))) > 0) throw idTaken();
}

/** Puts a new report or alarm notice at the top of these groups' feeds. Call it after `enterGroups`. */
export async function addToFeeds(
  { db, now }: Transaction,
  item: Omit<typeof feedEntries.$inferInsert, "groupId" | "seq" | "createdAt">,
  groupIds: GroupId[],
): Promise<void> {
  await refuseIdInFeeds(db, item.itemId);
  const seq = await takeSeq(db);
  await db.insert(feedEntries).values(groupIds.map((groupId) => ({ ...item, groupId, seq, createdAt: now })));
}

/** Adds an item to more groups' feeds, at the place that it has in the others. */
export async function copyToFeeds(
  { db }: Transaction,
  itemId: FeedItemId,
  groupIds: GroupId[],
): Promise<void> {
  const entry = await db
    .select()
    .from(feedEntries)
    .where(eq(feedEntries.itemId, itemId))
    .limit(1)
    .then(onlyRow);
  await db.insert(feedEntries).values(groupIds.map((groupId) => ({ ...entry, groupId })));
}

export async function removeFromFeeds(
  { db }: Transaction,
  itemId: FeedItemId,
  groupIds: GroupId[],
): Promise<void> {
  await db
    .delete(feedEntries)
    .where(and(eq(feedEntries.itemId, itemId), amongIds(feedEntries.groupId, groupIds)));
}

export function groupIdsOfItem(type: FeedItemType, itemId: SQLWrapper): SQL<GroupId[]> {
  return sql`to_json(array(select ${feedEntries.groupId} from ${feedEntries}
    where ${feedEntries.itemId} = ${itemId} and ${feedEntries.type} = ${type} order by 1))`;
}

/** Joins `memberships` to the entries that they may see on the cursor's page or after it. */
export function visibleEntriesFrom(cursor: string | undefined): SQL | undefined {
  return and(entryReachesMember, lt(feedEntries.seq, seqBefore(cursor)));
}

export const entryColumns = { id: feedEntries.itemId, type: feedEntries.type, seq: feedEntries.seq };

/**
 * Pages what a person may see, newest first and each thing once. It takes one page from the index of each
 * of their groups and merges those, so the length of the feeds does not matter.
 */
export async function pageOfEntries(
  db: Db,
  userId: UserId,
  { cursor, limit }: PageQuery,
  only?: SQL,
): Promise<Page<FeedEntry>> {
  const newest = db
    .select(entryColumns)
    .from(feedEntries)
    .where(and(visibleEntriesFrom(cursor), only))
    .orderBy(desc(feedEntries.seq))
    .limit(firstRows(limit + 1))
    .as("newest");
  const rows = await db
    .selectDistinctOn([newest.seq], { id: newest.id, type: newest.type, seq: newest.seq })
    .from(memberships)
    .crossJoinLateral(newest)
    .where(eq(memberships.userId, userId))
    .orderBy(desc(newest.seq))
    .limit(firstRows(limit + 1));
  return toPage(rows, limit, ({ seq }) => seq);
}

/** The entry's `type` column says which kind of id its `item_id` holds. */
export function idsOfType<Type extends FeedItemType>(page: Page<FeedEntry>, type: Type): FeedItemIds[Type][] {
  return page.items.filter((entry) => entry.type === type).map(({ id }) => id as FeedItemIds[Type]);
}

/** Replaces each entry with its item. An item that was deleted since the page was read is left out. */
export function fillPage<Item extends { id: FeedItemId; groupIds: GroupId[] }>(
  page: Page<FeedEntry>,
  items: Item[],
): Page<Item> {
  const byId = new Map(items.filter(({ groupIds }) => groupIds.length > 0).map((item) => [item.id, item]));
  return { ...page, items: page.items.flatMap(({ id }) => byId.get(id) ?? []) };
}

/** Has its readers' apps fetch every list that shows this item, and the other paths. */
export async function invalidateFeeds(
  tx: Transaction,
  { groupIds, authorId }: { groupIds: GroupId[]; authorId: UserId | null },
  ...otherPaths: ApiPath[]
): Promise<void> {
  const lists = [...feedPaths(groupIds), pathOf(groupApi.list), pathOf(mapApi.pins), ...unreadPaths];
  invalidate(tx, await readerIdsOf(tx.db, groupIds, authorId), ...lists, ...otherPaths);
}
