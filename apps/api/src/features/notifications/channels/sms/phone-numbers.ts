import type { UserId } from "@watch/shared/contracts/ids";
import type { PhoneStatus } from "@watch/shared/contracts/phone";
import { t } from "@watch/shared/i18n/translate";
import { minutesToMilliseconds } from "date-fns";
import { and, eq, sql } from "drizzle-orm";
import {
  awaitsCode,
  CONFIRMATION_MINUTES,
  findConfirmation,
  finishConfirmation,
  startConfirmation,
} from "#features/accounts/codes";
import { languageOf } from "#features/accounts/language";
import { phoneNumbers } from "#features/notifications/tables";
import { conflict, forbidden, invalid } from "#platform/errors";
import { enqueueEach, type Job } from "#platform/outbox/jobs";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { lockUser } from "#features/accounts/profile";
import { sendText } from "./channel";

/** A number of another country, or one that is not a mobile's, could cost the operator a great deal. */
async function readMobileNumber(typed: string, from: string | undefined): Promise<string> {
  // It takes several megabytes, and many servers send no texts.
  const { parsePhoneNumberFromString } = await import("libphonenumber-js/mobile");
  const home = parsePhoneNumberFromString(from ?? "");
  const parsed = parsePhoneNumberFromString(typed.replace(/\p{Cf}/gu, ""), home?.country);
  if (!parsed?.isValid()) {
    throw invalid({
      number: home
        ? t("This is not a mobile number. Check the digits.")
        : t("Enter a mobile number that starts with + and the country code."),
    });
  }
  if (home && parsed.country !== home.country)
    throw invalid({
      number: t("Texts go only to mobile numbers of this country (+{code}).", {
        code: home.countryCallingCode,
      }),
    });
  return parsed.number;
}

export async function readPhone(
  { db, clock, settings, hooks }: Runtime,
  userId: UserId,
): Promise<PhoneStatus> {
  const [row] = await db
    .select({
      number: phoneNumbers.confirmed,
      awaitedNumber: sql<
        string | null
      >`case when ${awaitsCode(phoneNumbers, userId, clock.now())} then ${phoneNumbers.awaited} end`,
    })
    .from(phoneNumbers)
    .where(eq(phoneNumbers.userId, userId));
  const numbers = { number: null, awaitedNumber: null, from: null, ...row };
  if (!settings.sms) return { ...numbers, texts: "no_gateway" };
  if (!(await hooks.notifications.groups.isInEstablishedGroup(db, userId)))
    return { ...numbers, texts: "not_established" };
  return { ...numbers, texts: "available", from: settings.sms.from ?? null };
}

export const textPhoneCode: Job<{ userId: UserId }> = {
  name: "phone code",
  lane: "sms",
  priority: "newAddress",
  giveUpAfterMs: minutesToMilliseconds(CONFIRMATION_MINUTES),
  language: languageOf,
  async run(runtime, { userId }) {
    const isHiding = runtime.hooks.notifications.alerts.mayBeHiding(phoneNumbers.userId);
    const found = await findConfirmation(runtime, phoneNumbers, userId, runtime.clock.now());
    if (!found?.awaited) return {};
    if ((await runtime.db.$count(phoneNumbers, and(eq(phoneNumbers.userId, userId), isHiding))) > 0)
      return {};
    const { awaited, code } = found;
    return sendText(
      runtime,
      awaited,
      t("{code} is your Neighbourhood Watch code. Alerts will come from this number.", { code }),
    );
  },
};

export async function setPhone(runtime: Runtime, userId: UserId, typed: string): Promise<PhoneStatus> {
  const { secrets, settings } = runtime;
  const { texts } = await readPhone(runtime, userId);
  if (texts === "no_gateway") throw conflict("no_text_gateway", t("This server does not send texts."));
  if (texts === "not_established")
    throw forbidden("not_established", t("Texts are for members of a group that this server has approved."));
  const awaited = await readMobileNumber(typed, settings.sms?.from);
  await inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    await consumeRateLimit(tx, "phoneCodesPerPerson", userId);
    await consumeRateLimit(tx, "phoneCodesPerNumber", secrets.fingerprint(awaited));
    await consumeRateLimit(tx, "phoneCodesPerServer", "all");
    await startConfirmation(tx, phoneNumbers, userId, awaited);
    await enqueueEach(tx, textPhoneCode, [{ key: userId, payload: { userId } }]);
  });
  return readPhone(runtime, userId);
}

export async function verifyPhone(runtime: Runtime, userId: UserId, code: string): Promise<PhoneStatus> {
  await finishConfirmation(runtime, phoneNumbers, { userId, code }, ({ db }, confirmed) =>
    db.update(phoneNumbers).set({ confirmed }).where(eq(phoneNumbers.userId, userId)),
  );
  return readPhone(runtime, userId);
}

export async function removePhone({ db }: Pick<Runtime, "db">, userId: UserId): Promise<void> {
  await db.delete(phoneNumbers).where(eq(phoneNumbers.userId, userId));
}
