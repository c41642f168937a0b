import type { LastReach } from "@watch/shared/contracts/group-admin";
import type { WayToWake } from "@watch/shared/contracts/reach";
import { t } from "@watch/shared/i18n/translate";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Check from "lucide-react-native/icons/check";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import Moon from "lucide-react-native/icons/moon";
import type { ChipKind } from "@/ui/Badge";
import type { Glyph } from "@/ui/Icon";

type ChipLook = { label: string; kind: ChipKind; icon: Glyph };

export const reachLooks: Record<LastReach, () => { chip?: ChipLook; meaning: string }> = {
  app: () => ({
    chip: { label: t("Reached"), kind: "green", icon: Check },
    meaning: t("The last alert or drill reached their app."),
  }),
  sms: () => ({
    chip: { label: t("Texted"), kind: "muted", icon: MessageSquare },
    meaning: t("The last alert or drill was sent to them by text."),
  }),
  ntfy: () => ({
    chip: { label: t("Reached by ntfy"), kind: "green", icon: Check },
    meaning: t("They answered the last alert or drill through the ntfy app."),
  }),
  mail: () => ({
    chip: { label: t("E-mailed only"), kind: "muted", icon: Mail },
    meaning: t("The last alert or drill did not reach their app at once. It was sent to them by e-mail."),
  }),
  missed: () => ({
    chip: { label: t("Not reached"), kind: "danger", icon: BellOff },
    meaning: t(
      "The last alert or drill did not reach them. Ask them to open “Will alerts reach me?” in Settings.",
    ),
  }),
  untested: () => ({
    meaning: t("There is no alert or drill to go by. A drill shows whether alerts reach them."),
  }),
};

/** The surest of their ways. */
export function wakeLook(ways: WayToWake[]): ChipLook {
  if (ways.includes("sms")) return { label: t("Woken by text"), kind: "green", icon: BellRing };
  if (ways.includes("ntfy")) return { label: t("Woken by ntfy"), kind: "green", icon: BellRing };
  if (ways.includes("night_watch")) return { label: t("On Night watch"), kind: "green", icon: Moon };
  return { label: t("Cannot be woken"), kind: "muted", icon: BellOff };
}
