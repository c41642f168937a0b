import type { PostType } from "@watch/shared/contracts/complaints";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { RECENT_POST_DAYS } from "@watch/shared/limits";
import { subDays } from "date-fns";
import { eventModeration } from "#features/calendar/moderation";
import { messageModeration } from "#features/chat/moderation";
import type { Moderation } from "#features/groups/moderation";
import { commentModeration, reportModeration } from "#features/reports/moderation";
import type { Transaction } from "#platform/transaction";

export const moderationOf: Record<PostType, Moderation> = {
  message: messageModeration,
  comment: commentModeration,
  report: reportModeration,
  event: eventModeration,
};

export async function takeDownRecentPosts(
  tx: Transaction,
  groupId: GroupId,
  authorId: UserId,
): Promise<void> {
  const choice = { authorId, since: subDays(tx.now, RECENT_POST_DAYS) };
  for (const moderation of Object.values(moderationOf)) await moderation.takeDown(tx, groupId, choice);
}
