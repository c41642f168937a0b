import { useNavigation } from "@react-navigation/native";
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
    <RowCard label="This device">
      <ListRow
        chevron
        icon={Moon}
        onPress={() => navigation.navigate("NightWatch")}
        subtitle="A dim bedside screen that rings"
        title="Night watch"
      />
      {!installed && (
        <ListRow
          chevron
          icon={SquarePlus}
          onPress={() => navigation.navigate("Install")}
          subtitle="Put its icon on your home screen"
          title="Install the app"
        />
      )}
    </RowCard>
  );
}
