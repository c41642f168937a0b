import { useNavigation } from "@react-navigation/native";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { EmptyStateProps } from "@/ui/States";

/** The button for a list that is empty until more people join, if this person can invite them. */
export function useInviteAction(group: Group | undefined): EmptyStateProps["action"] {
  const navigation = useNavigation();
  if (!group || !mayDo(group, "administer")) return undefined;
  return {
    label: t("Invite people"),
    icon: UserPlus,
    onPress: () => navigation.navigate("Invite", { groupId: group.id }),
  };
}
