import type { RoadKind } from "@watch/shared/contracts/map-page";
import type { Position } from "geojson";
import { isRing, joinLines } from "./join-lines";
import type { OsmElement, Tags } from "../osm/elements";
import { areaLayer, houseLabel, isPlace, isWaterline, roadKind } from "./tags";
import { addToPlan, boundsOf, centreOf, emptyPlan, type StreetPlan } from "./street-plan";

const MERCATOR_LAT_LIMIT = 85;

function isDrawable([lng = NaN, lat = NaN]: Position): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= MERCATOR_LAT_LIMIT;
}

function holesOf(outer: Position[], inners: Position[][]): Position[][] {
  const { west, south, east, north } = boundsOf(outer);
  return inners.filter(
    ([[lng = 0, lat = 0] = []]) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
}

/** Collects an extract's elements, in any order, and turns those that a street map shows into a plan. */
export class PlanBuilder {
  private readonly plan = emptyPlan();
  private readonly positions = new Map<number, Position>();
  private readonly nodeIdsByWay = new Map<number, number[]>();
  private readonly roads = new Map<string, { kind: RoadKind; name?: string; lines: number[][] }>();
  private readonly addressNodes: { position: Position; tags: Tags }[] = [];
  private readonly addressesShown = new Set<string>();
  private readonly waterlines: number[][] = [];
  private readonly areas: { tags: Tags; ways: { id: number; inner: boolean }[] }[] = [];

  add(element: OsmElement): void {
    if (element.type === "node") this.addNode(element.id, element.position, element.tags);
    else if (element.type === "way") this.addWay(element.id, element.nodeIds, element.tags);
    else if (element.tags.type === "multipolygon") this.addArea(element.tags, element.ways);
  }

  finish(): StreetPlan {
    // A street is mapped in many short pieces, and its name only fits along the whole.
    for (const { kind, name, lines } of this.roads.values()) {
      for (const coordinates of this.knownStretches(name ? joinLines(lines) : lines)) {
        addToPlan(this.plan, "roads", { type: "LineString", coordinates }, name ? { kind, name } : { kind });
      }
    }
    for (const coordinates of this.knownStretches(this.waterlines)) {
      addToPlan(this.plan, "waterways", { type: "LineString", coordinates });
    }
    for (const { tags, ways } of this.areas) {
      const layer = areaLayer(tags);
      const outers = this.rings(ways.filter(({ inner }) => !inner));
      const inners = this.rings(ways.filter(({ inner }) => inner));
      if (!outers[0]) continue;
      const coordinates = outers.map((outer) => [outer, ...holesOf(outer, inners)]);
      if (layer) addToPlan(this.plan, layer, { type: "MultiPolygon", coordinates });
      this.addAddress(centreOf(boundsOf(outers[0])), tags);
    }
    for (const { position, tags } of this.addressNodes) this.addAddress(position, tags);
    return this.plan;
  }

  private addNode(id: number, position: Position, tags: Tags): void {
    if (!isDrawable(position)) return;
    this.positions.set(id, position);
    if (houseLabel(tags)) this.addressNodes.push({ position, tags });
    if (isPlace(tags) && tags.name) {
      addToPlan(this.plan, "places", { type: "Point", coordinates: position }, { name: tags.name });
    }
  }

  private addWay(id: number, nodeIds: number[], tags: Tags): void {
    this.nodeIdsByWay.set(id, nodeIds);
    if (isWaterline(tags)) this.waterlines.push(nodeIds);
    this.addArea(tags, [{ id, inner: false }]);

    const kind = roadKind(tags);
    if (!kind || tags.area === "yes") return;
    const key = `${kind} ${tags.name ?? ""}`;
    const road = this.roads.get(key) ?? { kind, name: tags.name, lines: [] };
    road.lines.push(nodeIds);
    this.roads.set(key, road);
  }

  private addArea(tags: Tags, ways: { id: number; inner: boolean }[]): void {
    if (areaLayer(tags) ?? houseLabel(tags)) this.areas.push({ tags, ways });
  }

  /** Every shop in a building repeats its address, which is shown once. */
  private addAddress(coordinates: Position, tags: Tags): void {
    const name = houseLabel(tags);
    const vicinity = coordinates.map((degrees) => degrees.toFixed(2));
    const key = JSON.stringify([name, tags["addr:street"] ?? coordinates, vicinity]);
    if (!name || this.addressesShown.has(key)) return;
    this.addressesShown.add(key);
    addToPlan(this.plan, "addresses", { type: "Point", coordinates }, { name });
  }

  /** A clipped extract lacks some nodes. Lines break there, since bridging the gap would invent a street. */
  private knownStretches(lines: number[][]): Position[][] {
    const stretches: Position[][] = [];
    for (const line of lines) {
      stretches.push([]);
      for (const id of line) {
        const position = this.positions.get(id);
        if (position) stretches.at(-1)?.push(position);
        else stretches.push([]);
      }
    }
    return stretches.filter((stretch) => stretch.length > 1);
  }

  private rings(ways: { id: number }[]): Position[][] {
    const lines = ways.map(({ id }) => this.nodeIdsByWay.get(id)).filter((line) => line !== undefined);
    const whole = joinLines(lines).filter(
      (line) => isRing(line) && line.every((id) => this.positions.has(id)),
    );
    return this.knownStretches(whole);
  }
}
