import { useNavigation } from "@react-navigation/native";
import { useInvitationCounts } from "@watch/client-core/features/invitations/queries";
import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import Flag from "lucide-react-native/icons/flag";
import MailWarning from "lucide-react-native/icons/mail-warning";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { CountBadge } from "@/ui/Badge";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

/** What waits for a coordinator. With nothing waiting, it is not there. */
export function NeedsAttention({ groupId, counts }: { groupId: GroupId; counts: GroupSummary }): ReactNode {
  const navigation = useNavigation();
  const invitations = useInvitationCounts(groupId).data;
  const matters = [
    {
      count: counts.waiting,
      icon: UserCheck,
      title: t("Requests to join"),
      subtitle: t("They get no alerts until you approve them"),
      onPress: () => navigation.navigate("Roster", { groupId, list: "waiting" }),
    },
    {
      count: counts.complaints,
      icon: Flag,
      title: t("Complaints"),
      subtitle: t("Posts that members have reported"),
      onPress: () => navigation.navigate("Complaints", { groupId }),
    },
    {
      count: invitations?.failed ?? 0,
      icon: MailWarning,
      title: t("Failed invitations"),
      subtitle: t("Check the address, or print the invitation"),
      onPress: () => navigation.navigate("Invitations", { groupId }),
    },
  ].filter(({ count }) => count > 0);
  if (matters.length === 0) return null;

  return (
    <RowCard kind="pinned" label={t("Needs attention")}>
      {matters.map(({ count, ...row }) => (
        <ListRow chevron key={row.title} trailing={<CountBadge count={count} noun="waiting" />} {...row} />
      ))}
    </RowCard>
  );
}
