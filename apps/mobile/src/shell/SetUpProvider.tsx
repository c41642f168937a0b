import { useSessionState } from "@watch/client-core/platform/session/hooks";
import { createContext, type ReactNode, useCallback, useState } from "react";

/** Ends the steps that follow a sign-in. Null once they are over. */
export const FinishSetUpContext = createContext<(() => void) | null>(null);

/** Stands above the account's provider, which remounts its children at sign-in. */
export function SetUpProvider({ children }: { children: ReactNode }): ReactNode {
  const { hasProfile } = useSessionState();
  const [settingUp, setSettingUp] = useState(false);
  const finish = useCallback(() => setSettingUp(false), []);
  if (!hasProfile && !settingUp) setSettingUp(true);

  return <FinishSetUpContext value={settingUp ? finish : null}>{children}</FinishSetUpContext>;
}
