import { create } from "zustand";
import type { Installation } from "./install";

export const useInstallation = create<Installation>(() => ({
  installed: matchMedia("(display-mode: standalone)").matches,
}));

addEventListener("beforeinstallprompt", (offer) => {
  // The browser's own banner could cover an alert.
  offer.preventDefault();
  function install(): void {
    // An offer works only once.
    useInstallation.setState({ install: undefined });
    void (offer as Event & { prompt(): Promise<unknown> }).prompt();
  }
  useInstallation.setState({ install });
});
addEventListener("appinstalled", () => useInstallation.setState({ installed: true, install: undefined }));
