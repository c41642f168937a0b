import { useUnread } from "@watch/client-core/features/unread/queries";
import { markSeen } from "@watch/client-core/features/unread/writes";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { UserId } from "@watch/shared/contracts/ids";
import type { SeenMark, Unread } from "@watch/shared/contracts/unread";
import { useCallback, useEffect } from "react";
import { useBeingRead } from "./use-being-read";

type Post = { type: string; id: string };

/** A list's `onShown`, which marks the rows in view as seen. `marksOf` must keep its identity between renders. */
export function useRowsSeen<Row>(
  marksOf: (rows: Row[], userId: UserId) => SeenMark[],
): (rows: Row[]) => void {
  const account = useAccount();
  const beingRead = useBeingRead();
  return useCallback(
    (rows) => {
      if (beingRead) void markSeen(account, marksOf(rows, account.userId));
    },
    [account, beingRead, marksOf],
  );
}

/** An alert or an alarm shows how it stands now. A report's comments are seen only when they are scrolled to. */
export function markOfPost({ notifications }: Unread, { type, id }: Post): SeenMark {
  const changes = type === "report" ? [] : notifications.filter(({ subjectId }) => subjectId === id);
  return { subjectId: id, position: Math.max(0, ...changes.map(({ position }) => position ?? 0)) };
}

/** For the screen of a report, an alarm notice or an alert. Give it no id until the post is shown. */
export function usePostSeen(type: string, id: string | undefined): void {
  const account = useAccount();
  const beingRead = useBeingRead();
  const unread = useUnread();
  useEffect(() => {
    if (beingRead && id) void markSeen(account, [markOfPost(unread, { type, id })]);
  }, [account, beingRead, unread, type, id]);
}
