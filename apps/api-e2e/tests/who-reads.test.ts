import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { reportFields } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { street } from "./alert-scene";
import { cast, noticesFor } from "./group-scenes";
import { itemsOf, say, textsOf } from "./posting";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

test("a comment reaches the report's author and its writer's groups, and no other coordinator can delete it", async () => {
  const [author, north, south, writer] = await cast(server, "Author", "North", "South", "Writer");
  const groups = [await groupOf([north, author, writer]), await groupOf([south, author])];
  const path = `/reports/${(await ok(author.post("/reports", reportFields(groups)))).id}/comments`;
  const away = await ok(writer.post(path, { text: "Away until Sunday" }));
  const thanks = await ok(author.post(path, { text: "Thanks" }));

  for (const reader of [author, north, writer])
    expect(await textsOf(reader, path)).toEqual([away.text, "Thanks"]);
  await ok(writer.post("/groups/join", { code: groups[1].inviteCode }));
  expect(await textsOf(south, path)).toEqual(["Thanks"]);
  expect((await south.delete(`${path}/${away.id}`)).status).toBe(404);

  await ok(south.delete(`${path}/${thanks.id}`));
  expect(await textsOf(south, path)).toEqual([]);
  expect(await textsOf(north, path)).toEqual([away.text, "Thanks"]);
});

test("a removed member gets nothing new from a chat between three, which says who has left", async () => {
  const { anna, bo, cai, group } = await street(server);
  const chat = await ok(anna.post("/conversations", { userIds: [bo.id, cai.id] }));
  await say(anna, chat, "Before");
  const [bos, cais] = [await listen(bo), await listen(cai)];
  await ok(anna.delete(`/groups/${group.id}/members/${cai.id}?movedOut=true`));
  await bos.waitFor("stale", ({ paths }) => paths.includes("/conversations/*"));
  const told = await noticesFor(server, cai);
  await say(bo, chat, "After");

  expect(await noticesFor(server, cai)).toEqual(told);
  expect(cais.received("message:new")).toEqual([]);
  expect(await itemsOf(cai, "/conversations")).toMatchObject([
    { lastLine: { text: "Before" }, unreadCount: 1 },
  ]);
  expect((await ok(bo.get(`/conversations/${chat.id}`))).peopleWhoLeft).toMatchObject([{ userId: cai.id }]);
  expect(await textsOf(anna, `/conversations/${chat.id}/messages`)).toEqual(["After", "Before"]);

  await ok(cai.post("/groups/join", { code: group.inviteCode }));
  await say(bo, chat, "Welcome back");
  expect(await textsOf(cai, `/conversations/${chat.id}/messages`)).toEqual(["Welcome back", "Before"]);
});

test.each([
  ["a new name", (person) => person.patch("/me", { displayName: "Bosse" })],
  ["a deleted account", (person) => person.delete("/me")],
])(
  "%s has open apps fetch again, also in a group that the person wrote in and left",
  async (_name, change) => {
    const { bo, cai, group } = await street(server);
    await ok(bo.post("/alarm-notices", { groupIds: [group.id] }));
    await ok(bo.delete(`/groups/${group.id}/members/${bo.id}`));
    const phone = await listen(cai);
    await ok(change(bo));
    expect(await phone.waitFor("stale")).toEqual({ paths: ["/*"] });
  },
);
