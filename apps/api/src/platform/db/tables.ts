import type { UserId } from "@watch/shared/contracts/ids";
import { index, pgSequence, pgTable, uuid } from "drizzle-orm/pg-core";

/**
 * One counter orders joins and posts. "Was a member when it was sent" is then a comparison of two sequence numbers,
 * whatever the clock does, and no list of recipients has to be stored.
 */
export const timeline = pgSequence("timeline");

/** The id of each thing that was deleted, or withdrawn before it arrived. See `createOnce`. */
export const tombstones = pgTable(
  "tombstones",
  { id: uuid().primaryKey(), creatorId: uuid().$type<UserId>() },
  (table) => [index().on(table.creatorId)],
);
