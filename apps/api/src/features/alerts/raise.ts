import type { AlertChange, AlertKind, AlertView } from "@watch/shared/contracts/alerts";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { spokenAddress } from "@watch/shared/rules/names";
import { addMilliseconds, subSeconds } from "date-fns";
import { sql } from "drizzle-orm";
import { amongIds, idList, uuidArray } from "#platform/db/columns";
import { prepared, slot, slotsOf } from "#platform/db/prepared";
import { theRow } from "#platform/db/rows";
import { nextMark } from "#platform/db/sequence";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "#features/groups/tables";
import type { UserRow } from "#features/accounts/tables";
import { tell, type Work } from "#platform/transaction";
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
  groupIds: string[];
  raisedSecondsAgo?: number;
}

const markAndMembers = prepared("mark and members", (db) =>
  db
    .select({ mark: sql`${nextMark}`.mapWith(Number), memberIds: idList(memberships.userId) })
    .from(memberships)
    .where(amongIds(memberships.groupId, slot("groupIds"))),
);

const insertAlert = prepared("insert alert", (db) => db.insert(alerts).values(slotsOf(alerts)));

const insertEntries = prepared("insert alert entries", (db) =>
  db.insert(feedEntries).values({
    itemId: slot("id"),
    type: "alert",
    // One row for each group.
    groupId: sql`unnest(${uuidArray(slot("groupIds"))})`,
    authorId: slot("senderId"),
    mark: slot("mark"),
    audienceMark: slot("audienceMark"),
    createdAt: slot("createdAt"),
  }),
);

/** Who is in the groups, and the mark that parts them from whoever joins later. */
export interface Roll {
  mark: number;
  memberIds: string[];
}

/** Call with the groups locked. */
export function takeRoll({ db }: Work, groupIds: string[]): Promise<Roll> {
  return markAndMembers(db).execute({ groupIds }).then(theRow);
}

/** Stores an alert or a drill, whose id must be free, and tells its audience once that is committed. */
export function raiseAlert(
  work: Work,
  sender: UserRow,
  input: Raising,
  { mark, memberIds }: Roll,
): AlertView {
  const { db, now } = work;
  const { id, drill, groupIds } = input;
  const audience = memberIds.filter((userId) => userId !== sender.id);
  const row: AlertRow = {
    ...positionColumns(input, now),
    id,
    mark,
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
  tell(work, [...audience, sender.id], "alert:new", alert);

  work.withCommit(
    insertAlert(db).execute(row),
    addToGroups(work, row, groupIds, mark),
    queueAnnouncement(work, row, mark),
  );
  return { ...alert, myResponse: presentResponse(null), closures: [], closedForMe: false };
}

export async function addToGroups(
  { db }: Work,
  row: AlertRow,
  groupIds: string[],
  audienceMark: number,
): Promise<void> {
  await insertEntries(db).execute({ ...row, groupIds, audienceMark });
}
