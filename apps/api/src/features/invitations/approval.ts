import type { GroupId } from "@watch/shared/contracts/ids";
import { and, eq } from "drizzle-orm";
import { invalidateForCoordinators } from "#features/groups/audience";
import { groups } from "#features/groups/tables";
import { OperatorError } from "#platform/operator-error";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { reissue } from "./renewing";
import { invitations } from "./tables";

/** Makes a group established. The invitations that waited for that go out, with their full 14 days. */
export function approveGroup(
  runtime: Runtime,
  groupId: GroupId,
): Promise<{ groupName: string; released: number }> {
  return inTransaction(runtime, async (tx) => {
    const [group] = await tx.db
      .update(groups)
      .set({ established: true })
      .where(eq(groups.id, groupId))
      .returning();
    if (!group) throw new OperatorError("No group has that id.");
    const held = await tx.db
      .select({ id: invitations.id })
      .from(invitations)
      .where(and(eq(invitations.groupId, groupId), eq(invitations.state, "held")));
    if (held.length > 0) {
      await reissue(
        tx,
        group,
        held.map(({ id }) => id),
      );
      await invalidateForCoordinators(tx, groupId);
    }
    return { groupName: group.name, released: held.length };
  });
}
