import { randomUUID } from "node:crypto";
import type { GroupId } from "@watch/shared/contracts/ids";
import { signAccessToken } from "@watch/api/features/accounts/sessions";
import { sessions } from "@watch/api/features/accounts/session-tables";
import { takeSeq } from "@watch/api/platform/db/sequence";
import { labelWithKeys, nameKeys } from "@watch/api/features/groups/roster-keys";
import { groups, memberships } from "@watch/api/features/groups/tables";
import { users } from "@watch/api/features/accounts/tables";
import { newId } from "@watch/api/platform/ids";
import type { Runtime } from "@watch/api/platform/runtime";
import { addYears } from "date-fns";
import { eq, sql } from "drizzle-orm";
import type { Identity } from "./people";

const ROWS_PER_INSERT = 1000;

interface Details {
  user?: Partial<typeof users.$inferInsert>;
  membership?: Partial<typeof memberships.$inferInsert>;
}

/** Writes signed-in members straight into the database, for tests and benchmarks that need thousands. */
export async function seedMembers(
  runtime: Pick<Runtime, "db" | "secrets" | "clock">,
  groupId: GroupId,
  count: number,
  nameOf: (index: number) => string = (index) => `Resident ${index + 1}`,
  detailsOf: (index: number) => Details = () => ({}),
): Promise<Identity[]> {
  const { db, secrets } = runtime;
  const now = runtime.clock.now();
  const seq = await takeSeq(db);
  const crowd = Array.from({ length: count }, (_, index) => {
    const id = newId("user");
    return {
      id,
      sessionId: newId("session"),
      name: nameOf(index),
      email: `${id}@example.org`,
      refreshToken: randomUUID(),
    };
  });

  for (let start = 0; start < count; start += ROWS_PER_INSERT) {
    const some = crowd.slice(start, start + ROWS_PER_INSERT);
    await db.insert(users).values(
      some.map(({ id, email, name }, index) => ({
        id,
        email,
        displayName: name,
        createdAt: now,
        ...detailsOf(start + index).user,
      })),
    );
    await db.insert(sessions).values(
      some.map(({ id, sessionId, refreshToken }) => ({
        id: sessionId,
        userId: id,
        refreshTokenFingerprint: secrets.fingerprint(refreshToken),
        expiresAt: addYears(now, 1),
      })),
    );
    await db.insert(memberships).values(
      some.map(({ id, name }, index) => ({
        groupId,
        userId: id,
        role: "member" as const,
        joinedAt: now,
        joinedSeq: seq,
        ...nameKeys(name),
        ...labelWithKeys(null),
        ...detailsOf(start + index).membership,
      })),
    );
  }
  await db
    .update(groups)
    .set({ memberCount: sql`${groups.memberCount} + ${count}` })
    .where(eq(groups.id, groupId));

  return Promise.all(
    crowd.map(async ({ sessionId, ...person }) => ({
      ...person,
      accessToken: await signAccessToken(secrets, now, { userId: person.id, sessionId }),
    })),
  );
}
