import { io, type Socket } from "socket.io-client";
import { eventually } from "./eventually";
import type { Reply } from "./http";

type Payload = Reply["body"];

export interface Listener {
  socket: Socket;
  /** Every event so far, in order. */
  events: { name: string; payload: Payload }[];
  received(name: string): Payload[];
  /** Waits for an event of this name that matches, whether it has come already or is still to come. */
  waitFor(name: string, matches?: (payload: Payload) => boolean): Promise<Payload>;
}

/** A connected socket that records what it gets. It does not reconnect, and ends with its server. */
export async function listen({
  serverUrl,
  accessToken,
}: {
  serverUrl: string;
  accessToken: string;
}): Promise<Listener> {
  const socket = io(serverUrl, {
    auth: { token: accessToken },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  const events: Listener["events"] = [];
  socket.onAny((name: string, payload: Payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
  const received = (name: string): Payload[] =>
    events.filter((event) => event.name === name).map(({ payload }) => payload);
  return {
    socket,
    events,
    received,
    waitFor: (name, matches = () => true) => eventually(() => received(name).find(matches)),
  };
}
