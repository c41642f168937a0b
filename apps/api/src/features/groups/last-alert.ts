import type { LastReach } from "@watch/shared/contracts/group-admin";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import { alertMails, alertResponses, alerts } from "#features/alerts/tables";
import type { Db } from "#platform/db/database";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "./tables";

interface LastAlert {
  id: string;
  senderId: UserId | null;
  drill: boolean;
  createdAt: Date;
  audienceSeq: number | null;
}

export async function lastAlertIn(db: Db, groupId: GroupId, only?: SQL): Promise<LastAlert | undefined> {
  const { id, senderId, drill, createdAt } = alerts;
  const [alert] = await db
    .select({ id, senderId, drill, createdAt, audienceSeq: feedEntries.audienceSeq })
    .from(feedEntries)
    .innerJoin(alerts, eq(alerts.id, feedEntries.itemId))
    .where(and(eq(feedEntries.groupId, groupId), eq(feedEntries.type, "alert"), only))
    .orderBy(desc(feedEntries.seq))
    .limit(1);
  return alert;
}

/** A column for a query over `memberships`. Any response means that their app got the alert. */
export function reachOf(alert: LastAlert | undefined): SQL<LastReach> {
  if (!alert) return sql`'untested'`;
  return sql`case
    when ${memberships.userId} = ${alert.senderId} or ${memberships.joinedSeq} >= ${alert.audienceSeq} then 'untested'
    when exists (select from ${alertResponses} where alert_id = ${alert.id} and user_id = ${memberships.userId}) then 'app'
    when exists (select from ${alertMails} where alert_id = ${alert.id} and user_id = ${memberships.userId} and sent) then 'mail'
    else 'missed' end`;
}
