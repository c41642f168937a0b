import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { accountApi } from "@watch/shared/contracts/accounts";
import { invitationApi, type InvitationLink, type Welcome } from "@watch/shared/contracts/invitations";
import { everyPath } from "@watch/shared/contracts/paths";
import { useState } from "react";
import { createQueryClient } from "#platform/query/cache";
import { invalidate, writeCached } from "#platform/query/queries";
import type { Account } from "#platform/session/account";
import { useSession, useSessionState } from "#platform/session/hooks";

/** What an invitation is for, signed in or not. It has a cache of its own, which is never stored. */
export function useWelcome(body: InvitationLink | undefined): UseQueryResult<Welcome> {
  const { openApi } = useSession();
  const { serverUrl } = useSessionState();
  const [cache] = useState(createQueryClient);
  return useQuery(
    {
      queryKey: [serverUrl, body],
      queryFn: body && serverUrl ? () => openApi(invitationApi.welcome, { body }) : skipToken,
      staleTime: Infinity,
      gcTime: 0,
    },
    cache,
  );
}

/** For a join that also named a new account. The server invalidates everything too, but the socket may be down. */
export function showAsJoined(account: Account, displayName: string): void {
  writeCached(account, accountApi.read, {}, (me) => me && { ...me, displayName });
  void invalidate(account, everyPath);
}
