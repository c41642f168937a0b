import { useFocusEffect } from "@react-navigation/native";
import { atPaths } from "@watch/client-core/platform/query/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { GroupId } from "@watch/shared/contracts/ids";
import { useCallback } from "react";

/** Joins, readers and deliveries are too many to announce, so they are fetched when someone comes to look. */
export function useFreshGroup(groupId: GroupId): void {
  const { queryClient } = useAccount();
  useFocusEffect(
    useCallback(() => {
      const paths = ["", "/members", "/roster", "/summary"].map((part) => `/groups/${groupId}${part}`);
      void queryClient.invalidateQueries(atPaths(...paths), { cancelRefetch: false });
    }, [queryClient, groupId]),
  );
}
