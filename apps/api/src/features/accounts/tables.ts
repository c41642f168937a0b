import type { HomeAddress } from "@watch/shared/contracts/accounts";
import type { UserId } from "@watch/shared/contracts/ids";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { currentLanguage } from "@watch/shared/i18n/translate";
import { bigserial, boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";

/**
 * Deleting an account deletes its row. A foreign key with `cascade` deletes the referring row too,
 * and one with `set null` keeps it under the name "Former member".
 */
export const users = pgTable("users", {
  id: uuid().$type<UserId>().primaryKey().defaultRandom(),
  /** Null for someone who came in with a paper invitation, until they add one. */
  email: text().unique(),
  displayName: text().notNull().default(""),
  areaLabel: text(),
  photoUrl: text(),
  home: jsonb().$type<HomeAddress>(),
  homeAsked: boolean().notNull().default(false),
  /** Texts and mail may name the home. */
  homeConfirmed: boolean().notNull().default(false),
  /** English is also what a request with no language gets, so it is not taken for a choice. */
  language: text()
    .$type<Language | null>()
    .$defaultFn(() => (currentLanguage() === "en" ? null : currentLanguage())),
  createdAt: timestampColumn().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** The columns of an address or a number that waits to be confirmed by a code. */
export function confirmationColumns() {
  return {
    userId: uuid()
      .$type<UserId>()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    awaited: text(),
    sealedCode: text(),
    codeExpiresAt: timestampColumn(),
    wrongTries: integer().notNull().default(0),
  };
}

export const awaitedEmails = pgTable("awaited_emails", confirmationColumns());

/** An address that an account has left, for as long as it can take the account back. */
export const formerEmails = pgTable(
  "former_emails",
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigserial({ mode: "number" }).notNull(),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    email: text().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
