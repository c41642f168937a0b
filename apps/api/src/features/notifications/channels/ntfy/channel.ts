import { inboxOnlyKinds } from "@watch/shared/rules/news";
import { millisecondsInHour } from "date-fns/constants";
import { enqueue, type Job } from "#platform/outbox/jobs";
import { type Channel, priorityOf } from "../channel";
import { ntfyStreamsOf } from "./streams";

/** Any server may hold a recipient's stream, so each is told to read what is new. */
const wakeStreams: Job<object> = {
  name: "ntfy notification",
  lane: "ntfy",
  priority: "alert",
  giveUpAfterMs: millisecondsInHour,
  run: ({ broadcaster }) => Promise.resolve(broadcaster.wakeServers()),
};

export const ntfyChannel: Channel = {
  name: "ntfy",
  jobs: [wakeStreams],
  async queue(tx, notification) {
    if (inboxOnlyKinds.includes(notification.kind)) return;
    await enqueue(tx, wakeStreams, [{}], { priority: priorityOf(notification) });
  },
  announce: (runtime, notification, userIds) => ntfyStreamsOf(runtime).announce(notification, userIds),
  isFailing: (runtime) => ntfyStreamsOf(runtime).isBehind(),
};
