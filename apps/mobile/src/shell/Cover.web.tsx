import { useLayoutEffect } from "react";
import { requestEmergency } from "@/navigation/pending-emergency";

/** The cover's Emergency link works without a script, by leaving this in the address. */
const EMERGENCY_HASH = "#emergency";
/** Some browsers leave a link `:active` long after the finger has lifted. */
const PRESS_LIMIT_MS = 2000;

function removeCover(): void {
  const cover = document.getElementById("cover");
  if (location.hash === EMERGENCY_HASH) {
    requestEmergency();
    history.replaceState(history.state, "", location.pathname + location.search);
  }
  if (!cover?.querySelector("a:active")) return cover?.remove();

  // Removing a link would cancel the press on it, so the cover is only transparent until the press ends.
  cover.style.opacity = "0";
  cover.querySelector(`[href="${EMERGENCY_HASH}"]`)?.addEventListener("click", (event) => {
    // The navigator now owns the address.
    event.preventDefault();
    requestEmergency();
  });
  const giveUpAt = performance.now() + PRESS_LIMIT_MS;
  const timer = setInterval(() => {
    if (cover.querySelector("a:active") && performance.now() < giveUpAt) return;
    clearInterval(timer);
    cover.remove();
  }, 50);
}

/** In a browser the cover is plain HTML in public/index.html. This passes on its tap and removes it. */
export function Cover({ appIsReady }: { appIsReady: boolean }): null {
  useLayoutEffect(() => (appIsReady ? removeCover() : undefined), [appIsReady]);
  return null;
}
