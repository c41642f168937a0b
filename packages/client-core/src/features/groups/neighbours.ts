import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { groupApi, type Neighbour } from "@watch/shared/contracts/groups";
import type { Page } from "@watch/shared/contracts/page";
import { useAccount } from "#platform/session/hooks";
import { apiQuery } from "#platform/query/queries";

/** The first page of the other people in their groups. It is asked for each time, since members are not told of joins. */
export function useNeighbours(search: string): UseQueryResult<Page<Neighbour>> {
  const account = useAccount();
  const query = apiQuery(account, groupApi.neighbours, { query: { search } });
  return useQuery({ ...query, staleTime: 0, meta: { stored: search === "" } }, account.queryClient);
}
