import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, seqAfter, toPage } from "#platform/db/paging";
import { missing } from "#platform/errors";
import type { Transaction } from "#platform/transaction";
import type { Hooks, Runtime } from "#platform/runtime";
import { isCoordinator } from "./audience";
import { groupError } from "./gate";
import { groups, joinRequests, memberships } from "./tables";

const waitingCount = sql`(select count(*) from ${joinRequests}
  where ${isCoordinator} and ${joinRequests.groupId} = ${groups.id} and not ${joinRequests.declined})`.mapWith(
  Number,
);

function selectGroups(db: Db, hooks: Hooks, userId: UserId, which: SQL) {
  return db
    .select({
      group: groups,
      membership: memberships,
      pin: hooks.groups.pinnedNotice.shown,
      unread: hooks.groups.unreadCounts,
      waitingCount,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), which));
}

type SelectedGroup = Awaited<ReturnType<typeof selectGroups>>[number];

function presentGroup({ group, membership, pin, ...counts }: SelectedGroup): Group {
  const { inviteCode, ...shared } = group;
  const { role, addressLabel } = membership;
  return {
    ...shared,
    role,
    addressLabel,
    pausedUntil: membership.pausedUntil?.toISOString() ?? null,
    alertsToCoordinators: membership.alertsToCoordinators,
    unread: counts.unread,
    pinnedNotice: pin?.text ?? null,
    pin: pin && {
      ...pin,
      authorName: shownName(pin.authorName),
      pinnedAt: new Date(pin.pinnedAt).toISOString(),
    },
    createdAt: group.createdAt.toISOString(),
    ...(role === "coordinator" && { inviteCode, waitingCount: counts.waitingCount }),
  };
}

export async function listGroups(
  { db, hooks }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<Group>> {
  const rows = await selectGroups(db, hooks, userId, gt(memberships.joinedSeq, seqAfter(cursor)))
    .orderBy(memberships.joinedSeq)
    .limit(firstRows(limit + 1));
  return mapPage(
    toPage(rows, limit, ({ membership }) => membership.joinedSeq),
    presentGroup,
  );
}

export async function readGroup(
  { db, hooks }: { db: Db; hooks: Hooks },
  userId: UserId,
  groupId: GroupId,
): Promise<Group> {
  const [row] = await selectGroups(db, hooks, userId, eq(memberships.groupId, groupId));
  if (row) return presentGroup(row);
  throw (await db.$count(groups, eq(groups.id, groupId))) > 0 ? groupError("not_member") : missing();
}

/** The group as the transaction has left it. */
export function readGroupIn({ db, runtime }: Transaction, userId: UserId, groupId: GroupId): Promise<Group> {
  return readGroup({ db, hooks: runtime.hooks }, userId, groupId);
}
