import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

export interface Gateway extends Disposable {
  url: string;
  /** While true, requests are taken and never answered, as on one bar of signal. */
  stalled: boolean;
  /** Changes the text of the file at a path on its way to the browser. */
  edits: Record<string, (text: string) => string>;
}

/** Stands between a browser and the server. Unlike `page.route`, it also sees what a service worker asks for. */
export async function gatewayTo(server: { url: string }): Promise<Gateway> {
  async function pass(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { url = "", method, headers } = request;
    const answer = await fetch(server.url + url, {
      method,
      body: method === "GET" ? undefined : await buffer(request),
      headers: { ...(headers as Record<string, string>), "accept-encoding": "identity" },
    });
    const edit = gateway.edits[url];
    const bytes = edit ? edit(await answer.text()) : Buffer.from(await answer.arrayBuffer());
    response.setHeaders(answer.headers).removeHeader("content-length");
    response.writeHead(answer.status).end(bytes);
  }

  const listener = createServer((request, response) => {
    // A WebSocket cannot pass, so the app falls back on polling.
    if (!gateway.stalled) pass(request, response).catch(() => response.destroy());
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");

  const gateway: Gateway = {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stalled: false,
    edits: {},
    [Symbol.dispose]: () => listener.close().closeAllConnections(),
  };
  return gateway;
}
