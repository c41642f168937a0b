import { useQuery } from "@tanstack/react-query";
import { alertApi, type AlertView } from "@watch/shared/contracts/alerts";
import { needsRosterPlace } from "@watch/shared/rules/alert-facts";
import { useMyGroups } from "#features/groups/queries";
import { keyOf } from "#platform/query/queries";
import { useAccount } from "#platform/session/hooks";
import { refreshAlert } from "./store";

/** A socket's event is the same for everyone, so a coordinator fetches the alert to get its `rosterPlace`. */
export function useRosterPlace(alert: AlertView): void {
  const account = useAccount();
  const coordinates = useMyGroups().data?.items.some(
    ({ id, role }) => role === "coordinator" && alert.groupIds.includes(id),
  );
  useQuery(
    {
      queryKey: [...keyOf(alertApi.read, { params: { id: alert.id } }), "roster place"],
      queryFn: () => refreshAlert(account, alert.id).then(() => null),
      enabled: coordinates === true && needsRosterPlace(alert) && !alert.rosterPlace,
      staleTime: 0,
      meta: { stored: false },
    },
    account.queryClient,
  );
}
