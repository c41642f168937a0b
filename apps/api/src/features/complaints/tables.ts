import type { PostType } from "@watch/shared/contracts/complaints";
import type { ComplaintId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { boolean, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { users } from "#features/accounts/tables";
import { groups } from "#features/groups/tables";
import { seq, timestampColumn } from "#platform/db/columns";

/** Those that wait for a coordinator. Once one is settled, only the group's log remembers it. */
export const complaints = pgTable(
  "complaints",
  {
    id: uuid().$type<ComplaintId>().primaryKey(),
    groupId: uuid()
      .$type<GroupId>()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    postType: text().$type<PostType>().notNull(),
    postId: uuid().notNull(),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "cascade" }),
    /** As it read then, so that its author cannot edit or delete the evidence. */
    text: text().notNull(),
    /** It was sent to chosen people, and not to the group. */
    isPrivate: boolean().notNull(),
    complainantId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    seq: seq().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    unique("one_complaint_each").on(table.postId, table.postType, table.groupId, table.complainantId),
    index().on(table.groupId, table.seq),
    index().on(table.authorId),
    index().on(table.complainantId),
  ],
);
