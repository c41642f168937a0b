import { language } from "@watch/shared/contracts/fields";
import { type Acknowledgement, nightWatchEvent } from "@watch/shared/contracts/live-events";
import { sizes } from "@watch/shared/limits";
import { type DefaultEventsMap, Server } from "socket.io";
import type { Authentication, Caller } from "#platform/authentication";
import { HttpError, unavailable } from "#platform/errors";
import { inLanguage } from "#platform/language";
import type { Runtime } from "#platform/runtime";

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  Caller & { onNightWatch?: boolean }
>;

/** An event that a client sends. Its result, or its error, is the acknowledgement. */
export interface SocketCommand {
  name: string;
  handle(runtime: Runtime, caller: Caller, input: unknown): Promise<object>;
}

export function createSocketServer(): SocketServer {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: sizes.socketMessageBytes,
    // ntfy has WebSockets of its own, and refuses whatever is neither its nor ours.
    destroyUpgrade: false,
  });
}

export function acceptSockets(
  io: SocketServer,
  runtime: Runtime,
  authentication: Authentication,
  commands: SocketCommand[],
): void {
  function asHttpError(error: unknown): HttpError {
    if (error instanceof HttpError) return error;
    runtime.log.error({ err: error }, "socket event failed");
    return unavailable();
  }

  async function runCommand(
    command: SocketCommand,
    caller: Caller,
    input: unknown,
  ): Promise<Acknowledgement<object>> {
    try {
      return { ok: true, ...(await command.handle(runtime, caller, input)) };
    } catch (error) {
      const { status, problem } = asHttpError(error);
      return { ok: false, status, ...problem };
    }
  }

  function isStillSignedIn(caller: Caller): Promise<boolean> {
    return authentication.confirmSession(runtime, caller).then(Boolean, () => false);
  }

  io.use((socket, next) => {
    authentication.identify(runtime, socket.handshake.auth.token).then(
      (caller) => {
        socket.data = { ...caller };
        next();
      },
      (error: unknown) => {
        const { problem } = asHttpError(error);
        next(Object.assign(new Error(problem.message), { data: problem }));
      },
    );
  });

  io.on("connection", (socket) => {
    // A socket joins only its user's room. Each send reads its recipients from the database, so leaving a group needs no change here.
    void socket.join(socket.data.userId);
    // Checks again, because a sign-out between the handshake and the join would have missed this socket.
    let queue = isStillSignedIn(socket.data).then((isSignedIn) => {
      if (!isSignedIn) socket.disconnect(true);
    });

    // Kept on the socket, so that a device stops counting as soon as it loses its connection.
    socket.on(nightWatchEvent, (isOn: unknown) => (socket.data.onNightWatch = isOn === true));

    for (const command of commands) {
      socket.on(command.name, (input: unknown, acknowledge: unknown) => {
        // One at a time, so that messages keep their order and a socket uses at most one database connection.
        queue = queue.then(async () => {
          if (socket.disconnected && !(await isStillSignedIn(socket.data))) return;
          const result = await inLanguage(
            language.safeParse(socket.handshake.auth.language).data ?? null,
            () => runCommand(command, socket.data, input),
          );
          if (typeof acknowledge === "function") acknowledge(result);
        });
      });
    }
  });
}
