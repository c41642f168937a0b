import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, seqAfter, toPage } from "#platform/db/paging";
import { prepared, param } from "#platform/db/prepared";
import { missing } from "#platform/errors";
import { personBy } from "#features/accounts/person";
import type { Runtime } from "#platform/runtime";
import { isCoordinator } from "./audience";
import { groupError, type GroupAccess } from "./gate";
import { groups, joinRequests, memberships } from "./tables";
import { unreadCounts } from "./unread";

interface SeatView extends GroupAccess {
  pinAuthor: string | null;
  unread: Group["unread"];
  waitingCount: number;
}

const waitingCount = sql`(select count(*) from ${joinRequests}
  where ${isCoordinator} and ${joinRequests.groupId} = ${groups.id} and not ${joinRequests.declined})`.mapWith(
  Number,
);

function selectSeats(db: Db, which: SQL) {
  const pinner = personBy(db, groups.pinnedBy);
  return db
    .select({
      group: groups,
      membership: memberships,
      pinAuthor: pinner.displayName,
      unread: unreadCounts,
      waitingCount,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoinLateral(pinner, sql`true`)
    .where(and(eq(memberships.userId, param("userId")), which));
}

const seatsAfter = prepared("page of groups", (db) =>
  selectSeats(db, gt(memberships.joinedSeq, param("after")))
    .orderBy(memberships.joinedSeq)
    .limit(firstRows(param("rows"))),
);

const seatIn = prepared("one group", (db) => selectSeats(db, eq(memberships.groupId, param("groupId"))));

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
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<Group>> {
  const after = seqAfter(cursor);
  const accesses = await seatsAfter(db).execute({ userId, after, rows: limit + 1 });
  return mapPage(
    toPage(accesses, limit, (access) => access.membership.joinedSeq),
    presentGroup,
  );
}

export async function readGroup({ db }: { db: Db }, userId: UserId, groupId: GroupId): Promise<Group> {
  const [access] = await seatIn(db).execute({ userId, groupId });
  if (access) return presentGroup(access);
  throw (await db.$count(groups, eq(groups.id, groupId))) > 0 ? groupError("not_member") : missing("group");
}
