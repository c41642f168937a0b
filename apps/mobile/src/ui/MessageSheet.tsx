import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type MessageSheetProps = {
  message: { authorName: string; text: string };
  onDelete: () => void;
  onClose: () => void;
};

/** The sheet that a `MessageRow`'s options button opens. */
export function MessageSheet({ message, onDelete, onClose }: MessageSheetProps): ReactNode {
  return (
    <Sheet
      actions={[{ label: "Delete for everyone", icon: Trash, destructive: true, onPress: onDelete }]}
      onClose={onClose}
      title={`Message from ${message.authorName}`}
    >
      <Text numberOfLines={4} variant="message">
        {message.text}
      </Text>
    </Sheet>
  );
}
