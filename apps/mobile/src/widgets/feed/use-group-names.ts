import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { GroupId } from "@watch/shared/contracts/ids";
import { namesOfGroups } from "../groups/words";

/** The names of the given groups, leaving out any that the person is not in. */
export function useGroupNames(groupIds: GroupId[]): string {
  return namesOfGroups(useMyGroups().data?.items ?? [], groupIds);
}
