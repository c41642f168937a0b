import type { GroupId } from "@watch/shared/contracts/ids";
import type { ColumnChoices } from "@watch/shared/contracts/resident-lists";
import { sizes } from "@watch/shared/limits";
import { eq } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { listChoices } from "./tables";

export async function rememberedChoices(db: Db, groupId: GroupId): Promise<ColumnChoices | undefined> {
  const [row] = await db.select().from(listChoices).where(eq(listChoices.groupId, groupId));
  return row?.choices;
}

/** Keeps the choices for other columns too, so that a short list in between does not undo the yearly one's. */
export async function rememberChoices(db: Db, groupId: GroupId, latest: ColumnChoices): Promise<void> {
  const earlier = await rememberedChoices(db, groupId);
  const roles = [...Object.entries(earlier?.roles ?? {}), ...Object.entries(latest.roles)];
  const choices = {
    roles: Object.fromEntries(roles.slice(-3 * sizes.residentListColumns)),
    section: latest.section ?? (latest.roles[earlier?.section ?? ""] ? undefined : earlier?.section),
  };
  await db
    .insert(listChoices)
    .values({ groupId, choices })
    .onConflictDoUpdate({ target: listChoices.groupId, set: { choices } });
}
