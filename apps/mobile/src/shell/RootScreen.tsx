import { useSessionState } from "@watch/client-core/platform/session/hooks";
import { WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import type { ReactNode } from "react";
import { ProfileSetupScreen } from "@/features/accounts/profile/ProfileSetupScreen";
import { SignInScreen } from "@/features/accounts/sign-in/SignInScreen";
import { LinkServerCheck } from "@/navigation/LinkServerCheck";
import { stateFor } from "@/navigation/paths";
import { usePendingEmergency } from "@/navigation/pending-emergency";
import { usePendingLink } from "@/navigation/pending-link";
import { OverlayHost } from "@/ui/Overlay";
import { RootNavigator } from "./RootNavigator";
import { SignedOutEmergency } from "./SignedOutEmergency";

/** Sign-in, then the profile, then the app. */
export function RootScreen(): ReactNode {
  const { account, hasProfile } = useSessionState();
  const invitationPath = usePendingLink(({ link }) =>
    link && stateFor(link.path)?.routes.at(-1)?.name === "Join"
      ? link.path.slice(WEB_APP_ROOT.length)
      : undefined,
  );
  const emergencyPending = usePendingEmergency();

  if (account && hasProfile) return <RootNavigator />;
  if (emergencyPending) return <SignedOutEmergency />;
  if (account) {
    return (
      <OverlayHost>
        <ProfileSetupScreen />
      </OverlayHost>
    );
  }
  return (
    <OverlayHost>
      <SignInScreen invitationPath={invitationPath} />
      <LinkServerCheck />
    </OverlayHost>
  );
}
