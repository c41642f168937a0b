import { calendarApi } from "@watch/shared/contracts/calendar";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { and, eq, inArray, ne, not, notExists } from "drizzle-orm";
import { memberIdsOf } from "#features/groups/audience";
import { amongIds } from "#platform/db/columns";
import { newId } from "#platform/ids";
import { invalidate, type Transaction } from "#platform/transaction";
import { eventGroups, eventPeople, type EventRow, events } from "./tables";

/** Splits it in two: the groups' and the owner's. The groups' keeps the id, unless the owner's is in a group too. */
async function leaveEvent({ db }: Transaction, event: EventRow, groupIds: GroupId[]): Promise<void> {
  const ofEvent = eq(eventGroups.eventId, event.id);
  const inLeftGroup = amongIds(eventGroups.groupId, groupIds);
  const isElsewhere = (await db.$count(eventGroups, and(ofEvent, not(inLeftGroup)))) > 0;
  const eventId = newId("event");
  await db.insert(events).values({ ...event, id: eventId, ownerLeft: isElsewhere });
  if (isElsewhere) {
    await db.update(eventGroups).set({ eventId }).where(and(ofEvent, inLeftGroup));
  } else {
    await db.update(events).set({ ownerLeft: true }).where(eq(events.id, event.id));
    await db.update(eventPeople).set({ eventId }).where(eq(eventPeople.eventId, event.id));
  }
}

/** A group keeps its events, beyond the reach of a maker who has left. Away events go with their owner. */
export async function leaveEventsToGroups(
  tx: Transaction,
  userId: UserId,
  groupIds: GroupId[],
): Promise<void> {
  const { db } = tx;
  const shared = db
    .select({ id: eventGroups.eventId })
    .from(eventGroups)
    .where(amongIds(eventGroups.groupId, groupIds));
  const theirs = await db
    .select()
    .from(events)
    .where(and(eq(events.ownerId, userId), not(events.ownerLeft), inArray(events.id, shared)))
    .for("no key update");
  if (theirs.length === 0) return;
  for (const event of theirs) if (event.type !== "away") await leaveEvent(tx, event, groupIds);
  invalidate(tx, await memberIdsOf(db, groupIds), pathsUnder(calendarApi.list));
}

/** For deleting an account. Call it once they have left their groups. */
export async function eraseEventsOf({ db }: Transaction, userId: UserId): Promise<void> {
  await db.delete(events).where(and(eq(events.ownerId, userId), not(events.ownerLeft)));
}

/** For deleting a group: nobody else could delete what was left to it alone. */
export async function deleteEventsLeftTo({ db }: Transaction, groupId: GroupId): Promise<void> {
  const here = db
    .select({ id: eventGroups.eventId })
    .from(eventGroups)
    .where(eq(eventGroups.groupId, groupId));
  const elsewhere = db
    .select()
    .from(eventGroups)
    .where(and(eq(eventGroups.eventId, events.id), ne(eventGroups.groupId, groupId)));
  await db.delete(events).where(and(events.ownerLeft, inArray(events.id, here), notExists(elsewhere)));
}
