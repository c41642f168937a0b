import type { SessionId } from "@watch/shared/contracts/ids";
import { DEVICE_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import type { SignedIn } from "@watch/shared/contracts/sessions";
import { t } from "@watch/shared/i18n/translate";
import { DEVICE_CODE_MINUTES } from "@watch/shared/limits";
import { addMinutes } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import { onlyRow } from "#platform/db/rows";
import { badRequest } from "#platform/errors";
import { randomCode } from "#platform/random-code";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { presentMe } from "./profile";
import { deviceCodes, sessions } from "./session-tables";
import { openSession } from "./sessions";
import { users } from "./tables";
import type { DeviceKind } from "./user-agent";

/** It replaces the code that this session showed before. */
export async function makeDeviceCode(
  { db, clock, secrets }: Runtime,
  sessionId: SessionId,
): Promise<{ code: string; expiresAt: string }> {
  const code = randomCode(DEVICE_CODE_LENGTH);
  const stored = {
    codeFingerprint: secrets.fingerprint(code),
    expiresAt: addMinutes(clock.now(), DEVICE_CODE_MINUTES),
  };
  await db
    .insert(deviceCodes)
    .values({ sessionId, ...stored })
    .onConflictDoUpdate({ target: deviceCodes.sessionId, set: stored });
  return { code, expiresAt: stored.expiresAt.toISOString() };
}

export function signInWithDeviceCode(runtime: Runtime, code: string, device: DeviceKind): Promise<SignedIn> {
  return inTransaction(runtime, async (tx) => {
    const [used] = await tx.db
      .delete(deviceCodes)
      .where(
        and(
          eq(deviceCodes.codeFingerprint, runtime.secrets.fingerprint(code)),
          gt(deviceCodes.expiresAt, tx.now),
        ),
      )
      .returning();
    if (!used) {
      throw badRequest(
        "wrong_code",
        t("That code is wrong or has expired. Get a new one on your other device."),
      );
    }
    const { user } = await tx.db
      .select({ user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.id, used.sessionId))
      .then(onlyRow);
    return { ...(await openSession(tx, user.id, device)), user: presentMe(user) };
  });
}
