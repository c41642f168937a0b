import { type SQL, sql } from "drizzle-orm";
import { isCoordinator } from "#features/groups/audience";
import { memberships } from "#features/groups/tables";
import { alertNotBlocked } from "#features/blocks/conditions";
import { feedEntries } from "./tables";

/** Takes no account of blocks, so it must never decide who sees something. */
export const entryIsAddressedToMember: SQL = sql`${memberships.groupId} = ${feedEntries.groupId}
  and (${feedEntries.audienceSeq} is null or ${memberships.joinedSeq} < ${feedEntries.audienceSeq})
  and (${feedEntries.heldSince} is null or ${isCoordinator} or ${memberships.userId} = ${feedEntries.authorId})`;

/** Joins feed entries to the memberships that may see them. */
export const entryReachesMember: SQL = sql`${entryIsAddressedToMember}
  and ${alertNotBlocked(feedEntries.authorId, memberships.userId, sql`${feedEntries.type} = 'alert'`)}`;
