import { inflateSync } from "node:zlib";
import { DAMAGED, ExtractError } from "./extract-error";
import { decodeOsm, type OsmMessages } from "./format";

const FRAME_LENGTH_BYTES = 4;
// The file format's own maximums.
const LARGEST_FRAME_BYTES = 64 * 1024;
const LARGEST_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_NEEDS = new Set(["OsmSchema-V0.6", "DenseNodes"]);

const NOT_AN_EXTRACT =
  "This is not an OpenStreetMap extract in PBF format. Use a file that ends in .osm.pbf, not .osm, .bz2 or .zip.";
const CUT_OFF = "The extract is cut off, as after an interrupted download. Download it again.";

/** An extract's bytes, which need not be in memory. A `Buffer` will do. */
export interface ExtractBytes {
  length: number;
  subarray(start: number, end: number): Buffer;
}

function take(file: ExtractBytes, start: number, length: number): Buffer {
  if (length < 0) throw new ExtractError(DAMAGED);
  if (start + length > file.length) throw new ExtractError(CUT_OFF);
  return file.subarray(start, start + length);
}

function readFrame<Name extends "Header" | "Block">(
  name: Name,
  file: ExtractBytes,
  start: number,
): { message: OsmMessages[Name]; end: number } {
  try {
    const frameLength = take(file, start, FRAME_LENGTH_BYTES).readUInt32BE();
    if (frameLength > LARGEST_FRAME_BYTES) throw new ExtractError(DAMAGED);
    const { type, size } = decodeOsm("Frame", take(file, start + FRAME_LENGTH_BYTES, frameLength));
    if (type !== (name === "Header" ? "OSMHeader" : "OSMData")) throw new ExtractError(DAMAGED);

    const blobStart = start + FRAME_LENGTH_BYTES + frameLength;
    const { raw, zlib } = decodeOsm("Blob", take(file, blobStart, size));
    if (raw.length + zlib.length === 0) {
      throw new ExtractError(
        "The extract is damaged, or compressed in an unusual way. Use an ordinary extract.",
      );
    }
    const bytes = zlib.length > 0 ? inflateSync(zlib, { maxOutputLength: LARGEST_BLOCK_BYTES }) : raw;
    return { message: decodeOsm(name, bytes), end: blobStart + size };
  } catch (error) {
    throw error instanceof ExtractError ? error : new ExtractError(DAMAGED, { cause: error });
  }
}

export function readHeader(file: ExtractBytes): { header: OsmMessages["Header"]; end: number } {
  if (!file.subarray(0, 32).includes("OSMHeader")) throw new ExtractError(NOT_AN_EXTRACT);
  const { message: header, end } = readFrame("Header", file, 0);
  if (header.needs.some((need) => !KNOWN_NEEDS.has(need))) {
    throw new ExtractError("This extract holds edit history or other unusual data. Use an ordinary extract.");
  }
  return { header, end };
}

export function readBlock(file: ExtractBytes, start: number): { block: OsmMessages["Block"]; end: number } {
  const { message: block, end } = readFrame("Block", file, start);
  return { block, end };
}
