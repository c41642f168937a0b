import { t } from "@watch/shared/i18n/translate";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { Glyph } from "@/ui/Icon";
import type { Standing } from "./verdict";

type Words = { kind: "success" | "pinned" | "info"; icon?: Glyph; title: string; message: string };

const yes = (message: string): Words => ({
  kind: "success",
  title: t("Yes, an alert can wake you"),
  message,
});
const no = (message: string): Words => ({
  kind: "pinned",
  icon: TriangleAlert,
  title: t("No, an alert would not wake you"),
  message,
});

export const verdictWords: Record<Standing, () => Words> = {
  offline: () => ({
    kind: "info",
    title: t("Not known just now"),
    message: t("The app has no connection. It keeps trying."),
  }),
  serverFailing: () => no(t("The server is not getting alerts out. Tell whoever runs it.")),
  byText: () => yes(t("You get a text, also while your phone is locked.")),
  byNtfy: () => yes(t("The ntfy app is listening, and rings your Android phone.")),
  byNightWatch: () => yes(t("Night watch is on, on one of your devices. Turn it on each night.")),
  unlessSilenced: () => ({
    ...no(t("You get a text, but a silenced phone does not ring for it yet.")),
    title: t("Only if your phone is not on silent"),
  }),
  textsFailing: () => no(t("Texts are not getting through just now. Tell whoever runs the server.")),
  mailOnly: () => no(t("While the app is closed, you get only an e-mail.")),
  nothing: () => no(t("While the app is closed, you get nothing, not even an e-mail.")),
};
