import { randomUUID } from "node:crypto";
import type { Group, NewGroup } from "@watch/shared/contracts/groups";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { and, eq, gt } from "drizzle-orm";
import { conversations } from "../conversations/tables";
import { mapPage, markCursor, readCursor, toPage } from "../db/paging";
import { idTaken } from "../errors";
import { lockUser } from "../people/profile";
import type { Runtime } from "../runtime";
import { spend } from "../throttle/throttle";
import { transact } from "../work";
import { randomJoinCode } from "./codes";
import { type Seat, viewGroup } from "./gate";
import { admit } from "./membership";
import { groups, memberships } from "./tables";

export function presentGroup({ group, membership: { role } }: Seat): Group {
  return {
    ...group,
    role,
    inviteCode: role === "coordinator" ? group.inviteCode : undefined,
    createdAt: group.createdAt.toISOString(),
  };
}

export async function listGroups(
  { db }: Runtime,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Group>> {
  const seats = await db
    .select({ group: groups, membership: memberships })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(
      and(eq(memberships.userId, userId), gt(memberships.joinedMark, readCursor(markCursor, cursor) ?? 0)),
    )
    .orderBy(memberships.joinedMark)
    .limit(limit + 1);
  return mapPage(
    toPage(seats, limit, (seat) => seat.membership.joinedMark),
    presentGroup,
  );
}

export async function readGroup({ db }: Runtime, userId: string, groupId: string): Promise<Group> {
  return presentGroup(await viewGroup(db, userId, groupId, "read"));
}

export function createGroup(runtime: Runtime, userId: string, input: NewGroup): Promise<Group> {
  const { id = randomUUID(), ...fields } = input;
  return transact(runtime, async (work) => {
    await lockUser(work, userId);
    const [created] = await work.db
      .insert(groups)
      .values({ ...fields, id, inviteCode: randomJoinCode(), createdBy: userId, createdAt: work.now })
      .onConflictDoNothing({ target: groups.id })
      .returning();
    if (created) {
      await spend(work, "newGroupsPerPerson", userId);
      await work.db.insert(conversations).values({ id, groupId: id });
      await admit(work, id, userId, "coordinator");
    } else if ((await work.db.$count(groups, and(eq(groups.id, id), eq(groups.createdBy, userId)))) === 0) {
      throw idTaken();
    }
    return presentGroup(await viewGroup(work.db, userId, id, "read"));
  });
}
