import type { Alert } from "../contracts/alerts";
import type { MapPoint } from "../contracts/map-page";
import { formatNumber } from "../i18n/formats";
import { t } from "../i18n/translate";

/** Beyond this a position cannot tell one house from the next few. */
const APPROXIMATE_BEYOND_M = 100;
const FINDABLE_WITHIN_M = 500;
const EARTH_RADIUS_M = 6_371_000;

export interface AlertPosition extends MapPoint {
  accuracyM: number | null;
  approximate: boolean;
}

/** Exactly 0,0 is what a device reports when it has no position. Either zero alone is a real place. */
export function isBlankFix({ lat, lng }: { lat?: number | null; lng?: number | null }): boolean {
  return lat === 0 && lng === 0;
}

export function positionOf({
  lat,
  lng,
  accuracyM,
}: Pick<Alert, "lat" | "lng" | "accuracyM">): AlertPosition | null {
  if (lat === null || lng === null || isBlankFix({ lat, lng })) return null;
  return { lat, lng, accuracyM, approximate: accuracyM === null || accuracyM >= APPROXIMATE_BEYOND_M };
}

/** Exact enough to go and look for someone there. */
export function isFindable(position: AlertPosition | null): position is AlertPosition {
  return position !== null && (position.accuracyM ?? 0) <= FINDABLE_WITHIN_M;
}

export function metresBetween(a: MapPoint, b: MapPoint): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const arc =
    haversine(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(arc)));
}

/** Rounded to two significant figures, since a phone's position is no more exact. */
function lengthWords(metres: number): string {
  const rounded = Math.max(1, Math.round(Number(metres.toPrecision(2))));
  // The symbols are not translated.
  return rounded < 1000 ? `${formatNumber(rounded)} m` : `${formatNumber(rounded / 1000)} km`;
}

export function accuracyWords(position: AlertPosition | null): string {
  if (!position) return t("Location unknown");
  if (position.accuracyM === null) return t("Approximate location");
  const distance = lengthWords(position.accuracyM);
  return position.approximate
    ? t("Approximate location, within {distance}", { distance })
    : t("Location, within {distance}", { distance });
}

/** Gives only an upper bound when the distance is within the two phones' combined error. */
export function distanceWords(theirs: AlertPosition, mine: MapPoint & { accuracyM: number | null }): string {
  const metres = metresBetween(theirs, mine);
  const errorM = (theirs.accuracyM ?? APPROXIMATE_BEYOND_M) + (mine.accuracyM ?? APPROXIMATE_BEYOND_M);
  return metres > errorM
    ? t("About {distance} from you", { distance: lengthWords(metres) })
    : t("Within {distance} of you", { distance: lengthWords(metres + errorM) });
}
