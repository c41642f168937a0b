import { skipToken, useQuery } from "@tanstack/react-query";
import { mapApi, type StreetMapInfo } from "@watch/shared/contracts/map";
import type { MapPoint } from "@watch/shared/contracts/map-page";
import { useMemo } from "react";
import type { Api } from "#platform/http/api";
import { useApiQuery } from "#platform/query/queries";
import { useAccount } from "#platform/session/hooks";

type Bytes = Uint8Array<ArrayBuffer>;
type Offer = NonNullable<StreetMapInfo["tiles"]>;

export interface StreetTiles {
  version: string;
  from: "server" | "kept" | "bundled";
  read(offset: number, length: number): Promise<Bytes>;
}

/** Where the device keeps street tiles, so that the map works with no connection. */
export interface TileStorage {
  open(): Promise<StreetTiles | null>;
  keep(version: string, parts: Bytes[]): Promise<void>;
}

// Small enough to arrive before the timeout on a weak signal.
const PART_BYTES = 256 * 1024;

function serverTiles(api: Api, { version }: Offer, signal?: AbortSignal): StreetTiles {
  return {
    version,
    from: "server",
    read: async (offset, length) =>
      new Uint8Array(await api(mapApi.streetRange, { query: { version, offset, length } }, { signal })),
  };
}

export async function downloadTiles(api: Api, offer: Offer, signal?: AbortSignal): Promise<Bytes[]> {
  const tiles = serverTiles(api, offer, signal);
  const parts: Bytes[] = [];
  for (let offset = 0; offset < offer.bytes; offset += PART_BYTES)
    parts.push(await tiles.read(offset, PART_BYTES));
  return parts;
}

/** The best street tiles at hand: undefined while looking, and null when there are none. */
export function useStreetTiles(storage: TileStorage): StreetTiles | null | undefined {
  const { api, queryClient } = useAccount();
  const info = useApiQuery(mapApi.streets, {});
  const offer = info.data?.tiles;
  const meta = { stored: false };

  const storedQuery = useQuery(
    {
      queryKey: ["stored-street-tiles"],
      queryFn: () => storage.open(),
      staleTime: Infinity,
      retry: false,
      meta,
    },
    queryClient,
  );
  const stored = storedQuery.data ?? null;
  const isOutdated = offer && storedQuery.isSuccess && stored?.version !== offer.version;

  // Keyed by the path, so that a failed download is invalidated, and tried again, when the connection returns.
  const download = useQuery(
    {
      queryKey: [mapApi.streets.path, "download", offer?.version],
      queryFn: isOutdated
        ? async ({ signal }): Promise<boolean> => {
            await storage.keep(offer.version, await downloadTiles(api, offer, signal));
            return (await storedQuery.refetch()).isSuccess;
          }
        : skipToken,
      enabled: Boolean(isOutdated),
      meta,
    },
    queryClient,
  );
  const onServer = useMemo(() => offer && serverTiles(api, offer), [api, offer]);

  if (storedQuery.isPending) return undefined;
  if (offer === undefined) return stored ?? (info.isError ? null : undefined);
  // Kept tiles that this server does not offer came from another, such as the demo.
  if (offer === null) return stored?.from === "bundled" ? stored : null;
  return stored && (!isOutdated || download.isError) ? stored : onServer;
}

/** A PMTiles header holds the west, south, east and north edges here, in ten-millionths of a degree. */
const EDGES_OFFSET = 102;

/** Whether the tiles have streets around this point. False until that is known. */
export function useHasStreetsAt(tiles: StreetTiles | null | undefined, { lat, lng }: MapPoint): boolean {
  const { data: edges } = useQuery(
    {
      queryKey: [mapApi.streets.path, "edges", tiles?.version],
      queryFn: tiles ? () => tiles.read(EDGES_OFFSET, 16) : skipToken,
      enabled: Boolean(tiles),
      networkMode: "always",
      meta: { stored: false },
    },
    useAccount().queryClient,
  );
  if (!edges) return false;
  const view = new DataView(edges.buffer, edges.byteOffset);
  const edge = (index: number): number => view.getInt32(4 * index, true) / 1e7;
  return lng >= edge(0) && lat >= edge(1) && lng <= edge(2) && lat <= edge(3);
}
