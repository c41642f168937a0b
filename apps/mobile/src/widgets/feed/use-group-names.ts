import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { GroupId } from "@watch/shared/contracts/ids";
import { namesOfGroups } from "../groups/words";

/** The names of those of the groups that the person is in. They are never told the others. */
export function useGroupNames(groupIds: GroupId[]): string {
  return namesOfGroups(useMyGroups().data?.items ?? [], groupIds);
}
