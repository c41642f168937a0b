import { toByteArray } from "base64-js";
import { PMTiles, type RangeResponse } from "pmtiles";
import { tellApp } from "./bridge";

const waiting = new Map<number, (base64: string | null) => void>();
let lastRequestId = 0;

async function readFromApp(offset: number, length: number): Promise<RangeResponse> {
  const requestId = ++lastRequestId;
  const base64 = await new Promise<string | null>((resolve) => {
    waiting.set(requestId, resolve);
    tellApp({ type: "read", requestId, offset, length });
  });
  if (base64 === null) throw new Error("The app could not read the street tiles.");
  return { data: toByteArray(base64).buffer as ArrayBuffer };
}

export function receiveBytes(requestId: number, base64: string | null): void {
  waiting.get(requestId)?.(base64);
  waiting.delete(requestId);
}

/** The page has no network of its own: it asks the app for each byte range. */
export function openTiles(key: string): PMTiles {
  return new PMTiles({ getKey: () => key, getBytes: readFromApp });
}
