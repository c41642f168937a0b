import { randomUUID } from "node:crypto";
import {
  type CalendarEvent,
  type EventChange,
  type NewEvent,
  newEvent,
} from "@watch/shared/contracts/calendar";
import { and, eq, isNull, not } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { noteErased, refuseIfErased } from "#platform/db/erased-ids";
import { takeMark } from "#platform/db/sequence";
import { idTaken, notAllowed, validate } from "#platform/errors";
import { memberIdsOf } from "#features/groups/audience";
import { enterGroups } from "#features/groups/gate";
import { requireNeighbours } from "#features/groups/sharing";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { tellStale, transact, type Work } from "#platform/transaction";
import { readEvent } from "./reading";
import { eventGroups, eventPeople, type EventRow, events } from "./tables";

function columnsOf({ title, type, startsAt, endsAt, note }: NewEvent): Omit<EventRow, "id" | "ownerId"> {
  return { title, type, startsAt: new Date(startsAt), endsAt: new Date(endsAt), note: note || null };
}

async function share(work: Work, ownerId: string, eventId: string, event: NewEvent): Promise<void> {
  const { db } = work;
  const { visibleGroupIds } = event;
  const userIds = event.visibleUserIds.filter((userId) => userId !== ownerId);
  await enterGroups(work, ownerId, visibleGroupIds, "post");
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
  // An away event advertises an empty house. A group keeps its first mark, so an edit reaches no newcomer.
  const isAway = event.type === "away";
  await db
    .update(eventGroups)
    .set({ audienceMark: isAway ? await takeMark(db) : null })
    .where(and(ofEvent, isAway ? isNull(eventGroups.audienceMark) : undefined));
}

async function tellViewers(work: Work, ...versions: CalendarEvent[]): Promise<void> {
  const members = await memberIdsOf(
    work.db,
    versions.flatMap((event) => event.visibleGroupIds),
  );
  const people = versions.flatMap((event) => [event.ownerId, ...event.visibleUserIds]);
  tellStale(work, [...new Set([...members, ...people])], "/events/*");
}

/** The owner's lock also puts their changes to the event in a row. */
async function takeOwnEvent(work: Work, userId: string, eventId: string): Promise<CalendarEvent> {
  await lockUser(work, userId);
  const event = await readEvent(work, userId, eventId);
  if (event.ownerId !== userId)
    throw notAllowed("not_owner", "Only the person who made an event can change it.");
  return event;
}

export function createEvent(runtime: Runtime, userId: string, input: NewEvent): Promise<CalendarEvent> {
  const { id = randomUUID() } = input;
  return transact(runtime, async (work) => {
    await lockUser(work, userId);
    const [created] = await work.db
      .insert(events)
      .values({ ...columnsOf(input), id, ownerId: userId })
      .onConflictDoNothing()
      .returning({ id: events.id });
    if (!created) {
      if ((await work.db.$count(events, and(eq(events.id, id), eq(events.ownerId, userId)))) === 0)
        throw idTaken();
      return readEvent(work, userId, id);
    }
    await refuseIfErased(work.db, id, "event");
    await spend(work, "eventChangesPerPerson", userId);
    await share(work, userId, id, input);
    const event = await readEvent(work, userId, id);
    await tellViewers(work, event);
    return event;
  });
}

export function changeEvent(
  runtime: Runtime,
  userId: string,
  eventId: string,
  change: EventChange,
): Promise<CalendarEvent> {
  return transact(runtime, async (work) => {
    const before = await takeOwnEvent(work, userId, eventId);
    const wanted = validate(newEvent, { ...before, ...change });
    await spend(work, "eventChangesPerPerson", userId);
    await work.db.update(events).set(columnsOf(wanted)).where(eq(events.id, eventId));
    await share(work, userId, eventId, wanted);
    const after = await readEvent(work, userId, eventId);
    await tellViewers(work, before, after);
    return after;
  });
}

/** Works in an archived group too: nobody should have to leave an away event on show. */
export function eraseEvent(runtime: Runtime, userId: string, eventId: string): Promise<void> {
  return transact(runtime, async (work) => {
    const event = await takeOwnEvent(work, userId, eventId);
    await noteErased(work.db, eventId);
    await work.db.delete(events).where(eq(events.id, eventId));
    await tellViewers(work, event);
  });
}
