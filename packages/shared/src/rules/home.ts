import type { HomeAddress } from "../contracts/accounts";
import type { Alert } from "../contracts/alerts";
import type { MapPoint } from "../contracts/map-page";
import { t } from "../i18n/translate";
import { sizes } from "../limits";
import { metresBetween, positionOf } from "./alert-position";

/** A garden, a car park and the error of the home's own position all lie within this. */
const FAR_BEYOND_M = 200;
const BACK_WITHIN_M = 100;
const UNKNOWN_ACCURACY_M = 1000;

export function homePosition({ lat = null, lng = null }: HomeAddress): MapPoint | null {
  return positionOf({ lat, lng, accuracyM: null });
}

/**
 * Whether a position says that someone is away from home. One that proves neither leaves it as it was,
 * so a rough fix never sends neighbours back to the door.
 */
export function seemsAway(
  home: HomeAddress | null | undefined,
  fix: Pick<Alert, "lat" | "lng" | "accuracyM"> | null,
  wasAway = false,
): boolean {
  const door = home && homePosition(home);
  const position = fix && positionOf(fix);
  if (!door || !position) return wasAway;
  const metres = metresBetween(door, position);
  // A phone is outside its stated accuracy about one time in three, so twice that is allowed for.
  if (metres > FAR_BEYOND_M + 2 * (position.accuracyM ?? UNKNOWN_ACCURACY_M)) return true;
  return wasAway && metres > BACK_WITHIN_M;
}

/** "B", "1302", "3rd", "IV" and "ground" need a word before them. "Flat 1302" and "3 tr" bring their own. */
function isBare(detail: string): boolean {
  const rest = detail.replace(
    /\d+(st|nd|rd|th)\b|\b([ivx]+|ground|top|first|second|third|left|right)\b/gi,
    "",
  );
  return !/\p{L}{3}|\p{L}\p{Ll}|\b[EOUD]G\b/u.test(rest);
}

/** A home address as one would say it to 112. */
export function spokenAddress({ street, stair, floor, flat }: HomeAddress): string {
  const line = t(
    "{street}, {stair}, {floor}, {flat}",
    {
      street,
      stair: stair && isBare(stair) ? t("stair {stair}", { stair }, "stairwell, in an address") : stair,
      floor: floor && isBare(floor) ? t("floor {floor}", { floor }, "in an address") : floor,
      flat: flat && isBare(flat) ? t("flat {flat}", { flat }, "in an address") : flat,
    },
    "the order in which an address is said to 112; keep the commas",
  );
  return line.split(", ").filter(Boolean).join(", ");
}

/** An alert's home address, in the reader's language. */
export function doorWords({ door, homeAddress }: Pick<Alert, "door" | "homeAddress">): string | null {
  return door ? spokenAddress(door) : homeAddress;
}

const detailWords = [
  ["stair", /^(stair(s|case)?|entrance|trappa|uppgång|rappu|porras|portiek|aufgang|eingang)\s+\S{1,3}$/i],
  [
    "floor",
    /^(floor|vån(ing)?|kerros|verdieping|etage)\s+\d+$|^\S+\s+(floor|tr|krs|kerros|verdieping|stock|etage)$/i,
  ],
  [
    "flat",
    /^(flat|apt|apartment|unit|lgh|lägenhet|as|asunto|wohnung|whg)\.?\s+(\p{L}\s)?\S{1,6}$|^(\p{L}\s?)?\d+\s?\p{L}?$/iu,
  ],
] as const;

/** A first guess at an address from a roster's one line, such as "Mill Road 4, stair B, flat 1102". */
export function homeFromLabel(label: string): HomeAddress {
  const home = { street: "", stair: "", floor: "", flat: "" };
  for (const part of label.split(",").map((each) => each.trim())) {
    const detail = detailWords.find(([name, words]) => !home[name] && words.test(part))?.[0];
    if (detail && part.length <= sizes.homeDetail) home[detail] = part;
    else home.street = [home.street, part].filter(Boolean).join(", ");
  }
  return home;
}
