import type { UserId } from "@watch/shared/contracts/ids";
import { sizes } from "@watch/shared/limits";
import { subMinutes } from "date-fns";
import { and, gt, inArray } from "drizzle-orm";
import { type NotificationTopic, notificationTopic } from "@watch/shared/contracts/notifications";
import { amongIds } from "#platform/db/columns";
import { perRuntime, type Runtime } from "#platform/runtime";
import type { Notification } from "#features/notifications/notification";
import { notifications } from "#features/notifications/tables";
import { type Addressed, messagesFor, messagesTo, type NtfyMessage } from "./messages";
import { recordListening } from "./topics";

export interface NtfyStream {
  fingerprints: string[];
  send(fingerprint: string, message: NtfyMessage): void;
  keepAlive(): void;
  end(): void;
}

interface NtfyStreams {
  /** Returns the function that removes the stream. */
  add(stream: NtfyStream): () => void;
  /** Each stream drops the repeat that follows once the notification is stored. */
  announce(notification: Notification, userIds: UserId[]): void;
  endAll(): void;
  /** Whether the last try to read new notifications failed. */
  isBehind(): boolean;
}

// The ntfy app gives up on a stream after 77 s of silence, and many proxies after 60 s.
const KEEP_ALIVE_MS = 45_000;
const TICK_MS = 1000;

function fingerprintsOf(streams: Iterable<NtfyStream>): string[] {
  return [...streams].flatMap(({ fingerprints }) => fingerprints);
}

function deliver(streams: Set<NtfyStream>, messages: Addressed[]): void {
  const byTopic = Map.groupBy(messages, ({ fingerprint }) => fingerprint);
  for (const stream of streams) {
    for (const { fingerprint, message } of stream.fingerprints.flatMap((key) => byTopic.get(key) ?? [])) {
      stream.send(fingerprint, message);
    }
  }
}

/** Sends the recent notifications of these topics that are not among `sentIds`, and returns the ids of all recent ones. */
async function sendNew(
  runtime: Runtime,
  streams: Set<NtfyStream>,
  topics: NotificationTopic[],
  sentIds: Set<string>,
): Promise<Set<string>> {
  const db = topics.includes("alert") ? runtime.urgentDb : runtime.db;
  const recent = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        inArray(notifications.topic, topics),
        gt(notifications.createdAt, subMinutes(runtime.clock.now(), 5)),
      ),
    );
  const newIds = recent.map(({ id }) => id).filter((id) => !sentIds.has(id));
  if (newIds.length > 0) {
    deliver(streams, await messagesFor(runtime, fingerprintsOf(streams), amongIds(notifications.id, newIds)));
  }
  return new Set(recent.map(({ id }) => id));
}

/** News is read apart, so that no alert waits for it. What a failed read misses goes with the next. */
function newsSender(runtime: Runtime, streams: Set<NtfyStream>): () => void {
  const topics = notificationTopic.exclude(["alert"]).options;
  let sentIds = new Set<string>();
  let reading = Promise.resolve();
  return () => {
    reading = reading
      .then(async () => {
        if (streams.size > 0) sentIds = await sendNew(runtime, streams, topics, sentIds);
      })
      .catch((error: unknown) => runtime.log.warn({ err: error }, "ntfy news failed"));
  };
}

/** Also ends the streams whose topics have all been revoked. */
async function keepAlive(runtime: Runtime, streams: NtfyStream[]): Promise<void> {
  const live = new Set(await recordListening(runtime, fingerprintsOf(streams)));
  for (const stream of streams) {
    if (stream.fingerprints.some((fingerprint) => live.has(fingerprint))) stream.keepAlive();
    else stream.end();
  }
}

/** The streams that this server holds. It reads notifications when woken, and never polls for them. */
export const ntfyStreamsOf = perRuntime((runtime): NtfyStreams => {
  const streams = new Set<NtfyStream>();
  const report = (error: unknown): void => runtime.log.warn({ err: error }, "ntfy streams are behind");
  let sentIds = new Set<string>();
  let reading = Promise.resolve();
  let behind = false;
  let keptAliveAt = 0;
  let timer: NodeJS.Timeout | undefined;

  // One read at a time, so that an ending never overtakes its alert.
  function catchUp(): void {
    reading = reading.then(async () => {
      try {
        if (streams.size > 0) sentIds = await sendNew(runtime, streams, ["alert"], sentIds);
        behind = false;
      } catch (error) {
        behind = true;
        report(error);
      }
    });
  }

  function tick(): void {
    if (behind) catchUp();
    if (Math.abs(runtime.clock.now().getTime() - keptAliveAt) < KEEP_ALIVE_MS) return;
    keptAliveAt = runtime.clock.now().getTime();
    keepAlive(runtime, [...streams]).catch(report);
  }

  runtime.broadcaster.onWake(catchUp);
  runtime.broadcaster.onWake(newsSender(runtime, streams));
  return {
    isBehind: () => behind && streams.size > 0,
    endAll: () => streams.forEach((stream) => stream.end()),
    announce(notification, userIds) {
      if (streams.size === 0) return;
      reading = reading
        .then(async () => deliver(streams, await messagesTo(runtime, userIds, notification)))
        .catch(report);
    },
    add(stream) {
      // The oldest goes: it is most likely a connection that died unnoticed.
      const sameTopic = [...streams].filter(({ fingerprints }) => fingerprints[0] === stream.fingerprints[0]);
      if (sameTopic.length >= sizes.ntfyStreamsPerTopic) sameTopic[0]?.end();
      if (streams.size === 0) {
        keptAliveAt = runtime.clock.now().getTime();
        timer = setInterval(tick, TICK_MS).unref();
      }
      streams.add(stream);
      return () => {
        streams.delete(stream);
        if (streams.size === 0) clearInterval(timer);
      };
    },
  };
});
