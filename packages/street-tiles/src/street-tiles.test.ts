import { expect, test } from "bun:test";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { PMTiles, tileIdToZxy } from "pmtiles";
import { ExtractError } from "./osm/extract-error";
import { parseCut } from "./parse-cut";
import { NodePositions } from "./plan/node-positions";
import { featureOf } from "./plan/street-plan";
import { readExtract } from "./read-extract";
import { osmBlock, osmExtract, SAMPLE_AREA } from "./sample-extract";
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
  const { plan } = readExtract(sample);
  expect(
    plan.roads
      .map(featureOf)
      .map(({ properties, geometry }) => [properties.name, geometry.coordinates.length]),
  ).toEqual([
    ["Åsgatan", 3],
    ["Edge Road", 2],
  ]);
});

test("a lake mapped in pieces keeps its island", () => {
  const { plan } = readExtract(sample);
  expect(
    plan.water.map(featureOf).map(({ geometry }) => geometry.coordinates[0].map((ring) => ring.length)),
  ).toEqual([[4, 4]]);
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
    expect(() => readExtract(sample.subarray(0, length))).toThrow(ExtractError);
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
        const { plan, bounds } = readExtract(bytes);
        return packArchive(cutTiles(plan, bounds), bounds, "").length > 0;
      } catch (error) {
        return error instanceof ExtractError;
      }
    }),
    { seed: 112, numRuns: 500 },
  );
});

const cut = { centre: { lat: 59.3, lng: 18 }, radiusKm: 1 };
const names = (items) => items.map(({ name }) => name);

test("a cut keeps what reaches into its area, whatever the order of the blocks", () => {
  const farAway = [
    { id: 100, lat: 55, lng: 13, tags: { "addr:housenumber": "99" } },
    { id: 101, lat: 55.001, lng: 13 },
  ];
  const farShore = Array.from({ length: 50 }, (_, at) => ({ id: 200 + at, lat: 59.5, lng: 17.9 + at / 250 }));
  const shoreIds = farShore.map(({ id }) => id);
  const ways = [
    { id: 100, nodes: [100, 101], tags: { highway: "residential", name: "Far Street" } },
    { id: 101, nodes: [3, 249], tags: { highway: "primary", name: "Long Road" } },
    { id: 102, nodes: [249, 2, 200] },
    { id: 103, nodes: shoreIds },
  ];
  const relations = [
    { id: 2, outer: [102, 103], inner: [], tags: { type: "multipolygon", natural: "water" } },
  ];
  const blocks = [
    osmBlock({ nodes: [], ways, relations }),
    osmBlock({ nodes: [...farShore, ...farAway], ways: [] }),
  ];

  const { plan, bounds } = readExtract(Buffer.concat([sample, ...blocks]), { cut });

  expect(names(plan.roads)).toEqual(["Åsgatan", "Edge Road", "Long Road"]);
  expect(names(plan.addresses)).toEqual(["12B"]);
  expect(bounds.north).toBeCloseTo(59.309, 3);
  const lake = featureOf(plan.water[1]).geometry.coordinates[0][0];
  expect(lake).toEqual(
    expect.arrayContaining([
      [18, 59.3],
      [17.9, 59.5],
      [18.096, 59.5],
    ]),
  );
  expect(lake.length).toBeLessThan(7);
});

test("a centre with its two numbers swapped is refused with that advice", () => {
  const swapped = { ...cut, centre: { lat: 18, lng: 59.3 } };
  expect(() => readExtract(sample, { cut: swapped })).toThrow("the latitude comes first");
});

test("tunnels and culverts are not drawn, and a passage through a building is", () => {
  const ways = [
    { highway: "primary", tunnel: "yes", name: "Harbour Tunnel" },
    { railway: "rail", tunnel: "yes", name: "Underground" },
    { waterway: "stream", tunnel: "culvert" },
    { highway: "service", tunnel: "building_passage", name: "Archway" },
    { highway: "residential", tunnel: "no", name: "Open Street" },
  ].map((tags, id) => ({ id, nodes: [1, 2], tags }));
  const { plan } = readExtract(osmExtract({ nodes: SAMPLE_AREA.nodes, ways }));
  expect([names(plan.roads), plan.waterways]).toEqual([["Archway", "Open Street"], []]);
});

test.each([
  "59.33,18.06",
  " 59.33, 18.06 ",
  "59,33 18,06",
  "59,33, 18,06",
  "(59.33; 18.06)",
  "59.33° N, 18.06° E",
  "https://www.openstreetmap.org/#map=15/59.33/18.06&layers=N",
])("the centre can be typed as %p", (centre) => {
  expect(parseCut({ centre, radius: "2,5 km" })).toEqual({
    centre: { lat: 59.33, lng: 18.06 },
    radiusKm: 2.5,
  });
});

test("south and west are negative, and what is no centre or radius is refused", () => {
  expect(parseCut({ centre: "33.4 S 70.6 W" })).toEqual(parseCut({ centre: "-33.4,−70.6", radius: "3" }));
  for (const centre of ["", "Stockholm", "59.33", "118,59"])
    expect(() => parseCut({ centre })).toThrow("The centre");
  for (const radius of ["0", "3000", "far"])
    expect(() => parseCut({ centre: "59,18", radius })).toThrow("The radius");
  expect(() => parseCut({ radius: "3" })).toThrow("needs a centre");
});

test("node positions are found again, as in a Map", () => {
  const ids = fc.uniqueArray(fc.integer({ min: -1000, max: 2 ** 31 - 1 }), {
    minLength: 2000,
    maxLength: 3000,
  });
  fc.assert(
    fc.property(ids, fc.constantFrom(1, 2 ** 12), ([absent, ...present], step) => {
      const positions = new NodePositions();
      present.forEach((id, at) => positions.set(id * step, at / 100, -1));
      positions.reserve(absent * step);
      expect(present.map((id) => positions.get(id * step))).toEqual(present.map((_, at) => [at / 100, -1]));
      expect(positions.get(absent * step)).toBeUndefined();
    }),
    { seed: 112, numRuns: 10 },
  );
});
