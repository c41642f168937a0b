import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { reportBy, reportFields, uploadedPhoto } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const people = (...names) => Promise.all(names.map((name) => signUp(server, name)));
const idsOf = (things) => things.map(({ id }) => id);
const alarmBy = (person, groups) => ok(person.post("/alarm-notices", { groupIds: idsOf(groups) }));
const alertBy = (person, groups) => ok(person.post("/alerts", { kind: "fire", groupIds: idsOf(groups) }));
const itemsAt = async (person, path) => (await ok(person.get(path))).items;

test("Home pages through all groups newest first, each thing once, while more is posted", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const [north, south] = [await groupOf([anna, bo]), await groupOf([anna, bo])];
  const posted = [
    await reportBy(bo, [north]),
    await reportBy(bo, [north, south]),
    await alertBy(bo, [north, south]),
    await alarmBy(bo, [south]),
    await reportBy(bo, [south]),
  ];

  const seen = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(anna.get(`/feed?limit=2${cursor && `&cursor=${cursor}`}`));
    seen.push(...page.items);
    cursor = page.nextCursor;
    await reportBy(bo, [south]);
  }
  expect(idsOf(seen)).toEqual(idsOf(posted).toReversed());
  expect(seen.map(({ type }) => type)).toEqual(["report", "alarm", "alert", "report", "report"]);
  expect(idsOf(await itemsAt(anna, `/groups/${north.id}/feed`))).toEqual(
    idsOf(posted.slice(0, 3)).toReversed(),
  );
  expect((await anna.get("/feed?cursor=nonsense")).status).toBe(422);
});

test("a newcomer sees earlier reports but no earlier alert, and someone removed sees nothing", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const group = await groupOf([anna]);
  const photoUrl = await uploadedPhoto(anna);
  const report = await reportBy(anna, [group], { photoUrls: [photoUrl] });
  await alertBy(anna, [group]);
  await ok(bo.post("/groups/join", { code: group.inviteCode }));
  expect(idsOf(await itemsAt(bo, "/feed"))).toEqual([report.id]);

  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
  expect(await itemsAt(bo, "/feed")).toEqual([]);
  for (const path of [`/groups/${group.id}/feed`, `/reports/${report.id}`, photoUrl]) {
    expect((await bo.get(path)).status).toBe(403);
  }
});

test("lists that have shown a report show each change to it at the next request", async () => {
  const [anna, bo, cai] = await people("Anna", "Bo", "Cai");
  const [home, cais, bos] = [await groupOf([anna, bo]), await groupOf([cai, bo]), await groupOf([bo])];
  const { id } = await reportBy(bo, [home, cais, bos]);
  const photoUrl = await uploadedPhoto(bo);
  const lists = () =>
    Promise.all(["/feed", `/groups/${home.id}/feed`, "/reports"].map((path) => itemsAt(anna, path)));
  const changes = [
    [() => bo.patch(`/reports/${id}`, { status: "resolved" }), { status: "resolved" }],
    [() => anna.patch(`/reports/${id}`, { status: "open" }), { status: "open" }],
    [() => bo.patch("/me", { displayName: "Bo Lind" }), { authorName: "Bo Lind" }],
    [() => bo.patch("/me", { photoUrl }), { authorPhotoUrl: photoUrl }],
    [() => cai.delete(`/reports/${id}`), { groupIds: [home.id, bos.id].toSorted() }],
    [() => bo.delete(`/groups/${bos.id}`), { groupIds: [home.id] }],
    [() => bo.delete("/me"), { authorId: null, authorName: "Former member", authorPhotoUrl: null }],
  ];

  await lists();
  for (const [change, shown] of changes) {
    await ok(change());
    const report = await ok(anna.get(`/reports/${id}`));
    expect(report).toMatchObject(shown);
    expect(await lists()).toMatchObject([[report], [report], [report]]);
  }
  await ok(anna.delete(`/reports/${id}`));
  expect(await lists()).toEqual([[], [], []]);
});

test("an archived group's feed can be read, and nothing in it changed, though an author may delete", async () => {
  const [anna] = await people("Anna");
  const group = await groupOf([anna]);
  const [report, alarm] = [await reportBy(anna, [group]), await alarmBy(anna, [group])];
  await ok(anna.patch(`/groups/${group.id}`, { archived: true }));

  expect(await itemsAt(anna, `/groups/${group.id}/feed`)).toHaveLength(2);
  await ok(anna.post(`/groups/${group.id}/feed/read`));
  const writes = await Promise.all([
    anna.post("/reports", reportFields([group])),
    anna.patch(`/reports/${report.id}`, { status: "resolved" }),
    anna.post(`/reports/${report.id}/comments`, { text: "Hello" }),
    anna.post("/alarm-notices", { groupIds: [group.id] }),
    anna.patch(`/alarm-notices/${alarm.id}`, { status: "false_alarm" }),
  ]);
  for (const reply of writes) expect(reply).toMatchObject({ status: 403, body: { code: "archived" } });
  await ok(anna.delete(`/reports/${report.id}`));
});

test("unread counts leave out one's own posts, and reading never moves back", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const group = await groupOf([anna, bo]);
  const [first, second] = [
    await reportBy(bo, [group]),
    await alarmBy(bo, [group]),
    await alertBy(bo, [group]),
  ];
  const unread = async (person) => (await ok(person.get(`/groups/${group.id}`))).unread.feed;
  const read = (body) => ok(anna.post(`/groups/${group.id}/feed/read`, body)).then(() => unread(anna));

  expect([await unread(anna), await unread(bo)]).toEqual([3, 0]);
  expect(await read({ upToId: second.id })).toBe(1);
  expect(await read({ upToId: first.id })).toBe(1);
  expect(await read({})).toBe(0);
});

test("a muted group sends no notification, but its feed is still live", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const [muted, other] = [await groupOf([anna, bo]), await groupOf([anna, bo])];
  await ok(anna.patch(`/groups/${muted.id}/notifications`, { notifyReports: false, notifyAlarms: false }));
  const annas = await listen(anna);
  await reportBy(bo, [muted]);
  await alarmBy(bo, [muted]);
  await server.catchUp();
  const inBoth = await reportBy(bo, [muted, other]);
  await annas.waitFor("notice:new", ({ subjectId }) => subjectId === inBoth.id);

  expect(annas.received("notice:new").filter(({ topic }) => topic !== "group")).toHaveLength(1);
  expect([annas.received("report:new").length, annas.received("alarm:update").length]).toEqual([2, 1]);
});

test("a deleted account leaves its reports and comments as Former member, and takes its alarms and portrait", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const group = await groupOf([anna, bo]);
  const [portrait, evidence] = [await uploadedPhoto(bo), await uploadedPhoto(bo)];
  await ok(bo.patch("/me", { photoUrl: portrait }));
  const { id, description } = await reportBy(bo, [group], { photoUrls: [evidence] });
  await ok(bo.post(`/reports/${id}/comments`, { text: "The police came." }));
  await alarmBy(bo, [group]);
  await ok(bo.delete("/me"));
  await server.catchUp();

  const nobody = { authorId: null, authorName: "Former member", authorPhotoUrl: null };
  expect(await itemsAt(anna, "/feed")).toMatchObject([{ id, description, ...nobody }]);
  expect(await itemsAt(anna, `/reports/${id}/comments`)).toMatchObject([nobody]);
  expect((await ok(anna.get(`/groups/${group.id}`))).unread.feed).toBe(1);
  expect([(await anna.get(portrait)).status, (await anna.get(evidence)).status]).toEqual([404, 200]);
});
