import { alertApi } from "@watch/shared/contracts/alerts";
import { groupAdminApi } from "@watch/shared/contracts/group-admin";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import { pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { isCoordinator, memberIdsOf } from "#features/groups/audience";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import type { Runtime } from "#platform/runtime";
import { loadAlert } from "./present";

/** Coordinators' open rosters and drill results show whom an alert has reached. */
export async function refreshResults(
  tx: Transaction,
  { id, groupIds, drill }: { id: AlertId; groupIds: GroupId[]; drill: boolean },
): Promise<void> {
  const lists = drill ? [groupAdminApi.roster, alertApi.drills] : [groupAdminApi.roster];
  const paths = groupIds.flatMap((groupId) => lists.map((list) => pathOf(list, { id: groupId })));
  if (drill) paths.push(pathsUnder(alertApi.read, { id }));
  invalidate(tx, await memberIdsOf(tx.db, groupIds, isCoordinator), ...paths);
}

export function showSent(runtime: Runtime, alertId: AlertId): Promise<void> {
  return inTransaction(runtime, async (tx) => refreshResults(tx, await loadAlert(tx.db, alertId)));
}
