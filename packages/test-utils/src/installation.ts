import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { placeEmptyDatabase } from "./empty-database";
import { eventually } from "./eventually";
import { freePort } from "./free-port";
import { inherited } from "./inherited";
import { type Mailbox, openMailbox } from "./mailbox";
import { makeScratch, type Scratch } from "./scratch";

type Variables = Record<string, string | undefined>;

export interface InstallationOptions {
  /** A PostgreSQL in which it gets a database of its own. With none, it uses the embedded one. */
  postgresUrl?: string;
  /** What an operator types as `neighbourhood-watch`. */
  command?: string[];
  /** Starts with an empty embedded database in place, where making one is not what is tested. */
  quickStart?: boolean;
  env?: Variables;
}

export const commandInCheckout = [
  process.execPath,
  "--no-env-file",
  fileURLToPath(new URL("../../../apps/api/src/index.ts", import.meta.url)),
];

/** The product as an operator runs it: its real command, in processes of its own. For tests under Bun. */
export class Installation {
  /** What the servers have printed. */
  output = "";
  #server: ChildProcess | undefined;

  private constructor(
    readonly env: Variables,
    readonly mailbox: Mailbox,
    private readonly command: string[],
    private readonly scratch: Scratch,
  ) {}

  static async create(options: InstallationOptions = {}): Promise<Installation> {
    const { postgresUrl = "", command = commandInCheckout } = options;
    const [mailbox, scratch, port] = await Promise.all([openMailbox(), makeScratch(postgresUrl), freePort()]);
    const env = {
      ...inherited,
      PORT: String(port),
      DATA_DIR: `${scratch.dataDir}/data`,
      DATABASE_URL: scratch.databaseUrl,
      SMTP_URL: mailbox.url,
      ...options.env,
    };
    if (options.quickStart) await placeEmptyDatabase(env.DATA_DIR);
    return new Installation(env, mailbox, command, scratch);
  }

  /** A second server on the same data and mail server. Only the first is removed. */
  async twin(): Promise<Installation> {
    const env = { ...this.env, PORT: String(await freePort()) };
    return new Installation(env, this.mailbox, this.command, this.scratch);
  }

  get url(): string {
    return `http://127.0.0.1:${this.env.PORT}`;
  }

  /** The folder that commands run in. */
  get folder(): string {
    return this.scratch.dataDir;
  }

  get pid(): number | undefined {
    return this.#server?.exitCode === null && this.#server.signalCode === null ? this.#server.pid : undefined;
  }

  #launch(words: string[], env: Variables, onOutput: (text: string) => void): ChildProcess {
    const [program = "", ...options] = this.command;
    const child = spawn(program, [...options, ...words], { cwd: this.folder, env: { ...this.env, ...env } });
    for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", onOutput);
    return child;
  }

  /** Runs a command to its end. */
  async run(words: string[], env: Variables = {}): Promise<{ status: number; output: string }> {
    let output = "";
    const [status] = await once(
      this.#launch(words, env, (text) => (output += text)),
      "close",
    );
    return { status, output };
  }

  /** Starts the server without waiting for it. */
  launch(): void {
    this.#server = this.#launch(["serve"], {}, (text) => (this.output += text));
  }

  async start(): Promise<this> {
    const from = this.output.length;
    this.launch();
    await eventually(() => !this.pid || this.output.includes("is running at", from), 120_000);
    if (!this.pid) throw new Error(`The server did not start:\n${this.output.slice(from)}`);
    return this;
  }

  /** Returns the exit status. */
  async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    if (!this.#server || !this.pid) return null;
    this.#server.kill(signal);
    return (await once(this.#server, "exit"))[0];
  }

  async remove(): Promise<void> {
    await this.stop("SIGKILL");
    await Promise.all([this.mailbox.close(), this.scratch.remove()]);
  }
}
