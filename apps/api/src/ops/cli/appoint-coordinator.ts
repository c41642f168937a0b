import { existsSync } from "node:fs";
import { join } from "node:path";
import type { GroupId } from "@watch/shared/contracts/ids";
import type { Db } from "#platform/db/database";
import { DataFolderInUse } from "#platform/db/embedded";
import type { Settings } from "#platform/settings";
import { SECRETS } from "#platform/files/data-folder";
import { appointCoordinator } from "#features/groups/roles";
import { groups } from "#features/groups/tables";
import { type RunningServer, startServer } from "../../server";
import { OperatorError } from "#platform/operator-error";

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

/** Starts a server on a spare loopback port, with no jobs, so that the change follows the usual rules. */
async function startServerWithoutJobs(settings: Settings): Promise<RunningServer> {
  if (!existsSync(join(settings.dataDir, SECRETS))) {
    throw new OperatorError(
      `There is no data in ${settings.dataDir}. Run this with the server's own settings.`,
    );
  }
  try {
    return await startServer({ ...settings, host: "127.0.0.1", port: 0 }, { doesJobs: false });
  } catch (error) {
    if (!(error instanceof DataFolderInUse)) throw error;
    throw new OperatorError(
      "The server is running, and the embedded database takes one program at a time. Stop the server, run this again, then start it.",
    );
  }
}

export async function appoint(settings: Settings, address: string, group: string): Promise<void> {
  const server = await startServerWithoutJobs(settings);
  try {
    const { runtime } = server;
    const appointed = await appointCoordinator(runtime, await findGroupId(runtime.db, group), address);
    console.log(`${appointed.displayName} is now a coordinator of ${appointed.groupName}.`);
  } finally {
    await server.stop();
  }
}
