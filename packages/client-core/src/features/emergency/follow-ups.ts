import type { AlertId } from "@watch/shared/contracts/ids";
import { type Details, type SenderState, unconfirmedEntries } from "./state";

/** A request that follows Send. None can raise an alert, so each is repeated with no deadline. */
export type FollowUp =
  | { type: "withdraw"; id: AlertId }
  /** After giving up: a request may have arrived with its response lost, and then the alert is active. */
  | { type: "check"; id: AlertId }
  | { type: "update"; id: AlertId; details: Details };

export function pendingFollowUps(state: SenderState): FollowUp[] {
  const { attempt, toWithdraw } = state;
  const unsent = attempt?.progress.phase === "sent" ? null : attempt;
  const isUnchecked = unsent?.progress.phase === "gave_up" && !unsent.progress.checked;
  return [
    // While a newer alert is unsent, "sent by mistake" must not be the last that neighbours hear.
    ...(unsent ? [] : toWithdraw).map((id): FollowUp => ({ type: "withdraw", id })),
    ...(isUnchecked ? [{ type: "check", id: unsent.id } as const] : []),
    ...unconfirmedEntries(state)
      .filter(([id]) => id !== unsent?.id)
      .map(([id, details]): FollowUp => ({ type: "update", id, details })),
  ];
}
