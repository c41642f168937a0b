import type { UserId } from "@watch/shared/contracts/ids";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { blocks } from "./tables";

/** Null is a deleted account, which has no blocks. */
type Person = UserId | SQLWrapper | null;

export function hasBlocked(blocker: Person, blocked: Person): SQL {
  return sql`exists (select from ${blocks} where blocker_id = ${blocker} and blocked_id = ${blocked})`;
}

/**
 * `in` and not `exists`, which PostgreSQL plans twice, or as one more join to find an order for. Nested in other
 * rules, that takes far longer than running them.
 */
function passesBlocks(author: Person, reader: Person, isLetThrough: SQL): SQL {
  const stops = sql`not (${isLetThrough})`;
  // An audience has one author and a list has one reader, whose blocks are then read once.
  return typeof author === "string"
    ? sql`((${reader} in (select blocked_id from ${blocks} where blocker_id = ${author})
        or ${reader} in (select blocker_id from ${blocks} where blocked_id = ${author} and ${stops})) is not true)`
    : sql`((${author} in (select blocker_id from ${blocks} where blocked_id = ${reader})
        or ${author} in (select blocked_id from ${blocks} where blocker_id = ${reader} and ${stops})) is not true)`;
}

/** Every list, count and audience of what people write has this condition. A block stops it both ways. */
export function notBlocked(author: Person, reader: Person): SQL {
  return passesBlocks(author, reader, sql`false`);
}

/** `notBlocked` for alerts, which a blocker may choose to go on getting. `isAlert` is for lists that mix both. */
export function alertNotBlocked(sender: Person, reader: Person, isAlert: SQL = sql`true`): SQL {
  return passesBlocks(sender, reader, sql`receive_alerts and ${isAlert}`);
}
