import { randomBytes } from "node:crypto";
import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import type { TokenPair } from "@watch/shared/contracts/sessions";
import { addMinutes, addYears } from "date-fns";
import { eq, lte } from "drizzle-orm";
import { jwtVerify, SignJWT } from "jose";
import type { Caller } from "#platform/authentication";
import { amongIds } from "#platform/db/columns";
import { inBatches } from "#platform/db/batches";
import type { Db } from "#platform/db/database";
import { retryAfterMissedDeadline } from "#platform/db/deadlines";
import { onlyRow } from "#platform/db/rows";
import { HttpError, unauthorized } from "#platform/errors";
import { newId } from "#platform/ids";
import { perRuntime, type Runtime } from "#platform/runtime";
import type { Secrets } from "#platform/secrets";
import type { Transaction } from "#platform/transaction";
import { sessions } from "./session-tables";
import type { DeviceKind } from "./user-agent";

const ACCESS_TOKEN_MINUTES = 15;
// An emergency may be the first time in a long while that someone opens the app.
export const IDLE_SESSION_YEARS = 3;

const callerColumns = { userId: sessions.userId, sessionId: sessions.id };

export function signAccessToken(secrets: Secrets, now: Date, { userId, sessionId }: Caller): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_MINUTES))
    .sign(secrets.accessTokenKey);
}

export async function openSession(
  { db, now, runtime: { secrets } }: Transaction,
  userId: UserId,
  device: DeviceKind,
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString("base64url");
  const caller = await db
    .insert(sessions)
    .values({
      ...device,
      userId,
      createdAt: now,
      refreshTokenFingerprint: secrets.fingerprint(refreshToken),
      expiresAt: addYears(now, IDLE_SESSION_YEARS),
    })
    .returning(callerColumns)
    .then(onlyRow);
  return { accessToken: await signAccessToken(secrets, now, caller), refreshToken };
}

/** The refresh token stays the same, so a lost response or two racing refreshes cannot sign anyone out. */
export async function refreshSession(
  runtime: Runtime,
  refreshToken: string,
): Promise<TokenPair & { userId: UserId }> {
  const { urgentDb, secrets, clock } = runtime;
  const now = clock.now();
  const [caller] = await retryAfterMissedDeadline(() =>
    urgentDb
      .update(sessions)
      .set({ expiresAt: addYears(now, IDLE_SESSION_YEARS) })
      .where(eq(sessions.refreshTokenFingerprint, secrets.fingerprint(refreshToken)))
      .returning(callerColumns),
  );
  if (!caller) throw unauthorized();
  return { accessToken: await signAccessToken(secrets, now, caller), refreshToken, userId: caller.userId };
}

export async function endSession({ db, broadcaster }: Runtime, tokenFingerprint: string): Promise<void> {
  const [ended] = await db
    .delete(sessions)
    .where(eq(sessions.refreshTokenFingerprint, tokenFingerprint))
    .returning(callerColumns);
  if (ended) broadcaster.disconnect(ended.userId, ended.sessionId);
}

/** An alert must not wait out the deadlines of a look-up before its own. */
const LONGEST_WAIT_FOR_BATCH_MS = 1000;

/** Batched, because 2,000 phones reconnect in the same second. */
function sessionFinder(db: Db): (sessionId: SessionId) => Promise<Caller> {
  return inBatches<SessionId, Caller>(async (ids) => {
    const callers = await retryAfterMissedDeadline(() =>
      db.select(callerColumns).from(sessions).where(amongIds(sessions.id, ids)),
    );
    const found = new Map(callers.map((caller) => [caller.sessionId, caller]));
    return ids.map((id) => found.get(id) ?? unauthorized());
  }, LONGEST_WAIT_FOR_BATCH_MS);
}

const findersOf = perRuntime(({ db, urgentDb }) => ({
  ordinary: sessionFinder(db),
  urgent: sessionFinder(urgentDb),
}));

async function sessionIdIn({ secrets, clock }: Runtime, token: string): Promise<SessionId> {
  const { payload } = await jwtVerify<{ sid: SessionId }>(token, secrets.accessTokenKey, {
    algorithms: ["HS256"],
    currentDate: clock.now(),
  }).catch(() => {
    throw unauthorized();
  });
  return payload.sid;
}

/** The one check of an access token, for HTTP and sockets alike. Its session is looked up every time. */
export async function identify(
  runtime: Runtime,
  token: unknown,
  { urgent }: { urgent?: boolean } = {},
): Promise<Caller> {
  if (typeof token !== "string") throw unauthorized();
  const sessionId = await sessionIdIn(runtime, token);
  return findersOf(runtime)[urgent ? "urgent" : "ordinary"](sessionId);
}

/** Throws if the session has ended since its token was checked. */
export function confirmSession(runtime: Runtime, { sessionId }: Caller): Promise<Caller> {
  return findersOf(runtime).ordinary(sessionId);
}

/** Looks up a session that does not exist, in the same batches as an alert's. */
export async function probe(runtime: Runtime): Promise<void> {
  await findersOf(runtime)
    .urgent(newId("session"))
    .catch((error: unknown) => {
      if (!(error instanceof HttpError)) throw error;
    });
}

/** Only this ends an idle session, since chores do not run on a clock that has jumped. */
export async function deleteExpiredSessions({ db, clock }: Runtime): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}
