import type { CalendarEvent, EventQuery } from "@watch/shared/contracts/events";
import { id, instant } from "@watch/shared/contracts/fields";
import type { Page } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, gt, lt, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { amongIds } from "../db/columns";
import type { Db } from "../db/database";
import { readCursor, toPage } from "../db/paging";
import { missing } from "../errors";
import { haveGroupInCommon, toNamedPerson } from "../groups/sharing";
import { memberships } from "../groups/tables";
import { users } from "../people/tables";
import { eventGroups, eventPeople, events } from "./tables";

const eventCursor = z.tuple([instant, id]);

/** A group sees an event while its owner is a member, and a chosen person while they share a group. */
function visibleTo(userId: string): SQL {
  return sql`${events.id} in (
    select id from ${events} where owner_id = ${userId}
    union all
    select shared.id from ${memberships} viewer
      join ${eventGroups} share on share.group_id = viewer.group_id
      join ${events} shared on shared.id = share.event_id
      join ${memberships} owner on owner.group_id = share.group_id and owner.user_id = shared.owner_id
    where viewer.user_id = ${userId} and (share.audience_mark is null or viewer.joined_mark < share.audience_mark)
    union all
    select shared.id from ${eventPeople} share join ${events} shared on shared.id = share.event_id
    where share.user_id = ${userId} and ${haveGroupInCommon(userId, sql`shared.owner_id`)}
  )`;
}

async function findEvents(
  db: Db,
  userId: string,
  where: SQL | undefined,
  limit: number,
): Promise<CalendarEvent[]> {
  const rows = await db
    .select({ event: events, ownerName: users.displayName })
    .from(events)
    .innerJoin(users, eq(users.id, events.ownerId))
    .where(and(visibleTo(userId), where))
    .orderBy(events.startsAt, events.id)
    .limit(limit);
  const eventIds = rows.map(({ event }) => event.id);

  const groupShares = await db
    .select({ eventId: eventGroups.eventId, groupId: eventGroups.groupId })
    .from(eventGroups)
    .innerJoin(memberships, and(eq(memberships.groupId, eventGroups.groupId), eq(memberships.userId, userId)))
    .where(amongIds(eventGroups.eventId, eventIds))
    .orderBy(memberships.joinedMark);
  const personShares = await db
    .select({ eventId: events.id, userId: users.id, displayName: users.displayName })
    .from(eventPeople)
    .innerJoin(events, eq(events.id, eventPeople.eventId))
    .innerJoin(users, eq(users.id, eventPeople.userId))
    .where(
      and(
        amongIds(eventPeople.eventId, eventIds),
        or(eq(events.ownerId, userId), eq(users.id, userId)),
        haveGroupInCommon(events.ownerId, users.id),
      ),
    )
    .orderBy(users.displayName);
  const groupsByEvent = Map.groupBy(groupShares, ({ eventId }) => eventId);
  const peopleByEvent = Map.groupBy(personShares, ({ eventId }) => eventId);

  return rows.map(({ event, ownerName }) => {
    const people = peopleByEvent.get(event.id) ?? [];
    return {
      ...event,
      ownerName: shownName(ownerName),
      startsAt: event.startsAt.toISOString(),
      endsAt: event.endsAt.toISOString(),
      visibleGroupIds: (groupsByEvent.get(event.id) ?? []).map(({ groupId }) => groupId),
      visibleUserIds: people.map((person) => person.userId),
      visiblePeople: people.map(toNamedPerson),
    };
  });
}

export async function listEvents(db: Db, userId: string, query: EventQuery): Promise<Page<CalendarEvent>> {
  const { from, to, cursor, limit } = query;
  const after = readCursor(eventCursor, cursor);
  const where = and(
    from === undefined ? undefined : gt(events.endsAt, new Date(from)),
    to === undefined ? undefined : lt(events.startsAt, new Date(to)),
    after && sql`(${events.startsAt}, ${events.id}) > (${after[0]}, ${after[1]})`,
  );
  return toPage(await findEvents(db, userId, where, limit + 1), limit, (event) => [event.startsAt, event.id]);
}

export async function readEvent(db: Db, userId: string, eventId: string): Promise<CalendarEvent> {
  const [event] = await findEvents(db, userId, eq(events.id, eventId), 1);
  if (!event) throw missing("event");
  return event;
}
