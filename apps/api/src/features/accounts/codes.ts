import { randomInt } from "node:crypto";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { demo } from "@watch/shared/rules/demo";
import { addMinutes } from "date-fns";
import { and, eq, gt, lt, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { badRequest, type HttpError } from "#platform/errors";
import { inTransaction, type Transaction } from "#platform/transaction";
import type { Runtime } from "#platform/runtime";
import { lockUser } from "./profile";
import type { confirmationColumns, UserRow } from "./tables";

// A hall full of residents waits in one modem's queue.
export const CONFIRMATION_MINUTES = 30;

export function randomDigits(): string {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  return code === demo.signInCode ? randomDigits() : code;
}

function wrongCode(): HttpError {
  return badRequest(
    "wrong_code",
    t("That code is wrong or has expired. Check the digits, or ask for a new code."),
  );
}

type ConfirmationTable = PgTable & Record<keyof ReturnType<typeof confirmationColumns>, PgColumn>;

/** The person's row, while its code is good. */
export function awaitsCode(table: ConfirmationTable, userId: UserId, now: Date): SQL | undefined {
  return and(
    eq(table.userId, userId),
    gt(table.codeExpiresAt, now),
    lt(table.wrongTries, sizes.wrongTriesPerConfirmation),
  );
}

export async function findConfirmation(
  { db, secrets }: Pick<Runtime, "db" | "secrets">,
  table: ConfirmationTable,
  userId: UserId,
  now: Date,
): Promise<{ awaited: string | null; code: string } | undefined> {
  const [row] = await db
    .select({ awaited: sql<string | null>`${table.awaited}`, sealedCode: sql<string>`${table.sealedCode}` })
    .from(table)
    .where(awaitsCode(table, userId, now));
  return row && { awaited: row.awaited, code: await secrets.unseal(row.sealedCode) };
}

/** Asking again sends the same code, so the message that was slow to come still works. */
export async function startConfirmation(
  { db, now, runtime: { secrets, settings } }: Transaction,
  table: ConfirmationTable,
  userId: UserId,
  awaited: string,
): Promise<void> {
  const earlier = await findConfirmation({ db, secrets }, table, userId, now);
  const freshCode = settings.demo ? demo.signInCode : randomDigits();
  const waiting = {
    awaited,
    sealedCode: await secrets.seal(earlier?.awaited === awaited ? earlier.code : freshCode),
    wrongTries: 0,
    codeExpiresAt: addMinutes(now, CONFIRMATION_MINUTES),
  };
  await db
    .insert(table)
    .values({ userId, ...waiting })
    .onConflictDoUpdate({ target: table.userId, set: waiting });
}

/**
 * Calls `confirm` with what was awaited, or throws for a wrong code. The code then stays, so that repeating
 * a request whose response was lost succeeds.
 */
export async function finishConfirmation(
  runtime: Runtime,
  table: ConfirmationTable,
  { userId, code }: { userId: UserId; code: string },
  confirm: (tx: Transaction, awaited: string, user: UserRow) => Promise<unknown>,
): Promise<void> {
  // It throws only after the commit, so that the wrong try counts.
  const isRight = await inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    const user = await lockUser(tx, userId);
    const found = await findConfirmation({ db, secrets: runtime.secrets }, table, userId, now);
    const matches = found?.code === code;
    await db
      .update(table)
      .set(matches ? { awaited: null } : { wrongTries: sql`${table.wrongTries} + 1` })
      .where(awaitsCode(table, userId, now));
    if (matches && found.awaited) await confirm(tx, found.awaited, user);
    return matches;
  });
  if (!isRight) throw wrongCode();
}
