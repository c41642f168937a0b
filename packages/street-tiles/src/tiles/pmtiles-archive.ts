import { gzipSync } from "node:zlib";
import { STREET_ZOOMS } from "@watch/shared/contracts/map-page";
import { Compression, TileType } from "pmtiles";
import protobuf from "protobufjs";
import type { Tile } from "./cut-tiles";
import { type Bounds, centreOf } from "../plan/bounds";

// Version 3 of the format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
const HEADER_BYTES = 127;
const TILES_PER_LEAF = 1024;
const DEGREE_UNITS = 1e7;
const CLUSTERED = 1;

type Entry = Tile & { offset: number };

function laidEndToEnd(parts: Tile[]): Entry[] {
  let end = 0;
  return parts.map((part) => ({ ...part, offset: (end += part.bytes.length) - part.bytes.length }));
}

function directory(entries: Entry[], pointsTo: "tiles" | "leaves"): Buffer {
  const writer = protobuf.Writer.create().uint32(entries.length);
  entries.forEach(({ id }, at) => writer.uint64(id - (entries[at - 1]?.id ?? 0)));
  entries.forEach(() => writer.uint32(pointsTo === "tiles" ? 1 : 0));
  entries.forEach(({ bytes }) => writer.uint32(bytes.length));
  entries.forEach(({ offset }) => writer.uint64(offset + 1));
  return gzipSync(writer.finish());
}

function header(sections: Buffer[], tileCount: number, bounds: Bounds): Buffer {
  const bytes = Buffer.alloc(HEADER_BYTES);
  let at = bytes.write("PMTiles\x03");
  let sectionStart = HEADER_BYTES;
  for (const { length } of sections) {
    at = bytes.writeBigUInt64LE(BigInt(sectionStart), at);
    at = bytes.writeBigUInt64LE(BigInt(length), at);
    sectionStart += length;
  }
  // Addressed tiles, entries and contents are equal, since no tile is stored for two places.
  for (let count = 0; count < 3; count++) at = bytes.writeBigUInt64LE(BigInt(tileCount), at);
  for (const flag of [CLUSTERED, Compression.Gzip, Compression.Gzip, TileType.Mvt])
    at = bytes.writeUInt8(flag, at);
  for (const zoom of [STREET_ZOOMS.min, STREET_ZOOMS.max]) at = bytes.writeUInt8(zoom, at);
  for (const degrees of [bounds.west, bounds.south, bounds.east, bounds.north]) {
    at = bytes.writeInt32LE(Math.round(degrees * DEGREE_UNITS), at);
  }
  at = bytes.writeUInt8(STREET_ZOOMS.max, at);
  for (const degrees of centreOf(bounds)) at = bytes.writeInt32LE(Math.round(degrees * DEGREE_UNITS), at);
  return bytes;
}

export function packArchive(tiles: Tile[], bounds: Bounds, attribution: string): Buffer {
  const entries = laidEndToEnd(tiles.toSorted((a, b) => a.id - b.id));
  const leaves = entries.flatMap(({ id }, at) =>
    at % TILES_PER_LEAF === 0
      ? [{ id, bytes: directory(entries.slice(at, at + TILES_PER_LEAF), "tiles") }]
      : [],
  );
  const sections = [
    directory(laidEndToEnd(leaves), "leaves"),
    gzipSync(JSON.stringify({ attribution })),
    Buffer.concat(leaves.map(({ bytes }) => bytes)),
    Buffer.concat(entries.map(({ bytes }) => bytes)),
  ];
  return Buffer.concat([header(sections, tiles.length, bounds), ...sections]);
}
