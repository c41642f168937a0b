import { useFocusEffect } from "@react-navigation/native";
import {
  latestNotifications,
  useMarkNotificationsRead,
  useNotifications,
} from "@watch/client-core/features/notifications/queries";
import type { NotificationTopic } from "@watch/shared/contracts/notifications";
import { ageWords } from "@watch/shared/rules/age-words";
import AlarmSmoke from "lucide-react-native/icons/alarm-smoke";
import Bell from "lucide-react-native/icons/bell";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import MessageSquare from "lucide-react-native/icons/message-square";
import Settings from "lucide-react-native/icons/settings";
import Siren from "lucide-react-native/icons/siren";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useCallback } from "react";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Badge";
import type { Glyph } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { useServerNow } from "@/widgets/use-server-now";
import { useOpenNotification } from "./use-open-notification";

const topicIcons: Record<NotificationTopic, Glyph> = {
  alert: Siren,
  report: FilePenLine,
  alarm: AlarmSmoke,
  chat: MessageSquare,
  group: Users,
};

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">): ReactNode {
  const notifications = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const open = useOpenNotification();
  const now = useServerNow();
  const loaded = notifications.data !== undefined;

  // Marked read on leaving, so that new ones stay highlighted while the screen is open.
  useFocusEffect(useCallback(() => (loaded ? () => markRead({}) : undefined), [loaded, markRead]));

  return (
    <FixedScreen>
      <PagedList
        arrange={latestNotifications}
        empty={{
          icon: Bell,
          title: "No notices yet",
          hint: "Alerts, reports, alarms and messages from your groups are listed here for 30 days.",
          action: {
            label: "Choose what you get",
            icon: Settings,
            onPress: () => navigation.navigate("NotificationSettings"),
          },
        }}
        keyOf={({ id }) => id}
        query={notifications}
        renderItem={({ topic, title, body, path, createdAt, read }) => (
          <ListRow
            detail={ageWords(createdAt, now)}
            leading={<Avatar blue={!read} icon={topicIcons[topic]} name={topic} />}
            onPress={() => open(path)}
            subtitle={body}
            subtitleLines={2}
            title={title}
          >
            {!read && <Chip kind="blue" label="New" />}
          </ListRow>
        )}
      />
    </FixedScreen>
  );
}
