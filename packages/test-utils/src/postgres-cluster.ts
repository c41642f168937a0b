import { execFileSync, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { freePort } from "./free-port";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
const AS_USER =
  process.getuid?.() === 0 ? ["setpriv", "--reuid=65534", "--regid=65534", "--clear-groups"] : ["env"];

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, "bin")),
    ...(process.env.PATH ?? "").split(delimiter),
  ].find((folder) => existsSync(join(folder, "initdb")) && existsSync(join(folder, "postgres")));
}

function commandFor(program: string, ...options: string[]): [string, string[]] {
  const folder = findPostgres();
  if (!folder) throw new Error("This test needs PostgreSQL's server programs to be installed.");
  const [runner = "", ...runnerOptions] = AS_USER;
  return [runner, [...runnerOptions, join(folder, program), ...options]];
}

/** A real PostgreSQL on loopback, in a temporary folder. */
export class PostgresCluster {
  readonly url: string;
  readonly #folder: string;
  readonly #port: number;
  readonly #durable: boolean;
  #server: ChildProcess | null = null;

  private constructor(folder: string, port: number, durable: boolean) {
    this.#durable = durable;
    this.#folder = folder;
    this.#port = port;
    this.url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  /** Only a benchmark needs commits to reach the disk. */
  static async create({ durable = false }: { durable?: boolean } = {}): Promise<PostgresCluster> {
    const folder = mkdtempSync(join(tmpdir(), "watch-postgres-"));
    chmodSync(folder, 0o1777);
    const options = ["-U", "postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"];
    execFileSync(...commandFor("initdb", ...options, "data"), { cwd: folder });
    const cluster = new PostgresCluster(folder, await freePort(), durable);
    await cluster.start();
    return cluster;
  }

  async start(): Promise<void> {
    const settings = [
      "--listen_addresses=127.0.0.1",
      "--unix_socket_directories=",
      `--fsync=${this.#durable}`,
    ];
    const server = spawn(
      ...commandFor("postgres", "-D", "data", `--port=${this.#port}`, "--max_connections=200", ...settings),
      { cwd: this.#folder, stdio: ["ignore", "ignore", "pipe"] },
    );
    this.#server = server;
    await new Promise<void>((resolve, reject) => {
      let log = "";
      server.stderr.on("data", (text) => {
        log = `${log}${text}`.slice(-2000);
        if (log.includes("ready to accept connections")) resolve();
      });
      server.on("exit", () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
    });
  }

  /** "crash" skips the shutdown checkpoint, so the next start has to recover. */
  async stop(how: "orderly" | "crash" = "orderly"): Promise<void> {
    const server = this.#server;
    this.#server = null;
    if (server?.kill(how === "crash" ? "SIGQUIT" : "SIGINT")) await once(server, "exit");
  }

  async remove(): Promise<void> {
    await this.stop("crash");
    rmSync(this.#folder, { recursive: true, force: true });
  }
}
