import { useAlertReplies } from "@watch/client-core/features/alerts/queries";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";
import { changeHeadline } from "@watch/shared/rules/alert-words";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";
import { useServerNow } from "@/widgets/use-server-now";

/** What has changed, and what the sender last wrote. "Do not come in" must be read before the address. */
export function AlertNews({ alert }: { alert: AlertView }): ReactNode {
  const now = useServerNow();
  const { lastChange, senderId, senderName } = alert;
  const replies = useAlertReplies(alert.id).data?.pages.flatMap(({ items }) => items);
  const latest = replies?.find(({ authorId }) => authorId === senderId);
  return (
    <>
      {lastChange && (
        <Callout
          kind="warning"
          message={t("Changed {timeAgo}.", { timeAgo: ageWords(lastChange.at, now) })}
          title={changeHeadline(lastChange.what, alert)}
        />
      )}
      {latest && (
        <Callout
          announced
          icon={MessageCircle}
          kind="pinned"
          message={latest.text}
          title={t("{name} writes", { name: senderName })}
        />
      )}
    </>
  );
}
