import { groupChatId } from "@watch/shared/contracts/ids";
import { and, eq } from "drizzle-orm";
import { isChosen, type Moderation } from "#features/groups/moderation";
import { missing } from "#platform/errors";
import { viewChat } from "./access";
import { eraseMessages } from "./messages";
import { chatMessages } from "./tables";
import { messageReaches } from "./visibility";

export const messageModeration: Moderation = {
  async view({ db }, viewerId, postId) {
    const [message] = await db
      .select()
      .from(chatMessages)
      .where(and(isChosen({ postId }, chatMessages), messageReaches(viewerId)));
    if (!message) throw missing();
    const { groupId } = await viewChat(db, viewerId, message.conversationId);
    return { ...message, groupIds: groupId ? [groupId] : [] };
  },
  async takeDown(tx, groupId, choice) {
    const chat = { id: groupChatId(groupId), groupId };
    const messages = await tx.db
      .select({ id: chatMessages.id, authorId: chatMessages.authorId })
      .from(chatMessages)
      .where(and(eq(chatMessages.conversationId, chat.id), isChosen(choice, chatMessages)));
    await eraseMessages(tx, chat, messages);
    return messages.length;
  },
};
