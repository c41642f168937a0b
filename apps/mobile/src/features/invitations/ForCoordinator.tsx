import { useGroup } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { type GroupAction, groupDenial } from "@watch/shared/rules/group-access";
import type { ReactNode } from "react";
import { Screen } from "@/ui/Screen";
import { EmptyState, PendingState } from "@/ui/States";

type Props = { groupId: GroupId; action: GroupAction; children: (group: Group) => ReactNode };

/** Checks the role, since anyone can open these screens by their URL. */
export function ForCoordinator({ groupId, action, children }: Props): ReactNode {
  const query = useGroup(groupId);
  const denial = query.data && groupDenial(query.data, action);
  if (query.data && !denial) return children(query.data);
  return (
    <Screen>
      {!denial && <PendingState query={query} />}
      {denial === "archived" && (
        <EmptyState hint={t("Unarchive it to invite people.")} title={t("This group is archived")} />
      )}
      {denial === "not_coordinator" && (
        <EmptyState
          hint={t("Ask one of them to invite your neighbour.")}
          title={t("Only coordinators can invite people")}
        />
      )}
    </Screen>
  );
}
