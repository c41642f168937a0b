import { randomInt } from "node:crypto";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { demo } from "@watch/shared/rules/demo";
import { addMinutes } from "date-fns";
import { and, type Column, eq, gt, lt, type SQL } from "drizzle-orm";
import { badRequest, type HttpError } from "#platform/errors";
import type { Transaction } from "#platform/transaction";

// A hall full of residents waits in one modem's queue.
export const CONFIRMATION_MINUTES = 30;

export function randomDigits(): string {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  return code === demo.signInCode ? randomDigits() : code;
}

export function wrongCode(): HttpError {
  return badRequest(
    "wrong_code",
    t("That code is wrong or has expired. Check the digits, or ask for a new code."),
  );
}

/** The person's row in a table with `confirmationColumns`, while its code is good. */
export function awaitsCode(
  table: Record<"userId" | "codeExpiresAt" | "wrongTries", Column>,
  userId: UserId,
  now: Date,
): SQL | undefined {
  return and(
    eq(table.userId, userId),
    gt(table.codeExpiresAt, now),
    lt(table.wrongTries, sizes.wrongTriesPerConfirmation),
  );
}

/** Asking again sends the same code, so the message that was slow to come still works. */
export async function startConfirmation(
  { now, runtime: { secrets, settings } }: Transaction,
  awaited: string,
  earlier: { awaited: string | null; sealedCode: string | null } | undefined,
): Promise<{ awaited: string; sealedCode: string; wrongTries: number; codeExpiresAt: Date }> {
  const sameCode = earlier?.awaited === awaited ? earlier.sealedCode : null;
  return {
    awaited,
    sealedCode: sameCode ?? (await secrets.seal(settings.demo ? demo.signInCode : randomDigits())),
    wrongTries: 0,
    codeExpiresAt: addMinutes(now, CONFIRMATION_MINUTES),
  };
}
