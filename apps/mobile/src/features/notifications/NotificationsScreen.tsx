import { useIsFocused } from "@react-navigation/native";
import {
  latestNotifications,
  useMarkNotificationsRead,
  useNotifications,
} from "@watch/client-core/features/notifications/queries";
import { useUnread } from "@watch/client-core/features/unread/queries";
import { markSeen } from "@watch/client-core/features/unread/writes";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { SeenMark } from "@watch/shared/contracts/unread";
import type { NotificationTopic } from "@watch/shared/contracts/notifications";
import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";
import AlarmSmoke from "lucide-react-native/icons/alarm-smoke";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import MessageSquare from "lucide-react-native/icons/message-square";
import Settings from "lucide-react-native/icons/settings";
import Siren from "lucide-react-native/icons/siren";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { Avatar } from "@/ui/Avatar";
import { NewChip } from "@/ui/Badge";
import type { Glyph } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { useServerNow } from "@/widgets/use-server-now";
import { toast, toastError } from "@/ui/toast";
import { useRowsSeen } from "@/widgets/use-seen";
import { useOpenNotification } from "./use-open-notification";

const topicIcons: Record<NotificationTopic, Glyph> = {
  alert: Siren,
  report: FilePenLine,
  alarm: AlarmSmoke,
  chat: MessageSquare,
  group: Users,
};

/** Fewer than this are read by looking at them. */
const SCREENFUL = 8;

function marksOf(rows: { id: string }[]): SeenMark[] {
  return rows.map(({ id }) => ({ subjectId: id, position: 0 }));
}

/** A row is read once it has been in view, but stays highlighted until the screen is left. */
function useNewIds(): string[] {
  const unreadIds: string[] = useUnread().notifications.map(({ id }) => id);
  const [kept, setKept] = useState(unreadIds);
  const newIds = useIsFocused() ? [...new Set([...kept, ...unreadIds])] : unreadIds;
  if (newIds.join() !== kept.join()) setKept(newIds);
  return kept;
}

function MarkAllRead(): ReactNode {
  const marking = useMarkNotificationsRead();
  const markAll = (): void =>
    marking.mutate({}, { onSuccess: () => toast(t("All are marked as read.")), onError: toastError });
  return <ListRow icon={CheckCheck} onPress={markAll} title={t("Mark all as read")} tone="blue" />;
}

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">): ReactNode {
  const notifications = useNotifications();
  const account = useAccount();
  const open = useOpenNotification();
  const now = useServerNow();
  const newIds = useNewIds();
  const onShown = useRowsSeen(marksOf);

  return (
    <FixedScreen>
      <PagedList
        arrange={latestNotifications}
        empty={{
          icon: Bell,
          title: t("Nothing here yet"),
          hint: t(
            "Alerts, reports, burglar alarms and messages from your groups are listed here for 30 days.",
          ),
          action: {
            label: t("Choose what you get"),
            icon: Settings,
            onPress: () => navigation.navigate("NotificationSettings"),
          },
        }}
        extraData={newIds}
        header={newIds.length >= SCREENFUL ? <MarkAllRead /> : undefined}
        keyOf={({ id }) => id}
        onShown={onShown}
        query={notifications}
        renderItem={({ id, topic, title, body, path, createdAt }) => (
          <ListRow
            detail={ageWords(createdAt, now)}
            leading={<Avatar blue={newIds.includes(id)} icon={topicIcons[topic]} name={topic} />}
            onPress={() => {
              void markSeen(account, marksOf([{ id }]));
              open(path);
            }}
            subtitle={body}
            subtitleLines={2}
            title={title}
          >
            {newIds.includes(id) && <NewChip />}
          </ListRow>
        )}
      />
    </FixedScreen>
  );
}
