import { describe, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { sessionCookieHeader } from "@watch/shared/contracts/sessions";
import { ok, visitor } from "@watch/test-utils/http";
import { asPerson, groupOf, signUp } from "@watch/test-utils/people";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { association } from "./invitation-scene";
import { serverForSuite } from "./suite";
import { fire } from "./alert-scene";

const server = await serverForSuite();
const useSheet = (code, more = {}) => visitor(server).post("/auth/invitation", { code, ...more });
const personFrom = ({ user, ...tokens }) => asPerson(server, { ...tokens, id: user.id });

async function sheetForElsa() {
  const scene = await association(server);
  const { secretary, group, path, list } = scene;
  await ok(secretary.post(path, { people: [{ name: "Elsa Berg", address: "0304", section: "B" }] }));
  const [sheet] = await list("status=paper");
  const roster = async () => (await ok(secretary.get(`/groups/${group.id}/roster?search=0304`))).items;
  return { ...scene, sheet, roster, signIn: async () => personFrom(await ok(useSheet(sheet.code))) };
}

describe("a paper invitation", () => {
  test("signs one phone in, to a new account that is named, placed and in the group", async () => {
    const { secretary, group, sheet, roster } = await sheetForElsa();
    await ok(secretary.patch(`/groups/${group.id}`, { approvalRequired: true }));
    const replies = await Promise.all(
      [1, 2, 3].map(() => useSheet(sheet.code.toLowerCase().replace(/..../g, "$& "))),
    );
    expect(replies.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 404, 404]);
    const { body } = replies.find(({ status }) => status === 200);
    expect(body.user).toMatchObject({ email: null, displayName: "Elsa Berg" });
    expect((await ok(personFrom(body).get("/groups"))).items).toMatchObject([{ id: group.id }]);
    expect(await roster()).toMatchObject([{ withoutEmail: true, sectionId: expect.any(String) }]);
    expect(JSON.stringify(await ok(secretary.get(`/groups/${group.id}/members`)))).not.toContain(
      "withoutEmail",
    );
  });

  test("is the only code that signs in, and only while it is open", async () => {
    const { secretary, group, path, sheet, inviteOne } = await sheetForElsa();
    for (const code of [group.inviteCode, (await inviteOne()).code, sheet.code.slice(0, 8)]) {
      expect((await useSheet(code)).status).toBe(400);
    }
    await ok(secretary.patch(`/groups/${group.id}`, { archived: true }));
    expect((await useSheet(sheet.code)).status).toBe(403);
    await ok(secretary.patch(`/groups/${group.id}`, { archived: false }));
    await ok(secretary.delete(`${path}/${sheet.id}`));
    expect((await useSheet(sheet.code)).body.code).toBe("invitation_revoked");
  });

  test("answers the same phone again after a lost response, for an hour", async () => {
    const { sheet } = await sheetForElsa();
    const attempt = randomUUID();
    const { user } = await ok(useSheet(sheet.code, { attempt }));
    expect((await ok(useSheet(sheet.code, { attempt }))).user.id).toBe(user.id);
    expect((await useSheet(sheet.code, { attempt: randomUUID() })).status).toBe(404);
    await server.skip(millisecondsInHour);
    expect((await useSheet(sheet.code, { attempt })).status).toBe(404);
  });

  test("keeps its resident on the roster after it expires, until it is revoked", async () => {
    const { secretary, path, sheet, list } = await sheetForElsa();
    await server.skip(15 * millisecondsInDay);
    expect(await list("status=residents")).toMatchObject([{ name: "Elsa Berg", address: "0304" }]);
    expect(await list("status=residents&sectionId=none")).toEqual([]);
    expect((await ok(secretary.post(`${path}/${sheet.id}/resend`))).code).toHaveLength(16);
    await ok(secretary.delete(`${path}/${sheet.id}`));
    expect(await list("status=residents")).toEqual([]);
  });
});

