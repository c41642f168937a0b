import type { UserId } from "@watch/shared/contracts/ids";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { blocks } from "./tables";

/** Null is a deleted account, which has no blocks. */
type Person = UserId | SQLWrapper | null;

export function hasBlocked(blocker: Person, blocked: Person): SQL {
  return sql`exists (select from ${blocks} where blocker_id = ${blocker} and blocked_id = ${blocked})`;
}

/** Every list, count and audience of what people write has this condition. A block stops it both ways. */
export function notBlocked(author: Person, reader: Person): SQL {
  return sql`(not ${hasBlocked(author, reader)} and not ${hasBlocked(reader, author)})`;
}

/** `notBlocked` for alerts, which a blocker may choose to go on getting. `isAlert` is for lists that mix both. */
export function alertNotBlocked(sender: Person, reader: Person, isAlert: SQL = sql`true`): SQL {
  return sql`(not ${hasBlocked(sender, reader)} and not exists (select from ${blocks}
    where blocker_id = ${reader} and blocked_id = ${sender} and not (receive_alerts and ${isAlert})))`;
}
