import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { reportFields } from "@watch/test-utils/reports";
import { millisecondsInDay } from "date-fns/constants";
import { fire, street } from "./alert-scene";
import { noticesFor, refusalOf } from "./group-scenes";
import { eventFields, itemsOf, say, textsOf } from "./posting";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

/** One post of each type, with the path that deletes it. The comment is on someone else's report. */
async function postEverything(author, neighbour, group) {
  const thread = `/reports/${(await ok(neighbour.post("/reports", reportFields([group])))).id}/comments`;
  const at = (list, post) => ({ id: post.id, list, path: `${list}/${post.id}` });
  return {
    message: at(`/conversations/${group.id}/messages`, await say(author, group, "Rude")),
    comment: at(thread, await ok(author.post(thread, { text: "Rude" }))),
    report: at("/reports", await ok(author.post("/reports", reportFields([group])))),
    event: at("/events", await ok(author.post("/events", eventFields([group])))),
  };
}

async function typesSeenBy(reader, posts) {
  const seen = [];
  for (const [type, { id, list }] of Object.entries(posts)) {
    if ((await itemsOf(reader, list)).some((item) => item.id === id)) seen.push(type);
  }
  return seen;
}

async function logOf(coordinator, group) {
  return (await itemsOf(coordinator, `/groups/${group.id}/log`)).map(({ action }) => action).toReversed();
}

const deletions = ["message_deleted", "comment_deleted", "report_deleted", "event_deleted"];

test.each([false, true])(
  "a coordinator acts on complaints (blocked by the author: %p)",
  async (isBlocked) => {
    const { anna, bo, cai, group } = await street(server);
    const posts = await postEverything(bo, cai, group);
    if (isBlocked) await ok(bo.put(`/me/blocks/${anna.id}`));
    for (const [postType, { id }] of Object.entries(posts)) {
      await ok(cai.post("/complaints", { postType, postId: id }));
      await ok(cai.post("/complaints", { postType, postId: id }));
    }

    const path = `/groups/${group.id}/complaints`;
    const complaints = await itemsOf(anna, path);
    const text = isBlocked ? null : expect.any(String);
    expect(JSON.stringify([complaints, await itemsOf(anna, `/groups/${group.id}/log`)])).not.toMatch(
      new RegExp(`Cai|${cai.id}`),
    );
    expect(complaints).toMatchObject(
      Object.keys(posts).map((postType) => ({ postType, authorName: "Bo", text, count: 1 })),
    );
    expect((await ok(anna.get(`/groups/${group.id}/summary`))).complaints).toBe(4);
    expect(await noticesFor(server, anna)).toContain("A member has complained about a post.");
    expect(await typesSeenBy(cai, posts)).toEqual(Object.keys(posts));

    for (const { id } of complaints) await ok(anna.post(`${path}/${id}`, { deletePost: true }));
    expect(await typesSeenBy(cai, posts)).toEqual([]);
    expect(await itemsOf(anna, path)).toEqual([]);
    expect(await logOf(anna, group)).toEqual(
      expect.arrayContaining(["complaint_made", "complaint_closed", ...deletions]),
    );
  },
);

test("a complaint about a coordinator goes only to the others, and a private message cannot be deleted", async () => {
  const { anna, bo, cai, group } = await street(server);
  const chat = await ok(anna.post("/conversations", { userIds: [cai.id] }));
  const about = { postType: "message", postId: (await say(anna, chat, "Threat")).id };
  expect(await refusalOf(bo.post("/complaints", about))).toBe("403 not_participant");
  expect(await refusalOf(cai.post("/complaints", about))).toBe("409 no_other_coordinator");

  await ok(anna.patch(`/groups/${group.id}/members/${bo.id}`, { role: "coordinator" }));
  await ok(cai.post("/complaints", about));
  await ok(anna.delete(`/conversations/${chat.id}/messages/${about.postId}`));
  const path = `/groups/${group.id}/complaints`;
  const [complaint] = await itemsOf(bo, path);
  expect(complaint).toMatchObject({ text: "Threat", isPrivate: true });
  expect(await itemsOf(anna, path)).toEqual([]);
  expect((await anna.post(`${path}/${complaint.id}`, { deletePost: false })).status).toBe(404);
  expect((await bo.post(`${path}/${complaint.id}`, { deletePost: true })).status).toBe(422);
  await ok(bo.post(`${path}/${complaint.id}`, { deletePost: false }));
  expect(await logOf(anna, group)).toEqual(["created", "promoted"]);
});

test("a coordinator deletes anything in their group, and the log records it", async () => {
  const { anna, bo, cai, group } = await street(server);
  const posts = await postEverything(bo, cai, group);
  for (const { path } of Object.values(posts)) await ok(anna.delete(path));
  expect(await typesSeenBy(cai, posts)).toEqual([]);
  expect(await logOf(anna, group)).toEqual(["created", ...deletions]);
});

