import type { Acknowledgement } from "@watch/shared/contracts/live-events";
import { sizes } from "@watch/shared/rules/limits";
import { type DefaultEventsMap, Server } from "socket.io";
import { type Caller, identify } from "../auth/sessions";
import { Refusal, unavailable } from "../errors";
import type { Runtime } from "../runtime";

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;

/** An event that a client sends. Its result, or the reason for refusing it, is the acknowledgement. */
export interface SocketCommand {
  name: string;
  handle(runtime: Runtime, caller: Caller, input: unknown): Promise<object>;
}

export function createSocketServer(): SocketServer {
  return new Server({ serveClient: false, maxHttpBufferSize: sizes.socketMessageBytes });
}

export function acceptSockets(io: SocketServer, runtime: Runtime, commands: SocketCommand[]): void {
  function asRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    runtime.log.error({ err: error }, "socket event failed");
    return unavailable();
  }

  async function obey(
    command: SocketCommand,
    caller: Caller,
    input: unknown,
  ): Promise<Acknowledgement<object>> {
    try {
      return { ok: true, ...(await command.handle(runtime, caller, input)) };
    } catch (error) {
      const { status, problem } = asRefusal(error);
      return { ok: false, status, ...problem };
    }
  }

  io.use((socket, next) => {
    identify(runtime, socket.handshake.auth.token).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const { problem } = asRefusal(error);
        next(Object.assign(new Error(problem.message), { data: problem }));
      },
    );
  });

  io.on("connection", (socket) => {
    // The only room. Recipients come from the database on each send, so there is nobody to evict.
    void socket.join(socket.data.userId);
    for (const command of commands) {
      socket.on(command.name, (input: unknown, acknowledge: unknown) => {
        void obey(command, socket.data, input).then((result) => {
          if (typeof acknowledge === "function") acknowledge(result);
        });
      });
    }
  });
}
