import {
  calendarApi,
  type CalendarEvent,
  type EventChange,
  newEvent,
  type NewEvent,
} from "@watch/shared/contracts/calendar";
import type { EventId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, isNull, not } from "drizzle-orm";
import { compact, pick, union } from "es-toolkit";
import { addTombstone, createOnce } from "#platform/create-once";
import { amongIds } from "#platform/db/columns";
import { takeSeq } from "#platform/db/sequence";
import { forbidden, validate } from "#platform/errors";
import { newId } from "#platform/ids";
import { unreadPaths } from "#features/seen/marks";
import { logAdminAction } from "#features/groups/admin-log";
import { memberIdsOf } from "#features/groups/audience";
import { enterGroups, lockGroups } from "#features/groups/gate";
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
import { audienceOfEvent, narrowToSections, sharesOf, tellOfEvent } from "./audience";

function columnsOf({
  title,
  type,
  startsAt,
  endsAt,
  allDay = false,
  note,
}: NewEvent): Omit<EventRow, "id" | "ownerId" | "ownerLeft" | "editorId"> {
  return { title, type, startsAt: new Date(startsAt), endsAt: new Date(endsAt), allDay, note: note || null };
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
    .onConflictDoNothing();
  // An away event reveals an empty house, so those who join later never see it, even after an edit.
  const isAway = event.type === "away";
  await db
    .update(eventGroups)
    .set({ audienceSeq: isAway ? await takeSeq(db) : null })
    .where(and(ofEvent, isAway ? isNull(eventGroups.audienceSeq) : undefined));
}

async function invalidateForViewers(
  tx: Transaction,
  ...versions: [CalendarEvent, ...CalendarEvent[]]
): Promise<void> {
  const groupIds = versions.flatMap((event) => event.visibleGroupIds);
  const people = versions.flatMap((event) => compact([event.ownerId, ...event.visibleUserIds]));
  // A coordinator's view of it leaves out the other groups and the chosen people.
  const { id } = versions[0];
  for (const { groupId } of await sharesOf(tx.db, id)) groupIds.push(groupId);
  for (const { userId } of await tx.db.select().from(eventPeople).where(eq(eventPeople.eventId, id)))
    people.push(userId);
  invalidate(
    tx,
    union(await memberIdsOf(tx.db, groupIds), people),
    pathsUnder(calendarApi.list),
    ...unreadPaths,
  );
}

/** Its owner and a coordinator may change it at the same time. */
async function lockEvent(tx: Transaction, userId: UserId, eventId: EventId): Promise<CalendarEvent> {
  await lockUser(tx, userId);
  await lockGroups(tx, (await readEvent(tx, userId, eventId)).visibleGroupIds, "post");
  await tx.db.select({ id: events.id }).from(events).where(eq(events.id, eventId)).for("no key update");
  return readEvent(tx, userId, eventId);
}

/** The groups in which someone other than its owner may change it. */
function coordinatedGroups(
  tx: Transaction,
  userId: UserId,
  event: CalendarEvent,
  change: EventChange,
): Promise<GroupId[]> {
  if (event.type === "away" || change.type === "away" || event.visibleGroupIds.length === 0) {
    throw forbidden("not_owner", t("Only the person who made this event can change that."));
  }
  return groupsAllowing(tx, userId, event.visibleGroupIds, "administer");
}

export function createEvent(runtime: Runtime, userId: UserId, input: NewEvent): Promise<CalendarEvent> {
  const { id = newId("event") } = input;
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    return createOnce(tx, {
      id,
      userId,
      idColumn: events.id,
      isRepeat: eq(events.ownerId, userId),
      read: () => readEvent(tx, userId, id),
      async create() {
        await consumeRateLimit(tx, "eventChangesPerPerson", userId);
        await tx.db.insert(events).values({ ...columnsOf(input), id, ownerId: userId });
        await share(tx, userId, id, input);
        await narrowToSections(tx.db, id, input.visibleGroupIds, input.sectionIds);
        const event = await readEvent(tx, userId, id);
        await invalidateForViewers(tx, event);
        await tellOfEvent(tx, userId, event);
        return event;
      },
    });
  });
}

/** A coordinator changes what it says, and its sections in their own groups. Only its owner chooses groups and people. */
export function changeEvent(
  runtime: Runtime,
  userId: UserId,
  eventId: EventId,
  change: EventChange,
): Promise<CalendarEvent> {
  return inTransaction(runtime, async (tx) => {
    const before = await lockEvent(tx, userId, eventId);
    const coordinated =
      before.ownerId === userId ? null : await coordinatedGroups(tx, userId, before, change);
    const audience = await audienceOfEvent(tx.db, eventId);
    const wanted = validate(newEvent, { ...before, ...change });
    await consumeRateLimit(tx, "eventChangesPerPerson", userId);
    await tx.db
      .update(events)
      .set({ ...columnsOf(wanted), editorId: coordinated && userId })
      .where(eq(events.id, eventId));
    await tx.db
      .update(eventGroups)
      .set(pick(columnsOf(wanted), ["startsAt", "endsAt"]))
      .where(eq(eventGroups.eventId, eventId));
    if (!coordinated) await share(tx, userId, eventId, wanted);
    await narrowToSections(
      tx.db,
      eventId,
      coordinated ?? wanted.visibleGroupIds,
      wanted.sectionIds,
      before.sectionIds,
    );
    for (const groupId of coordinated ?? []) {
      await logAdminAction(tx, groupId, userId, "event_changed", { subjectId: before.ownerId });
    }
    const after = await readEvent(tx, userId, eventId);
    await invalidateForViewers(tx, before, after);
    await tellOfEvent(tx, userId, after, { event: before, audience });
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
