import type { MapPin, MapPoint, MapScene } from "@watch/shared/contracts/map-page";
import * as L from "leaflet";
import { tellApp } from "./bridge";

const TARGET_SIZE = 48;

function icon(className: string): L.DivIcon {
  return L.divIcon({
    className: `pin ${className}`,
    iconSize: [TARGET_SIZE, TARGET_SIZE],
    iconAnchor: [TARGET_SIZE / 2, TARGET_SIZE],
  });
}

export function tellPicked(position: L.LatLng): void {
  const { lat, lng } = position.wrap();
  tellApp({ type: "picked", point: { lat: L.Util.formatNum(lat), lng: L.Util.formatNum(lng) } });
}

function addPin(layer: L.LayerGroup, { id, label, kind, muted, lat, lng }: MapPin, pressable: boolean): void {
  const marker = L.marker([lat, lng], {
    icon: icon(`${kind}${muted ? " muted" : ""}`),
    interactive: pressable,
    keyboard: pressable,
    // An active alert is never hidden behind a report, nor a report behind an ended alert.
    zIndexOffset: muted ? 0 : kind === "alert" ? 2000 : 1000,
  });
  const press = (): void => tellApp({ type: "pin-pressed", id });
  marker.on("keypress", ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && press());
  marker.on("click", press).addTo(layer);
  marker.getElement()?.setAttribute("role", pressable ? "button" : "img");
  marker.getElement()?.setAttribute("aria-label", label);
}

function addPicked(layer: L.LayerGroup, point: MapPoint, draggable: boolean): void {
  const marker = L.marker(point, { icon: icon("picked"), draggable, keyboard: false, zIndexOffset: 3000 });
  marker.on("dragend", () => tellPicked(marker.getLatLng())).addTo(layer);
  marker.getElement()?.setAttribute("role", "img");
  marker.getElement()?.setAttribute("aria-label", "Your pin");
}

export function drawMarkers(
  layer: L.LayerGroup,
  { pins, pinsPressable, accuracy, picked, picking }: MapScene,
): void {
  layer.clearLayers();
  if (accuracy)
    L.circle(accuracy, { radius: accuracy.radiusM, className: "accuracy", interactive: false }).addTo(layer);
  for (const pin of pins) addPin(layer, pin, pinsPressable);
  if (picked) addPicked(layer, picked, picking);
}
