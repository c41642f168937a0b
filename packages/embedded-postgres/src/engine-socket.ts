import { Duplex } from "node:stream";
import type { Engine, EngineThread } from "./engine";

/** Stands in for `pg`'s network socket, and carries the wire protocol to the worker thread. */
export class EngineSocket extends Duplex {
  readonly #engine: Engine;
  #thread: EngineThread | null = null;

  constructor(engine: Engine) {
    super();
    this.#engine = engine;
  }

  connect(): void {
    this.#engine.running().then(
      (thread) => {
        this.#thread = thread;
        void thread.ended.then((cause) => this.destroy(cause ?? undefined));
        thread.send("new-session", () => this.emit("connect"));
      },
      (error: Error) => this.destroy(error),
    );
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  /** `pg` corks the messages of one query, so they cross to the thread together. */
  override _writev(chunks: { chunk: Buffer }[], done: () => void): void {
    // Copied out of Buffer's shared slab, all of which would otherwise be sent.
    const request = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    this.#thread?.send(request, (reply) => {
      if (!this.destroyed && reply.length > 0) this.push(reply);
    });
    done();
  }

  override _final(done: () => void): void {
    done();
    this.destroy();
  }
}
