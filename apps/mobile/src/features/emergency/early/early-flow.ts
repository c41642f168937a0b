import type { AlertKind } from "@watch/shared/contracts/alerts";
import { create } from "zustand";

/** How far someone got in the flow while the app was still opening. */
export type EarlyProgress = { kind: AlertKind | null };

/** Holds it from the end of the opening until the real flow has taken over. */
export const useEarlyProgress = create<EarlyProgress | null>(() => null);
