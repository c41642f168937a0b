import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import type { LinkChannel } from "@watch/shared/contracts/reach";
import type { Runtime } from "./runtime";

/** Who sent a request or opened a socket. */
export interface Caller {
  userId: UserId;
  sessionId: SessionId;
}

/** What HTTP and sockets need from the features. */
export interface Authentication {
  /** Throws 401 unless the access token is valid and its session has not ended. */
  identify(runtime: Runtime, token: unknown, options?: { urgent?: boolean }): Promise<Caller>;
  /** For the token of an alert's link, which opens only that alert. Gives nothing for any other token. */
  identifyByLink(
    runtime: Runtime,
    token: string | undefined,
    alertId: string | undefined,
  ): Promise<LinkCaller | undefined>;
  /** Throws 401 if the session has ended since `identify`. */
  confirmSession(runtime: Runtime, caller: Caller): Promise<Caller>;
  /** For the health check: resolves if an urgent request could be authenticated now. */
  probe(runtime: Runtime): Promise<void>;
}

export interface LinkCaller {
  userId: UserId;
  /** What brought them the link. Missing for someone who is signed in. */
  channel?: LinkChannel;
}
