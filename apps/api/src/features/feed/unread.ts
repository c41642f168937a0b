import { type SQL, sql } from "drizzle-orm";
import { memberships } from "#features/groups/tables";
import { countUnread } from "#features/groups/unread";
import { feedEntries } from "./tables";
import { entryReachesMember } from "./visibility";

/** A column for a query over `memberships`. A member's own posts do not count. */
export const unreadFeedItems: SQL<number> = countUnread(
  sql`${feedEntries} where ${entryReachesMember} and ${feedEntries.seq} > ${memberships.feedReadSeq}
    and ${feedEntries.authorId} is distinct from ${memberships.userId}`,
);
