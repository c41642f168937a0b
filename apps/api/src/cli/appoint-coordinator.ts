import { and, eq } from "drizzle-orm";
import { openDatabase } from "../db/database";
import { DataFolderInUse } from "../db/embedded/folder-lock";
import type { Settings } from "../env";
import { groups, memberships } from "../groups/tables";
import { createLog } from "../log";
import { users } from "../people/tables";
import { OperatorError } from "./operator-error";

export async function appoint(settings: Settings, address: string, group: string | undefined): Promise<void> {
  const { db, close } = await openDatabase(settings.database, createLog()).catch((error: unknown) => {
    if (!(error instanceof DataFolderInUse)) throw error;
    throw new OperatorError(
      "The server is running, and the embedded database takes one program at a time. Stop the server, run this again, then start it.",
    );
  });
  try {
    const theirs = await db
      .select({ id: groups.id, name: groups.name, userId: users.id, person: users.displayName })
      .from(users)
      .innerJoin(memberships, eq(memberships.userId, users.id))
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(eq(users.email, address.trim().toLowerCase()));
    if (theirs.length === 0) {
      throw new OperatorError(`Nobody with the address ${address} is a member of any group.`);
    }
    const wanted = group?.trim().toLowerCase();
    const [seat, ...others] = theirs.filter(
      ({ id, name }) => !wanted || [id, name.toLowerCase()].includes(wanted),
    );
    if (!seat || others.length > 0) {
      const list = theirs.map(({ id, name }) => `  ${id}  ${name}`).join("\n");
      throw new OperatorError(`Add the name or id of one of their groups:\n${list}`);
    }
    await db
      .update(memberships)
      .set({ role: "coordinator" })
      .where(and(eq(memberships.groupId, seat.id), eq(memberships.userId, seat.userId)));
    console.log(`${seat.person} is now a coordinator of ${seat.name}.`);
  } finally {
    await close();
  }
}
