import { useAttempt } from "@watch/client-core/features/emergency/account-sender";
import { useLiveStatus } from "@watch/client-core/platform/query/connection";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { AlertView } from "@watch/shared/contracts/alerts";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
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
    [...myGroups, ...(attempt?.groups ?? [])].find(({ id }) => id === groupId)?.name ?? t("Unknown group");

  return (
    <>
      {isCutOff && (
        <Callout
          announced
          kind="warning"
          message={t("Your alert is out, but new answers cannot reach you. This may be out of date.")}
          title={t("Connection lost")}
        />
      )}
      {skippedIds
        .filter((id) => !alert.groupIds.includes(id))
        .map((id) => (
          <Callout
            key={id}
            kind="danger"
            message={t("It has been archived, or you are no longer a member.")}
            title={t("{groupName} was not alerted", { groupName: nameOf(id) })}
          />
        ))}
      {alert.heldGroupIds
        ?.filter((id) => !alert.closures.some(({ groupId }) => groupId === id))
        .map((id) => (
          <Callout
            key={id}
            kind="warning"
            message={t("Everyone there gets it if no coordinator answers within a minute.")}
            title={t("In {groupName}, it went to the coordinators only", { groupName: nameOf(id) })}
          />
        ))}
      {alert.closures.map(({ groupId, byName, reason }) => (
        <Callout
          announced
          key={groupId}
          kind="warning"
          message={t(
            "Your alert is still active, but do not count on that group. The reason given: “{reason}”",
            { reason },
          )}
          title={t("{name} closed it for {groupName}", { name: byName, groupName: nameOf(groupId) })}
        />
      ))}
    </>
  );
}
