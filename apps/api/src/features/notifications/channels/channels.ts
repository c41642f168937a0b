import type { Runtime } from "#platform/runtime";
import type { Channel } from "./channel";
import { localPushGateway } from "./in-app/local-gateway";
import { mailChannel } from "./mail";
import { newsChannel } from "./news/channel";
import { ntfyChannel } from "./ntfy/channel";
import { pushChannel } from "./push-gateway";
import { smsChannel } from "./sms/channel";

export const channels: Channel[] = [
  pushChannel("in-app", localPushGateway),
  ntfyChannel,
  mailChannel,
  smsChannel,
  newsChannel,
];

export function failingChannels(runtime: Runtime): string[] {
  // Every notification passes through the local lane first.
  const isFailing = (channel: Channel): boolean =>
    runtime.outbox.isFailing("local") ||
    runtime.outbox.isFailing(channel.name) ||
    Boolean(channel.isFailing?.(runtime));
  return channels.filter(isFailing).map(({ name }) => name);
}
