import type { RoadKind, StreetLayer } from "@watch/shared/contracts/map-page";
import type { Feature, Geometry, Position } from "geojson";

export type Bounds = { west: number; south: number; east: number; north: number };

export type PlanProperties = { name?: string; kind?: RoadKind };

/** Everything that the map draws, before it is cut into tiles. */
export type StreetPlan = Record<StreetLayer, Feature<Geometry, PlanProperties>[]>;

export function emptyPlan(): StreetPlan {
  return { green: [], water: [], waterways: [], buildings: [], roads: [], addresses: [], places: [] };
}

export function addToPlan(
  plan: StreetPlan,
  layer: StreetLayer,
  geometry: Geometry,
  properties: PlanProperties = {},
): void {
  plan[layer].push({ type: "Feature", geometry, properties });
}

export function boundsOf(positions: Position[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng = 0, lat = 0] of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function centreOf({ west, south, east, north }: Bounds): [lng: number, lat: number] {
  return [(west + east) / 2, (south + north) / 2];
}
