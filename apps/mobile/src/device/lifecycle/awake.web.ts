/** A browser lets go of the screen whenever the page is hidden, and Safari holds it only after a tap. */
export function keepAwake(onChange: (held: boolean) => void = () => {}): () => void {
  const stopped = new AbortController();
  const { signal } = stopped;
  let lock: WakeLockSentinel | undefined;
  const isNeeded = (): boolean => !signal.aborted && lock?.released !== false;

  async function hold(): Promise<void> {
    if (!isNeeded()) return;
    try {
      const granted = await navigator.wakeLock.request("screen");
      if (!isNeeded()) return void granted.release();
      lock = granted;
      lock.addEventListener("release", () => onChange(false), { signal });
      onChange(true);
    } catch {
      if (isNeeded()) onChange(false);
    }
  }

  void hold();
  for (const event of ["visibilitychange", "click"]) {
    document.addEventListener(event, () => void hold(), { capture: true, signal });
  }
  return () => {
    stopped.abort();
    void lock?.release();
  };
}
