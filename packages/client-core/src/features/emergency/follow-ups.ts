import { alertApi } from "@watch/shared/contracts/alerts";
import { isFinalError } from "#platform/http/errors";
import { asChange, type Lane, markArrived, setProgress, settleUntold } from "./lane";
import type { Attempt, Details } from "./state";

const LONGEST_PAUSE_MS = 10_000;
const TIMEOUT_MS = 8000;

/** What is left to do after Send. None of it can raise an alert, so none of it has a deadline. */
interface FollowUp {
  key: string;
  ask(): Promise<unknown>;
  /** The server has answered, with yes or with a final no. */
  settle(): void;
}

function withdrawal(lane: Lane, id: string): FollowUp {
  return {
    key: `withdraw ${id}`,
    ask: () => lane.api(alertApi.withdraw, { params: { id } }, { timeoutMs: TIMEOUT_MS }),
    settle: () =>
      lane.change({ toWithdraw: lane.state.getState().toWithdraw.filter((other) => other !== id) }),
  };
}

/** A try may have arrived with its reply lost. Nobody cancelled it, so it is a live alert. */
function findingOut(lane: Lane, { id, groups }: Attempt): FollowUp {
  return {
    key: `find ${id}`,
    async ask() {
      const alert = await lane.api(alertApi.read, { params: { id } }, { timeoutMs: TIMEOUT_MS });
      const asked = groups?.map((group) => group.id) ?? [];
      markArrived(
        lane,
        alert,
        asked.filter((groupId) => !alert.groupIds.includes(groupId)),
      );
    },
    settle() {
      if (lane.state.getState().attempt?.progress.phase === "gave_up")
        setProgress(lane, id, { phase: "gave_up", checked: true });
    },
  };
}

function update(lane: Lane, id: string, details: Details): FollowUp {
  return {
    key: `update ${id}`,
    ask: () =>
      lane
        .api(alertApi.change, { params: { id }, body: asChange(lane, details) }, { timeoutMs: TIMEOUT_MS })
        .then(lane.remember),
    settle: () => settleUntold(lane, id, (name, value) => details[name] === value),
  };
}

export function dueFollowUps(lane: Lane): FollowUp[] {
  const { attempt, untold, toWithdraw } = lane.state.getState();
  const isUnchecked = attempt?.progress.phase === "gave_up" && !attempt.progress.checked;
  // They have pressed Send again since cancelling, so "a mistake" must not be the last that neighbours hear.
  const mayWithdraw = !attempt || attempt.progress.phase === "sent";
  return [
    ...(mayWithdraw ? toWithdraw : []).map((id) => withdrawal(lane, id)),
    ...(isUnchecked ? [findingOut(lane, attempt)] : []),
    ...Object.entries(untold)
      .filter(([id]) => id !== attempt?.id || attempt.progress.phase === "sent")
      .map(([id, details]) => update(lane, id, details)),
  ];
}

export interface FollowUps {
  advance(): void;
  hasten(): void;
}

/** Repeats each follow-up until the server answers it. `onSettled` hears when there may be more to do. */
export function keepFollowingUp(lane: Lane, onSettled: () => void): FollowUps {
  const underWay = new Set<string>();
  const paused = new Map<string, { until: number; forMs: number }>();

  async function run({ key, ask, settle }: FollowUp): Promise<void> {
    underWay.add(key);
    const answered = await ask().then(() => true, isFinalError);
    underWay.delete(key);
    if (answered) {
      paused.delete(key);
      settle();
      onSettled();
    } else {
      const forMs = Math.min((paused.get(key)?.forMs ?? 500) * 2, LONGEST_PAUSE_MS);
      paused.set(key, { until: lane.now() + forMs, forMs });
    }
  }

  return {
    hasten: () => paused.clear(),
    advance() {
      for (const followUp of dueFollowUps(lane)) {
        const isPaused = lane.now() < (paused.get(followUp.key)?.until ?? 0);
        if (!isPaused && !underWay.has(followUp.key)) void run(followUp);
      }
    },
  };
}
