import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { type GroupAction, mayDo } from "@watch/shared/rules/group-access";

/** Those of a post's groups in which the person may do something. One is enough to offer it. */
export function useGroupsAllowing({ groupIds }: { groupIds: GroupId[] }): (action: GroupAction) => Group[] {
  const groups = useMyGroups().data?.items ?? [];
  return (action) => groups.filter((group) => groupIds.includes(group.id) && mayDo(group, action));
}
