import { startSession } from "@watch/client-core/start";
import type { ReactNode } from "react";
import { builtInServerUrl } from "@/device/built-in-server";
import { prepareOfflineStart } from "@/device/lifecycle/offline-start";
import { photoStore } from "@/device/storage/photo-store";
import { randomId } from "@/device/random-id";
import { secureStorage } from "@/device/storage/secure-storage";
import { storage } from "@/device/storage/storage";
// Modules run on first use (metro.config.js). This one must have read its storage before then.
import "@/features/accounts/sign-in/awaited-code";
import { followLinks } from "@/navigation/pending-link";
import { SessionScope } from "./SessionScope";

/** All of the app but its opening. */
export type Rest = {
  /** Hands over the screens once the session is back. Returns the function that stops it. */
  start: (show: (screens: ReactNode) => void) => () => void;
};

export const rest: Rest = {
  start(show) {
    const device = { storage, secureStorage, photos: photoStore, newId: randomId };
    const session = startSession(device, builtInServerUrl());
    const stopFollowingLinks = followLinks();
    void session.restored.then(() => show(<SessionScope session={session} />));
    prepareOfflineStart();
    return () => {
      stopFollowingLinks();
      session.stop();
    };
  },
};
