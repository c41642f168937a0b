import * as L from "leaflet";
import leafletStyles from "leaflet/dist/leaflet.css";
import { listenToApp, tellApp } from "./bridge";
import { MapView } from "./map-view";
import pageStyles from "./page.css";
import { receiveBytes } from "./tile-source";

L.DomUtil.create("style", "", document.head).textContent = leafletStyles + pageStyles;
const container = L.DomUtil.create("div", "map", document.body);
container.setAttribute("role", "group");
const view = new MapView(container);

listenToApp((message) => {
  if (message.type === "scene") view.show(message.scene);
  else if (message.type === "bytes") receiveBytes(message.requestId, message.base64);
  else if (message.type === "show-all") view.showAll();
  // oxlint-disable-next-line typescript/no-unnecessary-condition -- an extension may post messages too
  else if (message.type === "pick-centre") view.pickCentre();
});
tellApp({ type: "ready" });
