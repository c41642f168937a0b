import { t } from "@watch/shared/i18n/translate";
import { randomUUID } from "node:crypto";
import { sizes } from "@watch/shared/limits";
import { getUnixTime } from "date-fns";
import { inArray } from "drizzle-orm";
import { ntfyTopics } from "#features/notifications/tables";
import { forbidden } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { messagesFor, type NtfyMessage, sinceCondition } from "./messages";
import { type NtfyStream, ntfyStreamsOf } from "./streams";
import { recordListening } from "./topics";

/** By fingerprint. */
export type Topics = Map<string, string>;

/** The ntfy app asks for all its topics on a server at once, revoked ones too. Returns the live ones. */
export async function authoriseTopics(runtime: Runtime, commaSeparated: string): Promise<Topics> {
  const asked = commaSeparated.split(",", sizes.ntfyStreamsPerTopic);
  const topics = new Map(asked.map((topic) => [runtime.secrets.fingerprint(topic), topic]));
  const live = await runtime.db
    .select()
    .from(ntfyTopics)
    .where(inArray(ntfyTopics.fingerprint, [...topics.keys()]));
  if (live.length === 0)
    throw forbidden("unknown_topic", t("This topic has been revoked. Set it up again in the app."));
  return new Map([...topics].filter(([key]) => live.some(({ fingerprint }) => fingerprint === key)));
}

/** What was missed since `since`, one JSON object on each line. It does not count as listening. */
export async function poll(runtime: Runtime, topics: Topics, since: string): Promise<string> {
  const missed = await messagesFor(runtime, [...topics.keys()], sinceCondition(runtime, since));
  return missed
    .map(({ fingerprint, message }) => `${JSON.stringify({ ...message, topic: topics.get(fingerprint) })}\n`)
    .join("");
}

/** An HTTP response or a WebSocket. */
interface Connection {
  write(json: string): void;
  /** The ntfy app reconnects only after an error. It takes a stream that ends cleanly for one that is open. */
  cutOff(): void;
}

/** Sends what was missed since `since`, and then whatever comes. Returns what to call once the client has gone. */
export function subscribe(
  runtime: Runtime,
  topics: Topics,
  since: string | undefined,
  connection: Connection,
): () => void {
  const openedAt = getUnixTime(runtime.clock.now());
  const sent = new Set<string>();

  function signal(event: "open" | "keepalive"): void {
    const time = getUnixTime(runtime.clock.now());
    connection.write(JSON.stringify({ id: randomUUID(), time, event, topic: [...topics.values()].join() }));
  }

  function sendOnce(fingerprint: string, message: NtfyMessage): void {
    if (sent.has(fingerprint + message.id)) return;
    sent.add(fingerprint + message.id);
    connection.write(JSON.stringify({ ...message, topic: topics.get(fingerprint) }));
  }

  const stream: NtfyStream = {
    fingerprints: [...topics.keys()],
    keepAlive: () => signal("keepalive"),
    // Notifications from before the stream opened are sent only if the replay asks for them.
    send: (fingerprint, message) => {
      if (message.time >= openedAt && message.id !== since) sendOnce(fingerprint, message);
    },
    end: () => {
      remove();
      connection.cutOff();
    },
  };

  async function begin(): Promise<void> {
    const missed = since
      ? await messagesFor(runtime, stream.fingerprints, sinceCondition(runtime, since))
      : [];
    for (const { fingerprint, message } of missed) sendOnce(fingerprint, message);
    await recordListening(runtime, stream.fingerprints);
  }

  signal("open");
  const remove = ntfyStreamsOf(runtime).add(stream);
  begin().catch((error: unknown) => {
    // The client connects again and asks for the same replay.
    runtime.log.warn({ err: error }, "ntfy replay failed");
    stream.end();
  });
  return remove;
}
