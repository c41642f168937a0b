import type { MapPoint, MapScene } from "@watch/shared/contracts/map-page";
import * as L from "leaflet";
import { CLOSEST_WORLD_ZOOM } from "./world";

const HOUSE_NUMBER_ZOOM = 17;
const AREA_ZOOM = 16;
/** A phone then shows a few kilometres. From further out, a pin would be a guess. */
export const PICKING_ZOOM = 13;
const TOWN_ZOOM = 11;
const ROOM_FOR_PINS = { paddingTopLeft: L.point(32, 56), paddingBottomRight: L.point(84, 32) };

export function pointsOf({ picked, pins, accuracy }: MapScene): MapPoint[] {
  if (picked) return [picked];
  return pins.length === 0 && accuracy ? [accuracy] : pins;
}

export function framePoints(map: L.Map, points: MapPoint[]): void {
  map.fitBounds(L.latLngBounds(points), { ...ROOM_FOR_PINS, maxZoom: HOUSE_NUMBER_ZOOM, animate: false });
}

function fitInATown(map: L.Map, points: MapPoint[]): boolean {
  return map.getBoundsZoom(L.latLngBounds(points)) >= TOWN_ZOOM;
}

/** Shows what the scene is about. One far-off pin must not shrink the neighbourhood to a dot. */
export function frameScene(map: L.Map, scene: MapScene, streets: L.LatLngBounds | undefined): void {
  const points = pointsOf(scene);
  const onStreets = points.filter((point) => streets?.contains(point));
  const shown = onStreets.length === 0 || fitInATown(map, points) ? points : onStreets;
  const start = scene.around.find((point) => streets?.contains(point) ?? true);

  if (shown.length > 0) {
    const bounds = L.latLngBounds(shown);
    if (scene.accuracy) bounds.extend(L.latLng(scene.accuracy).toBounds(scene.accuracy.radiusM * 2));
    // With no streets, the outline of the country tells more than a blank close-up, unless a pin is being placed.
    const closeUp = onStreets.length > 0 || scene.picking || shown.length > 1;
    map.fitBounds(bounds, {
      ...ROOM_FOR_PINS,
      maxZoom: closeUp ? HOUSE_NUMBER_ZOOM : CLOSEST_WORLD_ZOOM - 3,
      animate: false,
    });
  } else if (start) {
    map.setView(start, AREA_ZOOM, { animate: false });
  } else if (streets) {
    map.setView(
      streets.getCenter(),
      Math.min(AREA_ZOOM, map.getBoundsZoom(streets, true) + (scene.picking ? 2 : 0)),
      {
        animate: false,
      },
    );
  } else {
    map.setView([45, 10], 2, { animate: false });
  }
}
