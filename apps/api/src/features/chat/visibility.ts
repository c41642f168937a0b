import type { UserId } from "@watch/shared/contracts/ids";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { notBlocked } from "#features/blocks/conditions";
import { chatMessages } from "./tables";

/** For a reader who is in the message's chat. */
export function messageReaches(reader: UserId | SQLWrapper): SQL {
  return sql`(${reader} <> all(${chatMessages.withheldFrom}) and ${notBlocked(chatMessages.authorId, reader)})`;
}
