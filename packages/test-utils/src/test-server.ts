import type { GroupId } from "@watch/shared/contracts/ids";
import type { Mailbox } from "./mailbox";

/** The real server, with a real mail server beside it and a clock that can be moved ahead. */
export interface TestServer {
  url: string;
  mailbox: Mailbox;
  /** Waits for every job and chore that is due. */
  catchUp(): Promise<void>;
  /** Moves the server's clock ahead, then catches up. */
  skip(ms: number): Promise<void>;
  stop(): Promise<void>;
}

export interface TestServerOptions {
  /** Settings, by the names that an operator uses. */
  env?: Record<string, string>;
}

/** For each running test server's address, what `approve-group` does. */
export const groupApprovers: Map<string, (groupId: GroupId) => Promise<unknown>> = new Map();
