import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import { millisecondsInDay } from "date-fns/constants";
import { enqueue, type Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import type { Notification } from "../notification";
import { listRecipients, upToDate } from "../recipients";
import { type Channel, priorityOf } from "./channel";

export interface PushToken {
  token: string;
  sessionId: SessionId;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  unregister(token: PushToken): Promise<void>;
  /** Tried again when it throws. Delivering the same id twice must have no second effect. */
  deliver(userIds: UserId[], payload: Notification): Promise<void>;
}

/** Makes a channel of a gateway, which is all that a push vendor would need. It carries every kind. */
export function pushChannel(name: string, gatewayOf: (runtime: Runtime) => PushGateway): Channel {
  const push: Job<Notification> = {
    name: `${name} notification`,
    lane: name,
    priority: "ordinary",
    giveUpAfterMs: millisecondsInDay,
    async run(runtime, queued) {
      const notification = await upToDate(runtime, queued);
      if (!notification) return;
      await gatewayOf(runtime).deliver(await listRecipients(runtime, notification), notification);
    },
  };
  return {
    name,
    jobs: [push],
    queue: (tx, notification) => enqueue(tx, push, [notification], { priority: priorityOf(notification) }),
  };
}
