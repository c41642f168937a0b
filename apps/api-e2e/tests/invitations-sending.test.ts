import { describe, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { invitations } from "@watch/api/features/invitations/tables";
import { terminalMailer } from "@watch/api/platform/mail/mailer";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { startTestServer } from "@watch/test-utils/in-process-server";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { workbookOf } from "@watch/resident-list/test/workbook";
import { millisecondsInDay } from "date-fns/constants";
import { association, secondCoordinator } from "./invitation-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const join = async (code, person?) =>
  (person ?? (await signUp(server, "Newcomer"))).post("/groups/join", { code });

describe("the preview", () => {
  test("reads a workbook, takes corrections, and neither stores nor sends anything", async () => {
    const { preview, list } = await association(server);
    const email = newEmail();
    const workbook = workbookOf({ Residents: [["Åsa Öberg", email, { padded: 101 }, "B 7"]] });
    expect((await ok(preview(workbook))).people).toEqual([{ email, name: "Åsa Öberg", address: "0101" }]);
    const corrected = await ok(preview(workbook, "columns=ignore,email,ignore,address"));
    expect(corrected.people).toEqual([{ email, name: null, address: "B 7" }]);
    await server.catchUp();
    expect([await list(), server.mailbox.to(email)]).toEqual([[], []]);
  });

  test("refuses what it cannot read, in words", async () => {
    const { preview } = await association(server);
    expect(await preview("")).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining("empty") },
    });
    expect((await preview("a@example.org", "columns=phone")).status).toBe(422);
    expect((await preview(workbookOf({ A: " ".repeat(17_000_000) }))).status).toBe(413);
  });

  test("next month's list skips whoever was invited, accepted, revoked or printed, and removes nobody", async () => {
    const { secretary, group, path, preview, inviteOne } = await association(server);
    const [accepted, revoked, waiting] = [await inviteOne(), await inviteOne(), await inviteOne()];
    await ok(join(accepted.code));
    await ok(secretary.delete(`${path}/${revoked.id}`));
    await ok(secretary.post(path, { people: [{ name: "Bo Ek", address: "0201" }] }));

    const emails = [accepted.email, revoked.email, waiting.email.toUpperCase(), "new@example.org"];
    const next = await ok(
      preview(`Name,Email,Flat\nBo Ek,,0201\n${emails.map((email) => `X,${email},1`).join("\n")}`),
    );
    expect(next.people.map(({ email }) => email)).toEqual(["new@example.org"]);
    expect(next.skipped.map(({ reason }) => reason)).toEqual(Array(4).fill("already_invited"));
    const people = emails.map((email) => ({ email }));
    expect(await ok(secretary.post(path, { people }))).toMatchObject({ queued: 1, skipped: 3 });
    expect((await ok(secretary.get(`/groups/${group.id}`))).memberCount).toBe(2);
  });
});

