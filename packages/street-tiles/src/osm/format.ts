import protobuf from "protobufjs";

// The fields that a street map needs, from https://wiki.openstreetmap.org/wiki/PBF_Format.
// protobufjs checks every length, where the ready-made OSM readers loop for ever on a damaged block.
const { root } = protobuf.parse(`
  syntax = "proto2";
  message Frame { required string type = 1; required int32 size = 3; }
  message Blob { optional bytes raw = 1; optional bytes zlib = 3; }
  message Box { required sint64 west = 1; required sint64 east = 2; required sint64 north = 3; required sint64 south = 4; }
  message Header { optional Box box = 1; repeated string needs = 4; }
  message Strings { repeated string all = 1; }
  message Node {
    required sint64 id = 1; repeated uint32 keys = 2 [packed = true]; repeated uint32 values = 3 [packed = true];
    required sint64 lat = 8; required sint64 lng = 9;
  }
  message Dense {
    repeated sint64 ids = 1 [packed = true]; repeated sint64 lats = 8 [packed = true];
    repeated sint64 lngs = 9 [packed = true]; repeated int32 tags = 10 [packed = true];
  }
  message Way {
    required int64 id = 1; repeated uint32 keys = 2 [packed = true]; repeated uint32 values = 3 [packed = true];
    repeated sint64 refs = 8 [packed = true];
  }
  message Relation {
    required int64 id = 1; repeated uint32 keys = 2 [packed = true]; repeated uint32 values = 3 [packed = true];
    repeated int32 roles = 8 [packed = true]; repeated sint64 refs = 9 [packed = true];
    repeated int32 types = 10 [packed = true];
  }
  message Group { repeated Node nodes = 1; optional Dense dense = 2; repeated Way ways = 3; repeated Relation relations = 4; }
  message Block {
    required Strings strings = 1; repeated Group groups = 2; optional int32 granularity = 17 [default = 100];
    optional int64 latOffset = 19; optional int64 lngOffset = 20;
  }
`);

export type Tagged = { id: number; keys: number[]; values: number[] };

export type OsmMessages = {
  Frame: { type: string; size: number };
  Blob: { raw: Uint8Array; zlib: Uint8Array };
  Header: { box: { west: number; east: number; north: number; south: number } | null; needs: string[] };
  Block: {
    strings: { all: string[] };
    groups: {
      nodes: (Tagged & { lat: number; lng: number })[];
      dense: { ids: number[]; lats: number[]; lngs: number[]; tags: number[] } | null;
      ways: (Tagged & { refs: number[] })[];
      relations: (Tagged & { roles: number[]; refs: number[]; types: number[] })[];
    }[];
    granularity: number;
    latOffset: number;
    lngOffset: number;
  };
};

export function osmType(name: keyof OsmMessages): protobuf.Type {
  return root.lookupType(name);
}

export function decodeOsm<Name extends keyof OsmMessages>(name: Name, bytes: Uint8Array): OsmMessages[Name] {
  const type = osmType(name);
  return type.toObject(type.decode(bytes), { longs: Number, defaults: true }) as OsmMessages[Name];
}
