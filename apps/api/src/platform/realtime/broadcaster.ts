import type { Broadcaster } from "#platform/broadcaster";
import type { SocketServer } from "./sockets";

export function socketBroadcaster(io: SocketServer): Broadcaster {
  const wakeListeners: (() => void)[] = [];
  return {
    presence: () => {
      const sockets = [...io.sockets.sockets.values()].map(({ data }) => data);
      return Promise.resolve({
        connected: sockets.map(({ userId }) => userId),
        onNightWatch: sockets.filter(({ onNightWatch }) => onNightWatch).map(({ userId }) => userId),
      });
    },
    wakeServers: () => wakeListeners.forEach((listener) => listener()),
    onWake: (listener) => void wakeListeners.push(listener),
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
