import type { UseQueryResult } from "@tanstack/react-query";
import { calendarApi } from "@watch/shared/contracts/calendar";
import { pathOf } from "@watch/shared/contracts/paths";
import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";
import { useMemo } from "react";
import { eventWrite, type ShownEvent, withEventWrites } from "./writes";
import { useAccount } from "#platform/session/hooks";
import { useQueuedWrites } from "#platform/write-queue/queue";
import { useWholeList } from "#platform/query/whole-lists";

/** `events` holds pending ones even while `query` has no data. */
export type Events = { query: UseQueryResult; events: ShownEvent[] };

/** One stored list covers this month and all that follow. An earlier month is fetched when it is opened. */
export function useEvents(month?: Date): Events {
  const { api, serverNow } = useAccount();
  const past = month && month < startOfMonth(serverNow()) ? startOfMonth(month) : undefined;
  const query = useWholeList(
    pathOf(calendarApi.list),
    past?.toISOString() ?? "current",
    (page, signal) => {
      const from = (past ?? startOfMonth(serverNow())).toISOString();
      return api(
        calendarApi.list,
        { query: { ...page, from, to: past && addMonths(past, 1).toISOString() } },
        { signal },
      );
    },
    { stored: !past },
  );
  const writes = useQueuedWrites(eventWrite);
  return { query, events: useMemo(() => withEventWrites(query.data ?? [], writes), [query.data, writes]) };
}
