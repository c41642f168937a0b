import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";
import { listen } from "@watch/test-utils/sockets";

test("a stranger who takes the secretary's name does not look like her", async ({ server, openApp }) => {
  test.slow();
  const [anna, ove, stranger] = await Promise.all(
    ["Anna Berg", "🇸🇪 Ove", "\u0410nna Berg"].map((name) => signUp(server, name)),
  );
  const group = await groupOf([anna, ove]);
  const say = async (person, text) =>
    (await listen(person)).socket.emitWithAck("message:send", { conversationId: group.id, text });
  await say(anna, "The fee is due on Friday");
  const oves = await openApp(ove, { path: `/groups/${group.id}?section=chat` });
  await expect(words(oves, /^Coordinator$/)).toBeVisible();

  const annas = await openApp(anna, { path: `/groups/${group.id}/roster` });
  await button(annas, /^Anna Berg/).click();
  await button(annas, /^Add a title/).click();
  await field(annas, "Title").fill("Secretary");
  await button(annas, "Save").click();
  await ok(stranger.post("/groups/join", { code: group.inviteCode }));
  await say(stranger, "We have a new bank account");
  await expect(words(oves, "Same name, no. 2")).toHaveCount(1);
  await expect(words(oves, "Coordinator · Secretary")).toHaveCount(1);

  // Safari's Enter that confirms a word comes after the composition has ended.
  const message = field(oves, "Message");
  await message.fill("本当");
  await message.dispatchEvent("keydown", { key: "Enter", keyCode: 229 });
  await message.pressSequentially("?");
  await message.press("Enter");
  await expect(message).toHaveValue("");
  await expect(words(oves, /^本当\?$/)).toBeVisible();
  await inspect(oves, "namesakes-chat");

  await say(stranger, "Pay today");
  await oves.goto(`${server.url}/app/chats`);
  await expect(button(oves, /Same name, no\. 2.*Pay today/)).toBeVisible();
  await inspect(oves, "namesakes-chats");
  await button(oves, "New chat").click();
  await expect(oves.getByRole("checkbox", { name: /Secretary.*no\. 1/ })).toBeVisible();
  await expect(oves.getByRole("checkbox", { name: /Berg Same name, no\. 2/ })).toBeVisible();
  await inspect(oves, "namesakes-picker");
});
