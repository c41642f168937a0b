import { describe, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { groups } from "@watch/api/features/groups/tables";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import { rates, sizes } from "@watch/shared/limits";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { eq } from "drizzle-orm";
import { cast, noticesFor, refusalOf, rolesIn } from "./group-scenes";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

describe("creating", () => {
  test("the creator is coordinator, and the group starts with the rules of its type", async () => {
    const [anna] = await cast(server, "Anna");
    const group = await ok(anna.post("/groups", { name: "  Oak Court  ", type: "renters" }));
    expect(group).toMatchObject({
      name: "Oak Court",
      role: "coordinator",
      archived: false,
      pinnedNotice: null,
      rules: groupTypeWords("renters").starterRules,
    });
    expect(group.inviteCode).toMatch(/^[^01258BILOSUVZ]{8}$/);
    expect((await groupOf([anna], { rules: "" })).rules).toBe("");
  });

  test("a name has 3 to 60 characters, and the type is one of five", async () => {
    const [anna] = await cast(server, "Anna");
    const faults = async (body) => Object.keys((await anna.post("/groups", body)).body.fields);
    expect(await faults({ name: " ab ", type: "watch" })).toEqual(["name"]);
    expect(await faults({ name: "a".repeat(61), type: "club" })).toEqual(["name", "type"]);
  });

  test("Create pressed twice makes one group, and nobody else can use its id", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const body = { id: randomUUID(), name: "Birch Lane", type: "watch" };
    const [first, second] = await Promise.all([
      ok(anna.post("/groups", body)),
      ok(anna.post("/groups", body)),
    ]);
    expect(second).toEqual(first);
    expect((await ok(anna.get("/groups"))).items).toHaveLength(1);
    expect(await refusalOf(bo.post("/groups", body))).toBe("409 id_taken");
  });
});

describe("joining", () => {
  test("a code works as people type it or paste it, and as a whole link", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const { id, inviteCode } = await groupOf([anna]);
    const [head, tail] = [inviteCode.slice(0, 4), inviteCode.slice(4)];
    for (const typed of [
      ` ${head.toLowerCase()} ${tail} `,
      `${head}–${tail}\n`,
      `Join us: ${server.url}/join/${inviteCode}?from=poster`,
    ]) {
      expect((await ok(bo.get(`/groups/preview?code=${encodeURIComponent(typed)}`))).id).toBe(id);
      expect((await ok(bo.post("/groups/join", { code: typed }))).id).toBe(id);
    }
  });

  test("the preview shows the group and no member, and joins nothing", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const { id, inviteCode, rules } = await groupOf([anna], { description: "Nos. 1 to 40" });
    await ok(anna.patch(`/groups/${id}`, { pinnedNotice: "The gate code is 1234" }));
    expect(await ok(bo.get(`/groups/preview?code=${inviteCode}`))).toEqual({
      id,
      name: "Birch Lane Watch",
      type: "watch",
      description: "Nos. 1 to 40",
      rules,
      memberCount: 1,
      archived: false,
      approvalRequired: false,
      membership: "none",
      personal: false,
    });
    expect(await refusalOf(bo.get(`/groups/${id}`))).toBe("403 not_member");
  });

  test("a member sees names and roles, but no e-mail address, address label or code", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const { id, inviteCode } = await groupOf([anna]);
    await ok(anna.patch(`/groups/${id}/members/${anna.id}`, { addressLabel: "Birch Lane 7" }));
    const seen = [
      await ok(bo.post("/groups/join", { code: inviteCode })),
      await ok(bo.get("/groups")),
      await ok(bo.get(`/groups/${id}/members`)),
    ];
    expect(await rolesIn(id, bo)).toEqual({ Anna: "coordinator", Bo: "member" });
    for (const secret of [anna.email, "Birch Lane 7", inviteCode])
      expect(JSON.stringify(seen)).not.toContain(secret);
    expect((await ok(bo.get(`/groups/${id}/members?search=birch`))).items).toEqual([]);
  });

  test("Join pressed twice makes one membership, and a coordinator who enters her own code is unchanged", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const { id, inviteCode: code } = await groupOf([anna]);
    const [before] = (await ok(anna.get(`/groups/${id}/members`))).items;
    await Promise.all([bo, bo, anna].map((person) => ok(person.post("/groups/join", { code }))));
    expect((await ok(anna.get(`/groups/${id}/members`))).items).toMatchObject([before, { userId: bo.id }]);
    expect((await ok(anna.get(`/groups/${id}`))).memberCount).toBe(2);
    expect(await noticesFor(server, anna)).toEqual(["Bo has joined."]);
  });

  test("a join is told to coordinators, and sets no member's app fetching", async () => {
    const [anna, bo, cia] = await cast(server, "Anna", "Bo", "Cia");
    const { id, inviteCode } = await groupOf([anna, bo]);
    const [annas, bos] = await Promise.all([listen(anna), listen(bo)]);
    await ok(cia.post("/groups/join", { code: inviteCode }));
    await annas.waitFor("notice:new", ({ body }) => body === "Cia has joined.");
    await ok(bo.patch("/me", { displayName: "Bo" }));
    await bos.waitFor("stale", ({ paths }) => paths.includes("/me"));
    expect(bos.events).toHaveLength(1);
    expect(annas.received("stale")[0].paths).toContain(`/groups/${id}/*`);
  });

  test("a regenerated code is dead, and the new one works", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const { id, inviteCode: old } = await groupOf([anna]);
    const { inviteCode } = await ok(anna.post(`/groups/${id}/code`));
    expect(await refusalOf(bo.post("/groups/join", { code: old }))).toBe("404 unknown_code");
    expect((await ok(bo.post("/groups/join", { code: inviteCode }))).membership).toBe("active");
  });

  test("wrong guesses stop one account for a while, and nobody else on its Wi-Fi", async () => {
    const [anna, guesser, bo] = await cast(server, "Anna", "Guesser", "Bo");
    const { inviteCode: code } = await groupOf([anna]);
    const { most, perMs } = rates.wrongJoinCodesPerPerson;
    for (let guess = 0; guess < most; guess += 2) {
      expect((await guesser.get("/groups/preview?code=AAAAAAAA")).status).toBe(404);
      expect((await guesser.post("/groups/join", { code: "AAAAAAAA" })).status).toBe(404);
    }
    expect((await guesser.get(`/groups/preview?code=${code}`)).status).toBe(429);
    expect((await bo.post("/groups/join", { code })).status).toBe(200);
    await server.skip(perMs);
    expect((await guesser.post("/groups/join", { code })).status).toBe(200);
  });

  test("a full group takes nobody more", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const { id, inviteCode: code } = await groupOf([anna]);
    await server.runtime.db
      .update(groups)
      .set({ memberCount: sizes.membersPerGroup })
      .where(eq(groups.id, id));
    expect(await refusalOf(bo.post("/groups/join", { code }))).toBe("409 group_full");
  });

  test("a person who is in as many groups as one can be is told so", async () => {
    const [anna, bo] = await cast(server, "Anna", "Bo");
    const { inviteCode: code } = await groupOf([anna]);
    for (let made = 1; made <= sizes.groupsPerPerson; made++) {
      await groupOf([bo]);
      if (made % rates.newGroupsPerPerson.most === 0) await server.skip(rates.newGroupsPerPerson.perMs);
    }
    expect(await refusalOf(bo.post("/groups/join", { code }))).toBe("409 too_many_groups");
    expect(await refusalOf(bo.post("/groups", { name: "One more", type: "other" }))).toBe(
      "409 too_many_groups",
    );
  });
});

