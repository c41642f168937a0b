import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { request } from "@watch/test-utils/http";
import { Server } from "socket.io";

/**
 * Stands in for a later release. Requests go to the real server, and `change` rewrites each object in its
 * responses. Sockets get only what the test emits.
 */
export async function newerServer(realUrl: string, change) {
  const revive = (_, value) => (value?.constructor === Object ? change(value) : value);
  const http = createServer(async (incoming, outgoing) => {
    const sent = await buffer(incoming);
    const { status, headers, body } = await request(
      realUrl + incoming.url,
      incoming.method,
      sent.length > 0 ? JSON.parse(sent) : undefined,
      { authorization: incoming.headers.authorization ?? "" },
    );
    outgoing.writeHead(status, { "content-type": "application/json", "server-time": headers["server-time"] });
    outgoing.end(status === 204 ? undefined : JSON.stringify(body, revive));
  });
  const io = new Server(http);
  await once(http.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${http.address().port}`,
    emit: (name, payload) => io.emit(name, JSON.parse(JSON.stringify(payload, revive))),
    stop: () => {
      void io.close();
      http.closeAllConnections();
    },
  };
}
