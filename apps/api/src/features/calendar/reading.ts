import type { CalendarEvent, EventQuery } from "@watch/shared/contracts/calendar";
import { instant } from "@watch/shared/contracts/fields";
import { anyId } from "@watch/shared/contracts/ids";
import type { EventId, GroupId, SectionId, UserId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";
import { findsAny } from "#platform/db/lookup";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, readCursor, toPage } from "#platform/db/paging";
import { missing } from "#platform/errors";
import { isCoordinator, isInSections } from "#features/groups/audience";
import { haveGroupInCommon, toNamedPerson } from "#features/groups/sharing";
import { memberships } from "#features/groups/tables";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { notBlocked } from "#features/blocks/conditions";
import { eventGroups, eventPeople, events } from "./tables";

const eventCursor = z.tuple([instant, anyId]);

/**
 * A group sees an away event while its owner is a member, and a chosen person any event while they share a group.
 * Coordinators see the events of every section, other than away events.
 */
function isVisibleTo(viewerId: UserId | SQLWrapper): SQL {
  return sql`${notBlocked(events.ownerId, viewerId)} and (${events.ownerId} = ${viewerId} and not ${events.ownerLeft}
    or exists (
      select from ${eventGroups} share join ${memberships} using (group_id)
      where share.event_id = ${events.id} and ${memberships.userId} = ${viewerId}
        and (share.audience_seq is null or ${memberships.joinedSeq} < share.audience_seq)
        and (${isInSections(sql`share.section_ids`)} or ${isCoordinator} and ${events.type} <> 'away')
        and (${events.ownerLeft} or exists (
          select from ${memberships} owner where owner.group_id = share.group_id and owner.user_id = ${events.ownerId})))
    or exists (
      select from ${eventPeople} share
      where share.event_id = ${events.id} and share.user_id = ${viewerId} and ${haveGroupInCommon(viewerId, events.ownerId)}))`;
}

export function seesEvent(userId: SQLWrapper, eventId: EventId | SQLWrapper): SQL {
  return findsAny(sql`${events} where ${events.id} = ${eventId} and ${isVisibleTo(userId)}`);
}

function sectionIdsShownTo(viewerId: UserId): SQL<SectionId[]> {
  return sql`to_json(array(
    select unnest(section_ids) from ${eventGroups} join ${memberships} using (group_id)
    where event_id = ${events.id} and user_id = ${viewerId}))`;
}

const editorName = sql<
  string | null
>`(select display_name from ${users} editor where editor.id = ${events.editorId})`;

function groupIdsShownTo(viewerId: UserId): SQL<GroupId[]> {
  return sql`to_json(array(
    select group_id from ${eventGroups} join ${memberships} using (group_id)
    where event_id = ${events.id} and user_id = ${viewerId} order by joined_seq))`;
}

/** The owner sees everyone whom they chose. Anyone else sees only themselves. */
function peopleShownTo(viewerId: UserId): SQL<NamedPerson[]> {
  return sql`to_json(array(
    select json_build_object('userId', chosen.id, 'displayName', chosen.display_name)
    from ${eventPeople} join ${users} chosen on chosen.id = user_id
    where event_id = ${events.id} and ${viewerId} in (${events.ownerId}, chosen.id)
      and ${haveGroupInCommon(events.ownerId, sql`chosen.id`)}
    order by chosen.display_name))`;
}

function selectEvent(db: Db, viewerId: UserId, eventId: EventId | SQLWrapper) {
  return db
    .select({
      ...getTableColumns(events),
      ownerName: users.displayName,
      visibleGroupIds: groupIdsShownTo(viewerId).as("visible_group_ids"),
      sectionIds: sectionIdsShownTo(viewerId).as("section_ids"),
      editorName: editorName.as("editor_name"),
      people: peopleShownTo(viewerId).as("people"),
    })
    .from(events)
    .leftJoin(users, eq(users.id, events.ownerId))
    .where(and(eq(events.id, eventId), isVisibleTo(viewerId)))
    .limit(1);
}

/** The period's events that might be visible, in order. The full rule is then checked only until the page is full. */
function candidatesFor(viewerId: UserId, { from, to, cursor }: EventQuery): SQL {
  const after = readCursor(eventCursor, cursor);
  const inPeriod = and(
    from ? sql`ends_at > ${new Date(from)}` : undefined,
    to ? sql`starts_at < ${new Date(to)}` : undefined,
    after && sql`(starts_at, id) > (${new Date(after[0])}, ${after[1]})`,
  );
  return sql`(
    select distinct starts_at, id from (
      select id, starts_at, ends_at from ${events} where owner_id = ${viewerId}
      union all
      select event_id, starts_at, ends_at from ${memberships} join ${eventGroups} using (group_id) where user_id = ${viewerId}
      union all
      select id, starts_at, ends_at from ${eventPeople} join ${events} on id = event_id where user_id = ${viewerId}
    ) shared
    where ${inPeriod ?? sql`true`}
    order by starts_at, id
  ) candidate`;
}

function presentEvent({ people, ...event }: Awaited<ReturnType<typeof selectEvent>>[number]): CalendarEvent {
  return {
    ...event,
    ownerId: event.ownerLeft ? null : event.ownerId,
    ownerName: shownName(event.ownerLeft ? null : event.ownerName),
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
    visibleUserIds: people.map((person) => person.userId),
    visiblePeople: people.map(toNamedPerson),
  };
}

export async function listEvents(
  { db }: Runtime,
  userId: UserId,
  query: EventQuery,
): Promise<Page<CalendarEvent>> {
  const { limit } = query;
  const rows = await db
    .select()
    .from(candidatesFor(userId, query))
    .crossJoinLateral(selectEvent(db, userId, sql`candidate.id`).as("event"))
    .orderBy(sql`candidate.starts_at, candidate.id`)
    .limit(firstRows(limit + 1));
  return mapPage(
    toPage(rows, limit, ({ event }) => [event.startsAt, event.id]),
    ({ event }) => presentEvent(event),
  );
}

export async function readEvent(
  { db }: { db: Db },
  userId: UserId,
  eventId: EventId,
): Promise<CalendarEvent> {
  const [event] = await selectEvent(db, userId, eventId);
  if (!event) throw missing();
  return presentEvent(event);
}
