import { SessionContext } from "@watch/client-core/platform/session/hooks";
import type { Session } from "@watch/client-core/platform/session/session";
import { type ReactNode, useEffect, useState } from "react";
import { watchAppState } from "@/device/lifecycle/app-state";
import { watchConnectivity } from "@/device/lifecycle/connectivity";
import { KeyboardRoot } from "@/device/controls/keyboard";
import { ToastHost } from "@/ui/toast";
import { OnlineContext } from "./ConnectionStrip";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { Stages } from "./Stages";

/** Has the session try again whenever the network or the person comes back. Returns whether there is a network. */
function useWakeUps(session: Session): boolean {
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

  return online;
}

export function SessionScope({ session }: { session: Session }): ReactNode {
  const online = useWakeUps(session);

  return (
    <KeyboardRoot>
      <SessionContext value={session}>
        <OnlineContext value={online}>
          <ScreenErrorBoundary>
            <Stages />
          </ScreenErrorBoundary>
        </OnlineContext>
      </SessionContext>
      <ToastHost />
    </KeyboardRoot>
  );
}
