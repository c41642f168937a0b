import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import { type LiveEventName, type LiveEvents, liveEvents } from "@watch/shared/contracts/live-events";

export interface Broadcaster {
  /** Reaches each connected device of these people once. Whoever is away must fetch it later. */
  send<Name extends LiveEventName>(userIds: UserId[], name: Name, payload: LiveEvents[Name]): void;
  /** Closes the sockets of one session, or all of a person's. */
  disconnect(userId: UserId, sessionId?: SessionId): void;
}

/** Parsing drops whatever an event's contract does not name, so a stray column cannot leak. */
export function parsingPayloads(broadcaster: Broadcaster): Broadcaster {
  return {
    ...broadcaster,
    send: (userIds, name, payload) =>
      broadcaster.send(userIds, name, liveEvents[name].parse(payload) as typeof payload),
  };
}
