import { t } from "@watch/shared/i18n/translate";
import { useBadges } from "@watch/client-core/features/unread/queries";
import type { FeatureScreens } from "@/navigation/routes";
import { ChatsPane, ChatsTab } from "./ChatsPane";
import { ConversationScreen } from "./ConversationScreen";
import { NewChatScreen } from "./NewChatScreen";

export const screens: FeatureScreens = {
  tabs: { Chats: { getComponent: () => ChatsTab, useBadge: () => useBadges().messages } },
  sidePane: ChatsPane,
  stack: {
    NewChat: { getComponent: () => NewChatScreen, options: () => ({ title: t("New chat") }) },
    Conversation: { getComponent: () => ConversationScreen, options: () => ({ title: t("Chat") }) },
  },
};
