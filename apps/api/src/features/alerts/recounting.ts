import type { AlertId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { and, count, eq, exists, not, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { feedEntries } from "#features/feed/tables";
import { amongIds } from "#platform/db/columns";
import { onlyRow } from "#platform/db/rows";
import type { Transaction } from "#platform/transaction";
import { audienceOf, entriesOf, isActive, reaches, withSender } from "./audience";
import { loadAlert } from "./present";
import { alertResponses, type AlertRow, alerts } from "./tables";
import { updateAlert } from "./update";
import { emitAlert } from "./hidden-responses";

function countOf(condition: SQLWrapper): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** The alert's counts, after some of its responses were deleted. */
export function countResponses({ db }: Transaction, alertId: AlertId): Promise<Partial<AlertRow>> {
  return db
    .select({
      deliveredCount: count(),
      seenCount: countOf(alertResponses.seen),
      comingCount: countOf(eq(alertResponses.answer, "coming")),
      cannotHelpCount: countOf(eq(alertResponses.answer, "cannot_help")),
      called112Count: countOf(alertResponses.called112),
    })
    .from(alertResponses)
    .where(eq(alertResponses.alertId, alertId))
    .then(onlyRow);
}

/** Someone who has left these groups can no longer read the address, so nobody must wait for them. */
export async function dropLostResponses(tx: Transaction, userId: UserId, groupIds: GroupId[]): Promise<void> {
  const { db } = tx;
  const entries = db
    .select()
    .from(feedEntries)
    .where(and(entriesOf(alerts.id), amongIds(feedEntries.groupId, groupIds)));
  // All are locked, since an answer may be on its way in.
  const active = await db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(isActive, exists(entries)))
    .orderBy(alerts.seq)
    .for("no key update");
  if (active.length === 0) return;
  const dropped = await db
    .delete(alertResponses)
    .where(
      and(
        eq(alertResponses.userId, userId),
        amongIds(
          alertResponses.alertId,
          active.map(({ id }) => id),
        ),
        not(reaches(db, userId, alertResponses.alertId)),
      ),
    )
    .returning();
  for (const { alertId } of dropped) {
    const row = await updateAlert(tx, alertId, await countResponses(tx, alertId));
    await emitAlert(
      tx,
      withSender(row, await audienceOf(db, row)),
      "alert:update",
      await loadAlert(db, alertId),
    );
  }
}
