import { useRemoveLine } from "@watch/client-core/queries/chats";
import type { ChatLine } from "@watch/shared/contracts/chat";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { toastFailure } from "../../ui/toast";

/** Stays mounted after closing, so that a failure to delete is still told. */
export function LineSheet({ line, onClose }: { line: ChatLine | undefined; onClose: () => void }): ReactNode {
  const removal = useRemoveLine();
  if (!line) return null;
  const params = { id: line.conversationId, messageId: line.id };
  return (
    <Sheet
      actions={[
        {
          label: "Delete for everyone",
          icon: Trash,
          destructive: true,
          onPress: () => removal.mutate({ params }, { onError: toastFailure }),
        },
      ]}
      onClose={onClose}
      title={`Message from ${line.authorName}`}
    >
      <Text numberOfLines={4} variant="message">
        {line.text}
      </Text>
    </Sheet>
  );
}
