import { useNavigation } from "@react-navigation/native";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import Bell from "lucide-react-native/icons/bell";
import LogOut from "lucide-react-native/icons/log-out";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { GroupText, typeAndSize } from "../GroupIdentity";
import type { GroupPartProps } from "../sheets";
import { LinkedText } from "@/ui/LinkedText";

export function AboutSheet({ group, openSheet }: GroupPartProps): ReactNode {
  const navigation = useNavigation();
  const settings: SheetAction[] = [
    {
      label: groupTypeWords(group.type).yourPlace,
      hint: group.addressLabel ?? t("Not given. Only coordinators see it."),
      icon: MapPin,
      onPress: () => openSheet("address"),
    },
    { label: t("Notifications"), icon: Bell, onPress: () => navigation.navigate("NotificationSettings") },
  ];

  return (
    <Sheet
      actions={[
        ...(mayDo(group, "editOwnMembership") ? settings : []),
        { label: t("Leave group"), icon: LogOut, destructive: true, onPress: () => openSheet("leave") },
      ]}
      onClose={() => openSheet(null)}
      subtitle={typeAndSize(group)}
      title={group.name}
    >
      {group.description ? <LinkedText>{group.description}</LinkedText> : null}
      <GroupText heading={t("In an emergency")} text={group.emergencyInstructions} />
      <GroupText heading={t("Rules")} text={group.rules} />
    </Sheet>
  );
}
