import { useLatestAlert } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";
import { kindName } from "@watch/shared/rules/alert-words";
import type { ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { Chip, type ChipKind } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { useServerNow } from "../use-server-now";
import { headlineOf, type DisplayState, displayStateOf } from "@watch/shared/rules/alert-display";
import { timesOf } from "./alert-times";
import { kindIcons } from "./kind-icons";
import { useOpenAlert } from "./use-open-alert";

const chips = (): Record<DisplayState, { label: string; kind: ChipKind }> => ({
  emergency: { label: t("Active emergency"), kind: "emergency" },
  drill: { label: t("Drill"), kind: "blue" },
  closed: { label: t("Not an all-clear"), kind: "warning" },
  clear: { label: t("Ended"), kind: "green" },
  unconfirmed: { label: t("Not an all-clear"), kind: "warning" },
  drillOver: { label: t("Drill"), kind: "muted" },
});

/** An alert in a feed or another list. It follows the alert live, and opens it when pressed. */
export function AlertRow({ alert: listed }: { alert: AlertView }): ReactNode {
  const alert = useLatestAlert(listed);
  const now = useServerNow();
  const open = useOpenAlert();
  const displayState = displayStateOf(alert);
  const isMine = alert.senderId === useAccount().userId;

  return (
    <ListRow
      detail={ageWords(alert.raisedAt, now)}
      leading={<Avatar icon={kindIcons[alert.kind]} name={kindName(alert.kind)} />}
      onPress={() => open(alert)}
      subtitle={timesOf(alert, now)}
      title={isMine && displayState === "emergency" ? t("Your alert") : headlineOf(alert)}
    >
      <Chip {...chips()[displayState]} />
    </ListRow>
  );
}
