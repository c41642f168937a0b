import pg from "pg";

/** How long PostgreSQL may take over one statement, or over opening a connection. */
export const deadlines = {
  /** Short enough that an alert can start again twice within 15 seconds. */
  urgentMs: 4000,
  ordinaryMs: 10_000,
  /** A new connection would wait behind the same statement, so ending one early gains nothing. */
  embeddedMs: 60_000,
  /** For migrations, backups and restores. */
  longWorkMs: 30 * 60_000,
};

export class DeadlineMissed extends Error {
  constructor() {
    super("PostgreSQL did not respond in time");
  }
}

export function missedDeadline(error: unknown): boolean {
  return error instanceof DeadlineMissed || (error instanceof Error && missedDeadline(error.cause));
}

/**
 * A connection that ends itself when PostgreSQL keeps it waiting, and then emits `DeadlineMissed`.
 * pg's own `query_timeout` only fails the query, and the pool lends the dead connection again.
 */
export class DeadlineClient extends pg.Client {
  deadlineMs: number;
  #timer: NodeJS.Timeout | undefined;
  #ended = false;

  constructor(config: pg.ClientConfig | undefined, deadlineMs: number) {
    super(config);
    this.deadlineMs = deadlineMs;
    this.#startTimer();
    // The first one ends the handshake. Each later one ends a statement, and the next may be queued.
    this.connection.once("readyForQuery", () => this.#stopTimer());
    this.connection.on("readyForQuery", () => this.#timer?.refresh());
    this.on("drain", () => this.#stopTimer());
    this.on("end", () => {
      this.#ended = true;
      this.#stopTimer();
    });
  }

  override query(...args: unknown[]): never {
    this.#startTimer();
    return Reflect.apply(super.query, this, args) as never;
  }

  /** The pool waits for a connection to close before it serves the next caller. */
  override end(...args: unknown[]): never {
    this.#startTimer();
    return Reflect.apply(super.end, this, args) as never;
  }

  abort(): void {
    this.connection.stream.destroy(new DeadlineMissed());
  }

  #startTimer(): void {
    if (!this.#ended) this.#timer ??= setTimeout(() => this.abort(), this.deadlineMs).unref();
  }

  #stopTimer(): void {
    clearTimeout(this.#timer);
    this.#timer = undefined;
  }
}

/**
 * What silenced one connection, such as a proxy that stopped forwarding, has usually silenced them all.
 * Dropping the idle ones too lets the next try start on a new connection. Returns the function that does so.
 */
export function dropIdleConnectionsAfterMiss(pools: pg.Pool[]): () => void {
  const idle = new Set<pg.ClientBase>();
  const dropIdle = (): void => {
    for (const client of idle) if (client instanceof DeadlineClient) client.abort();
    idle.clear();
  };
  for (const pool of pools) {
    pool.on("release", (_error, client) => idle.add(client));
    pool.on("acquire", (client) => idle.delete(client));
    pool.on("remove", (client) => idle.delete(client));
    onMissedDeadline(pool, dropIdle);
  }
  return dropIdle;
}

export function onMissedDeadline(pool: pg.Pool, listener: () => void): void {
  pool.on("connect", (client) => {
    client.prependListener("error", (error) => missedDeadline(error) && listener());
  });
}

/** For a query outside a transaction that is safe to run twice. */
export async function retryAfterMissedDeadline<Result>(query: () => PromiseLike<Result>): Promise<Result> {
  try {
    return await query();
  } catch (error) {
    if (!missedDeadline(error)) throw error;
    return query();
  }
}

/** Lends a connection whose statements may take long, and closes it afterwards. */
export async function withLongDeadline<Result>(
  pool: pg.Pool,
  task: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    // The embedded database has neither limit.
    await client.query(
      `select set_config(name, $1, false) from pg_settings
       where name in ('statement_timeout', 'idle_in_transaction_session_timeout') and setting <> '0'`,
      [String(deadlines.longWorkMs)],
    );
    if (client instanceof DeadlineClient) client.deadlineMs = deadlines.longWorkMs;
    return await task(client);
  } finally {
    client.release(true);
  }
}
