import { useNavigation } from "@react-navigation/native";
import { t } from "@watch/shared/i18n/translate";
import Moon from "lucide-react-native/icons/moon";
import SquarePlus from "lucide-react-native/icons/square-plus";
import type { ReactNode } from "react";
import { useInstallation } from "@/device/lifecycle/install";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

/** The ways to Night watch and to installing the app. */
export function DeviceRows(): ReactNode {
  const navigation = useNavigation();
  const { installed } = useInstallation();
  return (
    <RowCard label={t("This device")}>
      <ListRow
        chevron
        icon={Moon}
        onPress={() => navigation.navigate("NightWatch")}
        subtitle={t("A dim bedside screen that rings")}
        title={t("Night watch")}
      />
      {!installed && (
        <ListRow
          chevron
          icon={SquarePlus}
          onPress={() => navigation.navigate("Install")}
          subtitle={t("Put its icon on your home screen")}
          title={t("Install the app")}
        />
      )}
    </RowCard>
  );
}
