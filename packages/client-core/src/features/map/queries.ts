import type { UseQueryResult } from "@tanstack/react-query";
import type { Alert } from "@watch/shared/contracts/alerts";
import { mapApi, type MapItem } from "@watch/shared/contracts/map";
import { pathOf } from "@watch/shared/contracts/paths";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { invalidate } from "#platform/query/queries";
import { readWholeList, useWholeList } from "#platform/query/whole-lists";

const path = pathOf(mapApi.pins);

export function useMapItems(): UseQueryResult<MapItem[]> {
  const { api } = useAccount();
  return useWholeList(path, "all", (query, signal) => api(mapApi.pins, { query }, { signal }));
}

/** Most of an alert's updates only count responses, and must not make every open map refetch. */
function isPinUpToDate(pins: MapItem[], alert: Alert): boolean {
  const pin = pins.find(({ id }) => id === alert.id);
  if (pin?.type !== "alert") return alert.drill || alert.lat === null;
  const sameEnding = (pin.status === "resolved") === (alert.status === "resolved");
  return sameEnding && pin.kind === alert.kind && pin.lat === alert.lat && pin.lng === alert.lng;
}

export function followPins(account: Account): void {
  const pins = (): MapItem[] => readWholeList(account, path, "all") as MapItem[];
  const refetch = (): void => void invalidate(account, path);

  account.live.on("report:new", refetch);
  for (const name of ["alert:new", "alert:update"] as const) {
    account.live.on(name, (alert) => {
      if (!isPinUpToDate(pins(), alert)) refetch();
    });
  }
}
