import { useSessionState } from "@watch/client-core/platform/session/hooks";
import type { ReactNode } from "react";
import { useShownLanguage } from "@/device/language/language";
import { ProfileSetupScreen } from "@/features/accounts/profile/ProfileSetupScreen";
import { SignInScreen } from "@/features/accounts/sign-in/SignInScreen";
import { LinkServerCheck } from "@/navigation/LinkServerCheck";
import { usePendingEmergency } from "@/navigation/pending-emergency";
import { OverlayHost } from "@/ui/Overlay";
import { RootNavigator } from "./RootNavigator";
import { SignedOutEmergency } from "./SignedOutEmergency";
import { useRedrawing } from "./use-redrawing";

function SignedIn(): ReactNode {
  const { key, ...kept } = useRedrawing();
  return <RootNavigator key={key} {...kept} />;
}

/** Sign-in, then the profile, then the app. */
export function RootScreen(): ReactNode {
  const { account, hasProfile } = useSessionState();
  const emergencyPending = usePendingEmergency();
  const language = useShownLanguage();

  if (account && hasProfile) return <SignedIn />;
  if (emergencyPending) return <SignedOutEmergency key={language} />;
  if (account) {
    return (
      <OverlayHost key={language}>
        <ProfileSetupScreen />
      </OverlayHost>
    );
  }
  return (
    <OverlayHost key={language}>
      <SignInScreen />
      <LinkServerCheck />
    </OverlayHost>
  );
}
