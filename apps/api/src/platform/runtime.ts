import type { Logger } from "pino";
import type { Database } from "./db/database";
import type { Settings } from "./settings";
import type { Mailer } from "./mail/mailer";
import type { Broadcaster } from "./broadcaster";
import type { TextGateway } from "./sms/gateway";
import type { Secrets } from "./secrets";

export interface Clock {
  now(): Date;
}

/**
 * What a feature needs from the features that import it. It adds its part to this interface in its
 * `hooks.ts`, and `feature-hooks.ts` supplies the functions.
 */
export interface Hooks {}

export interface OutboxControl {
  wake(lane: string): void;
  /** The lane is refused, stuck or cut off from the database. */
  isFailing(lane: string): boolean;
}

/** Everything that a service may use. It is passed in, so that several servers can run in one process. */
export interface Runtime extends Pick<Database, "db" | "urgentDb" | "diskWasFull"> {
  settings: Settings;
  /** The address in links, mails and QR codes, without a trailing slash. */
  publicUrl: string;
  clock: Clock;
  log: Logger;
  secrets: Secrets;
  mailer: Mailer;
  hooks: Hooks;
  broadcaster: Broadcaster;
  /** Unset while the operator has no text gateway. */
  texts: TextGateway | undefined;
  outbox: OutboxControl;
}

/** Makes one of something for each running server, on first use: a batch of queries, a worker thread. */
export function perRuntime<Part>(create: (runtime: Runtime) => Part): (runtime: Runtime) => Part {
  const parts = new WeakMap<Runtime, Part>();
  return (runtime) => {
    const part = parts.get(runtime) ?? create(runtime);
    parts.set(runtime, part);
    return part;
  };
}
