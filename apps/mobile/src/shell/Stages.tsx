import { QueryClientProvider } from "@tanstack/react-query";
import type { Account } from "@watch/client-core/platform/session/account";
import { AccountContext, useSessionState } from "@watch/client-core/platform/session/hooks";
import { type ReactNode, useCallback, useState } from "react";
import { PositionStep } from "@/features/accounts/profile/PositionStep";
import { ProfileSetupScreen } from "@/features/accounts/profile/ProfileSetupScreen";
import { SignInScreen } from "@/features/accounts/sign-in/SignInScreen";
import { AvatarPhotoContext } from "@/ui/Avatar";
import { OverlayHost } from "@/ui/Overlay";
import { drawServerPhoto } from "@/widgets/uploads/ServerPhoto";
import { LinkServerCheck } from "./LinkServerCheck";
import { usePendingLink } from "@/navigation/pending-link";
import { SignedInApp } from "./SignedInApp";

/** Sign-in, then the profile, then the question about position, then the app. */
export function Stages(): ReactNode {
  const { account, hasProfile } = useSessionState();
  const [settingUp, setSettingUp] = useState(false);
  const invited = usePendingLink(({ link }) => link?.path.startsWith("/app/join/"));
  const finishSetUp = useCallback(() => setSettingUp(false), []);

  if (!hasProfile && !settingUp) setSettingUp(true);

  if (!account) {
    return (
      <OverlayHost>
        <SignInScreen invited={invited} />
        <LinkServerCheck />
      </OverlayHost>
    );
  }

  return (
    <AccountScope account={account} key={account.userId}>
      {settingUp ? (
        <OverlayHost>
          {hasProfile ? <PositionStep onDone={finishSetUp} /> : <ProfileSetupScreen />}
        </OverlayHost>
      ) : (
        <SignedInApp>
          <LinkServerCheck />
        </SignedInApp>
      )}
    </AccountScope>
  );
}

function AccountScope({ account, children }: { account: Account; children: ReactNode }): ReactNode {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AvatarPhotoContext value={drawServerPhoto}>{children}</AvatarPhotoContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
