import { describe, expect, test } from "bun:test";
import { ok, visitor } from "@watch/test-utils/http";
import { newEmail, signUp } from "@watch/test-utils/people";
import { millisecondsInDay } from "date-fns/constants";
import { association, secondCoordinator } from "./invitation-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const join = async (code, person?) =>
  (person ?? (await signUp(server, "Newcomer"))).post("/groups/join", { code });
const linkIn = ({ text }) => /\S+\/join\/\w{8}/.exec(text)[0];

describe("a personal invitation", () => {
  test("is mailed with its own link, which leads into the web app and lets in any one account", async () => {
    const { inviteOne, group } = await association(server);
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
    const { code } = await (await association(server)).inviteOne();
    const rivals = await Promise.all(["A", "B", "C", "D"].map((name) => signUp(server, name)));
    const replies = await Promise.all(rivals.map((rival) => join(code, rival)));
    expect(replies.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 404, 404, 404]);
  });

  test("is not used up by the coordinator who tries it", async () => {
    const { secretary, inviteOne } = await association(server);
    const { code } = await inviteOne();
    expect((await ok(join(code, secretary))).role).toBe("coordinator");
    expect((await join(code)).status).toBe(200);
  });

  test("without an e-mail address has a code for printing", async () => {
    const { secretary, path, list } = await association(server);
    expect(await ok(secretary.post(path, { people: [{ name: "Bo Ek" }] }))).toMatchObject({
      queued: 0,
      paper: 1,
    });
    const [{ code }] = await list("status=paper");
    expect((await join(code.toLowerCase().replace(/(....)/, "$1 "))).status).toBe(200);
    expect((await secretary.post(path, { people: [{ name: " " }] })).status).toBe(422);
  });

  test("lasts 14 days, and sending it again gives a new code while the old one stays dead", async () => {
    const { secretary, path, list, inviteOne } = await association(server);
    const [early, late] = [await inviteOne(), await inviteOne()];
    await server.skip(14 * millisecondsInDay - 3_600_000);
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
    const { secretary, path, inviteOne } = await association(server);
    const { id, code, email } = await inviteOne();
    for (let time = 0; time < 3; time++) {
      expect(await ok(secretary.post(`${path}/${id}/resend`))).toMatchObject({ status: "queued", code });
      await server.catchUp();
    }
    expect((await secretary.post(`${path}/${id}/resend`)).status).toBe(429);
    expect(server.mailbox.to(email)).toHaveLength(4);
  });

  test("once revoked is neither mailed nor accepted", async () => {
    const { secretary, path, inviteOne } = await association(server);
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
    expect((await (await association(server)).inviteOne({ email })).status).toBe("failed");
    expect(server.logLines.join()).not.toContain(email);
  });
});

describe("in a group's life, a personal invitation", () => {
  test("survives a preview and a new group code, needs no approval, and labels the roster", async () => {
    const { secretary, group, inviteOne } = await association(server);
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
    const { secretary, group, inviteOne } = await association(server);
    const barred = await signUp(server, "Barred");
    await ok(join(group.inviteCode, barred));
    await ok(secretary.delete(`/groups/${group.id}/members/${barred.id}`));
    const { code } = await inviteOne({ email: barred.email });
    expect((await join(code, barred)).status).toBe(403);
    expect((await join(code)).status).toBe(200);
  });

  test("cannot bring back someone who used it and left", async () => {
    const { group, inviteOne } = await association(server);
    const { code } = await inviteOne();
    const asa = await signUp(server, "Åsa");
    await ok(join(code, asa));
    await ok(asa.delete(`/groups/${group.id}/members/${asa.id}`));
    expect((await join(code, asa)).status).toBe(404);
  });

  test("is void once its sender is removed, and can be made anew", async () => {
    const { secretary, group, path, inviteOne } = await association(server);
    const chair = await secondCoordinator(server, secretary, group);
    const { code, email } = await inviteOne();
    await ok(chair.delete(`/groups/${group.id}/members/${secretary.id}`));
    expect((await join(code)).status).toBe(404);
    expect((await ok(chair.post(path, { people: [{ email }] }))).queued).toBe(1);
  });

  test("is not mailed, made or accepted while the group is archived", async () => {
    const { secretary, group, path, list, preview, inviteOne } = await association(server);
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
