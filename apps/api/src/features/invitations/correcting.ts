import type { GroupId, InvitationId, UserId } from "@watch/shared/contracts/ids";
import type { Invitation } from "@watch/shared/contracts/invitations";
import { t } from "@watch/shared/i18n/translate";
import { and, eq } from "drizzle-orm";
import { lockUser } from "#features/accounts/profile";
import { enterGroup } from "#features/groups/gate";
import { invalid } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { fingerprintOf } from "./inviting";
import { readInvitation } from "./listing";
import { findUnaccepted, renew } from "./renewing";
import { invitations } from "./tables";

/** Sends an invitation to another address or, with null, puts it on paper. The same address changes nothing. */
export function correctInvitation(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  id: InvitationId,
  email: string | null,
): Promise<Invitation> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const { group } = await enterGroup(tx, userId, groupId, "administer");
    const { row } = await findUnaccepted(tx, groupId, id);
    if (email === row.email) return readInvitation(tx, userId, id);
    if (!email && !row.name && !row.address) {
      throw invalid({ email: t("An invitation on paper needs a name or an address. Make a new one.") });
    }
    const fingerprint = fingerprintOf(runtime.secrets, groupId, { ...row, email });
    const isSamePerson = and(eq(invitations.groupId, groupId), eq(invitations.fingerprint, fingerprint));
    if ((await tx.db.$count(invitations, isSamePerson)) > 0) {
      throw invalid({ email: t("That person has been invited before.") });
    }
    await tx.db
      .update(invitations)
      .set({
        email,
        invitedBy: userId,
        fingerprint,
        listedFingerprint: row.listedFingerprint ?? row.fingerprint,
        // This ends its code, which may have gone to a stranger.
        expiresAt: tx.now,
      })
      .where(eq(invitations.id, id));
    await renew(tx, userId, group, [id]);
    return readInvitation(tx, userId, id);
  });
}
