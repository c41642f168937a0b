import { afterAll, expect, test } from "bun:test";
import { existsSync, mkdirSync, readFileSync, statSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { checkWebSockets } from "@watch/api/ops/doctor/public-address";
import { osmExtract, SAMPLE_AREA } from "@watch/street-tiles/sample-extract";
import { eventually } from "@watch/test-utils/eventually";
import { freePort } from "@watch/test-utils/free-port";
import { ok } from "@watch/test-utils/http";
import { commandInCheckout } from "@watch/test-utils/installation";
import { hasKannel, startKannel } from "@watch/test-utils/kannel";
import { subDays } from "date-fns";
import { fire, street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";
import { startCaddy, startNameServer } from "./stand-ins";

const PASSWORD = ` p@ss:w/rd#%41?"'$&\\å`;
const HOME = "var/lib/neighbourhood-watch";

const { install } = await operatorsMachine({ withPostgres: false });
// As the service runs: in its own folder, with no settings but those that setup wrote.
const watch = await install({
  command: [
    "sh",
    "-c",
    `mkdir -p ${HOME} && cd ${HOME} && unset PORT && exec "$@"`,
    "sh",
    ...commandInCheckout,
  ],
  env: { DATA_DIR: undefined, SMTP_URL: undefined },
});
const root = watch.folder;
const [settingsFile, caddyfile] = [join(root, HOME, ".env"), join(root, "etc/caddy/Caddyfile")];
const read = (path) => readFileSync(path, "utf8");
const publicUrl = `https://localhost:${await freePort()}`;
const setup = (flags = {}, ...words) =>
  watch.run([
    "setup",
    "--root",
    root,
    ...Object.entries(flags).map(([name, value]) => `--${name}=${String(value)}`),
    ...words,
  ]);
const answers = {
  "host-name": `${publicUrl.toUpperCase()}/`,
  "operator-email": "olga@example.org",
  "mail-address": "watch@example.org",
  "mail-server": "127.0.0.1",
  "mail-port": new URL(watch.mailbox.url).port,
  "mail-password": PASSWORD,
  "mail-per-hour": "1 000",
  port: watch.env.PORT,
};

const withCaddy = test.skipIf(!Bun.which("caddy"));
let caddy;
afterAll(() => caddy?.stop());

const dns = await startNameServer();
const address = { name: "localhost", type: "A", data: "127.0.0.1" };
const spf = (data) => ({ name: "example.org", type: "TXT", data });
const dkim = (selector) => ({
  name: `${selector}._domainkey.example.org`,
  type: "TXT",
  data: ["v=DKIM1; p=", "MIGf"],
});
const goodRecords = [address, spf("v=spf1 mx -all"), dkim("default")];

async function doctor({ records = goodRecords, env = {}, words = [] } = {}) {
  dns.records = records;
  const { status, output } = await watch.run(["doctor", "--dns", dns.address, ...words], {
    NODE_EXTRA_CA_CERTS: caddy.caFile,
    ...env,
  });
  // Each fault is followed by an indented line that says how to mend it.
  const faults = [...output.matchAll(/^FAULT +(\w+).*\n +\S/gm)].map(([, part]) => part);
  expect(status, output).toBe(faults.length > 0 ? 1 : 0);
  expect(output).not.toMatch(/hush|p%40ss|p@ss/);
  return faults;
}

test("every missing or wrong answer is named, and nothing is written", async () => {
  const { status, output } = await setup({ "host-name": "a.org {\nrespond 200", "mail-port": "25x" });
  expect([status, output.match(/^--[\w-]+/gm)]).toEqual([
    1,
    ["--host-name", "--operator-email", "--mail-address", "--mail-server", "--mail-port"],
  ]);
  expect(existsSync(settingsFile)).toBe(false);
});

test("it changes another site's Caddyfile only when allowed, mails the operator, and makes the map", async () => {
  const theirs = "# Mine\n{\n\tgrace_period 1s\n}\n\nhttp://other.localhost {\n\trespond hello\n}\n";
  mkdirSync(join(root, "etc/caddy"), { recursive: true });
  writeFileSync(caddyfile, theirs);
  expect(await setup(answers, "--no-test-mail")).toEqual({
    status: 1,
    output: expect.stringContaining("--overwrite"),
  });
  expect([read(caddyfile), existsSync(settingsFile)]).toEqual([theirs, false]);

  const map = join(root, "region.osm.pbf");
  writeFileSync(map, osmExtract(SAMPLE_AREA));
  expect(await setup({ ...answers, map, centre: "59.3,18" }, "--overwrite")).toEqual({
    status: 0,
    output: expect.stringContaining(`Open ${publicUrl} `),
  });
  expect(watch.mailbox.to("olga@example.org")).toHaveLength(1);
  expect(watch.mailbox.passwords).toEqual([PASSWORD]);
  expect([read(caddyfile), read(`${caddyfile}.old`)]).toEqual([
    expect.stringContaining("respond hello"),
    theirs,
  ]);
  expect([settingsFile, caddyfile].map((path) => statSync(path).mode & 0o777)).toEqual([0o600, 0o644]);
  expect(read(join(root, "etc/systemd/system/neighbourhood-watch.service"))).toContain(
    `WorkingDirectory=/${HOME}`,
  );
  expect(existsSync(join(root, HOME, "data/map/streets.pmtiles"))).toBe(true);
});

test("run again, it keeps the earlier answers and settings added by hand, and a mailbox that works", async () => {
  const before = `${read(settingsFile)}# Mine\nSMS_PER_MINUTE=12\n`;
  writeFileSync(settingsFile, before);
  expect((await setup()).status).toBe(0);
  expect((await setup({ "mail-per-hour": "500" })).status).toBe(1);
  expect(await setup({ "mail-port": await freePort() }, "--overwrite")).toEqual({
    status: 1,
    output: expect.stringContaining("not sent"),
  });
  expect(read(settingsFile)).toBe(before);

  expect((await setup({ "mail-per-hour": "500" }, "--overwrite")).status).toBe(0);
  expect(read(settingsFile)).toBe(before.replace('"1000"', '"500"'));
});

withCaddy("what it wrote streams an alert through Caddy, and doctor finds no fault", async () => {
  [caddy] = await Promise.all([startCaddy(root), watch.start()]);
  const { anna, bo, group } = await street(watch);
  const { url } = (await ok(bo.put("/me/ntfy"))).subscription;
  const stream = await fetch(`${url}/json`, { tls: { ca: read(caddy.caFile) } });
  await fire(anna, [group]);
  let lines = "";
  for await (const chunk of stream.body) if ((lines += Buffer.from(chunk).toString()).includes("Anna")) break;
  expect(lines).toContain('"priority":5');
  expect(await doctor()).toEqual([]);
});

withCaddy("doctor finds faults in the name, the certificate and mail", async () => {
  expect(await doctor({ records: [] })).toEqual(["Name", "SPF", "DKIM"]);
  expect(await doctor({ records: [...goodRecords, spf("v=spf1 a -all")] })).toEqual(["SPF"]);
  const records = [address, spf("v=spf1 mx -all"), dkim("unusual")];
  expect(await doctor({ records })).toEqual([]);
  expect(await doctor({ records, words: ["--dkim-selector", "other"] })).toEqual(["DKIM"]);
  const env = { NODE_EXTRA_CA_CERTS: undefined, SMTP_URL: `smtp://watch:hush@127.0.0.1:${await freePort()}` };
  expect(await doctor({ env })).toEqual(["Certificate", "Mail"]);
  expect(await doctor({ env: { TRUST_PROXY: "off" } })).toEqual(["Proxy"]);
});

test("doctor finds that WebSockets do not get through", async () => {
  const finding = await checkWebSockets(new URL(`https://127.0.0.1:${await freePort()}`));
  expect(finding).toMatchObject({ level: "fault", remedy: expect.stringContaining("Upgrade") });
});

test.skipIf(!Bun.which("caddy") || !hasKannel)(
  "doctor tries Kannel's password without sending a text",
  async () => {
    const kannel = await startKannel();
    try {
      const wrong = kannel.env.SMS_URL.replace("password=", "password=hush");
      expect(await doctor({ env: kannel.env })).toEqual([]);
      expect(await doctor({ env: { ...kannel.env, SMS_URL: wrong } })).toEqual(["Texts"]);
      expect(kannel.texts).toEqual([]);
    } finally {
      await kannel.stop();
    }
  },
);

withCaddy(
  "with the server down, Caddy logs no secret, and doctor also finds an old backup and a damaged map",
  async () => {
    await watch.stop();
    const headers = { referer: `${publicUrl}/a/SECRET-KEY` };
    const response = await fetch(`${publicUrl}/a/SECRET-KEY`, { headers, tls: { ca: read(caddy.caFile) } });
    expect(response.status).toBe(502);
    await eventually(() => caddy.log.includes("connection refused"));
    expect(caddy.log).not.toMatch(/SECRET-KEY|remote_ip|\/json/);

    const backup = join(root, HOME, "data/backups/daily-2020-01-01.tar");
    await Bun.write(backup, "");
    utimesSync(backup, new Date(), subDays(new Date(), 2));
    writeFileSync(join(root, HOME, "data/map/streets.pmtiles"), "");
    expect(await doctor()).toEqual(["Server", "Proxy", "Map", "Backup"]);
  },
);
