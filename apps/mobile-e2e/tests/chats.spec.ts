import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";

async function write(page, text) {
  await field(page, "Message").fill(text);
  await button(page, "Send").click();
}

test("two neighbours chat directly, with an unread count and no contact details", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = [await signUp(server, "Anna Lind"), await signUp(server, "Bo Ek")];
  await groupOf([anna, bo]);
  // Someone in two of your groups is still offered once.
  await groupOf([anna, bo], { name: "Mill Court" });
  const [annas, bos] = [await openApp(anna, { path: "/chats" }), await openApp(bo, { path: "/chats" })];

  await button(annas, "New chat").click();
  await annas.getByRole("checkbox", { name: /Bo Ek/ }).click();
  await button(annas, "Start chat").click();
  await write(annas, "Could you take in my post?");

  const row = button(bos, /^Anna Lind .+ Could you take in my post/);
  await expect(row.getByLabel("1 unread")).toBeVisible();
  await row.click();
  await field(bos, "Message").fill("Of course");
  await field(bos, "Message").press("Enter");
  await expect(words(annas, "Of course")).toHaveCount(1);
  await expect(words(bos, "Pending")).toHaveCount(0);
  expect(await bos.content()).not.toContain(anna.email);
  await bos.goBack();
  await expect(bos.getByLabel(/\d unread/)).toHaveCount(0);
});

test("after a gap, missed and waiting messages each show once, and a coordinator can delete one", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = [await signUp(server, "Anna"), await signUp(server, "Bo")];
  const group = await groupOf([anna, bo]);
  const page = await openApp(anna, { path: `/conversation/${group.id}` });
  await expect(words(page, "No messages yet").first()).toBeVisible();

  await page.context().setOffline(true);
  await write(page, "Written in the lift");
  await expect(words(page, "Pending")).toBeVisible();
  await inspect(page, "chat-offline");
  const { socket } = await listen(bo);
  await socket.emitWithAck("message:send", { conversationId: group.id, text: "Sent meanwhile" });
  socket.close();
  await page.context().setOffline(false);

  await expect(words(page, "Pending")).toHaveCount(0);
  await expect(words(page, /^Written in the lift$/)).toHaveCount(1);
  await expect(words(page, /^Sent meanwhile$/)).toHaveCount(1);
  await button(page, "Options for the message from Bo").click();
  await button(page, "Delete for everyone").click();
  await expect(words(page, /^Sent meanwhile$/)).toHaveCount(0);
});
