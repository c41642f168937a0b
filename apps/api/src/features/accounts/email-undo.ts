import { accountApi } from "@watch/shared/contracts/accounts";
import type { UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { EMAIL_UNDO_DAYS } from "@watch/shared/limits";
import { addDays } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, gt, gte, ne } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { enqueue, type Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import { languageOf } from "./language";
import { linkToken } from "./link-tokens";
import { lockUser } from "./profile";
import { sessions } from "./session-tables";
import { awaitedEmails, formerEmails, users } from "./tables";

export const UNDO_PATH = "/undo-email";

type FormerEmail = typeof formerEmails.$inferSelect;

export async function findFormerEmail(db: Db, id: string, now: Date): Promise<FormerEmail | undefined> {
  const [former] = await db
    .select()
    .from(formerEmails)
    .where(and(eq(formerEmails.id, id), gt(formerEmails.expiresAt, now)));
  return former;
}

export const mailUndoLink: Job<{ id: string; userId: UserId }> = {
  name: "e-mail undo link",
  lane: "mail",
  priority: "signIn",
  giveUpAfterMs: EMAIL_UNDO_DAYS * millisecondsInDay,
  language: languageOf,
  async run({ db, clock, mailer, secrets, publicUrl }, { id }) {
    const former = await findFormerEmail(db, id, clock.now());
    if (!former) return {};
    return mailer.send({
      to: former.email,
      subject: t("Your e-mail address in Neighbourhood Watch was changed"),
      text: [
        t("Your account now uses another e-mail address. If you changed it, there is nothing to do."),
        t(
          "If you did not, open this link within {days} days. It undoes the change and signs out every device.",
          { days: EMAIL_UNDO_DAYS },
        ),
        `${publicUrl}${UNDO_PATH}?token=${linkToken(secrets, "undo e-mail change", id)}`,
      ].join("\n\n"),
    });
  },
};

export async function offerUndo(tx: Transaction, userId: UserId, email: string): Promise<void> {
  const { id } = await tx.db
    .insert(formerEmails)
    .values({ userId, email, expiresAt: addDays(tx.now, EMAIL_UNDO_DAYS) })
    .returning()
    .then(onlyRow);
  await enqueue(tx, mailUndoLink, [{ id, userId }]);
}

/** False if the link was ended while this waited for the lock. */
export function undoEmailChange(
  runtime: Runtime,
  { id, userId, email, position }: FormerEmail,
): Promise<boolean> {
  return inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    await lockUser(tx, userId);
    if (!(await findFormerEmail(db, id, now))) return false;
    // Later links may be a thief's, so they end. Earlier ones stay, so a thief's link cannot end the owner's.
    await db
      .delete(formerEmails)
      .where(and(eq(formerEmails.userId, userId), gte(formerEmails.position, position)));
    await db.delete(awaitedEmails).where(eq(awaitedEmails.userId, userId));
    // An owner who is locked out tries to sign in first, which makes a new account at this address.
    const displaced = await db
      .update(users)
      .set({ email: null })
      .where(and(eq(users.email, email), ne(users.id, userId)))
      .returning();
    invalidate(
      tx,
      displaced.map((user) => user.id),
      pathOf(accountApi.read),
    );
    await db.update(users).set({ email }).where(eq(users.id, userId));
    await db.delete(sessions).where(eq(sessions.userId, userId));
    await runtime.hooks.accounts.takenBack(tx, userId);
    tx.afterCommit(() => runtime.broadcaster.disconnect(userId));
    return true;
  });
}
