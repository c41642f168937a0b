import { describe, expect, test } from "bun:test";
import { ok, visitor } from "@watch/test-utils/http";
import { newEmail, signUp } from "@watch/test-utils/people";
import { millisecondsInDay } from "date-fns/constants";
import { association, secondCoordinator } from "./invitation-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const join = async (code, person?, more = {}) =>
  (person ?? (await signUp(server, "Newcomer"))).post("/groups/join", { code, ...more });
const look = (body) => visitor(server).post("/auth/invitation/preview", body);

test("the mailed link fills in the e-mail address, which neither the code nor guessing reveals", async () => {
  const { secretary, path } = await association(server);
  const email = newEmail();
  const note = "The minutes are at linden.example/minutes";
  await ok(secretary.post(path, { note, people: [{ email, name: "Bo Ek", address: "0201" }] }));
  const { text } = await server.mailbox.next(email);
  expect(text).toContain(`Greta writes: ${note}`);
  const [, code, key] = /\/join\/(\w+)\?key=(\w+)/.exec(text);
  const link = `/join/${code}?key=${key}`;
  expect((await visitor(server).get(link)).headers.location).toBe(`/app${link}`);
  for (const body of [{ code }, { code, key: "guess" }]) {
    expect(await ok(look(body))).toMatchObject({
      groupName: "Linden Court",
      personal: { name: "Bo Ek", address: "0201", email: null },
    });
  }
  for (let guess = 0; guess < 100; guess++) expect((await look({ code: "AAAAAAAA" })).status).toBe(404);
  expect((await look({ code })).status).toBe(429);
  expect((await ok(look({ code, key }))).personal.email).toBe(email);
});

describe("an invited person who joins with the group's code", () => {
  test("gets their flat, needs no approval, and leaves no invitation for another account", async () => {
    const { secretary, group, inviteOne } = await association(server);
    await ok(secretary.patch(`/groups/${group.id}`, { approvalRequired: true }));
    const { code, email } = await inviteOne();
    const asa = await signUp(server, "Åsa", email);
    expect(await ok(join(group.inviteCode, asa))).toMatchObject({
      membership: "active",
      addressLabel: "0101",
    });
    expect((await join(code)).body.code).toBe("invitation_accepted");
  });

  test("after it has expired, waits for approval and then gets their flat", async () => {
    const { secretary, group, list, inviteOne } = await association(server);
    await ok(secretary.patch(`/groups/${group.id}`, { approvalRequired: true }));
    const asa = await signUp(server, "Åsa", (await inviteOne()).email);
    await server.skip(15 * millisecondsInDay);
    expect((await ok(join(group.inviteCode, asa))).membership).toBe("pending");
    await ok(secretary.post(`/groups/${group.id}/requests/${asa.id}`, { approve: true }));
    expect((await ok(asa.get(`/groups/${group.id}`))).addressLabel).toBe("0101");
    expect(await list("status=residents")).toEqual([]);
  });

  test("is no longer on paper, if name and place are the same", async () => {
    const { secretary, group, path, list } = await association(server);
    await ok(
      secretary.post(path, { people: ["0201", "0202"].map((address) => ({ name: "Bo Ek", address })) }),
    );
    await ok(join(group.inviteCode, await signUp(server, "bo ek"), { addressLabel: "0201" }));
    expect(await list("status=residents")).toMatchObject([{ address: "0202" }]);
  });
});

test("a failed invitation is corrected, and the next list is read with either address", async () => {
  const { secretary, path, preview, inviteOne } = await association(server);
  const [wrong, right] = [newEmail(), newEmail()];
  server.mailbox.gate = (address) => (address === wrong ? 550 : undefined);
  const { id, code } = await inviteOne({ email: wrong });
  const correct = (email) => secretary.patch(`${path}/${id}`, { email });
  expect((await correct((await inviteOne({ name: "Bo" })).email)).status).toBe(422);
  await Promise.all([ok(correct(right)), ok(correct(right))]);
  await server.catchUp();
  expect(server.mailbox.to(right)).toHaveLength(1);
  expect((await join(code)).status).toBe(404);
  for (const email of [wrong, right]) {
    expect((await ok(preview(email))).skipped).toMatchObject([{ reason: "already_invited" }]);
    expect((await ok(secretary.post(path, { people: [{ email }] }))).skipped).toBe(1);
  }
  const paper = await ok(correct(null));
  expect((await visitor(server).post("/auth/invitation", { code: paper.code })).status).toBe(200);
});

