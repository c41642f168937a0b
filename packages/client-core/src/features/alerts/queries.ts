import { type UseInfiniteQueryResult, useQuery } from "@tanstack/react-query";
import { alertApi, type AlertView } from "@watch/shared/contracts/alerts";
import type { GroupId } from "@watch/shared/contracts/ids";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { activeAlerts, alertStore, keepAnswer, refreshAlert } from "./store";
import { keepReply } from "./replies";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { keyOf, invalidate } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import type { ItemQuery } from "#features/feed/feed-item";
import { type Pages, usePages } from "#platform/query/pages";

/** Keeps an alert that the server has just answered with. A newer copy that is already here stays. */
export function rememberAlert(account: Account, alert: AlertView): void {
  keepAnswer(account, alert, alertStore(account).tick());
}

/** One alert, kept live. An active one that has come over the socket costs no request. */
export function useAlert(id: string): ItemQuery<AlertView> {
  const account = useAccount();
  const known = useStore(alertStore(account).known, (all) => all[id]);
  const { error, isPaused, refetch } = useQuery(
    {
      queryKey: keyOf(alertApi.read, { params: { id } }),
      // The copy itself goes into the book, where it is weighed against the events.
      queryFn: () => refreshAlert(account, id).then(() => null),
      initialData: known?.current && known.view.status === "active" ? null : undefined,
      meta: { stored: false },
    },
    account.queryClient,
  );
  return { data: known?.view, error, isPaused, refetch };
}

/** The active alerts and drills that they sent or were sent, newest first. */
export function useActiveAlerts(): AlertView[] {
  return useStore(alertStore(useAccount()).known, useShallow(activeAlerts));
}

/** For an alert in a list, which may have changed since the list was fetched. */
export function useFreshest(listed: AlertView): AlertView {
  const known = useStore(alertStore(useAccount()).known, (all) => all[listed.id]?.view);
  return known && known.revision >= listed.revision ? known : listed;
}

export function useAlertReplies(id: string): UseInfiniteQueryResult<Pages<typeof alertApi.replies>> {
  return usePages(alertApi.replies, { params: { id } });
}

export function useReplyToAlert(): ApiMutation<typeof alertApi.reply> {
  return useApiMutation(alertApi.reply, keepReply);
}

export function useResponders(id: string): UseInfiniteQueryResult<Pages<typeof alertApi.responders>> {
  return usePages(alertApi.responders, { params: { id } }, { stored: false });
}

export function useCloseAlert(): ApiMutation<typeof alertApi.close> {
  return useApiMutation(alertApi.close, rememberAlert);
}

export function useDrills(groupId: GroupId): UseInfiniteQueryResult<Pages<typeof alertApi.drills>> {
  return usePages(alertApi.drills, { params: { id: groupId } });
}

export function useHoldDrill(): ApiMutation<typeof alertApi.holdDrill> {
  return useApiMutation(alertApi.holdDrill, (account, drill, { params }) => {
    rememberAlert(account, drill);
    return invalidate(account, `/groups/${params.id}/drills`);
  });
}

export function useEndDrill(): ApiMutation<typeof alertApi.resolve> {
  return useApiMutation(alertApi.resolve, rememberAlert);
}
