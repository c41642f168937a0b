export interface Clock {
  /** The phone's date and time, which the person or the network may change at any moment. */
  wallMs(): number;
  /** Cannot be changed, but stands still while the phone sleeps, and starts again with the phone or the browser's page. */
  uptimeMs(): number;
  /** Returns the function that stops it. */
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
 * Milliseconds since it was made, by whichever clock has run further. Giving up too early is
 * shown to the person, who can try again. An alert that leaves hours late cannot be taken back.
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
