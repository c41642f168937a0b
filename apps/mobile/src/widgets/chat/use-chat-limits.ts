import { useBlockedPeople } from "@watch/client-core/features/blocks/queries";
import type { Conversation } from "@watch/shared/contracts/chat";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { pauseWords } from "../groups/pause-words";
import { useServerNow } from "../use-server-now";

type ChatLimits = {
  mayWrite: boolean;
  /** Why they cannot write, or whom their messages will not reach. */
  reasons: string[];
};

export function useChatLimits(group: Group | undefined, chat: Conversation | undefined): ChatLimits {
  const now = useServerNow();
  const everyoneBlocked = useBlockedPeople().data?.items ?? [];
  if (group) {
    const isClosed = !group.chatOpen && group.role !== "coordinator";
    const reason = isClosed ? t("Only coordinators can write in this chat.") : pauseWords(group, now);
    return { mayWrite: !reason, reasons: reason ? [reason] : [] };
  }
  if (chat?.kind !== "direct") return { mayWrite: true, reasons: [] };

  const { participantIds, peopleWhoLeft } = chat;
  const stayingIds = participantIds.filter((id) => !peopleWhoLeft.some(({ userId }) => userId === id));
  const blocked = everyoneBlocked.filter(({ userId }) => stayingIds.includes(userId));
  const reasons = [
    ...peopleWhoLeft.map(({ displayName }) =>
      t("{name} has left. You no longer share a group.", { name: displayName }),
    ),
    ...blocked.map(({ displayName }) => t("You have blocked {name}.", { name: displayName })),
  ];
  if (participantIds.length === 1) reasons.push(t("Nobody else is left in this chat."));
  return { mayWrite: stayingIds.length - blocked.length > 1, reasons };
}
