import type { UseQueryResult } from "@tanstack/react-query";
import { type Checklist, checklistApi } from "@watch/shared/contracts/checklists";
import { pathOf } from "@watch/shared/contracts/paths";
import { useMemo } from "react";
import { type ChecklistStep, checklistWrite, type ShownChecklist, withChecklistWrites } from "./writes";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { queueWrite, useQueuedWrites } from "#platform/write-queue/queue";
import { useWholeList } from "#platform/query/whole-lists";

/** `lists` holds pending ones even while `query` has no data. */
export function useChecklists(): { query: UseQueryResult; lists: ShownChecklist[] } {
  const { api } = useAccount();
  const query = useWholeList(pathOf(checklistApi.list), "all", (page, signal) =>
    api(checklistApi.list, { query: page }, { signal }),
  );
  const writes = useQueuedWrites(checklistWrite);
  return { query, lists: useMemo(() => withChecklistWrites(query.data ?? [], writes), [query.data, writes]) };
}

export function queueChecklistStep(
  account: Account,
  { id, title }: Checklist,
  step: ChecklistStep,
): Promise<void> {
  return queueWrite(account, checklistWrite, { checklistId: id, title, step });
}
