import { gzipSync } from "node:zlib";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { STREET_ZOOMS, type StreetLayer } from "@watch/shared/contracts/map-page";
import GeoJSONVT from "geojson-vt";
import { zxyToTileId } from "pmtiles";
import { type Bounds, isEmpty, overlapOf } from "../plan/bounds";
import { featureOf, type PlanItem, type StreetPlan } from "../plan/street-plan";

export type Tile = { id: number; bytes: Buffer };

type TileAddress = { zoom: number; x: number; y: number };

// The page draws the deepest tiles up to eight times enlarged, so they need a finer grid than usual.
const EXTENT = 8192;
/** The share of its width by which a tile overlaps its neighbours. */
const OVERLAP = 1 / 32;
const FIRST_ZOOM: Record<StreetLayer, number> = {
  places: STREET_ZOOMS.min,
  water: STREET_ZOOMS.min,
  roads: STREET_ZOOMS.min,
  waterways: 11,
  green: 12,
  buildings: 14,
  addresses: STREET_ZOOMS.max,
};
const FIRST_ZOOM_OF_ROAD = new Map([
  ["street", 12],
  ["service", 14],
  ["path", 14],
]);

function tileAt(zoom: number, lng: number, lat: number): { x: number; y: number } {
  const last = 2 ** zoom - 1;
  const fromNorth = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return {
    x: Math.min(last, Math.floor(((lng + 180) / 360) * 2 ** zoom)),
    y: Math.min(last, Math.floor(fromNorth * 2 ** zoom)),
  };
}

function tilesCovering(zoom: number, { west, south, east, north }: Bounds): TileAddress[] {
  const [first, last] = [tileAt(zoom, west, north), tileAt(zoom, east, south)];
  const tiles = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ zoom, x, y });
  }
  return tiles;
}

function reachOf({ zoom, x, y }: TileAddress): Bounds {
  const lng = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) * 180) / Math.PI;
  return {
    west: lng(x - OVERLAP),
    south: lat(y + 1 + OVERLAP),
    east: lng(x + 1 + OVERLAP),
    north: lat(y - OVERLAP),
  };
}

function partOf(plan: StreetPlan, reach: Bounds): StreetPlan {
  const reaches = (item: PlanItem): boolean => !isEmpty(overlapOf(item, reach));
  return Object.fromEntries(
    Object.entries(plan).map(([layer, items]) => [layer, items.filter(reaches)]),
  ) as StreetPlan;
}

function drawTile(plan: StreetPlan, { zoom, x, y }: TileAddress): Tile | undefined {
  const layers = Object.entries(plan).flatMap(([layer, items]) => {
    if (zoom < FIRST_ZOOM[layer as StreetLayer]) return [];
    const shown = items.filter(({ kind = "" }) => zoom >= (FIRST_ZOOM_OF_ROAD.get(kind) ?? 0));
    if (shown.length === 0) return [];
    const tile = new GeoJSONVT(
      { type: "FeatureCollection", features: shown.map(featureOf) },
      { maxZoom: STREET_ZOOMS.max, indexMaxZoom: 0, extent: EXTENT, buffer: EXTENT * OVERLAP, tolerance: 6 },
    ).getTile(zoom, x, y);
    return tile?.features[0] ? [[layer, tile] as const] : [];
  });
  if (layers.length === 0) return undefined;
  const bytes = gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }));
  // A copy, since zlib's own buffer is many times larger.
  return { id: zxyToTileId(zoom, x, y), bytes: Buffer.from(bytes) };
}

/** Makes one tile at a time from the items that reach it. An index of a whole town would take gigabytes. */
export function cutTiles(plan: StreetPlan, bounds: Bounds, onProgress?: (fraction: number) => void): Tile[] {
  const tiles: Tile[] = [];
  const deepest = tilesCovering(STREET_ZOOMS.max, bounds).length;
  let done = 0;

  function cut(around: StreetPlan, address: TileAddress): void {
    const part = partOf(around, reachOf(address));
    const tile = drawTile(part, address);
    if (tile) tiles.push(tile);
    if (address.zoom === STREET_ZOOMS.max) return onProgress?.(++done / deepest);
    for (const next of tilesCovering(address.zoom + 1, overlapOf(bounds, reachOf(address)))) {
      if (next.x >> 1 === address.x && next.y >> 1 === address.y) cut(part, next);
    }
  }
  for (const address of tilesCovering(STREET_ZOOMS.min, bounds)) cut(plan, address);
  return tiles;
}
