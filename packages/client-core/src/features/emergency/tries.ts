import { alertApi } from "@watch/shared/contracts/alerts";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { isFinalError, isApiError } from "#platform/http/errors";
import { asChange, type Lane, markArrived, secondsSince, setProgress } from "./lane";
import type { Attempt, Progress } from "./state";

/** The lane looks once a second, so the person hears of a silent network within 5 s. */
const PATIENCE_MS = 3000;
const AFTER_FAILURE_MS = 2000;
/** A slow try may yet get through, so the next one starts beside it and does not end it. */
const BESIDE_SLOW_TRY_MS = 5000;

export interface Tries {
  /** Starts a try if one is due, or gives up if the deadline has passed. */
  advance(): void;
  hasten(): void;
  /** Breaks off whatever is under way, so that no token renewal sends it again afterwards. */
  abort(): void;
}

function afterFailure(error: unknown, now: number): Progress {
  if (isApiError(error, 429) && error.problem.alertId) {
    const { alertId, retryAfter = 0 } = error.problem;
    return { phase: "too_soon", firstAlertId: alertId, waitUntil: now + retryAfter * 1000 };
  }
  return isFinalError(error)
    ? { phase: "refused", reason: error.message }
    : { phase: "sending", struggling: true };
}

/** Tries to get the alert to the server, until the deadline and never after it. */
export function keepTrying(lane: Lane, onArrived: () => void): Tries {
  let underWay = new AbortController();
  let nextTryAt = 0;

  function abort(): void {
    underWay.abort();
    underWay = new AbortController();
    nextTryAt = 0;
  }

  async function tryOnce({ id, kind, groups, raisedAt }: Attempt): Promise<void> {
    const { signal } = underWay;
    const body = {
      ...asChange(lane, lane.state.getState().untold[id] ?? {}),
      id,
      kind,
      groupIds: groups?.map((group) => group.id) ?? [],
      allGroups: groups === null,
      raisedSecondsAgo: secondsSince(lane, raisedAt),
    };
    try {
      const { skippedGroupIds, ...alert } = await lane.api(alertApi.send, { body }, { signal });
      if (signal.aborted) return;
      abort();
      markArrived(lane, alert, skippedGroupIds);
      onArrived();
    } catch (error) {
      if (signal.aborted) return;
      const progress = afterFailure(error, lane.now());
      if (progress.phase === "sending") nextTryAt = Math.min(nextTryAt, lane.now() + AFTER_FAILURE_MS);
      else abort();
      setProgress(lane, id, progress);
    }
  }

  return {
    abort,
    hasten: () => void (nextTryAt = 0),
    advance() {
      const { attempt } = lane.state.getState();
      if (attempt?.progress.phase !== "sending") return;
      const now = lane.now();
      const elapsedMs = now - attempt.raisedAt;
      if (elapsedMs >= alertTiming.retryForMs) {
        abort();
        return setProgress(lane, attempt.id, { phase: "gave_up", checked: false });
      }
      // Stored on every look, so that a restart can tell when the clock has been set back.
      const struggling = attempt.progress.struggling || elapsedMs >= PATIENCE_MS;
      setProgress(lane, attempt.id, { phase: "sending", struggling });
      if (now < nextTryAt) return;
      nextTryAt = now + BESIDE_SLOW_TRY_MS;
      void tryOnce(attempt);
    },
  };
}