test("a removal takes recent posts out of that group only", async () => {
  const { anna, bo, cai, group } = await street(server);
  const elsewhere = await groupOf([cai, bo]);
  await say(bo, group, "Long ago");
  await server.skip(8 * millisecondsInDay);
  await bo.refresh();
  const posts = await postEverything(bo, cai, group);
  const inBoth = await ok(bo.post("/reports", reportFields([group, elsewhere])));
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}?deletePosts=true`));

  expect(await typesSeenBy(cai, posts)).toEqual([]);
  expect(await textsOf(cai, posts.message.list)).toEqual(["Long ago"]);
  expect((await ok(cai.get(`/reports/${inBoth.id}`))).groupIds).toEqual([elsewhere.id]);
  expect(await logOf(anna, group)).toEqual(["created", "removed", "recent_posts_deleted"]);
});

test("a pause stops posts but not alerts, outlasts leaving, and ends by itself", async () => {
  const { anna, bo, cai, group } = await street(server);
  const report = await ok(cai.post("/reports", reportFields([group])));
  const membership = `/groups/${group.id}/members/${bo.id}`;
  const inDays = (days) => ({
    pausedUntil: new Date(server.runtime.clock.now().getTime() + days * millisecondsInDay),
  });
  for (const days of [-1, 30]) expect((await anna.patch(membership, inDays(days))).status).toBe(422);
  await ok(anna.patch(membership, inDays(1)));
  expect(await refusalOf(bo.patch(membership, { pausedUntil: null }))).toBe("403 not_coordinator");
  await ok(bo.delete(membership));
  await ok(bo.post("/groups/join", { code: group.inviteCode }));

  expect(await say(bo, group, "Hello")).toMatchObject({ ok: false, code: "paused" });
  for (const [path, body] of [
    ["/reports", reportFields([group])],
    [`/reports/${report.id}/comments`, { text: "Hello" }],
    ["/events", eventFields([group])],
    ["/alarm-notices", { groupIds: [group.id] }],
  ]) {
    expect(await refusalOf(bo.post(path, body))).toBe("403 paused");
  }
  const alert = await fire(bo, [group]);
  expect(alert.reach.members).toBe(2);
  await ok(bo.post(`/alerts/${alert.id}/replies`, { text: "Second floor" }));

  await server.skip(millisecondsInDay);
  await ok(bo.post("/reports", reportFields([group])));
});

test("only coordinators write in a closed chat, and alerts still go", async () => {
  const { anna, bo, group } = await street(server);
  await ok(anna.patch(`/groups/${group.id}`, { chatOpen: false }));
  expect(await say(bo, group, "Hello")).toMatchObject({ ok: false, status: 403, code: "chat_closed" });
  expect((await say(anna, group, "Quiet, please")).ok).toBe(true);
  expect((await fire(bo, [group])).reach.members).toBe(2);
  await ok(anna.patch(`/groups/${group.id}`, { chatOpen: true }));
  expect((await say(bo, group, "Hello")).ok).toBe(true);
  expect(await logOf(anna, group)).toEqual(["created", "chat_closed", "chat_opened"]);
});

test("blocking the only coordinator is no shield for false alerts", async () => {
  const { anna, bo, cai, group } = await street(server);
  await ok(bo.put(`/me/blocks/${anna.id}`));
  await ok(
    cai.post("/complaints", { postType: "alert", postId: (await fire(bo, [group], { note: "Ha" })).id }),
  );
  const complaints = await itemsOf(anna, `/groups/${group.id}/complaints`);
  expect(complaints).toMatchObject([{ postType: "alert", authorId: bo.id, text: null }]);
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
});

test("an event that a coordinator moves is listed on its new day only", async () => {
  const { anna, bo, cai, group } = await street(server);
  const { id } = await ok(bo.post("/events", eventFields([group])));
  await ok(anna.patch(`/events/${id}`, { startsAt: "2040-03-01T10:00:00Z", endsAt: "2040-03-01T11:00:00Z" }));
  for (const person of [bo, cai]) {
    expect(await itemsOf(person, "/events?to=2040-02-01T00:00:00Z")).toEqual([]);
    expect(await itemsOf(person, "/events?from=2040-02-01T00:00:00Z")).toMatchObject([{ id }]);
  }
});

test("a pause ends when its member is made a coordinator", async () => {
  const { anna, bo, group } = await street(server);
  const member = `/groups/${group.id}/members/${bo.id}`;
  await ok(anna.patch(member, { pausedUntil: new Date(server.runtime.clock.now().getTime() + 3_600_000) }));
  expect((await ok(anna.patch(member, { role: "coordinator" }))).pausedUntil).toBeNull();
  expect((await say(bo, group, "Hello")).ok).toBe(true);
});