describe("approval", () => {
  async function waiting() {
    const [anna, bo, cia] = await cast(server, "Anna", "Bo", "Cia");
    const { id, inviteCode: code } = await groupOf([anna, bo]);
    await ok(anna.patch(`/groups/${id}`, { approvalRequired: true, pinnedNotice: "For members" }));
    const asked = await ok(cia.post("/groups/join", { code, addressLabel: "Birch Lane 9" }));
    const answer = (approve) => anna.post(`/groups/${id}/requests/${cia.id}`, { approve });
    return { anna, bo, cia, id, code, asked, answer };
  }

  test("the joiner waits and sees nothing, and only coordinators hear of it, once", async () => {
    const { anna, bo, cia, id, code, asked } = await waiting();
    expect(asked.membership).toBe("pending");
    expect(JSON.stringify(asked)).not.toContain("For members");
    expect(await ok(cia.post("/groups/join", { code }))).toEqual(asked);
    for (const path of ["", "/members"]) expect((await cia.get(`/groups/${id}${path}`)).status).toBe(403);
    expect((await ok(cia.get("/groups"))).items).toEqual([]);
    expect(await noticesFor(server, anna)).toEqual(["Bo has joined.", "Cia asks to join."]);
    expect(await noticesFor(server, bo)).toEqual(["Pinned notice: For members"]);
    expect((await ok(anna.get(`/groups/${id}/requests`))).items).toMatchObject([
      { displayName: "Cia", addressLabel: "Birch Lane 9" },
    ]);
    expect(await ok(anna.get(`/groups/${id}`))).toMatchObject({ memberCount: 2, waitingCount: 1 });
  });

  test("an approved joiner is told, and is a member with the address that they gave", async () => {
    const { cia, id, answer } = await waiting();
    await ok(answer(true));
    expect(await ok(cia.get(`/groups/${id}`))).toMatchObject({
      role: "member",
      addressLabel: "Birch Lane 9",
    });
    expect(await noticesFor(server, cia)).toEqual([expect.stringContaining("approved")]);
    expect((await ok(cia.get("/join-requests"))).items).toEqual([]);
  });

  test("a declined joiner is told, stays out, and may ask again", async () => {
    const { cia, id, code, answer } = await waiting();
    await ok(answer(false));
    expect(await noticesFor(server, cia)).toEqual([expect.stringContaining("declined")]);
    expect((await ok(cia.get("/join-requests"))).items).toMatchObject([{ groupId: id, declined: true }]);
    expect((await answer(true)).status).toBe(404);
    await ok(cia.post("/groups/join", { code }));
    expect((await answer(true)).status).toBe(204);
  });

  test("a withdrawn request cannot be approved", async () => {
    const { cia, id, answer } = await waiting();
    await ok(cia.delete(`/join-requests/${id}`));
    expect((await answer(true)).status).toBe(404);
    expect((await cia.get(`/groups/${id}`)).status).toBe(403);
  });

  test("a personal invitation needs no approval, and ends the wait", async () => {
    const { anna, cia, id } = await waiting();
    await ok(
      anna.post(`/groups/${id}/invites`, { people: [{ email: `home-${cia.email}`, address: "No. 9" }] }),
    );
    const { text } = await server.mailbox.next(`home-${cia.email}`);
    expect(await ok(cia.post("/groups/join", { code: /\S+\/join\/\w+/.exec(text)?.[0] }))).toMatchObject({
      membership: "active",
      addressLabel: "No. 9",
    });
    expect(await ok(anna.get(`/groups/${id}/summary`))).toMatchObject({ invited: 0, joined: 3, waiting: 0 });
  });
});
