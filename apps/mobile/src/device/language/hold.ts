import { useLayoutEffect } from "react";
import { create } from "zustand";

export const useRedrawHolds = create(() => 0);

/** A change of language starts every screen afresh. That waits while a screen has something to lose. */
export function useHoldRedraw(held: boolean): void {
  useLayoutEffect(() => {
    if (!held) return undefined;
    useRedrawHolds.setState((count) => count + 1);
    return () => useRedrawHolds.setState((count) => count - 1);
  }, [held]);
}
