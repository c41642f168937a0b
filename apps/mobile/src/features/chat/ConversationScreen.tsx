import { useChat, useOpenDirectChat } from "@watch/client-core/features/chat/queries";
import type { ConversationId, UserId } from "@watch/shared/contracts/ids";
import { type ReactNode, useEffect } from "react";
import { FixedScreen } from "@/ui/Screen";
import { ErrorState, LoadingState } from "@/ui/States";
import { ConversationView } from "@/widgets/chat/ConversationView";
import type { ScreenProps } from "@/navigation/routes";

type Navigation = ScreenProps<"Conversation">["navigation"];

function OpenChat({
  conversationId,
  navigation,
}: {
  conversationId: ConversationId;
  navigation: Navigation;
}): ReactNode {
  const chat = useChat(conversationId).data;
  const title = chat?.title;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
  return <ConversationView chat={chat} conversationId={conversationId} />;
}

/** Finds or starts the chat with these people, then puts its id in the route. */
function ChatWith({ userIds, navigation }: { userIds: UserId[]; navigation: Navigation }): ReactNode {
  const { mutate, data, error } = useOpenDirectChat();
  useEffect(() => mutate({ body: { userIds } }), [mutate, userIds]);
  useEffect(() => {
    if (data) navigation.replaceParams({ conversationId: data.id });
  }, [navigation, data]);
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
