import type { GroupId, SessionId, UserId } from "@watch/shared/contracts/ids";
import type { NotificationContent } from "@watch/shared/contracts/notifications";
import { and, eq } from "drizzle-orm";
import { uuidArray } from "#platform/db/columns";
import { refersToDeletedRow } from "#platform/db/conflicts";
import { nextSeq } from "#platform/db/sequence";
import type { Runtime } from "#platform/runtime";
import { notices, pushTokens } from "./tables";

export interface PushToken {
  token: string;
  sessionId: SessionId;
}

export interface PushPayload extends NotificationContent {
  /** Delivering the same id twice has no second effect. */
  id: string;
  /** The groups through which it reaches people. Empty for a personal notice. */
  groupIds: GroupId[];
}

/** Called from outbox jobs only, so that a crash loses nothing. */
export interface PushGateway {
  register(token: PushToken): Promise<void>;
  unregister(token: PushToken): Promise<void>;
  deliver(userIds: UserId[], payload: PushPayload): Promise<void>;
}

/** Needs no vendor: it keeps the in-app notice list, and tells the apps that are connected. */
export function localPushGateway({
  db,
  clock,
  log,
  broadcaster,
}: Pick<Runtime, "db" | "clock" | "log" | "broadcaster">): PushGateway {
  return {
    register: async ({ token, sessionId }) => {
      await db
        .insert(pushTokens)
        .values({ token, sessionId })
        .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } });
    },
    unregister: async ({ token, sessionId }) => {
      await db
        .delete(pushTokens)
        .where(and(eq(pushTokens.token, token), eq(pushTokens.sessionId, sessionId)));
    },
    deliver: async (userIds, { groupIds, ...notice }) => {
      if (userIds.length === 0) return;
      const createdAt = clock.now();
      // A chat has one line in the list, however much is said.
      if (notice.topic === "chat") {
        await db
          .delete(notices)
          .where(and(eq(notices.subjectId, notice.subjectId), eq(notices.topic, "chat")));
      }
      try {
        await db
          .insert(notices)
          .values({ ...notice, groupIds, recipientIds: uuidArray(userIds), seq: nextSeq, createdAt })
          .onConflictDoNothing();
      } catch (error) {
        // Its author has deleted their account since it was queued, and their name goes with it.
        if (refersToDeletedRow(error)) return;
        throw error;
      }
      broadcaster.send(userIds, "notice:new", { ...notice, createdAt: createdAt.toISOString() });
      // Not the words: people write addresses in them.
      log.info({ topic: notice.topic, path: notice.path, recipients: userIds.length }, "push");
    },
  };
}
