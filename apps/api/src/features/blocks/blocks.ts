import type { BlockedPerson, BlockOptions } from "@watch/shared/contracts/blocks";
import type { UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { everyPath } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { ERASED_NAME, shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt, ne } from "drizzle-orm";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import { conflict, invalid, missing } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate } from "#platform/transaction";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { blocks } from "./tables";

export async function listBlocks(
  { db }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedPerson>> {
  const rows = await db
    .select({ block: blocks, name: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, userId),
        ne(users.displayName, ERASED_NAME),
        lt(blocks.seq, seqBefore(cursor)),
      ),
    )
    .orderBy(desc(blocks.seq))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ block }) => block.seq),
    ({ block, name }) => ({
      userId: block.blockedId,
      displayName: shownName(name),
      receiveAlerts: block.receiveAlerts,
      createdAt: block.createdAt.toISOString(),
    }),
  );
}

/** They need share no group now: someone who has left may come back. */
export function blockPerson(
  runtime: Runtime,
  blockerId: UserId,
  blockedId: UserId,
  { receiveAlerts }: BlockOptions,
): Promise<void> {
  if (blockedId === blockerId) throw invalid({ userId: t("Choose someone other than yourself.") });
  return inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    await lockUser(tx, blockerId);
    await consumeRateLimit(tx, "blockChangesPerPerson", blockerId);
    const [person] = await db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, blockedId))
      .for("key share");
    if (!person) throw missing();
    await db
      .insert(blocks)
      .values({ blockerId, blockedId, receiveAlerts: receiveAlerts ?? true, seq: nextSeq, createdAt: now })
      .onConflictDoUpdate({
        target: [blocks.blockerId, blocks.blockedId],
        set: { receiveAlerts: receiveAlerts ?? blocks.receiveAlerts },
      });
    if ((await db.$count(blocks, eq(blocks.blockerId, blockerId))) > sizes.blocksPerPerson) {
      throw conflict(
        "too_many_blocks",
        t("You can block {most, number} people. Unblock someone first.", { most: sizes.blocksPerPerson }),
      );
    }
    // The blocked person's open app drops what it has. Any neighbour's change of name sends the same event.
    invalidate(tx, [blockerId, blockedId], everyPath);
  });
}

export function unblockPerson(runtime: Runtime, blockerId: UserId, blockedId: UserId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await tx.db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    invalidate(tx, [blockerId], everyPath);
  });
}
