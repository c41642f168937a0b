import { groupApi } from "@watch/shared/contracts/groups";
import type { UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { LONGEST_PAUSE_DAYS } from "@watch/shared/limits";
import { addDays } from "date-fns";
import { queueNotification } from "#features/notifications/queue";
import { invalid } from "#platform/errors";
import { invalidate, type Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { aboutGroup } from "./audience";
import { membershipOf } from "./membership";
import { type GroupRow, type MembershipRow, memberships } from "./tables";

/** Null ends a pause, and undefined changes nothing. Returns when the member's pause now ends. */
export async function setPause(
  tx: Transaction,
  group: GroupRow,
  actorId: UserId,
  { userId, role, pausedUntil: before }: MembershipRow,
  wanted: string | null | undefined,
): Promise<string | null> {
  const pausedUntil = wanted ? new Date(wanted) : null;
  if (wanted === undefined || pausedUntil?.getTime() === before?.getTime())
    return before?.toISOString() ?? null;
  if (pausedUntil && role === "coordinator") {
    throw invalid({ pausedUntil: t("A coordinator cannot be paused. Make them an ordinary member first.") });
  }
  if (pausedUntil && (pausedUntil <= tx.now || pausedUntil > addDays(tx.now, LONGEST_PAUSE_DAYS))) {
    throw invalid({ pausedUntil: t("Choose a time within the coming week.") });
  }
  await tx.db.update(memberships).set({ pausedUntil }).where(membershipOf(group.id, userId));
  invalidate(tx, [userId], pathOf(groupApi.list), pathOf(groupApi.read, { id: group.id }));
  const kind = pausedUntil ? "posting_paused" : "posting_resumed";
  await logAdminAction(tx, group.id, actorId, kind, { subjectId: userId });
  await queueNotification(tx, { kind, params: aboutGroup(group), audience: { userIds: [userId] } });
  return pausedUntil?.toISOString() ?? null;
}
