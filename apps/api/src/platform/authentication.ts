import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import type { Runtime } from "./runtime";

/** Who sent a request or opened a socket. */
export interface Caller {
  userId: UserId;
  sessionId: SessionId;
}

/** What HTTP and sockets need from the accounts feature. Both methods throw 401. */
export interface Authentication {
  /** Checks an access token, and that its session has not ended. */
  identify(runtime: Runtime, token: unknown, options?: { urgent?: boolean }): Promise<Caller>;
  /** Checks that the session has not ended since `identify`. */
  confirmSession(runtime: Runtime, caller: Caller): Promise<Caller>;
}
