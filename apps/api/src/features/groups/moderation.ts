import type { DeletablePostType } from "@watch/shared/contracts/complaints";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";

export interface Post {
  authorId: UserId | null;
  text: string;
  /** The groups that it is in. None, if it went only to chosen people. */
  groupIds: GroupId[];
}

/** One post, or all that someone has posted lately. */
export type PostChoice = { postId: string } | { authorId: UserId; since: Date };

/** What a feature provides, so that coordinators can keep order among its posts. */
export interface Moderation {
  /** Throws unless this person may see the post. */
  view(tx: Transaction, viewerId: UserId, postId: string): Promise<Post>;
  /** Takes posts out of one group, whoever has blocked whom, and counts them. Call it with the group locked. */
  takeDown(tx: Transaction, groupId: GroupId, choice: PostChoice): Promise<number>;
}

export function isChosen(
  choice: PostChoice,
  columns: Record<"id" | "authorId" | "createdAt", SQLWrapper>,
): SQL {
  return "postId" in choice
    ? sql`${columns.id} = ${choice.postId}`
    : sql`${columns.authorId} = ${choice.authorId} and ${columns.createdAt} > ${choice.since}`;
}

export async function logTakeDown(
  tx: Transaction,
  groupIds: GroupId[],
  coordinatorId: UserId,
  type: DeletablePostType,
  authorId: UserId | null,
): Promise<void> {
  for (const groupId of groupIds) {
    await logAdminAction(tx, groupId, coordinatorId, `${type}_deleted`, { subjectId: authorId });
  }
}
