import { describe, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { invitations } from "@watch/api/invitations/tables";
import { terminalMailer } from "@watch/api/mail/mailer";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { startTestServer } from "@watch/test-utils/in-process-server";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { workbookOf } from "@watch/test-utils/workbook";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const days = 24 * 3_600_000;

async function association() {
  const secretary = await signUp(server, "Greta");
  const group = await groupOf([secretary], { name: "Linden Court", type: "homeowners" });
  const path = `/groups/${group.id}/invites`;
  const list = async (query = "", viewer = secretary) => (await ok(viewer.get(`${path}?${query}`))).items;
  const preview = (body, query = "") =>
    secretary.post(`${path}/preview?${query}`, Buffer.from(body), {
      "content-type": "application/octet-stream",
    });
  const inviteOne = async (person = {}) => {
    const email = person.email ?? newEmail();
    await ok(secretary.post(path, { people: [{ email, name: "Åsa Öberg", address: "0101", ...person }] }));
    await server.catchUp();
    return (await list(`search=${email}`))[0];
  };
  return { secretary, group, path, list, preview, inviteOne };
}

async function secondCoordinator(secretary, group) {
  const chair = await signUp(server, "Chair");
  await ok(join(group.inviteCode, chair));
  await ok(secretary.patch(`/groups/${group.id}/members/${chair.id}`, { role: "coordinator" }));
  return chair;
}

const join = async (code, person?) =>
  (person ?? (await signUp(server, "Newcomer"))).post("/groups/join", { code });
const linkIn = ({ text }) => /\S+\/join\/\w{8}/.exec(text)[0];

describe("the preview", () => {
  test("reads a workbook, takes corrections, and neither stores nor sends anything", async () => {
    const { preview, list } = await association();
    const email = newEmail();
    const workbook = workbookOf({ Residents: [["Åsa Öberg", email, { padded: 101 }, "B 7"]] });
    expect((await ok(preview(workbook))).people).toEqual([{ email, name: "Åsa Öberg", address: "0101" }]);
    const corrected = await ok(preview(workbook, "columns=ignore,email,ignore,address"));
    expect(corrected.people).toEqual([{ email, name: null, address: "B 7" }]);
    await server.catchUp();
    expect([await list(), server.mailbox.to(email)]).toEqual([[], []]);
  });

  test("refuses what it cannot read, in words", async () => {
    const { preview } = await association();
    expect(await preview("")).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining("empty") },
    });
    expect((await preview("a@example.org", "columns=phone")).status).toBe(422);
    expect((await preview(workbookOf({ A: " ".repeat(17_000_000) }))).status).toBe(413);
  });

  test("next month's list skips whoever was invited, accepted, revoked or printed, and removes nobody", async () => {
    const { secretary, group, path, preview, inviteOne } = await association();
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

describe("a personal invitation", () => {
  test("is mailed with its own link, which leads into the web app and lets in any one account", async () => {
    const { inviteOne, group } = await association();
    const { email, status } = await inviteOne({ name: "<b>Bo</b>" });
    const mail = await server.mailbox.next(email);
    expect([status, mail.subject]).toEqual(["sent", "Greta invites you to Linden Court"]);
    expect(mail.text).toContain("Hello <b>Bo</b>,");
    expect(mail.text).not.toContain(group.inviteCode);

    const link = linkIn(mail);
    const { pathname } = new URL(link);
    expect((await visitor(server).get(pathname)).headers.location).toBe(`/app${pathname}`);
    const bo = await signUp(server, "Bo");
    expect(await ok(join(link, bo))).toMatchObject({ id: group.id, membership: "active" });
    expect((await join(link, bo)).status).toBe(200);
    expect(await join(link)).toMatchObject({ status: 404, body: { code: "invitation_accepted" } });
  });

  test("lets in only one of several who try at once", async () => {
    const { code } = await (await association()).inviteOne();
    const rivals = await Promise.all(["A", "B", "C", "D"].map((name) => signUp(server, name)));
    const replies = await Promise.all(rivals.map((rival) => join(code, rival)));
    expect(replies.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 404, 404, 404]);
  });

  test("is not used up by the coordinator who tries it", async () => {
    const { secretary, inviteOne } = await association();
    const { code } = await inviteOne();
    expect((await ok(join(code, secretary))).role).toBe("coordinator");
    expect((await join(code)).status).toBe(200);
  });

  test("without an e-mail address has a code for printing", async () => {
    const { secretary, path, list } = await association();
    expect(await ok(secretary.post(path, { people: [{ name: "Bo Ek" }] }))).toMatchObject({
      queued: 0,
      paper: 1,
    });
    const [{ code }] = await list("status=paper");
    expect((await join(code.toLowerCase().replace(/(....)/, "$1 "))).status).toBe(200);
    expect((await secretary.post(path, { people: [{ name: " " }] })).status).toBe(422);
  });

  test("lasts 14 days, and sending it again gives a new code while the old one stays dead", async () => {
    const { secretary, path, list, inviteOne } = await association();
    const [early, late] = [await inviteOne(), await inviteOne()];
    await server.skip(14 * days - 3_600_000);
    expect((await join(early.code)).status).toBe(200);
    await server.skip(3_600_000);
    expect(await join(late.code)).toMatchObject({ status: 404, body: { code: "invitation_expired" } });
    expect(await list("status=expired")).toMatchObject([{ id: late.id, code: null }]);

    expect(await ok(secretary.post(`${path}/resend`, { status: "expired" }))).toEqual({ renewed: 1 });
    await server.catchUp();
    expect((await join(late.code)).status).toBe(404);
    expect((await join(linkIn(server.mailbox.to(late.email)[1]))).status).toBe(200);
    expect((await secretary.post(`${path}/${late.id}/resend`)).status).toBe(409);
  });

  test("keeps its code when sent again in time, three times a day at most", async () => {
    const { secretary, path, inviteOne } = await association();
    const { id, code, email } = await inviteOne();
    for (let time = 0; time < 3; time++) {
      expect(await ok(secretary.post(`${path}/${id}/resend`))).toMatchObject({ status: "queued", code });
      await server.catchUp();
    }
    expect((await secretary.post(`${path}/${id}/resend`)).status).toBe(429);
    expect(server.mailbox.to(email)).toHaveLength(4);
  });

  test("once revoked is neither mailed nor accepted", async () => {
    const { secretary, path, inviteOne } = await association();
    const email = newEmail();
    server.mailbox.gate = (address) => (address === email ? 450 : undefined);
    const { id, code, status } = await inviteOne({ email });
    expect(status).toBe("queued");
    await ok(secretary.delete(`${path}/${id}`));
    await server.catchUp();
    server.mailbox.gate = () => undefined;
    await server.skip(3_600_000);
    expect(server.mailbox.to(email)).toEqual([]);
    expect(await join(code)).toMatchObject({ status: 404, body: { code: "invitation_revoked" } });
  });

  test("that the mail server refuses for good is shown as failed, and its address stays out of the log", async () => {
    const email = newEmail();
    server.mailbox.gate = (address) => (address === email ? 550 : undefined);
    expect((await (await association()).inviteOne({ email })).status).toBe("failed");
    expect(server.logLines.join()).not.toContain(email);
  });
});

describe("in a group's life, a personal invitation", () => {
  test("survives a preview and a new group code, needs no approval, and labels the roster", async () => {
    const { secretary, group, inviteOne } = await association();
    const { code } = await inviteOne();
    await ok(secretary.patch(`/groups/${group.id}`, { approvalRequired: true }));
    await ok(secretary.post(`/groups/${group.id}/code`));
    const asa = await signUp(server, "Åsa");
    expect(await ok(asa.get(`/groups/preview?code=${code}`))).toMatchObject({ personal: true });
    expect((await ok(join(code, asa))).membership).toBe("active");
    const { items } = await ok(secretary.get(`/groups/${group.id}/roster`));
    expect(items.find(({ userId }) => userId === asa.id).addressLabel).toBe("0101");
  });

  test("never lifts a removal, and is not used up by the attempt", async () => {
    const { secretary, group, inviteOne } = await association();
    const barred = await signUp(server, "Barred");
    await ok(join(group.inviteCode, barred));
    await ok(secretary.delete(`/groups/${group.id}/members/${barred.id}`));
    const { code } = await inviteOne({ email: barred.email });
    expect((await join(code, barred)).status).toBe(403);
    expect((await join(code)).status).toBe(200);
  });

  test("cannot bring back someone who used it and left", async () => {
    const { group, inviteOne } = await association();
    const { code } = await inviteOne();
    const asa = await signUp(server, "Åsa");
    await ok(join(code, asa));
    await ok(asa.delete(`/groups/${group.id}/members/${asa.id}`));
    expect((await join(code, asa)).status).toBe(404);
  });

  test.each(["is removed", "deletes her account"])(
    "is void once its sender %s, and can be made anew",
    async (how) => {
      const { secretary, group, path, inviteOne } = await association();
      const chair = await secondCoordinator(secretary, group);
      const { code, email } = await inviteOne();
      await ok(
        how === "is removed"
          ? chair.delete(`/groups/${group.id}/members/${secretary.id}`)
          : secretary.delete("/me"),
      );
      expect((await join(code)).status).toBe(404);
      expect((await ok(chair.post(path, { people: [{ email }] }))).queued).toBe(1);
    },
  );

  test("is not mailed, made or accepted while the group is archived", async () => {
    const { secretary, group, path, list, preview, inviteOne } = await association();
    const email = newEmail();
    server.mailbox.gate = (address) => (address === email ? 450 : undefined);
    const { id, code } = await inviteOne({ email });
    await ok(secretary.patch(`/groups/${group.id}`, { archived: true }));
    await server.skip(3_600_000);
    expect(await list()).toMatchObject([{ status: "unsent" }]);
    const replies = await Promise.all([
      join(code),
      preview(email),
      secretary.post(path, { people: [{ email }] }),
      secretary.post(`${path}/${id}/resend`),
      secretary.delete(`${path}/${id}`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(403));
  });
});

describe("inviting", () => {
  test("is for coordinators of that group only", async () => {
    const { group, path, inviteOne } = await association();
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
    const { secretary, path } = await association();
    const body = { id: randomUUID(), people: [{ email: newEmail() }] };
    const [first, second] = await Promise.all([
      ok(secretary.post(path, body)),
      ok(secretary.post(path, body)),
    ]);
    await server.catchUp();
    expect([first.queued, second]).toEqual([1, first]);
    expect(server.mailbox.to(body.people[0].email)).toHaveLength(1);
    const other = await association();
    expect((await other.secretary.post(other.path, body)).status).toBe(409);
  });

  test("has a daily cap across an account's groups, and a list that passes it makes none", async () => {
    const { secretary, path } = await association();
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
    await server.skip(days);
    expect((await ok(secretary.post(second, flats(501)))).paper).toBe(501);
  });

  test("the list is searched without accents and paged in the order of the spreadsheet", async () => {
    const { secretary, path, list } = await association();
    await ok(secretary.post(path, { people: ["Åsa", "Bo", "Casandra"].map((name) => ({ name })) }));
    expect((await list("search=asa")).map(({ name }) => name)).toEqual(["Åsa", "Casandra"]);
    const { nextCursor } = await ok(secretary.get(`${path}?limit=2`));
    expect(await list(`cursor=${nextCursor}`)).toMatchObject([{ name: "Casandra" }]);
  });
});

describe("privacy", () => {
  test("another coordinator can neither see nor search for an address, and the log names nobody", async () => {
    const { secretary, group, path, list, inviteOne } = await association();
    const chair = await secondCoordinator(secretary, group);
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
    const { list, inviteOne } = await association();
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
    const { group, preview, inviteOne } = await association();
    const member = await signUp(server, "Member");
    await ok(join(group.inviteCode, member));
    expect((await ok(preview(`${member.email}, ${newEmail()}`))).people).toHaveLength(2);
    const shape = ({ status, name, address, byMail }) => [status, name, address, byMail];
    expect(shape(await inviteOne({ email: member.email }))).toEqual(shape(await inviteOne()));
  });

  test("an address given as a name or a label is dropped from both", async () => {
    const email = newEmail();
    const made = await (await association()).inviteOne({ email, name: `Bo <${email}>`, address: email });
    expect([made.name, made.address]).toEqual(["Bo", null]);
  });
});

test("with no mail server an invitation never counts as sent", async () => {
  const { inviteOne } = await association();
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
