import type { AlertChange, AlertKind, AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { addMilliseconds, subSeconds } from "date-fns";
import { takeSeq } from "#platform/db/sequence";
import { feedEntries } from "#features/feed/tables";
import type { UserRow } from "#features/accounts/tables";
import { emit, type Transaction } from "#platform/transaction";
import { addresseesOf } from "./audience";
import { placeColumns } from "./door";
import { heldFromNow, startHolding } from "./holding";
import { notifyNeighbours } from "./notify";
import { presentAlert, presentResponse } from "./present";
import { type AlertRow, alerts } from "./tables";

export interface AlertInput extends AlertChange {
  id: AlertId;
  kind: AlertKind;
  drill: boolean;
  /** The caller has locked them, and the sender may post to them. */
  groupIds: GroupId[];
  raisedSecondsAgo?: number;
}

/** Stores an alert or a drill, whose id must be free, and emits it to open apps after the commit. Notifications follow from the outbox. */
export async function createAlert(tx: Transaction, sender: UserRow, input: AlertInput): Promise<AlertView> {
  const { db, now } = tx;
  const { id, drill, groupIds } = input;
  const seq = await takeSeq(db);
  const origin = { id, seq, drill, senderId: sender.id, createdAt: now };
  const heldGroupIds = await addToGroups(tx, origin, groupIds, seq);
  const { reached: audience, counted } = await addresseesOf(db, origin);
  const row: AlertRow = {
    ...placeColumns(drill ? null : sender.home, input, now),
    ...origin,
    kind: input.kind,
    cannotTalk: input.cannotTalk ?? false,
    senderCall: input.senderCall ?? null,
    note: input.note ?? "",
    outcome: null,
    raisedAt: subSeconds(now, input.raisedSecondsAgo ?? 0),
    reopenedAt: null,
    repeatCount: 0,
    reopenedAfterEnd: false,
    changed: null,
    changedAt: null,
    expiresAt: addMilliseconds(now, drill ? alertTiming.drillEndsAfterMs : alertTiming.endsByItselfAfterMs),
    resolvedAt: null,
    blurred: false,
    revision: 1,
    memberCount: counted.length,
    deliveredCount: 0,
    seenCount: 0,
    comingCount: 0,
    cannotHelpCount: 0,
    called112Count: 0,
  };

  const alert = presentAlert({ row, senderName: sender.displayName, groupIds, heldGroupIds, helpers: [] });
  emit(tx, [...audience, sender.id], "alert:new", alert);

  await db.insert(alerts).values(row);
  await notifyNeighbours(tx, alert, seq, audience);
  return { ...alert, myResponse: presentResponse(null), closures: [], closedForMe: false };
}

/** Returns the groups in which it goes to the coordinators only. */
export async function addToGroups(
  tx: Transaction,
  row: Pick<AlertRow, "id" | "senderId" | "seq" | "drill" | "createdAt">,
  groupIds: GroupId[],
  audienceSeq: number,
): Promise<GroupId[]> {
  const { id, senderId, seq, drill, createdAt } = row;
  const entry = { itemId: id, type: "alert", authorId: senderId, seq, audienceSeq, createdAt } as const;
  const entries = await tx.db
    .insert(feedEntries)
    .values(
      groupIds.map((groupId) => ({
        ...entry,
        groupId,
        heldSince: drill ? null : heldFromNow(tx, senderId, groupId),
      })),
    )
    .returning();
  return startHolding(tx, row, entries);
}
