import { useAttempt } from "@watch/client-core/features/emergency/account-sender";
import { useLiveStatus } from "@watch/client-core/platform/query/connection";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { AlertView } from "@watch/shared/contracts/alerts";
import type { GroupId } from "@watch/shared/contracts/ids";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";

/** Warns of a lost connection, a group that was not alerted, or a group where the alert was closed. */
export function Warnings({ alert }: { alert: AlertView }): ReactNode {
  const attempt = useAttempt();
  const myGroups = useMyGroups().data?.items ?? [];
  const isCutOff = useLiveStatus() === "reconnecting";
  const skippedIds =
    attempt?.id === alert.id && attempt.progress.phase === "sent" ? attempt.progress.skippedGroupIds : [];
  const nameOf = (groupId: GroupId): string =>
    [...myGroups, ...(attempt?.groups ?? [])].find(({ id }) => id === groupId)?.name ?? "One of your groups";

  return (
    <>
      {isCutOff && (
        <Callout
          announced
          kind="warning"
          message="Your alert is out, but new answers cannot reach you. This may be out of date."
          title="Connection lost"
        />
      )}
      {skippedIds
        .filter((id) => !alert.groupIds.includes(id))
        .map((id) => (
          <Callout
            key={id}
            kind="danger"
            message="It has been archived, or you are no longer a member."
            title={`${nameOf(id)} was not alerted`}
          />
        ))}
      {alert.heldGroupIds
        ?.filter((id) => !alert.closures.some(({ groupId }) => groupId === id))
        .map((id) => (
          <Callout
            key={id}
            kind="warning"
            message="Everyone there gets it if no coordinator answers within a minute."
            title={`In ${nameOf(id)}, it went to the coordinators only`}
          />
        ))}
      {alert.closures.map(({ groupId, byName, reason }) => (
        <Callout
          announced
          key={groupId}
          kind="warning"
          message={`Your alert is still active, but do not count on that group. The reason given: “${reason}”`}
          title={`${byName} closed it for ${nameOf(groupId)}`}
        />
      ))}
    </>
  );
}
