import type { Position } from "geojson";
import type { OsmMessages, Tagged } from "./format";

export type Tags = Partial<Record<string, string>>;

export type OsmElement =
  | { type: "node"; id: number; tags: Tags; position: Position }
  | { type: "way"; id: number; tags: Tags; nodeIds: number[] }
  | { type: "relation"; tags: Tags; ways: { id: number; inner: boolean }[] };

type Block = OsmMessages["Block"];
type Dense = NonNullable<Block["groups"][number]["dense"]>;

export const NANODEGREES = 1e9;
const WAY_MEMBER = 1;

/** The format stores each number of a list as its difference from the one before. */
function runningTotals(differences: number[]): number[] {
  let total = 0;
  return differences.map((difference) => (total += difference));
}

function tagsOf({ strings }: Block, { keys, values }: Omit<Tagged, "id">): Tags {
  return Object.fromEntries(keys.map((key, at) => [strings.all[key], strings.all[values[at] ?? 0]]));
}

function positionOf({ granularity, latOffset, lngOffset }: Block, lat: number, lng: number): Position {
  return [(lngOffset + lng * granularity) / NANODEGREES, (latOffset + lat * granularity) / NANODEGREES];
}

function* denseNodes(block: Block, dense: Dense): Generator<OsmElement> {
  const lats = runningTotals(dense.lats);
  const lngs = runningTotals(dense.lngs);
  let cursor = 0;
  for (const [at, id] of runningTotals(dense.ids).entries()) {
    const keys: number[] = [];
    const values: number[] = [];
    // Each node's key and value pairs end with a zero.
    for (let key = dense.tags[cursor++]; key; key = dense.tags[cursor++]) {
      keys.push(key);
      values.push(dense.tags[cursor++] ?? 0);
    }
    const position = positionOf(block, lats[at] ?? NaN, lngs[at] ?? NaN);
    yield { type: "node", id, tags: tagsOf(block, { keys, values }), position };
  }
}

export function* elementsOf(block: Block): Generator<OsmElement> {
  for (const { nodes, dense, ways, relations } of block.groups) {
    if (dense) yield* denseNodes(block, dense);
    for (const node of nodes) {
      const position = positionOf(block, node.lat, node.lng);
      yield { type: "node", id: node.id, tags: tagsOf(block, node), position };
    }
    for (const way of ways) {
      yield { type: "way", id: way.id, tags: tagsOf(block, way), nodeIds: runningTotals(way.refs) };
    }
    for (const relation of relations) {
      const members = runningTotals(relation.refs)
        .map((id, at) => ({ id, inner: block.strings.all[relation.roles[at] ?? 0] === "inner" }))
        .filter((_, at) => relation.types[at] === WAY_MEMBER);
      yield { type: "relation", tags: tagsOf(block, relation), ways: members };
    }
  }
}
