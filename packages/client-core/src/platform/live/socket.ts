import { type Acknowledgement, type LiveEvents, liveEvents } from "@watch/shared/contracts/live-events";
import { tolerant } from "@watch/shared/contracts/tolerance";
import { currentLanguage } from "@watch/shared/i18n/translate";
import { io } from "socket.io-client";
import { createStore } from "zustand/vanilla";
import type { Tokens } from "#platform/http/authorised-api";
import { NetworkError } from "#platform/http/errors";
import type { LiveStatus, Realtime } from "./realtime";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const LONGEST_BACKOFF_MS = 5000;

export function openSocket(serverUrl: string, tokens: Tokens): Realtime {
  const status = createStore<LiveStatus>(() => "connecting");
  let offeredToken = "";
  let rejections = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ["websocket", "polling"],
    tryAllTransports: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
    auth: (offer) => {
      offeredToken = tokens.accessToken();
      offer({ token: offeredToken, language: currentLanguage() });
    },
  });

  function connect(): void {
    clearTimeout(retry);
    if (closed || socket.connected) return;
    // Socket.IO ignores connect() during its own backoff.
    if (status.getState() === "reconnecting") socket.disconnect();
    if (!socket.active) socket.connect();
  }

  function recover(): void {
    status.setState("reconnecting");
    // Socket.IO retries a broken connection by itself, but not one that the server refused or closed.
    if (closed || socket.active) return;
    const delayMs = Math.min(rejections++ * 1000, LONGEST_BACKOFF_MS);
    void tokens
      .renew(offeredToken)
      .catch(() => {})
      .then(() => {
        if (!closed) retry = setTimeout(connect, delayMs);
      });
  }

  socket.on("connect", () => {
    rejections = 0;
    status.setState("connected");
  });
  socket.on("connect_error", recover);
  socket.on("disconnect", recover);

  return {
    status,
    connect,
    on: (name, listener) => {
      // An event that this app cannot read is skipped, as its item would be in a list.
      const receive = (payload: unknown): void => {
        const parsed = tolerant(liveEvents[name]).safeParse(payload);
        if (parsed.success) listener(parsed.data as LiveEvents[typeof name]);
      };
      socket.on<string>(name, receive);
      return () => void socket.off<string>(name, receive);
    },
    send: async <Result>(name: string, payload: object): Promise<Acknowledgement<Result>> => {
      if (!socket.connected) throw new NetworkError();
      return socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(name, payload)
        .catch(() => {
          throw new NetworkError();
        });
    },
    signal: (name, value) => {
      if (socket.connected) socket.emit(name, value);
    },
    close: () => {
      closed = true;
      clearTimeout(retry);
      socket.disconnect();
    },
  };
}
