import { useSession } from "@watch/client-core/platform/session/hooks";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { watchAppState } from "@/device/lifecycle/app-state";
import { watchConnectivity } from "@/device/lifecycle/connectivity";

const OnlineContext = createContext(true);

/** Also has the session retry whenever the network returns or the app comes to the front. */
export function OnlineProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const [online, setOnline] = useState(true);

  useEffect(() => watchAppState((inFront) => inFront && session.wake()), [session]);
  useEffect(() => {
    let wasOnline = true;
    return watchConnectivity((isOnline) => {
      if (isOnline && !wasOnline) session.wake();
      wasOnline = isOnline;
      setOnline(isOnline);
    });
  }, [session]);

  return <OnlineContext value={online}>{children}</OnlineContext>;
}

/** Whether the phone reports a network. */
export function useOnline(): boolean {
  return use(OnlineContext);
}
