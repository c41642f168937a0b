import { bigserial, customType, pgTable } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";

const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** The Socket.IO adapter's own table, for events too large for PostgreSQL's NOTIFY. It keeps them for under a minute. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: timestampColumn().notNull().defaultNow(),
  payload: bytes().notNull(),
});
