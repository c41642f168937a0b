import { sizes } from "@watch/shared/limits";
import { ExtractError } from "./osm/extract-error";
import { contains, WORLD } from "./plan/bounds";
import type { Cut } from "./read-extract";

export const DEFAULT_RADIUS_KM = 3;

const NUMBER = String.raw`(-?\d+(?:[.,]\d+)?)`;
const PAIR = new RegExp(String.raw`^\(?${NUMBER}°?\s*([NS])?\s*[,;/\s]\s*${NUMBER}°?\s*([EW])?\)?$`, "i");
/** What comes before the numbers in the address of a view on openstreetmap.org. */
const MAP_LINK = /^http.*#map=\d+\//;

function decimal(text: string = ""): number {
  return Number(text.replace(",", "."));
}

/** Reads a latitude and longitude as map sites give them, with a decimal point or a decimal comma. */
export function parseCentre(text: string): Cut["centre"] {
  const numbers = text.trim().replace(MAP_LINK, "").replace(/&.*/, "").replaceAll("−", "-");
  const [, north, hemisphere = "", east, side = ""] = PAIR.exec(numbers) ?? [];
  const lat = decimal(north) * (/s/i.test(hemisphere) ? -1 : 1);
  const lng = decimal(east) * (/w/i.test(side) ? -1 : 1);
  if (north !== undefined && contains(WORLD, lng, lat)) return { lat, lng };
  throw new ExtractError(
    "The centre must be a latitude and a longitude, in that order, like 59.3293,18.0686.",
  );
}

export function parseRadius(text: string): number {
  const km = decimal(text.replace(/km\s*$/i, ""));
  if (km > 0 && km <= sizes.mapExtractKm / 2) return km;
  throw new ExtractError(`The radius must be a number of kilometres, up to ${sizes.mapExtractKm / 2}.`);
}

export function parseCut({ centre, radius }: { centre?: string; radius?: string }): Cut | undefined {
  if (centre !== undefined) {
    return {
      centre: parseCentre(centre),
      radiusKm: radius === undefined ? DEFAULT_RADIUS_KM : parseRadius(radius),
    };
  }
  if (radius !== undefined) throw new ExtractError("A radius needs a centre, like --centre 59.3293,18.0686.");
  return undefined;
}
