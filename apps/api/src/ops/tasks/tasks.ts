import type { GroupId } from "@watch/shared/contracts/ids";
import { appointCoordinator } from "#features/groups/roles";
import { groups } from "#features/groups/tables";
import { approveGroup } from "#features/invitations/approval";
import type { Db } from "#platform/db/database";
import { OperatorError } from "#platform/operator-error";
import type { Runtime } from "#platform/runtime";

/** Takes the command's arguments, and returns the line to print. */
type Task = (runtime: Runtime, words: string[]) => Promise<string>;

async function findGroupId(db: Db, nameOrId: string): Promise<GroupId> {
  const all = await db
    .select({ id: groups.id, name: groups.name, members: groups.memberCount })
    .from(groups)
    .orderBy(groups.name);
  const wanted = nameOrId.trim().normalize().toLowerCase();
  const matches = all.filter(({ id, name }) => id === wanted || name.normalize().toLowerCase() === wanted);
  if (matches[0] && matches.length === 1) return matches[0].id;
  const [heading, choices] =
    matches.length > 1
      ? ["Several groups have that name. Give the id of one:", matches]
      : ["No group has that name or id. The groups are:", all];
  const lines = choices.map(({ id, name, members }) => `  ${id}  ${name} (members: ${members})`);
  throw new OperatorError([heading, ...lines].join("\n"));
}

/** The operator's commands that change the database. `runTask` runs them, whether or not the server is up. */
export const tasks = {
  "approve-group": async (runtime, [group = ""]) => {
    const { groupName, released } = await approveGroup(runtime, await findGroupId(runtime.db, group));
    return `${groupName} is approved. Invitations that now go out: ${released}.`;
  },
  "appoint-coordinator": async (runtime, [address = "", group = ""]) => {
    const appointed = await appointCoordinator(runtime, await findGroupId(runtime.db, group), address);
    return `${appointed.displayName} is now a coordinator of ${appointed.groupName}.`;
  },
} satisfies Record<string, Task>;

export type TaskName = keyof typeof tasks;
