import { spacedJoinCode } from "@watch/shared/contracts/join-code";
import { joinLink } from "@watch/shared/contracts/screens";
import { shownName } from "@watch/shared/rules/names";
import { format, hoursToMilliseconds } from "date-fns";
import { and, eq, type SQL } from "drizzle-orm";
import { groups } from "#features/groups/tables";
import type { Mail } from "#platform/mail/mailer";
import { enqueue, type Job } from "#platform/outbox/jobs";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { isOpen } from "./status";
import { type InvitationRow, invitations } from "./tables";

export type Mailing = Pick<InvitationRow, "id" | "mailings">;

function isWaiting({ id, mailings }: Mailing): SQL | undefined {
  return and(eq(invitations.id, id), eq(invitations.mailings, mailings), eq(invitations.state, "queued"));
}

function compose(
  { name, code, expiresAt }: InvitationRow,
  { groupName, inviter, publicUrl }: { groupName: string; inviter: string; publicUrl: string },
): Omit<Mail, "to"> {
  return {
    subject: `${inviter} invites you to ${groupName}`,
    text: [
      name ? `Hello ${name},` : "Hello,",
      `${inviter} invites you to join ${groupName} on Neighbourhood Watch, where neighbours warn and help one another. Other members will not see your e-mail address.`,
      `To join, open this link. There is nothing to install.\n${joinLink(publicUrl, code)}`,
      `If you already have the app, you can choose "Join with code" and type ${spacedJoinCode(code)}`,
      `The invitation is for one person, and ends on ${format(expiresAt, "d MMMM yyyy")}. If you don't want to join, just ignore it.`,
    ].join("\n\n"),
  };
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
      .select({
        row: invitations,
        groupName: groups.name,
        archived: groups.archived,
        inviter: users.displayName,
      })
      .from(invitations)
      .innerJoin(groups, eq(groups.id, invitations.groupId))
      .innerJoin(users, eq(users.id, invitations.invitedBy))
      .where(and(isWaiting(mailing), isOpen(runtime.clock.now())));
    if (!found?.row.email) return;
    if (found.archived) return setState(runtime, mailing, "unsent");
    const words = {
      groupName: found.groupName,
      inviter: shownName(found.inviter),
      publicUrl: runtime.publicUrl,
    };
    const outcome = await runtime.mailer.send({ to: found.row.email, ...compose(found.row, words) });
    await setState(runtime, mailing, outcome.sent ? "sent" : "unsent");
    return outcome;
  },
  onGiveUp: (runtime, mailing) => setState(runtime, mailing, "failed"),
};

/** The outbox holds only ids, so an address is gone from the database once its invitation is accepted or deleted. */
export function queueMail(tx: Transaction, rows: Mailing[]): Promise<void> {
  const payloads = rows.flatMap(({ id, mailings }) => (mailings > 0 ? [{ id, mailings }] : []));
  return enqueue(tx, mailInvitation, payloads);
}
