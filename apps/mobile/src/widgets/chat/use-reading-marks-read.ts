import { useMarkChatRead } from "@watch/client-core/features/chat/queries";
import type { ConversationId } from "@watch/shared/contracts/ids";
import type { ChatMessage } from "@watch/shared/contracts/chat";
import { useEffect } from "react";
import { useBeingRead } from "../use-being-read";

export function useReadingMarksRead(id: ConversationId, newest: ChatMessage | undefined): void {
  const { mutate } = useMarkChatRead();
  const beingRead = useBeingRead();
  const position = newest?.position;

  useEffect(() => {
    if (beingRead && position !== undefined) mutate({ params: { id }, body: { position } });
  }, [beingRead, id, position, mutate]);
}
