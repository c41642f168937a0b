import { t } from "@watch/shared/i18n/translate";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import type { Place } from "@/navigation/routes";
import { SidePane } from "@/ui/Pane";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/States";
import { useWide } from "@/ui/use-wide";
import { ChatsScreen } from "./ChatsScreen";

export function ChatsPane({ place }: { place: Place }): ReactNode {
  if (place.tab !== "Chats") return null;
  return (
    <SidePane kind="list" title={t("Your chats")}>
      <ChatsScreen openId={place.conversationId} />
    </SidePane>
  );
}

export function ChatsTab(): ReactNode {
  if (!useWide()) return <ChatsScreen />;
  return (
    <Screen centred>
      <EmptyState
        hint={t("Choose one from the list, or start a new one.")}
        icon={MessageCircle}
        title={t("No chat is open")}
      />
    </Screen>
  );
}
