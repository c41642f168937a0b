import { type MapScene, STREET_ZOOMS } from "@watch/shared/contracts/map-page";
import * as L from "leaflet";
import { leafletLayer } from "protomaps-leaflet";
import { labelRules, paintRules, paletteFor } from "./street-style";
import { openTiles } from "./tile-source";

export type Streets = { layer: L.Layer; bounds: L.LatLngBounds; attribution: string };

/** Null when there are no street tiles, or they cannot be read just now. */
export async function loadStreets({ streets, dark }: MapScene): Promise<Streets | null> {
  if (streets.state !== "ready") return null;
  const tiles = openTiles(streets.key);
  const opened = await Promise.all([tiles.getHeader(), tiles.getMetadata()]).catch(() => null);
  if (!opened) return null;

  const [{ minLat, minLon, maxLat, maxLon }, metadata] = opened;
  const bounds = L.latLngBounds([minLat, minLon], [maxLat, maxLon]);
  const palette = paletteFor(dark);
  const layer = leafletLayer({
    url: tiles,
    bounds,
    // The layer draws each zoom from the tiles one level above.
    minZoom: STREET_ZOOMS.min + 1,
    maxZoom: Infinity,
    maxDataZoom: STREET_ZOOMS.max,
    backgroundColor: palette.land,
    paintRules: paintRules(palette),
    labelRules: labelRules(palette),
  }) as unknown as L.Layer;
  return { layer, bounds, attribution: (metadata as { attribution: string }).attribution };
}
