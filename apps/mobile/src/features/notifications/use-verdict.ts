import { useIsFocused } from "@react-navigation/native";
import { useMyReach, usePhone } from "@watch/client-core/features/notifications/reach-queries";
import { useLiveStatus } from "@watch/client-core/platform/query/connection";
import type { PhoneStatus } from "@watch/shared/contracts/phone";
import { deviceKind } from "@/device/device-kind";
import { useInstallation } from "@/device/lifecycle/install";
import { useSoundArmed } from "@/device/media/siren";
import { useTestArrival } from "./TestRinger";
import { useDeviceFlag } from "./use-device-flag";
import { type Verdict, verdictOf } from "./verdict";

export type ReachCheck = Partial<Verdict> & {
  phone?: PhoneStatus;
  setTextsPassSilence: (passes: boolean) => void;
};

/** It has no standing until the server has answered. */
export function useVerdict(): ReachCheck {
  const reach = useMyReach({ watching: useIsFocused() });
  const number = usePhone();
  const [textsPassSilence = false, setTextsPassSilence] = useDeviceFlag("texts-pass-silence");
  const device = {
    system: deviceKind.system,
    connected: useLiveStatus() !== "reconnecting" && !reach.isError && !reach.isPaused && !number.isError,
    soundArmed: useSoundArmed(),
    installed: useInstallation().installed,
    tested: useTestArrival() !== undefined,
    textsPassSilence,
  };
  const phone = number.data;
  if (!reach.data || !phone)
    return { standing: device.connected ? undefined : "offline", setTextsPassSilence };
  return { ...verdictOf({ ...reach.data, ...device, phone }), phone, setTextsPassSilence };
}
