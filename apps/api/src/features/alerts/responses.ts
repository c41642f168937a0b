import { isDeepStrictEqual } from "node:util";
import { type AlertResponse, type ResponseStatus } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { type Answer, isAnswer, withoutAnswer, withStatus } from "@watch/shared/rules/alert-response";
import { sizes } from "@watch/shared/limits";
import type { LinkChannel } from "@watch/shared/contracts/reach";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, sql } from "drizzle-orm";
import { inBatches } from "#platform/db/batches";
import { amongIds } from "#platform/db/columns";
import { missing, forbidden } from "#platform/errors";
import { feedEntries } from "#features/feed/tables";
import { entryReachesMember } from "#features/feed/visibility";
import { memberships } from "#features/groups/tables";
import { perRuntime, type Runtime } from "#platform/runtime";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { markSeenByEach } from "#features/seen/marks";
import { audienceOf, entriesOf, withSender } from "./audience";
import { alertEnded, lockAlert, updateAlert } from "./update";
import { loadAlert, presentResponse } from "./present";
import { notAlerted } from "./views";
import { alertResponses, type AlertRow } from "./tables";
import { emitAlert } from "./hidden-responses";
import { refreshResults } from "./live-results";
import { sentBy } from "./reached-by";

interface ResponseRequest {
  alertId: AlertId;
  userId: UserId;
  /** Once the alert has ended, an answer is an error, and "delivered" or "seen" is ignored. */
  isAnswer: boolean;
  /** Given if it comes through a link. */
  channel?: LinkChannel;
  apply(response: AlertResponse): AlertResponse;
}

interface ResponseChange {
  userId: UserId;
  before: AlertResponse;
  after: AlertResponse;
  channel?: LinkChannel;
}

/** Loads the stored response of each of these people. Leaves out those whom the alert does not reach. */
async function loadResponses(
  { db }: Transaction,
  alertId: AlertId,
  userIds: UserId[],
): Promise<Map<UserId, ResponseChange>> {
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

async function store(tx: Transaction, row: AlertRow, changes: ResponseChange[]): Promise<void> {
  await tx.db.execute(sql`
    insert into ${alertResponses} (alert_id, user_id, seen, answer, called_112, responded_at, channel)
    select ${row.id}, "userId", seen, answer, "called112", ${tx.now},
      coalesce(step.channel, case when ${sentBy(row.id, sql`"userId"`)} is null then 'app' end)
    from json_to_recordset(${JSON.stringify(changes.map(({ userId, channel, after }) => ({ userId, channel, ...after })))})
      as step("userId" uuid, seen boolean, answer text, "called112" boolean, channel text)
    on conflict (alert_id, user_id) do update set seen = excluded.seen, answer = excluded.answer,
      called_112 = excluded.called_112, responded_at = excluded.responded_at`);
  const viewerIds = changes.filter(({ after }) => after.seen).map(({ userId }) => userId);
  await markSeenByEach(tx, viewerIds, row.id);
  const increase = (counts: (response: AlertResponse) => boolean): number =>
    changes.reduce((sum, { before, after }) => sum + Number(counts(after)) - Number(counts(before)), 0);
  await updateAlert(tx, row.id, {
    deliveredCount: row.deliveredCount + increase(({ delivered }) => delivered),
    seenCount: row.seenCount + increase(({ seen }) => seen),
    comingCount: row.comingCount + increase(({ answer }) => answer === "coming"),
    cannotHelpCount: row.cannotHelpCount + increase(({ answer }) => answer === "cannot_help"),
    called112Count: row.called112Count + increase(({ called112 }) => called112),
  });
}

function helpOf({ answer, called112 }: AlertResponse): string {
  return `${answer === "cannot_help" ? null : answer} ${called112}`;
}

/**
 * Only the sender gets every change of the counts. Everyone else gets the first few helpers and the first
 * call to 112. Otherwise each of 2,000 responses would be emitted to 2,000 people.
 */
async function emitChanges(tx: Transaction, row: AlertRow, changes: ResponseChange[]): Promise<void> {
  const alert = await loadAlert(tx.db, row.id);
  const helpChanged = changes.some(({ before, after }) => helpOf(before) !== helpOf(after));
  const callChanged = (row.called112Count === 0) !== (alert.called112Count === 0);
  const isForEveryone = callChanged || (helpChanged && alert.helpers.length < sizes.alertHelpersNamed);
  await emitAlert(
    tx,
    withSender(row, isForEveryone ? await audienceOf(tx.db, row) : []),
    "alert:update",
    alert,
  );
  await refreshResults(tx, alert);
  for (const { userId, after } of changes) {
    if (after.seen) emit(tx, [userId], "alert:responded", { id: row.id, myResponse: after });
  }
}

async function recordBatch(
  tx: Transaction,
  alertId: AlertId,
  batch: ResponseRequest[],
): Promise<(AlertResponse | Error)[]> {
  const row = await lockAlert(tx, alertId);
  if (!row) return batch.map(() => missing());
  const userIds = batch.map(({ userId }) => userId);
  const changes = await loadResponses(tx, alertId, userIds);

  const refusals = new Map<UserId, Error>();
  for (const userId of userIds) {
    if (!changes.has(userId)) refusals.set(userId, await notAlerted(tx.db, userId, alertId));
  }
  const results = batch.map((request) => {
    if (request.userId === row.senderId)
      return forbidden("own_alert", t("You cannot answer your own alert."));
    const change = changes.get(request.userId);
    if (!change) return refusals.get(request.userId) ?? missing();
    if (row.outcome) return request.isAnswer ? alertEnded() : change.before;
    change.channel ??= request.channel;
    change.after = request.apply(change.after);
    return change.after;
  });

  const changed = [...changes.values()].filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (changed.length > 0) {
    await store(tx, row, changed);
    await emitChanges(tx, row, changed);
  }
  return results;
}

/** When 2,000 phones confirm in the same second, they share a handful of commits. */
const responseBatcherOf = perRuntime((runtime) =>
  inBatches<ResponseRequest, AlertResponse>(async (batch) => {
    const results = new Map<ResponseRequest, AlertResponse | Error | undefined>();
    for (const [alertId, some] of Map.groupBy(batch, (request) => request.alertId)) {
      const outcomes = await inTransaction(runtime, (tx) => recordBatch(tx, alertId, some));
      some.forEach((request, index) => results.set(request, outcomes[index]));
    }
    return batch.map((request) => results.get(request) ?? missing());
  }),
);

export function respond(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  status: ResponseStatus,
  channel?: LinkChannel,
): Promise<AlertResponse> {
  return responseBatcherOf(runtime)({
    alertId,
    userId,
    channel,
    isAnswer: isAnswer(status),
    apply: (before) => withStatus(before, status),
  });
}

export function retractAnswer(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  answer?: Answer,
): Promise<AlertResponse> {
  return responseBatcherOf(runtime)({
    alertId,
    userId,
    isAnswer: true,
    apply: (before) => withoutAnswer(before, answer),
  });
}
