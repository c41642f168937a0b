import type { UseQueryResult } from "@tanstack/react-query";
import { alarmApi, type AlarmNotice } from "@watch/shared/contracts/alarms";
import type { Account } from "#platform/session/account";
import { refetchPaths, useAnswer, writeAnswer } from "#platform/query/queries";
import { type Change, useChange } from "#platform/query/mutations";
import { placeInFeeds } from "#features/feed/queries";
import { type ItemQuery, useFeedItem } from "#features/feed/feed-item";

export function showAlarmNotice(account: Account, notice: AlarmNotice): void {
  const isMine = notice.ownerId === account.userId;
  placeInFeeds(account, { ...notice, type: "alarm" });
  writeAnswer(account, alarmApi.read, { params: { id: notice.id } }, (cached) =>
    cached || isMine ? notice : undefined,
  );
  if (!isMine) return;
  writeAnswer(account, alarmApi.ongoing, {}, () => ({
    notice: notice.status === "triggered" ? notice : null,
  }));
  void refetchPaths(account, alarmApi.ongoing.path);
}

export function useAlarmNotice(id: string): ItemQuery<AlarmNotice> {
  return useFeedItem(alarmApi.read, "alarm", id);
}

export function useOngoingAlarm(): UseQueryResult<{ notice: AlarmNotice | null }> {
  return useAnswer(alarmApi.ongoing, {});
}

export function usePostAlarmNotice(): Change<typeof alarmApi.create> {
  return useChange(alarmApi.create, showAlarmNotice);
}

export function useSetAlarmStatus(): Change<typeof alarmApi.change> {
  return useChange(alarmApi.change, showAlarmNotice);
}
