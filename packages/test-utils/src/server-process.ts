import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { inherited } from "./inherited";
import { openMailbox } from "./mailbox";
import { makeScratch } from "./scratch";
import { groupApprovers, type TestServer, type TestServerOptions } from "./test-server";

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

/** The server as a process of its own, for tests that run under Node. */
export async function spawnTestServer({ env }: TestServerOptions = {}): Promise<TestServer> {
  const [mailbox, scratch] = await Promise.all([openMailbox(), makeScratch()]);
  const root = repositoryRoot();
  const child = spawn(
    join(root, "node_modules/.bin/bun"),
    [join(root, "packages/test-utils/src/server-process-main.ts")],
    {
      cwd: scratch.dataDir,
      stdio: ["ignore", "inherit", "inherit", "ipc"],
      env: {
        ...inherited,
        PORT: "0",
        DATA_DIR: scratch.dataDir,
        DATABASE_URL: scratch.databaseUrl,
        SMTP_URL: mailbox.url,
        ...env,
      },
    },
  );
  const { url } = await reply(child);

  async function ask(message: object): Promise<void> {
    child.send(message);
    await reply(child);
  }
  const skip = (ms: number): Promise<void> => ask({ ms });
  groupApprovers.set(url, (approve) => ask({ approve }));

  return {
    url,
    mailbox,
    skip,
    catchUp: () => skip(0),
    stop: async () => {
      groupApprovers.delete(url);
      if (child.exitCode === null && child.kill("SIGKILL")) await once(child, "exit");
      await Promise.all([mailbox.close(), scratch.remove()]);
    },
  };
}
