import { expect, test } from "bun:test";
import { mailDueAt } from "@watch/api/features/notifications/channels/news/timing";
import { eventually } from "@watch/test-utils/eventually";
import { ok, request } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { reportBy } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const newsTo = ({ email }) => server.mailbox.to(email).filter(({ text }) => !text.includes("sign-in code"));
const subjectsTo = (person) => newsTo(person).map(({ subject }) => subject);
const choose = (person, frequency) => ok(person.put("/me/news-mail", { frequency }));
const see = (person, { id }) => ok(person.post("/seen", { marks: [{ subjectId: id }] }));

async function wait(minutes) {
  await server.catchUp();
  await server.skip(minutes * 60_000);
}

test("news is mailed after 5 minutes, to those who have neither read nor muted it", async () => {
  const { anna, bo, cai, group } = await street(server);
  const dan = await signUp(server, "Dan");
  await ok(dan.post("/groups/join", { code: group.inviteCode }));
  await ok(dan.patch(`/groups/${group.id}/notifications`, { notifyReports: false }));
  const report = await reportBy(anna, [group]);
  await wait(4);
  expect(newsTo(bo)).toEqual([]);
  await see(cai, report);
  await wait(1);

  expect([anna, bo, cai, dan].map(subjectsTo)).toEqual([[], ["New report: Burglary"], [], []]);
  expect(newsTo(bo)[0].text).toContain(`/app/reports/${report.id}`);
  expect(newsTo(bo)[0].text).not.toContain("number 12");
});

test("what follows within the hour waits, and goes in one mail that repeats nothing", async () => {
  const { anna, bo, group } = await street(server);
  await reportBy(anna, [group]);
  await wait(3);
  await ok(anna.post("/alarm-notices", { groupIds: [group.id], status: "real_incident" }));
  await wait(2);
  await ok(anna.patch(`/groups/${group.id}`, { pinnedNotice: "No water on Monday" }));
  const chat = await ok(anna.post("/conversations", { userIds: [bo.id] }));
  await (
    await listen(anna)
  ).socket.emitWithAck("message:send", { conversationId: chat.id, text: "Key is under the mat" });
  await ok(anna.delete(`/reports/${(await reportBy(anna, [group], { category: "theft" })).id}`));
  await wait(58);
  expect(subjectsTo(bo)).toEqual(["New report: Burglary"]);

  await wait(2);
  const { text } = newsTo(bo)[1];
  for (const words of ["Real incident", "No water on Monday", "New message"]) expect(text).toContain(words);
  expect(text).not.toMatch(/Burglary|Theft|under the mat/);
  await wait(180);
  expect(newsTo(bo)).toHaveLength(2);
});

test("daily news waits for the afternoon, unless its reader changes to soon", async () => {
  const now = server.runtime.clock.now();
  await server.skip(mailDueAt(now, "daily", null) - now);
  const { anna, bo, cai, group } = await street(server);
  for (const person of [bo, cai]) await choose(person, "daily");
  for (const category of ["theft", "vandalism"]) {
    await reportBy(anna, [group], { category });
    await wait(11 * 60);
  }
  await choose(cai, "soon");
  await wait(0);
  expect([bo, cai].map(subjectsTo)).toEqual([[], ["News from your neighbours"]]);
  await wait(2 * 60);
  expect(subjectsTo(bo)).toEqual(["News from your neighbours"]);
});

test("one click unsubscribes; a scanner's visit and a forged link change nothing", async () => {
  const { anna, bo, cai, group } = await street(server);
  const chosen = async (person) => (await ok(person.get("/me/news-mail"))).frequency;
  await reportBy(anna, [group]);
  await wait(5);
  const [{ headers, text }] = newsTo(bo);
  const link = /^<(\S+)>$/.exec(headers["list-unsubscribe"])[1];
  const click = (url) => request(url, "POST", new URLSearchParams(headers["list-unsubscribe-post"]));
  expect(headers["list-unsubscribe-post"]).toBe("List-Unsubscribe=One-Click");
  expect(text).toContain(link);

  expect(String(await ok(request(`${link}?frequency=never`, "GET")))).toContain("Unsubscribe from news");
  expect((await click(link.replace(bo.id, cai.id))).status).toBe(404);
  expect([await chosen(bo), await chosen(cai)]).toEqual(["soon", "soon"]);
  expect((await click(link)).status).toBe(200);
  expect(await chosen(bo)).toBe("never");

  await reportBy(anna, [group]);
  await wait(60);
  expect([newsTo(bo).length, newsTo(cai).length]).toEqual([1, 2]);
  expect(server.logLines.join()).not.toContain(link.slice(-20));
});

test("approval, removal and archiving are mailed at once, whatever was chosen and whoever is blocked", async () => {
  const { anna, bo, cai, group } = await street(server);
  const dan = await signUp(server, "Dan");
  for (const person of [bo, cai, dan]) await choose(person, "never");
  await ok(cai.put(`/me/blocks/${anna.id}`, {}));
  await ok(anna.patch(`/groups/${group.id}`, { approvalRequired: true }));
  await ok(dan.post("/groups/join", { code: group.inviteCode }));
  await ok(anna.post(`/groups/${group.id}/requests/${dan.id}`, { approve: true }));
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
  await wait(0);
  await ok(anna.patch(`/groups/${group.id}`, { archived: true }));
  await wait(0);

  const saying = (words) => expect.stringContaining(`${group.name}: ${words}`);
  const archived = () => saying("This group has been archived");
  expect([bo, cai, dan].map(subjectsTo)).toEqual([
    [saying("A coordinator has removed you")],
    [archived()],
    [saying("Your request was approved"), archived()],
  ]);
});

test("ntfy gets news with no sound, and replays only what is still unread", async () => {
  const { anna, bo, group } = await street(server);
  const { url } = (await ok(bo.put("/me/ntfy"))).subscription;
  const lines = [];
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws`);
  socket.addEventListener("message", ({ data }) => lines.push(JSON.parse(data)));
  await eventually(() => lines.length === 1);
  const report = await reportBy(anna, [group]);
  await eventually(() => lines.length === 2);
  socket.close();
  expect(lines[1]).toMatchObject({ title: "New report: Burglary", priority: 2 });

  const replay = async () => String(await ok(request(`${url}/json?poll=1&since=all`, "GET")));
  expect(await replay()).toContain(report.id);
  await see(bo, report);
  expect(await replay()).toBe("");
});
