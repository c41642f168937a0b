import { ids, type UserId } from "@watch/shared/contracts/ids";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { inboxOnlyKinds } from "@watch/shared/rules/news";
import { type NotificationData, notificationFacts } from "@watch/shared/rules/notification-kinds";
import { notificationWords } from "@watch/shared/rules/notification-words";
import { getUnixTime, subHours } from "date-fns";
import { and, eq, gt, gte, inArray, notInArray, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { memoize } from "es-toolkit";
import { users } from "#features/accounts/tables";
import { inLanguage } from "#platform/language";
import type { Runtime } from "#platform/runtime";
import { linkFor } from "#features/notifications/alert-link";
import { amongIds } from "#platform/db/columns";
import type { Notification } from "#features/notifications/notification";
import { shouldBeTold, upToDate } from "#features/notifications/recipients";
import { dataOf, isRecipient, notificationColumns } from "#features/notifications/stored";
import { notifications, ntfyTopics } from "#features/notifications/tables";
import { isUnread } from "#features/notifications/unread";

/** One line of ntfy's JSON stream, without its topic. */
export interface NtfyMessage {
  id: string;
  time: number;
  event: "message";
  title: string;
  message: string;
  priority: number;
  click: string;
}

export interface Addressed {
  fingerprint: string;
  message: NtfyMessage;
}

interface Reader {
  fingerprint: string;
  userId: UserId;
  isHiding: boolean;
  language: Language | null;
}

// The ntfy app rings for 5, gives its usual sound for 3, and makes none for 2.
const priorities = { ringing: 5, usual: 3, silent: 2 };
const REPLAY_HOURS = 12;

/** ntfy's `since`: a message's id, a Unix time, `none`, or anything else for all that is kept. */
export function sinceCondition({ db }: Runtime, since: string): SQL | undefined {
  // The ntfy app asks for none until its first message, so it would sleep through an alert sent while it reconnects.
  if (since === "none") return eq(notifications.kind, "alert_active");
  if (/^\d{1,11}$/.test(since)) return gte(notifications.createdAt, new Date(Number(since) * 1000));
  const { data: lastId } = ids.notification.safeParse(since);
  if (!lastId) return undefined;
  const last = alias(notifications, "last");
  return sql`${notifications.seq} > coalesce(${db.select({ seq: last.seq }).from(last).where(eq(last.id, lastId))}, 0)`;
}

function wordFor(
  runtime: Runtime,
  notification: NotificationData & { id: string; createdAt: Date },
  readers: Reader[],
): Addressed[] {
  const wordsIn = memoize((language: Language | null) =>
    inLanguage(language, () => notificationWords(notification)),
  );
  const { rings, topic } = notificationFacts(notification);
  return readers.map(({ fingerprint, userId, isHiding, language }) => ({
    fingerprint,
    message: {
      id: notification.id,
      time: getUnixTime(notification.createdAt),
      event: "message",
      title: wordsIn(language).title,
      message: wordsIn(language).body,
      priority: isHiding || topic !== "alert" ? priorities.silent : priorities[rings ? "ringing" : "usual"],
      click: linkFor(runtime, notification, userId, "ntfy"),
    },
  }));
}

function readerColumns({ hooks }: Runtime) {
  const { fingerprint, userId } = ntfyTopics;
  return {
    fingerprint,
    userId,
    language: users.language,
    isHiding: sql<boolean>`${hooks.notifications.alerts.mayBeHiding(userId)}`,
  };
}

/** For a notification that is not stored yet, whose recipients were listed a moment ago. */
export async function messagesTo(
  runtime: Runtime,
  userIds: UserId[],
  notification: Notification,
): Promise<Addressed[]> {
  const readers = await runtime.urgentDb
    .select(readerColumns(runtime))
    .from(ntfyTopics)
    .innerJoin(users, eq(users.id, ntfyTopics.userId))
    .where(amongIds(ntfyTopics.userId, userIds));
  return wordFor(runtime, { ...notification, createdAt: new Date(notification.dueAt) }, readers);
}

/** Read for each delivery and replay, so that a revoked topic or a removed member gets nothing. */
export async function messagesFor(
  runtime: Runtime,
  fingerprints: string[],
  only: SQL | undefined,
): Promise<Addressed[]> {
  const { db, clock } = runtime;
  const rows = await db
    .select({ stored: notificationColumns, ...readerColumns(runtime) })
    .from(ntfyTopics)
    .innerJoin(users, eq(users.id, ntfyTopics.userId))
    .innerJoin(notifications, and(isRecipient(ntfyTopics.userId), gt(notifications.seq, ntfyTopics.sinceSeq)))
    .where(
      and(
        inArray(ntfyTopics.fingerprint, fingerprints),
        notInArray(notifications.kind, inboxOnlyKinds),
        gt(notifications.createdAt, subHours(clock.now(), REPLAY_HOURS)),
        sql`case ${notifications.topic} when 'alert' then ${shouldBeTold(runtime, ntfyTopics.userId, notifications)}
          else ${isUnread(runtime, ntfyTopics.userId)} end`,
        only,
      ),
    )
    .orderBy(notifications.seq);

  const messages = [];
  for (const readers of Map.groupBy(rows, ({ stored }) => stored.id).values()) {
    // A phone that was off all night is told how the alert ended, and is not woken by how it began.
    const notification = readers[0] && (await upToDate(runtime, dataOf(readers[0].stored)));
    if (notification) messages.push(...wordFor(runtime, notification, readers));
  }
  return messages;
}
