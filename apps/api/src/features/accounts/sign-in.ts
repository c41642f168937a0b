import { randomInt } from "node:crypto";
import type { CodeEntry, SignedIn } from "@watch/shared/contracts/sessions";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { currentLanguage } from "@watch/shared/i18n/translate";
import { demo } from "@watch/shared/rules/demo";
import { sizes } from "@watch/shared/limits";
import { addMinutes, minutesToMilliseconds } from "date-fns";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import { onlyRow } from "#platform/db/rows";
import { badRequest } from "#platform/errors";
import { enqueue, type Job } from "#platform/outbox/jobs";
import { presentMe } from "./profile";
import { users } from "./tables";
import type { Runtime } from "#platform/runtime";
import { refundRateLimit, consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { openSession } from "./sessions";
import { signInCodes } from "./session-tables";

const CODE_MINUTES = 15;

function randomCode(): string {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  return code === demo.signInCode ? randomCode() : code;
}

export const mailSignInCode: Job<{
  codeId: string;
  sealedEmail: string;
  sealedCode: string;
  language?: Language;
}> = {
  name: "sign-in code",
  lane: "mail",
  priority: "signIn",
  giveUpAfterMs: minutesToMilliseconds(CODE_MINUTES),
  async language({ db, secrets }, { sealedEmail, language = "en" }) {
    const [user] = await db
      .select()
      .from(users)
      .where(eq(users.email, await secrets.unseal(sealedEmail)));
    return user?.language ?? language;
  },
  async run({ db, clock, mailer, secrets }, { codeId, sealedEmail, sealedCode }) {
    const stillGood = and(eq(signInCodes.id, codeId), gt(signInCodes.expiresAt, clock.now()));
    if ((await db.$count(signInCodes, stillGood)) === 0) return {};
    const code = await secrets.unseal(sealedCode);
    return mailer.send({
      to: await secrets.unseal(sealedEmail),
      subject: `${code} is your Neighbourhood Watch code`,
      text: [
        `Your sign-in code is ${code}`,
        `Type it into Neighbourhood Watch within ${CODE_MINUTES} minutes. Never give it to anyone else.`,
        "If you did not ask for a code, you can ignore this e-mail.",
      ].join("\n\n"),
    });
  },
};

/** It never looks for an account, so neither its response nor its timing shows whether there is one. */
export async function requestSignInCode(runtime: Runtime, email: string, network: string): Promise<void> {
  if (runtime.settings.demo) return;
  const { secrets } = runtime;
  const code = randomCode();
  const emailFingerprint = secrets.fingerprint(email);
  const sealed = { sealedEmail: await secrets.seal(email), sealedCode: await secrets.seal(code) };
  await inTransaction(runtime, async (tx) => {
    await consumeRateLimit(tx, "signInCodesPerAddress", emailFingerprint);
    await consumeRateLimit(tx, "signInCodesPerNetwork", secrets.fingerprint(network));
    const { id } = await tx.db
      .insert(signInCodes)
      .values({
        emailFingerprint,
        codeFingerprint: secrets.fingerprint(`${email} ${code}`),
        expiresAt: addMinutes(tx.now, CODE_MINUTES),
      })
      .returning()
      .then(onlyRow);
    await enqueue(tx, mailSignInCode, [{ codeId: id, language: currentLanguage(), ...sealed }]);
  });
}

/** A try counts against every live code of the address. A right code, or too many wrong ones, deletes them all. */
async function redeemCode(tx: Transaction, { email, code }: CodeEntry): Promise<boolean> {
  const { secrets, settings } = tx.runtime;
  if (settings.demo) return code === demo.signInCode;

  const emailFingerprint = secrets.fingerprint(email);
  const ofThisAddress = eq(signInCodes.emailFingerprint, emailFingerprint);
  // This also locks the address, so concurrent guesses are counted one by one.
  await consumeRateLimit(tx, "wrongSignInCodesPerAddress", emailFingerprint);
  const live = await tx.db
    .update(signInCodes)
    .set({ wrongTries: sql`${signInCodes.wrongTries} + 1` })
    .where(and(ofThisAddress, gt(signInCodes.expiresAt, tx.now)))
    .returning();

  const isRight = live.some(
    ({ codeFingerprint }) => codeFingerprint === secrets.fingerprint(`${email} ${code}`),
  );
  if (isRight || live.length === 0) await refundRateLimit(tx, "wrongSignInCodesPerAddress", emailFingerprint);
  if (isRight || live.some(({ wrongTries }) => wrongTries >= sizes.wrongTriesPerSignIn)) {
    await tx.db.delete(signInCodes).where(ofThisAddress);
  }
  return isRight;
}

export async function signIn(runtime: Runtime, entry: CodeEntry): Promise<SignedIn> {
  const signedIn = await inTransaction(runtime, async (tx) => {
    // Returning, not throwing, so that the wrong try is committed.
    if (!(await redeemCode(tx, entry))) return undefined;
    const user = await tx.db
      .insert(users)
      .values({ email: entry.email, createdAt: tx.now })
      .onConflictDoUpdate({ target: users.email, set: { email: entry.email } })
      .returning()
      .then(onlyRow);
    return { ...(await openSession(tx, user.id)), user: presentMe(user) };
  });
  if (signedIn) return signedIn;
  throw badRequest(
    "wrong_code",
    "That code is wrong or has expired. Check the digits, or ask for a new code.",
  );
}

export async function deleteExpiredCodes({ db, clock }: Runtime): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
