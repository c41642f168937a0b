import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import type { LiveEventName, LiveEvents } from "@watch/shared/contracts/live-events";

export interface Broadcaster {
  /** Reaches each connected device of these people once. Whoever is away must fetch it later. */
  send<Name extends LiveEventName>(userIds: UserId[], name: Name, payload: LiveEvents[Name]): void;
  /** Closes the sockets of one session, or all of a person's. */
  disconnect(userId: UserId, sessionId?: SessionId): void;
}
