import { useNavigation } from "@react-navigation/native";
import { useMe } from "@watch/client-core/features/accounts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import MonitorDown from "lucide-react-native/icons/monitor-down";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import SquarePlus from "lucide-react-native/icons/square-plus";
import { type ReactNode, useState } from "react";
import { type DeviceKind, deviceKind } from "@/device/device-kind";
import { useInstallation } from "@/device/lifecycle/install";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { AddressBarPicture, HomeScreenPicture, MenuPicture } from "./pictures";

const systems = (): { value: DeviceKind["system"]; label: string }[] => [
  { value: "ios", label: t("iPhone") },
  { value: "android", label: t("Android") },
  { value: "computer", label: t("Computer") },
];

type Step = { words: string; picture: ReactNode };

function stepsAt(host: string): Record<DeviceKind["system"], Step[]> {
  return {
    ios: [
      {
        words: t("In Safari, tap Share. It may be behind the three dots."),
        picture: <AddressBarPicture button={Share} host={host} />,
      },
      {
        words: t("Scroll down and tap Add to Home Screen, then Add."),
        picture: <MenuPicture icon={SquarePlus} label={t("Add to Home Screen")} />,
      },
      { words: t("Open the new icon now, and sign in if it asks."), picture: <HomeScreenPicture /> },
    ],
    android: [
      {
        words: t("In Chrome, tap the three dots."),
        picture: <AddressBarPicture button={EllipsisVertical} host={host} />,
      },
      {
        words: t("Tap Add to Home screen, then Install."),
        picture: <MenuPicture icon={Smartphone} label={t("Add to Home screen")} />,
      },
      {
        words: t("Press and hold the new icon for a shortcut to Emergency."),
        picture: <HomeScreenPicture />,
      },
    ],
    computer: [
      {
        words: t("In Chrome or Edge, click the icon beside the address, then Install."),
        picture: <AddressBarPicture button={MonitorDown} host={host} />,
      },
      { words: t("Open it like any other program."), picture: <HomeScreenPicture /> },
    ],
  };
}

export function InstallScreen(): ReactNode {
  const { installed, install } = useInstallation();
  const navigation = useNavigation();
  const hasNoEmail = useMe().data?.email === null;
  const [system, setSystem] = useState(deviceKind.system);
  const steps = stepsAt(new URL(useAccount().serverUrl).host)[system];

  return (
    <Screen margin="settings">
      {installed ? (
        <Callout
          kind="success"
          message={t("Use these steps to help a neighbour.")}
          title={t("The app is installed")}
        />
      ) : (
        <Text>{t("With its own icon, the app is one tap away when you need help.")}</Text>
      )}
      {install && <Button label={t("Install now")} onPress={install} />}
      <SegmentedControl
        label={t("Kind of device")}
        onChange={setSystem}
        segments={systems()}
        value={system}
      />
      {steps.map(({ words, picture }, index) => (
        <Stack gap="sm" key={words}>
          <Text tone="strong" weight="medium">
            {index + 1}. {words}
          </Text>
          {picture}
        </Stack>
      ))}
      {hasNoEmail && (
        <Callout message={t("If the new icon asks you to sign in, come back here for a code.")}>
          <Button
            kind="outline"
            label={t("Sign in on another device")}
            onPress={() => navigation.navigate("OtherDevice")}
          />
        </Callout>
      )}
    </Screen>
  );
}
