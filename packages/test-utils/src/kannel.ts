import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { eventually } from "./eventually";
import { freePort } from "./free-port";

const FAKE_MODEM = "/usr/lib/kannel/test/fakesmsc";
export const hasKannel: boolean = existsSync(FAKE_MODEM);
/** Sweden keeps 070-174 06 05 to 99 for fiction. */
export const GATEWAY_NUMBER = "+46701740699";

/** Debian's Kannel on loopback, with its own stand-in for the modem. */
export interface Kannel {
  /** The server's settings for it. */
  env: Record<string, string>;
  /** What phones would have got, in order. Each part of a long text is one item. */
  texts: { to: string; text: string }[];
  plugInModem(): Promise<void>;
  unplugModem(): Promise<void>;
  stop(): Promise<void>;
}

async function end(child: ChildProcess | undefined): Promise<void> {
  if (child?.exitCode === null && child.kill("SIGKILL")) await once(child, "exit");
}

function decode(coding: string, body: string): string {
  if (coding === "text") return body;
  const bytes = Buffer.from(unescape(body.replaceAll("+", " ")), "latin1");
  return coding === "ucs-2" ? bytes.swap16().toString("utf16le") : bytes.toString();
}

export async function startKannel(): Promise<Kannel> {
  const folder = await mkdtemp(join(tmpdir(), "watch-kannel-"));
  const [admin, box, modemPort, send] = [
    await freePort(),
    await freePort(),
    await freePort(),
    await freePort(),
  ];
  const config = join(folder, "kannel.conf");
  const groups = [
    {
      group: "core",
      "admin-port": admin,
      "admin-interface": "127.0.0.1",
      "admin-password": "secret",
      "smsbox-port": box,
      "smsbox-interface": "127.0.0.1",
    },
    { group: "smsc", smsc: "fake", port: modemPort, "our-host": "127.0.0.1" },
    {
      group: "smsbox",
      "bearerbox-host": "127.0.0.1",
      "sendsms-port": send,
      "sendsms-interface": "127.0.0.1",
      "global-sender": GATEWAY_NUMBER,
    },
    { group: "sendsms-user", username: "watch", password: "secret", "max-messages": 10, concatenation: true },
  ];
  const lines = groups.flatMap((group) => [...Object.entries(group).map((pair) => pair.join(" = ")), ""]);
  await writeFile(config, lines.join("\n"));

  const statusSays = (words: RegExp): Promise<unknown> =>
    eventually(
      async () => words.test(await (await fetch(`http://127.0.0.1:${admin}/status.txt`)).text()),
      30_000,
    );
  const bearerbox = spawn("/usr/sbin/bearerbox", [config], { stdio: "ignore" });
  await statusSays(/Status: running/);
  const smsbox = spawn("/usr/sbin/smsbox", [config], { stdio: "ignore" });
  await statusSays(/smsbox:.*on-line/);

  let modem: ChildProcess | undefined;
  const kannel: Kannel = {
    env: {
      SMS_URL: `http://127.0.0.1:${send}/cgi-bin/sendsms?username=watch&password=secret&charset=UTF-8&to={to}&text={text}`,
      SMS_FROM: GATEWAY_NUMBER,
    },
    texts: [],
    async plugInModem() {
      const options = ["-H", "127.0.0.1", "-r", String(modemPort), "-m", "0", "1 2 text unused"];
      const { stderr } = (modem = spawn(FAKE_MODEM, options, { stdio: ["ignore", "ignore", "pipe"] }));
      createInterface({ input: stderr }).on("line", (line) => {
        const [, to, coding = "", body = ""] =
          /Got message \d+: <\S+ (\S+) (?:udh \S+ )?(\S+) (.*)>$/.exec(line) ?? [];
        if (to) kannel.texts.push({ to, text: decode(coding, body) });
      });
      await statusSays(/FAKE:\d+ \(online/);
    },
    async unplugModem() {
      await end(modem);
      await statusSays(/FAKE:\d+ \((re-)?connecting/);
    },
    async stop() {
      await Promise.all([modem, smsbox, bearerbox].map(end));
      await rm(folder, { recursive: true });
    },
  };
  await kannel.plugInModem();
  return kannel;
}
