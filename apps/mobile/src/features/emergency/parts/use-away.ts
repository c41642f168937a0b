import { useMe } from "@watch/client-core/features/accounts/queries";
import { useSender } from "@watch/client-core/features/emergency/account-sender";
import { isCurrent, isStillAway } from "@watch/client-core/features/emergency/position";
import type { TimedFix } from "@watch/client-core/features/emergency/state";
import { seemsAway } from "@watch/shared/rules/home";
import { useStore } from "zustand";
import { useSteadyNow } from "./use-steady-now";

export function useCurrentFix(): TimedFix | null {
  const fix = useStore(useSender().state, (state) => state.bestFix);
  const now = useSteadyNow();
  return fix && isCurrent(fix, now) ? fix : null;
}

/** What the sender has said, or else what the phone's position says. */
export function useAway(stated: boolean | undefined): boolean {
  const home = useMe().data?.home;
  const fix = useStore(useSender().state, (state) => state.bestFix);
  const now = useSteadyNow();
  return stated ?? (fix && isCurrent(fix, now) ? seemsAway(home, fix) : isStillAway(home, fix, now));
}
