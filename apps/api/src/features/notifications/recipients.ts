import type { UserId } from "@watch/shared/contracts/ids";
import { notificationFacts, type NotificationKind } from "@watch/shared/rules/notification-kinds";
import { inArray, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { uuidArray } from "#platform/db/columns";
import type { Runtime } from "#platform/runtime";
import { alertNotBlocked } from "#features/blocks/conditions";
import { type AuthoredData, groupIdsOf, type Notification } from "./notification";

type Source = Pick<Runtime, "db" | "hooks">;

/** The columns of a stored notification, or the same values of a queued one. */
type RuleInput = Record<"kind" | "subjectId" | "groupIds" | "audienceSeq", SQLWrapper> & {
  authorId: UserId | SQLWrapper | null;
};

/** The group's own business, which no block stops: its absence would give the block away. */
const groupBusiness: NotificationKind[] = [
  "member_joined",
  "join_requested",
  "member_renamed",
  "name_clash",
  "notice_pinned",
  "group_archived",
  "group_unarchived",
];

/** The one rule for who should still be told. Every channel asks it, at delivery and at replay. */
export function shouldBeTold(
  { db, hooks }: Source,
  userId: SQLWrapper,
  { kind, authorId, subjectId, groupIds, audienceSeq }: RuleInput,
): SQL {
  const { groups, alerts } = hooks.notifications;
  const passesBlocks = or(
    inArray(kind, groupBusiness),
    alertNotBlocked(authorId, userId, sql`starts_with(${kind}, 'alert_')`),
  );
  return sql`${passesBlocks} and case
    when ${kind} in ('alert_active', 'alert_changed', 'alert_reply') then ${alerts.isOpenFor(db, userId, subjectId)}
    when ${kind} = 'alert_ended' then ${alerts.reaches(db, userId, subjectId)}
    else cardinality(${groupIds}) = 0 or ${groups.isMemberSince(userId, groupIds, audienceSeq)} end`;
}

async function listAudience({ db, hooks }: Source, notification: Notification): Promise<UserId[]> {
  const { audience, authorId } = notification;
  if ("userIds" in audience) return audience.userIds;
  if ("alertId" in audience) return hooks.notifications.alerts.listAudience(db, audience);
  const { topic } = notificationFacts(notification);
  const memberIds = await hooks.notifications.groups.listMembers(db, audience, topic);
  return memberIds.filter((userId) => userId !== authorId);
}

/** Those of its audience who should be told now. */
export async function listRecipients(source: Source, notification: Notification): Promise<UserId[]> {
  const rule = shouldBeTold(source, sql`candidate.id`, {
    kind: sql`${notification.kind}::text`,
    authorId: notification.authorId,
    subjectId: sql`${notificationFacts(notification).subjectId}::uuid`,
    groupIds: uuidArray(groupIdsOf(notification.audience)),
    audienceSeq: sql`${notification.audienceSeq}::bigint`,
  });
  const candidates = uuidArray(await listAudience(source, notification));
  const { rows } = await source.db.execute<{ id: UserId }>(
    sql`select candidate.id from unnest(${candidates}) candidate(id) where ${rule}`,
  );
  return rows.map(({ id }) => id);
}

/**
 * Brings an alert's notification up to date. Gives nothing if it has become false: a call for help after the
 * alert has ended, or an all-clear after it was reopened.
 */
export async function upToDate<Data extends AuthoredData>(
  { db, hooks }: Source,
  data: Data,
): Promise<Data | undefined> {
  if (!("alertId" in data.params) || data.kind === "alert_closed") return data;
  const { kind, params, authorId } = await hooks.notifications.alerts.describe(db, data.params.alertId);
  if (kind === data.kind) return { ...data, params, authorId };
  return kind === "alert_active" && data.kind !== "alert_ended" ? data : undefined;
}
