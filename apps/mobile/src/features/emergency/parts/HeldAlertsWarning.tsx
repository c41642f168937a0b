import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { t } from "@watch/shared/i18n/translate";
import { heldAlertsWarning } from "@watch/shared/rules/alert-words";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";

/** For someone whose alerts go to coordinators only. They must know it before they need it. */
export function HeldAlertsWarning(): ReactNode {
  return useMyGroups()
    .data?.items.filter(({ alertsToCoordinators, archived }) => alertsToCoordinators && !archived)
    .map(({ id, name }) => (
      <Callout key={id} message={heldAlertsWarning()} title={t("Your alerts in {name}", { name })} />
    ));
}
