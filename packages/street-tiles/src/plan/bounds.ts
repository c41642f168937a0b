import type { Position } from "geojson";

export type Bounds = { west: number; south: number; east: number; north: number };

const KM_PER_DEGREE = 111.2;

/** All that a web map can show. */
export const WORLD: Bounds = { west: -180, south: -85, east: 180, north: 85 };

function kmPerDegreeEast(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function boundsOf(positions: Iterable<Position>): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng = 0, lat = 0] of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function squareAround({ lat, lng }: { lat: number; lng: number }, radiusKm: number): Bounds {
  const [across, up] = [radiusKm / kmPerDegreeEast(lat), radiusKm / KM_PER_DEGREE];
  return overlapOf(WORLD, { west: lng - across, south: lat - up, east: lng + across, north: lat + up });
}

export function overlapOf(a: Bounds, b: Bounds): Bounds {
  return {
    west: Math.max(a.west, b.west),
    south: Math.max(a.south, b.south),
    east: Math.min(a.east, b.east),
    north: Math.min(a.north, b.north),
  };
}

export function isEmpty({ west, south, east, north }: Bounds): boolean {
  return west > east || south > north;
}

export function contains({ west, south, east, north }: Bounds, lng: number, lat: number): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function centreOf({ west, south, east, north }: Bounds): [lng: number, lat: number] {
  return [(west + east) / 2, (south + north) / 2];
}

export function kilometresAcross({ west, south, east, north }: Bounds): number {
  return Math.max(KM_PER_DEGREE * (north - south), kmPerDegreeEast(south) * (east - west));
}

/** Leaves out the points that change nothing inside the bounds, such as a large lake's far shore. */
export function trimRing(ring: Position[], { west, south, east, north }: Bounds): Position[] {
  const sidesBeyond = ([lng = 0, lat = 0]: Position): number =>
    (lng < west ? 1 : 0) | (lng > east ? 2 : 0) | (lat < south ? 4 : 0) | (lat > north ? 8 : 0);
  const kept: Position[] = [];
  ring.forEach((point, at) => {
    const [previous, next] = [kept.at(-1), ring[at + 1]];
    if (!previous || !next || !(sidesBeyond(previous) & sidesBeyond(point) & sidesBeyond(next)))
      kept.push(point);
  });
  return kept;
}
