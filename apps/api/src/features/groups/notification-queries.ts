import type { NotificationTopic } from "@watch/shared/contracts/notifications";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { GroupQueries } from "#features/notifications/hooks";
import { isCoordinator, memberIdsOf } from "./audience";
import { memberships } from "./tables";

const toggles: Partial<Record<NotificationTopic, SQL>> = {
  report: eq(memberships.notifyReports, true),
  alarm: eq(memberships.notifyAlarms, true),
  chat: eq(memberships.notifyChat, true),
};
import { isInEstablishedGroup } from "./established";

export const groupQueries: GroupQueries = {
  isInEstablishedGroup,
  listMembers: (db, { groupIds, coordinatorsOnly }, topic) =>
    memberIdsOf(db, groupIds, and(toggles[topic], coordinatorsOnly ? isCoordinator : undefined)),
  isMemberSince: (userId, groupIds, seq) => sql`exists (
    select from ${memberships} where ${memberships.userId} = ${userId}
      and ${memberships.groupId} = any(${groupIds}) and ${memberships.joinedSeq} < ${seq})`,
};
