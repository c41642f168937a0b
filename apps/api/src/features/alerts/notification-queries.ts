import { alertKind } from "@watch/shared/contracts/alerts";
import { needsSilence } from "@watch/shared/rules/alert-words";
import { and, eq, inArray, not, sql } from "drizzle-orm";
import type { AlertQueries } from "#features/notifications/hooks";
import { audienceOf, isActive, reaches, stillOpen } from "./audience";
import { whereaboutsOf } from "./door";
import { priorityOf, sortByNeed } from "./message-order";
import { notificationAbout } from "./notify";
import { loadAlert, loadAlertRow } from "./present";
import { alertResponses, alerts } from "./tables";
import { showSent } from "./live-results";

const silentKinds = alertKind.options.filter(needsSilence);

export const alertQueries: AlertQueries = {
  // Someone whose first group closed the alert is first reached by the next group that is added.
  listAudience: async (db, { alertId, firstReachedAt }) =>
    audienceOf(
      db,
      await loadAlertRow(db, alertId),
      firstReachedAt ? { firstReachedAt, through: stillOpen(db) } : {},
    ),
  describe: async (db, alertId) => {
    const alert = await loadAlert(db, alertId);
    return { ...notificationAbout(alert), whereabouts: await whereaboutsOf(db, alert) };
  },
  sortByNeed,
  priorityOf,
  showSent,
  reaches: (db, userId, alertId) => reaches(db, userId, alertId),
  isOpenFor: (db, userId, alertId) => reaches(db, userId, alertId, stillOpen(db)),
  // Any response at all confirms delivery.
  hasConfirmed: (userId, alertId, status) =>
    sql`exists (select from ${alertResponses} where ${and(
      eq(alertResponses.alertId, alertId),
      eq(alertResponses.userId, userId),
      status === "seen" ? eq(alertResponses.seen, true) : undefined,
    )})`,
  mayBeHiding: (userId) =>
    sql`exists (select from ${alerts} where ${and(
      eq(alerts.senderId, userId),
      isActive,
      not(alerts.drill),
      inArray(alerts.kind, silentKinds),
    )})`,
};
