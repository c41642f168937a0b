import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { alertApi } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { ApiError } from "#platform/http/errors";
import { cacheAlert } from "#features/alerts/store";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { useAccount } from "#platform/session/hooks";

// These alert people or give the all-clear, so each goes now or fails now. None is retried by itself.

export function useResolveAlert(): ApiMutation<typeof alertApi.resolve> {
  return useApiMutation(alertApi.resolve, cacheAlert);
}

export function useReopenAlert(): ApiMutation<typeof alertApi.reopen> {
  return useApiMutation(alertApi.reopen, cacheAlert);
}

type Addition = { alertId: AlertId; groupId: GroupId };

export function useAddGroup(): UseMutationResult<void, Error, Addition> {
  const account = useAccount();
  async function add({ alertId, groupId }: Addition): Promise<void> {
    const alert = await account.api(alertApi.change, {
      params: { id: alertId },
      body: { groupIds: [groupId] },
    });
    cacheAlert(account, alert);
    if (alert.skippedGroupIds.includes(groupId))
      throw new ApiError(403, {
        code: "group_skipped",
        message: t("It has been archived, or you are no longer a member."),
      });
  }
  return useMutation({ mutationFn: add }, account.queryClient);
}
