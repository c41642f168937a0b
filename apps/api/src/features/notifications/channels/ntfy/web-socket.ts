import { type IncomingMessage, type Server, STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";
import { WebSocketServer } from "ws";
import { HttpError, missing } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { authoriseTopics, subscribe } from "./subscribe";
import { topicPrefix } from "./topics";

const path = new RegExp(`^/(${topicPrefix}[^/]+)/ws$`);

/** `/TOPIC/ws`: the same stream as `/TOPIC/json`. Any other upgrade that is not Socket.IO's is refused. */
export function acceptNtfySockets(http: Server, runtime: Runtime): void {
  // Clients have nothing to say.
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 1024 });

  async function accept(request: IncomingMessage, connection: Duplex, head: Buffer): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? "", runtime.publicUrl);
    const asked = path.exec(decodeURIComponent(pathname))?.[1];
    if (!asked) throw missing();
    const topics = await authoriseTopics(runtime, asked);
    sockets.handleUpgrade(request, connection, head, (socket) => {
      const stop = subscribe(runtime, topics, searchParams.get("since") ?? undefined, {
        write: (json) => socket.send(json),
        cutOff: () => socket.terminate(),
      });
      socket.on("close", stop).on("error", stop);
    });
  }

  http.on("upgrade", (request, connection, head) => {
    if (request.url?.startsWith("/socket.io/")) return;
    connection.on("error", () => connection.destroy());
    accept(request, connection, head).catch((error: unknown) => {
      const status = error instanceof HttpError ? error.status : 503;
      // A status line is not translated.
      connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`);
    });
  });
}
