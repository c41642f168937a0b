import { useQueries } from "@tanstack/react-query";
import { type Group, groupApi } from "@watch/shared/contracts/groups";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { useAccount } from "../session/hooks";
import { answerQuery } from "./answers";

export type Neighbour = NamedPerson & { groupNames: string[] };

type Neighbours = {
  people: Neighbour[];
  /** There are more matches than these, so the search must be narrowed to find them. */
  hasMore: boolean;
  /** The request of a group that has not answered yet. */
  unanswered: { error: unknown; isPaused: boolean; refetch: () => unknown } | undefined;
};

/** Twenty groups would otherwise give a thousand rows to draw. */
const MOST_SHOWN = 50;

/** The other people in these groups, by name, and each of them once. */
export function useNeighbours(groups: Group[], search: string): Neighbours {
  const account = useAccount();
  const queries = groups.map(({ id }) => ({
    ...answerQuery(account, groupApi.members, { params: { id }, query: { search } }),
    meta: { stored: search === "" },
  }));
  const results = useQueries({ queries }, account.queryClient);

  // The list would otherwise be sorted and drawn again for each group's answer, and move under a finger.
  const awaited = results.find(({ isLoading, failureCount }) => isLoading && failureCount === 0);
  if (awaited) return { people: [], hasMore: false, unanswered: awaited };

  const people = new Map<string, Neighbour>();
  for (const [index, group] of groups.entries()) {
    for (const { userId, displayName } of results[index]?.data?.items ?? []) {
      const groupNames = [...(people.get(userId)?.groupNames ?? []), group.name];
      people.set(userId, { userId, displayName, groupNames });
    }
  }
  people.delete(account.userId);

  return {
    people: [...people.values()]
      .sort((a, b) => a.displayName.localeCompare(b.displayName))
      .slice(0, MOST_SHOWN),
    hasMore: people.size > MOST_SHOWN || results.some(({ data }) => data?.nextCursor),
    unanswered: results.find(({ data }) => !data),
  };
}
