/** A note is something optional that is left out, or that could not be judged. */
export interface Finding {
  level: "ok" | "note" | "fault";
  text: string;
  remedy?: string;
}

export const WAIT_MS = 10_000;
export const RUN_SETUP = "Run: sudo neighbourhood-watch setup";
export const READ_LOG = "This shows why: sudo journalctl -eu neighbourhood-watch";

export function ok(text: string): Finding {
  return { level: "ok", text };
}

export function note(text: string, remedy?: string): Finding {
  return { level: "note", text, remedy };
}

export function fault(text: string, remedy: string): Finding {
  return { level: "fault", text, remedy };
}

/** Gives nothing if there is no response in time. */
export function tryFetch(url: string): Promise<Response | undefined> {
  return fetch(url, { signal: AbortSignal.timeout(WAIT_MS) }).catch(() => undefined);
}
