import { t } from "@watch/shared/i18n/translate";
import { useBadges } from "@watch/client-core/features/unread/queries";
import type { FeatureScreens } from "@/navigation/routes";
import { ChatsScreen } from "./ChatsScreen";
import { ConversationScreen } from "./ConversationScreen";
import { NewChatScreen } from "./NewChatScreen";

export const screens: FeatureScreens = {
  tabs: { Chats: { getComponent: () => ChatsScreen, useBadge: () => useBadges().messages } },
  stack: {
    NewChat: { getComponent: () => NewChatScreen, options: () => ({ title: t("New chat") }) },
    Conversation: { getComponent: () => ConversationScreen, options: () => ({ title: t("Chat") }) },
  },
};
