import type { CodeEntry, SignedIn, SignInEntry } from "@watch/shared/contracts/sessions";
import { t } from "@watch/shared/i18n/translate";
import { demo } from "@watch/shared/rules/demo";
import { and, eq, gt, inArray, lte, sql } from "drizzle-orm";
import { onlyRow } from "#platform/db/rows";
import { badRequest } from "#platform/errors";
import { consumeRateLimit, refundRateLimit, refuseAs } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { rowIdIn } from "./link-tokens";
import { presentMe } from "./profile";
import { signInCodes } from "./session-tables";
import { openSession } from "./sessions";
import { hasGoodDigits } from "./sign-in-mail";
import { users } from "./tables";
import type { DeviceKind } from "./user-agent";

/** Returns the address, if the code is right. That ends all of its codes and links. */
async function redeemCode(
  tx: Transaction,
  { email, code }: CodeEntry,
  network: string,
): Promise<string | undefined> {
  const { secrets, settings } = tx.runtime;
  if (settings.demo) return code === demo.signInCode ? email : undefined;

  const emailFingerprint = secrets.fingerprint(email);
  // One network gets only some of the address's guesses, so its owner can still type the code elsewhere.
  const limits = [
    ["wrongSignInCodesPerAddress", emailFingerprint],
    ["wrongSignInCodesPerNetwork", secrets.fingerprint(`${email}:${network}`)],
  ] as const;
  // This also locks the address, so concurrent guesses are counted one by one.
  for (const [rate, holder] of limits) {
    await consumeRateLimit(tx, rate, holder).catch(
      refuseAs(
        "too_many",
        t("Too many wrong codes have been tried. Open the link in the e-mail, or paste it here."),
      ),
    );
  }
  const live = await tx.db
    .update(signInCodes)
    .set({ wrongTries: sql`${signInCodes.wrongTries} + 1` })
    .where(hasGoodDigits(emailFingerprint, tx.now))
    .returning();

  const isRight = live.some(
    ({ codeFingerprint }) => codeFingerprint === secrets.fingerprint(`${email} ${code}`),
  );
  if (isRight || live.length === 0)
    for (const [rate, holder] of limits) await refundRateLimit(tx, rate, holder);
  if (!isRight) return undefined;
  await tx.db.delete(signInCodes).where(eq(signInCodes.emailFingerprint, emailFingerprint));
  return email;
}

/** A link is too long to guess, so no limit applies to it. */
async function redeemLink(
  { db, now, runtime: { secrets } }: Transaction,
  token: string,
): Promise<string | undefined> {
  const id = rowIdIn(secrets, "sign-in", token);
  if (!id) return undefined;
  const { emailFingerprint, expiresAt } = signInCodes;
  const itsAddress = db
    .select({ emailFingerprint })
    .from(signInCodes)
    .where(and(eq(signInCodes.id, id), gt(expiresAt, now)));
  const ended = await db.delete(signInCodes).where(inArray(emailFingerprint, itsAddress)).returning();
  const sealedEmail = ended.find((row) => row.id === id)?.sealedEmail;
  return sealedEmail ? secrets.unseal(sealedEmail) : undefined;
}

export async function signIn(
  runtime: Runtime,
  entry: SignInEntry,
  network: string,
  device: DeviceKind,
): Promise<SignedIn> {
  const signedIn = await inTransaction(runtime, async (tx) => {
    const email = await ("token" in entry ? redeemLink(tx, entry.token) : redeemCode(tx, entry, network));
    // Returning, not throwing, so that the wrong try is committed.
    if (!email) return undefined;
    const user = await tx.db
      .insert(users)
      .values({ email, createdAt: tx.now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
      .then(onlyRow);
    return { ...(await openSession(tx, user.id, device)), user: presentMe(user) };
  });
  if (signedIn) return signedIn;
  throw badRequest(
    "wrong_code",
    "token" in entry
      ? t("That link has been used or has expired. Ask for a new code.")
      : t(
          "That code is wrong or has expired. Check the digits, use the link in the e-mail, or ask for a new code.",
        ),
  );
}

export async function deleteExpiredCodes({ db, clock }: Runtime): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
