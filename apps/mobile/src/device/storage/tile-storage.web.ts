import type { TileStorage } from "@watch/client-core/features/map/street-tiles";

const CACHE = "streets";
const ENTRY = "/streets.pmtiles";

/** Browsers offer this storage over HTTPS only. Elsewhere both calls fail, and the map reads from the server. */
export const tileStorage: TileStorage = {
  async open() {
    const kept = await (await caches.open(CACHE)).match(ENTRY);
    if (!kept) return null;
    const blob = await kept.blob();
    return {
      version: kept.headers.get("etag") ?? "",
      from: "kept",
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    };
  },

  async keep(version, parts) {
    await (
      await caches.open(CACHE)
    ).put(ENTRY, new Response(new Blob(parts), { headers: { etag: version } }));
  },
};
