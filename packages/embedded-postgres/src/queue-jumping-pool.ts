import pg from "pg";

type ConnectCallback = Parameters<pg.Pool["connect"]>[0];

/** Lends the connections of another pool, ahead of those who wait there. Its own callers keep their order. */
export class QueueJumpingPool extends pg.Pool {
  readonly #shared: pg.Pool;
  readonly #jumpers = new WeakSet<object>();

  constructor(shared: pg.Pool) {
    super();
    this.#shared = shared;
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    // pg has no public way to order its queue, which is why its version is pinned.
    const queue = (this.#shared as unknown as { _pendingQueue: object[] })._pendingQueue;
    const ahead = queue.length;
    const connection = callback ? this.#shared.connect(callback) : this.#shared.connect();
    for (const waiter of queue.splice(ahead)) {
      queue.splice(queue.findLastIndex((other) => this.#jumpers.has(other)) + 1, 0, waiter);
      this.#jumpers.add(waiter);
    }
    return connection;
  }
}
