import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import type { LiveEventName, LiveEvents } from "@watch/shared/contracts/live-events";
import type { SocketServer } from "./sockets";

export interface Broadcaster {
  /** Reaches each connected device of these people once. Whoever is away must fetch it later. */
  send<Name extends LiveEventName>(userIds: UserId[], name: Name, payload: LiveEvents[Name]): void;
  /** Closes the sockets of one session, or all of a person's. */
  disconnect(userId: UserId, sessionId?: SessionId): void;
}

export function socketBroadcaster(io: SocketServer): Broadcaster {
  return {
    send: (userIds, name: string, payload) => {
      // To Socket.IO, no rooms means everybody.
      if (userIds.length > 0) io.local.to(userIds).emit(name, payload);
    },
    disconnect: (userId, sessionId) => {
      for (const socketId of io.sockets.adapter.rooms.get(userId) ?? []) {
        const socket = io.sockets.sockets.get(socketId);
        if (sessionId === undefined || socket?.data.sessionId === sessionId) socket?.disconnect(true);
      }
    },
  };
}
