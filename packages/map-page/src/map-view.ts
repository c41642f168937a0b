import type { MapPoint, MapScene } from "@watch/shared/contracts/map-page";
import * as L from "leaflet";
import { framePoints, frameScene, PICKING_ZOOM, pointsOf } from "./camera";
import { applyColours } from "./colours";
import { drawMarkers, pickAt } from "./markers";
import { addOverlays, type Overlays } from "./overlays";
import { loadStreets, type Streets } from "./streets";
import { addWorldOutline, CLOSEST_WORLD_ZOOM } from "./world";
import { tellApp } from "./bridge";

const WORLD_CREDIT = "Natural Earth";

function placesKey(points: MapPoint[]): string {
  return points.map(({ lat, lng }) => [lat, lng]).join();
}

export class MapView {
  private readonly map: L.Map;
  private readonly markers: L.LayerGroup;
  private readonly overlays: Overlays;
  private scene: MapScene | undefined;
  private streets: Streets | null = null;
  private streetsWanted = "";
  private streetsSettled = false;
  private movedByHand = false;

  constructor(container: HTMLElement) {
    this.map = L.map(container, {
      attributionControl: false,
      zoomControl: false,
      minZoom: 1,
      maxZoom: 19,
      center: [0, 0],
      zoom: 1,
    });
    addWorldOutline(this.map);
    this.markers = L.layerGroup().addTo(this.map);
    this.overlays = addOverlays(this.map);

    for (const type of ["pointerdown", "wheel", "keydown", "click"]) {
      container.addEventListener(type, () => (this.movedByHand = true), { capture: true, passive: true });
    }
    this.map.on("click", ({ latlng }) => this.scene?.picking && pickAt(this.map, latlng));
    this.map.on("zoomend", () => this.scene && drawMarkers(this.map, this.markers, this.scene));
    this.map.on("moveend", () => this.describeView());
    this.map.on("resize", () => this.frame(false));
  }

  show(scene: MapScene): void {
    const before = this.scene ? pointsOf(this.scene) : [];
    this.scene = scene;
    applyColours(scene.dark);
    this.overlays.label(scene.words);
    document.body.classList.toggle("picking", scene.picking);
    drawMarkers(this.map, this.markers, scene);

    const points = pointsOf(scene);
    const haveChanged = points.length > 0 && placesKey(points) !== placesKey(before);
    const movedOutOfSight = haveChanged && !points.some((point) => this.map.getBounds().contains(point));
    void this.updateStreets(scene);
    this.frame(movedOutOfSight);
  }

  pickCentre(): void {
    // Zooming in here would lead, press by press, to a centre that nobody chose.
    if (this.map.getZoom() < PICKING_ZOOM) return tellApp({ type: "too-far-out" });
    this.movedByHand = true;
    pickAt(this.map, this.map.getCenter());
  }

  showAll(): void {
    this.movedByHand = true;
    if (this.scene?.pins.length) framePoints(this.map, this.scene.pins);
  }

  private async updateStreets(scene: MapScene): Promise<void> {
    const wanted = JSON.stringify([scene.streets, scene.dark]);
    if (wanted === this.streetsWanted) return;
    this.streetsWanted = wanted;
    const streets = await loadStreets(scene);
    if (wanted !== this.streetsWanted) return;

    const firstStreets = streets !== null && this.streets === null;
    this.streets?.layer.remove();
    this.streets = streets;
    this.streetsSettled = scene.streets.state !== "looking";
    this.frame(firstStreets);
    streets?.layer.addTo(this.map);
  }

  private frame(evenIfMovedByHand: boolean): void {
    if (evenIfMovedByHand) this.movedByHand = false;
    // A map on a hidden screen has no size. It is framed when it gets one.
    if (!this.scene || this.map.getSize().x === 0) return;
    if (!this.movedByHand) frameScene(this.map, this.scene, this.streets?.bounds);
    this.describeView();
  }

  private describeView(): void {
    if (!this.scene) return;
    const [only, ...others] = pointsOf(this.scene);
    const subject =
      only && others.length === 0 && this.map.getBounds().contains(only) ? only : this.map.getCenter().wrap();
    const covered = this.streets?.bounds.contains(subject) ?? false;
    const worldShown = this.map.getZoom() <= CLOSEST_WORLD_ZOOM;

    const view = this.map.getBounds();
    tellApp({ type: "pins-outside", count: this.scene.pins.filter((pin) => !view.contains(pin)).length });
    document.body.classList.toggle("world", worldShown && this.streetsSettled);
    this.overlays.showNoStreetsAt(covered || !this.streetsSettled ? null : subject);
    this.overlays.credit(worldShown ? WORLD_CREDIT : (this.streets?.attribution ?? ""));
  }
}
