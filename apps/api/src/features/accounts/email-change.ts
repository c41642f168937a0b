import { accountApi, type Me } from "@watch/shared/contracts/accounts";
import type { UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { minutesToMilliseconds } from "date-fns";
import { eq, lte } from "drizzle-orm";
import { conflict, invalid } from "#platform/errors";
import { enqueueEach, type Job } from "#platform/outbox/jobs";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate } from "#platform/transaction";
import { CONFIRMATION_MINUTES, findConfirmation, finishConfirmation, startConfirmation } from "./codes";
import { offerUndo } from "./email-undo";
import { languageOf } from "./language";
import { lockUser, readMe } from "./profile";
import { awaitedEmails, formerEmails, users } from "./tables";

export const mailAddressCode: Job<{ userId: UserId }> = {
  name: "e-mail address code",
  lane: "mail",
  priority: "newAddress",
  giveUpAfterMs: minutesToMilliseconds(CONFIRMATION_MINUTES),
  language: languageOf,
  async run(runtime, { userId }) {
    const found = await findConfirmation(runtime, awaitedEmails, userId, runtime.clock.now());
    if (!found?.awaited) return {};
    const { awaited, code } = found;
    return runtime.mailer.send({
      to: awaited,
      subject: t("{code} is your Neighbourhood Watch code", { code }),
      text: [
        t("To use this address for your account, type the code {code}", { code }),
        t("It works for {minutes} minutes. Never give it to anyone else.", { minutes: CONFIRMATION_MINUTES }),
        t("If you did not ask for a code, you can ignore this e-mail."),
      ].join("\n\n"),
    });
  },
};

/** Only someone who can read the address's mail learns whether it has an account, so that is checked with the code. */
export function requestEmailChange(runtime: Runtime, userId: UserId, email: string): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const user = await lockUser(tx, userId);
    if (user.email === email) throw invalid({ email: t("This is your address already.") });
    await consumeRateLimit(tx, "emailCodesPerPerson", userId);
    await consumeRateLimit(tx, "emailCodesPerAddress", runtime.secrets.fingerprint(email));
    await startConfirmation(tx, awaitedEmails, userId, email);
    await enqueueEach(tx, mailAddressCode, [{ key: userId, payload: { userId } }]);
  });
}

export async function confirmEmailChange(runtime: Runtime, userId: UserId, code: string): Promise<Me> {
  await finishConfirmation(runtime, awaitedEmails, { userId, code }, async (tx, email, user) => {
    const { db } = tx;
    if ((await db.$count(users, eq(users.email, email))) > 0) {
      throw conflict(
        "email_taken",
        t("That address belongs to another account. Use a different address, or delete that account first."),
      );
    }
    await db.update(users).set({ email }).where(eq(users.id, userId));
    if (user.email) await offerUndo(tx, userId, user.email);
    invalidate(tx, [userId], pathOf(accountApi.read));
  });
  return readMe(runtime, userId);
}

export async function deleteExpiredEmails({ db, clock }: Runtime): Promise<void> {
  await db.delete(awaitedEmails).where(lte(awaitedEmails.codeExpiresAt, clock.now()));
  await db.delete(formerEmails).where(lte(formerEmails.expiresAt, clock.now()));
}
