import { describe, expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { answer, fire, noticeTitles, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const read = (person, { id }) => ok(person.get(`/alerts/${id}`));
const called = "Fire: Anna needs help";

describe("helpers", () => {
  test("a new kind, address or at-home status rings for them alone, and a position or a note does not", async () => {
    const { anna, bo, cai, group } = await street(server);
    await ok(anna.patch("/me", { home: { street: "Mill Road 4", flat: "1302" } }));
    const alert = await fire(anna, [group]);
    const change = (body) => ok(anna.patch(`/alerts/${alert.id}`, body));
    await answer(bo, alert, "watching");
    await answer(cai, alert, "cannot_help");
    await change({ lat: 59.3, lng: 18, note: "Upstairs", kind: "fire" });
    expect(await noticeTitles(server, bo, alert)).toEqual([called]);
    expect((await read(bo, alert)).myResponse.news).toBeUndefined();

    const phone = await listen(bo);
    await change({ kind: "crime" });
    expect(await phone.waitFor("notice:new")).toMatchObject({ rings: true });
    await ok(anna.patch("/me", { home: { street: "Mill Road 4", flat: "1402" } }));
    await server.catchUp();
    await change({ awayFromHome: true });
    const moved = "The place has changed in Anna's alert";
    expect(await noticeTitles(server, bo, alert)).toEqual([
      called,
      "Anna's alert has changed to: Crime in progress",
      moved,
      moved,
    ]);
    expect(await noticeTitles(server, cai, alert)).toEqual([called]);
  });

  test("having seen one change does not count for the next", async () => {
    const { anna, bo, group } = await street(server);
    const alert = await fire(anna, [group]);
    await answer(bo, alert, "coming");
    const first = await ok(anna.patch(`/alerts/${alert.id}`, { kind: "injury" }));
    const second = await ok(anna.patch(`/alerts/${alert.id}`, { kind: "crime" }));
    const see = async ({ revision }) =>
      (await ok(bo.post(`/alerts/${alert.id}/seen`, { revision }))).news.seen;
    expect([await see(first), await see(second)]).toEqual([false, true]);
  });

  test("the sender's replies notify them, and nobody else's do", async () => {
    const { anna, bo, cai, group } = await street(server);
    const alert = await fire(anna, [group]);
    await answer(bo, alert, "coming");
    await ok(cai.post(`/alerts/${alert.id}/replies`, { text: "Which floor?" }));
    await ok(anna.post(`/alerts/${alert.id}/replies`, { text: "He has a knife, do not come in" }));
    expect(await noticeTitles(server, bo, alert)).toEqual([
      called,
      "Anna has written to those who are helping",
    ]);
    expect(await noticeTitles(server, cai, alert)).toEqual([called]);
  });

  test.each([
    ["is removed", ({ anna, bo, group }) => anna.delete(`/groups/${group.id}/members/${bo.id}`)],
    ["leaves", ({ bo, group }) => bo.delete(`/groups/${group.id}/members/${bo.id}`)],
    ["deletes their account", ({ bo }) => bo.delete("/me")],
  ])("one who %s no longer counts as coming", async (_, lose) => {
    const scene = await street(server);
    const { anna, bo, cai, group } = scene;
    const alert = await fire(anna, [group]);
    await answer(bo, alert, "coming");
    await answer(cai, alert, "cannot_help");
    const phone = await listen(anna);
    await ok(lose(scene));
    expect(await phone.waitFor("alert:update")).toMatchObject({
      helpers: [],
      reach: { seen: 1, coming: 0 },
      cannotHelpCount: 1,
    });
  });

  test("one who is still in another of the alert's groups goes on counting", async () => {
    const { anna, bo, group } = await street(server);
    const alert = await fire(anna, [group, await groupOf([anna, bo])]);
    await answer(bo, alert, "cannot_help");
    await answer(bo, alert, "coming");
    await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
    expect(await read(anna, alert)).toMatchObject({ reach: { coming: 1 }, cannotHelpCount: 0 });
  });
});

test("everyone can be told again twice, 2 minutes apart, and a mistaken ending can still be undone", async () => {
  const { anna, bo, cai, group } = await street(server);
  const alert = await fire(anna, [group]);
  const again = () => anna.post(`/alerts/${alert.id}/reopen`);
  await answer(bo, alert, "seen");
  await answer(cai, alert, "cannot_help");
  expect(await ok(again())).toMatchObject({ repeatCount: 1, reach: { seen: 1 }, cannotHelpCount: 1 });
  await server.skip(100_000);
  expect((await ok(again())).repeatCount).toBe(1);
  await server.skip(20_000);
  expect((await ok(again())).repeatCount).toBe(2);
  await server.skip(120_000);
  expect((await again()).body.code).toBe("cannot_reopen");
  expect(await noticeTitles(server, bo, alert)).toEqual([called, called, called]);
  await ok(anna.post(`/alerts/${alert.id}/resolve`));
  expect((await ok(again())).status).toBe("active");
});

describe("a sender who is both closed and removed", () => {
  async function cutOff({ anna, bo, group }, alert) {
    await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
    await ok(bo.post(`/alerts/${alert.id}/replies`, { text: "Before" }));
    await server.skip(1000);
    await ok(anna.post(`/alerts/${alert.id}/closures`, { groupId: group.id, reason: "A hoax" }));
    await server.skip(1000);
  }

  test("can only end the alert", async () => {
    const scene = await street(server);
    const { bo, cai, group } = scene;
    const alert = await fire(bo, [group]);
    await cutOff(scene, alert);
    expect((await noticeTitles(server, cai, alert)).at(-1)).toContain("closed Bo's alert");
    expect((await bo.post(`/alerts/${alert.id}/reopen`)).status).toBe(409);
    expect((await bo.post(`/alerts/${alert.id}/replies`, { text: "Ha" })).body.code).toBe("cut_off");
    expect((await bo.patch(`/alerts/${alert.id}`, { note: "Ha" })).body.code).toBe("cut_off");
    await ok(bo.patch("/me", { home: { street: "Ha Street" } }));
    expect(await read(cai, alert)).toMatchObject({ closedForMe: true, note: "", homeAddress: null });
    await ok(bo.post(`/alerts/${alert.id}/resolve`));
  });

  test("still reaches their other groups, and those only", async () => {
    const scene = await street(server);
    const { bo, cai, group } = scene;
    const dee = await signUp(server, "Dee");
    const alert = await fire(bo, [group, await groupOf([dee, bo])]);
    await answer(cai, alert, "coming");
    await cutOff(scene, alert);
    const told = await noticeTitles(server, cai, alert);
    await ok(bo.post(`/alerts/${alert.id}/reopen`));
    await ok(bo.post(`/alerts/${alert.id}/replies`, { text: "After" }));
    await ok(bo.patch(`/alerts/${alert.id}`, { kind: "crime" }));

    const replies = async (person) =>
      (await ok(person.get(`/alerts/${alert.id}/replies`))).items.map(({ text }) => text);
    expect([await replies(cai), await replies(dee)]).toEqual([["Before"], ["After", "Before"]]);
    expect((await read(cai, alert)).closedForMe).toBe(true);
    expect(await noticeTitles(server, cai, alert)).toEqual(told);
    expect(await noticeTitles(server, dee, alert)).toHaveLength(2);
  });
});

test("a clock that is set back an hour lengthens no wait", async () => {
  const { anna, group } = await street(server);
  const { id } = await fire(anna, [group]);
  const reply = () => anna.post(`/alerts/${id}/replies`, { text: "Hurry" });
  for (let count = 0; count < 30; count++) await ok(reply());
  expect((await reply()).status).toBe(429);
  await server.skip(-3_600_000);
  await ok(reply());
  await fire(anna, [group]);
  const third = await anna.post("/alerts", { kind: "fire", groupIds: [group.id] });
  expect(third.body.retryAfter).toBeLessThanOrEqual(120);
});

test("a group that has cut the sender off does not read where they are now", async () => {
  const { anna, bo, cai, group } = await street(server);
  const { id } = await fire(bo, [group, await groupOf([bo, cai])]);
  await ok(anna.post(`/alerts/${id}/closures`, { groupId: group.id, reason: "No fire" }));
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
  const change = { note: "At my sister's", place: "Mill Road 9", lat: 55.6, lng: 13 };
  await ok(bo.patch(`/alerts/${id}`, change));
  for (const person of [bo, cai]) expect(await ok(person.get(`/alerts/${id}`))).toMatchObject(change);
  expect(await ok(anna.get(`/alerts/${id}`))).toMatchObject({ note: "", place: "", lat: null });
  expect((await ok(anna.get("/map/pins"))).items).toEqual([]);
});
