import { useMe } from "@watch/client-core/features/accounts/queries";
import { useHomeFeed } from "@watch/client-core/features/feed/queries";
import type { MapPoint } from "@watch/shared/contracts/map-page";

/** Where a picker should open: the person's home, or else where their groups last reported something. */
export function useKnownPlaces(): MapPoint[] {
  const { lat, lng } = useMe().data?.home ?? {};
  const reports = useHomeFeed().data?.pages[0]?.items.filter((item) => item.type === "report") ?? [];
  return typeof lat === "number" && typeof lng === "number" ? [{ lat, lng }, ...reports] : reports;
}
