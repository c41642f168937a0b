import { useMayBeHiding } from "@watch/client-core/features/emergency/presence";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AppNotification } from "@watch/shared/contracts/notifications";
import { useEffect, useState } from "react";
import { toastInfo } from "@/ui/toast";
import { useSiren } from "@/widgets/alerts/use-siren";

const RING_FOR_MS = 5000;

/** The latest test that has arrived since the caller was mounted. */
export function useTestArrival(enabled = true): AppNotification | undefined {
  const account = useAccount();
  const [test, setTest] = useState<AppNotification>();
  if (test && !enabled) setTest(undefined);
  useEffect(
    () =>
      account.live.on("notice:new", (notification) => {
        if (notification.rings && notification.subjectId === account.userId) setTest(notification);
      }),
    [account],
  );
  return test;
}

/** A test rings on every screen and device, as an alert would. */
export function TestRinger(): null {
  const test = useTestArrival(!useMayBeHiding());
  useSiren(test?.id, "emergency", RING_FOR_MS);
  useEffect(() => {
    if (test) toastInfo(test.title);
  }, [test]);
  return null;
}
