import { useNavigation } from "@react-navigation/native";
import { useMyReach } from "@watch/client-core/features/notifications/reach-queries";
import { t } from "@watch/shared/i18n/translate";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import type { PromptProps } from "@/navigation/routes";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Row } from "@/ui/Stack";
import { useDeviceFlag } from "./use-device-flag";

/** Stays on Home while nothing would wake them, until they hide it. */
export function ReachPrompt({ otherwise }: PromptProps): ReactNode {
  const navigation = useNavigation();
  const [isHidden, setHidden] = useDeviceFlag("reach-prompt-answered");
  const reach = useMyReach({ watching: false }).data;

  if (isHidden !== false || reach?.ways.length !== 0) return otherwise;
  return (
    <Callout icon={BellRing} title={t("An alert would not wake you")}>
      <Row wrap>
        <Button grow label={t("Set it up")} onPress={() => navigation.navigate("AlertReach")} size="small" />
        <Button grow kind="outline" label={t("Hide this")} onPress={() => setHidden(true)} size="small" />
      </Row>
    </Callout>
  );
}
