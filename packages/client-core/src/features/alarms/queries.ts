import type { UseQueryResult } from "@tanstack/react-query";
import { alarmApi, type AlarmNotice } from "@watch/shared/contracts/alarms";
import type { AlarmId } from "@watch/shared/contracts/ids";
import { pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import type { Account } from "#platform/session/account";
import { invalidate, useApiQuery, writeCached } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { placeInFeeds } from "#features/feed/queries";
import { type ItemQuery, useFeedItem } from "#features/feed/feed-item";
import { feedPaths } from "@watch/shared/contracts/feed";

export function showAlarmNotice(account: Account, notice: AlarmNotice): void {
  const isMine = notice.ownerId === account.userId;
  placeInFeeds(account, { ...notice, type: "alarm" });
  writeCached(account, alarmApi.read, { params: { id: notice.id } }, (cached) =>
    cached || isMine ? notice : undefined,
  );
  if (!isMine) return;
  writeCached(account, alarmApi.ongoing, {}, () => ({
    notice: notice.status === "triggered" ? notice : null,
  }));
  void invalidate(account, pathOf(alarmApi.ongoing));
}

export function useAlarmNotice(id: AlarmId): ItemQuery<AlarmNotice> {
  return useFeedItem(alarmApi.read, "alarm", id);
}

export function useOngoingAlarm(): UseQueryResult<{ notice: AlarmNotice | null }> {
  return useApiQuery(alarmApi.ongoing, {});
}

export function usePostAlarmNotice(): ApiMutation<typeof alarmApi.create> {
  return useApiMutation(alarmApi.create, showAlarmNotice);
}

export function useDeleteAlarmNotice({ groupIds }: AlarmNotice): ApiMutation<typeof alarmApi.delete> {
  return useApiMutation(alarmApi.delete, (account) => {
    writeCached(account, alarmApi.ongoing, {}, () => ({ notice: null }));
    return invalidate(account, ...feedPaths(groupIds), pathsUnder(alarmApi.list));
  });
}

export function useChangeAlarmNotice(): ApiMutation<typeof alarmApi.change> {
  return useApiMutation(alarmApi.change, showAlarmNotice);
}
