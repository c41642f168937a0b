import { sizes } from "@watch/shared/limits";
import { ExtractError } from "./osm/extract-error";
import { readBlocks, readHeader } from "./osm/blocks";
import { elementsOf, NANODEGREES } from "./osm/elements";
import { PlanBuilder } from "./plan/plan-builder";
import { type Bounds, boundsOf, type StreetPlan } from "./plan/street-plan";

const KM_PER_DEGREE = 111;

export const CUT_SMALLER =
  "Cut out your own area with: osmium extract -b WEST,SOUTH,EAST,NORTH YOUR-FILE -o area.osm.pbf";

function kilometresAcross({ west, south, east, north }: Bounds): number {
  return KM_PER_DEGREE * Math.max(north - south, (east - west) * Math.cos((south * Math.PI) / 180));
}

export function readExtract(
  file: Buffer,
  onProgress: (fraction: number) => void,
): { plan: StreetPlan; bounds: Bounds } {
  const { header, end: firstBlock } = readHeader(file);
  const builder = new PlanBuilder();
  let elements = 0;
  for (const { block, end } of readBlocks(file, firstBlock)) {
    for (const element of elementsOf(block)) {
      if (++elements > sizes.mapExtractObjects) {
        throw new ExtractError(
          `The extract holds over ${sizes.mapExtractObjects / 1e6} million objects. ${CUT_SMALLER}`,
        );
      }
      builder.add(element);
    }
    onProgress(end / file.length);
  }
  const plan = builder.finish();

  // Roads run on past the edge of an extract, where the streets beside them are missing.
  const roads = boundsOf(
    plan.roads.flatMap(({ geometry }) => (geometry.type === "LineString" ? geometry.coordinates : [])),
  );
  const { box } = header;
  const bounds = box
    ? {
        west: Math.max(roads.west, box.west / NANODEGREES),
        south: Math.max(roads.south, box.south / NANODEGREES),
        east: Math.min(roads.east, box.east / NANODEGREES),
        north: Math.min(roads.north, box.north / NANODEGREES),
      }
    : roads;
  if (bounds.west > bounds.east || bounds.south > bounds.north) {
    throw new ExtractError("The extract has no streets. Check its area, and that the download finished.");
  }
  if (kilometresAcross(bounds) > sizes.mapExtractKm) {
    throw new ExtractError(`The extract is over ${sizes.mapExtractKm} km across. ${CUT_SMALLER}`);
  }
  return { plan, bounds };
}
