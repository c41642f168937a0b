import type { UserId } from "@watch/shared/contracts/ids";
import type { NameMarks, NamesakeMark } from "@watch/shared/contracts/name-marks";
import { and, eq, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Runtime } from "#platform/runtime";
import { groupIdsOfMember, isCoordinator } from "./audience";
import { knownNames, memberships } from "./tables";

/** Those who have left keep their numbers, so that nobody inherits one. A sole present bearer needs none. */
function markNamesakes(bearers: { userId: UserId; isPresent: boolean }[]): NamesakeMark[] {
  if (bearers.length < 2) return [];
  const marks = bearers.map(({ userId, isPresent }, index) => ({
    userId,
    number: isPresent ? index + 1 : null,
  }));
  const gone = marks.filter(({ number }) => number === null);
  return marks.length - gone.length > 1 ? marks : gone;
}

/** It reads only the coordinators and the common names, however large the groups are. */
export async function readNameMarks({ db }: Runtime, userId: UserId): Promise<NameMarks> {
  const groupIds = await groupIdsOfMember(db, userId);
  const coordinators = await db
    .select({ userId: memberships.userId, groupId: memberships.groupId, title: memberships.title })
    .from(memberships)
    .where(and(amongIds(memberships.groupId, groupIds), isCoordinator))
    .orderBy(memberships.joinedSeq);
  const member = db
    .select({ role: memberships.role })
    .from(memberships)
    .where(and(eq(memberships.groupId, knownNames.groupId), eq(memberships.userId, knownNames.userId)))
    .limit(1)
    .as("member");
  const bearers = await db
    .select({
      userId: knownNames.userId,
      look: knownNames.look,
      isPresent: sql<boolean>`count(${member.role}) > 0`,
    })
    .from(knownNames)
    .leftJoinLateral(member, sql`true`)
    .where(and(amongIds(knownNames.groupId, groupIds), sql`${knownNames.common}`))
    .groupBy(knownNames.userId, knownNames.look)
    .orderBy(sql`min(${knownNames.seq})`, knownNames.userId);
  return {
    coordinators,
    namesakes: [...Map.groupBy(bearers, ({ look }) => look).values()].flatMap(markNamesakes),
  };
}