test("a slip that was corrected in the preview is not asked about again", async () => {
  const { secretary, path, preview } = await association(server);
  const skipped = async () => (await ok(preview("Name,Email,Flat\nZoe Ek,zoe@example,0401"))).skipped;
  expect(await skipped()).toMatchObject([{ reason: "malformed_email" }]);
  await ok(
    secretary.post(path, {
      people: [{ name: "Zoe Ek", address: "0401", email: newEmail(), corrected: true }],
    }),
  );
  expect(await skipped()).toMatchObject([{ reason: "already_invited" }]);
});

test("a removed member is not mailed a link, the coordinator is warned, and allowing back keeps the flat", async () => {
  const { secretary, group, path } = await association(server);
  const bo = await signUp(server, "Bo");
  await ok(join(group.inviteCode, bo, { addressLabel: "0707" }));
  await ok(secretary.delete(`/groups/${group.id}/members/${bo.id}`));
  expect(await ok(secretary.post(path, { people: [{ email: bo.email }] }))).toMatchObject({
    queued: 0,
    barred: 1,
  });
  await server.catchUp();
  expect(server.mailbox.to(bo.email).filter(({ text }) => text.includes("/join/"))).toEqual([]);
  await ok(secretary.delete(`/groups/${group.id}/removed/${bo.id}`));
  expect((await ok(join(group.inviteCode, bo))).addressLabel).toBe("0707");
});

test("an invitation sent to someone who was a member already ends with their removal", async () => {
  const { secretary, group, inviteOne } = await association(server);
  const bo = await signUp(server, "Bo");
  await ok(join(group.inviteCode, bo));
  const { code } = await inviteOne({ email: bo.email });
  await ok(secretary.delete(`/groups/${group.id}/members/${bo.id}`));
  expect((await join(code)).status).toBe(404);
});

test("archiving a group tells those who asked to join, and ends their wait", async () => {
  const { secretary, group } = await association(server);
  await ok(secretary.patch(`/groups/${group.id}`, { approvalRequired: true }));
  const bo = await signUp(server, "Bo");
  await ok(join(group.inviteCode, bo));
  await ok(secretary.patch(`/groups/${group.id}`, { archived: true }));
  await server.catchUp();
  expect((await ok(bo.get("/join-requests"))).items).toEqual([]);
  expect((await ok(bo.get("/notices"))).items).toMatchObject([{ body: expect.stringContaining("archived") }]);
});

test.each([
  ["hands over", (path, old, next) => old.post(`${path}/hand-over`, { userId: next.id, leave: true })],
  ["moves out", (path, old, next) => next.delete(`${path}/members/${old.id}?movedOut=true`)],
  ["deletes her account", (_path, old) => old.delete("/me")],
])(
  "when a coordinator %s, her invitations and revocations stay, without their addresses",
  async (_how, go) => {
    const { secretary, group, path, list } = await association(server);
    const chair = await secondCoordinator(server, secretary, group);
    const people = [{ email: newEmail() }, { email: newEmail() }];
    await ok(secretary.post(path, { people, note: "Knock on my door" }));
    await server.catchUp();
    const [open, revoked] = await list();
    await ok(secretary.delete(`${path}/${revoked.id}`));
    await ok(go(`/groups/${group.id}`, secretary, chair));

    const rows = await list("", chair);
    expect(rows).toMatchObject([
      { status: "sent", email: null },
      { status: "revoked", email: null },
    ]);
    expect(rows[0].number).not.toBe(rows[1].number);
    expect((await ok(chair.post(path, { people }))).skipped).toBe(2);
    expect((await ok(chair.post(`${path}/${open.id}/resend`))).email).toBeNull();
    await server.catchUp();
    const again = server.mailbox.to(open.email)[1];
    expect(again.subject).toBe("Chair invites you to Linden Court");
    expect(again.text).not.toMatch(/Greta|Knock/);
    expect((await join(open.code)).status).toBe(200);
  },
);

test("a member with an open invitation's name and place is not also shown as on paper", async () => {
  const { group, list, inviteOne } = await association(server);
  const member = await signUp(server, "Åsa Öberg");
  await ok(member.post("/groups/join", { code: group.inviteCode, addressLabel: "0101" }));
  await inviteOne();
  await inviteOne({ address: "0202" });
  expect(await list("status=residents")).toMatchObject([{ address: "0202" }]);
});
