import type { UserId } from "@watch/shared/contracts/ids";
import { notificationApi } from "@watch/shared/contracts/notifications";
import { type ApiPath, pathOf } from "@watch/shared/contracts/paths";
import { type SeenMark, unreadApi } from "@watch/shared/contracts/unread";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { uuidArray } from "#platform/db/columns";
import { nextSeq } from "#platform/db/sequence";
import { invalidate, type Transaction } from "#platform/transaction";
import { seenMarks } from "./tables";

type Person = UserId | SQLWrapper;

/** How far they have seen the subject, or -1 if they never have. Whatever others wrote above it is unread. */
export function seenUpTo(userId: Person, subjectId: SQLWrapper): SQL {
  return sql`coalesce((select mark.position from ${seenMarks} mark
    where mark.user_id = ${userId} and mark.subject_id = ${subjectId}), -1)`;
}

/** What apps must fetch again when something that may be unread is deleted. */
export const unreadPaths: ApiPath[] = [pathOf(unreadApi.read), pathOf(notificationApi.list)];

/** `rows` selects a person, a subject and a position. They are sorted so that two writers cannot deadlock. */
async function moveForward({ db }: Transaction, rows: SQL): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    insert into ${seenMarks} (user_id, subject_id, position) ${rows} order by 1, 2
    on conflict (user_id, subject_id) do update set position = excluded.position
      where ${seenMarks.position} < excluded.position`);
  return Boolean(rowCount);
}

/** A mark never moves back, nor past the present. Returns whether any has moved. */
export async function markSeen(tx: Transaction, userId: UserId, marks: SeenMark[]): Promise<boolean> {
  const rows = sql`select ${userId}::uuid, "subjectId", least(max(position), ${nextSeq})
    from json_to_recordset(${JSON.stringify(marks)}) as given("subjectId" uuid, position bigint) group by 2`;
  const moved = marks.length > 0 && (await moveForward(tx, rows));
  if (moved) invalidate(tx, [userId], pathOf(unreadApi.read));
  return moved;
}

/** Each has seen the subject as it is now. The caller tells their apps. */
export async function markSeenByEach(tx: Transaction, userIds: UserId[], subjectId: string): Promise<void> {
  if (userIds.length === 0) return;
  await moveForward(tx, sql`select id, ${subjectId}::uuid, ${nextSeq} from unnest(${uuidArray(userIds)}) id`);
}
