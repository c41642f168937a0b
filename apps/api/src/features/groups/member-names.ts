import type { UserId } from "@watch/shared/contracts/ids";
import { eq } from "drizzle-orm";
import { queueNotification } from "#features/notifications/queue";
import type { Transaction } from "#platform/transaction";
import { aboutGroup } from "./audience";
import { lockGroups } from "./gate";
import { changeKnownName, warnOfClash } from "./namesakes";
import { nameKeys } from "./roster-keys";
import { groups, memberships } from "./tables";

/** Updates the keys by which the user's groups sort, search and compare names, and tells their coordinators. */
export async function renameMember(
  tx: Transaction,
  userId: UserId,
  memberName: string,
  oldName: string,
): Promise<void> {
  const joined = await tx.db
    .select({ id: groups.id, name: groups.name })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(memberships.userId, userId));
  await lockGroups(
    tx,
    joined.map(({ id }) => id),
    "post",
  );
  await tx.db.update(memberships).set(nameKeys(memberName)).where(eq(memberships.userId, userId));
  const looksNew = await changeKnownName(tx, userId, memberName);
  for (const group of joined) {
    if (oldName) {
      await queueNotification(tx, {
        kind: "member_renamed",
        params: { ...aboutGroup(group), memberName, oldName },
        authorId: userId,
        audience: { groupIds: [group.id], coordinatorsOnly: true },
      });
    }
    if (looksNew) await warnOfClash(tx, group, userId, memberName);
  }
}
