import { useSessionState } from "@watch/client-core/platform/session/hooks";
import { type ReactNode, useCallback, useState } from "react";
import { PositionStep } from "@/features/accounts/profile/PositionStep";
import { ProfileSetupScreen } from "@/features/accounts/profile/ProfileSetupScreen";
import { SignInScreen } from "@/features/accounts/sign-in/SignInScreen";
import { LinkServerCheck } from "@/navigation/LinkServerCheck";
import { stateFor } from "@/navigation/paths";
import { usePendingEmergency } from "@/navigation/pending-emergency";
import { usePendingLink } from "@/navigation/pending-link";
import { OverlayHost } from "@/ui/Overlay";
import { RootNavigator } from "./RootNavigator";
import { SignedOutEmergency } from "./SignedOutEmergency";

/** Sign-in, then the profile, then the question about position, then the app. */
export function RootScreen(): ReactNode {
  const { account, hasProfile } = useSessionState();
  const [settingUp, setSettingUp] = useState(!hasProfile);
  const finishSetUp = useCallback(() => setSettingUp(false), []);
  const invited = usePendingLink(
    ({ link }) => link !== null && stateFor(link.path)?.routes.at(-1)?.name === "Join",
  );
  const emergencyPending = usePendingEmergency();

  if (account && !settingUp) return <RootNavigator />;
  if (emergencyPending) return <SignedOutEmergency />;
  if (account) {
    return (
      <OverlayHost>{hasProfile ? <PositionStep onDone={finishSetUp} /> : <ProfileSetupScreen />}</OverlayHost>
    );
  }
  return (
    <OverlayHost>
      <SignInScreen invited={invited} />
      <LinkServerCheck />
    </OverlayHost>
  );
}
