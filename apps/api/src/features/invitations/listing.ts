import type { GroupId, InvitationId, UserId } from "@watch/shared/contracts/ids";
import {
  type Invitation,
  type InvitationCounts,
  type InvitationFilter,
  type InvitationQuery,
  type InvitationStatus,
  invitationStatus,
} from "@watch/shared/contracts/invitations";
import type { Page } from "@watch/shared/contracts/page";
import { canonicalEmail } from "@watch/shared/contracts/email";
import { searchKey } from "@watch/shared/rules/search";
import { and, count, eq, gt, isNull, ne, or, type SQL, sql } from "drizzle-orm";
import { firstRows, mapPage, seqAfter, toPage } from "#platform/db/paging";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { personBy } from "#features/accounts/person";
import { viewGroup } from "#features/groups/gate";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { memberships } from "#features/groups/tables";
import { isResidentOnPaper, statusAt } from "./status";
import { type InvitationRow, invitations } from "./tables";

function selectInvitations(db: Db, now: Date) {
  const sender = personBy(db, invitations.sentBy);
  return db
    .select({ row: invitations, status: statusAt(now), senderName: sender.displayName })
    .from(invitations)
    .leftJoinLateral(sender, sql`true`);
}

function presentInvitation(
  { row, status, senderName }: { row: InvitationRow; status: InvitationStatus; senderName: string | null },
  viewerId: UserId,
): Invitation {
  return {
    ...row,
    status,
    senderName,
    number: row.position,
    email: row.invitedBy === viewerId ? row.email : null,
    byMail: row.mailings > 0,
    code: ["accepted", "expired", "revoked"].includes(status) ? null : row.code,
    expiresAt: row.expiresAt.toISOString(),
  };
}

export async function readInvitation(
  { db, now }: Transaction,
  viewerId: UserId,
  id: InvitationId,
): Promise<Invitation> {
  return presentInvitation(
    await selectInvitations(db, now).where(eq(invitations.id, id)).then(onlyRow),
    viewerId,
  );
}

/** An invitation stays open for someone who joined before it, or under another e-mail address. */
function namesNoMemberOf(groupId: GroupId): SQL {
  return sql`coalesce(${invitations.searchText}, '') not in (
    select name_search || ' ' || address_search from ${memberships} where group_id = ${groupId})`;
}

function hasStatus(filter: InvitationFilter, groupId: GroupId, now: Date): SQL | undefined {
  if (filter === "residents") return and(isResidentOnPaper, namesNoMemberOf(groupId));
  if (filter === "unaccepted") return ne(invitations.state, "accepted");
  // The state is named too, because it is in an index.
  return and(eq(statusAt(now), filter), filter === "expired" ? undefined : eq(invitations.state, filter));
}

/** A search must not find an e-mail address that the viewer may not see. */
function matches(search: string, viewerId: UserId): SQL | undefined {
  return or(
    sql`strpos(${invitations.searchText}, ${searchKey(search)}) > 0`,
    and(
      eq(invitations.invitedBy, viewerId),
      sql`strpos(${invitations.email}, ${canonicalEmail(search)}) > 0`,
    ),
  );
}

export async function listInvitations(
  { db, clock }: Runtime,
  userId: UserId,
  groupId: GroupId,
  { cursor, limit, status, search, sectionId }: InvitationQuery,
): Promise<Page<Invitation>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const now = clock.now();
  const found = await selectInvitations(db, now)
    .where(
      and(
        eq(invitations.groupId, groupId),
        gt(invitations.position, seqAfter(cursor)),
        status && hasStatus(status, groupId, now),
        sectionId &&
          (sectionId === "none" ? isNull(invitations.sectionId) : eq(invitations.sectionId, sectionId)),
        search ? matches(search, userId) : undefined,
      ),
    )
    .orderBy(invitations.position)
    .limit(firstRows(limit + 1));
  return mapPage(
    toPage(found, limit, ({ row }) => row.position),
    (item) => presentInvitation(item, userId),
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
