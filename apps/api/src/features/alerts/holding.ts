import type { AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { addMilliseconds } from "date-fns";
import { and, eq, inArray, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { difference } from "es-toolkit";
import { feedEntries } from "#features/feed/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup, lockGroups } from "#features/groups/gate";
import { memberships } from "#features/groups/tables";
import { queueNotification } from "#features/notifications/queue";
import { canRingAny } from "#features/notifications/within-reach";
import { conflict, invalid } from "#platform/errors";
import { enqueue, type Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { addresseesOf, audienceOf, entriesOf, reaches, stillOpen, withSender } from "./audience";
import { notificationAbout } from "./notify";
import { loadAlert } from "./present";
import { viewAlert } from "./views";
import { alertResponses, type AlertRow } from "./tables";
import { alertEnded, lockAlert, updateAlert } from "./update";
import { emitAlert } from "./hidden-responses";

// "Alerts go to coordinators only". The alert is held in that group until it is passed on, by a coordinator or by itself.

/** The value of a feed entry's `heldSince`: now, if the sender's alerts are held in that group. */
export function heldFromNow(
  { now }: Transaction,
  senderId: UserId | null,
  groupId: GroupId | SQLWrapper,
): SQL {
  return sql`(select ${now}::timestamptz from ${memberships} sender
    where sender.group_id = ${groupId} and sender.user_id = ${senderId} and sender.alerts_to_coordinators)`;
}

function inGroup(groupId: GroupId): SQL {
  return eq(feedEntries.groupId, groupId);
}

async function release({ db }: Transaction, alertId: AlertId, groupId: GroupId): Promise<void> {
  await db
    .update(feedEntries)
    .set({ heldSince: null })
    .where(and(entriesOf(alertId), inGroup(groupId)));
}

/**
 * For entries that have just been written, before anyone is told. Returns the groups in which it stays held,
 * which are those where a coordinator can get it.
 */
export async function startHolding(
  tx: Transaction,
  row: Pick<AlertRow, "id" | "senderId">,
  entries: { groupId: GroupId; heldSince: Date | null }[],
): Promise<GroupId[]> {
  const held: GroupId[] = [];
  for (const { groupId, heldSince } of entries) {
    if (!heldSince) continue;
    if (await canRingAny(tx, await audienceOf(tx.db, row, { through: inGroup(groupId) }))) {
      held.push(groupId);
      const hold = { alertId: row.id, groupId, since: heldSince.toISOString() };
      await enqueue(tx, passOnUnanswered, [hold], {
        dueAt: addMilliseconds(heldSince, alertTiming.heldForCoordinatorsMs),
      });
    } else {
      await release(tx, row.id, groupId);
    }
  }
  return held;
}

async function passOn(tx: Transaction, row: AlertRow, groupId: GroupId): Promise<void> {
  const { reached, counted } = await addresseesOf(tx.db, row);
  await release(tx, row.id, groupId);
  const after = await addresseesOf(tx.db, row);
  const userIds = difference(after.reached, reached);
  await updateAlert(tx, row.id, { memberCount: row.memberCount + after.counted.length - counted.length });
  const alert = await loadAlert(tx.db, row.id);
  await emitAlert(tx, userIds, "alert:new", alert);
  await emitAlert(tx, withSender(row, reached), "alert:update", alert);
  await queueNotification(tx, { ...notificationAbout(alert), audience: { userIds } });
}

export function passAlertOn(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  groupId: GroupId,
): Promise<AlertView> {
  return inTransaction(
    runtime,
    async (tx) => {
      await enterGroup(tx, userId, groupId, "closeAlert");
      const row = await lockAlert(tx, alertId);
      const alert = await viewAlert(tx.db, userId, alertId);
      if (!alert.groupIds.includes(groupId))
        throw invalid({ groupId: t("This alert was not sent to that group.") });
      if (!row || !alert.heldGroupIds?.includes(groupId)) return alert;
      if (row.outcome) throw alertEnded();
      if (alert.closures.some((closure) => closure.groupId === groupId))
        throw conflict("alert_closed", t("A coordinator has already closed this alert for the group."));
      await passOn(tx, row, groupId);
      await logAdminAction(tx, groupId, userId, "alert_passed_on", { subjectId: row.senderId });
      return viewAlert(tx.db, userId, alertId);
    },
    { urgent: true },
  );
}

const LOOK_AGAIN_MS = 15_000;

/** Having seen it, or "I can't help", leaves the sender alone, so neither counts. */
const takesItOn = or(inArray(alertResponses.answer, ["coming", "watching"]), alertResponses.called112);

/** It keeps looking while the alert is held, since a coordinator may take their answer back, or be removed. */
export const passOnUnanswered: Job<{ alertId: AlertId; groupId: GroupId; since: string }> = {
  name: "held alert",
  lane: "local",
  priority: "alert",
  giveUpAfterMs: alertTiming.endsByItselfAfterMs,
  run: (runtime, hold) =>
    inTransaction(runtime, async (tx) => {
      const { db } = tx;
      const { alertId, groupId, since } = hold;
      await lockGroups(tx, [groupId], "post");
      const row = await lockAlert(tx, alertId);
      const isThisHold = and(
        entriesOf(alertId),
        inGroup(groupId),
        eq(feedEntries.heldSince, new Date(since)),
      );
      if (!row || row.outcome || (await db.$count(feedEntries, and(isThisHold, stillOpen(db)))) === 0) return;

      const byCoordinator = reaches(db, alertResponses.userId, alertResponses.alertId, inGroup(groupId));
      const answers = await db.$count(
        alertResponses,
        and(eq(alertResponses.alertId, alertId), takesItOn, byCoordinator),
      );
      if (answers === 0) await passOn(tx, row, groupId);
      else await enqueue(tx, passOnUnanswered, [hold], { dueAt: addMilliseconds(tx.now, LOOK_AGAIN_MS) });
    }),
};
