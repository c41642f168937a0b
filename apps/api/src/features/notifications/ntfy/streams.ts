import { setTimeout as sleep } from "node:timers/promises";
import { sizes } from "@watch/shared/limits";
import { subMinutes } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { perRuntime, type Runtime } from "#platform/runtime";
import { notices } from "../tables";
import { messagesFor, type NtfyMessage } from "./messages";
import { hearFrom } from "./topics";

export interface NtfyStream {
  fingerprints: string[];
  send(fingerprint: string, message: NtfyMessage): void;
  keepAlive(): void;
  end(): void;
}

// Looking in the database, rather than being told, also finds what another server process delivered.
const POLL_MS = 250;
// The ntfy app gives up on a stream after 77 s of silence, and many proxies after 60 s.
const KEEP_ALIVE_MS = 45_000;

function watchNotices(runtime: Runtime, streams: Set<NtfyStream>): () => Promise<void> {
  let known = new Set<string>();
  let keptAliveAt = runtime.clock.now().getTime();
  const listenedTo = (): string[] => [...streams].flatMap(({ fingerprints }) => fingerprints);

  async function passOnNewNotices(): Promise<void> {
    const recent = await runtime.urgentDb
      .select({ id: notices.id })
      .from(notices)
      .where(and(eq(notices.topic, "alert"), gt(notices.createdAt, subMinutes(runtime.clock.now(), 5))));
    const fresh = recent.map(({ id }) => id).filter((id) => !known.has(id));
    if (fresh.length > 0) {
      const found = Map.groupBy(
        await messagesFor(runtime, listenedTo(), amongIds(notices.id, fresh)),
        (row) => row.fingerprint,
      );
      for (const stream of streams) {
        for (const { fingerprint, message } of stream.fingerprints.flatMap((key) => found.get(key) ?? [])) {
          stream.send(fingerprint, message);
        }
      }
    }
    known = new Set(recent.map(({ id }) => id));
  }

  async function keepAlive(): Promise<void> {
    keptAliveAt = runtime.clock.now().getTime();
    const asked = [...streams];
    const live = new Set(await hearFrom(runtime, listenedTo()));
    for (const stream of asked) {
      if (stream.fingerprints.some((fingerprint) => live.has(fingerprint))) stream.keepAlive();
      else stream.end();
    }
  }

  return async () => {
    await passOnNewNotices();
    if (runtime.clock.now().getTime() - keptAliveAt >= KEEP_ALIVE_MS) await keepAlive();
  };
}

/** Returns the function that adds a stream, which in turn returns the function that removes it. */
export const ntfyStreamsOf = perRuntime((runtime): ((stream: NtfyStream) => () => void) => {
  const streams = new Set<NtfyStream>();
  const look = watchNotices(runtime, streams);
  let polling = false;

  async function pollWhileListenedTo(): Promise<void> {
    polling = true;
    while (streams.size > 0) {
      await look().catch((error: unknown) => runtime.log.warn({ err: error }, "ntfy streams are behind"));
      await sleep(POLL_MS, undefined, { ref: false });
    }
    polling = false;
  }

  return (stream) => {
    // The oldest goes: it is most likely a connection that died unnoticed.
    const sameTopic = [...streams].filter(({ fingerprints }) => fingerprints[0] === stream.fingerprints[0]);
    if (sameTopic.length >= sizes.ntfyStreamsPerTopic) sameTopic[0]?.end();
    streams.add(stream);
    if (!polling) void pollWhileListenedTo();
    return () => void streams.delete(stream);
  };
});
