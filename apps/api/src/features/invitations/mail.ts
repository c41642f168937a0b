import { hoursToMilliseconds } from "date-fns";
import { and, eq, type SQL } from "drizzle-orm";
import { isCoordinator } from "#features/groups/audience";
import { groups, memberships } from "#features/groups/tables";
import type { Job } from "#platform/outbox/jobs";
import { users } from "#features/accounts/tables";
import { inLanguage } from "#platform/language";
import type { Runtime } from "#platform/runtime";
import { invitationMail } from "./mail-text";
import { isOpen } from "./status";
import { type InvitationRow, invitations } from "./tables";

export type Mailing = Pick<InvitationRow, "id" | "mailings">;

function isWaiting({ id, mailings }: Mailing): SQL | undefined {
  return and(eq(invitations.id, id), eq(invitations.mailings, mailings), eq(invitations.state, "queued"));
}

async function setState(
  { db }: Runtime,
  mailing: Mailing,
  state: "sent" | "unsent" | "failed",
): Promise<void> {
  await db.update(invitations).set({ state }).where(isWaiting(mailing));
}

export const mailInvitation: Job<Mailing> = {
  name: "invitation",
  lane: "mail",
  priority: "bulk",
  giveUpAfterMs: hoursToMilliseconds(72),
  async run(runtime, mailing) {
    const [found] = await runtime.db
      .select({ row: invitations, group: groups, senderName: users.displayName })
      .from(invitations)
      .innerJoin(groups, eq(groups.id, invitations.groupId))
      .leftJoin(
        memberships,
        and(eq(memberships.groupId, groups.id), eq(memberships.userId, invitations.sentBy), isCoordinator),
      )
      .leftJoin(users, eq(users.id, memberships.userId))
      .where(and(isWaiting(mailing), isOpen(runtime.clock.now())));
    if (!found?.row.email) return;
    if (found.group.archived) return setState(runtime, mailing, "unsent");
    const outcome = await runtime.mailer.send({
      to: found.row.email,
      ...inLanguage(found.group.language, () => invitationMail(runtime, found)),
    });
    await setState(runtime, mailing, outcome.sent ? "sent" : "unsent");
    return outcome;
  },
  onGiveUp: (runtime, mailing) => setState(runtime, mailing, "failed"),
};
