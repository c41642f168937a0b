import { useAlertReplies } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";

/** Shows a neighbour's latest reply at the top until the sender replies, since the thread is far down the page. */
export function LatestReply({ alertId }: { alertId: AlertId }): ReactNode {
  const { userId } = useAccount();
  const latest = useAlertReplies(alertId).data?.pages[0]?.items[0];
  if (!latest || latest.authorId === userId) return null;
  return (
    <Callout
      announced
      icon={MessageCircle}
      message={latest.text}
      title={t("{name} writes", { name: latest.authorName })}
    />
  );
}
