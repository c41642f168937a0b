// format-1/ is what the first release stored: a backup of the demo's neighbourhood, with a throwaway
// key, and a phone's queue. Every later release must open it, so never change or remake those files.
import { expect, test } from "bun:test";
import { join } from "node:path";
import { openDatabase } from "@watch/api/platform/db/database";
import { createLog } from "@watch/api/platform/log";
import { startSession } from "@watch/client-core/start";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import phoneStorage from "./format-1/phone-storage.json";
import { operatorsMachine } from "./setting";

const { install, databases } = await operatorsMachine();

test.each(databases)("a backup and a phone's queue of format 1 open whole on %s", async (_name, options) => {
  const server = await install(options);
  expect((await server.run(["restore", join(import.meta.dirname, "format-1/backup.tar")])).status).toBe(0);
  const anna = await signUp(await server.start(), "Anna Lindqvist", "anna@example.org");
  const list = async (path) => (await ok(anna.get(path))).items;
  const each = async (path, field) => (await list(path)).map((item) => item[field]);

  const [watch, association] = await list("/groups");
  expect(watch).toMatchObject({ name: "Birch Lane Watch", role: "coordinator", inviteCode: "ACDE3467" });
  expect(await each(`/groups/${watch.id}/roster`, "addressLabel")).toContain("Birch Lane 21");
  expect(await each(`/groups/${watch.id}/members?search=aberg`, "displayName")).toEqual(["Greta Åberg"]);
  expect(await each(`/groups/${association.id}/requests`, "displayName")).toEqual(["Oskar Nyman"]);
  expect(await list(`/groups/${watch.id}/invites`)).toMatchObject([
    { email: "new@example.org", address: "0101" },
  ]);
  const feed = await list("/feed");
  expect(feed).toMatchObject([
    { category: "theft", authorName: "Samir Haddad" },
    { status: "false_alarm" },
    { category: "vandalism" },
    { kind: "injury", outcome: "help_arrived", reach: { members: 4, coming: 1 } },
  ]);
  expect((await anna.get(feed[0].photoUrls[0])).headers["content-type"]).toBe("image/jpeg");
  expect(await list(`/reports/${feed[0].id}/comments`)).toHaveLength(1);

  const phone = fakeDevice(anna);
  for (const [key, value] of Object.entries(phoneStorage)) {
    phone.storage.entries.set(`account ${server.url} ${anna.id} ${key}`, JSON.stringify(value));
  }
  const app = startSession(phone, server.url);
  try {
    await eventually(async () => (await list("/checklists"))[0].items.at(3)?.text === "Queued item");
    await eventually(
      async () => (await list(`/conversations/${watch.id}/messages`))[0].text === "Queued line",
    );
  } finally {
    app.stop();
  }
  expect(await list(`/conversations/${watch.id}/messages`)).toHaveLength(4);
  expect(await each("/reports", "description")).toContain("Queued report");
  expect(await each("/events", "title")).toContainValues(["Board meeting", "Queued event"]);
});

test("the embedded database is still PostgreSQL's same major version, to which its folders belong", async () => {
  const database = await openDatabase({ kind: "memory" }, createLog());
  const { rows } = await database.pool.query("show server_version");
  await database.close();
  expect(rows[0].server_version).toStartWith("19.");
});
