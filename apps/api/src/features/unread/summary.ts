import type { UserId } from "@watch/shared/contracts/ids";
import type { Unread } from "@watch/shared/contracts/unread";
import { sizes } from "@watch/shared/limits";
import { isMuted } from "@watch/shared/rules/unread";
import { eq, sql } from "drizzle-orm";
import type { Runtime } from "#platform/runtime";
import { listUnreadChats } from "#features/chat/unread";
import { listUnreadPosts } from "#features/feed/unread";
import { groups, memberships } from "#features/groups/tables";
import { listUnreadNotifications } from "#features/notifications/unread";

const muted = sql<string[]>`array_remove(array[
  case when ${groups.archived} then 'alert' end,
  case when ${groups.archived} or not ${memberships.notifyReports} then 'report' end,
  case when ${groups.archived} or not ${memberships.notifyAlarms} then 'alarm' end,
  case when ${groups.archived} or not ${memberships.notifyChat} then 'chat' end], null)`;

export async function readUnread(runtime: Runtime, userId: UserId): Promise<Unread> {
  const { db } = runtime;
  const [myGroups, posts, chats, notifications] = await Promise.all([
    db
      .select({ id: groups.id, muted })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(eq(memberships.userId, userId))
      .orderBy(memberships.joinedSeq),
    listUnreadPosts(db, userId),
    listUnreadChats(db, userId),
    listUnreadNotifications(runtime, userId, sizes.unreadCounted),
  ]);
  const counted = myGroups.map((group) => ({
    ...group,
    postCount: posts.filter(({ groupIds }) => groupIds.includes(group.id)).length,
  }));
  const { heard = [], quiet = [] } = Object.groupBy(posts, (post) =>
    isMuted(counted, post) ? "quiet" : "heard",
  );
  return { groups: counted, posts: [...heard, ...quiet].slice(0, sizes.unreadCounted), chats, notifications };
}
