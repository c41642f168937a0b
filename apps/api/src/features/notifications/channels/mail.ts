import { t } from "@watch/shared/i18n/translate";
import { notificationWords } from "@watch/shared/rules/notification-words";
import { sql } from "drizzle-orm";
import { uniq } from "es-toolkit";
import { users } from "#features/accounts/tables";
import type { Channel } from "./channel";
import type { AlertItem } from "./medium";
import { messageChannel } from "./message-channel";

function paragraphsOf({ notification, place, link }: AlertItem): string {
  const { title, body } = notificationWords(notification);
  return [title, place, body, link].filter(Boolean).join("\n\n");
}

export const mailChannel: Channel = messageChannel({
  name: "mail",
  isSetUp: () => true,
  isLoud: false,
  addressOf: (userId) => sql`(select email from ${users} where ${users.id} = ${userId})`,
  sendAlerts({ mailer }, to, items) {
    const titles = uniq(items.map(({ notification }) => notificationWords(notification).title));
    const footer = t(
      "Neighbourhood Watch does not contact the emergency services. The link is yours alone, so do not pass this e-mail on.",
    );
    return mailer.send({
      to,
      subject: titles.slice(0, 2).join(" / ") + (titles.length > 2 ? ` (+${titles.length - 2})` : ""),
      text: [...items.map(paragraphsOf), footer].join("\n\n\n"),
    });
  },
  sendTest({ mailer }, to, test) {
    const { title, body } = notificationWords(test);
    return mailer.send({ to, subject: title, text: body });
  },
});
