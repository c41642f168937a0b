import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A loopback proxy in front of a test's PostgreSQL, whose connections can go silent without closing. */
export interface SilentProxy {
  /** The database's address, by way of the proxy. */
  url: string;
  /** The connections that are open now forward nothing more, not even a close. New ones work. */
  silenceOpen(): void;
  /** Like `silenceOpen`, when a statement with this text is next sent. That statement is lost. */
  silenceOpenAt(text: string): void;
  /** While this is on, new connections are silent from the start. */
  silenceNew(on: boolean): void;
  /** Whether the text given to `silenceOpenAt` has yet to be sent. */
  isWaiting(): boolean;
  close(): void;
}

export async function openSilentProxy(databaseUrl: string): Promise<SilentProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const forwarding = new Set<Socket>();
  let isNewSilent = false;
  let trigger: string | undefined;

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    if (!isNewSilent) forwarding.add(from);
    from.setNoDelay().on("error", () => {});
    from.on("data", (data) => {
      if (trigger && data.includes(trigger)) {
        trigger = undefined;
        forwarding.clear();
      }
      if (forwarding.has(from)) to.write(data);
    });
    for (const event of ["end", "close"]) from.on(event, () => forwarding.has(from) && to.end());
  }

  const server = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect({ host: target.hostname, port: Number(target.port), allowHalfOpen: true });
    forward(client, database);
    forward(database, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: Object.assign(new URL(target), { port: (server.address() as AddressInfo).port }).href,
    silenceOpen: () => forwarding.clear(),
    silenceOpenAt: (text) => void (trigger = text),
    silenceNew: (on) => void (isNewSilent = on),
    isWaiting: () => trigger !== undefined,
    close: () => {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
