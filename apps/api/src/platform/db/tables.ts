import { pgSequence, pgTable, uuid } from "drizzle-orm/pg-core";

/**
 * One counter orders joins and posts. "Was a member when it was sent" is then a comparison of two sequence numbers,
 * whatever the clock does, and no list of recipients has to be stored.
 */
export const timeline = pgSequence("timeline");

/** The ids of deleted things that keep no row of their own. */
export const erasedIds = pgTable("erased_ids", { id: uuid().primaryKey() });
