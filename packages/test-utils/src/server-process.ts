import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { inherited } from "./inherited";
import { openMailbox } from "./mailbox";
import { makeScratch } from "./scratch";
import type { TestServer, TestServerOptions } from "./test-server";

// Asked of npm, because Jest loads this file as CommonJS and Playwright as a module.
function repositoryRoot(): string {
  return process.env.npm_config_local_prefix ?? execFileSync("npm", ["prefix"], { encoding: "utf8" }).trim();
}

function reply(child: ChildProcess): Promise<{ url: string }> {
  return new Promise((resolve, reject) => {
    const onExit = (): void => reject(new Error("The test server exited."));
    child.once("exit", onExit).once("message", (message: { url: string }) => {
      child.off("exit", onExit);
      resolve(message);
    });
  });
}

/** The server as a process of its own, for tests that run under Node. `restart` kills it without warning. */
export async function spawnTestServer({ durable, env }: TestServerOptions = {}): Promise<TestServer> {
  const [mailbox, scratch] = await Promise.all([openMailbox(), makeScratch()]);
  const root = repositoryRoot();
  let skippedMs = 0;

  const launch = (port: string): ChildProcess =>
    spawn(
      join(root, "node_modules/.bin/bun"),
      [join(root, "packages/test-utils/src/server-process-main.ts")],
      {
        cwd: scratch.dataDir,
        stdio: ["ignore", "inherit", "inherit", "ipc"],
        env: {
          ...inherited,
          PORT: port,
          DATA_DIR: scratch.dataDir,
          DATABASE_URL: scratch.databaseUrl,
          SMTP_URL: mailbox.url,
          TEST_DURABLE: durable ? "yes" : "",
          TEST_SKIPPED_MS: String(skippedMs),
          ...env,
        },
      },
    );

  let child = launch("0");
  const { url } = await reply(child);

  async function kill(): Promise<void> {
    if (child.exitCode === null && child.kill("SIGKILL")) await once(child, "exit");
  }

  async function skip(ms: number): Promise<void> {
    skippedMs += ms;
    child.send({ skippedMs });
    await reply(child);
  }

  return {
    url,
    mailbox,
    skip,
    catchUp: () => skip(0),
    restart: async (whileDown) => {
      await kill();
      await whileDown?.();
      child = launch(new URL(url).port);
      await reply(child);
    },
    stop: async () => {
      await kill();
      await Promise.all([mailbox.close(), scratch.remove()]);
    },
  };
}
