import { sizes } from "@watch/shared/rules/limits";
import { type SQL, sql } from "drizzle-orm";
import { feedEntries } from "../feed/tables";
import { entryReachesMember } from "../feed/visibility";
import { memberships } from "./tables";

/** Stops counting where the badge does, so a year away costs no more than a day. */
function countUpToBadge(rows: SQL): SQL<number> {
  return sql`(select count(*) from (select 1 from ${rows} limit ${sizes.unreadCounted}) as unread)`.mapWith(
    Number,
  );
}

/** Columns for a query over `memberships`. */
export const unreadCounts = {
  feed: countUpToBadge(
    sql`${feedEntries} where ${entryReachesMember} and ${feedEntries.mark} > ${memberships.feedReadMark}
      and ${feedEntries.authorId} is distinct from ${memberships.userId}`,
  ),
  chat: sql`0`.mapWith(Number),
};
