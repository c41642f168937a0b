import type { NotificationId, UserId } from "@watch/shared/contracts/ids";
import { screenPath, webLink } from "@watch/shared/contracts/screens";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { notificationWords } from "@watch/shared/rules/notification-words";
import { subMinutes } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { partition } from "es-toolkit";
import truncate from "es-toolkit/compat/truncate";
import type { Mail } from "#platform/mail/mailer";
import type { Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { languageOf } from "#features/accounts/language";
import { users } from "#features/accounts/tables";
import { linkFor } from "#features/notifications/alert-link";
import { dataOf, notificationColumns } from "#features/notifications/stored";
import { newsMailings, notifications } from "#features/notifications/tables";
import { listUnreadNotifications, type StoredRow } from "#features/notifications/unread";
import { saveMailing, unsubscribeLink } from "./subscription";
import { isUnmailedNews, mailDueAt, STALE_AFTER_DAYS, UNREAD_MINUTES } from "./timing";

const ITEMS_PER_MAIL = 20;

function subjectOf(row: StoredRow): string {
  const { title, body } = notificationWords(dataOf(row));
  // The title of these is only the name of a group or a person.
  const isName = row.topic === "group" || row.topic === "chat";
  return isName ? truncate(`${title}: ${body}`.replace(/\s+/g, " "), { length: 100, separator: " " }) : title;
}

function paragraphOf(runtime: Runtime, row: StoredRow, userId: UserId): string {
  const { title, body } = notificationWords(dataOf(row));
  return [title, body, linkFor(runtime, dataOf(row), userId)].join("\n");
}

function composeNews(runtime: Runtime, userId: UserId, rows: StoredRow[]): Omit<Mail, "to"> {
  const inbox = webLink(runtime.publicUrl, screenPath("Notifications"));
  const unsubscribe = unsubscribeLink(runtime, userId);
  const [first, second] = rows;
  const paragraphs = [
    ...rows.slice(0, ITEMS_PER_MAIL).map((row) => paragraphOf(runtime, row, userId)),
    rows.length > ITEMS_PER_MAIL && `${t("There is more in your inbox:")}\n${inbox}`,
    `${t("To get news less often, or not at all, open this link. Emergency alerts will still reach you.")}\n${unsubscribe}`,
  ];
  return {
    subject: first && !second ? subjectOf(first) : t("News from your neighbours"),
    text: paragraphs.filter(Boolean).join("\n\n"),
    // RFC 8058.
    headers: {
      "List-Unsubscribe": `<${unsubscribe}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

/** Mails one person all their unread news. Its key is their id, so two never run at once. */
export const mailUnreadNews: Job<{ userId: UserId }> = {
  name: "news mail",
  lane: "mail",
  priority: "news",
  giveUpAfterMs: STALE_AFTER_DAYS * millisecondsInDay,
  language: languageOf,
  async run(runtime, { userId }) {
    const now = runtime.clock.now();
    const [person] = await runtime.db
      .select({ email: users.email, frequency: newsMailings.frequency, mailedAt: newsMailings.mailedAt })
      .from(users)
      .leftJoin(newsMailings, eq(newsMailings.userId, users.id))
      .where(eq(users.id, userId));
    if (!person?.email || person.frequency === "never") return {};
    const { email, frequency, mailedAt } = person;
    const unread = await listUnreadNotifications(runtime, userId, sizes.unreadCounted, (stored) =>
      isUnmailedNews(stored, mailedAt, now),
    );
    const oldest = unread.at(-1);
    if (!oldest) return {};
    const dueAt = mailDueAt(oldest.createdAt, frequency, mailedAt);
    if (dueAt > now) return { again: { dueAt, priority: "news" } };

    const [due, young] = partition(unread, ({ createdAt }) => createdAt <= subMinutes(now, UNREAD_MINUTES));
    const { sent } = await runtime.mailer.send({ to: email, ...composeNews(runtime, userId, due) });
    await saveMailing(runtime.db, userId, { mailedAt: now });
    const next = young.at(-1);
    return { sent, again: next && { dueAt: mailDueAt(next.createdAt, frequency, now), priority: "news" } };
  },
};

export const mailAtOnce: Job<{ userId: UserId; notificationId: NotificationId }> = {
  name: "membership mail",
  lane: "mail",
  priority: "ordinary",
  giveUpAfterMs: STALE_AFTER_DAYS * millisecondsInDay,
  language: languageOf,
  async run(runtime, { userId, notificationId }) {
    const [row] = await runtime.db
      .select({ ...notificationColumns, email: users.email })
      .from(notifications)
      .innerJoin(users, eq(users.id, userId))
      .where(eq(notifications.id, notificationId));
    if (!row?.email) return {};
    return runtime.mailer.send({
      to: row.email,
      subject: subjectOf(row),
      text: paragraphOf(runtime, row, userId),
    });
  },
};
