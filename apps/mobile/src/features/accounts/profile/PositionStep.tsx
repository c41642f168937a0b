import { t } from "@watch/shared/i18n/translate";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { locationPermission, requestLocationPermission } from "@/device/location/location";
import type { FirstStep } from "@/navigation/routes";
import { Avatar } from "@/ui/Avatar";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Call112 } from "@/widgets/Call112";
import { useLocationPermission } from "@/widgets/use-location-permission";

const useAlreadyAsked = create(() => false);

/** For an earlier step that has said why. It need not wait for the answer, and this step is then left out. */
export async function askForLocationEarly(): Promise<void> {
  useAlreadyAsked.setState(true);
  if ((await locationPermission()) === "undecided") await requestLocationPermission();
}

export const positionStep: FirstStep = {
  useIsDue() {
    const [permission] = useLocationPermission();
    return permission && permission === "undecided";
  },
  Screen: PositionStep,
};

/** Asks for location permission during set-up, so that the system's dialog never stands in the way of an alert. */
function PositionStep({ onDone }: { onDone: () => void }): ReactNode {
  const [permission, ask] = useLocationPermission();
  const alreadyAsked = useAlreadyAsked();

  useEffect(() => {
    if (alreadyAsked || (permission && permission !== "undecided")) onDone();
  }, [alreadyAsked, permission, onDone]);

  if (alreadyAsked || permission !== "undecided") return null;
  return (
    <Screen
      centred
      footer={
        <>
          <Button label={t("Allow location")} onPress={() => void ask()} />
          <Button kind="grey" label={t("Not now")} onPress={onDone} />
        </>
      }
      margin="form"
    >
      <Stack centred gap="lg">
        <Avatar blue icon={MapPin} name="" shape="round" size={72} />
        <Text centred variant="title">
          {t("Help neighbours find you")}
        </Text>
        <Text centred>
          {t(
            "When you send an emergency alert, your location goes with it. Without it, your alert says “location unknown”.",
          )}
        </Text>
        <Text centred tone="muted">
          {t(
            "It is shared only with the alerts and reports that you send. The app never follows you in the background.",
          )}
        </Text>
      </Stack>
      <Call112 quiet />
    </Screen>
  );
}
