import { type UseInfiniteQueryResult, useQuery } from "@tanstack/react-query";
import { alertApi, type AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { activeAlerts, alertStore, cacheAlert, refreshAlert } from "./store";
import { cacheReply } from "./replies";
import { useAccount } from "#platform/session/hooks";
import { keyOf, invalidate } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { pathOf } from "@watch/shared/contracts/paths";
import { type Pages, usePages } from "#platform/query/pages";

export interface AlertQuery {
  data: AlertView | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

/** One alert, kept live. An active one that has come over the socket costs no request. */
export function useAlert(id: AlertId): AlertQuery {
  const account = useAccount();
  const known = useStore(alertStore(account).known, (all) => all[id]);
  const { error, isPaused, refetch } = useQuery(
    {
      queryKey: keyOf(alertApi.read, { params: { id } }),
      // The alert goes into the alert store, which merges it with the socket's events.
      queryFn: () => refreshAlert(account, id).then(() => null),
      initialData: known?.current && known.view.status === "active" ? null : undefined,
      meta: { stored: false },
    },
    account.queryClient,
  );
  return { data: known?.view, error, isPaused, refetch };
}

/** The active alerts and drills that this person sent or received, newest first. */
export function useActiveAlerts(): AlertView[] {
  return useStore(alertStore(useAccount()).known, useShallow(activeAlerts));
}

/** For an alert in a list, which may have changed since the list was fetched. */
export function useLatestAlert(listed: AlertView): AlertView {
  const known = useStore(alertStore(useAccount()).known, (all) => all[listed.id]?.view);
  return known && known.revision >= listed.revision ? known : listed;
}

export function useAlertReplies(id: AlertId): UseInfiniteQueryResult<Pages<typeof alertApi.replies>> {
  return usePages(alertApi.replies, { params: { id } });
}

export function useReplyToAlert(): ApiMutation<typeof alertApi.reply> {
  return useApiMutation(alertApi.reply, cacheReply);
}

export function useResponders(id: AlertId): UseInfiniteQueryResult<Pages<typeof alertApi.responders>> {
  return usePages(alertApi.responders, { params: { id } }, { stored: false });
}

export function useCloseAlert(): ApiMutation<typeof alertApi.close> {
  return useApiMutation(alertApi.close, cacheAlert);
}

export function usePassAlertOn(): ApiMutation<typeof alertApi.passOn> {
  return useApiMutation(alertApi.passOn, cacheAlert);
}

export function useDrills(groupId: GroupId): UseInfiniteQueryResult<Pages<typeof alertApi.drills>> {
  return usePages(alertApi.drills, { params: { id: groupId } });
}

export function useHoldDrill(): ApiMutation<typeof alertApi.holdDrill> {
  return useApiMutation(alertApi.holdDrill, (account, drill, { params }) => {
    cacheAlert(account, drill);
    return invalidate(account, pathOf(alertApi.drills, params));
  });
}

export function useEndDrill(): ApiMutation<typeof alertApi.resolve> {
  return useApiMutation(alertApi.resolve, cacheAlert);
}
