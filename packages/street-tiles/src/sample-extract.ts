import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";
import { osmType } from "./osm/format";

type Tags = Record<string, string>;

export type SampleArea = {
  nodes: { id: number; lat: number; lng: number; tags?: Tags }[];
  ways: { id: number; nodes: number[]; tags?: Tags }[];
  relations?: { id: number; outer: number[]; inner: number[]; tags: Tags }[];
};

function packed(numbers: number[]): Uint8Array {
  const writer = new PbfWriter();
  for (const number of numbers) writer.writeVarint(number);
  return writer.finish();
}

function differences(numbers: number[]): Uint8Array {
  const writer = new PbfWriter();
  numbers.forEach((number, at) => writer.writeSVarint(number - (numbers[at - 1] ?? 0)));
  return writer.finish();
}

function encode(name: Parameters<typeof osmType>[0], message: object): Uint8Array {
  return osmType(name).encode(message).finish();
}

function frame(type: string, message: Uint8Array, compressed: boolean): Buffer {
  const blob = encode("Blob", compressed ? { zlib: deflateSync(message) } : { raw: message });
  const head = encode("Frame", { type, size: blob.length });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(head.length);
  return Buffer.concat([length, head, blob]);
}

/** One block of an .osm.pbf file. Any number can be appended to an `osmExtract`. */
export function osmBlock({ nodes, ways, relations = [] }: SampleArea, { compressed = true } = {}): Buffer {
  const strings = new Map([["", 0]]);
  const index = (text: string): number => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text) ?? 0;
  };
  const tagged = (tags: Tags = {}): object => ({
    keys: packed(Object.keys(tags).map(index)),
    values: packed(Object.values(tags).map(index)),
  });

  const dense = {
    ids: differences(nodes.map(({ id }) => id)),
    lats: differences(nodes.map(({ lat }) => Math.round(lat * 1e7))),
    lngs: differences(nodes.map(({ lng }) => Math.round(lng * 1e7))),
    tags: packed(nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(index), 0])),
  };
  const groups = [
    { dense },
    {
      ways: ways.map(({ id, nodes, tags }) =>
        encode("Way", { id, refs: differences(nodes), ...tagged(tags) }),
      ),
    },
    {
      relations: relations.map(({ id, outer, inner, tags }) =>
        encode("Relation", {
          id,
          refs: differences([...outer, ...inner]),
          roles: packed([...outer.map(() => index("outer")), ...inner.map(() => index("inner"))]),
          types: packed([...outer, ...inner].map(() => 1)),
          ...tagged(tags),
        }),
      ),
    },
  ];
  return frame("OSMData", encode("Block", { strings: { all: [...strings.keys()] }, groups }), compressed);
}

/** The bytes of an .osm.pbf file. Uncompressed, damage to it reaches the decoder and not just a checksum. */
export function osmExtract(area: SampleArea, { compressed = true } = {}): Buffer {
  return Buffer.concat([
    frame("OSMHeader", encode("Header", { needs: ["OsmSchema-V0.6", "DenseNodes"] }), compressed),
    osmBlock(area, { compressed }),
  ]);
}

/** A street in two pieces, a house, a pond with an island, and a street that leaves the extract. */
export const SAMPLE_AREA: SampleArea = {
  nodes: [
    { id: 1, lat: 59.299, lng: 17.996 },
    { id: 2, lat: 59.3, lng: 18 },
    { id: 3, lat: 59.301, lng: 18.004 },
    { id: 4, lat: 59.3002, lng: 18.0002, tags: { "addr:housenumber": "12B", "addr:street": "Åsgatan" } },
    {
      id: 5,
      lat: 59.3003,
      lng: 18.0003,
      tags: { "addr:housenumber": "12B", "addr:street": "Åsgatan", shop: "bakery" },
    },
    { id: 6, lat: 59.2992, lng: 18.001 },
    { id: 7, lat: 59.2992, lng: 18.003 },
    { id: 8, lat: 59.2999, lng: 18.002 },
    { id: 9, lat: 59.2993, lng: 18.0018 },
    { id: 10, lat: 59.2993, lng: 18.0022 },
    { id: 11, lat: 59.2995, lng: 18.002 },
    { id: 12_000_000_000, lat: 59.302, lng: 18 },
  ],
  ways: [
    { id: 1, nodes: [1, 2], tags: { highway: "residential", name: "Åsgatan" } },
    { id: 2, nodes: [3, 2], tags: { highway: "residential", name: "Åsgatan" } },
    { id: 3, nodes: [2, 12_000_000_000, 999, 3], tags: { highway: "primary", name: "Edge Road" } },
    { id: 4, nodes: [6, 7] },
    { id: 5, nodes: [7, 8, 6] },
    { id: 6, nodes: [9, 10, 11, 9] },
  ],
  relations: [{ id: 1, outer: [4, 5], inner: [6], tags: { type: "multipolygon", natural: "water" } }],
};
