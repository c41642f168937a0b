import { useChangeGroup } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { toastError } from "@/ui/toast";
import { SwitchRow } from "@/ui/ToggleRows";

export function ChatOpenRow({ group }: { group: Group }): ReactNode {
  const change = useChangeGroup();
  return (
    <SwitchRow
      checked={group.chatOpen}
      icon={MessageCircle}
      onChange={(chatOpen) =>
        change.mutate({ params: { id: group.id }, body: { chatOpen } }, { onError: toastError })
      }
      subtitle={t("When off, only coordinators can. Alerts still work.")}
      title={t("Members can write in the chat")}
    />
  );
}
