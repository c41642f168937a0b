import type { HomeAddress } from "@watch/shared/contracts/accounts";
import type { Alert, AlertChange } from "@watch/shared/contracts/alerts";
import type { UserId } from "@watch/shared/contracts/ids";
import { isBlankFix } from "@watch/shared/rules/alert-position";
import { seemsAway, spokenAddress } from "@watch/shared/rules/home";
import { subSeconds } from "date-fns";
import { and, eq } from "drizzle-orm";
import { users } from "#features/accounts/tables";
import type { Whereabouts } from "#features/notifications/hooks";
import type { Db } from "#platform/db/database";
import { inLanguage } from "#platform/language";
import type { AlertRow } from "./tables";

type Position = Pick<AlertRow, "lat" | "lng" | "accuracyM" | "locatedAt">;
type PlaceColumns = Position &
  Pick<AlertRow, "homeAddress" | "door" | "awayFromHome" | "awayStated" | "place">;

const noPosition: Position = { lat: null, lng: null, accuracyM: null, locatedAt: null };

function positionAfter(before: Position, change: AlertChange, now: Date): Position {
  const { lat, lng, accuracyM = null, fixAgeSeconds = 0 } = change;
  if (lat === undefined || isBlankFix(change)) return before;
  return typeof lat === "number" && typeof lng === "number"
    ? { lat, lng, accuracyM, locatedAt: subSeconds(now, fixAgeSeconds) }
    : noPosition;
}

/** Where help should come, for a new alert or after a change to the one `before`. */
export function placeColumns(
  home: HomeAddress | null,
  change: AlertChange,
  now: Date,
  before?: PlaceColumns,
): PlaceColumns {
  const { lat, lng, accuracyM, locatedAt } = positionAfter(before ?? noPosition, change, now);
  const stated = change.awayFromHome ?? (before?.awayStated ? before.awayFromHome : undefined);
  return {
    lat,
    lng,
    accuracyM,
    locatedAt,
    // In one language, or a sender who changes theirs would seem to have moved.
    homeAddress: home && inLanguage("en", () => spokenAddress(home)),
    door: home && { street: home.street, stair: home.stair, floor: home.floor, flat: home.flat },
    awayFromHome: stated ?? seemsAway(home, { lat, lng, accuracyM }, before?.awayFromHome),
    awayStated: stated !== undefined,
    place: change.place ?? before?.place ?? "",
  };
}

/** Call with the alert locked: a home that is being changed then reaches the alert afterwards. */
export async function homeOf(db: Db, userId: UserId): Promise<HomeAddress | null> {
  const [user] = await db.select({ home: users.home }).from(users).where(eq(users.id, userId));
  return user?.home ?? null;
}

export async function whereaboutsOf(db: Db, alert: Alert): Promise<Whereabouts> {
  const { senderId, status, homeAddress, door, awayFromHome } = alert;
  const mayTravel =
    status === "active" &&
    homeAddress !== null &&
    senderId !== null &&
    (await db.$count(users, and(eq(users.id, senderId), eq(users.homeConfirmed, true)))) > 0;
  return mayTravel ? { homeAddress, door, awayFromHome } : { homeAddress: null, door: null, awayFromHome };
}
