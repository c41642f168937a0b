import { QueryClientProvider } from "@tanstack/react-query";
import { AccountContext, useSessionState } from "@watch/client-core/platform/session/hooks";
import type { ReactNode } from "react";
import { AvatarPhotoContext } from "@/ui/Avatar";
import { drawServerPhoto } from "@/widgets/uploads/ServerPhoto";

/** Remounts its children when the account changes, so that no screen outlives its account. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { account } = useSessionState();
  if (!account) return children;

  return (
    <AccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AvatarPhotoContext value={drawServerPhoto}>{children}</AvatarPhotoContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
