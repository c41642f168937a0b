import { signInLink } from "@watch/shared/contracts/screens";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { currentLanguage, t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { addMinutes, minutesToMilliseconds } from "date-fns";
import { and, eq, gt, lt, type SQL } from "drizzle-orm";
import { onlyRow } from "#platform/db/rows";
import { enqueue, type Job } from "#platform/outbox/jobs";
import { consumeRateLimit, refuseAs } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { randomDigits } from "./codes";
import { linkToken } from "./link-tokens";
import { signInCodes } from "./session-tables";
import { users } from "./tables";

const CODE_MINUTES = 15;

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
  async run({ db, clock, mailer, secrets, publicUrl }, { codeId, sealedEmail, sealedCode }) {
    const stillGood = and(eq(signInCodes.id, codeId), gt(signInCodes.expiresAt, clock.now()));
    if ((await db.$count(signInCodes, stillGood)) === 0) return {};
    const code = await secrets.unseal(sealedCode);
    return mailer.send({
      to: await secrets.unseal(sealedEmail),
      subject: t("{code} is your Neighbourhood Watch code", { code }),
      text: [
        t("Your sign-in code is {code}", { code }),
        t("Type it into Neighbourhood Watch within {minutes} minutes, or open this link:", {
          minutes: CODE_MINUTES,
        }),
        signInLink(publicUrl, linkToken(secrets, "sign-in", codeId)),
        t("Never give the code or the link to anyone else."),
        t("If you did not ask for a code, you can ignore this e-mail."),
      ].join("\n\n"),
    });
  },
};

export function hasGoodDigits(emailFingerprint: string, now: Date): SQL | undefined {
  return and(
    eq(signInCodes.emailFingerprint, emailFingerprint),
    gt(signInCodes.expiresAt, now),
    lt(signInCodes.wrongTries, sizes.wrongTriesPerSignIn),
  );
}

/** It takes the same steps whether or not there is an account. Only the mail's place in the queue differs. */
export async function requestSignInCode(runtime: Runtime, email: string, network: string): Promise<void> {
  if (runtime.settings.demo) return;
  const { secrets } = runtime;
  const emailFingerprint = secrets.fingerprint(email);
  await inTransaction(runtime, async (tx) => {
    // A link lasts as long as this limit's window, so whoever is refused already has one that works.
    await consumeRateLimit(tx, "signInCodesPerAddress", emailFingerprint).catch(
      refuseAs(
        "already_mailed",
        t("Several e-mails have just gone to this address. Use the link in the latest one."),
      ),
    );
    await consumeRateLimit(tx, "signInCodesPerNetwork", secrets.fingerprint(network));
    // Asking again sends the same digits, or each request would give a guess one more code to hit.
    const [earlier] = await tx.db.select().from(signInCodes).where(hasGoodDigits(emailFingerprint, tx.now));
    const code = earlier?.sealedCode ? await secrets.unseal(earlier.sealedCode) : randomDigits();
    const sealed = { sealedEmail: await secrets.seal(email), sealedCode: await secrets.seal(code) };
    const { id } = await tx.db
      .insert(signInCodes)
      .values({
        ...sealed,
        emailFingerprint,
        codeFingerprint: secrets.fingerprint(`${email} ${code}`),
        expiresAt: addMinutes(tx.now, CODE_MINUTES),
      })
      .returning()
      .then(onlyRow);
    const priority = (await runtime.hooks.accounts.isResidentsAddress(tx, email)) ? "signIn" : "newAddress";
    await enqueue(tx, mailSignInCode, [{ codeId: id, language: currentLanguage(), ...sealed }], { priority });
  });
}
