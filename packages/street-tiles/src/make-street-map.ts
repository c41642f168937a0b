import { closeSync, openSync, readSync, statSync } from "node:fs";
import { ExtractError } from "./osm/extract-error";
import type { Bounds } from "./plan/bounds";
import { type Cut, readExtract } from "./read-extract";
import { cutTiles } from "./tiles/cut-tiles";
import { packArchive } from "./tiles/pmtiles-archive";

export interface StreetMapOptions {
  cut?: Cut;
  /** Gets a line to print, such as "Reading the extract: 40%", at most ten times a step. */
  onProgress?: (line: string) => void;
}

export interface StreetMap {
  /** A PMTiles file. */
  archive: Buffer;
  bounds: Bounds;
  streetNames: number;
  houseNumbers: number;
}

declare const Bun: { gc(now: boolean): void };

const GARBAGE_BYTES = 32e6;

/** Left alone, Bun lets the garbage grow to several times what is in use, which a small server cannot spare. */
function garbageCollector(): () => void {
  let lowest = process.memoryUsage.rss();
  return () => {
    lowest = Math.min(lowest, process.memoryUsage.rss());
    if (process.memoryUsage.rss() < lowest + GARBAGE_BYTES) return;
    Bun.gc(true);
    lowest = process.memoryUsage.rss();
  };
}

function progressOf(step: string, onProgress: StreetMapOptions["onProgress"]): (fraction: number) => void {
  let reported = -1;
  const collectGarbage = garbageCollector();
  return (fraction) => {
    collectGarbage();
    const percent = Math.floor(fraction * 10) * 10;
    if (percent > reported) onProgress?.(`${step}: ${percent}%`);
    reported = percent;
  };
}

function readExtractFile(
  path: string,
  { cut, onProgress }: StreetMapOptions,
): ReturnType<typeof readExtract> {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isFile())
    throw new ExtractError(`There is no file at ${path}. Give the path of an .osm.pbf file.`);
  const descriptor = openSync(path, "r");
  const subarray = (start: number, end: number): Buffer => {
    const bytes = Buffer.alloc(end - start);
    return bytes.subarray(0, readSync(descriptor, bytes, { position: start }));
  };
  try {
    return readExtract(
      { length: found.size, subarray },
      { cut, onProgress: progressOf("Reading the extract", onProgress) },
    );
  } finally {
    closeSync(descriptor);
  }
}

/** Makes street tiles from an .osm.pbf file, or throws an `ExtractError`. It blocks its thread meanwhile. */
export function makeStreetMap(extractPath: string, options: StreetMapOptions = {}): StreetMap {
  const { plan, bounds } = readExtractFile(extractPath, options);
  const tiles = cutTiles(plan, bounds, progressOf("Making tiles", options.onProgress));
  return {
    archive: packArchive(tiles, bounds, "© OpenStreetMap contributors"),
    bounds,
    streetNames: new Set(plan.roads.flatMap(({ name }) => name ?? [])).size,
    houseNumbers: plan.addresses.length,
  };
}
