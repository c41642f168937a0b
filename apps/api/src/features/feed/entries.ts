import type { FeedItem } from "@watch/shared/contracts/feed";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { and, desc, eq, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { firstRows, seqBefore, toPage } from "#platform/db/paging";
import { prepared, param } from "#platform/db/prepared";
import { takeSeq } from "#platform/db/sequence";
import { idTaken } from "#platform/errors";
import { memberIdsOf } from "#features/groups/audience";
import { memberships } from "#features/groups/tables";
import { invalidate, type Transaction } from "#platform/transaction";
import { feedEntries } from "./tables";
import { entryVersion } from "./versions";
import { entryReachesMember } from "./visibility";

export interface Entry {
  id: string;
  type: FeedItem["type"];
  version: string;
}

/** Sharing an id with an item of another type would open that item to other groups. */
export async function refuseIdInFeeds(db: Db, itemId: string): Promise<void> {
  if ((await db.$count(feedEntries, eq(feedEntries.itemId, itemId))) > 0) throw idTaken();
}

/** Puts a new report or alarm notice at the top of these groups' feeds. Call with the groups entered. */
export async function addToFeeds(
  { db, now }: Transaction,
  item: Omit<typeof feedEntries.$inferInsert, "groupId" | "seq" | "createdAt">,
  groupIds: GroupId[],
): Promise<void> {
  await refuseIdInFeeds(db, item.itemId);
  const seq = await takeSeq(db);
  await db.insert(feedEntries).values(groupIds.map((groupId) => ({ ...item, groupId, seq, createdAt: now })));
}

export function groupIdsOfItem(type: Entry["type"], itemId: SQLWrapper): SQL<string[]> {
  return sql`to_json(array(select ${feedEntries.groupId} from ${feedEntries}
    where ${feedEntries.itemId} = ${itemId} and ${feedEntries.type} = ${type} order by 1))`;
}

/** The entries that a membership may see, below the sequence number in the parameter `before`. */
export const entriesOnOffer = and(entryReachesMember, lt(feedEntries.seq, param("before")));

export const entryColumns = { id: feedEntries.itemId, type: feedEntries.type, seq: feedEntries.seq };

type EntryPager = (db: Db, userId: UserId, query: PageQuery, slots?: object) => Promise<Page<Entry>>;

/**
 * Pages what a person may see, newest first and each thing once. It takes one page from the index of each
 * of their groups and merges those, so the length of the feeds does not matter.
 */
export function entryPager(name: string, only?: SQL): EntryPager {
  const entries = prepared(`page of ${name}`, (db) => {
    const newest = db
      .select({ ...entryColumns, version: entryVersion.as("version") })
      .from(feedEntries)
      .where(and(entriesOnOffer, only))
      .orderBy(desc(feedEntries.seq))
      .limit(firstRows(param("rows")))
      .as("newest");
    return db
      .selectDistinctOn([newest.seq], {
        id: newest.id,
        type: newest.type,
        seq: newest.seq,
        version: newest.version,
      })
      .from(memberships)
      .crossJoinLateral(newest)
      .where(eq(memberships.userId, param("userId")))
      .orderBy(desc(newest.seq))
      .limit(firstRows(param("rows")));
  });
  return async (db, userId, { cursor, limit }, slots) => {
    const rows = await entries(db).execute({ ...slots, userId, before: seqBefore(cursor), rows: limit + 1 });
    return toPage(rows, limit, ({ seq }) => seq);
  };
}

/** Puts each item in its entry's place. One that was deleted in between is left out. */
export function fillPage<Item extends { id: string; groupIds: GroupId[] }>(
  page: Page<Entry>,
  items: Item[],
): Page<Item> {
  const byId = new Map(items.filter(({ groupIds }) => groupIds.length > 0).map((item) => [item.id, item]));
  return { ...page, items: page.items.flatMap(({ id }) => byId.get(id) ?? []) };
}

export async function invalidateFeeds(
  tx: Transaction,
  groupIds: GroupId[],
  ...otherPaths: string[]
): Promise<void> {
  const feeds = groupIds.map((id) => `/groups/${id}/feed`);
  invalidate(
    tx,
    await memberIdsOf(tx.db, groupIds),
    "/feed",
    "/groups",
    "/map/pins",
    ...feeds,
    ...otherPaths,
  );
}
