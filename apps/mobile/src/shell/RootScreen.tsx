import { useSessionState } from "@watch/client-core/platform/session/hooks";
import { WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import { type ReactNode, use } from "react";
import { PositionStep } from "@/features/accounts/profile/PositionStep";
import { ProfileSetupScreen } from "@/features/accounts/profile/ProfileSetupScreen";
import { SignInScreen } from "@/features/accounts/sign-in/SignInScreen";
import { LinkServerCheck } from "@/navigation/LinkServerCheck";
import { stateFor } from "@/navigation/paths";
import { usePendingEmergency } from "@/navigation/pending-emergency";
import { usePendingLink } from "@/navigation/pending-link";
import { OverlayHost } from "@/ui/Overlay";
import { RootNavigator } from "./RootNavigator";
import { FinishSetUpContext } from "./SetUpProvider";
import { SignedOutEmergency } from "./SignedOutEmergency";

/** Sign-in, then the profile, then the question about position, then the app. */
export function RootScreen(): ReactNode {
  const { account, hasProfile } = useSessionState();
  const finishSetUp = use(FinishSetUpContext);
  const invitationPath = usePendingLink(({ link }) =>
    link && stateFor(link.path)?.routes.at(-1)?.name === "Join"
      ? link.path.slice(WEB_APP_ROOT.length)
      : undefined,
  );
  const emergencyPending = usePendingEmergency();

  if (account && !finishSetUp) return <RootNavigator />;
  if (emergencyPending) return <SignedOutEmergency />;
  if (account && finishSetUp) {
    return (
      <OverlayHost>{hasProfile ? <PositionStep onDone={finishSetUp} /> : <ProfileSetupScreen />}</OverlayHost>
    );
  }
  return (
    <OverlayHost>
      <SignInScreen invitationPath={invitationPath} />
      <LinkServerCheck />
    </OverlayHost>
  );
}
