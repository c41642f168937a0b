import { useUnreadLineCount } from "@watch/client-core/queries/chats";
import type { FeatureScreens } from "../../widgets/routes";
import { ChatsScreen } from "./ChatsScreen";
import { ConversationScreen } from "./ConversationScreen";
import { NewChatScreen } from "./NewChatScreen";

export const screens: FeatureScreens = {
  tabs: { Chats: { component: ChatsScreen, useBadge: useUnreadLineCount } },
  stack: {
    NewChat: { component: NewChatScreen, options: { title: "New chat" } },
    Conversation: { component: ConversationScreen, options: { title: "Chat" } },
  },
};
