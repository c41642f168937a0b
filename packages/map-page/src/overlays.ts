import type { MapPoint } from "@watch/shared/contracts/map-page";
import { formatCoordinates } from "@watch/shared/rules/coordinates";
import * as L from "leaflet";

export type Overlays = {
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
  L.DomUtil.create("strong", "", notice).textContent = "No street map here";
  const coordinates = L.DomUtil.create("div", "", notice);
  notice.hidden = true;

  return {
    showNoStreetsAt(point) {
      notice.hidden = point === null;
      coordinates.textContent = point && formatCoordinates(point);
    },
    credit(attribution) {
      credit.textContent = attribution;
    },
  };
}
