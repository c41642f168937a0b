import * as L from "leaflet";
import { feature } from "topojson-client";
import atlas from "world-atlas/countries-110m.json";

type Topology = Parameters<typeof feature>[0];
type Countries = GeoJSON.FeatureCollection<GeoJSON.Polygon | GeoJSON.MultiPolygon>;

/** Closer than this the outline's coasts are kilometres out, and would put houses in the sea. */
export const CLOSEST_WORLD_ZOOM = 7;

/** Leaflet would draw a country that crosses the date line as a band across the whole world. */
function withoutJumps(ring: L.LatLng[]): L.LatLng[] {
  const crosses = ring.some(({ lng }) => lng > 170) && ring.some(({ lng }) => lng < -170);
  const circlesThePole = ring.some(({ lat }) => lat < -80);
  return crosses && !circlesThePole
    ? ring.map(({ lat, lng }) => L.latLng(lat, lng < 0 ? lng + 360 : lng))
    : ring;
}

export function addWorldOutline(map: L.Map): void {
  map.createPane("world");
  const countries = feature(atlas as unknown as Topology, "countries") as unknown as Countries;
  const rings = countries.features
    .flatMap(({ geometry }) => (geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates))
    .map(([outer = []]) => [withoutJumps(L.GeoJSON.coordsToLatLngs(outer) as L.LatLng[])]);
  L.polygon(rings, { pane: "world", className: "country", interactive: false, fillRule: "nonzero" }).addTo(
    map,
  );
}
