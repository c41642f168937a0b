import { and, eq, inArray } from "drizzle-orm";
import { users } from "#features/accounts/tables";
import { type GroupRow, removals } from "#features/groups/tables";
import { amongIds } from "#platform/db/columns";
import { mailOperator } from "#platform/operator-mail";
import { enqueue } from "#platform/outbox/jobs";
import { takeFromRateLimit } from "#platform/rate-limit/rate-limit";
import type { Transaction } from "#platform/transaction";
import type { InvitationId } from "@watch/shared/contracts/ids";
import { mailInvitation } from "./mail";
import { withoutLinks } from "./mail-text";
import { invitations } from "./tables";

const WHOLE_SERVER = "server";

/** Limited too, or strangers could flood the operator instead. */
async function askOperator(tx: Transaction, { id, name }: GroupRow): Promise<void> {
  if ((await takeFromRateLimit(tx, "approvalMailsPerGroup", id)) === 0) return;
  if ((await takeFromRateLimit(tx, "approvalMails", WHOLE_SERVER)) === 0) return;
  const held = await tx.db.$count(
    invitations,
    and(eq(invitations.groupId, id), eq(invitations.state, "held")),
  );
  tx.afterCommit(() => tx.runtime.log.warn({ groupId: id, held }, "a group waits for approve-group"));
  // For the operator, so not translated.
  await mailOperator(tx, {
    subject: "A group waits for your approval",
    text: [
      `The new group "${withoutLinks(name)}" wants to e-mail more invitations than a new group may. Waiting: ${held}.`,
      `If you know the group, run this on the server, and they go out:\nsudo neighbourhood-watch approve-group ${id}`,
      "If you do not know it, do nothing. Anyone can make a group, and the invitations would come from your mailbox.",
    ].join("\n\n"),
  });
}

/**
 * The one way in which an invitation's mail is queued. Of these invitations, it takes those in the state
 * `queued`, and sets aside any that are to a removed member or past the allowance of new groups.
 */
export async function queueMail(tx: Transaction, group: GroupRow, ids: InvitationId[]): Promise<void> {
  const { db } = tx;
  const toMail = and(amongIds(invitations.id, ids), eq(invitations.state, "queued"));
  const barredAddresses = db
    .select({ email: users.email })
    .from(removals)
    .innerJoin(users, eq(users.id, removals.userId))
    .where(eq(removals.groupId, group.id));
  await db
    .update(invitations)
    .set({ state: "barred" })
    .where(and(toMail, inArray(invitations.email, barredAddresses)));

  // The outbox holds only ids, so an address is gone from the database once its invitation is accepted or deleted.
  const mailings = await db
    .select({ id: invitations.id, mailings: invitations.mailings })
    .from(invitations)
    .where(toMail)
    .orderBy(invitations.position);
  if (mailings.length === 0) return;
  const allowed = group.established
    ? mailings.length
    : await takeFromRateLimit(tx, "unapprovedInvitationMails", WHOLE_SERVER, mailings.length);
  await enqueue(tx, mailInvitation, mailings.slice(0, allowed));

  const heldIds = mailings.slice(allowed).map(({ id }) => id);
  if (heldIds.length === 0) return;
  await db.update(invitations).set({ state: "held" }).where(amongIds(invitations.id, heldIds));
  await askOperator(tx, group);
}
