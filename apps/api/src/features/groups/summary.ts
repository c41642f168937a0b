import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { and, eq, inArray } from "drizzle-orm";
import type { Runtime } from "#platform/runtime";
import { isCoordinator } from "./audience";
import { viewGroup } from "./gate";
import { waitingFor } from "./requests";
import { adminLog, joinRequests, memberships, removals } from "./tables";
import { canBeWoken } from "#features/notifications/within-reach";
import { waysToWakeMembers } from "./waking";

export async function summariseGroup(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
): Promise<GroupSummary> {
  const { db, clock, hooks } = runtime;
  const { group } = await viewGroup(db, userId, groupId, "readAdmin");
  const inGroup = eq(memberships.groupId, groupId);
  const [invited, waiting, removed, coordinators, readers, timesPinned, lastAlert, lastDrill] =
    await Promise.all([
      hooks.groups.countOpenInvitations(db, groupId, clock.now()),
      db.$count(joinRequests, waitingFor(groupId)),
      db.$count(removals, eq(removals.groupId, groupId)),
      db.$count(memberships, and(inGroup, isCoordinator)),
      hooks.groups.pinnedNotice.countReaders(db, groupId),
      db.$count(
        adminLog,
        and(eq(adminLog.groupId, groupId), inArray(adminLog.action, ["pinned", "notice_posted"])),
      ),
      hooks.groups.findLastAlert(db, userId, groupId),
      hooks.groups.findLastAlert(db, userId, groupId, "drills"),
    ]);
  const ways = await waysToWakeMembers(runtime, userId);
  return {
    invited,
    joined: group.memberCount,
    waiting,
    removed,
    coordinators,
    canBeWoken: await db.$count(memberships, and(inGroup, canBeWoken(ways))),
    complaints: await hooks.groups.countComplaints(db, userId, groupId),
    pinReaders: readers,
    lastAlert: lastAlert ? { sentAt: lastAlert.createdAt.toISOString(), drill: lastAlert.drill } : null,
    firstSteps: {
      hidden: group.firstStepsHidden,
      invite: invited + waiting > 0 || group.memberCount > 1,
      secondCoordinator: coordinators > 1,
      welcome: timesPinned > 0,
      drill: lastDrill !== undefined,
    },
  };
}
