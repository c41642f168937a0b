import { type AlertKind, alertKinds, type ShownAlertKind } from "@watch/shared/contracts/alerts";
import { kindName } from "@watch/shared/rules/alert-words";
import Flame from "lucide-react-native/icons/flame";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Siren from "lucide-react-native/icons/siren";
import type { Glyph } from "@/ui/Icon";

export const kindIcons: Record<ShownAlertKind, Glyph> = {
  crime: Siren,
  scared: ShieldAlert,
  injury: HeartPulse,
  fire: Flame,
  unknown: Siren,
};

export function kindChoices(): { value: AlertKind; label: string; icon: Glyph }[] {
  return alertKinds.map((value) => ({ value, label: kindName(value), icon: kindIcons[value] }));
}
