import { create } from "zustand";

export type Installation = {
  /** It was opened from its own icon. */
  installed: boolean;
  /** Shows the browser's own dialog, where there is one. */
  install?: () => void;
};

export const useInstallation = create<Installation>(() => ({ installed: true }));
