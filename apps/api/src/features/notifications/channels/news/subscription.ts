import { ids, type UserId } from "@watch/shared/contracts/ids";
import type { NewsFrequency } from "@watch/shared/contracts/notifications";
import { eq } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import type { Runtime } from "#platform/runtime";
import { users } from "#features/accounts/tables";
import { newsMailings } from "#features/notifications/tables";
import { linkToken, rowIdIn } from "#features/accounts/link-tokens";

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

/** A secret: it changes how often this person is mailed news, with no sign-in. It does nothing else. */
export function unsubscribeLink(runtime: Runtime, userId: UserId): string {
  return `${runtime.publicUrl}${UNSUBSCRIBE_PATH}/${linkToken(runtime.secrets, "unsubscribe", userId)}`;
}

export async function findSubscriber(runtime: Runtime, key: string): Promise<UserId | undefined> {
  const { db, secrets } = runtime;
  const userId = ids.user.safeParse(rowIdIn(secrets, "unsubscribe", key)).data;
  if (!userId) return undefined;
  return (await db.$count(users, eq(users.id, userId))) > 0 ? userId : undefined;
}
