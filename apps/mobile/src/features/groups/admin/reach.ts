import type { LastReach } from "@watch/shared/contracts/group-admin";
import BellOff from "lucide-react-native/icons/bell-off";
import Check from "lucide-react-native/icons/check";
import Mail from "lucide-react-native/icons/mail";
import Minus from "lucide-react-native/icons/minus";
import type { ChipKind } from "@/ui/Badge";
import type { Glyph } from "@/ui/Icon";

export const reachLooks: Record<
  LastReach,
  { chip: { label: string; kind: ChipKind; icon: Glyph }; meaning: string }
> = {
  app: {
    chip: { label: "Reached", kind: "green", icon: Check },
    meaning: "The last alert or drill reached their app.",
  },
  mail: {
    chip: { label: "E-mailed only", kind: "muted", icon: Mail },
    meaning: "The last alert or drill did not reach their app. It was sent to them by e-mail.",
  },
  missed: {
    chip: { label: "Not reached", kind: "danger", icon: BellOff },
    meaning:
      "The last alert or drill did not reach them. Ask them to open “Will alerts reach me?” in Settings.",
  },
  untested: {
    chip: { label: "Not tested", kind: "muted", icon: Minus },
    meaning: "There is no alert or drill to go by. A drill shows whether alerts reach them.",
  },
};
