import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { and, desc, eq, inArray, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "#features/accounts/tables";
import { feedEntries } from "#features/feed/tables";
import { groups, memberships } from "#features/groups/tables";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import type { Priority } from "#platform/outbox/priorities";
import { entriesOf } from "./audience";
import { alerts } from "./tables";

// Whose mail and texts go first, since a modem sends only a few a minute.

const sender = alias(users, "sender");

function degreesOf(home: SQLWrapper, axis: "lat" | "lng"): SQL {
  return sql`(${home}->>${axis}::text)::float8`;
}

/** Without a position, the alert is taken to be at its sender's home. Homes with no position come last. */
export async function sortByNeed(db: Db, alertId: AlertId, userIds: UserId[]): Promise<UserId[]> {
  const apart = (axis: "lat" | "lng"): SQL =>
    sql`(${degreesOf(users.home, axis)} - coalesce(${alerts[axis]}, ${degreesOf(sender.home, axis)}))`;
  const coordinators = db
    .select({ id: memberships.userId })
    .from(feedEntries)
    .innerJoin(memberships, eq(memberships.groupId, feedEntries.groupId))
    .where(and(entriesOf(alertId), eq(memberships.role, "coordinator")));
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(alerts, eq(alerts.id, alertId))
    .leftJoin(sender, eq(sender.id, alerts.senderId))
    .where(amongIds(users.id, userIds))
    .orderBy(
      desc(inArray(users.id, coordinators)),
      sql`${apart("lat")} ^ 2 + (${apart("lng")} * cosd(${degreesOf(users.home, "lat")})) ^ 2`,
    );
  return rows.map(({ id }) => id);
}

export async function priorityOf(db: Db, alertId: AlertId): Promise<Priority> {
  const rows = await db
    .select({ drill: alerts.drill, established: groups.established })
    .from(feedEntries)
    .innerJoin(alerts, eq(alerts.id, feedEntries.itemId))
    .innerJoin(groups, eq(groups.id, feedEntries.groupId))
    .where(entriesOf(alertId));
  if (rows.some(({ drill }) => drill)) return "bulk";
  return rows.some(({ established }) => established) ? "alert" : "newGroupAlert";
}
