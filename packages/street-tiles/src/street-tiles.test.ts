import { expect, test } from "bun:test";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { PMTiles, tileIdToZxy } from "pmtiles";
import { ExtractError } from "./osm/extract-error";
import { readExtract } from "./read-extract";
import { osmExtract, SAMPLE_AREA } from "./sample-extract";
import { cutTiles } from "./tiles/cut-tiles";
import { packArchive } from "./tiles/pmtiles-archive";

const sample = osmExtract(SAMPLE_AREA);

function openArchive(bytes) {
  return new PMTiles({
    getKey: () => "sample",
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}

test("a street's pieces are joined, and a street is not drawn across a node that the extract lacks", () => {
  const { plan } = readExtract(sample, () => {});
  expect(
    plan.roads.map(({ properties, geometry }) => [properties.name, geometry.coordinates.length]),
  ).toEqual([
    ["Åsgatan", 3],
    ["Edge Road", 2],
  ]);
});

test("a lake mapped in pieces keeps its island", () => {
  const { plan } = readExtract(sample, () => {});
  expect(plan.water.map(({ geometry }) => geometry.coordinates[0].map((ring) => ring.length))).toEqual([
    [4, 4],
  ]);
});

test("every tile of a large archive is found again", async () => {
  const tiles = Array.from({ length: 2500 }, (_, at) => ({
    id: 400_000_000 + at * 3,
    bytes: gzipSync(`tile ${at}`),
  }));
  const archive = openArchive(packArchive(tiles.toReversed(), { west: 0, south: 0, east: 1, north: 1 }, ""));
  for (const at of [0, 1023, 1024, 2047, 2048, 2499]) {
    const found = await archive.getZxy(...tileIdToZxy(tiles[at].id));
    expect(Buffer.from(found.data).toString()).toBe(`tile ${at}`);
  }
  expect(await archive.getZxy(...tileIdToZxy(tiles[0].id + 1))).toBeUndefined();
});

test("a file cut off at any byte is refused", () => {
  for (let length = 0; length < sample.length; length++) {
    expect(() => readExtract(sample.subarray(0, length), () => {})).toThrow(ExtractError);
  }
});

test("changed bytes give a map or a plain refusal, never a crash or a hang", () => {
  const plain = osmExtract(SAMPLE_AREA, { compressed: false });
  const changes = fc.array(fc.tuple(fc.nat(plain.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(changes, (pairs) => {
      const bytes = Buffer.from(plain);
      for (const [at, value] of pairs) bytes[at] = value;
      try {
        const { plan, bounds } = readExtract(bytes, () => {});
        return packArchive(cutTiles(plan, bounds), bounds, "").length > 0;
      } catch (error) {
        return error instanceof ExtractError;
      }
    }),
    { seed: 112, numRuns: 500 },
  );
});
