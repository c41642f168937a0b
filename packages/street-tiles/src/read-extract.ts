import { sizes } from "@watch/shared/rules/limits";
import { type ExtractBytes, readBlock, readHeader } from "./osm/blocks";
import { type Block, forEachNode, forEachRelation, forEachWay, NANODEGREES } from "./osm/elements";
import { ExtractError } from "./osm/extract-error";
import {
  type Bounds,
  boundsOf,
  contains,
  isEmpty,
  kilometresAcross,
  overlapOf,
  squareAround,
  WORLD,
} from "./plan/bounds";
import { NodePositions } from "./plan/node-positions";
import { PlanBuilder } from "./plan/plan-builder";
import type { StreetPlan } from "./plan/street-plan";

/** The square that reaches `radiusKm` from the centre in each direction. */
export type Cut = { centre: { lat: number; lng: number }; radiusKm: number };

export type ReadOptions = { cut?: Cut; onProgress?: (fraction: number) => void };

/** A straight road can cross the edge of the map with no node on the inside. */
const MARGIN_KM = 0.25;
/** What fits beside the server in 1 GB of memory. */
const MOST_OBJECTS_IN_CUT = 2_000_000;

const GIVE_A_CENTRE =
  "Say which part you want, by its middle and how many km around it, as in: --centre 59.3293,18.0686 --radius 3";

function declaredBounds(file: ExtractBytes): Bounds {
  const { box } = readHeader(file).header;
  if (!box) return WORLD;
  const degrees = (side: keyof Bounds): number => box[side] / NANODEGREES;
  return { west: degrees("west"), south: degrees("south"), east: degrees("east"), north: degrees("north") };
}

/** Reads the file a block at a time, several times over, so that only what lies in the area is ever in memory. */
function planArea(file: ExtractBytes, { cut, onProgress }: ReadOptions): StreetPlan {
  const area = cut ? squareAround(cut.centre, cut.radiusKm + MARGIN_KM) : WORLD;
  const positions = new NodePositions();
  const builder = new PlanBuilder(positions, area);
  const waysInArea = new Set<number>();
  const starts = { nodes: [] as number[], ways: [] as number[], relations: [] as number[] };

  function refuseTooMuch(): void {
    const most = cut ? MOST_OBJECTS_IN_CUT : sizes.mapExtractObjects;
    if (positions.size + waysInArea.size <= most) return;
    const advice = cut ? "Give a smaller --radius." : GIVE_A_CENTRE;
    throw new ExtractError(`That area holds over ${most / 1e6} million objects. ${advice}`);
  }

  /** `from` and `to` are this pass's share of the progress. */
  function pass(blocks: number[], from: number, to: number, read: (block: Block) => void): void {
    blocks.forEach((start, at) => {
      read(readBlock(file, start).block);
      refuseTooMuch();
      onProgress?.(from + ((to - from) * at) / blocks.length);
    });
  }

  for (let start = readHeader(file).end; start < file.length;) {
    const { block, end } = readBlock(file, start);
    if (block.groups.some(({ nodes, dense }) => dense ?? nodes[0])) starts.nodes.push(start);
    if (block.groups.some(({ ways }) => ways[0])) starts.ways.push(start);
    if (block.groups.some(({ relations }) => relations[0])) starts.relations.push(start);
    forEachNode(block, (id, lng, lat) => {
      if (contains(area, lng, lat)) positions.set(id, lng, lat);
    });
    refuseTooMuch();
    onProgress?.((0.35 * end) / file.length);
    start = end;
  }
  if (positions.size === 0) return builder.finish();

  pass(starts.ways, 0.35, 0.55, (block) =>
    forEachWay(block, (id, nodeIds, tags) => {
      if (!nodeIds.some((nodeId) => positions.has(nodeId))) return;
      waysInArea.add(id);
      builder.addWay(nodeIds, tags());
    }),
  );
  pass(starts.relations, 0.55, 0.6, (block) =>
    forEachRelation(block, (ways, tags) => {
      if (ways.some(({ id }) => waysInArea.has(id))) builder.addRelation(ways, tags());
    }),
  );
  pass(starts.ways, 0.6, 0.75, (block) =>
    forEachWay(block, (id, nodeIds) => builder.offerMemberWay(id, nodeIds)),
  );

  for (const line of builder.unfinishedLines()) for (const id of line) positions.reserve(id);
  pass(starts.nodes, 0.75, 1, (block) =>
    forEachNode(block, (id, lng, lat, tags) => {
      if (contains(area, lng, lat)) builder.addNode([lng, lat], tags());
      else if (positions.has(id) && contains(WORLD, lng, lat)) positions.set(id, lng, lat);
    }),
  );
  const plan = builder.finish();
  onProgress?.(1);
  return plan;
}

function noStreets(cut: Cut | undefined): ExtractError {
  return new ExtractError(
    cut
      ? `The extract has no streets near latitude ${cut.centre.lat}, longitude ${cut.centre.lng}. Check that the latitude comes first, and that the file is of the right region.`
      : "The extract has no streets. Check its area, and that the download finished.",
  );
}

/** With no cut, the whole extract is read. */
export function readExtract(
  file: ExtractBytes,
  options: ReadOptions = {},
): { plan: StreetPlan; bounds: Bounds } {
  const { cut } = options;
  const wanted = overlapOf(declaredBounds(file), cut ? squareAround(cut.centre, cut.radiusKm) : WORLD);
  if (isEmpty(wanted)) throw noStreets(cut);
  if (!cut && file.length > sizes.mapExtractMegabytes * 1e6) {
    throw new ExtractError(
      `At ${Math.ceil(file.length / 1e6)} MB, this extract is too large to use whole. ${GIVE_A_CENTRE}`,
    );
  }
  const plan = planArea(file, options);

  // Roads run on past the edge of an extract, where the streets beside them are missing.
  const corners = plan.roads.flatMap(({ west, south, east, north }) => [
    [west, south],
    [east, north],
  ]);
  const bounds = overlapOf(wanted, boundsOf(corners));
  if (isEmpty(bounds)) throw noStreets(cut);
  if (!cut && kilometresAcross(bounds) > sizes.mapExtractKm) {
    throw new ExtractError(`The extract is over ${sizes.mapExtractKm} km across. ${GIVE_A_CENTRE}`);
  }
  return { plan, bounds };
}
