import type { ReportCategory } from "@watch/shared/contracts/reports";
import CircleEllipsis from "lucide-react-native/icons/circle-ellipsis";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import DoorOpen from "lucide-react-native/icons/door-open";
import Eye from "lucide-react-native/icons/eye";
import SprayCan from "lucide-react-native/icons/spray-can";
import Wallet from "lucide-react-native/icons/wallet";
import type { Glyph } from "@/ui/Icon";

export const categoryIcons: Record<ReportCategory, Glyph> = {
  suspicious_activity: Eye,
  theft: Wallet,
  burglary: DoorOpen,
  vandalism: SprayCan,
  natural_disaster: CloudLightning,
  other: CircleEllipsis,
};
