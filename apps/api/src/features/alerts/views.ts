import type { Alert, AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, exists, not, or, type SQL, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { missing, forbidden, type HttpError } from "#platform/errors";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "#features/groups/tables";
import { users } from "#features/accounts/tables";
import { hasBlocked } from "#features/blocks/conditions";
import { entriesOf, hearsSender, reaches, stillOpen, visibleTo } from "./audience";
import { alertClosures, alertResponses, alerts } from "./tables";
import { loadHiddenResponses, withoutResponses } from "./hidden-responses";
import { detailColumns, presentAlert, presentResponse } from "./present";

// An alert as one person may see it.

/** The sender's place on the roster of an alerted group that the viewer coordinates. */
function rosterPlaceFor(viewerId: UserId): SQL<string | null> {
  return sql`case when ${alerts.outcome} is null and not ${alerts.drill} and not ${alerts.awayFromHome}
    and ${alerts.senderId} <> ${viewerId} then (
      select sender.address_label from ${feedEntries}
      join ${memberships} viewer on viewer.group_id = ${feedEntries.groupId} and viewer.user_id = ${viewerId}
      join ${memberships} sender on sender.group_id = ${feedEntries.groupId} and sender.user_id = ${alerts.senderId}
      where ${entriesOf(alerts.id)} and viewer.role = 'coordinator' and sender.address_label is not null
      order by length(sender.address_label) desc, sender.group_id limit 1
    ) end`;
}

function alertsSeenBy(db: Db, viewerId: UserId, alertIds: AlertId[]) {
  return db
    .select({
      ...detailColumns,
      response: alertResponses,
      rosterPlace: rosterPlaceFor(viewerId),
      hearsSender: sql<boolean>`${reaches(db, viewerId, alerts.id, hearsSender())}`,
      isOpenForThem: sql<boolean>`${reaches(db, viewerId, alerts.id, stillOpen(db))}`,
    })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.senderId))
    .leftJoin(alertResponses, and(eq(alertResponses.alertId, alerts.id), eq(alertResponses.userId, viewerId)))
    .where(and(amongIds(alerts.id, alertIds), visibleTo(db, viewerId)))
    .orderBy(desc(alerts.seq));
}

function closuresSeenBy(db: Db, viewerId: UserId, alertIds: AlertId[]) {
  const isTheirGroup: SQL = exists(
    db
      .select({ one: sql`1` })
      .from(memberships)
      .where(and(eq(memberships.groupId, alertClosures.groupId), eq(memberships.userId, viewerId))),
  );
  return db
    .select({ closure: alertClosures, byName: users.displayName })
    .from(alertClosures)
    .innerJoin(alerts, eq(alerts.id, alertClosures.alertId))
    .leftJoin(users, eq(users.id, alertClosures.closedBy))
    .where(and(amongIds(alertClosures.alertId, alertIds), or(eq(alerts.senderId, viewerId), isTheirGroup)));
}

/** The sender may go on changing these for another group, so one that is cut off no longer reads them. */
const hiddenWhenCutOff = {
  lat: null,
  lng: null,
  accuracyM: null,
  locatedAt: null,
  homeAddress: null,
  door: null,
  awayFromHome: false,
  place: "",
  note: "",
  lastChange: null,
} satisfies Partial<Alert>;

/** Those of the alerts that this person may see, newest first. */
export async function viewAlerts(db: Db, userId: UserId, alertIds: AlertId[]): Promise<AlertView[]> {
  if (alertIds.length === 0) return [];
  const found = await alertsSeenBy(db, userId, alertIds);
  const closures = await closuresSeenBy(db, userId, alertIds);
  const seenIds = found.filter(({ row }) => row.seenCount > 0).map(({ row }) => row.id);
  const hidden = await loadHiddenResponses(db, seenIds, userId);

  return found.map((details) => ({
    ...withoutResponses(presentAlert(details), hidden),
    ...(details.row.senderId !== userId && !details.hearsSender && hiddenWhenCutOff),
    myResponse: presentResponse(details.response),
    closedForMe: details.row.senderId !== userId && !details.isOpenForThem,
    rosterPlace: details.rosterPlace ?? undefined,
    closures: closures
      .filter(({ closure }) => closure.alertId === details.row.id)
      .map(({ closure: { groupId, reason, closedAt }, byName }) => ({
        groupId,
        reason,
        byName: shownName(byName),
        closedAt: closedAt.toISOString(),
      })),
  }));
}

/** The error for someone who may not see the alert. Across a block, it looks as if it had been deleted. */
export async function notAlerted(db: Db, userId: UserId, alertId: AlertId): Promise<HttpError> {
  const isThere = and(eq(alerts.id, alertId), not(hasBlocked(alerts.senderId, userId)));
  if ((await db.$count(alerts, isThere)) === 0) return missing();
  return forbidden("not_alerted", t("This alert was not sent to you, or you are no longer in its group."));
}

export async function viewAlert(db: Db, userId: UserId, alertId: AlertId): Promise<AlertView> {
  const [view] = await viewAlerts(db, userId, [alertId]);
  if (view) return view;
  throw await notAlerted(db, userId, alertId);
}
