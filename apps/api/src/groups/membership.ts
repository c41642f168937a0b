import type { GroupRole } from "@watch/shared/contracts/groups";
import { eq, sql } from "drizzle-orm";
import { takeMark } from "../db/timeline";
import { tellStale, type Work } from "../work";
import { groups, memberships } from "./tables";

/** Call with the group locked for a change. Does nothing to someone who is already a member. */
export async function admit(work: Work, groupId: string, userId: string, role: GroupRole): Promise<void> {
  const mark = await takeMark(work.db);
  const added = await work.db
    .insert(memberships)
    .values({
      groupId,
      userId,
      role,
      joinedAt: work.now,
      joinedMark: mark,
      feedReadMark: mark,
      chatReadMark: mark,
    })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;
  await work.db
    .update(groups)
    .set({ memberCount: sql`${groups.memberCount} + 1` })
    .where(eq(groups.id, groupId));
  tellStale(work, [userId], "/*");
}
