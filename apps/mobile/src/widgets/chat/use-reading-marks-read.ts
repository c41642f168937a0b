import { useIsFocused } from "@react-navigation/native";
import { useMarkChatRead } from "@watch/client-core/queries/chats";
import type { ChatLine } from "@watch/shared/contracts/chat";
import { useEffect, useSyncExternalStore } from "react";
import { isInFront, watchAppState } from "../../device/app-state";

/** A chat counts as read only while it is on the screen and the app is in front. */
export function useReadingMarksRead(id: string, newest: ChatLine | undefined): void {
  const { mutate } = useMarkChatRead();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  const position = newest?.position;

  useEffect(() => {
    if (focused && inFront && position !== undefined) mutate({ params: { id }, body: { position } });
  }, [focused, inFront, id, position, mutate]);
}
