import type { Mailbox } from "./mailbox";

/** The real server, with a real mail server beside it and a clock that can be moved ahead. */
export interface TestServer {
  url: string;
  mailbox: Mailbox;
  /** Waits for every job and chore that is due. */
  catchUp(): Promise<void>;
  /** Moves the server's clock ahead, then catches up. */
  skip(ms: number): Promise<void>;
  /** Stops the server, runs `whileDown`, and starts it again on the same port and data. */
  restart(whileDown?: () => unknown): Promise<void>;
  stop(): Promise<void>;
}

export interface TestServerOptions {
  /** Keeps the embedded database on disk, which is slower, so that it survives `restart`. */
  durable?: boolean;
  /** Settings, by the names that an operator uses. */
  env?: Record<string, string>;
}
