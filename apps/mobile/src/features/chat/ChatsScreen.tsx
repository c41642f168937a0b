import { useNavigation } from "@react-navigation/native";
import { useChats } from "@watch/client-core/features/chat/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Conversation } from "@watch/shared/contracts/chat";
import type { UserId } from "@watch/shared/contracts/ids";
import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { memo, type ReactNode } from "react";
import { useUnreadIn } from "@watch/client-core/features/unread/queries";
import { Avatar } from "@/ui/Avatar";
import { ListRow } from "@/ui/ListRow";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { t } from "@watch/shared/i18n/translate";
import { messageWrite, type OutgoingMessage } from "@watch/client-core/features/chat/writes";
import { useQueuedWrites } from "@watch/client-core/platform/write-queue/queue";
import type { QueuedWrite } from "@watch/client-core/platform/write-queue/write-kind";

function latestFirst(chats: Conversation[]): Conversation[] {
  return [...chats].sort((a, b) => (b.lastLine?.position ?? 0) - (a.lastLine?.position ?? 0));
}

/** Names the author, unless the row's title already does. */
function preview({ kind, title, lastLine }: Conversation, userId: UserId): string {
  if (!lastLine) return "No messages yet";
  const { authorId, authorName, text } = lastLine;
  if (authorId === userId) return `You: ${text}`;
  return kind === "direct" && authorName === title ? text : `${authorName}: ${text}`;
}

function unsentPreview(unsent: QueuedWrite<OutgoingMessage>[]): string | undefined {
  const shown = unsent.find(({ error }) => error !== null) ?? unsent.at(-1);
  if (!shown) return undefined;
  const { text } = shown.payload;
  return shown.error ? t("Not sent: {text}", { text }) : t("Pending: {text}", { text });
}

const ChatRow = memo(function ChatRow({ chat }: { chat: Conversation }): ReactNode {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { id, kind, title, photoUrl, lastLine } = chat;
  const unreadCount = useUnreadIn(id).messages;
  const unsent = useQueuedWrites(messageWrite).filter(({ payload }) => payload.conversationId === id);
  return (
    <ListRow
      detail={
        lastLine ? format(lastLine.createdAt, isToday(lastLine.createdAt) ? "HH:mm" : "d MMM") : undefined
      }
      leading={
        <Avatar icon={kind === "group" ? Users : undefined} name={title} photoUrl={photoUrl} size={40} />
      }
      onPress={() => navigation.navigate("Conversation", { conversationId: id })}
      subtitle={unsentPreview(unsent) ?? preview(chat, userId)}
      subtitleLines={1}
      title={title}
      unread={unreadCount}
    />
  );
});

export function ChatsScreen(): ReactNode {
  const navigation = useNavigation();
  const hasGroups = Boolean(useMyGroups().data?.items.length);
  return (
    <FixedScreen>
      <PagedList
        arrange={latestFirst}
        empty={{
          icon: MessageCircle,
          title: "No chats yet",
          hint: "Every group has a chat, and you can write to anyone in your groups without their contact details.",
          action: { label: "Create a group", onPress: () => navigation.navigate("CreateGroup") },
        }}
        header={
          hasGroups ? (
            <ListRow
              icon={Plus}
              onPress={() => navigation.navigate("NewChat")}
              title="New chat"
              tone="blue"
            />
          ) : undefined
        }
        keyOf={({ id }) => id}
        query={useChats()}
        renderItem={(chat) => <ChatRow chat={chat} />}
      />
    </FixedScreen>
  );
}
