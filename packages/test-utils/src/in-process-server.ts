import { approveGroup } from "@watch/api/features/invitations/approval";
import { UNDECLARED_STATUS } from "@watch/api/platform/http/declared-errors";
import { readSettings } from "@watch/api/platform/settings";
import { createLog } from "@watch/api/platform/log";
import type { Runtime } from "@watch/api/platform/runtime";
import { type RunningServer, startServer } from "@watch/api/server";
import { placeEmptyDatabase } from "./empty-database";
import { openMailbox } from "./mailbox";
import { borrowDatabase } from "./memory-database";
import { makeScratch } from "./scratch";
import { groupApprovers, type TestServer, type TestServerOptions } from "./test-server";

export interface InProcessServer extends TestServer {
  /** For seeding in bulk and for looking at what is stored. Behaviour is tested through HTTP and sockets. */
  readonly runtime: Runtime;
  logLines: string[];
  /** Stops the server, runs `whileDown`, and starts it again on the same port and data. */
  restart(whileDown?: () => unknown): Promise<void>;
}

interface InProcessOptions extends TestServerOptions {
  /** Keeps the embedded database on disk, which is slower, so that it survives `restart`. */
  durable?: boolean;
}

/** For tests that run under Bun. */
export async function startTestServer({ durable, env }: InProcessOptions = {}): Promise<InProcessServer> {
  const [mailbox, scratch] = await Promise.all([openMailbox(), makeScratch()]);
  const settings = readSettings({
    PORT: "0",
    DATA_DIR: scratch.dataDir,
    DATABASE_URL: scratch.databaseUrl,
    SMTP_URL: mailbox.url,
    ...env,
  });
  if (settings.database.kind === "embedded") {
    if (durable) await placeEmptyDatabase(settings.dataDir);
    else settings.database = { kind: "memory" };
  }

  let skippedMs = 0;
  const logLines: string[] = [];
  const parts = {
    clock: { now: () => new Date(Date.now() + skippedMs) },
    log: createLog({
      write: (line) => {
        logLines.push(line);
        if (line.includes('"level":50')) process.stderr.write(line);
      },
    }),
  };
  async function start(port: number): Promise<RunningServer> {
    const database = settings.database.kind === "memory" ? await borrowDatabase() : undefined;
    return startServer({ ...settings, port }, { ...parts, database });
  }
  let running = await start(settings.port);
  const port = Number(new URL(running.url).port);
  groupApprovers.set(running.url, (groupId) => approveGroup(running.runtime, groupId));

  return {
    url: running.url,
    mailbox,
    logLines,
    get runtime() {
      return running.runtime;
    },
    catchUp: () => running.catchUp(),
    skip: (ms) => {
      skippedMs += ms;
      return running.catchUp();
    },
    restart: async (whileDown) => {
      await running.stop();
      await whileDown?.();
      running = await start(port);
    },
    stop: async () => {
      groupApprovers.delete(running.url);
      await running.stop();
      await Promise.all([mailbox.close(), scratch.remove()]);
      const undeclared = logLines.filter((line) => line.includes(UNDECLARED_STATUS));
      if (undeclared.length > 0) throw new Error(`Add to the endpoint's \`errors\`:\n${undeclared.join("")}`);
    },
  };
}
