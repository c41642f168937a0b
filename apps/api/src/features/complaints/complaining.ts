import type { NewComplaint } from "@watch/shared/contracts/complaints";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { and, type SQL, sql } from "drizzle-orm";
import { lockUser } from "#features/accounts/profile";
import { logAdminAction } from "#features/groups/admin-log";
import { aboutGroup, isCoordinator, memberIdsOf } from "#features/groups/audience";
import { groupError, lockGroups } from "#features/groups/gate";
import type { Post } from "#features/groups/moderation";
import { type GroupRow, groups, memberships } from "#features/groups/tables";
import { queueNotification } from "#features/notifications/queue";
import { amongIds } from "#platform/db/columns";
import { conflict, forbidden, invalid } from "#platform/errors";
import { newId } from "#platform/ids";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { nextSeq } from "#platform/db/sequence";
import { viewPost } from "./posts";
import { complaints } from "./tables";

function hasMember(userId: UserId | null): SQL {
  return sql`${groups.id} in (select group_id from ${memberships} where user_id = ${userId})`;
}

/** The complainant's groups that the post is in. For a private post, those that they share with its author. */
async function groupsToTell(tx: Transaction, userId: UserId, post: Post): Promise<GroupRow[]> {
  const concerned = post.groupIds.length > 0 ? amongIds(groups.id, post.groupIds) : hasMember(post.authorId);
  const shared = await tx.db
    .select()
    .from(groups)
    .where(and(hasMember(userId), concerned));
  if (shared.length === 0)
    throw forbidden("no_shared_group", t("You no longer share a group with the person who wrote this."));
  const live = shared.filter(({ archived }) => !archived);
  if (live.length === 0) throw groupError("archived");
  await lockGroups(
    tx,
    live.map(({ id }) => id),
    "post",
  );
  return live;
}

/** Complaining twice about one post has no second effect. */
export function complain(runtime: Runtime, userId: UserId, about: NewComplaint): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const post = await viewPost(tx, userId, about);
    const { authorId, text } = post;
    if (authorId === userId) throw invalid({ postId: t("You cannot complain about your own post.") });
    await consumeRateLimit(tx, "complaintsPerPerson", userId);

    const isImpartial = and(isCoordinator, sql`${memberships.userId} is distinct from ${authorId}`);
    let isHeard = false;
    for (const group of await groupsToTell(tx, userId, post)) {
      const userIds = await memberIdsOf(tx.db, [group.id], isImpartial);
      if (userIds.length === 0) continue;
      isHeard = true;
      const { rowCount } = await tx.db
        .insert(complaints)
        .values({
          ...about,
          id: newId("complaint"),
          groupId: group.id,
          authorId,
          text,
          isPrivate: post.groupIds.length === 0,
          complainantId: userId,
          seq: nextSeq,
          createdAt: tx.now,
        })
        .onConflictDoNothing();
      if (!rowCount) continue;
      await logAdminAction(tx, group.id, null, "complaint_made", { subjectId: authorId });
      await queueNotification(tx, {
        kind: "complaint_made",
        params: aboutGroup(group),
        audience: { userIds, groupIds: [group.id] },
      });
    }
    if (!isHeard) {
      throw conflict(
        "no_other_coordinator",
        t("The only coordinator wrote this, so there is nobody to tell. You can block them."),
      );
    }
  });
}
