import { useNavigation } from "@react-navigation/native";
import { useChats } from "@watch/client-core/features/chat/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { ChatMessage, Conversation } from "@watch/shared/contracts/chat";
import type { ConversationId, UserId } from "@watch/shared/contracts/ids";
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
import { useMarksOf } from "@watch/client-core/features/groups/name-marks";
import { formatDate } from "@watch/shared/i18n/formats";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { partnerOf } from "@/widgets/chat/PartnerMarks";
import { NameMarks } from "@/widgets/groups/NameMarks";

function latestFirst(chats: Conversation[]): Conversation[] {
  return [...chats].sort((a, b) => (b.lastLine?.position ?? 0) - (a.lastLine?.position ?? 0));
}

/** Names the author, unless the row's title already does. */
function preview({ kind, title, lastLine }: Conversation, userId: UserId): string {
  if (!lastLine) return t("No messages yet");
  const { authorId, authorName, text } = lastLine;
  if (authorId === userId) return t("You: {text}", { text });
  return kind === "direct" && authorName === title ? text : `${authorName}: ${text}`;
}

function unsentPreview(unsent: QueuedWrite<OutgoingMessage>[]): string | undefined {
  const shown = unsent.find(({ error }) => error !== null) ?? unsent.at(-1);
  if (!shown) return undefined;
  const { text } = shown.payload;
  return shown.error ? t("Not sent: {text}", { text }) : t("Pending: {text}", { text });
}

function MarkedPreview({ authorId, authorName, conversationId, text }: ChatMessage): ReactNode {
  return (
    <>
      <Row gap="xs" wrap>
        <Text tone="muted" variant="secondary">
          {authorName}
        </Text>
        <NameMarks userId={authorId} within={[conversationId]} />
      </Row>
      <Text numberOfLines={1} tone="muted" variant="secondary">
        {text}
      </Text>
    </>
  );
}

const ChatRow = memo(function ChatRow({ chat, isOpen }: { chat: Conversation; isOpen: boolean }): ReactNode {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { id, kind, title, photoUrl, lastLine } = chat;
  const unreadCount = useUnreadIn(id).messages;
  const unsent = useQueuedWrites(messageWrite).filter(({ payload }) => payload.conversationId === id);
  const partnerId = partnerOf(chat, userId);
  const { roles, namesake } = useMarksOf()(lastLine?.authorId);
  const isMarked = namesake || roles.some(({ groupId }) => kind === "direct" || groupId === chat.groupId);
  const markedLine =
    isMarked && !partnerId && unsent.length === 0 && lastLine?.authorId !== userId && lastLine;
  return (
    <ListRow
      current={isOpen}
      detail={
        lastLine ? formatDate(lastLine.createdAt, isToday(lastLine.createdAt) ? "14:30" : "6 Jan") : undefined
      }
      leading={
        <Avatar icon={kind === "group" ? Users : undefined} name={title} photoUrl={photoUrl} size={40} />
      }
      marks={partnerId && <NameMarks userId={partnerId} />}
      onPress={() => navigation.navigate("Conversation", { conversationId: id })}
      subtitle={markedLine ? undefined : (unsentPreview(unsent) ?? preview(chat, userId))}
      subtitleLines={1}
      title={title}
      unread={unreadCount}
    >
      {markedLine && <MarkedPreview {...markedLine} />}
    </ListRow>
  );
});

export function ChatsScreen({ openId }: { openId?: ConversationId }): ReactNode {
  const navigation = useNavigation();
  const hasGroups = Boolean(useMyGroups().data?.items.length);
  return (
    <FixedScreen>
      <PagedList
        arrange={latestFirst}
        empty={{
          icon: MessageCircle,
          title: t("No chats yet"),
          hint: t(
            "Every group has a chat, and you can write to anyone in your groups without their contact details.",
          ),
          action: { label: t("Create a group"), onPress: () => navigation.navigate("CreateGroup") },
        }}
        header={
          hasGroups ? (
            <ListRow
              icon={Plus}
              onPress={() => navigation.navigate("NewChat")}
              title={t("New chat")}
              tone="blue"
            />
          ) : undefined
        }
        keyOf={({ id }) => id}
        query={useChats()}
        renderItem={(chat) => <ChatRow chat={chat} isOpen={chat.id === openId} />}
      />
    </FixedScreen>
  );
}
