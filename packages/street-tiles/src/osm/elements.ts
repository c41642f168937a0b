import { decodeOsm, type OsmMessages, type Tagged, unpack, unpackDifferences } from "./format";

export type Tags = Partial<Record<string, string>>;
export type Member = { id: number; inner: boolean };
export type Block = OsmMessages["Block"];

/** Tags are read on request, since few of a region's elements are wanted. */
type ReadTags = () => Tags;

export const NANODEGREES = 1e9;
const WAY_MEMBER = 1;

function tagsOf({ strings }: Block, element: Tagged): Tags {
  const values = unpack(element.values);
  return Object.fromEntries(
    unpack(element.keys).map((key, at) => [strings.all[key], strings.all[values[at] ?? 0]]),
  );
}

/** `tags` is valid only during the visit. */
export function forEachNode(
  block: Block,
  visit: (id: number, lng: number, lat: number, tags: ReadTags) => void,
): void {
  const { granularity, latOffset, lngOffset, strings } = block;
  const degrees = (offset: number, steps = NaN): number => (offset + steps * granularity) / NANODEGREES;

  for (const { nodes, dense } of block.groups) {
    for (const node of nodes) {
      visit(node.id, degrees(lngOffset, node.lng), degrees(latOffset, node.lat), () => tagsOf(block, node));
    }
    if (!dense) continue;
    const [lats, lngs] = [unpackDifferences(dense.lats), unpackDifferences(dense.lngs)];
    // Each node's pairs of key and value end with a zero.
    const pairs = unpack(dense.tags);
    let cursor = 0;
    const readTags = (): Tags => {
      const tags: Tags = {};
      for (let at = cursor; pairs[at]; at += 2) {
        tags[strings.all[pairs[at] ?? 0] ?? ""] = strings.all[pairs[at + 1] ?? 0];
      }
      return tags;
    };
    unpackDifferences(dense.ids).forEach((id, at) => {
      visit(id, degrees(lngOffset, lngs[at]), degrees(latOffset, lats[at]), readTags);
      while (pairs[cursor]) cursor += 2;
      cursor++;
    });
  }
}

export function forEachWay(
  block: Block,
  visit: (id: number, nodeIds: number[], tags: ReadTags) => void,
): void {
  for (const bytes of block.groups.flatMap(({ ways }) => ways)) {
    const way = decodeOsm("Way", bytes);
    visit(way.id, unpackDifferences(way.refs), () => tagsOf(block, way));
  }
}

export function forEachRelation(block: Block, visit: (ways: Member[], tags: ReadTags) => void): void {
  for (const bytes of block.groups.flatMap(({ relations }) => relations)) {
    const relation = decodeOsm("Relation", bytes);
    const [roles, types] = [unpack(relation.roles), unpack(relation.types)];
    const ways = unpackDifferences(relation.refs)
      .map((id, at) => ({ id, inner: block.strings.all[roles[at] ?? 0] === "inner" }))
      .filter((_, at) => types[at] === WAY_MEMBER);
    visit(ways, () => tagsOf(block, relation));
  }
}
