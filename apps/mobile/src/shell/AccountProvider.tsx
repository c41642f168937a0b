import { QueryClientProvider } from "@tanstack/react-query";
import { AccountContext, useSessionState } from "@watch/client-core/platform/session/hooks";
import { type ReactNode, useEffect } from "react";
import { clearAddressBar } from "@/device/sharing/links";
import { AvatarPhotoContext } from "@/ui/Avatar";
import { drawServerPhoto } from "@/widgets/uploads/ServerPhoto";
import { AccountLanguage } from "./AccountLanguage";

/** Remounts its children when the account changes, so that no screen outlives its account. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { account } = useSessionState();
  // However a session ends, whoever signs in next starts on Home.
  useEffect(() => (account ? clearAddressBar : undefined), [account]);
  if (!account) return children;

  return (
    <AccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AccountLanguage />
        <AvatarPhotoContext value={drawServerPhoto}>{children}</AvatarPhotoContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
