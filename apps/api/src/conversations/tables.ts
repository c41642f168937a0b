import { pgTable, uuid } from "drizzle-orm/pg-core";
import { groups } from "../groups/tables";

/** A group's conversation has the group's own id. */
export const conversations = pgTable("conversations", {
  id: uuid().primaryKey(),
  groupId: uuid()
    .unique()
    .references(() => groups.id, { onDelete: "cascade" }),
});
