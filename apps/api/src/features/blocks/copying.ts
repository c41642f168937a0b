import type { UserId } from "@watch/shared/contracts/ids";
import { eq, or } from "drizzle-orm";
import type { Transaction } from "#platform/transaction";
import { blocks } from "./tables";

/** Gives another account the blocks by and against this one. `findHeir` is called only if there are any. */
export async function copyBlocks(
  { db }: Transaction,
  userId: UserId,
  findHeir: () => UserId | Promise<UserId>,
): Promise<UserId | undefined> {
  const rows = await db
    .select()
    .from(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  if (rows.length === 0) return undefined;
  const heirId = await findHeir();
  const swap = (id: UserId): UserId => (id === userId ? heirId : id);
  const copies = rows
    .map((row) => ({ ...row, blockerId: swap(row.blockerId), blockedId: swap(row.blockedId) }))
    .filter(({ blockerId, blockedId }) => blockerId !== blockedId);
  if (copies.length > 0) await db.insert(blocks).values(copies).onConflictDoNothing();
  return heirId;
}
