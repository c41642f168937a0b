import type { MapPin, MapPoint, MapScene } from "@watch/shared/contracts/map-page";
import * as L from "leaflet";
import { tellApp } from "./bridge";
import { framePoints, PICKING_ZOOM } from "./camera";

const TARGET_SIZE = 48;
const ZOOM_STEP = 3;

function icon(className: string): L.DivIcon {
  return L.divIcon({
    className: `pin ${className}`,
    iconSize: [TARGET_SIZE, TARGET_SIZE],
    iconAnchor: [TARGET_SIZE / 2, TARGET_SIZE],
  });
}

/** From too far out it zooms in towards the place instead, and returns false. */
export function pickAt(map: L.Map, position: L.LatLng): boolean {
  if (map.getZoom() < PICKING_ZOOM) {
    map.setView(position, map.getZoom() + ZOOM_STEP, { animate: false });
    tellApp({ type: "too-far-out" });
    return false;
  }
  const { lat, lng } = position.wrap();
  tellApp({ type: "picked", point: { lat: L.Util.formatNum(lat), lng: L.Util.formatNum(lng) } });
  return true;
}

/** Pins closer than this on the screen would hide each other. */
const OVERLAP_PX = 20;
/** Zooming in would not part pins that are closer than this. */
const ONE_SPOT_M = 100;
const LABELS_SPOKEN = 5;

/** An active alert is never hidden behind a report, nor a report behind an ended alert. */
function rankOf({ muted, kind }: MapPin): number {
  return muted ? 0 : kind === "alert" ? 2 : 1;
}

type Pile = [top: MapPin, ...under: MapPin[]];

function pilesOf(map: L.Map, pins: MapPin[]): Pile[] {
  const piles: { at: L.Point; pile: Pile }[] = [];
  for (const pin of [2, 1, 0].flatMap((rank) => pins.filter((other) => rankOf(other) === rank))) {
    const at = map.project(pin);
    const near = piles.find((other) => other.at.distanceTo(at) < OVERLAP_PX);
    if (near) near.pile.push(pin);
    else piles.push({ at, pile: [pin] });
  }
  return piles.map(({ pile }) => pile);
}

function addPile(map: L.Map, layer: L.LayerGroup, pile: Pile, pressable: boolean): void {
  const [top] = pile;
  const marker = L.marker([top.lat, top.lng], {
    icon: icon(`${top.kind}${top.muted ? " muted" : ""}`),
    interactive: pressable,
    keyboard: pressable,
    zIndexOffset: 1000 * rankOf(top),
  });
  function press(): void {
    if (pile.some((pin) => map.distance(pin, top) > ONE_SPOT_M)) framePoints(map, pile);
    else tellApp({ type: "pins-pressed", ids: pile.map(({ id }) => id) });
  }
  marker.on("keypress", ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && press());
  const element = marker.on("click", press).addTo(layer).getElement();
  const labels = pile.slice(0, LABELS_SPOKEN).map(({ label }) => label);
  element?.setAttribute("role", pressable ? "button" : "img");
  element?.setAttribute("aria-label", labels.join("; "));
  if (pile.length > 1) element?.style.setProperty("--sign", `"${pile.length}"`);
}

function addPicked(
  map: L.Map,
  layer: L.LayerGroup,
  point: MapPoint,
  draggable: boolean,
  label: string,
): void {
  const marker = L.marker(point, { icon: icon("picked"), draggable, keyboard: false, zIndexOffset: 3000 });
  marker.on("dragend", () => pickAt(map, marker.getLatLng()) || marker.setLatLng(point)).addTo(layer);
  marker.getElement()?.setAttribute("role", "img");
  marker.getElement()?.setAttribute("aria-label", label);
}

export function drawMarkers(
  map: L.Map,
  layer: L.LayerGroup,
  { pins, pinsPressable, accuracy, picked, picking, words }: MapScene,
): void {
  layer.clearLayers();
  if (accuracy)
    L.circle(accuracy, { radius: accuracy.radiusM, className: "accuracy", interactive: false }).addTo(layer);
  for (const pile of pilesOf(map, pins)) addPile(map, layer, pile, pinsPressable);
  if (picked) addPicked(map, layer, picked, picking, words.ownPin);
}
