import { sizes } from "@watch/shared/limits";
import { afterAll, expect, test } from "bun:test";
import { mkdtempSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { osmExtract, SAMPLE_AREA } from "@watch/street-tiles/sample-extract";
import { PMTiles } from "pmtiles";
import { streetFilePath } from "#features/map/street-file";
import { importMap } from "./import-map";

const scratch = mkdtempSync(join(tmpdir(), "street-map-"));
afterAll(() => rmSync(scratch, { recursive: true }));

const sample = osmExtract(SAMPLE_AREA);

async function importBytes(bytes, { dataDir = mkdtempSync(join(scratch, "data-")), onProgress } = {}) {
  const extractPath = join(scratch, "area.osm.pbf");
  writeFileSync(extractPath, bytes);
  await importMap(dataDir, extractPath, {}, onProgress ?? (() => {}));
  return { path: streetFilePath(dataDir) };
}

function openArchive(bytes) {
  return new PMTiles({
    getKey: () => "sample",
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}

test("an extract becomes tiles that hold its street names and house numbers, with the credit", async () => {
  const lines = [];
  const result = await importBytes(sample, { onProgress: (line) => lines.push(line) });

  expect(lines).toContain("The map now has 2 named streets and 1 house numbers.");
  expect(lines).toContain("Reading the extract: 100%");
  expect(lines).toContain("Making tiles: 100%");
  const archive = openArchive(readFileSync(result.path));
  expect(await archive.getHeader()).toMatchObject({
    minLat: 59.299,
    maxLat: 59.302,
    minLon: 17.996,
    maxLon: 18.004,
  });
  expect(await archive.getMetadata()).toEqual({ attribution: "© OpenStreetMap contributors" });
  const tile = Buffer.from((await archive.getZxy(15, 18022, 9641)).data).toString();
  expect(tile).toContain("Åsgatan");
  expect(tile).toContain("12B");
});

const farApart = {
  nodes: [
    { id: 1, lat: 55, lng: 13 },
    { id: 2, lat: 59, lng: 18 },
  ],
  ways: [{ id: 1, nodes: [1, 2], tags: { highway: "motorway" } }],
};

test.each([
  ["an empty file", Buffer.alloc(0), "not an OpenStreetMap extract"],
  ["an XML export", Buffer.from('<?xml version="1.0"?><osm></osm>'), "not an OpenStreetMap extract"],
  ["a cut-off download", sample.subarray(0, -10), "cut off"],
  ["a damaged download", Buffer.concat([sample.subarray(0, -10), Buffer.alloc(10)]), "damaged"],
  ["an area with no streets", osmExtract({ ...SAMPLE_AREA, ways: [] }), "no streets"],
  ["half a country", osmExtract(farApart), "over 150 km across"],
])("%s is refused with its cause, and the present map stays", async (_, bytes, cause) => {
  const dataDir = mkdtempSync(join(scratch, "data-"));
  const before = readFileSync((await importBytes(sample, { dataDir })).path);

  await expect(importBytes(bytes, { dataDir })).rejects.toThrow(cause);

  expect(readFileSync(streetFilePath(dataDir))).toEqual(before);
  expect(readdirSync(join(dataDir, "map"))).toEqual(["streets.pmtiles"]);
});

test("a missing file, a folder and a large file with no centre are refused", async () => {
  const huge = join(scratch, "country.osm.pbf");
  writeFileSync(huge, sample);
  truncateSync(huge, sizes.mapExtractMegabytes * 1e6 + 1);

  const attempt = (extractPath) => importMap(scratch, extractPath, {});
  await expect(attempt(join(scratch, "nothing"))).rejects.toThrow("There is no file at");
  await expect(attempt(scratch)).rejects.toThrow("There is no file at");
  await expect(attempt(huge)).rejects.toThrow(/26 MB.*too large.*--centre/);
});
