import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import { type LiveEventName, type LiveEvents, liveEvents } from "@watch/shared/contracts/live-events";

/** Who has the app connected, on any server. */
export interface Presence {
  connected: UserId[];
  /** Those among them with a device on Night watch. */
  onNightWatch: UserId[];
}

export interface Broadcaster {
  presence(): Promise<Presence>;
  /** Reaches each connected device of these people once. Whoever is away must fetch it later. */
  send<Name extends LiveEventName>(userIds: UserId[], name: Name, payload: LiveEvents[Name]): void;
  /** Closes the sockets of one session, or all of a person's. */
  disconnect(userId: UserId, sessionId?: SessionId): void;
  /** Tells every server that shares the database, this one too, that there is something new to read in it. */
  wakeServers(): void;
  /** Also called after this server was cut off from the others, and may have missed a call. */
  onWake(listener: () => void): void;
}

/** Parsing drops whatever an event's contract does not name, so a stray column cannot leak. */
export function parsingPayloads(broadcaster: Broadcaster): Broadcaster {
  return {
    ...broadcaster,
    send: (userIds, name, payload) =>
      broadcaster.send(userIds, name, liveEvents[name].parse(payload) as typeof payload),
  };
}
