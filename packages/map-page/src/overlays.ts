import type { MapPoint, MapScene } from "@watch/shared/contracts/map-page";
import { formatCoordinates } from "@watch/shared/rules/coordinates";
import * as L from "leaflet";

export type Overlays = {
  label(words: MapScene["words"]): void;
  /** Null hides the notice. */
  showNoStreetsAt(point: MapPoint | null): void;
  credit(attribution: string): void;
};

export function addOverlays(map: L.Map): Overlays {
  const container = map.getContainer();
  L.DomUtil.create("div", "crosshair", container);
  const credit = L.DomUtil.create("div", "credit", container);
  const notice = L.DomUtil.create("div", "notice", container);
  notice.setAttribute("role", "status");
  const heading = L.DomUtil.create("strong", "", notice);
  const coordinates = L.DomUtil.create("div", "", notice);
  notice.hidden = true;
  const zoom = L.control.zoom({ position: "topright" });

  return {
    label(words) {
      if (heading.textContent === words.noStreets) return;
      heading.textContent = words.noStreets;
      container.setAttribute("aria-label", words.map);
      L.setOptions(zoom, { zoomInTitle: words.zoomIn, zoomOutTitle: words.zoomOut });
      zoom.addTo(map);
    },
    showNoStreetsAt(point) {
      notice.hidden = point === null;
      coordinates.textContent = point && formatCoordinates(point);
    },
    credit(attribution) {
      credit.textContent = attribution;
    },
  };
}
