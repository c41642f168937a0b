import { useSessionState } from "@watch/client-core/platform/session/hooks";
import type { ReactNode } from "react";
import { ProfileSetupScreen } from "@/features/accounts/profile/ProfileSetupScreen";
import { SignInScreen } from "@/features/accounts/sign-in/SignInScreen";
import { LinkServerCheck } from "@/navigation/LinkServerCheck";
import { usePendingEmergency } from "@/navigation/pending-emergency";
import { OverlayHost } from "@/ui/Overlay";
import { RootNavigator } from "./RootNavigator";
import { SignedOutEmergency } from "./SignedOutEmergency";

/** Sign-in, then the profile, then the app. */
export function RootScreen(): ReactNode {
  const { account, hasProfile } = useSessionState();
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
      <SignInScreen />
      <LinkServerCheck />
    </OverlayHost>
  );
}
