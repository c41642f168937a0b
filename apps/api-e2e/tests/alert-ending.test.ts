import { describe, expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const activeIds = async (person) => (await ok(person.get("/alerts?status=active"))).items.map(({ id }) => id);

describe("the home address", () => {
  test("goes with the alert unless they are away, and a day after the end is erased, with the position rounded", async () => {
    const { anna, bo, group } = await street(server);
    await ok(anna.patch("/me", { home: { street: "Mill Road 4", stair: "B", floor: "7", flat: "1702" } }));
    const { id } = await fire(anna, [group], { lat: 59.312345, lng: 18.067891, accuracyM: 8 });
    const seenByBo = () => ok(bo.get(`/alerts/${id}`));
    expect((await seenByBo()).homeAddress).toBe("Mill Road 4, stair B, floor 7, flat 1702");

    await ok(anna.patch(`/alerts/${id}`, { awayFromHome: true }));
    expect(await seenByBo()).toMatchObject({ homeAddress: null, door: null, lat: 59.312345 });
    await ok(anna.patch(`/alerts/${id}`, { awayFromHome: false }));
    await ok(anna.post(`/alerts/${id}/resolve`));
    await server.skip(23 * millisecondsInHour);
    expect((await seenByBo()).homeAddress).toContain("Mill Road");
    await server.skip(millisecondsInHour);
    expect(await seenByBo()).toMatchObject({
      homeAddress: null,
      door: null,
      lat: 59.312,
      lng: 18.068,
      accuracyM: 100,
    });
    // The time of a line may end in the same digits.
    expect(server.logLines.join()).not.toMatch(/(?<!:\d\d:)59\.31|Mill Road/);
  });
});

describe("ending", () => {
  test("an all-clear stops being one while its sender has a new alert, and only until that ends", async () => {
    const { anna, bo, group } = await street(server);
    const phone = await listen(bo);
    const first = await fire(anna, [group]);
    await ok(anna.post(`/alerts/${first.id}/resolve`));
    await server.skip(2 * millisecondsInMinute);
    const second = await fire(anna, [group]);
    const doubted = await phone.waitFor("alert:update", ({ anotherIsActive }) => anotherIsActive);
    expect(doubted).toMatchObject({ id: first.id, outcome: "safe" });

    await ok(anna.post(`/alerts/${second.id}/resolve`));
    expect(
      await phone.waitFor(
        "alert:update",
        ({ id, revision }) => id === first.id && revision > doubted.revision,
      ),
    ).toMatchObject({ anotherIsActive: false });
  });

  test("after 12 hours it ends as unconfirmed, which is no all-clear", async () => {
    const { anna, bo, group } = await street(server);
    const phone = await listen(bo);
    const { id } = await fire(anna, [group]);
    await server.skip(12 * millisecondsInHour - millisecondsInMinute);
    expect(await activeIds(bo)).toEqual([id]);
    await server.skip(millisecondsInMinute);
    expect(await activeIds(bo)).toEqual([]);
    expect(await phone.waitFor("alert:update")).toMatchObject({ status: "resolved", outcome: "unconfirmed" });
    const notice = await phone.waitFor("notice:new", ({ topic, rings }) => topic === "alert" && !rings);
    expect(notice.title).toBe("Ended, nobody confirmed that Anna is safe");
  });

  test("once ended, it cannot be reopened in a group that is archived or has removed its sender", async () => {
    const { anna, bo, cai, group } = await street(server);
    const [bos, cais] = [await fire(bo, [group]), await fire(cai, [group])];
    await ok(bo.post(`/alerts/${bos.id}/resolve`));
    await ok(cai.post(`/alerts/${cais.id}/resolve`));
    await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
    expect((await bo.post(`/alerts/${bos.id}/reopen`)).body.code).toBe("cannot_reopen");
    await ok(anna.patch(`/groups/${group.id}`, { archived: true }));
    expect((await cai.post(`/alerts/${cais.id}/reopen`)).body.code).toBe("cannot_reopen");
  });

  test("it can be reopened once, which tells everyone again and counts afresh", async () => {
    const { anna, bo, group } = await street(server);
    const { id } = await fire(anna, [group]);
    await ok(bo.post(`/alerts/${id}/responses`, { status: "coming" }));
    await ok(anna.post(`/alerts/${id}/resolve`));
    const phone = await listen(bo);

    const reopened = await ok(anna.post(`/alerts/${id}/reopen`));
    expect(reopened).toMatchObject({
      status: "active",
      helpers: [],
      reach: { members: 2, seen: 0, coming: 0 },
    });
    expect((await phone.waitFor("alert:new")).reopenedAt).toBe(reopened.reopenedAt);
    expect((await ok(anna.post(`/alerts/${id}/reopen`))).revision).toBe(reopened.revision);
    await ok(anna.post(`/alerts/${id}/resolve`));
    expect((await anna.post(`/alerts/${id}/reopen`)).status).toBe(409);
  });

  test("a coordinator closes it for their own group only, by name; a member cannot", async () => {
    const { anna, bo, cai, group } = await street(server);
    const dee = await signUp(server, "Dee");
    const other = await groupOf([dee, bo]);
    const { id } = await fire(bo, [group, other]);
    const close = (person, groupId) =>
      person.post(`/alerts/${id}/closures`, { groupId, reason: "The brigade is here" });
    expect([(await close(cai, group.id)).status, (await close(anna, other.id)).status]).toEqual([403, 403]);
    await ok(close(anna, group.id));

    const closures = [{ byName: "Anna", reason: "The brigade is here" }];
    expect(await ok(cai.get(`/alerts/${id}`))).toMatchObject({
      status: "active",
      closedForMe: true,
      closures,
    });
    expect(await ok(bo.get(`/alerts/${id}`))).toMatchObject({
      status: "active",
      closedForMe: false,
      closures,
    });
    expect(await ok(dee.get(`/alerts/${id}`))).toMatchObject({ closedForMe: false, closures: [] });
  });
});

describe("drills", () => {
  test("a drill cannot take the id of something else in the feeds", async () => {
    const { anna, group } = await street(server);
    const { id } = await ok(anna.post("/alarm-notices", { status: "triggered", groupIds: [group.id] }));
    expect((await anna.post(`/groups/${group.id}/drills`, { id, kind: "fire" })).status).toBe(409);
  });

  test("a drill shows coordinators who got it and who answered, and never blocks a real alert", async () => {
    const { anna, bo, group } = await street(server);
    await ok(anna.patch("/me", { home: { street: "Mill Road 4" } }));
    expect((await bo.post(`/groups/${group.id}/drills`, { kind: "fire" })).status).toBe(403);
    const drill = await ok(anna.post(`/groups/${group.id}/drills`, { kind: "fire" }));
    expect(drill).toMatchObject({ drill: true, homeAddress: null, door: null });
    await ok(bo.post(`/alerts/${drill.id}/responses`, { status: "watching" }));

    expect((await ok(anna.get(`/alerts/${drill.id}/responses`))).items).toMatchObject([
      { displayName: "Bo", delivered: true, answer: "watching" },
      { displayName: "Cai", delivered: false, answer: null },
    ]);
    expect((await bo.get(`/alerts/${drill.id}/responses`)).status).toBe(403);
    expect((await fire(anna, [group])).drill).toBe(false);
    expect((await ok(anna.get(`/groups/${group.id}/drills`))).items.map(({ id }) => id)).toEqual([drill.id]);
  });
});
