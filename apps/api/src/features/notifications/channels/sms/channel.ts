import { notificationWords } from "@watch/shared/rules/notification-words";
import { sql } from "drizzle-orm";
import { phoneNumbers } from "#features/notifications/tables";
import type { JobOutcome } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { plainPunctuation } from "#platform/sms/length";
import type { Channel } from "../channel";
import { messageChannel } from "../message-channel";
import { textAbout } from "./words";

export async function sendText({ texts }: Runtime, to: string, text: string): Promise<JobOutcome> {
  return { sent: await texts?.send(to, plainPunctuation(text)) };
}

export const smsChannel: Channel = {
  ...messageChannel({
    name: "sms",
    isSetUp: ({ texts }) => texts !== undefined,
    isLoud: true,
    addressOf: (userId) =>
      sql`(select confirmed from ${phoneNumbers} where ${phoneNumbers.userId} = ${userId})`,
    sendAlerts: (runtime, to, items) => sendText(runtime, to, textAbout(items)),
    sendTest: (runtime, to, test) => sendText(runtime, to, notificationWords(test).title),
  }),
  isFailing: ({ texts }) => texts?.isHolding() ?? false,
};
