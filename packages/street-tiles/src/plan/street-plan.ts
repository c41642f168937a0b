import type { RoadKind, StreetLayer } from "@watch/shared/contracts/map-page";
import type { Feature, LineString, MultiPolygon, Point, Polygon, Position } from "geojson";
import { type Bounds, boundsOf } from "./bounds";

export type Shape = Point | LineString | Polygon | MultiPolygon;
export type PlanProperties = { name?: string; kind?: RoadKind };

/** The geometry is kept as JSON, which takes a fraction of the memory of its nested arrays. */
export type PlanItem = Bounds & PlanProperties & { geometry: string };

/** Everything that the map draws, before it is cut into tiles. */
export type StreetPlan = Record<StreetLayer, PlanItem[]>;

export function emptyPlan(): StreetPlan {
  return { green: [], water: [], waterways: [], buildings: [], roads: [], addresses: [], places: [] };
}

function positionsOf({ type, coordinates }: Shape): Position[] {
  if (type === "Point") return [coordinates];
  if (type === "LineString") return coordinates;
  return type === "Polygon" ? coordinates.flat() : coordinates.flat(2);
}

export function addToPlan(
  plan: StreetPlan,
  layer: StreetLayer,
  shape: Shape,
  { name, kind }: PlanProperties = {},
): void {
  const { west, south, east, north } = boundsOf(positionsOf(shape));
  plan[layer].push({ west, south, east, north, name, kind, geometry: JSON.stringify(shape) });
}

export function featureOf({ name, kind, geometry }: PlanItem): Feature<Shape, PlanProperties> {
  return {
    type: "Feature",
    geometry: JSON.parse(geometry) as Shape,
    properties: { ...(name && { name }), ...(kind && { kind }) },
  };
}
