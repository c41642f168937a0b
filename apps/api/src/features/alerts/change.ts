import type { AddressedAlert, AlertChange, AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { addMilliseconds } from "date-fns";
import { and, eq, isNull, not } from "drizzle-orm";
import { takeSeq } from "#platform/db/sequence";
import { conflict } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { notifyNeighbours } from "./notify";
import { audienceOf, withSender } from "./audience";
import { alertEnded, lockOwnAlert, updateAlert } from "./update";
import { loadAlert, viewAlert } from "./present";
import { addToGroups } from "./create";
import { homeOf, placeColumns } from "./door";
import { withSkippedGroups, lockPostableGroups } from "./send";
import { alertClosures, alertResponses, type AlertRow, alerts } from "./tables";

/** Returns the audience sequence number of the added groups, if any of them is new to the alert. */
async function addGroups(tx: Transaction, row: AlertRow, groupIds: GroupId[]): Promise<number | undefined> {
  if (groupIds.length === 0 || row.drill) return undefined;
  const current = (await loadAlert(tx.db, row.id)).groupIds;
  const added = groupIds.filter((groupId) => !current.includes(groupId));
  if (added.length === 0) return undefined;
  const audienceSeq = await takeSeq(tx.db);
  await addToGroups(tx, row, added, audienceSeq);
  return audienceSeq;
}

export function changeAlert(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  change: AlertChange,
): Promise<AddressedAlert> {
  return inTransaction(runtime, (tx) => applyChange(tx, userId, alertId, change), { urgent: true });
}

/** A home that is added, corrected or removed during an alert reaches neighbours like any other change. */
export async function readdressAlerts(tx: Transaction, userId: UserId): Promise<void> {
  const active = await tx.db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.senderId, userId), isNull(alerts.outcome), not(alerts.drill)))
    .orderBy(alerts.seq)
    .for("no key update");
  for (const { id } of active) await applyChange(tx, userId, id, {});
}

async function applyChange(
  tx: Transaction,
  userId: UserId,
  alertId: AlertId,
  change: AlertChange,
): Promise<AddressedAlert> {
  const { kind, note, cannotTalk, senderCall, groupIds = [] } = change;
  const postableGroupIds = await lockPostableGroups(tx, userId, groupIds);
  const row = await lockOwnAlert(tx, userId, alertId);
  if (row.outcome) throw alertEnded();
  await consumeRateLimit(tx, "alertChangesPerAlert", alertId);

  const alreadyReached = withSender(row, await audienceOf(tx.db, row));
  const addedAt = await addGroups(tx, row, postableGroupIds);
  const newlyReached = addedAt ? await audienceOf(tx.db, row, { firstReachedAt: addedAt }) : [];
  await updateAlert(tx, alertId, {
    ...placeColumns(await homeOf(tx.db, userId), change, tx.now, row),
    kind,
    note,
    cannotTalk,
    senderCall,
    memberCount: row.memberCount + newlyReached.length,
  });

  const alert = await loadAlert(tx.db, alertId);
  emit(tx, newlyReached, "alert:new", alert);
  emit(tx, alreadyReached, "alert:update", alert);
  if (addedAt) await notifyNeighbours(tx, alert, addedAt);
  return withSkippedGroups(await viewAlert(tx.db, userId, alertId), groupIds);
}

/**
 * A reopened alert must be seen again, so its confirmations and closures are deleted. Answers such as
 * "I'm coming" are kept only if the alert had not ended. Returns the new counts.
 */
async function resetResponses({ db }: Transaction, row: AlertRow): Promise<Partial<AlertRow>> {
  const ofThisAlert = eq(alertResponses.alertId, row.id);
  const unanswered = and(isNull(alertResponses.answer), not(alertResponses.called112));
  await db.delete(alertResponses).where(and(ofThisAlert, row.outcome ? undefined : unanswered));
  await db.delete(alertClosures).where(eq(alertClosures.alertId, row.id));
  const keptCount = await db.$count(alertResponses, ofThisAlert);
  return {
    deliveredCount: keptCount,
    seenCount: keptCount,
    ...(row.outcome && { comingCount: 0, called112Count: 0 }),
  };
}

export function reopenAlert(runtime: Runtime, userId: UserId, alertId: AlertId): Promise<AlertView> {
  return inTransaction(
    runtime,
    async (tx) => {
      const { groupIds } = await viewAlert(tx.db, userId, alertId);
      const open = await lockPostableGroups(tx, userId, groupIds);
      const row = await lockOwnAlert(tx, userId, alertId);
      // A repeated request, after a lost response.
      if (row.reopenedAt && !row.outcome) return viewAlert(tx.db, userId, alertId);
      // An ended alert cannot be reopened once one of its groups is archived or has removed the sender.
      const hasLostGroup = row.outcome !== null && (groupIds.length === 0 || open.length < groupIds.length);
      if (row.reopenedAt || row.drill || row.expiresAt <= tx.now || hasLostGroup) {
        throw conflict(
          "cannot_reopen",
          "This alert cannot be reopened. Send a new one, and call 112 if you need help now.",
        );
      }
      const audience = await audienceOf(tx.db, row);
      await updateAlert(tx, alertId, {
        ...(await resetResponses(tx, row)),
        ...placeColumns(await homeOf(tx.db, userId), {}, tx.now, row),
        memberCount: audience.length,
        outcome: null,
        resolvedAt: null,
        reopenedAt: tx.now,
        expiresAt: addMilliseconds(tx.now, alertTiming.endsByItselfAfterMs),
      });
      const alert = await loadAlert(tx.db, alertId);
      emit(tx, withSender(row, audience), "alert:new", alert);
      await notifyNeighbours(tx, alert);
      return viewAlert(tx.db, userId, alertId);
    },
    { urgent: true },
  );
}
