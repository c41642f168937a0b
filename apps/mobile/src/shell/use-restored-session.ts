import type { Session } from "@watch/client-core/platform/session/session";
import { startSession } from "@watch/client-core/start";
import { useEffect, useState } from "react";
import { builtInServerUrl } from "@/device/built-in-server";
import { deviceKind } from "@/device/device-kind";
import { randomId } from "@/device/random-id";
import { photoStore } from "@/device/storage/photo-store";
import { secureStorage } from "@/device/storage/secure-storage";
import { storage } from "@/device/storage/storage";
// Modules run on first use (metro.config.js). This one must read its storage before the sign-in screen shows.
import "@/features/accounts/sign-in/awaited-code";
import { followLinks } from "@/navigation/pending-link";

/** Starts the session. Returns null until storage has said who is signed in. */
export function useRestoredSession(): Session | null {
  const [restored, setRestored] = useState<Session | null>(null);

  useEffect(() => {
    const device = {
      storage,
      secureStorage,
      sessionInCookie: deviceKind.inBrowser,
      photos: photoStore,
      newId: randomId,
    };
    const session = startSession(device, builtInServerUrl());
    const stopFollowingLinks = followLinks();
    void session.restored.then(() => setRestored(session));
    return () => {
      stopFollowingLinks();
      session.stop();
    };
  }, []);

  return restored;
}
