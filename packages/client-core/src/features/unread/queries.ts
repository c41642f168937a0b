import { type Unread, unreadApi } from "@watch/shared/contracts/unread";
import { badgesOf, withoutSeen } from "@watch/shared/rules/unread";
import { useMemo } from "react";
import { useApiQuery } from "#platform/query/queries";
import { useQueuedWrites } from "#platform/write-queue/queue";
import { seenWrite } from "./writes";

const nothing: Unread = { groups: [], posts: [], chats: [], notifications: [] };

/** The source of every badge and every "New": the server's list, less what was seen here and is not yet sent. */
export function useUnread(): Unread {
  const { data = nothing } = useApiQuery(unreadApi.read, {});
  const queued = useQueuedWrites(seenWrite);
  return useMemo(() => {
    const marks = queued.flatMap(({ payload }) => payload);
    return marks.length === 0 ? data : withoutSeen(data, marks);
  }, [data, queued]);
}

export function useBadges(): ReturnType<typeof badgesOf> {
  return badgesOf(useUnread());
}

/** In a group or a chat, muted or not. */
export function useUnreadIn(id: string): { posts: number; messages: number } {
  const { groups, chats } = useUnread();
  return {
    posts: groups.find((group) => group.id === id)?.postCount ?? 0,
    messages: chats.find((chat) => chat.id === id)?.count ?? 0,
  };
}
