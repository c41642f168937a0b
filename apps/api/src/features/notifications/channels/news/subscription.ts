import { ids, type UserId } from "@watch/shared/contracts/ids";
import type { NewsFrequency } from "@watch/shared/contracts/notifications";
import { eq } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import type { Runtime } from "#platform/runtime";
import { users } from "#features/accounts/tables";
import { newsMailings } from "#features/notifications/tables";

export const UNSUBSCRIBE_PATH = "/unsubscribe";

export async function readFrequency(db: Db, userId: UserId): Promise<NewsFrequency> {
  const [row] = await db.select().from(newsMailings).where(eq(newsMailings.userId, userId));
  return row?.frequency ?? "soon";
}

export async function saveMailing(
  db: Db,
  userId: UserId,
  change: { frequency: NewsFrequency } | { mailedAt: Date },
): Promise<void> {
  await db
    .insert(newsMailings)
    .values({ userId, ...change })
    .onConflictDoUpdate({ target: newsMailings.userId, set: change });
}

function keyOf({ secrets }: Runtime, userId: UserId): string {
  return `${userId}.${secrets.fingerprint(`unsubscribe ${userId}`)}`;
}

/** A secret: it changes how often this person is mailed news, with no sign-in. It does nothing else. */
export function unsubscribeLink(runtime: Runtime, userId: UserId): string {
  return `${runtime.publicUrl}${UNSUBSCRIBE_PATH}/${keyOf(runtime, userId)}`;
}

export async function findSubscriber(runtime: Runtime, key: string): Promise<UserId | undefined> {
  const { db, secrets } = runtime;
  const userId = ids.user.safeParse(key.split(".")[0]).data;
  // Hashes are compared, so that the time that it takes says nothing about the right key.
  if (!userId || secrets.fingerprint(key) !== secrets.fingerprint(keyOf(runtime, userId))) return undefined;
  return (await db.$count(users, eq(users.id, userId))) > 0 ? userId : undefined;
}
