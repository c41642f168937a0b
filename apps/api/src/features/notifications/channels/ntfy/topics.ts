import { randomBytes } from "node:crypto";
import type { UserId } from "@watch/shared/contracts/ids";
import type { NtfySubscription } from "@watch/shared/contracts/notifications";
import { eq, inArray } from "drizzle-orm";
import type { Caller } from "#platform/authentication";
import { onlyRow } from "#platform/db/rows";
import { nextSeq } from "#platform/db/sequence";
import type { Runtime } from "#platform/runtime";
import { ntfyTopics } from "#features/notifications/tables";

export const topicPrefix = "watch-";

async function present(
  { secrets, publicUrl }: Runtime,
  row: typeof ntfyTopics.$inferSelect,
): Promise<NtfySubscription> {
  const topic = await secrets.unseal(row.sealedTopic);
  const { host, protocol } = new URL(publicUrl);
  const options = `display=Neighbourhood+Watch${protocol === "https:" ? "" : "&secure=false"}`;
  return {
    topic,
    url: `${publicUrl}/${topic}`,
    subscribeUrl: `ntfy://${host}/${topic}?${options}`,
    heardAt: row.heardAt?.toISOString() ?? null,
  };
}

export async function readTopic(
  runtime: Runtime,
  userId: UserId,
): Promise<{ subscription: NtfySubscription | null }> {
  const [row] = await runtime.db.select().from(ntfyTopics).where(eq(ntfyTopics.userId, userId));
  return { subscription: row ? await present(runtime, row) : null };
}

export async function enableTopic(
  runtime: Runtime,
  caller: Caller,
): Promise<{ subscription: NtfySubscription }> {
  const { db, secrets } = runtime;
  const topic = topicPrefix + randomBytes(16).toString("hex");
  const row = await db
    .insert(ntfyTopics)
    .values({
      ...caller,
      fingerprint: secrets.fingerprint(topic),
      sealedTopic: await secrets.seal(topic),
      sinceSeq: nextSeq,
    })
    .onConflictDoUpdate({ target: ntfyTopics.userId, set: { sessionId: caller.sessionId } })
    .returning()
    .then(onlyRow);
  return { subscription: await present(runtime, row) };
}

export async function revokeTopic({ db }: Runtime, userId: UserId): Promise<void> {
  await db.delete(ntfyTopics).where(eq(ntfyTopics.userId, userId));
}

/** Notes that a client is listening to these topics, and returns those that have not been revoked. */
export async function recordListening({ db, clock }: Runtime, fingerprints: string[]): Promise<string[]> {
  const live = await db
    .update(ntfyTopics)
    .set({ heardAt: clock.now() })
    .where(inArray(ntfyTopics.fingerprint, fingerprints))
    .returning({ fingerprint: ntfyTopics.fingerprint });
  return live.map(({ fingerprint }) => fingerprint);
}
