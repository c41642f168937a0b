import { useMyGroups } from "@watch/client-core/queries/groups";

/** The names of those of the groups that the person is in. They are never told the others. */
export function useGroupNames(groupIds: string[]): string {
  const groups = useMyGroups().data?.items ?? [];
  return groups
    .filter(({ id }) => groupIds.includes(id))
    .map(({ name }) => name)
    .join(", ");
}
