import { ok } from "@watch/test-utils/http";
import { reportBy } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { inspect } from "../support/inspect";
import { button, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

/** Longer than a row must be in view to be seen. */
const A_LOOK_MS = 1000;

test("reading with no connection outlasts closing the app, and the inbox reads only what it shows", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, group } = await street(server);
  for (let count = 0; count < 20; count++) await reportBy(anna, [group], { category: "theft" });
  const report = await reportBy(anna, [group]);
  await ok(bo.post(`/reports/${report.id}/comments`, { text: "I saw a van." }));
  await server.catchUp();
  const unread = () => ok(cleo.get("/unread"));

  const page = await openApp(cleo);
  await expect(button(page, "Inbox, 22 unread")).toBeVisible();
  await expect(button(page, /^Burglary.*New.*1 comment/)).toBeVisible();
  await inspect(page, "unread-home");
  await page.context().setOffline(true);
  await button(page, /^Burglary/).tap();
  await button(page, "Back").tap();
  await expect(button(page, "Inbox, 21 unread")).toBeVisible();
  await expect(page.getByRole("tab", { name: /Groups/ })).toHaveAccessibleName(/20 unread/);
  // Chromium lets a request through while it leaves an offline page.
  await page.context().route("**/seen", (route) => route.abort());
  await page.goto("about:blank");
  expect((await unread()).posts).toHaveLength(21);
  await page.context().unroute("**/seen");
  await page.context().setOffline(false);
  await page.goto("/app/");
  await expect.poll(async () => (await unread()).posts.length).toBe(20);

  await button(page, "Inbox, 21 unread").tap();
  await expect.poll(async () => (await unread()).notifications.length).toBeLessThan(21);
  await inspect(page, "unread-inbox");
  await button(page, /^New report: Theft.*New$/)
    .first()
    .tap();
  await expect.poll(async () => (await unread()).posts.length).toBe(19);
  expect((await unread()).notifications.length).toBeGreaterThan(8);
  await button(page, "Back").tap();
  await button(page, "Mark all as read").tap();
  await expect.poll(async () => (await unread()).notifications).toEqual([]);
});

test("a message is read once it is in view, and not while one has scrolled up", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await street(server);
  const { socket } = await listen(anna);
  const say = (text: string) => socket.emitWithAck("message:send", { conversationId: group.id, text });
  const count = async () => (await ok(bo.get(`/conversations/${group.id}`))).unreadCount;
  for (let number = 1; number <= 20; number++) await say(`Message ${number}\n.\n.\n.\n.`);

  const page = await openApp(bo, { path: `/conversation/${group.id}` });
  await expect.poll(count).toBe(0);
  await say("In view");
  await expect.poll(count).toBe(0);
  await words(page, "In view").hover();
  await page.mouse.wheel(0, -1200);
  await page.waitForTimeout(A_LOOK_MS);
  await say("Out of view");
  await page.waitForTimeout(A_LOOK_MS);
  expect(await count()).toBe(1);
  await page.mouse.wheel(0, 5000);
  await expect.poll(count).toBe(0);
});
