import { useNavigation } from "@react-navigation/native";
import { useChangeGroup } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import Flag from "lucide-react-native/icons/flag";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { CountBadge } from "@/ui/Badge";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { toastError } from "@/ui/toast";
import { SwitchRow } from "@/ui/ToggleRows";

export function WaitingComplaints({ group, count }: { group: Group; count: number }): ReactNode {
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <RowCard>
      <ListRow
        chevron
        icon={Flag}
        onPress={() => navigation.navigate("Complaints", { groupId: group.id })}
        subtitle="Posts that members have reported"
        title="Complaints"
        trailing={<CountBadge count={count} noun="waiting" />}
      />
    </RowCard>
  );
}

export function ChatOpenRow({ group }: { group: Group }): ReactNode {
  const change = useChangeGroup();
  return (
    <SwitchRow
      checked={group.chatOpen}
      icon={MessageCircle}
      onChange={(chatOpen) =>
        change.mutate({ params: { id: group.id }, body: { chatOpen } }, { onError: toastError })
      }
      subtitle="When off, only coordinators can. Alerts still work."
      title="Members can write in the chat"
    />
  );
}
