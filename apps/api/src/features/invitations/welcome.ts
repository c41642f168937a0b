import type { InvitationLink, Welcome } from "@watch/shared/contracts/invitations";
import { PAPER_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import { eq } from "drizzle-orm";
import { unknownCode } from "#features/groups/joining";
import { groups } from "#features/groups/tables";
import { consumeRateLimit, refundRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { findByCode, requireOpen } from "./accepting";
import { linkKey } from "./mail-text";

/** Says what a code is for, to someone who is not signed in. It uses nothing up. */
export async function welcomeFor(
  runtime: Runtime,
  { code, key }: InvitationLink,
  network: string,
): Promise<Welcome> {
  const { secrets } = runtime;
  // Returning, not throwing, so that a wrong guess is committed.
  const welcome = await inTransaction(runtime, async (tx): Promise<Welcome | undefined> => {
    const found = await findByCode(tx, code);
    const [group] = found
      ? [found.group]
      : await tx.db.select().from(groups).where(eq(groups.inviteCode, code));
    const isMailedLink = found !== undefined && key === linkKey(secrets, found.row);
    // Only a short code can be guessed, so someone else's guesses never stop a sheet or a mailed link.
    if (code.length !== PAPER_CODE_LENGTH && !isMailedLink) {
      const holder = secrets.fingerprint(network);
      await consumeRateLimit(tx, "wrongJoinCodesPerNetwork", holder);
      if (group) await refundRateLimit(tx, "wrongJoinCodesPerNetwork", holder);
    }
    if (!found) return group && { groupId: group.id, groupName: group.name, personal: null };
    requireOpen(found);
    const { name, address, email } = found.row;
    return {
      groupId: found.group.id,
      groupName: found.group.name,
      personal: { name, address, email: isMailedLink ? email : null, rules: found.group.rules },
    };
  });
  if (!welcome) throw unknownCode();
  return welcome;
}
