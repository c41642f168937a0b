import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { mayDo } from "@watch/shared/rules/group-access";
import type { QueryProgress } from "@/ui/States";

/** What a form starts with ticked: the wanted groups that can still be posted to, or else the only one there is. */
export function useStartingGroups(wanted?: string[]): QueryProgress & { data: string[] | undefined } {
  const { data, error, isPaused, refetch } = useMyGroups();
  const open = data?.items.filter((group) => mayDo(group, "post")).map(({ id }) => id);
  const ticked = open?.filter((id) => (wanted ? wanted.includes(id) : open.length === 1));
  return { data: ticked, error, isPaused, refetch };
}
