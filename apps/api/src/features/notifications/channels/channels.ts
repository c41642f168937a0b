import type { Runtime } from "#platform/runtime";
import type { Channel } from "./channel";
import { localPushGateway } from "./in-app/local-gateway";
import { mailChannel } from "./mail";
import { ntfyChannel } from "./ntfy/channel";
import { pushChannel } from "./push-gateway";

export const channels: Channel[] = [pushChannel("in-app", localPushGateway), ntfyChannel, mailChannel];

export function failingChannels(runtime: Runtime): string[] {
  return channels.filter((channel) => channel.isFailing(runtime)).map(({ name }) => name);
}
