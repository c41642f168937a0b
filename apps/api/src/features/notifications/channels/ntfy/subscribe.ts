import { randomUUID } from "node:crypto";
import { sizes } from "@watch/shared/limits";
import { getUnixTime } from "date-fns";
import { forbidden } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { messagesFor, type NtfyMessage, sinceCondition } from "./messages";
import { type NtfyStream, ntfyStreamsOf } from "./streams";
import { recordListening } from "./topics";

/** The ntfy app asks for all its topics on a server at once, revoked ones too. Returns the live ones by fingerprint. */
export async function authoriseTopics(
  runtime: Runtime,
  commaSeparated: string,
): Promise<Map<string, string>> {
  const asked = commaSeparated.split(",", sizes.ntfyStreamsPerTopic);
  const topics = new Map(asked.map((topic) => [runtime.secrets.fingerprint(topic), topic]));
  const live = await recordListening(runtime, [...topics.keys()]);
  if (live.length === 0)
    throw forbidden("unknown_topic", "This topic has been revoked. Set it up again in the app.");
  return new Map([...topics].filter(([fingerprint]) => live.includes(fingerprint)));
}

/** ntfy's JSON stream: what was missed since `since`, and then, unless it is a poll, whatever comes. */
export function subscribe(
  runtime: Runtime,
  topics: Map<string, string>,
  { since, poll, cutOff }: { since: string | undefined; poll: boolean; cutOff: () => void },
): ReadableStream<Uint8Array> {
  const openedAt = getUnixTime(runtime.clock.now());
  const replays = poll || (since !== undefined && since !== "none");
  const sent = new Set<string>();
  let remove = (): void => {};
  let ended = false;

  function stop(): void {
    ended = true;
    remove();
  }

  return new ReadableStream({
    cancel: stop,
    async start(body) {
      const write = (line: object): void => {
        if (!ended) body.enqueue(Buffer.from(`${JSON.stringify(line)}\n`));
      };
      const signal = (event: "open" | "keepalive"): void =>
        write({
          id: randomUUID(),
          time: getUnixTime(runtime.clock.now()),
          event,
          topic: [...topics.values()].join(),
        });
      const sendOnce = (fingerprint: string, message: NtfyMessage): void => {
        if (!sent.has(fingerprint + message.id)) write({ ...message, topic: topics.get(fingerprint) });
        sent.add(fingerprint + message.id);
      };
      const stream: NtfyStream = {
        fingerprints: [...topics.keys()],
        keepAlive: () => signal("keepalive"),
        // Notifications from before the stream opened are sent only if the replay asks for them.
        send: (fingerprint, message) => {
          if (message.time >= openedAt && message.id !== since) sendOnce(fingerprint, message);
        },
        end: () => {
          // The ntfy app reconnects only after an error. It takes a stream that ends cleanly for one that is open.
          if (!ended) cutOff();
          stop();
        },
      };

      if (!poll) {
        signal("open");
        remove = ntfyStreamsOf(runtime).add(stream);
      }
      try {
        const missed = replays
          ? await messagesFor(runtime, stream.fingerprints, sinceCondition(runtime, since ?? "all"))
          : [];
        for (const { fingerprint, message } of missed) sendOnce(fingerprint, message);
        if (poll && !ended) body.close();
      } catch (error) {
        // The client connects again and asks for the same replay.
        runtime.log.warn({ err: error }, "ntfy replay failed");
        stream.end();
      }
    },
  });
}