describe("inviting", () => {
  test("is for coordinators of that group only", async () => {
    const { group, path, inviteOne } = await association(server);
    const { id } = await inviteOne();
    const member = await signUp(server, "Member");
    await ok(join(group.inviteCode, member));
    const replies = await Promise.all([
      member.get(path),
      member.get(`${path}/counts`),
      member.post(path, { people: [{ email: newEmail() }] }),
      member.post(`${path}/preview`, Buffer.from("a@example.org")),
      member.post(`${path}/resend`, { status: "failed" }),
      member.post(`${path}/${id}/resend`),
      member.delete(`${path}/${id}`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(403));
    const other = await groupOf([member]);
    expect((await member.delete(`/groups/${other.id}/invites/${id}`)).status).toBe(404);
  });

  test("twice with one id gives the first answer and one mail", async () => {
    const { secretary, path } = await association(server);
    const body = { id: randomUUID(), people: [{ email: newEmail() }] };
    const [first, second] = await Promise.all([
      ok(secretary.post(path, body)),
      ok(secretary.post(path, body)),
    ]);
    await server.catchUp();
    expect([first.queued, second]).toEqual([1, first]);
    expect(server.mailbox.to(body.people[0].email)).toHaveLength(1);
    const other = await association(server);
    expect((await other.secretary.post(other.path, body)).status).toBe(409);
  });

  test("has a daily cap across an account's groups, and a list that passes it makes none", async () => {
    const { secretary, path } = await association(server);
    const flats = (count) => ({
      people: Array.from({ length: count }, (_, flat) => ({ address: `${flat}` })),
    });
    expect((await secretary.post(path, flats(2001))).status).toBe(422);
    await ok(secretary.post(path, flats(2000)));
    const second = `/groups/${(await groupOf([secretary])).id}/invites`;
    expect(await secretary.post(second, flats(501))).toMatchObject({
      status: 429,
      body: { code: "daily_cap" },
    });
    expect((await ok(secretary.get(second))).items).toEqual([]);
    await server.skip(millisecondsInDay);
    expect((await ok(secretary.post(second, flats(501)))).paper).toBe(501);
  });

  test("the list is searched without accents and paged in the order of the spreadsheet", async () => {
    const { secretary, path, list } = await association(server);
    await ok(secretary.post(path, { people: ["Åsa", "Bo", "Casandra"].map((name) => ({ name })) }));
    expect((await list("search=asa")).map(({ name }) => name)).toEqual(["Åsa", "Casandra"]);
    const { nextCursor } = await ok(secretary.get(`${path}?limit=2`));
    expect(await list(`cursor=${nextCursor}`)).toMatchObject([{ name: "Casandra" }]);
  });
});

describe("privacy", () => {
  test("another coordinator can neither see nor search for an address, and the log names nobody", async () => {
    const { secretary, group, path, list, inviteOne } = await association(server);
    const chair = await secondCoordinator(server, secretary, group);
    const { id, email } = await inviteOne();
    expect(await list("", chair)).toMatchObject([{ name: "Åsa Öberg", email: null }]);
    expect(await list(`search=${email}`, chair)).toEqual([]);
    expect((await ok(chair.post(`${path}/${id}/resend`))).email).toBeNull();
    await ok(chair.delete(`${path}/${id}`));

    const { items } = await ok(chair.get(`/groups/${group.id}/log`));
    expect(items.slice(0, 3).map(({ action }) => action)).toEqual([
      "invitation_revoked",
      "invitation_resent",
      "invited",
    ]);
    expect(JSON.stringify(items)).not.toMatch(/@|Åsa/);
  });

  test("an accepted invitation forgets its person, in answers and in the database", async () => {
    const { list, inviteOne } = await association(server);
    const { id, code, email } = await inviteOne();
    const asa = await signUp(server, "Åsa");
    await ok(join(code, asa));
    expect(await list()).toMatchObject([
      { status: "accepted", email: null, name: null, address: null, code: null },
    ]);
    expect(await list(`search=${email}`)).toEqual([]);
    const stored = JSON.stringify(
      (await server.runtime.db.select().from(invitations)).find((row) => row.id === id),
    );
    for (const secret of [email, asa.id, "berg", '"0101']) expect(stored).not.toContain(secret);
  });

  test("an address with an account, even a member's, is treated like any other", async () => {
    const { group, preview, inviteOne } = await association(server);
    const member = await signUp(server, "Member");
    await ok(join(group.inviteCode, member));
    expect((await ok(preview(`${member.email}, ${newEmail()}`))).people).toHaveLength(2);
    const shape = ({ status, name, address, byMail }) => [status, name, address, byMail];
    expect(shape(await inviteOne({ email: member.email }))).toEqual(shape(await inviteOne()));
  });

  test("an address given as a name or a label is dropped from both", async () => {
    const email = newEmail();
    const made = await (
      await association(server)
    ).inviteOne({ email, name: `Bo <${email}>`, address: email });
    expect([made.name, made.address]).toEqual(["Bo", null]);
  });
});

test("with no mail server an invitation never counts as sent", async () => {
  const { inviteOne } = await association(server);
  const { mailer } = server.runtime;
  server.runtime.mailer = terminalMailer();
  const made = await inviteOne().finally(() => (server.runtime.mailer = mailer));
  expect(made).toMatchObject({ status: "unsent", code: expect.any(String) });
});

test("400 invitations all go in the end, through refusals and a restart, behind a sign-in code", async () => {
  const busy = await startTestServer({ durable: true });
  try {
    const secretary = await signUp(busy, "Greta");
    const path = `/groups/${(await groupOf([secretary])).id}/invites`;
    const counts = () => ok(secretary.get(`${path}/counts`));
    const people = Array.from({ length: 400 }, (_, flat) => ({ email: `flat-${flat}@example.org` }));
    let taken = 0;
    busy.mailbox.gate = () => (++taken > 25 ? 450 : undefined);
    await ok(secretary.post(path, { people }));
    await eventually(async () => (await counts()).sent === 25);
    expect(await counts()).toMatchObject({ sent: 25, queued: 375, failed: 0 });

    // The mail server now stalls until the sign-in code waits behind everything that is due.
    const stall = Promise.withResolvers();
    const tried = [];
    await busy.restart(() => {
      busy.mailbox.gate = (address) => {
        tried.push(address);
        return stall.promise;
      };
    });
    const finished = busy.skip(3_600_000);
    await ok(visitor(busy).post("/auth/request", { email: "late@example.org" }));
    stall.resolve(undefined);
    await finished;
    await busy.skip(3_600_000);

    expect(tried.indexOf("late@example.org")).toBeWithin(0, 50);
    expect(await counts()).toMatchObject({ sent: 400, queued: 0, failed: 0 });
    expect(people.filter(({ email }) => busy.mailbox.to(email).length !== 1)).toEqual([]);
  } finally {
    await busy.stop();
  }
});
