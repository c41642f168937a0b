import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { GroupId } from "@watch/shared/contracts/ids";
import { mayDo } from "@watch/shared/rules/group-access";
import type { QueryProgress } from "@/ui/States";

/** The groups ticked when a form opens: the wanted ones that can still be posted to, or else the only one there is. */
export function useStartingGroups(wanted?: GroupId[]): QueryProgress & { data: GroupId[] | undefined } {
  const { data, error, isPaused, refetch } = useMyGroups();
  const open = data?.items.filter((group) => mayDo(group, "post")).map(({ id }) => id);
  const ticked = open?.filter((id) => (wanted ? wanted.includes(id) : open.length === 1));
  return { data: ticked, error, isPaused, refetch };
}
