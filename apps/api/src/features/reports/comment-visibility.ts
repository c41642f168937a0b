import type { UserId } from "@watch/shared/contracts/ids";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { notBlocked } from "#features/blocks/conditions";
import { memberships } from "#features/groups/tables";
import { reportComments, reports } from "./tables";

/** For a reader who may see the report: they wrote it or the comment, or are in one of the comment's groups. */
export function commentReaches(reader: UserId | SQLWrapper): SQL {
  return sql`(${notBlocked(reportComments.authorId, reader)} and (
    ${reportComments.authorId} = ${reader}
    or exists (select from ${memberships} reading
      where reading.user_id = ${reader} and reading.group_id = any(${reportComments.groupIds}))
    or exists (select from ${reports} commented
      where commented.id = ${reportComments.reportId} and commented.author_id = ${reader})))`;
}
