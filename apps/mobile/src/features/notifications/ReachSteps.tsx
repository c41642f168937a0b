import { useNavigation } from "@react-navigation/native";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { GatewayContact } from "./GatewayContact";
import { NtfySetUp } from "./NtfySetUp";
import { PhoneNumber } from "./PhoneNumber";
import { TestAlert } from "./TestAlert";
import type { ReachCheck } from "./use-verdict";
import type { Step } from "./verdict";

export const stepTitles: Record<Step, () => string> = {
  number: () => t("Alerts by text"),
  contact: () => t("Let texts through silent mode"),
  ntfy: () => t("Ring a closed Android phone"),
  sound: () => t("Let the app make sound"),
  nightWatch: () => t("Keep the app open at night"),
  test: () => t("Send yourself a test"),
  install: () => t("Put the app on your home screen"),
};

export function StepBody({
  step,
  check,
  onDone,
}: {
  step: Step;
  check: ReachCheck;
  onDone?: () => void;
}): ReactNode {
  const { phone, setTextsPassSilence } = check;
  function finishContact(): void {
    setTextsPassSilence(true);
    onDone?.();
  }
  const bodies: Record<Step, ReactNode> = {
    number: phone && <PhoneNumber onRemove={() => setTextsPassSilence(false)} phone={phone} />,
    contact: phone && <GatewayContact number={phone.from} onDone={finishContact} />,
    ntfy: <NtfySetUp />,
    // Any tap arms the sound.
    sound: <Button label={t("Turn on sound")} onPress={() => {}} />,
    nightWatch: (
      <Stack>
        <Text>
          {t(
            "Night watch is a dim bedside screen that rings for an alert. Start it each night, with the charger in.",
          )}
        </Text>
        <OpenButton label={t("Start Night watch")} screen="NightWatch" />
      </Stack>
    ),
    test: <TestAlert />,
    install: <OpenButton label={t("Show me how")} screen="Install" />,
  };
  return bodies[step];
}

function OpenButton({ label, screen }: { label: string; screen: "NightWatch" | "Install" }): ReactNode {
  const navigation = useNavigation();
  return <Button label={label} onPress={() => navigation.navigate(screen)} />;
}
