import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { chmod, mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { freePort } from "./free-port";

const POSTFIX = "/usr/sbin/postfix";
/** Postfix starts only as root. */
export const hasPostfix: boolean = existsSync(POSTFIX) && process.getuid?.() === 0;

/** Debian's Postfix on loopback. It throws away all that it accepts. */
export interface Postfix {
  url: string;
  /** From its log, in order. */
  accepted(): Promise<{ to: string; subject: string }[]>;
  log(): Promise<string>;
  stop(): Promise<void>;
}

export async function startPostfix(settings: Record<string, string> = {}): Promise<Postfix> {
  const folder = await mkdtemp(join(tmpdir(), "watch-postfix-"));
  const port = await freePort();
  await chmod(folder, 0o755);
  await mkdir(join(folder, "queue"));
  const main = {
    compatibility_level: "3.6",
    queue_directory: join(folder, "queue"),
    data_directory: join(folder, "data"),
    maillog_file_prefixes: folder,
    maillog_file: join(folder, "log"),
    myhostname: "mail.example.org",
    inet_interfaces: "127.0.0.1",
    inet_protocols: "ipv4",
    mynetworks: "127.0.0.0/8",
    mydestination: "",
    alias_maps: "",
    default_transport: "discard",
    smtpd_peername_lookup: "no",
    // Its limits spare this machine unless told otherwise.
    smtpd_client_event_limit_exceptions: "",
    header_checks: "regexp:{{/^Subject:/ INFO}}",
    ...settings,
  };
  const services = [
    `127.0.0.1:${port} inet n - n - - smtpd`,
    "cleanup unix n - n - 0 cleanup",
    "qmgr unix n - n 300 1 qmgr",
    "rewrite unix - - n - - trivial-rewrite",
    ...["bounce", "defer", "trace"].map((name) => `${name} unix - - n - 0 bounce`),
    "discard unix - - n - - discard",
    "proxymap unix - - n - - proxymap",
    "anvil unix - - n - 1 anvil",
    "postlog unix-dgram n - n - 1 postlogd",
  ];
  await writeFile(
    join(folder, "main.cf"),
    Object.entries(main).map(([name, value]) => `${name} = ${value}\n`),
  );
  await writeFile(join(folder, "master.cf"), `${services.join("\n")}\n`);
  execFileSync(POSTFIX, ["-c", folder, "start"], { stdio: "ignore" });

  const log = (): Promise<string> => readFile(main.maillog_file, "utf8");
  return {
    url: `smtp://127.0.0.1:${port}`,
    log,
    accepted: async () =>
      [...(await log()).matchAll(/header Subject: (.*) from \S+; from=\S+ to=<(\S+)>/g)].map(
        ([, subject = "", to = ""]) => ({ to, subject }),
      ),
    stop: async () => {
      execFileSync(POSTFIX, ["-c", folder, "stop"], { stdio: "ignore" });
      await rm(folder, { recursive: true });
    },
  };
}
