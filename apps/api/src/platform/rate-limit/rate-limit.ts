import { t } from "@watch/shared/i18n/translate";
import { rates } from "@watch/shared/limits";
import { CLOCK_SLACK_MS } from "@watch/shared/rules/waiting";
import { addMilliseconds, differenceInMilliseconds, differenceInMinutes } from "date-fns";
import { and, eq, gt, lte, or, sql } from "drizzle-orm";
import { clamp } from "es-toolkit";
import { onlyRow } from "#platform/db/rows";
import { HttpError, tooManyRequests } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { rateWindows } from "./tables";

type RateName = keyof typeof rates;

function addToWindow(
  { db, now }: Transaction,
  rate: RateName,
  holder: string,
  cost: number,
): Promise<{ spent: number; endsAt: Date }> {
  const { perMs } = rates[rate];
  const clockWasSetBack = gt(rateWindows.endsAt, addMilliseconds(now, perMs + CLOCK_SLACK_MS));
  const hasEnded = or(lte(rateWindows.endsAt, now), clockWasSetBack);
  return db
    .insert(rateWindows)
    .values({ rate, holder, spent: cost, endsAt: addMilliseconds(now, perMs) })
    .onConflictDoUpdate({
      target: [rateWindows.rate, rateWindows.holder],
      set: {
        spent: sql`excluded.spent + case when ${hasEnded} then 0 else ${rateWindows.spent} end`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
}

/** Counts against a rate limit, and returns how many of those wanted fit within it. */
export async function takeFromRateLimit(
  tx: Transaction,
  rate: RateName,
  holder: string,
  wanted: number = 1,
): Promise<number> {
  const { spent } = await addToWindow(tx, rate, holder, wanted);
  return clamp(rates[rate].most - (spent - wanted), 0, wanted);
}

/**
 * Counts against a rate limit, or throws 429. The count is part of the transaction: a write that fails
 * costs nothing, and a failed guess counts only if the transaction commits.
 */
export async function consumeRateLimit(
  tx: Transaction,
  rate: RateName,
  holder: string,
  cost: number = 1,
): Promise<void> {
  const { now } = tx;
  const { spent, endsAt } = await addToWindow(tx, rate, holder, cost);
  if (spent <= rates[rate].most) return;
  const minutes = differenceInMinutes(endsAt, now, { roundingMethod: "ceil" });
  throw tooManyRequests(
    "too_many",
    minutes <= 60
      ? t(
          "That is too many in a short time. Try again in {minutes, plural, one {# minute} other {# minutes}}.",
          { minutes },
        )
      : t("That is too many for one day. Try again in {hours, plural, one {# hour} other {# hours}}.", {
          hours: Math.ceil(minutes / 60),
        }),
    differenceInMilliseconds(endsAt, now),
  );
}

/** Catches a limit's refusal and words it afresh, where there is something better to do than wait. */
export function refuseAs(code: string, message: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof HttpError
      ? new HttpError(error.status, { ...error.problem, code, message })
      : error;
  };
}

/** Gives back what `consumeRateLimit` took, for a guess that turned out right. */
export async function refundRateLimit({ db }: Transaction, rate: RateName, holder: string): Promise<void> {
  await db
    .update(rateWindows)
    .set({ spent: sql`${rateWindows.spent} - 1` })
    .where(and(eq(rateWindows.rate, rate), eq(rateWindows.holder, holder)));
}

export async function deleteEndedWindows({ db, clock }: Runtime): Promise<void> {
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
}
