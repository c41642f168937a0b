import type { AlertId } from "@watch/shared/contracts/ids";
import type { AlertChannel } from "@watch/shared/contracts/reach";
import { and, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { alertMessages } from "#features/notifications/tables";
import { alertResponses } from "./tables";

/** Whether they were sent a text or, failing that, a mail. */
export function sentBy(alertId: AlertId, userId: SQLWrapper): SQL<AlertChannel | null> {
  const sent = and(eq(alertMessages.alertId, alertId), eq(alertMessages.userId, userId), alertMessages.sent);
  return sql`(select channel from ${alertMessages} where ${sent} order by channel = 'mail' limit 1)`;
}

/** The channel that their first response came through or, where that is not known, what they were sent. */
export function reachedBy(alertId: AlertId, userId: SQLWrapper): SQL<AlertChannel | null> {
  const theirs = and(eq(alertResponses.alertId, alertId), eq(alertResponses.userId, userId));
  return sql`coalesce((select channel from ${alertResponses} where ${theirs}), ${sentBy(alertId, userId)})`;
}
