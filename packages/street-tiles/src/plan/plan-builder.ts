import type { RoadKind } from "@watch/shared/contracts/map-page";
import type { Position } from "geojson";
import type { Member, Tags } from "../osm/elements";
import { type Bounds, boundsOf, centreOf, contains, trimRing } from "./bounds";
import { isRing, joinLines } from "./join-lines";
import type { NodePositions } from "./node-positions";
import { addToPlan, emptyPlan, type StreetPlan } from "./street-plan";
import { areaLayer, houseLabel, isPlace, isWaterline, roadKind } from "./tags";

/** Outlines are lists of node ids. */
type Area = { tags: Tags; outers: number[][]; inners: number[][] };

function holesOf(outer: Position[], inners: Position[][]): Position[][] {
  const bounds = boundsOf(outer);
  return inners.filter(([[lng = 0, lat = 0] = []]) => contains(bounds, lng, lat));
}

function isShownAsArea(tags: Tags): boolean {
  return Boolean(areaLayer(tags) ?? houseLabel(tags));
}

/** Turns the elements that a street map shows into a plan. What reaches outside the area waits for its nodes. */
export class PlanBuilder {
  private readonly plan = emptyPlan();
  private readonly roads = new Map<string, { kind: RoadKind; name?: string; lines: number[][] }>();
  private readonly waterlines: number[][] = [];
  private readonly waitingAreas: Area[] = [];
  private readonly multipolygons: { tags: Tags; ways: Member[] }[] = [];
  private readonly memberWays = new Map<number, number[]>();
  private readonly addressesShown = new Set<string>();

  constructor(
    private readonly positions: NodePositions,
    private readonly area: Bounds,
  ) {}

  addWay(nodeIds: number[], tags: Tags): void {
    if (isWaterline(tags)) this.waterlines.push(nodeIds);
    if (isShownAsArea(tags)) {
      const area = { tags, outers: [nodeIds], inners: [] };
      if (nodeIds.every((id) => this.positions.has(id))) this.drawArea(area);
      else this.waitingAreas.push(area);
    }

    const kind = roadKind(tags);
    if (!kind || tags.area === "yes") return;
    const key = `${kind} ${tags.name ?? ""}`;
    const road = this.roads.get(key) ?? { kind, name: tags.name, lines: [] };
    road.lines.push(nodeIds);
    this.roads.set(key, road);
  }

  addRelation(ways: Member[], tags: Tags): void {
    if (tags.type !== "multipolygon" || !isShownAsArea(tags)) return;
    this.multipolygons.push({ tags, ways });
    for (const { id } of ways) this.memberWays.set(id, []);
  }

  /** After the relations, every way is offered again, since an outline's pieces may lie anywhere. */
  offerMemberWay(id: number, nodeIds: number[]): void {
    if (this.memberWays.has(id)) this.memberWays.set(id, nodeIds);
  }

  /** The lines whose nodes must all have been looked for before `finish`. */
  *unfinishedLines(): Generator<number[]> {
    for (const { lines } of this.roads.values()) yield* lines;
    for (const { outers } of this.waitingAreas) yield* outers;
    yield* this.waterlines;
    yield* this.memberWays.values();
  }

  /** Comes after the ways, so that a house number is placed on its building where it has one. */
  addNode(position: Position, tags: Tags): void {
    this.addAddress(position, tags);
    if (isPlace(tags) && tags.name) {
      addToPlan(this.plan, "places", { type: "Point", coordinates: position }, { name: tags.name });
    }
  }

  finish(): StreetPlan {
    // A street is mapped in many short pieces, and its name only fits along the whole.
    for (const { kind, name, lines } of this.roads.values()) {
      for (const line of name ? joinLines(lines) : lines) {
        for (const coordinates of this.knownStretches(line)) {
          addToPlan(this.plan, "roads", { type: "LineString", coordinates }, { kind, name });
        }
      }
    }
    for (const coordinates of this.waterlines.flatMap((line) => this.knownStretches(line))) {
      addToPlan(this.plan, "waterways", { type: "LineString", coordinates });
    }
    for (const area of this.waitingAreas) this.drawArea(area);
    for (const { tags, ways } of this.multipolygons) {
      const lines = (inner: boolean): number[][] =>
        ways.filter((way) => way.inner === inner).map(({ id }) => this.memberWays.get(id) ?? []);
      this.drawArea({ tags, outers: lines(false), inners: lines(true) });
    }
    return this.plan;
  }

  private drawArea(area: Area): void {
    const [outers, inners] = [this.rings(area.outers), this.rings(area.inners)];
    if (!outers[0]) return;
    const layer = areaLayer(area.tags);
    const coordinates = outers.map((outer) => [outer, ...holesOf(outer, inners)]);
    if (layer) addToPlan(this.plan, layer, { type: "MultiPolygon", coordinates });
    this.addAddress(centreOf(boundsOf(outers[0])), area.tags);
  }

  /** Every shop in a building repeats its address, which is shown once. */
  private addAddress(coordinates: Position, tags: Tags): void {
    const name = houseLabel(tags);
    if (!name) return;
    const vicinity = coordinates.map((degrees) => degrees.toFixed(2));
    const key = JSON.stringify([name, tags["addr:street"] ?? coordinates, vicinity]);
    if (this.addressesShown.has(key)) return;
    this.addressesShown.add(key);
    addToPlan(this.plan, "addresses", { type: "Point", coordinates }, { name });
  }

  /** A clipped extract lacks some nodes. Lines break there, since bridging the gap would invent a street. */
  private knownStretches(line: number[]): Position[][] {
    const stretches: Position[][] = [[]];
    for (const id of line) {
      const position = this.positions.get(id);
      if (position) stretches.at(-1)?.push(position);
      else stretches.push([]);
    }
    return stretches.filter((stretch) => stretch.length > 1);
  }

  private rings(lines: number[][]): Position[][] {
    return joinLines(lines)
      .filter((line) => isRing(line))
      .flatMap((ring) => this.knownStretches(ring).filter(({ length }) => length === ring.length))
      .map((ring) => trimRing(ring, this.area))
      .filter(({ length }) => length > 3);
  }
}
