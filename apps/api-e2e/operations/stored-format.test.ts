// Each format-N/ is what a release stored: a backup, with a throwaway key, and a phone's storage.
// Every later release must open them, so never change or remake those files.
import { expect, test } from "bun:test";
import { join } from "node:path";
import { openDatabase } from "@watch/api/platform/db/database";
import { createLog } from "@watch/api/platform/log";
import { openDraft } from "@watch/client-core/features/reports/draft";
import { storedWrites } from "@watch/client-core/platform/write-queue/stored-writes";
import { startSession } from "@watch/client-core/start";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import format1Phone from "./format-1/phone-storage.json";
import format2Phone from "./format-2/phone-storage.json";
import { operatorsMachine } from "./setting";

const { install, databases } = await operatorsMachine();

async function restore(format, options) {
  const server = await install(options);
  expect((await server.run(["restore", join(import.meta.dirname, format, "backup.tar")])).status).toBe(0);
  return { server, anna: await signUp(await server.start(), "Anna Lindqvist", "anna@example.org") };
}

/** Opens the app on that storage until its queue is empty. Returns the report draft that it found. */
async function sendQueuedWrites(person, storage) {
  const phone = fakeDevice(person);
  for (const [key, value] of Object.entries(storage)) {
    phone.storage.entries.set(`account ${person.serverUrl} ${person.id} ${key}`, JSON.stringify(value));
  }
  const app = startSession(phone, person.serverUrl);
  try {
    const account = await eventually(() => app.state.getState().account ?? false);
    await eventually(async () => (await storedWrites(account).read()).length === 0);
    return { draft: await openDraft(account) };
  } finally {
    app.stop();
  }
}

test.each(databases)("a backup and a phone's queue of format 1 open whole on %s", async (_name, options) => {
  const { anna } = await restore("format-1", options);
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

  await sendQueuedWrites(anna, format1Phone);
  expect((await list("/checklists"))[0].items[3].text).toBe("Queued item");
  expect((await list(`/conversations/${watch.id}/messages`))[0].text).toBe("Queued line");
  expect(await list(`/conversations/${watch.id}/messages`)).toHaveLength(4);
  expect(await each("/reports", "description")).toContain("Queued report");
  expect(await each("/events", "title")).toContainValues(["Board meeting", "Queued event"]);
});

test.each(databases)("a backup and a phone's queue of format 2 open whole on %s", async (_name, options) => {
  const { server, anna } = await restore("format-2", options);
  const cleo = await signUp(server, "Cleo Åberg", "cleo@example.org");
  const list = async (path, reader = anna) => (await ok(reader.get(path))).items;

  const [group] = await list("/groups");
  const at = `/groups/${group.id}`;
  expect(group).toMatchObject({ name: "Mill Court", language: "sv" });
  const [section] = await list(`${at}/sections`);
  expect(await list(`${at}/roster?sort=name`)).toMatchObject([
    { displayName: "Anna Lindqvist", sectionId: section.id },
    { displayName: "Bo Ek", title: "Treasurer" },
    { displayName: "Cleo Åberg", sectionId: null },
    { displayName: "Dag Berg", alertsToCoordinators: true },
    { displayName: "Greta Holm", addressLabel: "1201", withoutEmail: true },
  ]);
  expect(await list(`${at}/invites?status=residents`)).toMatchObject([{ name: "Nils Holm" }]);
  expect(await list(`${at}/complaints`)).toMatchObject([{ text: "Your own fault" }]);
  expect(await ok(anna.get("/me/news-mail"))).toMatchObject({ frequency: "daily" });

  const [notice] = await list("/announcements");
  expect(notice).toMatchObject({ title: "Minutes", pinned: true, read: false });
  expect(String(await ok(anna.get(notice.files[0].url)))).toBe("%PDF-1.4 minutes");
  expect(await list("/announcements", cleo)).toEqual([]);

  const [alert, , report] = await list("/feed");
  expect(alert).toMatchObject({ outcome: "help_arrived", reach: { coming: 1 }, cannotHelpCount: 1 });
  expect((await anna.get(report.photoUrls[0])).headers["content-type"]).toBe("image/jpeg");
  expect(await list("/me/blocks", cleo)).toMatchObject([{ displayName: "Dag Berg", receiveAlerts: false }]);
  expect(await list(`/reports/${report.id}/comments`, cleo)).toMatchObject([{ text: "I saw it too" }]);

  const { draft } = await sendQueuedWrites(anna, format2Phone);
  expect(draft).toMatchObject({ description: "Half written", placeWords: "The yard" });
  expect(await list("/reports")).toMatchObject([{ place: "The gate" }, { place: "The bicycle room" }]);
  const allDay = { allDay: true, sectionIds: [section.id] };
  expect(await list("/events")).toMatchObject([allDay, allDay]);
  expect(await list(`/conversations/${group.id}/messages`)).toMatchObject([
    { text: "Queued line" },
    { text: "Thank you all" },
  ]);
  expect(await list("/checklists")).toMatchObject([{ items: [{ text: "Rakes" }, { text: "Queued item" }] }]);
  expect(await list("/announcements")).toMatchObject([{ read: true }]);
});

test("the embedded database is still PostgreSQL's same major version, to which its folders belong", async () => {
  const database = await openDatabase({ kind: "memory" }, createLog());
  const { rows } = await database.pool.query("show server_version");
  await database.close();
  expect(rows[0].server_version).toStartWith("19.");
});
