import type { UserId } from "@watch/shared/contracts/ids";
import { type ApiPath, everyPath, pathsUnder } from "@watch/shared/contracts/paths";
import { chatApi } from "@watch/shared/contracts/chat";
import { sql, type SQL } from "drizzle-orm";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "#features/groups/tables";
import { reportComments } from "#features/reports/tables";
import { invalidate, type Transaction } from "#platform/transaction";
import { chatMessages, chatParticipants } from "./tables";

function chatPartnersOf(userId: UserId): SQL {
  return sql`select theirs.user_id as id
    from ${chatParticipants} mine join ${chatParticipants} theirs using (conversation_id)
    where mine.user_id = ${userId}`;
}

async function invalidateFor(tx: Transaction, people: SQL, path: ApiPath): Promise<void> {
  const { rows } = await tx.db.execute<{ id: UserId }>(sql`select distinct id from (${people}) people`);
  invalidate(
    tx,
    rows.map(({ id }) => id),
    path,
  );
}

/** A direct chat says who has left, which changes whenever one of its people joins or leaves a group. */
export function invalidateDirectChats(tx: Transaction, userId: UserId): Promise<void> {
  return invalidateFor(tx, chatPartnersOf(userId), pathsUnder(chatApi.list));
}

/** Everyone whose app may show this person fetches again: their direct chats, and the groups that they are in or wrote in. */
export function invalidateForAcquaintances(tx: Transaction, userId: UserId): Promise<void> {
  const people = sql`
    select user_id as id from ${memberships} where group_id in (
      select group_id from ${memberships} where user_id = ${userId}
      union select group_id from ${feedEntries} where author_id = ${userId}
      union select unnest(group_ids) from ${reportComments} where author_id = ${userId}
      union select conversation_id from ${chatMessages} where author_id = ${userId})
    union all ${chatPartnersOf(userId)}`;
  return invalidateFor(tx, people, everyPath);
}
