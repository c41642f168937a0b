import type { AddressedAlert, AlertChange } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { and, eq, isNull, not } from "drizzle-orm";
import { takeSeq } from "#platform/db/sequence";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { notifyNeighbours } from "./notify";
import { ringIfChanged } from "./helpers";
import { addresseesOf, audienceOf, isHeard, withSender } from "./audience";
import { alertEnded, lockOwnAlert, refuseCutOff, updateAlert } from "./update";
import { loadAlert } from "./present";
import { viewAlert } from "./views";
import { addToGroups } from "./create";
import { homeOf, placeColumns } from "./door";
import { withSkippedGroups, lockPostableGroups } from "./send";
import { type AlertRow, alerts } from "./tables";
import { emitAlert } from "./hidden-responses";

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
    .where(and(eq(alerts.senderId, userId), isNull(alerts.outcome), not(alerts.drill), isHeard))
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
  await refuseCutOff(tx, alertId);
  const added = addedAt
    ? await addresseesOf(tx.db, row, { firstReachedAt: addedAt })
    : { reached: [], counted: [] };
  const changed = await updateAlert(tx, alertId, {
    ...placeColumns(await homeOf(tx.db, userId), change, tx.now, row),
    kind,
    note,
    cannotTalk,
    senderCall,
    memberCount: row.memberCount + added.counted.length,
  });
  await ringIfChanged(tx, row, changed);

  const alert = await loadAlert(tx.db, alertId);
  await emitAlert(tx, added.reached, "alert:new", alert);
  await emitAlert(tx, alreadyReached, "alert:update", alert);
  if (addedAt) await notifyNeighbours(tx, alert, addedAt);
  return withSkippedGroups(await viewAlert(tx.db, userId, alertId), groupIds);
}
