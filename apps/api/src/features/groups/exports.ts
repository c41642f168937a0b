import type { GroupRole } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { shownName } from "@watch/shared/rules/names";
import { eq } from "drizzle-orm";
import Papa from "papaparse";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { users } from "#features/accounts/tables";
import { logAdminAction } from "./admin-log";
import { viewGroup } from "./gate";
import { readersOrder } from "./roster-keys";
import { memberships, sections } from "./tables";

const columnsOf = {
  "members.csv": ["Name", "Joined"],
  "roster.csv": ["Name", "Address", "Section", "Role", "Joined"],
};
const roleNames: Record<GroupRole, string> = { coordinator: "Coordinator", member: "Member" };

export async function exportMembers(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  timeZone: string,
  file: keyof typeof columnsOf,
): Promise<Response> {
  const everyone = await inTransaction(runtime, async (tx) => {
    await viewGroup(tx.db, userId, groupId, "readAdmin");
    await logAdminAction(tx, groupId, userId, "exported");
    const { addressLabel, role, joinedAt } = memberships;
    return tx.db
      .select({ displayName: users.displayName, addressLabel, section: sections.name, role, joinedAt })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .leftJoin(sections, eq(sections.id, memberships.sectionId))
      .where(eq(memberships.groupId, groupId))
      .orderBy(memberships[readersOrder()], memberships.addressOrder, memberships.userId);
  });
  // Swedish dates are year-month-day, which Excel reads in every language.
  const day = new Intl.DateTimeFormat("sv-SE", { timeZone });
  const rows = everyone.map((member) => ({
    Name: shownName(member.displayName),
    Address: member.addressLabel,
    Section: member.section,
    Role: roleNames[member.role],
    Joined: day.format(member.joinedAt),
  }));
  const csv = Papa.unparse(rows, {
    columns: columnsOf[file],
    escapeFormulae: true,
    // Where Excel splits on semicolons, what follows one in an unquoted name would be a cell of its own.
    quotes: (cell: string) => cell.includes(";"),
  });
  return new Response(`${Papa.BYTE_ORDER_MARK}${csv}`, {
    headers: {
      "content-type": "text/csv; charset=utf-8",
      "content-disposition": `attachment; filename="${file}"`,
      "cache-control": "no-store",
    },
  });
}
