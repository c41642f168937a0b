import type { AlertChange } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { secondsInDay } from "date-fns/constants";
import type { Details, SenderState } from "./state";

export function secondsBetween(earlier: number, now: number): number {
  return Math.min(Math.round((now - earlier) / 1000), secondsInDay);
}

export function toAlertChange({ fix, ...rest }: Details, now: number): AlertChange {
  if (!fix) return rest;
  const { takenAt, ...position } = fix;
  return { ...rest, ...position, fixAgeSeconds: secondsBetween(takenAt, now) };
}

export function addDetails(state: SenderState, id: AlertId, details: Details): SenderState {
  return { ...state, unconfirmed: { ...state.unconfirmed, [id]: { ...state.unconfirmed[id], ...details } } };
}

export function dropDetails(state: SenderState, id: AlertId): SenderState {
  const { [id]: _dropped, ...unconfirmed } = state.unconfirmed;
  return { ...state, unconfirmed };
}

/** Removes the details that have the value which the server now holds. One that was changed since stays. */
export function confirmDetails(state: SenderState, id: AlertId, confirmed: Details): SenderState {
  const left = Object.entries(state.unconfirmed[id] ?? {}).filter(
    ([name, value]) => confirmed[name as keyof Details] !== value,
  );
  const without = dropDetails(state, id);
  return left.length > 0 ? addDetails(without, id, Object.fromEntries(left)) : without;
}
