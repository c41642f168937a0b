import { subMinutes } from "date-fns";
import { eq, isNotNull } from "drizzle-orm";
import { isActive } from "#features/alerts/audience";
import { nextRevision } from "#features/alerts/update";
import { alertMessages } from "#features/notifications/tables";
import { alerts } from "#features/alerts/tables";
import type { Db } from "#platform/db/database";
import { invitations } from "#features/invitations/tables";
import { outbox } from "#platform/outbox/tables";
import { socketAttachments } from "#platform/realtime/tables";

/** A backup this fresh is a move to another machine or database, and its alerts may still be going on. */
const FRESH_MINUTES = 15;

/** Keeps a restore from sending anything: what was queued in the backup has been sent since, or is stale. */
export async function silenceRestoredWork(db: Db, madeAt: Date): Promise<void> {
  for (const table of [outbox, socketAttachments]) await db.delete(table);
  // It is unknown whether these were mailed. A coordinator can send them again.
  await db.update(invitations).set({ state: "unsent" }).where(eq(invitations.state, "queued"));
  await db.update(alertMessages).set({ owed: null }).where(isNotNull(alertMessages.owed));
  if (madeAt > subMinutes(new Date(), FRESH_MINUTES)) return;

  // Left active, an emergency that is long over would ring again.
  await db
    .update(alerts)
    .set({ outcome: "unconfirmed", resolvedAt: madeAt, revision: nextRevision })
    .where(isActive);
  await db.delete(alertMessages);
}
