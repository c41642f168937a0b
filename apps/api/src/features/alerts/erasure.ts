import type { UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { subMilliseconds } from "date-fns";
import { and, eq, lte, not, sql } from "drizzle-orm";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { endAlert } from "./ending";
import { nextRevision } from "./update";
import { alerts } from "./tables";

export async function blurEndedAlerts({ db, clock }: Runtime): Promise<void> {
  await db
    .update(alerts)
    .set({
      blurred: true,
      homeAddress: null,
      door: null,
      place: "",
      // Three decimals of a degree are about 100 m.
      lat: sql`round(${alerts.lat}::numeric, 3)`,
      lng: sql`round(${alerts.lng}::numeric, 3)`,
      accuracyM: sql`case when ${alerts.lat} is not null then greatest(${alerts.accuracyM}, 100) end`,
      revision: nextRevision,
    })
    .where(
      and(
        not(alerts.blurred),
        lte(alerts.resolvedAt, subMilliseconds(clock.now(), alertTiming.blurAfterEndMs)),
      ),
    );
}

/** For an account that is being deleted: erases where they were, and ends what is active as unconfirmed. */
export async function eraseAlertsOf(tx: Transaction, userId: UserId): Promise<void> {
  const theirs = await tx.db
    .update(alerts)
    .set({
      senderId: null,
      homeAddress: null,
      door: null,
      lat: null,
      lng: null,
      accuracyM: null,
      locatedAt: null,
      place: "",
      note: "",
      revision: nextRevision,
    })
    .where(eq(alerts.senderId, userId))
    .returning();
  // With its sender, so that the ending reaches nobody whom they have blocked.
  for (const row of theirs) await endAlert(tx, { ...row, senderId: userId }, "unconfirmed");
}
