import { describe, expect, test } from "bun:test";
import { parts } from "@watch/api/features/export/parts";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { reportBy } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { millisecondsInDay } from "date-fns/constants";
import { getTableName, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

test("a lost device is listed and signed out, by its owner alone", async () => {
  const lost = await signUp(server, "Anna");
  const [anna, bo] = [await signUp(server, "Anna", lost.email), await signUp(server, "Bo")];
  const { socket } = await listen(lost);
  const { items } = await ok(anna.get("/me/sessions"));
  expect(items.map(({ current }) => current).toSorted()).toEqual([false, true]);
  const path = `/me/sessions/${items.find(({ current }) => !current).id}`;

  expect((await bo.delete(path)).status).toBe(404);
  await ok(anna.delete(path));
  await eventually(() => socket.disconnected);
  expect((await lost.get("/me")).status).toBe(401);
  expect((await ok(anna.get("/me/sessions"))).items).toMatchObject([{ current: true }]);
});

async function codeFor(person, email) {
  await ok(person.put("/me/email", { email }));
  return codeIn(await server.mailbox.next(email));
}
const confirm = (person, code) => person.post("/me/email/verify", { code });

/** Returns the link that the old address gets. */
async function move(person, from, to) {
  await ok(confirm(person, await codeFor(person, to)));
  return server.url + /\/undo-email\S+/.exec((await server.mailbox.next(from)).text)[0];
}
const undo = async (link) => (await fetch(link, { method: "POST" })).status;

describe("changing the e-mail address", () => {
  test("the code moves the account, and may be repeated", async () => {
    const [anna, email] = [await signUp(server, "Anna"), newEmail()];
    const code = await codeFor(anna, email);
    expect((await ok(anna.get("/me"))).email).toBe(anna.email);
    expect((await ok(confirm(anna, code))).email).toBe(email);
    expect((await ok(confirm(anna, code))).email).toBe(email);
    expect((await signUp(server, "Anna", email)).id).toBe(anna.id);
  });

  test("an account with no address adds one", async () => {
    const [anna, email] = [await signUp(server, "Anna"), newEmail()];
    await server.runtime.db.execute(sql`update users set email = null where id = ${anna.id}`);
    await ok(confirm(anna, await codeFor(anna, email)));
    expect((await signUp(server, "Anna", email)).id).toBe(anna.id);
  });

  test("five wrong tries end the code", async () => {
    const anna = await signUp(server, "Anna");
    const code = await codeFor(anna, newEmail());
    await Promise.all([1, 2, 3, 4, 5].map(() => confirm(anna, "123456")));
    expect((await confirm(anna, code)).status).toBe(400);
  });

  test("another account's address is refused, which only its reader learns", async () => {
    const [anna, bo] = [await signUp(server, "Anna"), await signUp(server, "Bo")];
    expect(await confirm(anna, await codeFor(anna, bo.email))).toMatchObject({
      status: 409,
      body: { code: "email_taken" },
    });
  });

  test("the old address takes the account back, whatever was changed or undone since", async () => {
    const anna = await signUp(server, "Anna");
    const second = newEmail();
    const ownersLink = await move(anna, anna.email, second);
    expect(await undo(await move(anna, second, newEmail()))).toBe(200);
    const thief = await signUp(server, "Anna", second);
    const thiefsLink = await move(thief, second, newEmail());
    expect((await signUp(server, "Anna", anna.email)).id).not.toBe(anna.id);

    await server.runtime.db.execute(
      sql`insert into phone_numbers (user_id, confirmed) values (${anna.id}, '+46701740611')`,
    );
    expect((await fetch(ownersLink)).status).toBe(200);
    const { socket } = await listen(thief);
    expect(await undo(ownersLink.slice(0, -1))).toBe(404);
    expect(await undo(ownersLink)).toBe(200);
    await eventually(() => socket.disconnected);
    expect((await thief.get("/me")).status).toBe(401);
    expect([await undo(thiefsLink), await undo(ownersLink)]).toEqual([404, 404]);
    const owner = await signUp(server, "Anna", anna.email);
    expect([owner.id, (await ok(owner.get("/me/phone"))).number]).toEqual([anna.id, null]);
  });
});

describe("the export", () => {
  test("covers every column that refers to a person, but for others' blocks and complaints", async () => {
    const { rows } = await server.runtime.db.execute(sql`
      select conrelid::regclass || '.' || attname as name from pg_constraint
      join pg_attribute on attrelid = conrelid and attnum = any(conkey) where confrelid = 'users'::regclass`);
    const exported = new Set(
      Object.values(parts).map(({ owner }) => `${getTableName(owner.table)}.${toSnakeCase(owner.name)}`),
    );
    const left = rows.map(({ name }) => String(name)).filter((name) => !exported.has(name));
    expect(left.toSorted()).toEqual(["blocks.blocked_id", "complaints.author_id", "notifications.author_id"]);
    const fields = Object.values(parts).flatMap(({ columns }) => Object.keys(columns));
    expect(fields.filter((name) => /code|sealed|fingerprint|token|withheld/i.test(name))).toEqual([]);
  });

  test("holds each of one's own rows once, and no secret or address of another's", async () => {
    const { anna, bo, group } = await street(server);
    const invited = newEmail();
    await ok(anna.post(`/groups/${group.id}/invites`, { people: [{ email: invited }] }));
    const report = await reportBy(anna, [group]);
    await server.runtime.db.execute(sql`
      insert into chat_messages (id, conversation_id, seq, author_id, text, created_at)
      select gen_random_uuid(), ${group.id}, nextval('timeline'), ${anna.id}, 'Hallå ' || n, now() from generate_series(1, 600) n`);
    await server.runtime.db.execute(sql`
      insert into seen_marks (user_id, subject_id, position) select ${anna.id}, gen_random_uuid(), 0 from generate_series(1, 250)`);
    await ok(bo.put(`/me/blocks/${anna.id}`));

    const { body, headers } = await anna.get("/me/export");
    expect(headers["content-disposition"]).toStartWith("attachment");
    expect(body).toMatchObject({
      account: [{ email: anna.email }],
      reports: [{ description: report.description }],
      blocks: [],
    });
    expect([body.messages.length, new Set(body.messages.map(({ text }) => text)).size]).toEqual([600, 600]);
    expect(body.readMarks.filter(({ position }) => position === 0)).toHaveLength(250);
    for (const secret of [bo.email, invited, group.inviteCode, anna.refreshToken])
      expect(JSON.stringify(body)).not.toContain(secret);
    expect((await ok(bo.get("/me/export"))).blocks).toMatchObject([{ blockedId: anna.id }]);
  });
});

describe("deleting the account", () => {
  test("can erase messages, comments and replies, while a report keeps its text", async () => {
    const { anna, bo, group } = await street(server);
    const [report, alert] = [await reportBy(bo, [group]), await fire(anna, [group])];
    const lists = [`/reports/${report.id}/comments`, `/alerts/${alert.id}/replies`];
    for (const person of [anna, bo]) {
      for (const path of lists) await ok(person.post(path, { text: person.name }));
      await (
        await listen(person)
      ).socket.emitWithAck("message:send", { conversationId: group.id, text: person.name });
    }
    await ok(bo.delete("/me?eraseMessages=true"));
    for (const path of [...lists, `/conversations/${group.id}/messages`])
      expect((await ok(anna.get(path))).items).toMatchObject([{ text: anna.name }]);
    expect((await ok(anna.get(`/reports/${report.id}`))).description).toBe(report.description);
  });

  test("says beforehand which groups go, and which must be handed over", async () => {
    const { anna, bo, group } = await street(server);
    await groupOf([anna], { name: "Just me" });
    expect(await ok(anna.get("/me/deletion"))).toMatchObject({
      groupsDeleted: [{ name: "Just me" }],
      groupsToHandOver: [{ id: group.id }],
    });
    await ok(anna.patch(`/groups/${group.id}/members/${bo.id}`, { role: "coordinator" }));
    expect((await ok(anna.get("/me/deletion"))).groupsToHandOver).toEqual([]);
  });
});

test("the link that undoes a change of address lasts seven days", async () => {
  const anna = await signUp(server, "Anna");
  const link = await move(anna, anna.email, newEmail());
  await server.skip(6.9 * millisecondsInDay);
  expect((await fetch(link)).status).toBe(200);
  await server.skip(0.2 * millisecondsInDay);
  expect(await undo(link)).toBe(404);
});
