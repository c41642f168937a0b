import type { RoadKind } from "@watch/shared/contracts/map-page";
import type { Tags } from "../osm/elements";

const ROAD_KINDS: [RoadKind, RegExp][] = [
  ["major", /^(motorway|trunk|primary|secondary|tertiary)(_link)?$/],
  ["street", /^(residential|unclassified|living_street|pedestrian|road)$/],
  ["service", /^(service|track|busway)$/],
  ["path", /^(footway|path|cycleway|steps|bridleway)$/],
];
const GREEN =
  /^(park|garden|playground|pitch|forest|wood|grass|meadow|cemetery|allotments|recreation_ground)$/;
const PLACES = /^(city|town|village|hamlet|suburb|quarter|neighbourhood)$/;

/** A passage through a building is tagged as a tunnel too, but lies at street level. */
function isUnderground({ tunnel = "no", location }: Tags): boolean {
  return !["no", "building_passage"].includes(tunnel) || location === "underground";
}

export function roadKind(tags: Tags): RoadKind | undefined {
  const { highway = "", railway, footway } = tags;
  if (isUnderground(tags)) return undefined;
  if (railway === "rail") return "rail";
  if (footway === "sidewalk" || footway === "crossing") return undefined;
  return ROAD_KINDS.find(([, pattern]) => pattern.test(highway))?.[0];
}

export function areaLayer(tags: Tags): "buildings" | "water" | "green" | undefined {
  if (isUnderground(tags)) return undefined;
  if (tags.building && tags.building !== "no") return "buildings";
  if (tags.natural === "water" || tags.waterway === "riverbank") return "water";
  return [tags.leisure, tags.landuse, tags.natural].some((use = "") => GREEN.test(use)) ? "green" : undefined;
}

export function isWaterline(tags: Tags): boolean {
  if (isUnderground(tags)) return false;
  return tags.natural === "coastline" || /^(river|stream|canal)$/.test(tags.waterway ?? "");
}

export function isPlace({ place = "" }: Tags): boolean {
  return PLACES.test(place);
}

export function houseLabel(tags: Tags): string | undefined {
  return tags["addr:housenumber"] ?? tags["addr:housename"];
}
