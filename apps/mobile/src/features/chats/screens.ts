import { useUnreadLineCount } from "@watch/client-core/queries/chats";
import type { FeatureScreens } from "../../widgets/routes";
import { ChatsScreen } from "./ChatsScreen";
import { ConversationScreen } from "./ConversationScreen";
import { NewChatScreen } from "./NewChatScreen";

export const screens: FeatureScreens = {
  tabs: { Chats: { getComponent: () => ChatsScreen, useBadge: useUnreadLineCount } },
  stack: {
    NewChat: { getComponent: () => NewChatScreen, options: { title: "New chat" } },
    Conversation: { getComponent: () => ConversationScreen, options: { title: "Chat" } },
  },
};
