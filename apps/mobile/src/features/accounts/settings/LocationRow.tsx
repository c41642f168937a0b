import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { openPhoneSettings } from "@/device/lifecycle/app-state";
import { ListRow } from "@/ui/ListRow";
import { useLocationPermission } from "@/widgets/use-location-permission";

const withoutIt = "Your alerts will say “location unknown”.";

const words = {
  granted: "Allowed. Your position goes with your alerts.",
  undecided: `Not allowed yet. ${withoutIt} Tap to allow it.`,
  denied: `Denied. ${withoutIt} Allow it in your ${openPhoneSettings ? "phone's settings" : "browser's settings for this site"}.`,
};

export function LocationRow(): ReactNode {
  const [permission, ask] = useLocationPermission();
  const onPress = permission === "undecided" ? (): void => void ask() : (openPhoneSettings ?? undefined);
  return (
    <ListRow
      chevron={onPress !== undefined}
      icon={MapPin}
      onPress={onPress}
      subtitle={permission && words[permission]}
      title="Location"
    />
  );
}
