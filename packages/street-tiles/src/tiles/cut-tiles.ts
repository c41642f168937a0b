import { gzipSync } from "node:zlib";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { STREET_ZOOMS, type StreetLayer } from "@watch/shared/contracts/map-page";
import GeoJSONVT from "geojson-vt";
import { zxyToTileId } from "pmtiles";
import type { Bounds, StreetPlan } from "../plan/street-plan";

export type Tile = { id: number; bytes: Buffer };

// The page draws the deepest tiles up to eight times enlarged, so they need a finer grid than usual.
const EXTENT = 8192;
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

function tilesCovering({ west, south, east, north }: Bounds): { zoom: number; x: number; y: number }[] {
  const tiles = [];
  for (let zoom: number = STREET_ZOOMS.min; zoom <= STREET_ZOOMS.max; zoom++) {
    const first = tileAt(zoom, west, north);
    const last = tileAt(zoom, east, south);
    for (let x = first.x; x <= last.x; x++) {
      for (let y = first.y; y <= last.y; y++) tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

export function cutTiles(plan: StreetPlan, bounds: Bounds, onProgress?: (fraction: number) => void): Tile[] {
  const indexes = Object.entries(plan).map(([layer, features]) => ({
    layer: layer as StreetLayer,
    index: new GeoJSONVT(
      { type: "FeatureCollection", features },
      { maxZoom: STREET_ZOOMS.max, extent: EXTENT, buffer: EXTENT / 32, tolerance: 6 },
    ),
  }));

  return tilesCovering(bounds).flatMap(({ zoom, x, y }, at, all) => {
    onProgress?.((at + 1) / all.length);
    const layers = indexes.flatMap(({ layer, index }) => {
      const inTile = zoom < FIRST_ZOOM[layer] ? [] : (index.getTile(zoom, x, y)?.features ?? []);
      const features = inTile.filter(({ tags }) => zoom >= (FIRST_ZOOM_OF_ROAD.get(String(tags?.kind)) ?? 0));
      return features.length > 0 ? [[layer, { features }] as const] : [];
    });
    if (layers.length === 0) return [];
    const bytes = gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }));
    return [{ id: zxyToTileId(zoom, x, y), bytes }];
  });
}
