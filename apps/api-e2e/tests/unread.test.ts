import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { badgesOf, withoutSeen } from "@watch/shared/rules/unread";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { reportBy } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const none = { posts: 0, messages: 0, notifications: 0 };

async function unreadOf(person) {
  await server.catchUp();
  return ok(person.get("/unread"));
}
const badges = async (person) => badgesOf(await unreadOf(person));

async function inboxOf(person, topic) {
  await server.catchUp();
  return (await ok(person.get("/notices"))).items.filter((item) => item.topic === topic);
}

/** Also checks that the app, with no connection, would come to the same result as the server. */
async function see(person, subjectId, position = 0) {
  const marks = [{ subjectId, position }];
  const expected = withoutSeen(await unreadOf(person), marks);
  await ok(person.post("/seen", { marks }));
  expect(await unreadOf(person)).toEqual(expected);
}

async function writer(person, conversationId) {
  const { socket } = await listen(person);
  return async (text) => {
    const message = await socket.emitWithAck("message:send", { conversationId, text });
    await server.catchUp();
    return message;
  };
}

test("a report in two groups counts once, and seeing it reads it everywhere, on every device", async () => {
  const { anna, bo, group } = await street(server);
  const report = await reportBy(anna, [group, await groupOf([anna, bo])]);
  const feedCounts = async () => (await ok(bo.get("/groups"))).items.map(({ unread }) => unread.feed);
  expect(await badges(bo)).toEqual({ ...none, posts: 1, notifications: 1 });
  expect(await feedCounts()).toEqual([1, 1]);

  const tablet = await listen(bo);
  await see(bo, report.id);
  await tablet.waitFor("stale", ({ paths }) => paths.includes("/unread"));
  expect(await badges(bo)).toEqual(none);
  expect(await feedCounts()).toEqual([0, 0]);
  expect(await inboxOf(bo, "report")).toMatchObject([{ read: true }]);
});

test("writing reads nothing, and reading a chat reads its notification", async () => {
  const { anna, bo, group } = await street(server);
  const [annaSays, boSays] = [await writer(anna, group.id), await writer(bo, group.id)];
  const said = [await annaSays("One"), await annaSays("Two"), await annaSays("Three")];
  await boSays("Written in the cellar");
  expect(await badges(bo)).toEqual({ ...none, messages: 3, notifications: 1 });

  await ok(bo.post(`/conversations/${group.id}/read`, { position: said[1].position }));
  expect(await badges(bo)).toEqual({ ...none, messages: 1, notifications: 1 });
  await see(bo, group.id, said[2].position);
  await see(bo, group.id, said[0].position);
  expect(await badges(bo)).toEqual(none);
  expect(await inboxOf(bo, "chat")).toMatchObject([{ read: true }]);
});

test("a mark covers nothing that is yet to come, and one for an unknown subject is skipped", async () => {
  const { anna, bo, group } = await street(server);
  await see(bo, group.id, Number.MAX_SAFE_INTEGER);
  await see(bo, randomUUID());
  await (
    await writer(anna, group.id)
  )("Later");
  expect(await badges(bo)).toEqual({ ...none, messages: 1, notifications: 1 });
});

test("70 notifications count as 70, and seeing one in the inbox reads only that one", async () => {
  const { anna, bo, group } = await street(server);
  for (let count = 0; count < 70; count++) await ok(anna.post("/alarm-notices", { groupIds: [group.id] }));
  expect(await badges(bo)).toEqual({ ...none, posts: 70, notifications: 70 });
  await see(bo, (await inboxOf(bo, "alarm"))[3].id);
  expect(await badges(bo)).toEqual({ ...none, posts: 70, notifications: 69 });
});

