import { anyId, type SessionId, type UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import type { SignedInDevice } from "@watch/shared/contracts/sessions";
import { subYears } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import type { Caller } from "#platform/authentication";
import { mapPage, nilId, readCursor, toPage } from "#platform/db/paging";
import { missing } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { sessions } from "./session-tables";
import { IDLE_SESSION_YEARS } from "./sessions";

export async function listDevices(
  { db }: Runtime,
  { userId, sessionId }: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<SignedInDevice>> {
  const after = (readCursor(anyId, cursor) ?? nilId) as SessionId;
  const rows = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.id, after)))
    .orderBy(sessions.id)
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ id }) => id),
    ({ id, system, browser, createdAt, expiresAt }) => ({
      id,
      current: id === sessionId,
      system,
      browser,
      createdAt: createdAt?.toISOString() ?? null,
      lastUsedAt: subYears(expiresAt, IDLE_SESSION_YEARS).toISOString(),
    }),
  );
}

/** Its push token and ntfy topic go with it. */
export async function signOutDevice(
  { db, broadcaster }: Runtime,
  userId: UserId,
  id: SessionId,
): Promise<void> {
  const { rowCount } = await db.delete(sessions).where(and(eq(sessions.id, id), eq(sessions.userId, userId)));
  if (!rowCount) throw missing();
  broadcaster.disconnect(userId, id);
}
