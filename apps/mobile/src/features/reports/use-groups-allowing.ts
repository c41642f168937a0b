import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import type { Report } from "@watch/shared/contracts/reports";
import { type GroupAction, mayDo } from "@watch/shared/rules/group-access";

/** Those of a report's groups in which the person may do something. One is enough to offer it. */
export function useGroupsAllowing(report: Report | undefined): (action: GroupAction) => Group[] {
  const groups = useMyGroups().data?.items ?? [];
  return (action) => groups.filter((group) => report?.groupIds.includes(group.id) && mayDo(group, action));
}
