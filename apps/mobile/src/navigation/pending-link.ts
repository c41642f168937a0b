import { tokenInSignInLink, WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { clearAddressBar, watchLinks } from "@/device/sharing/links";
import { storage } from "@/device/storage/storage";
import { stateFor } from "./paths";
import { setPendingSignIn } from "./pending-sign-in";

export type Link = {
  /** Starts with /app/. */
  path: string;
  /** The server that an invitation names, which may not be this app's. */
  server: string | null;
};

/** Reads a web address under /app or a neighbourhoodwatch:// link. Home and unknown addresses give null. */
export function readLink(url: string): Link | null {
  try {
    const { protocol, host, pathname, searchParams } = new URL(url);
    const server = searchParams.get("server");
    searchParams.delete("server");
    // To a URL parser, the first word of neighbourhoodwatch://join/CODE is a host.
    const place = protocol === "neighbourhoodwatch:" ? `/${host}${pathname}` : pathname;
    const screen = place.replace(/^\/+(app(\/|$))?/, "");
    const query = searchParams.toString();
    const path = `${WEB_APP_ROOT}/${screen}${query && `?${query}`}`;
    return screen !== "" && stateFor(path) ? { path, server } : null;
  } catch {
    return null;
  }
}

/** The link to open once someone is signed in. It is stored, since fetching the mailed code may get the app killed. */
export const usePendingLink = create(
  persist<{ link: Link | null }>(() => ({ link: null }), {
    name: "pending-link",
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

export function setPendingLink(link: Link | null): void {
  usePendingLink.setState({ link });
}

/** Brings back a stored link, then lets each newly opened one replace it. */
export function followLinks(): () => void {
  const watching = Promise.resolve(usePendingLink.persist.rehydrate()).then(() =>
    watchLinks((url) => {
      const token = tokenInSignInLink(url);
      if (token) {
        setPendingSignIn(token);
        clearAddressBar();
      }
      const link = readLink(url);
      if (link) setPendingLink(link);
    }),
  );
  return () => void watching.then((stop) => stop());
}
