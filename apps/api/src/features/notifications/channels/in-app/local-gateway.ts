import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import { and, eq } from "drizzle-orm";
import { groupByLanguage } from "#features/accounts/language";
import { inLanguage } from "#platform/language";
import type { Runtime } from "#platform/runtime";
import { notifications, pushedNotifications, pushTokens } from "#features/notifications/tables";
import { notificationColumns } from "#features/notifications/stored";
import type { PushGateway } from "../push-gateway";
import { presentNotification } from "./list";

/** Needs no vendor: it tells the apps that are connected. The others find the notification in their list. */
export function localPushGateway({ db, log, broadcaster }: Runtime): PushGateway {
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
    deliver: async (userIds, notification) => {
      const isThisOne = eq(notifications.id, notification.id);
      // The lock waits for a delete that is under way. A notification that was erased or replaced is not pushed.
      const stored = db
        .select({ notificationId: notifications.id })
        .from(notifications)
        .where(isThisOne)
        .for("key share");
      const first = await db.insert(pushedNotifications).select(stored).onConflictDoNothing().returning();
      const [row] = await db.select(notificationColumns).from(notifications).where(isThisOne);
      if (first.length === 0 || !row) return;

      for (const { language, ids } of await groupByLanguage(db, userIds)) {
        broadcaster.send(
          ids,
          "notice:new",
          inLanguage(language, () => presentNotification({ ...row, params: notification.params })),
        );
      }
      const { topic, path } = notificationFacts(notification);
      // Not the words: people write addresses in them.
      log.info({ topic, path, recipients: userIds.length }, "push");
    },
  };
}
