import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useBlockAction } from "../blocks/use-block-action";
import { useComplaintAction } from "./use-complaint-action";

type Message = { id: string; authorId: UserId | null; authorName: string; text: string };

type MessageSheetProps<Chosen> = {
  postType: "message" | "comment";
  message: Chosen | undefined;
  mayDelete: (message: Chosen) => boolean;
  onDelete: (message: Chosen) => void;
  onClose: () => void;
};

/** What a `MessageRow`'s options button opens. It stays mounted with no message, for the steps that follow it. */
export function MessageSheet<Chosen extends Message>(props: MessageSheetProps<Chosen>): ReactNode {
  const { postType, message, mayDelete, onDelete, onClose } = props;
  const { userId } = useAccount();
  const complaintAction = useComplaintAction();
  const { blockAction, blockSheet } = useBlockAction();
  if (!message) return blockSheet;

  const { id, authorId, authorName, text } = message;
  const actions: SheetAction[] = [];
  if (authorId !== userId) actions.push(complaintAction({ postType, postId: id }));
  if (authorId && authorId !== userId)
    actions.push(blockAction({ userId: authorId, displayName: authorName }));
  if (mayDelete(message)) {
    actions.push({
      label: t("Delete for everyone"),
      icon: Trash,
      destructive: true,
      onPress: () => onDelete(message),
    });
  }

  return (
    <Sheet actions={actions} onClose={onClose} title={t("Message from {name}", { name: authorName })}>
      <Text numberOfLines={4} variant="message">
        {text}
      </Text>
    </Sheet>
  );
}
