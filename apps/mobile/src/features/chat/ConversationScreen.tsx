import { useChat, useListedChat, useOpenDirectChat } from "@watch/client-core/features/chat/queries";
import type { ConversationId, UserId } from "@watch/shared/contracts/ids";
import { type ReactNode, useEffect } from "react";
import { FixedScreen } from "@/ui/Screen";
import { ErrorState, LoadingState } from "@/ui/States";
import { ConversationView } from "@/widgets/chat/ConversationView";
import type { ScreenProps } from "@/navigation/routes";
import { useAccount } from "@watch/client-core/platform/session/hooks";

type Navigation = ScreenProps<"Conversation">["navigation"];

function OpenChat({
  conversationId,
  navigation,
}: {
  conversationId: ConversationId;
  navigation: Navigation;
}): ReactNode {
  const listed = useListedChat(({ id }) => id === conversationId);
  const chat = useChat(conversationId).data ?? listed;
  const title = chat?.title;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
  return <ConversationView chat={chat} conversationId={conversationId} />;
}

/** Finds or starts the chat with these people, then puts its id in the route. */
function ChatWith({ userIds, navigation }: { userIds: UserId[]; navigation: Navigation }): ReactNode {
  const { mutate, data, error } = useOpenDirectChat();
  const everyone = new Set([useAccount().userId, ...userIds]);
  const listed = useListedChat(
    ({ participantIds }) =>
      participantIds.length === everyone.size && participantIds.every((id) => everyone.has(id)),
  );
  const conversationId = (listed ?? data)?.id;
  useEffect(() => {
    if (conversationId) navigation.replaceParams({ conversationId });
    else mutate({ body: { userIds } });
  }, [navigation, conversationId, mutate, userIds]);
  return error ? (
    <ErrorState error={error} onRetry={() => mutate({ body: { userIds } })} />
  ) : (
    <LoadingState />
  );
}

export function ConversationScreen({
  route: { params },
  navigation,
}: ScreenProps<"Conversation">): ReactNode {
  return (
    <FixedScreen>
      {"conversationId" in params ? (
        <OpenChat
          conversationId={params.conversationId}
          key={params.conversationId}
          navigation={navigation}
        />
      ) : (
        <ChatWith navigation={navigation} userIds={params.userIds} />
      )}
    </FixedScreen>
  );
}
