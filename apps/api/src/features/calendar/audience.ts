import type { CalendarEvent } from "@watch/shared/contracts/calendar";
import type { EventId, GroupId, SectionId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, or } from "drizzle-orm";
import { difference, intersection, isEqual, pick, uniq } from "es-toolkit";
import { notBlocked } from "#features/blocks/conditions";
import { isInSections } from "#features/groups/audience";
import { sectionsOf } from "#features/groups/sections";
import { memberships } from "#features/groups/tables";
import { queueNotification } from "#features/notifications/queue";
import type { Db } from "#platform/db/database";
import { takeSeq } from "#platform/db/sequence";
import { invalid } from "#platform/errors";
import type { Transaction } from "#platform/transaction";
import { eventGroups, events } from "./tables";

export function sharesOf(db: Db, eventId: EventId): Promise<(typeof eventGroups.$inferSelect)[]> {
  return db.select().from(eventGroups).where(eq(eventGroups.eventId, eventId));
}

/**
 * Narrows the event in each of these groups to those of the sections that are that group's.
 * `earlier` are the ids that it had, which may since have been deleted or lost their group.
 */
export async function narrowToSections(
  db: Db,
  eventId: EventId,
  groupIds: GroupId[],
  wanted: SectionId[] = [],
  earlier: SectionId[] = [],
): Promise<void> {
  const known = [...earlier];
  for (const { groupId, sectionIds } of await sharesOf(db, eventId)) {
    if (!groupIds.includes(groupId) || wanted.length + sectionIds.length === 0) continue;
    const own = [...sectionIds, ...(await sectionsOf(db, groupId)).map(({ id }) => id)];
    known.push(...own);
    await db
      .update(eventGroups)
      .set({ sectionIds: intersection(wanted, own) })
      .where(and(eq(eventGroups.eventId, eventId), eq(eventGroups.groupId, groupId)));
  }
  if (difference(wanted, known).length > 0)
    throw invalid({ sectionIds: t("This group has no such section.") });
}

/** The members whom the event is for, and its owner. */
export async function audienceOfEvent(db: Db, eventId: EventId): Promise<UserId[]> {
  const isFor = or(isInSections(eventGroups.sectionIds), eq(memberships.userId, events.ownerId));
  const rows = await db
    .select({ userId: memberships.userId })
    .from(events)
    .innerJoin(eventGroups, eq(eventGroups.eventId, events.id))
    .innerJoin(memberships, eq(memberships.groupId, eventGroups.groupId))
    .where(and(eq(events.id, eventId), isFor, notBlocked(events.ownerId, memberships.userId)));
  return uniq(rows.map(({ userId }) => userId));
}

function saysTheSame(one: CalendarEvent, other: CalendarEvent): boolean {
  const fields = ["title", "type", "startsAt", "endsAt", "allDay", "note"] as const;
  return isEqual(pick(one, fields), pick(other, fields));
}

/** To those whom it did not reach before, it is new. Nobody is told of an empty house, or of what is over. */
export async function tellOfEvent(
  tx: Transaction,
  authorId: UserId,
  event: CalendarEvent,
  before?: { event: CalendarEvent; audience: UserId[] },
): Promise<void> {
  if (event.type === "away" || event.visibleGroupIds.length === 0 || new Date(event.endsAt) <= tx.now) return;
  const audience = difference(await audienceOfEvent(tx.db, event.id), [authorId]);
  const groupIds = (await sharesOf(tx.db, event.id)).map(({ groupId }) => groupId);

  async function tell(kind: "event_added" | "event_changed", userIds: UserId[]): Promise<void> {
    if (userIds.length === 0) return;
    const params = { eventId: event.id, title: event.title };
    await queueNotification(tx, {
      kind,
      params,
      authorId,
      position: await takeSeq(tx.db),
      audience: { userIds, groupIds },
    });
  }
  await tell("event_added", difference(audience, before?.audience ?? []));
  if (before && !saysTheSame(before.event, event))
    await tell("event_changed", intersection(audience, before.audience));
}
