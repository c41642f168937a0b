import { alertApi, type AlertKind } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";

import { createStore, type StoreApi } from "zustand/vanilla";
import { isCurrent, isWorthTelling } from "./fixes";
import { dueFollowUps, keepFollowingUp } from "./follow-ups";
import { asChange, type LanePorts, openLane, setProgress } from "./lane";
import {
  type Attempt,
  type Details,
  type NamedGroup,
  recentAttempt,
  retimed,
  senderState,
  type SenderState,
  type Signals,
  timeAway,
  type TimedFix,
} from "./state";
import { keepStored } from "./stored";
import { keepTrying } from "./tries";

export type Raising = Partial<Signals> & { kind: AlertKind; groups: NamedGroup[] | null };

export interface Sender {
  state: StoreApi<SenderState>;
  /** The best position that this phone has had of late. */
  position: StoreApi<{ fix: TimedFix | null }>;
  /** Resolves when an earlier run's state is back. Sending does not wait for it. */
  restored: Promise<void>;
  now(): number;
  /** Does nothing while an alert is still being sent. */
  send(raising: Raising): void;
  /** After giving up or being refused: the same alert, with a new deadline. */
  sendAgain(): void;
  /** Stops trying. If a try arrived after all, the alert is ended as a mistake. */
  cancel(): void;
  /** Puts away an alert that was not sent, without calling it, or one cancelled before it, a mistake. */
  dismiss(): void;
  /** After "too soon": gives the first alert what the second would have said. Throws if that fails. */
  updateFirstAlert(options: { reopen: boolean }): Promise<void>;
  /** Kept, across restarts, until the server has it. */
  tell(alertId: AlertId, details: Omit<Details, "fix">): void;
  locate(fix: Omit<TimedFix, "takenAt"> & { ageMs: number }): void;
  /** A hint that trying now may help. `arrivedId` is an alert that the server has just spoken of. */
  wake(arrivedId?: string): void;
  stop(): void;
}

export function startSender(ports: LanePorts): Sender {
  const lane = openLane(ports);
  const { state, now, change } = lane;
  const position = createStore<{ fix: TimedFix | null }>(() => ({ fix: null }));
  const tries = keepTrying(lane, advance);
  const followUps = keepFollowingUp(lane, advance);
  let stopTicking: (() => void) | undefined;
  let toldFix: TimedFix | null = null;
  let stopped = false;

  function advance(): void {
    if (stopped) return;
    tries.advance();
    followUps.advance();
    if (state.getState().attempt?.progress.phase === "sending" || dueFollowUps(lane).length > 0) {
      stopTicking ??= lane.clock.everySecond(advance);
    } else {
      stopTicking?.();
      stopTicking = undefined;
    }
  }

  /** The untold details of every alert but an attempt that is being put away. */
  function otherUntold(): SenderState["untold"] {
    const { attempt, untold } = state.getState();
    if (!attempt || attempt.progress.phase === "sent") return untold;
    const { [attempt.id]: _dropped, ...others } = untold;
    return others;
  }

  function begin({ id, kind, groups }: Pick<Attempt, "id" | "kind" | "groups">, details: Details): void {
    const { fix } = position.getState();
    toldFix = fix && isCurrent(fix, now()) ? fix : null;
    change({
      attempt: { id, kind, groups, raisedAt: now(), progress: { phase: "sending", struggling: false } },
      untold: { ...otherUntold(), [id]: toldFix ? { ...details, fix: toldFix } : details },
    });
    advance();
  }

  function tell(alertId: AlertId, details: Details): void {
    const { untold } = state.getState();
    change({ untold: { ...untold, [alertId]: { ...untold[alertId], ...details } } });
    followUps.hasten();
    advance();
  }

  const uptime = (): number => Math.floor(ports.clock.uptimeMs());
  const restored = keepStored(state, {
    ...ports,
    key: "emergency",
    schema: senderState,
    // Stored on the phone's uptime, which runs on while the app is closed, whatever is done to the date.
    toStored: (present) => retimed(present, 0, uptime()),
    restore(stored, awayMs) {
      const earlier = retimed(stored, timeAway(awayMs, uptime() - stored.now), now());
      const present = state.getState();

      return {
        now: earlier.now,
        attempt: present.attempt ?? recentAttempt(earlier, now()),
        untold: { ...earlier.untold, ...present.untold },
        toWithdraw: [...earlier.toWithdraw, ...present.toWithdraw],
      };
    },
  }).then(advance);

  return {
    state,
    position,
    restored,
    now,
    tell,
    send({ kind, groups, ...signals }) {
      if (state.getState().attempt?.progress.phase === "sending") return;
      begin({ id: lane.newId(), kind, groups }, signals);
    },
    sendAgain() {
      const { attempt, untold } = state.getState();
      if (attempt && !["sending", "sent"].includes(attempt.progress.phase))
        begin(attempt, untold[attempt.id] ?? {});
    },
    cancel() {
      const { attempt, toWithdraw } = state.getState();
      if (!attempt) return;
      tries.abort();
      change({ attempt: null, untold: otherUntold(), toWithdraw: [...toWithdraw, attempt.id] });
      advance();
    },
    dismiss() {
      const phase = state.getState().attempt?.progress.phase;
      if (phase && phase !== "sending" && phase !== "sent")
        change({ attempt: null, untold: otherUntold(), toWithdraw: [] });
    },
    async updateFirstAlert({ reopen }) {
      const { attempt, untold, toWithdraw } = state.getState();
      if (attempt?.progress.phase !== "too_soon") return;
      const params = { id: attempt.progress.firstAlertId };
      // They may have cancelled the first one, and now they want it after all.
      change({ toWithdraw: toWithdraw.filter((id) => id !== params.id) });
      if (reopen) lane.remember(await lane.api(alertApi.reopen, { params }));
      // A switch that was left off in the second flow does not take back what the first alert says.
      const said = Object.entries(untold[attempt.id] ?? {}).filter(([, value]) => value);
      const groupIds = attempt.groups?.map((group) => group.id);
      const body = { ...asChange(lane, Object.fromEntries(said)), kind: attempt.kind, groupIds };
      const { skippedGroupIds, ...alert } = await lane.api(alertApi.change, { params, body });
      lane.remember(alert);
      if (state.getState().attempt !== attempt) return;
      change({
        attempt: { ...attempt, id: alert.id, progress: { phase: "sent", skippedGroupIds } },
        untold: otherUntold(),
      });
    },
    locate({ ageMs, ...point }) {
      const fix = { ...point, takenAt: now() - ageMs };
      if (!isCurrent(fix, now())) return;
      const { fix: shown } = position.getState();
      if (!shown || !isCurrent(shown, now()) || isWorthTelling(shown, fix)) position.setState({ fix });
      const { attempt } = state.getState();
      if (!attempt || ports.hasEnded(attempt.id) || !isWorthTelling(toldFix, fix)) return;
      toldFix = fix;
      tell(attempt.id, { fix });
    },
    wake(arrivedId) {
      const { attempt } = state.getState();
      if (arrivedId !== undefined && (arrivedId !== attempt?.id || attempt.progress.phase === "sent")) return;
      if (arrivedId && attempt?.progress.phase === "gave_up")
        setProgress(lane, arrivedId, { phase: "gave_up", checked: false });
      tries.hasten();
      // The try's own answer is usually just behind the socket's word. If it is not, the next second asks again.
      if (arrivedId && attempt?.progress.phase === "sending" && !attempt.progress.struggling) return;
      followUps.hasten();
      advance();
    },
    stop() {
      stopped = true;
      stopTicking?.();
      tries.abort();
    },
  };
}
