import type { Group } from "@watch/shared/contracts/groups";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { mapPage, markCursor, readCursor, toPage } from "../db/paging";
import { missing } from "../errors";
import { users } from "../people/tables";
import type { Runtime } from "../runtime";
import { isCoordinator } from "./audience";
import { groupRefusal, type Seat } from "./gate";
import { groups, joinRequests, memberships } from "./tables";
import { unreadCounts } from "./unread";

interface SeatView extends Seat {
  pinAuthor: string | null;
  unread: Group["unread"];
  waitingCount: number;
}

const waitingCount = sql`(select count(*) from ${joinRequests}
  where ${isCoordinator} and ${joinRequests.groupId} = ${groups.id} and not ${joinRequests.declined})`.mapWith(
  Number,
);

function selectSeats(db: Db, userId: string, which: SQL, limit: number): Promise<SeatView[]> {
  return db
    .select({
      group: groups,
      membership: memberships,
      pinAuthor: users.displayName,
      unread: unreadCounts,
      waitingCount,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(users, eq(users.id, groups.pinnedBy))
    .where(and(eq(memberships.userId, userId), which))
    .orderBy(memberships.joinedMark)
    .limit(limit);
}

function presentGroup({ group, membership, pinAuthor, ...counts }: SeatView): Group {
  const { inviteCode, pinId, pinnedAt, ...shared } = group;
  const { role, addressLabel, readPinId } = membership;
  return {
    ...shared,
    role,
    addressLabel,
    unread: counts.unread,
    pin:
      pinId && pinnedAt
        ? {
            id: pinId,
            authorName: shownName(pinAuthor),
            pinnedAt: pinnedAt.toISOString(),
            read: readPinId === pinId,
          }
        : null,
    createdAt: group.createdAt.toISOString(),
    ...(role === "coordinator" && { inviteCode, waitingCount: counts.waitingCount }),
  };
}

export async function listGroups(
  { db }: Runtime,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Group>> {
  const later = gt(memberships.joinedMark, readCursor(markCursor, cursor) ?? 0);
  const seats = await selectSeats(db, userId, later, limit + 1);
  return mapPage(
    toPage(seats, limit, (seat) => seat.membership.joinedMark),
    presentGroup,
  );
}

export async function readGroup({ db }: { db: Db }, userId: string, groupId: string): Promise<Group> {
  const [seat] = await selectSeats(db, userId, eq(memberships.groupId, groupId), 1);
  if (seat) return presentGroup(seat);
  throw (await db.$count(groups, eq(groups.id, groupId))) > 0 ? groupRefusal("not_member") : missing("group");
}
