import type { Alert, AlertResponse, Responder } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import { sizes } from "@watch/shared/limits";
import { shownName } from "@watch/shared/rules/names";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { feedEntries } from "#features/feed/tables";
import { users } from "#features/accounts/tables";
import { entriesOf } from "./audience";
import { alertResponses, type AlertRow, alerts } from "./tables";

type StoredResponse = typeof alertResponses.$inferSelect;

export function presentResponse(stored: StoredResponse | null | undefined): AlertResponse {
  return {
    delivered: Boolean(stored),
    seen: stored?.seen ?? false,
    answer: stored?.answer ?? null,
    called112: stored?.called112 ?? false,
    ...(stored?.newsRevision && { news: { revision: stored.newsRevision, seen: stored.newsSeen } }),
  };
}

interface AlertDetails {
  row: AlertRow;
  senderName: string | null;
  groupIds: GroupId[];
  heldGroupIds?: GroupId[];
  anotherIsActive?: boolean;
  helpers: Omit<Responder, "delivered">[];
}

export function presentAlert({
  row,
  senderName,
  groupIds,
  heldGroupIds = [],
  anotherIsActive = false,
  helpers,
}: AlertDetails): Alert {
  return {
    id: row.id,
    senderId: row.senderId,
    senderName: shownName(senderName),
    groupIds,
    heldGroupIds,
    kind: row.kind,
    drill: row.drill,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    locatedAt: row.locatedAt?.toISOString() ?? null,
    homeAddress: row.awayFromHome ? null : row.homeAddress,
    door: row.awayFromHome ? null : row.door,
    awayFromHome: row.awayFromHome,
    awayStated: row.awayStated,
    place: row.place,
    cannotTalk: row.cannotTalk,
    senderCall: row.senderCall,
    note: row.note,
    status: row.outcome ? "resolved" : "active",
    outcome: row.outcome,
    anotherIsActive,
    raisedAt: row.raisedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    reopenedAt: row.reopenedAt?.toISOString() ?? null,
    repeatCount: row.repeatCount,
    reopenedAfterEnd: row.reopenedAfterEnd,
    lastChange: row.changed && row.changedAt && { what: row.changed, at: row.changedAt.toISOString() },
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
    revision: row.revision,
    reach: {
      members: row.memberCount,
      delivered: row.deliveredCount,
      seen: row.seenCount,
      coming: row.comingCount,
    },
    cannotHelpCount: row.cannotHelpCount,
    called112Count: row.called112Count,
    helpers: helpers.map((helper) => ({
      ...helper,
      delivered: true,
      displayName: shownName(helper.displayName),
    })),
  };
}

/** Real alerts that ended after this time or in the 12 hours before it. Neighbours could take them for the same emergency. */
export function endedCloseTo(time: SQL): SQL {
  return sql`not ${alerts.drill} and ${alerts.resolvedAt} > ${time} - interval '12 hours'`;
}

export const detailColumns = {
  row: alerts,
  senderName: users.displayName,
  groupIds: sql<GroupId[]>`array(
    select ${feedEntries.groupId} from ${feedEntries} where ${entriesOf(alerts.id)}
    order by ${feedEntries.audienceSeq}, ${feedEntries.groupId})::text[]`,
  heldGroupIds: sql<GroupId[]>`array(
    select ${feedEntries.groupId} from ${feedEntries}
    where ${entriesOf(alerts.id)} and ${feedEntries.heldSince} is not null)::text[]`,
  anotherIsActive: sql<boolean>`${alerts.outcome} is not null and exists (
    select from ${alerts} other
    where other.sender_id = ${alerts.senderId} and other.outcome is null and not other.drill
      and ${endedCloseTo(sql`other.created_at`)})`,
  helpers: sql<AlertDetails["helpers"]>`to_json(array(
    select json_build_object('userId', helper.id, 'displayName', helper.display_name,
      'seen', true, 'answer', help.answer, 'called112', help.called_112)
    from (
      select * from ${alertResponses}
      where alert_id = ${alerts.id} and (called_112 or answer in ('coming', 'watching'))
      order by called_112 desc, answer, responded_at, user_id limit ${sizes.alertHelpersNamed}
    ) help join ${users} helper on helper.id = help.user_id
    order by help.called_112 desc, help.answer, help.responded_at, help.user_id))`,
};

export function loadAlertRow(db: Db, alertId: AlertId): Promise<AlertRow> {
  return db.select().from(alerts).where(eq(alerts.id, alertId)).then(onlyRow);
}

/** The alert as it is emitted to everyone, without any one viewer's response or closures. */
export async function loadAlert(db: Db, alertId: AlertId): Promise<Alert> {
  const details = await db
    .select(detailColumns)
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.senderId))
    .where(eq(alerts.id, alertId));
  return presentAlert(onlyRow(details));
}
