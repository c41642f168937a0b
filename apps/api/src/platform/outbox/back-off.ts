import type { Clock } from "#platform/runtime";

const LONGEST_PAUSE_MS = 10_000;
/** A server with a rate limit takes a few and refuses again, so one success is not enough. */
const SENDS_TO_RECOVER = 10;

/** A lane's state after the mail server or gateway has refused as a whole. */
export interface BackOff {
  refused(): void;
  sent(): void;
  /** Nothing was left to send. */
  emptied(): void;
  isPaused(): boolean;
  /** Jobs go one at a time, strictly by rank. */
  isCautious(): boolean;
  /** Nothing has got through since the last refusal. */
  isDown(): boolean;
}

export function createBackOff(clock: Clock): BackOff {
  let refusals = 0;
  let pausedAt = 0;
  let sendsNeeded = 0;

  function isPaused(): boolean {
    const waitedMs = clock.now().getTime() - pausedAt;
    return refusals > 0 && waitedMs >= 0 && waitedMs < Math.min(500 * 2 ** refusals, LONGEST_PAUSE_MS);
  }

  return {
    isPaused,
    isCautious: () => sendsNeeded > 0,
    isDown: () => refusals > 0,
    refused() {
      // Jobs that were under way together count as one refusal.
      if (!isPaused()) [refusals, pausedAt] = [refusals + 1, clock.now().getTime()];
      sendsNeeded = SENDS_TO_RECOVER;
    },
    sent() {
      if (isPaused()) return;
      refusals = 0;
      sendsNeeded = Math.max(0, sendsNeeded - 1);
    },
    emptied() {
      if (refusals === 0) sendsNeeded = 0;
    },
  };
}
