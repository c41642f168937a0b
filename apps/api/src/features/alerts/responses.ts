import { isDeepStrictEqual } from "node:util";
import type { AlertResponse, ResponseStatus } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { type Answer, isAnswer, withoutAnswer, withStatus } from "@watch/shared/rules/alert-response";
import { sizes } from "@watch/shared/limits";
import { and, eq, sql } from "drizzle-orm";
import { inBatches } from "#platform/db/batches";
import { amongIds } from "#platform/db/columns";
import { missing, forbidden } from "#platform/errors";
import { feedEntries } from "#features/feed/tables";
import { entryReachesMember } from "#features/feed/visibility";
import { memberships } from "#features/groups/tables";
import { perRuntime, type Runtime } from "#platform/runtime";
import { emit, invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { audienceOf, entriesOf, withSender } from "./audience";
import { alertEnded, lockAlert, revise } from "./revising";
import { loadAlert, notAlerted, presentResponse } from "./present";
import { alertResponses, type AlertRow } from "./tables";

interface Responding {
  alertId: AlertId;
  userId: UserId;
  /** An answer is refused once the alert has ended. A mere confirmation is then ignored. */
  isAnswer: boolean;
  apply(response: AlertResponse): AlertResponse;
}

interface Step {
  userId: UserId;
  before: AlertResponse;
  after: AlertResponse;
}

/** The responses so far of those among these people whom the alert reaches. */
async function stepsFor(
  { db }: Transaction,
  alertId: AlertId,
  userIds: UserId[],
): Promise<Map<string, Step>> {
  const rows = await db
    .select({ userId: memberships.userId, stored: alertResponses })
    .from(feedEntries)
    .innerJoin(memberships, entryReachesMember)
    .leftJoin(
      alertResponses,
      and(eq(alertResponses.alertId, alertId), eq(alertResponses.userId, memberships.userId)),
    )
    .where(and(entriesOf(alertId), amongIds(memberships.userId, userIds)));
  return new Map(
    rows.map(({ userId, stored }) => [
      userId,
      { userId, before: presentResponse(stored), after: presentResponse(stored) },
    ]),
  );
}

async function store(tx: Transaction, row: AlertRow, steps: Step[]): Promise<void> {
  await tx.db.execute(sql`
    insert into ${alertResponses} (alert_id, user_id, seen, answer, called_112, responded_at)
    select ${row.id}, "userId", seen, answer, "called112", ${tx.now}
    from json_to_recordset(${JSON.stringify(steps.map(({ userId, after }) => ({ userId, ...after })))})
      as step("userId" uuid, seen boolean, answer text, "called112" boolean)
    on conflict (alert_id, user_id) do update set seen = excluded.seen, answer = excluded.answer,
      called_112 = excluded.called_112, responded_at = excluded.responded_at`);
  const growth = (counts: (response: AlertResponse) => boolean): number =>
    steps.reduce((sum, { before, after }) => sum + Number(counts(after)) - Number(counts(before)), 0);
  await revise(tx, row.id, {
    deliveredCount: row.deliveredCount + growth(({ delivered }) => delivered),
    seenCount: row.seenCount + growth(({ seen }) => seen),
    comingCount: row.comingCount + growth(({ answer }) => answer === "coming"),
    called112Count: row.called112Count + growth(({ called112 }) => called112),
  });
}

function helpOf({ answer, called112 }: AlertResponse): string {
  return `${answer === "cannot_help" ? null : answer} ${called112}`;
}

/**
 * Counts go to the sender alone. Everybody hears only of the first few helpers and of the first call
 * to 112, so the messages grow with the group and not with its square.
 */
async function tellOf(tx: Transaction, row: AlertRow, steps: Step[]): Promise<void> {
  const alert = await loadAlert(tx.db, row.id);
  const helpChanged = steps.some(({ before, after }) => helpOf(before) !== helpOf(after));
  const callChanged = (row.called112Count === 0) !== (alert.called112Count === 0);
  const concernsEverybody = callChanged || (helpChanged && alert.helpers.length < sizes.alertHelpersNamed);
  emit(tx, withSender(row, concernsEverybody ? await audienceOf(tx.db, row) : []), "alert:update", alert);
  if (row.drill) invalidate(tx, withSender(row, []), `/alerts/${row.id}/responses`);
  for (const { userId, after } of steps) {
    if (after.seen) emit(tx, [userId], "alert:responded", { id: row.id, myResponse: after });
  }
}

async function recordFor(
  tx: Transaction,
  alertId: AlertId,
  batch: Responding[],
): Promise<(AlertResponse | Error)[]> {
  const row = await lockAlert(tx, alertId);
  if (!row) return batch.map(() => missing("alert"));
  const userIds = batch.map(({ userId }) => userId);
  const steps = await stepsFor(tx, alertId, userIds);

  const results = batch.map((responding) => {
    if (responding.userId === row.senderId)
      return forbidden("own_alert", "You cannot answer your own alert.");
    const step = steps.get(responding.userId);
    if (!step) return notAlerted();
    if (row.outcome) return responding.isAnswer ? alertEnded() : step.before;
    step.after = responding.apply(step.after);
    return step.after;
  });

  const changed = [...steps.values()].filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (changed.length > 0) {
    await store(tx, row, changed);
    await tellOf(tx, row, changed);
  }
  return results;
}

/** When 2,000 phones confirm in the same second, they share a handful of commits. */
const recorderOf = perRuntime((runtime) =>
  inBatches<Responding, AlertResponse>(async (batch) => {
    const results = new Map<Responding, AlertResponse | Error | undefined>();
    for (const [alertId, some] of Map.groupBy(batch, (responding) => responding.alertId)) {
      const outcomes = await inTransaction(runtime, (tx) => recordFor(tx, alertId, some));
      some.forEach((responding, index) => results.set(responding, outcomes[index]));
    }
    return batch.map((responding) => results.get(responding) ?? missing("alert"));
  }),
);

export function respond(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  status: ResponseStatus,
): Promise<AlertResponse> {
  return recorderOf(runtime)({
    alertId,
    userId,
    isAnswer: isAnswer(status),
    apply: (before) => withStatus(before, status),
  });
}

export function takeBack(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  answer?: Answer,
): Promise<AlertResponse> {
  return recorderOf(runtime)({
    alertId,
    userId,
    isAnswer: true,
    apply: (before) => withoutAnswer(before, answer),
  });
}
