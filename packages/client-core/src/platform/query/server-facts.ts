import { useQuery } from "@tanstack/react-query";
import { serverApi, type ServerFacts } from "@watch/shared/contracts/server";
import { useState } from "react";
import { useSession, useSessionState } from "#platform/session/hooks";
import { apiQuery } from "./queries";
import { createQueryClient } from "./cache";

/** How the server is set up, signed in or not. Undefined until its response has come. */
export function useServerFacts(): ServerFacts | undefined {
  const { openApi } = useSession();
  const { account, serverUrl } = useSessionState();
  const [signedOutCache] = useState(createQueryClient);
  const query = account
    ? apiQuery(account, serverApi.about, {})
    : { queryKey: [serverUrl], queryFn: () => openApi(serverApi.about, {}), gcTime: 0 };
  return useQuery({ ...query, enabled: serverUrl !== "" }, account?.queryClient ?? signedOutCache).data;
}