test("what is deleted is no longer counted or listed", async () => {
  const { anna, bo, cai, group } = await street(server);
  const report = await reportBy(cai, [group, await groupOf([cai])]);
  const says = await writer(anna, group.id);
  const [first, second] = [await says("One"), await says("Two")];
  await ok(anna.delete(`/reports/${report.id}`));
  await ok(anna.delete(`/conversations/${group.id}/messages/${second.id}`));
  expect(await badges(bo)).toEqual({ ...none, messages: 1, notifications: 1 });
  await ok(anna.delete(`/conversations/${group.id}/messages/${first.id}`));
  expect(await badges(bo)).toEqual(none);
  expect((await ok(bo.get("/notices"))).items).toEqual([]);
});

test("only an alarm's latest status is new, and a late mark of the first does not read it", async () => {
  const { anna, bo, group } = await street(server);
  const { id } = await ok(anna.post("/alarm-notices", { groupIds: [group.id] }));
  const [triggered] = await inboxOf(bo, "alarm");
  await ok(anna.patch(`/alarm-notices/${id}`, { status: "false_alarm" }));
  const listed = await inboxOf(bo, "alarm");
  expect(listed).toMatchObject([{ title: "Anna’s burglar alarm: False alarm", read: false }, { read: true }]);
  await see(bo, id, triggered.position);
  expect(await badges(bo)).toEqual({ ...none, notifications: 1 });
  await see(bo, id, listed[0].position);
  expect(await badges(bo)).toEqual(none);
});

test("a muted group lights no tab, but for an alert, which is read by seeing it", async () => {
  const { anna, bo, group } = await street(server);
  await ok(bo.patch(`/groups/${group.id}/notifications`, { notifyChat: false, notifyReports: false }));
  await reportBy(anna, [group]);
  await (
    await writer(anna, group.id)
  )("Hello");
  expect(await badges(bo)).toEqual(none);
  expect(await unreadOf(bo)).toMatchObject({ groups: [{ postCount: 1 }], chats: [{ count: 1 }] });

  const alert = await fire(anna, [group]);
  expect(await badges(bo)).toEqual({ ...none, posts: 1, notifications: 1 });
  await ok(bo.post(`/alerts/${alert.id}/responses`, { status: "seen" }));
  expect(await badges(bo)).toEqual(none);
});

test("a comment tells the author and earlier commenters who may read it, and is counted for its readers", async () => {
  const { anna, bo, cai, group } = await street(server);
  const dan = await signUp(server, "Dan");
  const { id } = await reportBy(anna, [group, await groupOf([anna, dan])]);
  const comment = (person) => ok(person.post(`/reports/${id}/comments`, { text: "We are away" }));
  const told = async (person) =>
    (await inboxOf(person, "report")).filter(({ title }) => title.includes("comment"));
  const counted = async (person) => (await ok(person.get("/feed"))).items[0].commentCount;
  await comment(dan);
  await comment(bo);
  await server.catchUp();
  const last = await comment(cai);

  for (const person of [anna, bo])
    expect(await told(person)).toMatchObject([{ body: "Cai has commented on the report.", read: false }]);
  for (const person of [cai, dan]) expect(await told(person)).toEqual([]);
  expect(await Promise.all([anna, bo, dan].map(counted))).toEqual([3, 2, 1]);

  await see(bo, id);
  expect(await badges(bo)).toEqual({ ...none, notifications: 1 });
  await see(bo, id, last.position);
  expect(await badges(bo)).toEqual(none);
  await ok(cai.delete(`/reports/${id}/comments/${last.id}`));
  expect(await told(anna)).toMatchObject([{ body: "Bo has commented on the report.", read: false }]);
});

test("many joins are one line, which reading the group's chat does not read", async () => {
  const { anna, group } = await street(server);
  await server.catchUp();
  await ok((await signUp(server, "Dan")).post("/groups/join", { code: group.inviteCode }));
  await see(anna, group.id, Number.MAX_SAFE_INTEGER);
  const lines = await inboxOf(anna, "group");
  expect(lines).toMatchObject([{ body: "3 people have joined. The latest is Dan.", read: false }]);
  expect(await badges(anna)).toEqual({ ...none, notifications: 1 });
  await see(anna, lines[0].id);
  expect(await badges(anna)).toEqual(none);
});
