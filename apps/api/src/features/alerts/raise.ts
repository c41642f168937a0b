import type { AlertChange, AlertKind, AlertView } from "@watch/shared/contracts/alerts";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { spokenAddress } from "@watch/shared/rules/names";
import { addMilliseconds, subSeconds } from "date-fns";
import { sql } from "drizzle-orm";
import { amongIds, idList, uuidArray } from "#platform/db/columns";
import { prepared, param, paramsOf } from "#platform/db/prepared";
import { onlyRow } from "#platform/db/rows";
import { nextSeq } from "#platform/db/sequence";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "#features/groups/tables";
import type { UserRow } from "#features/accounts/tables";
import { emit, type Transaction } from "#platform/transaction";
import { queueAnnouncement } from "./announce";
import { presentAlert, presentResponse } from "./present";
import { type AlertRow, alerts } from "./tables";

type Position = Pick<AlertRow, "lat" | "lng" | "accuracyM" | "locatedAt">;

export function positionColumns(
  { lat, lng, accuracyM, fixAgeSeconds = 0 }: AlertChange,
  now: Date,
): Position {
  return typeof lat === "number" && typeof lng === "number"
    ? { lat, lng, accuracyM: accuracyM ?? null, locatedAt: subSeconds(now, fixAgeSeconds) }
    : { lat: null, lng: null, accuracyM: null, locatedAt: null };
}

export interface Raising extends AlertChange {
  id: string;
  kind: AlertKind;
  drill: boolean;
  /** Locked, and open to the sender. */
  groupIds: GroupId[];
  raisedSecondsAgo?: number;
}

const seqAndMembers = prepared("seq and members", (db) =>
  db
    .select({ seq: sql`${nextSeq}`.mapWith(Number), memberIds: idList(memberships.userId) })
    .from(memberships)
    .where(amongIds(memberships.groupId, param("groupIds"))),
);

const insertAlert = prepared("insert alert", (db) => db.insert(alerts).values(paramsOf(alerts)));

const insertEntries = prepared("insert alert entries", (db) =>
  db.insert(feedEntries).values({
    itemId: param("id"),
    type: "alert",
    // One row for each group.
    groupId: sql`unnest(${uuidArray(param("groupIds"))})`,
    authorId: param("senderId"),
    seq: param("seq"),
    audienceSeq: param("audienceSeq"),
    createdAt: param("createdAt"),
  }),
);

/** Who is in the groups, and the sequence number that parts them from whoever joins later. */
export interface Audience {
  seq: number;
  memberIds: UserId[];
}

/** Call with the groups locked. */
export function readAudience({ db }: Transaction, groupIds: GroupId[]): Promise<Audience> {
  return seqAndMembers(db).execute({ groupIds }).then(onlyRow);
}

/** Stores an alert or a drill, whose id must be free, and tells its audience once that is committed. */
export function raiseAlert(
  tx: Transaction,
  sender: UserRow,
  input: Raising,
  { seq, memberIds }: Audience,
): AlertView {
  const { db, now } = tx;
  const { id, drill, groupIds } = input;
  const audience = memberIds.filter((userId) => userId !== sender.id);
  const row: AlertRow = {
    ...positionColumns(input, now),
    id,
    seq,
    drill,
    senderId: sender.id,
    kind: input.kind,
    homeAddress: sender.home && !drill ? spokenAddress(sender.home) : null,
    awayFromHome: input.awayFromHome ?? false,
    cannotTalk: input.cannotTalk ?? false,
    senderCall: input.senderCall ?? null,
    note: input.note ?? "",
    outcome: null,
    raisedAt: subSeconds(now, input.raisedSecondsAgo ?? 0),
    createdAt: now,
    reopenedAt: null,
    expiresAt: addMilliseconds(now, drill ? alertTiming.drillEndsAfterMs : alertTiming.endsByItselfAfterMs),
    resolvedAt: null,
    blurred: false,
    revision: 1,
    memberCount: audience.length,
    deliveredCount: 0,
    seenCount: 0,
    comingCount: 0,
    called112Count: 0,
  };

  const alert = presentAlert({ row, senderName: sender.displayName, groupIds, helpers: [] });
  emit(tx, [...audience, sender.id], "alert:new", alert);

  tx.withCommit(
    insertAlert(db).execute(row),
    addToGroups(tx, row, groupIds, seq),
    queueAnnouncement(tx, row, seq),
  );
  return { ...alert, myResponse: presentResponse(null), closures: [], closedForMe: false };
}

export async function addToGroups(
  { db }: Transaction,
  row: AlertRow,
  groupIds: GroupId[],
  audienceSeq: number,
): Promise<void> {
  await insertEntries(db).execute({ ...row, groupIds, audienceSeq });
}
