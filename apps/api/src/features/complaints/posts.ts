import type { DeletablePostType, NewComplaint } from "@watch/shared/contracts/complaints";
import { type GroupId, ids, type UserId } from "@watch/shared/contracts/ids";
import { RECENT_POST_DAYS } from "@watch/shared/limits";
import { subDays } from "date-fns";
import { eventModeration } from "#features/calendar/moderation";
import { messageModeration } from "#features/chat/moderation";
import type { Moderation, Post } from "#features/groups/moderation";
import { commentModeration, reportModeration } from "#features/reports/moderation";
import type { Transaction } from "#platform/transaction";
import { viewAlert } from "#features/alerts/views";
import { alarmModeration } from "#features/alarms/deletion";

export const moderationOf: Record<DeletablePostType, Moderation> = {
  message: messageModeration,
  comment: commentModeration,
  report: reportModeration,
  alarm: alarmModeration,
  event: eventModeration,
};

export async function viewPost(
  tx: Transaction,
  viewerId: UserId,
  { postType, postId }: NewComplaint,
): Promise<Post> {
  if (postType !== "alert") return moderationOf[postType].view(tx, viewerId, postId);
  const { senderId, groupIds } = await viewAlert(tx.db, viewerId, ids.alert.parse(postId));
  return { authorId: senderId, groupIds, text: "" };
}

export async function takeDownRecentPosts(
  tx: Transaction,
  groupId: GroupId,
  authorId: UserId,
): Promise<void> {
  const choice = { authorId, since: subDays(tx.now, RECENT_POST_DAYS) };
  for (const moderation of Object.values(moderationOf)) await moderation.takeDown(tx, groupId, choice);
}
