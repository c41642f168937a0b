import type { Alert, AlertResponse, ChangedPart } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { and, eq, inArray, lte, or, type SQL } from "drizzle-orm";
import { queueNotification } from "#features/notifications/queue";
import type { Runtime } from "#platform/runtime";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { reaches, stillOpen } from "./audience";
import { loadAlert, presentResponse } from "./present";
import { viewAlert } from "./views";
import { alertResponses, type AlertRow } from "./tables";
import { updateAlert } from "./update";

const isComingOrWatching = inArray(alertResponses.answer, ["coming", "watching"]);

/** A condition on responses: to this alert, from someone for whom it is still open. */
function openResponses({ db }: Transaction, alertId: AlertId, only: SQL | undefined): SQL | undefined {
  const isOpen = reaches(db, alertResponses.userId, alertResponses.alertId, stillOpen(db));
  return and(eq(alertResponses.alertId, alertId), only, isOpen);
}

/** The mark stays until they have seen this revision, so an app that is closed now finds it later. */
async function markNews(
  tx: Transaction,
  { id, revision }: AlertRow,
  only: SQL | undefined,
): Promise<UserId[]> {
  const marked = await tx.db
    .update(alertResponses)
    .set({ newsRevision: revision, newsSeen: false })
    .where(openResponses(tx, id, only))
    .returning();
  for (const stored of marked)
    emit(tx, [stored.userId], "alert:responded", { id, myResponse: presentResponse(stored) });
  return marked.map(({ userId }) => userId);
}

function whatChanged(before: AlertRow, after: AlertRow): ChangedPart | undefined {
  if (before.kind !== after.kind) return "kind";
  const hasNewAddress = !after.awayFromHome && before.homeAddress !== after.homeAddress;
  const hasMoved =
    hasNewAddress || before.awayFromHome !== after.awayFromHome || before.place !== after.place;
  return hasMoved ? "place" : undefined;
}

/** Rings for those who are coming or watching, if the kind or the place differs. A new position does not count. */
export async function ringIfChanged(tx: Transaction, before: AlertRow, after: AlertRow): Promise<void> {
  const what = whatChanged(before, after);
  if (!what || after.drill) return;
  const row = await updateAlert(tx, after.id, { changed: what, changedAt: tx.now });
  const userIds = await markNews(tx, row, isComingOrWatching);
  if (userIds.length === 0) return;
  const { senderName } = await loadAlert(tx.db, row.id);
  await queueNotification(tx, {
    kind: "alert_changed",
    params: { alertId: row.id, what, kind: row.kind, senderName },
    authorId: row.senderId,
    audience: { userIds },
  });
}

export async function markEnding(tx: Transaction, ended: AlertRow): Promise<void> {
  if (!ended.drill) await markNews(tx, ended, or(isComingOrWatching, alertResponses.called112));
}

export async function notifyOfSendersReply(
  tx: Transaction,
  { id: alertId, senderId, senderName }: Pick<Alert, "id" | "senderId" | "senderName">,
): Promise<void> {
  const helpers = await tx.db
    .select()
    .from(alertResponses)
    .where(openResponses(tx, alertId, isComingOrWatching));
  if (helpers.length === 0) return;
  await queueNotification(tx, {
    kind: "alert_reply",
    params: { alertId, senderName },
    authorId: senderId,
    audience: { userIds: helpers.map(({ userId }) => userId) },
  });
}

/** A confirmation that was delayed does not cover a later change. */
export function seeNews(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  revision: number,
): Promise<AlertResponse> {
  return inTransaction(runtime, async (tx) => {
    const isTheirs = and(eq(alertResponses.alertId, alertId), eq(alertResponses.userId, userId));
    await tx.db
      .update(alertResponses)
      .set({ newsSeen: true })
      .where(and(isTheirs, lte(alertResponses.newsRevision, revision)));
    const { myResponse } = await viewAlert(tx.db, userId, alertId);
    emit(tx, [userId], "alert:responded", { id: alertId, myResponse });
    return myResponse;
  });
}
