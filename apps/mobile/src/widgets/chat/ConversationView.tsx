import { messageWrite, type OutgoingMessage } from "@watch/client-core/features/chat/writes";
import { isFinalError } from "@watch/client-core/platform/http/errors";
import { useChatMessages, useDeleteMessage } from "@watch/client-core/features/chat/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { queueWrite, useQueuedWrites } from "@watch/client-core/platform/write-queue/queue";
import type { QueuedWrite } from "@watch/client-core/platform/write-queue/write-kind";
import type { ChatMessage, Conversation } from "@watch/shared/contracts/chat";
import { groupChatId, type ConversationId, type UserId } from "@watch/shared/contracts/ids";
import { mayDo } from "@watch/shared/rules/group-access";
import { sizes } from "@watch/shared/limits";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { memo, type ReactNode, useCallback, useState } from "react";
import type { SeenMark } from "@watch/shared/contracts/unread";
import { Composer } from "@/ui/Composer";
import { MessageRow } from "@/ui/MessageRow";
import { PagedList } from "@/ui/PagedList";
import { Stack } from "@/ui/Stack";
import { toastError } from "@/ui/toast";
import { Callout } from "@/ui/Callout";
import { space } from "@/theme/scales";
import { UnsentMessage } from "./UnsentMessage";
import { useRowsSeen } from "../use-seen";
import { MessageSheet } from "../complaints/MessageSheet";
import { useChatLimits } from "./use-chat-limits";
import { useDraft } from "@watch/client-core/platform/write-queue/drafts";
import { t } from "@watch/shared/i18n/translate";
import { NameMarks } from "../groups/NameMarks";
import { PartnerMarks } from "./PartnerMarks";

type Shown = ChatMessage | (QueuedWrite<OutgoingMessage> & { authorId: UserId; createdAt: string });

type SentMessageProps = {
  message: ChatMessage;
  previous: Shown | undefined;
  onChoose?: (message: ChatMessage) => void;
};

const SentMessage = memo(function SentMessage({ message, previous, onChoose }: SentMessageProps): ReactNode {
  return (
    <MessageRow
      {...message}
      marks={<NameMarks userId={message.authorId} within={[message.conversationId]} />}
      onOptions={onChoose && (() => onChoose(message))}
      previous={previous}
    />
  );
});

/** One's own message proves nothing: it may be shown before those that came while the phone was offline. */
function lastFromOthers(rows: Shown[], userId: UserId): SeenMark[] {
  const last = rows.findLast((row): row is ChatMessage => row.authorId !== userId);
  return last ? [{ subjectId: last.conversationId, position: last.position }] : [];
}

type ConversationViewProps = {
  conversationId: ConversationId;
  /** For a direct chat, to say who has left it. */
  chat?: Conversation;
};

/** A group's chat or a direct one, with its composer. Put it in a `FixedScreen`. */
export function ConversationView({ conversationId, chat }: ConversationViewProps): ReactNode {
  const account = useAccount();
  const messages = useChatMessages(conversationId);
  const queued = useQueuedWrites(messageWrite);
  const group = useMyGroups().data?.items.find(({ id }) => groupChatId(id) === conversationId);
  const removal = useDeleteMessage();
  const [chosen, setChosen] = useState<ChatMessage>();
  const draft = useDraft(conversationId);
  const [sentId, setSentId] = useState<string>();
  const onShown = useRowsSeen(lastFromOthers);

  const withUnsent = useCallback(
    (stored: ChatMessage[]): Shown[] => {
      const unsent = queued
        .filter(
          ({ payload }) =>
            payload.conversationId === conversationId && !stored.some(({ id }) => id === payload.id),
        )
        .map((write) => ({ ...write, authorId: account.userId, createdAt: write.queuedAt }));
      return [...unsent.reverse(), ...stored];
    },
    [queued, conversationId, account.userId],
  );

  function send(text: string): Promise<void> {
    const id = account.newId("message");
    setSentId(id);
    return queueWrite(account, messageWrite, { id, conversationId, text });
  }

  const mayPost = !group || mayDo(group, "post");
  const { mayWrite, reasons } = useChatLimits(group, chat);
  const mayRemove = ({ authorId }: ChatMessage): boolean =>
    authorId === account.userId ? mayPost : group !== undefined && mayDo(group, "administer");

  return (
    <Stack gap="none" grow>
      {chat && <PartnerMarks chat={chat} />}
      <Stack gap="none" grow>
        <PagedList
          arrange={withUnsent}
          empty={{
            icon: MessageCircle,
            title: t("No messages yet"),
            hint:
              mayPost && mayWrite
                ? t("Write the first one below. Chat is not for emergencies: it may not be read in time.")
                : t("Nothing has been written here."),
          }}
          extraData={group}
          fromBottom
          keyOf={(row) => ("payload" in row ? row.payload.id : row.id)}
          onShown={onShown}
          query={messages}
          reveal={sentId}
          renderItem={(row, previous) =>
            "payload" in row ? (
              <UnsentMessage previous={previous} write={row} />
            ) : (
              <SentMessage
                message={row}
                onChoose={mayRemove(row) || row.authorId !== account.userId ? setChosen : undefined}
                previous={previous}
              />
            )
          }
        />
      </Stack>
      {reasons.length > 0 && (
        <Stack padded style={{ paddingVertical: space.sm }}>
          <Callout message={reasons.join("\n")} />
        </Stack>
      )}
      {mayPost && mayWrite && !isFinalError(messages.error) && (
        <Composer kept={draft} label={t("Message")} maxLength={sizes.chatMessage} onSend={send} />
      )}
      <MessageSheet
        mayDelete={mayRemove}
        message={chosen}
        onClose={() => setChosen(undefined)}
        onDelete={({ id }) =>
          removal.mutate({ params: { id: conversationId, messageId: id } }, { onError: toastError })
        }
        postType="message"
      />
    </Stack>
  );
}
