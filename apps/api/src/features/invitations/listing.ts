import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import {
  type Invitation,
  type InvitationCounts,
  type InvitationFilter,
  type InvitationQuery,
  type InvitationStatus,
  invitationStatus,
} from "@watch/shared/contracts/invitations";
import type { Page } from "@watch/shared/contracts/page";
import { searchKey } from "@watch/shared/rules/search";
import { and, count, eq, gt, ne, or, type SQL, sql } from "drizzle-orm";
import { mapPage, seqAfter, toPage } from "#platform/db/paging";
import { viewGroup } from "#features/groups/gate";
import type { Runtime } from "#platform/runtime";
import { statusAt } from "./status";
import { type InvitationRow, invitations } from "./tables";

export function presentInvitation(
  row: InvitationRow,
  status: InvitationStatus,
  viewerId: UserId,
): Invitation {
  return {
    ...row,
    status,
    email: row.invitedBy === viewerId ? row.email : null,
    byMail: row.mailings > 0,
    code: ["accepted", "expired", "revoked"].includes(status) ? null : row.code,
    expiresAt: row.expiresAt.toISOString(),
  };
}

function hasStatus(filter: InvitationFilter, now: Date): SQL {
  return filter === "unaccepted" ? ne(invitations.state, "accepted") : eq(statusAt(now), filter);
}

/** A search must not find an e-mail address that the viewer may not see. */
function matches(search: string, viewerId: UserId): SQL | undefined {
  return or(
    sql`strpos(${invitations.searchText}, ${searchKey(search)}) > 0`,
    and(eq(invitations.invitedBy, viewerId), sql`strpos(${invitations.email}, ${search.toLowerCase()}) > 0`),
  );
}

export async function listInvitations(
  { db, clock }: Runtime,
  userId: UserId,
  groupId: GroupId,
  { cursor, limit, status, search }: InvitationQuery,
): Promise<Page<Invitation>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const now = clock.now();
  const found = await db
    .select({ row: invitations, status: statusAt(now) })
    .from(invitations)
    .where(
      and(
        eq(invitations.groupId, groupId),
        gt(invitations.position, seqAfter(cursor)),
        status && hasStatus(status, now),
        search ? matches(search, userId) : undefined,
      ),
    )
    .orderBy(invitations.position)
    .limit(limit + 1);
  return mapPage(
    toPage(found, limit, ({ row }) => row.position),
    (item) => presentInvitation(item.row, item.status, userId),
  );
}

export async function countInvitations(
  { db, clock }: Runtime,
  userId: UserId,
  groupId: GroupId,
): Promise<InvitationCounts> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const rows = await db
    .select({ status: statusAt(clock.now()), total: count() })
    .from(invitations)
    .where(eq(invitations.groupId, groupId))
    .groupBy(sql`1`);
  const totals = invitationStatus.options.map((status) => [
    status,
    rows.find((row) => row.status === status)?.total ?? 0,
  ]);
  return Object.fromEntries(totals) as InvitationCounts;
}
