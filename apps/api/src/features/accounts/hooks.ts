import type { ErasurePreview } from "@watch/shared/contracts/accounts";
import type { UserId } from "@watch/shared/contracts/ids";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "#platform/db/database";
import type { Transaction } from "#platform/transaction";
import type { UserRow } from "./tables";

/** Each runs in the account's transaction, with the user locked. Throwing cancels the whole change. */
export interface AccountHooks {
  /** Run in order before the user's row is deleted, for what foreign keys alone do not erase. */
  erasers: ((tx: Transaction, userId: UserId) => Promise<void>)[];
  /** The author columns of what someone may have erased along with their account. */
  messageAuthors: PgColumn[];
  /** The author columns of all that stays after an account, and that a block hides. */
  postAuthors: PgColumn[];
  /** Returns the heir, if there were any blocks by or against them. */
  copyBlocks(tx: Transaction, userId: UserId, findHeir: () => Promise<UserId>): Promise<UserId | undefined>;
  /** Its owner has taken the account back, so whatever still reaches a thief must end. */
  takenBack(tx: Transaction, userId: UserId): Promise<void>;
  /** The address is that of an established group's member, or of someone whom such a group has invited. */
  isResidentsAddress(tx: Transaction, email: string): Promise<boolean>;
  previewErasure(db: Db, userId: UserId): Promise<ErasurePreview>;
  /** Keeps the new photo, if there is one, and deletes the old one. */
  replacePhoto(tx: Transaction, user: UserRow, photoUrl: string | null): Promise<void>;
  homeChanged(tx: Transaction, userId: UserId): Promise<void>;
  /** Their name, photo or area label, which other people see, has changed. */
  appearanceChanged(tx: Transaction, userId: UserId): Promise<void>;
  renamed(tx: Transaction, userId: UserId, displayName: string, oldName: string): Promise<void>;
}

declare module "#platform/runtime" {
  interface Hooks {
    accounts: AccountHooks;
  }
}
