import { t } from "@watch/shared/i18n/translate";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { openPhoneSettings } from "@/device/lifecycle/app-state";
import { ListRow } from "@/ui/ListRow";
import { useLocationPermission } from "@/widgets/use-location-permission";

const words = {
  granted: () => t("Allowed. Your location goes with your alerts."),
  undecided: () => t("Not allowed yet. Your alerts will say “location unknown”. Tap to allow it."),
  denied: () =>
    openPhoneSettings
      ? t("Denied. Your alerts will say “location unknown”. Allow it in your phone's settings.")
      : t(
          "Denied. Your alerts will say “location unknown”. Allow it in your browser's settings for this site.",
        ),
};

export function LocationRow(): ReactNode {
  const [permission, ask] = useLocationPermission();
  const onPress = permission === "undecided" ? (): void => void ask() : (openPhoneSettings ?? undefined);
  return (
    <ListRow
      chevron={onPress !== undefined}
      icon={MapPin}
      onPress={onPress}
      subtitle={permission && words[permission]()}
      title={t("Location")}
    />
  );
}
