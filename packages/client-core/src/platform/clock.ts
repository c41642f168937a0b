export interface Clock {
  /** The phone's date and time, which the person or the network may change at any moment. */
  wallMs(): number;
  /** Cannot be changed, but pauses while the phone sleeps, and restarts with the phone or the browser's page. */
  uptimeMs(): number;
  /** Returns the function that stops the timer. */
  everySecond(listener: () => void): () => void;
}

export const phoneClock: Clock = {
  wallMs: () => Date.now(),
  uptimeMs: () => performance.now(),
  everySecond: (listener) => {
    const timer = setInterval(listener, 1000);
    return () => clearInterval(timer);
  },
};

/**
 * Returns a count of milliseconds that never goes back. It follows whichever of the date and the uptime has
 * advanced more, because a deadline that comes early is safer than one that comes hours late.
 */
export function steadyTime(clock: Clock): () => number {
  let last = { wallMs: clock.wallMs(), uptimeMs: clock.uptimeMs() };
  let steadyMs = 0;
  return () => {
    const now = { wallMs: clock.wallMs(), uptimeMs: clock.uptimeMs() };
    steadyMs += Math.max(now.wallMs - last.wallMs, Math.floor(now.uptimeMs) - Math.floor(last.uptimeMs));
    last = now;
    return steadyMs;
  };
}

/** Returns a switch for a timer that calls `listener` every second while it is on. */
export function ticker(clock: Clock, listener: () => void): (on: boolean) => void {
  let stop: (() => void) | undefined;
  return (on) => {
    if (on) {
      stop ??= clock.everySecond(listener);
    } else {
      stop?.();
      stop = undefined;
    }
  };
}
