import { usePassAlertOn } from "@watch/client-core/features/alerts/queries";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import type { AlertView } from "@watch/shared/contracts/alerts";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { CoordinatorClosing } from "./CoordinatorClosing";

/** For a coordinator, when the rest of the group does not have the alert. */
export function HeldAlert({ alert, group }: { alert: AlertView; group: Group }): ReactNode {
  const passOn = usePassAlertOn();
  return (
    <Callout
      message={t(
        "Everyone gets it after a minute, unless a coordinator says that they are helping, or closes it.",
      )}
      title={t("In {name}, only coordinators have this alert", { name: group.name })}
    >
      {passOn.error && (
        <Callout kind="danger" message={errorMessage(passOn.error)} title={t("It was not passed on")} />
      )}
      <Button
        busy={passOn.isPending}
        label={t("Pass it on to everyone")}
        onPress={() => passOn.mutate({ params: { id: alert.id }, body: { groupId: group.id } })}
      />
      <CoordinatorClosing alert={alert} groups={[group]} />
    </Callout>
  );
}
