import { PbfReader } from "pbf";
import protobuf from "protobufjs";
import { DAMAGED, ExtractError } from "./extract-error";

// Without its `Long` class, protobufjs reads 64-bit fields as plain numbers, which hold any OSM id.
Object.assign(protobuf.util, { Long: null });
protobuf.configure();

// The fields that a street map needs, from https://wiki.openstreetmap.org/wiki/PBF_Format.
// protobufjs checks every length, where the ready-made OSM readers loop for ever on a damaged block.
// Ways, relations and lists of numbers stay bytes until they are needed, which keeps a block small.
const { root } = protobuf.parse(`
  syntax = "proto2";
  message Frame { required string type = 1; required int32 size = 3; }
  message Blob { optional bytes raw = 1; optional bytes zlib = 3; }
  message Box { required sint64 west = 1; required sint64 east = 2; required sint64 north = 3; required sint64 south = 4; }
  message Header { optional Box box = 1; repeated string needs = 4; }
  message Strings { repeated string all = 1; }
  message Node {
    required sint64 id = 1; optional bytes keys = 2; optional bytes values = 3;
    required sint64 lat = 8; required sint64 lng = 9;
  }
  message Dense { optional bytes ids = 1; optional bytes lats = 8; optional bytes lngs = 9; optional bytes tags = 10; }
  message Way { required int64 id = 1; optional bytes keys = 2; optional bytes values = 3; optional bytes refs = 8; }
  message Relation {
    required int64 id = 1; optional bytes keys = 2; optional bytes values = 3;
    optional bytes roles = 8; optional bytes refs = 9; optional bytes types = 10;
  }
  message Group { repeated Node nodes = 1; optional Dense dense = 2; repeated bytes ways = 3; repeated bytes relations = 4; }
  message Block {
    required Strings strings = 1; repeated Group groups = 2; optional int32 granularity = 17 [default = 100];
    optional int64 latOffset = 19; optional int64 lngOffset = 20;
  }
`);

export type Tagged = { id: number; keys: Uint8Array; values: Uint8Array };

export type OsmMessages = {
  Frame: { type: string; size: number };
  Blob: { raw: Uint8Array; zlib: Uint8Array };
  Header: { box: { west: number; east: number; north: number; south: number } | null; needs: string[] };
  Way: Tagged & { refs: Uint8Array };
  Relation: Tagged & Record<"roles" | "refs" | "types", Uint8Array>;
  Block: {
    strings: { all: string[] };
    groups: {
      nodes: (Tagged & { lat: number; lng: number })[];
      dense: Record<"ids" | "lats" | "lngs" | "tags", Uint8Array> | null;
      ways: Uint8Array[];
      relations: Uint8Array[];
    }[];
    granularity: number;
    latOffset: number;
    lngOffset: number;
  };
};

export function osmType(name: keyof OsmMessages): protobuf.Type {
  return root.get(name) as protobuf.Type;
}

export function decodeOsm<Name extends keyof OsmMessages>(name: Name, bytes: Uint8Array): OsmMessages[Name] {
  try {
    return osmType(name).decode(bytes) as unknown as OsmMessages[Name];
  } catch (error) {
    throw new ExtractError(DAMAGED, { cause: error });
  }
}

function readList(bytes: Uint8Array, readOne: (reader: PbfReader) => number): number[] {
  const numbers: number[] = [];
  try {
    for (const reader = new PbfReader(bytes); reader.pos < bytes.length;) numbers.push(readOne(reader));
  } catch (error) {
    throw new ExtractError(DAMAGED, { cause: error });
  }
  return numbers;
}

export function unpack(bytes: Uint8Array): number[] {
  return readList(bytes, (reader) => reader.readVarint());
}

/** For the lists that store each number as its difference from the one before. */
export function unpackDifferences(bytes: Uint8Array): number[] {
  let total = 0;
  return readList(bytes, (reader) => (total += reader.readSVarint()));
}
