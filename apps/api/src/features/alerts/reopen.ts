import type { AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { waitLeftMs } from "@watch/shared/rules/waiting";
import { addMilliseconds } from "date-fns";
import { and, eq, isNull, not, or } from "drizzle-orm";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "#features/groups/tables";
import { amongIds } from "#platform/db/columns";
import { conflict } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { addresseesOf, entriesOf, reaches, withSender } from "./audience";
import { homeOf, placeColumns } from "./door";
import { countResponses } from "./recounting";
import { heldFromNow, startHolding } from "./holding";
import { notifyNeighbours } from "./notify";
import { loadAlert } from "./present";
import { viewAlert } from "./views";
import { lockPostableGroups } from "./send";
import { alertClosures, alertResponses, type AlertRow } from "./tables";
import { lockOwnAlert, updateAlert } from "./update";
import { emitAlert } from "./hidden-responses";

/** It must be seen again. Answers such as "I'm coming" are kept only if the alert had not ended. */
async function resetResponses({ db }: Transaction, row: AlertRow): Promise<void> {
  const unanswered = and(isNull(alertResponses.answer), not(alertResponses.called112));
  const unreached = not(reaches(db, alertResponses.userId, alertResponses.alertId));
  await db
    .delete(alertResponses)
    .where(and(eq(alertResponses.alertId, row.id), row.outcome ? undefined : or(unanswered, unreached)));
}

/** In those of the sender's groups where it was over or closed, it starts again as a new alert would. */
async function openInGroups(tx: Transaction, row: AlertRow, groupIds: GroupId[]): Promise<void> {
  const closures = await tx.db
    .delete(alertClosures)
    .where(and(eq(alertClosures.alertId, row.id), amongIds(alertClosures.groupId, groupIds)))
    .returning();
  const afresh = row.outcome ? groupIds : closures.map(({ groupId }) => groupId);
  const entries = await tx.db
    .update(feedEntries)
    .set({ heldSince: heldFromNow(tx, row.senderId, feedEntries.groupId) })
    .where(and(entriesOf(row.id), amongIds(feedEntries.groupId, afresh)))
    .returning();
  await startHolding(tx, row, entries);
}

export function reopenAlert(runtime: Runtime, userId: UserId, alertId: AlertId): Promise<AlertView> {
  return inTransaction(
    runtime,
    async (tx) => {
      const { groupIds } = await viewAlert(tx.db, userId, alertId);
      const open = await lockPostableGroups(tx, userId, groupIds);
      const row = await lockOwnAlert(tx, userId, alertId);
      // This may be the same request again, after a lost response, so it is no error.
      if (
        !row.outcome &&
        row.reopenedAt &&
        waitLeftMs(row.reopenedAt, alertTiming.betweenRepeatsMs, tx.now) > 0
      )
        return viewAlert(tx.db, userId, alertId);
      // An ended alert cannot be reopened once one of its groups is archived or has removed the sender.
      const isAllowed = row.outcome
        ? !row.reopenedAfterEnd && open.length === groupIds.length
        : row.repeatCount < sizes.alertRepeats;
      const stillIn = and(eq(memberships.userId, userId), amongIds(memberships.groupId, groupIds));
      if (
        !isAllowed ||
        (await tx.db.$count(memberships, stillIn)) === 0 ||
        row.drill ||
        row.expiresAt <= tx.now
      ) {
        throw conflict(
          "cannot_reopen",
          t("This alert cannot be sent again. Send a new one, and call 112 if you need help now."),
        );
      }
      await openInGroups(tx, row, open);
      await resetResponses(tx, row);
      const { reached: audience, counted } = await addresseesOf(tx.db, row);
      await updateAlert(tx, alertId, {
        ...(await countResponses(tx, alertId)),
        ...placeColumns(await homeOf(tx.db, userId), {}, tx.now, row),
        ...(row.outcome ? { reopenedAfterEnd: true } : { repeatCount: row.repeatCount + 1 }),
        memberCount: counted.length,
        outcome: null,
        resolvedAt: null,
        reopenedAt: tx.now,
        expiresAt: addMilliseconds(tx.now, alertTiming.endsByItselfAfterMs),
      });
      const alert = await loadAlert(tx.db, alertId);
      await emitAlert(tx, withSender(row, audience), "alert:new", alert);
      await notifyNeighbours(tx, alert);
      return viewAlert(tx.db, userId, alertId);
    },
    { urgent: true },
  );
}
