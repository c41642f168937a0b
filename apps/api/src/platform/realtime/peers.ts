import type { SessionId, UserId } from "@watch/shared/contracts/ids";
import { createAdapter } from "@socket.io/postgres-adapter";
import { withTimeout } from "es-toolkit";
import type pg from "pg";
import type { Logger } from "pino";
import type { Broadcaster, Presence } from "#platform/broadcaster";
import { OperatorError } from "#platform/operator-error";
import { deadlines, onMissedDeadline } from "#platform/db/deadlines";
import { APPLICATION_NAME, createPostgresPool, onWireMessage } from "#platform/db/pools";
import type { Secrets } from "#platform/secrets";
import { socketBroadcaster } from "./broadcaster";
import type { SocketServer } from "./sockets";

type Relayed =
  | { call: "send"; with: Parameters<Broadcaster["send"]> }
  | { call: "disconnect"; with: { userId: UserId; sessionId?: SessionId } }
  | { call: "wake" }
  | { call: "catchUp" };

const RELAY_EVENT = "relay";
const PRESENCE_EVENT = "presence";
const PRESENCE_WAIT_MS = 300;
const RECOVERY_DELAY_MS = 1000;
const LISTENER_CHECK_MS = 2000;

/** Each server's connections are named with a hash of its secrets, so a server with other secrets can tell. */
async function refuseOtherSecrets(pool: pg.Pool, signature: string): Promise<void> {
  const others = await pool.query(
    `select 1 from pg_stat_activity
     where datname = current_database() and application_name ^@ $1 and application_name <> $2`,
    [`${APPLICATION_NAME} `, signature],
  );
  if (!others.rowCount) return;
  throw new OperatorError(
    "Another server on this database has a different secrets.json, so each would refuse the other's sign-ins. Give all servers the same DATA_DIR, or the same secrets.json and a shared photos folder.",
  );
}

export interface Peers {
  broadcaster: Broadcaster;
  /** Call after closing Socket.IO. */
  close(): Promise<void>;
}

/**
 * Makes the servers that share a PostgreSQL act as one. Each serves its own sockets first, then
 * tells the others through the Socket.IO adapter, which silently loses events while it is cut off.
 */
export async function joinPeers(
  io: SocketServer,
  url: string,
  secrets: Secrets,
  log: Logger,
  onSilence: () => void,
): Promise<Peers> {
  const local = socketBroadcaster(io);
  const signature = `${APPLICATION_NAME} ${secrets.fingerprint("peer").slice(0, 12)}`;
  // One connection listens and one publishes, so no event waits behind a request.
  const pool = createPostgresPool(url, { max: 2, application_name: signature }, deadlines.urgentMs, log);
  // The listener is the first to notice, and the apps that then catch up need connections that work.
  onMissedDeadline(pool, onSilence);
  // As JSON text, because the adapter's packing of large events turns `undefined` into null.
  const relay = (message: Relayed): boolean => io.serverSideEmit(RELAY_EVENT, JSON.stringify(message));

  /** On reconnecting, an app is authenticated again and fetches what it missed. */
  function catchUp(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
    local.wakeServers();
  }

  let recovery: NodeJS.Timeout | undefined;
  function recoverFromLoss(error: unknown): void {
    if (recovery || pool.ending) return;
    log.warn({ err: error }, "an event between servers may be lost");
    const retry = (): void => {
      if (!pool.ending) recovery = setTimeout(attempt, RECOVERY_DELAY_MS);
    };
    const attempt = (): void => {
      pool.query("select 1").then(() => {
        recovery = undefined;
        catchUp();
        relay({ call: "catchUp" });
      }, retry);
    };
    retry();
  }

  let listener: pg.PoolClient | undefined;
  const listening = new Promise<void>((resolve) => {
    onWireMessage(pool, "commandComplete", ({ text }, client) => {
      if (text !== "LISTEN") return;
      // Cut off while reconnecting, the adapter reconnects twice, and would deliver everything twice.
      listener?.removeAllListeners("notification").removeAllListeners("end").release(true);
      listener = client;
      catchUp();
      resolve();
    });
  });
  await refuseOtherSecrets(pool, signature).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  io.adapter(createAdapter(pool, { errorHandler: recoverFromLoss }));
  await listening;
  // A connection that only listens would never notice that it has gone silent.
  let check: Promise<unknown> | undefined;
  const checks = setInterval(() => {
    check ??= listener
      ?.query("select pg_listening_channels()")
      .catch(() => {})
      .finally(() => (check = undefined));
  }, LISTENER_CHECK_MS);

  io.on(RELAY_EVENT, (text: string) => {
    const message = JSON.parse(text) as Relayed;
    if (message.call === "send") local.send(...message.with);
    else if (message.call === "disconnect") local.disconnect(message.with.userId, message.with.sessionId);
    else if (message.call === "wake") local.wakeServers();
    else catchUp();
  });

  io.on(PRESENCE_EVENT, (respond: (presence: Presence) => void) => void local.presence().then(respond));

  /** A server that does not respond counts as empty, so its people get a mail that they might not have needed. */
  async function presence(): Promise<Presence> {
    const askOthers = (): Promise<Presence[]> => io.serverSideEmitWithAck(PRESENCE_EVENT);
    const all = [await local.presence(), ...(await withTimeout(askOthers, PRESENCE_WAIT_MS).catch(() => []))];
    return {
      connected: all.flatMap(({ connected }) => connected),
      onNightWatch: all.flatMap(({ onNightWatch }) => onNightWatch),
    };
  }

  return {
    broadcaster: {
      ...local,
      presence,
      wakeServers: () => {
        local.wakeServers();
        relay({ call: "wake" });
      },
      send: (userIds, name, payload) => {
        local.send(userIds, name, payload);
        if (userIds.length > 0) relay({ call: "send", with: [userIds, name, payload] });
      },
      disconnect: (userId, sessionId) => {
        local.disconnect(userId, sessionId);
        relay({ call: "disconnect", with: { userId, sessionId } });
      },
    },
    close: async () => {
      clearInterval(checks);
      // Queues behind the events that are still waiting to be published.
      await pool.query("select 1").catch(() => {});
      clearTimeout(recovery);
      listener?.release(true);
      await pool.end();
    },
  };
}
