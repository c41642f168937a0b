import type { AlertChange, AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId } from "@watch/shared/contracts/ids";
import { secondsInDay } from "date-fns/constants";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Api } from "#platform/http/api";
import type { KeyValueStore } from "#platform/session/device";
import { type Clock, steadyTime } from "./clock";
import type { Details, Progress, SenderState } from "./state";

export interface LanePorts {
  api: Api;
  storage: KeyValueStore;
  clock: Clock;
  newId: () => string;
  /** Hears each copy of the alert that the server answers with. */
  remember: (alert: AlertView) => void;
  hasEnded: (alertId: AlertId) => boolean;
}

/** The emergency's own way to the server. It shares nothing with the write queue or the query cache. */
export interface Lane extends LanePorts {
  state: StoreApi<SenderState>;
  now: () => number;
  change: (change: Partial<SenderState>) => void;
}

export function openLane(ports: LanePorts): Lane {
  const now = steadyTime(ports.clock);
  const state = createStore<SenderState>(() => ({ now: 0, attempt: null, untold: {}, toWithdraw: [] }));
  return { ...ports, state, now, change: (change) => state.setState({ ...change, now: now() }) };
}

/** Does nothing if that attempt has been cancelled or replaced meanwhile. */
export function setProgress(lane: Lane, id: string, progress: Progress): void {
  const { attempt } = lane.state.getState();
  if (attempt?.id === id) lane.change({ attempt: { ...attempt, progress } });
}

export function secondsSince(lane: Lane, moment: number): number {
  return Math.min(Math.round((lane.now() - moment) / 1000), secondsInDay);
}

export function asChange(lane: Lane, { fix, ...rest }: Details): AlertChange {
  if (!fix) return rest;
  const { takenAt, ...position } = fix;
  return { ...rest, ...position, fixAgeSeconds: secondsSince(lane, takenAt) };
}

/** Takes off the list whatever is settled. Anything that has been changed again stays on it. */
export function settleUntold(
  lane: Lane,
  id: string,
  isSettled: (name: keyof Details, value: unknown) => boolean,
): void {
  const { [id]: details = {}, ...others } = lane.state.getState().untold;
  const left = Object.entries(details).filter(([name, value]) => !isSettled(name as keyof Details, value));
  lane.change({ untold: left.length > 0 ? { ...others, [id]: Object.fromEntries(left) } : others });
}

/** The server has the alert. It may be from an earlier try, which lacked the latest details. */
export function markArrived(lane: Lane, alert: AlertView, skippedGroupIds: GroupId[]): void {
  const { attempt, untold } = lane.state.getState();
  if (attempt?.id !== alert.id || attempt.progress.phase === "sent") return;
  const fix = untold[alert.id]?.fix;
  lane.remember(alert);
  settleUntold(lane, alert.id, (name, value) =>
    name === "fix" ? fix?.lat === alert.lat && fix.lng === alert.lng : alert[name] === value,
  );
  setProgress(lane, alert.id, { phase: "sent", skippedGroupIds });
}
