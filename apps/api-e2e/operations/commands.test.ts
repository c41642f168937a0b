import { expect, test } from "bun:test";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ok, visitor } from "@watch/test-utils/http";
import { osmExtract, SAMPLE_AREA } from "@watch/street-tiles/sample-extract";
import { signUp } from "@watch/test-utils/people";
import { administer } from "@watch/test-utils/scratch";
import { listen } from "@watch/test-utils/sockets";
import { street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";

const { install, postgres } = await operatorsMachine();
const watch = await (await install()).start();
const { anna, bo, group } = await street(watch);

test("--help names every command", async () => {
  const { status, output } = await watch.run(["--help"]);
  expect(status).toBe(0);
  for (const name of ["serve", "backup", "restore", "import-map", "test-mail", "appoint-coordinator"]) {
    expect(output).toContain(`\n  ${name} `);
  }
});

test("a start that cannot work stops with a line that names the cause", async () => {
  const failures = [
    [{ PORT: "eighty" }, "PORT must be a number"],
    [{ DATA_DIR: "elsewhere" }, "Another program is listening"],
    [{}, "Another Neighbourhood Watch process is using the database"],
    [
      { DATABASE_URL: `postgres://postgres:hush@127.0.0.1:${(await install()).env.PORT}/x` },
      "Cannot reach PostgreSQL",
    ],
  ];
  for (const [env, words] of failures) {
    const { status, output } = await watch.run(["serve"], env);
    expect([status, output.trim().split("\n").at(-1)]).toEqual([1, expect.stringContaining(words)]);
    expect(output).not.toContain("hush");
  }
  expect(await ok(visitor(watch).get("/health"))).toEqual({ status: "ok", mail: "ok" });
});

test(".env is read as Notepad saves it, without expanding a $, and the environment wins", async () => {
  const other = await install({ env: { SMTP_URL: undefined } });
  const lines = [`SMTP_URL=${other.mailbox.url}`, 'MAIL_FROM="Ca$h Lane <watch@example.org>"', "PORT=wrong"];
  writeFileSync(join(other.folder, ".env"), `\uFEFF${lines.join("\r\n")}\r\n`);
  const { status, output } = await other.run(["test-mail", "anna@example.org"]);
  expect([status, output]).toEqual([0, expect.stringContaining("Ca$h Lane")]);
  expect(other.mailbox.to("anna@example.org")).toHaveLength(1);
});

test("a test mail that is refused gives the mail server's answer", async () => {
  watch.mailbox.gate = (address) => (address === "nobody@example.org" ? 550 : undefined);
  expect(await watch.run(["test-mail", "nobody@example.org"])).toEqual({
    status: 1,
    output: expect.stringMatching(/not sent.*550/),
  });
});

test("a map is imported while the server runs", async () => {
  writeFileSync(join(watch.folder, "area.osm.pbf"), osmExtract(SAMPLE_AREA));
  expect(await watch.run(["import-map", "area.osm.pbf"])).toEqual({
    status: 0,
    output: expect.stringContaining("2 named streets"),
  });
});

test("nobody but the owner can read the data", () => {
  const dataDir = watch.env.DATA_DIR;
  const paths = [dataDir, ...readdirSync(dataDir).map((name) => join(dataDir, name))];
  expect(paths.filter((path) => statSync(path).mode & 0o077)).toEqual([]);
});

test("on the embedded database, a coordinator is appointed while the server runs, also after a crash", async () => {
  const appoint = (name) => watch.run(["appoint-coordinator", bo.email.toUpperCase(), name]);
  await watch.stop("SIGKILL");
  await watch.start();
  const phone = await listen(bo);
  expect(await appoint("Birch")).toEqual({ status: 1, output: expect.stringContaining(group.id) });
  expect(await appoint(group.name)).toEqual({
    status: 0,
    output: expect.stringContaining("Bo is now a coordinator"),
  });
  await phone.waitFor("notice:new", ({ body }) => body.includes("now a coordinator"));
});

test("a new group is approved while the server runs, and its waiting invitations go out", async () => {
  const eva = await signUp(watch, "Eva");
  const { id } = await ok(eva.post("/groups", { name: "Elm Court", type: "watch" }));
  const people = Array.from({ length: 21 }, (_, flat) => ({ email: `elm-${flat}@example.org` }));
  expect((await ok(eva.post(`/groups/${id}/invites`, { people }))).held).toBe(1);
  expect((await watch.run(["approve-group", "Elm Court"])).status).toBe(0);
  expect((await watch.mailbox.next("elm-20@example.org")).subject).toContain("Elm Court");
});

test("on the embedded database, a coordinator is appointed with the server stopped", async () => {
  const dee = await signUp(watch, "Dee");
  await listen(anna);
  expect(await watch.stop()).toBe(0);
  expect((await watch.run(["appoint-coordinator", dee.email, group.name])).status).toBe(0);
  await watch.start();
  expect(await ok(dee.get(`/groups/${group.id}`))).toMatchObject({ role: "coordinator" });
});

test.skipIf(!postgres)(
  "on PostgreSQL, a coordinator is appointed while the server runs, and is told",
  async () => {
    const shared = await (await install({ postgresUrl: postgres.url })).start();
    const { group } = await street(shared);
    const dee = await signUp(shared, "Dee");
    const phone = await listen(dee);
    expect((await shared.run(["appoint-coordinator", dee.email, group.id])).status).toBe(0);
    await phone.waitFor("stale");
    await phone.waitFor("notice:new", ({ body }) => body.includes("now a coordinator"));
  },
);

test.skipIf(!postgres)("a database from a newer version is refused untouched", async () => {
  const newer = await install({ postgresUrl: postgres.url });
  const ask = (statement) => administer(newer.env.DATABASE_URL, statement);
  await ask("create schema drizzle create table __drizzle_migrations (created_at bigint)");
  await ask("insert into drizzle.__drizzle_migrations values (9000000000000)");
  expect(await newer.run(["serve"])).toEqual({ status: 1, output: expect.stringContaining("newer version") });
  expect((await ask("select from pg_tables where schemaname = 'public'")).rowCount).toBe(0);
});

test.skipIf(!postgres)("a database that cannot hold every name is refused", async () => {
  await administer(postgres.url, "create database latin encoding 'LATIN1' template template0");
  expect(await watch.run(["serve"], { DATABASE_URL: new URL("latin", postgres.url).href })).toEqual({
    status: 1,
    output: expect.stringContaining("must name a UTF8 database"),
  });
});
