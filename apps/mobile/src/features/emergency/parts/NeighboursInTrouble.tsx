import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { AlertRow } from "@/widgets/alerts/AlertRow";

/** Neighbours' alerts neither cover one's own emergency nor ring during it, so they are listed on each step. */
export function NeighboursInTrouble(): ReactNode {
  const { userId } = useAccount();
  const alerts = useActiveAlerts().filter(({ senderId, drill }) => senderId !== userId && !drill);
  if (alerts.length === 0) return null;
  return (
    <RowCard label={t("Others need help too")}>
      {alerts.map((alert) => (
        <AlertRow alert={alert} key={alert.id} />
      ))}
    </RowCard>
  );
}
