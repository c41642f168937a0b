import type { UserId } from "@watch/shared/contracts/ids";
import { eq, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { onlyRow } from "./db/rows";
import { tombstones } from "./db/tables";
import { idTaken, missing } from "./errors";
import type { Transaction } from "./transaction";

export type Stored = "text" | "file";

declare module "#platform/runtime" {
  interface Hooks {
    /** Throws if they may store no more today. */
    storage: { charge(tx: Transaction, userId: UserId, what: Stored, bytes: number): Promise<void> };
  }
}

export interface RepeatableCreate<Result> {
  id: string;
  userId: UserId;
  /** The column that stores the id. */
  idColumn: PgColumn;
  /** Whether a stored row with this id came from the same request, usually by comparing its creator. */
  isRepeat: SQL | undefined;
  /** No cap on storage stops it. */
  isForEmergency?: boolean;
  /** Runs the first time only. Permission checks, rate limits and notifications belong here. */
  create(): Promise<Result>;
  /** The response to a repeat. */
  read(): Promise<Result>;
  /** The response to the creator's repeat after a deletion. Without it, that is a 404. */
  whenDeleted?(): Result;
}

/**
 * Runs a create whose id comes from the client, which sends it again if the response is lost. Anyone but
 * the creator gets 409. Call it with the user locked, so that their repeats wait for one another. If two
 * people race for an id, the loser's insert fails and the transaction starts again.
 */
export async function createOnce<Result>(
  tx: Transaction,
  request: RepeatableCreate<Result>,
): Promise<Result> {
  const { id, userId, idColumn } = request;
  const { isRepeat, tombstone } = await tx.db
    .select({
      isRepeat: sql<boolean | null>`bool_and((${request.isRepeat}) is true)`,
      tombstone: sql<{ creatorId: UserId | null } | null>`(
        select json_build_object('creatorId', gone.creator_id) from ${tombstones} gone where gone.id = ${id})`,
    })
    .from(idColumn.table)
    .where(eq(idColumn, id))
    .then(onlyRow);
  if (isRepeat) return request.read();
  if (isRepeat === false) throw idTaken();

  if (!tombstone) {
    const created = await request.create();
    if (!request.isForEmergency)
      await tx.runtime.hooks.storage.charge(tx, userId, "text", Buffer.byteLength(JSON.stringify([created])));
    return created;
  }
  if (tombstone.creatorId === userId && request.whenDeleted) return request.whenDeleted();
  throw (tombstone.creatorId ?? userId) === userId ? missing() : idTaken();
}

/** Call it when deleting anything that `createOnce` made, so that a late repeat cannot bring it back. */
export async function addTombstone({ db }: Transaction, id: string, creatorId: UserId | null): Promise<void> {
  await db.insert(tombstones).values({ id, creatorId }).onConflictDoNothing();
}

export async function hasTombstone({ db }: Transaction, id: string): Promise<boolean> {
  return (await db.$count(tombstones, eq(tombstones.id, id))) > 0;
}

/** For deleting an account. The platform's tables cannot refer to `users`, so no foreign key does this. */
export async function disownTombstones({ db }: Transaction, userId: UserId): Promise<void> {
  await db.update(tombstones).set({ creatorId: null }).where(eq(tombstones.creatorId, userId));
}
