import { useFocusEffect } from "@react-navigation/native";
import { atPaths } from "@watch/client-core/platform/query/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { groupAdminApi } from "@watch/shared/contracts/group-admin";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { useCallback } from "react";

/** The server sends no event for each join, read or delivery, so these are refetched when the screen gains focus. */
export function useFreshGroup(groupId: GroupId): void {
  const { queryClient } = useAccount();
  useFocusEffect(
    useCallback(() => {
      const endpoints = [groupApi.read, groupApi.members, groupAdminApi.roster, groupAdminApi.summary];
      const paths = endpoints.map((endpoint) => pathOf(endpoint, { id: groupId }));
      void queryClient.invalidateQueries(atPaths(...paths), { cancelRefetch: false });
    }, [queryClient, groupId]),
  );
}
