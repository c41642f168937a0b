import type { StoreApi } from "zustand/vanilla";
import { type Clock, steadyTime, ticker } from "#platform/clock";
import { type ApiError, isFinalError } from "#platform/http/errors";

const FIRST_PAUSE_MS = 500;

/** One write that the server has not confirmed. It may be sent more than once, which must be harmless. */
export interface PendingWrite {
  /** Only the first pending write of a subject is sent, so writes with the same subject keep their order. */
  subject: string;
  /** Sends it, and takes it out of the store once the server has confirmed it. */
  send(): Promise<void>;
  /** The server has turned it down for good. Afterwards it must no longer be pending. */
  onRejected(error: ApiError): Promise<void> | void;
  /** This request failed, and another will follow. */
  onFailed?(error: unknown): Promise<void> | void;
}

interface LaneOptions<State> {
  /** Kept on the phone, so that what is pending outlasts a restart. */
  store: StoreApi<State>;
  /** The writes that may be sent now. Those with different subjects go side by side. */
  pending: (state: State) => PendingWrite[];
  longestPauseMs: number;
  clock: Clock;
}

/** A set of writes with its own store and retries. No lane waits for another. */
export interface Lane {
  /** Skips the pauses, for when the connection may be back. */
  retryNow(): void;
  stop(): void;
}

/** Sends each write that is pending in a store, with growing pauses, until the server confirms or rejects it. */
export function sendUntilConfirmed<State>({
  store,
  pending,
  longestPauseMs,
  clock,
}: LaneOptions<State>): Lane {
  const now = steadyTime(clock);
  const setTicking = ticker(clock, sendDue);
  const inFlight = new Set<string>();
  const pauses = new Map<string, { lengthMs: number; until: number }>();
  let stopped = false;

  async function sendOrReject(write: PendingWrite): Promise<void> {
    try {
      await write.send();
    } catch (error) {
      // A 401 is about the session, and says nothing about this write.
      if (!isFinalError(error) || error.status === 401) throw error;
      await write.onRejected(error);
    }
  }

  async function send(write: PendingWrite): Promise<void> {
    const { subject } = write;
    inFlight.add(subject);
    try {
      await sendOrReject(write);
      pauses.delete(subject);
    } catch (error) {
      await write.onFailed?.(error);
      const previous = pauses.get(subject);
      const lengthMs = previous ? Math.min(previous.lengthMs * 2, longestPauseMs) : FIRST_PAUSE_MS;
      pauses.set(subject, { lengthMs, until: now() + lengthMs });
    }
    inFlight.delete(subject);
    sendDue();
  }

  function sendDue(): void {
    const writes = stopped ? [] : pending(store.getState());
    setTicking(writes.length > 0);
    for (const write of writes) {
      const isPaused = now() < (pauses.get(write.subject)?.until ?? 0);
      if (!isPaused && !inFlight.has(write.subject)) void send(write);
    }
  }

  store.subscribe(sendDue);
  sendDue();
  return {
    retryNow() {
      pauses.clear();
      sendDue();
    },
    stop() {
      stopped = true;
      setTicking(false);
    },
  };
}
