import type { LiveEventName, LiveEvents } from "@watch/shared/contracts/live-events";
import { createStore } from "zustand/vanilla";
import { NetworkError } from "#platform/http/errors";
import type { LiveStatus, Realtime } from "./realtime";

export interface InProcessRealtime extends Realtime {
  emit<Name extends LiveEventName>(name: Name, payload: LiveEvents[Name]): void;
}

/** A stand-in for the socket with the same events, for tests that must choose the order in which they arrive. */
export function inProcessRealtime(): InProcessRealtime {
  const status = createStore<LiveStatus>(() => "connecting");
  const listeners = new Set<{ name: LiveEventName; listener: (payload: never) => void }>();
  return {
    status,
    connect: () => status.setState("connected"),
    close: () => listeners.clear(),
    send: () => Promise.reject(new NetworkError()),
    signal: () => {},
    on: (name, listener) => {
      const entry = { name, listener };
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
    emit: (name, payload) => {
      for (const entry of listeners) if (entry.name === name) entry.listener(payload as never);
    },
  };
}
