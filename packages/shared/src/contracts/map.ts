import { z } from "zod";
import { sizes } from "../rules/limits";
import { endpoint } from "./endpoint";

export const streetMapInfo = z.object({
  /** Null until the operator has imported a street map. */
  tiles: z.object({ version: z.string(), bytes: z.int() }).nullable(),
});
export type StreetMapInfo = z.output<typeof streetMapInfo>;

export const streetRange = z.object({
  version: z.string().max(100),
  offset: z.coerce.number<number>().int().nonnegative(),
  length: z.coerce.number<number>().int().min(1).max(sizes.streetRangeBytes),
});
export type StreetRange = z.output<typeof streetRange>;

export const mapApi = {
  streets: endpoint({
    method: "GET",
    path: "/map/streets",
    summary: "Learn the version and size of the street tiles",
    answer: streetMapInfo,
  }),
  streetRange: endpoint({
    method: "GET",
    path: "/map/streets.pmtiles",
    summary: "Read a part of the street tiles. A version that has been replaced is not found",
    query: streetRange,
    download: "application/octet-stream",
  }),
};