describe("a new sheet for a lost phone", () => {
  test("makes a new account in the same flat, and only then takes the old one out", async () => {
    const { secretary, group, path, sheet, roster, signIn } = await sheetForElsa();
    const lost = await signIn();
    const { code } = await ok(secretary.post(`/groups/${group.id}/members/${lost.id}/sheet`));
    expect((await ok(secretary.post(`${path}/${sheet.id}/resend`))).code).toBe(code);
    expect(await roster()).toMatchObject([{ userId: lost.id }]);

    const { user } = await ok(useSheet(code));
    expect(user.id).not.toBe(lost.id);
    expect(await roster()).toMatchObject([
      { userId: user.id, displayName: "Elsa Berg", sectionId: expect.any(String) },
    ]);
    expect((await lost.get(`/groups/${group.id}`)).status).toBe(403);
    expect((await ok(secretary.get(`/groups/${group.id}`))).memberCount).toBe(2);
  });

  test("keeps the blocks by and against her", async () => {
    const { secretary, group, signIn } = await sheetForElsa();
    const lost = await signIn();
    const [bo, cai] = [await signUp(server, "Bo"), await signUp(server, "Cai")];
    for (const person of [bo, cai]) await ok(person.post("/groups/join", { code: group.inviteCode }));
    await ok(lost.put(`/me/blocks/${bo.id}`));
    await ok(cai.put(`/me/blocks/${lost.id}`));
    const { code } = await ok(secretary.post(`/groups/${group.id}/members/${lost.id}/sheet`));
    const elsa = personFrom(await ok(useSheet(code)));
    expect((await bo.get(`/alerts/${(await fire(elsa, [group])).id}`)).status).toBe(404);
    expect((await elsa.get(`/alerts/${(await fire(cai, [group])).id}`)).status).toBe(404);
  });

  test("is not used up by a namesake with the group's code, and ends if she is removed", async () => {
    const elsa = await (await sheetForElsa()).signIn();
    const warden = await signUp(server, "Warden");
    const street = await groupOf([warden, elsa]);
    const member = `/groups/${street.id}/members/${elsa.id}`;
    await ok(warden.patch(member, { addressLabel: "7" }));
    const { code } = await ok(warden.post(`${member}/sheet`));
    await ok(
      (await signUp(server, "Elsa Berg")).post("/groups/join", {
        code: street.inviteCode,
        addressLabel: "7",
      }),
    );
    await ok(warden.delete(member));
    expect((await useSheet(code)).status).toBe(404);
  });
});

describe("a signed-in device", () => {
  const useCode = (code) => visitor(server).post("/auth/device", { code });

  test("signs in one other, which outlasts it", async () => {
    const elsa = await (await sheetForElsa()).signIn();
    const { code } = await ok(elsa.post("/me/device-code"));
    const tablet = personFrom(await ok(useCode(code)));
    expect((await useCode(code)).status).toBe(400);
    await ok(elsa.post("/auth/sign-out", { refreshToken: elsa.refreshToken }));
    expect((await ok(tablet.get("/me"))).id).toBe(elsa.id);
  });

  test("has a code that ends with time, with the next code and with signing out", async () => {
    const bo = await signUp(server, "Bo");
    const next = () => ok(bo.post("/me/device-code"));
    const signOut = () => ok(bo.post("/auth/sign-out", { refreshToken: bo.refreshToken }));
    for (const end of [() => server.skip(15 * 60_000), next, signOut]) {
      const { code } = await next();
      await end();
      expect((await useCode(code)).status).toBe(400);
    }
  });
});

test("a browser gets its session cookie both ways", async () => {
  const inBrowser = (path, code) => visitor(server).post(path, { code }, { [sessionCookieHeader]: "1" });
  const first = await inBrowser("/auth/invitation", (await sheetForElsa()).sheet.code);
  const second = await inBrowser(
    "/auth/device",
    (await ok(personFrom(first.body).post("/me/device-code"))).code,
  );
  for (const { headers } of [first, second]) expect(headers["set-cookie"][0]).toContain("HttpOnly");
});
