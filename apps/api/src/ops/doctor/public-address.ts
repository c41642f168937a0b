import { once } from "node:events";
import { isIP } from "node:net";
import { connect } from "node:tls";
import { serverFacts } from "@watch/shared/contracts/server";
import { hoursToMilliseconds } from "date-fns";
import { fault, type Finding, ok, RUN_SETUP, tryFetch, WAIT_MS } from "./finding";

const CERTIFICATE_REMEDY =
  "Check that the name points to this server, and that ports 80 and 443 are open. Then read: sudo journalctl -eu caddy";

export async function checkName(
  { hostname }: URL,
  addressesOf: (name: string) => Promise<string[]>,
): Promise<Finding> {
  const addresses = await addressesOf(hostname).catch(() => []);
  if (addresses.length > 0) return ok(`${hostname} points to ${addresses.join(" and ")}.`);
  return fault(
    `${hostname} is not found.`,
    "Where you manage the domain, add an A record with this server's IP address. It can take an hour to show.",
  );
}

export async function checkCertificate({ protocol, hostname, port }: URL): Promise<Finding> {
  if (protocol !== "https:") return fault("PUBLIC_URL is plain HTTP, which phones refuse.", RUN_SETUP);
  const socket = connect({
    host: hostname,
    port: Number(port || 443),
    servername: isIP(hostname) ? undefined : hostname,
  });
  try {
    await once(socket, "secureConnect", { signal: AbortSignal.timeout(WAIT_MS) });
    const certificate = socket.getPeerCertificate();
    const [from, to] = [Date.parse(certificate.valid_from), Date.parse(certificate.valid_to)];
    const end = new Date(to).toUTCString();
    // Certificates are renewed with a third of their life left.
    const isOverdue = to - Date.now() < Math.min((to - from) / 6, hoursToMilliseconds(14 * 24));
    return isOverdue
      ? fault(`It has not been renewed, and ends on ${end}.`, CERTIFICATE_REMEDY)
      : ok(`It is trusted, and lasts until ${end}.`);
  } catch (error) {
    return fault(`No trusted connection could be made: ${(error as Error).message}`, CERTIFICATE_REMEDY);
  } finally {
    socket.destroy();
  }
}

export async function checkProxy({ origin }: URL, trustProxy: boolean): Promise<Finding> {
  const response = await tryFetch(`${origin}/about`);
  const { data } = serverFacts.safeParse(await response?.json().catch(() => undefined));
  if (data?.publicUrl !== origin) {
    return fault(
      `${origin} does not lead to this server.`,
      "Restart both: sudo systemctl restart neighbourhood-watch caddy",
    );
  }
  if (!trustProxy)
    return fault(
      "All visitors count as one, so they share one limit on signing in.",
      "Set TRUST_PROXY=on, and restart the server.",
    );
  return ok(`${origin} leads to the server.`);
}

export async function checkWebSockets({ host }: URL): Promise<Finding> {
  const socket = new WebSocket(`wss://${host}/socket.io/?EIO=4&transport=websocket`);
  const isGreeted = await new Promise<boolean>((resolve) => {
    socket.onmessage = () => resolve(true);
    socket.onclose = () => resolve(false);
    setTimeout(resolve, WAIT_MS, false).unref();
  });
  socket.close();
  if (isGreeted) return ok("They pass through the proxy.");
  return fault(
    "They do not pass through the proxy, so alerts reach open apps late.",
    "Make the proxy pass on the Upgrade and Connection headers.",
  );
}
