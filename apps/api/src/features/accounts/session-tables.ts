import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";
import { users } from "./tables";

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: uuid().primaryKey().defaultRandom(),
    emailFingerprint: text().notNull(),
    codeFingerprint: text().notNull(),
    sealedEmail: text(),
    sealedCode: text(),
    /** Too many end the digits, but never the link in the same mail. */
    wrongTries: integer().notNull().default(0),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.emailFingerprint)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().$type<SessionId>().primaryKey().defaultRandom(),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    refreshTokenFingerprint: text().notNull().unique(),
    system: text(),
    browser: text(),
    createdAt: timestampColumn(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** The code with which a signed-in device signs in another. Each session has at most one, which ends with it. */
export const deviceCodes = pgTable("device_codes", {
  sessionId: uuid()
    .$type<SessionId>()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  codeFingerprint: text().notNull().unique(),
  expiresAt: timestampColumn().notNull(),
});
