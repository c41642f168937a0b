import {
  calendarApi,
  type CalendarEvent,
  type EventChange,
  newEvent,
  type NewEvent,
} from "@watch/shared/contracts/calendar";
import type { EventId, UserId } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { and, eq, isNull, not } from "drizzle-orm";
import { addTombstone, createOnce } from "#platform/create-once";
import { amongIds } from "#platform/db/columns";
import { takeSeq } from "#platform/db/sequence";
import { forbidden, validate } from "#platform/errors";
import { newId } from "#platform/ids";
import { memberIdsOf } from "#features/groups/audience";
import { enterGroups } from "#features/groups/gate";
import { requireNeighbours } from "#features/groups/sharing";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { logTakeDown } from "#features/groups/moderation";
import { groupsAllowing } from "#features/feed/access";
import { readEvent } from "./reading";
import { eventGroups, eventPeople, type EventRow, events } from "./tables";
import { eventModeration } from "./moderation";

function columnsOf({ title, type, startsAt, endsAt, note }: NewEvent): Omit<EventRow, "id" | "ownerId"> {
  return { title, type, startsAt: new Date(startsAt), endsAt: new Date(endsAt), note: note || null };
}

async function share(tx: Transaction, ownerId: UserId, eventId: EventId, event: NewEvent): Promise<void> {
  const { db } = tx;
  const { visibleGroupIds } = event;
  const userIds = event.visibleUserIds.filter((userId) => userId !== ownerId);
  await enterGroups(tx, ownerId, visibleGroupIds, "publish");
  await requireNeighbours(db, ownerId, userIds);

  await db.delete(eventPeople).where(eq(eventPeople.eventId, eventId));
  if (userIds.length > 0) await db.insert(eventPeople).values(userIds.map((userId) => ({ eventId, userId })));

  const ofEvent = eq(eventGroups.eventId, eventId);
  await db.delete(eventGroups).where(and(ofEvent, not(amongIds(eventGroups.groupId, visibleGroupIds))));
  if (visibleGroupIds.length === 0) return;
  const { startsAt, endsAt } = columnsOf(event);
  await db
    .insert(eventGroups)
    .values(visibleGroupIds.map((groupId) => ({ eventId, groupId, startsAt, endsAt })))
    .onConflictDoUpdate({ target: [eventGroups.eventId, eventGroups.groupId], set: { startsAt, endsAt } });
  // An away event reveals an empty house, so those who join later never see it, even after an edit.
  const isAway = event.type === "away";
  await db
    .update(eventGroups)
    .set({ audienceSeq: isAway ? await takeSeq(db) : null })
    .where(and(ofEvent, isAway ? isNull(eventGroups.audienceSeq) : undefined));
}

async function invalidateForViewers(tx: Transaction, ...versions: CalendarEvent[]): Promise<void> {
  const members = await memberIdsOf(
    tx.db,
    versions.flatMap((event) => event.visibleGroupIds),
  );
  const people = versions.flatMap((event) => [event.ownerId, ...event.visibleUserIds]);
  invalidate(tx, [...new Set([...members, ...people])], pathsUnder(calendarApi.list));
}

/** Only its owner changes an event, so locking them is enough. */
async function lockOwnEvent(tx: Transaction, userId: UserId, eventId: EventId): Promise<CalendarEvent> {
  await lockUser(tx, userId);
  const event = await readEvent(tx, userId, eventId);
  if (event.ownerId !== userId)
    throw forbidden("not_owner", "Only the person who made an event can change it.");
  return event;
}

export function createEvent(runtime: Runtime, userId: UserId, input: NewEvent): Promise<CalendarEvent> {
  const { id = newId("event") } = input;
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    return createOnce(tx, {
      id,
      userId,
      thing: "event",
      idColumn: events.id,
      isRepeat: eq(events.ownerId, userId),
      read: () => readEvent(tx, userId, id),
      async create() {
        await consumeRateLimit(tx, "eventChangesPerPerson", userId);
        await tx.db.insert(events).values({ ...columnsOf(input), id, ownerId: userId });
        await share(tx, userId, id, input);
        const event = await readEvent(tx, userId, id);
        await invalidateForViewers(tx, event);
        return event;
      },
    });
  });
}

export function changeEvent(
  runtime: Runtime,
  userId: UserId,
  eventId: EventId,
  change: EventChange,
): Promise<CalendarEvent> {
  return inTransaction(runtime, async (tx) => {
    const before = await lockOwnEvent(tx, userId, eventId);
    const wanted = validate(newEvent, { ...before, ...change });
    await consumeRateLimit(tx, "eventChangesPerPerson", userId);
    await tx.db.update(events).set(columnsOf(wanted)).where(eq(events.id, eventId));
    await share(tx, userId, eventId, wanted);
    const after = await readEvent(tx, userId, eventId);
    await invalidateForViewers(tx, before, after);
    return after;
  });
}

/**
 * Its owner deletes it, in an archived group too: an away event must always be able to come down.
 * A coordinator takes it out of their own groups only.
 */
export function deleteEvent(runtime: Runtime, userId: UserId, eventId: EventId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const event = await readEvent(tx, userId, eventId);
    if (event.ownerId !== userId) {
      const groupIds = await groupsAllowing(tx, userId, event.visibleGroupIds, "administer");
      await enterGroups(tx, userId, groupIds, "administer");
      for (const groupId of groupIds) await eventModeration.takeDown(tx, groupId, { postId: eventId });
      return logTakeDown(tx, groupIds, userId, "event", event.ownerId);
    }
    await addTombstone(tx, eventId, userId);
    await tx.db.delete(events).where(eq(events.id, eventId));
    await invalidateForViewers(tx, event);
  });
}
