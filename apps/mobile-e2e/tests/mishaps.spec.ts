import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { inspect } from "../support/inspect";
import { button, checkbox, field, words } from "../support/steps";
import { expect, test } from "../support/test";

async function loseNextResponse(page, path) {
  let isLost = false;
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (isLost || route.request().method() !== "POST") return route.continue();
      isLost = true;
      await route.fetch();
      await route.abort();
    },
  );
}

test("changes made after a lost response are saved, and a double tap does one thing", async ({
  server,
  openApp,
}) => {
  const anna = await signUp(server, "Anna");
  await groupOf([anna]);
  const page = await openApp(anna, { path: "/groups/new" });
  await loseNextResponse(page, "/groups");
  await field(page, /name/i).fill("Elm");
  await button(page, "Create group").click();
  await expect(words(page, "No connection to the server")).toBeVisible();
  await field(page, /name/i).fill("Elm Court");
  await button(page, "Create group").click();
  await expect(page).not.toHaveURL(/new/);

  await page.goto("/app/alarm-notices");
  await loseNextResponse(page, "/alarm-notices");
  await checkbox(page, /Birch Lane/).check();
  // An untouched form would give way to the notice, once the socket tells of it.
  await field(page, "Note (optional)").fill("Front door");
  await button(page, "Tell my groups").click();
  await expect(words(page, "No connection to the server")).toBeVisible();
  await page.getByRole("radio", { name: "Real incident" }).click();
  await checkbox(page, /Elm Court/).dblclick();
  await field(page, "Note (optional)").fill("Back door");
  await button(page, "Tell my groups").click();
  await expect(words(page, "This is real").first()).toBeVisible();
  await inspect(page, "alarm-real");
  const notices = async () => (await ok(anna.get("/alarm-notices"))).items;
  expect(await notices()).toMatchObject([
    { status: "real_incident", note: "Back door", groupIds: { length: 2 } },
  ]);

  await button(page, "Delete").click();
  await button(page, "Delete notice").click();
  await expect(words(page, "Nothing has been reported")).toBeVisible();

  await button(page, "Burglar alarm").click();
  await checkbox(page, /Birch Lane/).click();
  await button(page, "Tell my groups").click();
  await button(page, "Mark as false alarm").dblclick({ delay: 80 });
  await button(page, "Mark as real incident").click({ trial: true });
  expect(await notices()).toMatchObject([{ status: "false_alarm" }]);
});

test("Share with keeps Done in view and asks before closing, and a new item comes into view", async ({
  server,
  openApp,
}) => {
  const people = await Promise.all(
    "Anna Bo Cleo Dag Eva Finn Gun Hans".split(" ").map((name) => signUp(server, name)),
  );
  const [anna, ...others] = people;
  await groupOf(people);
  const items = Array.from({ length: 15 }, (_, index) => ({ text: `Window ${index}` }));
  const { id } = await ok(
    anna.post("/checklists", { title: "Trip", items, sharedUserIds: others.map((other) => other.id) }),
  );
  const page = await openApp(anna, { path: `/checklists/${id}`, viewport: { width: 320, height: 500 } });
  await expect(words(page, "and 4 more")).toBeVisible();

  await button(page, "Share this checklist").click();
  await checkbox(page, "Hans").click();
  await expect(button(page, "Done")).toBeInViewport({ ratio: 1 });
  await inspect(page, "share-with");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Done").click();
  await expect(words(page, "and 3 more")).toBeVisible();

  await field(page, "New item").fill("Stop post");
  await button(page, "Add").click();
  await expect(checkbox(page, "Stop post")).toBeInViewport();
});

test("a half-written message outlasts a restart, and its chat opens offline and shows it as pending", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = [await signUp(server, "Anna"), await signUp(server, "Bo")];
  await groupOf([anna, bo]);
  const chat = await ok(bo.post("/conversations", { userIds: [anna.id] }));
  const { socket } = await listen(bo);
  for (let number = 0; number < 10; number++)
    await socket.emitWithAck("message:send", {
      conversationId: chat.id,
      text: `Note ${number}${"\nmore".repeat(8)}`,
    });
  const page = await openApp(anna, { path: "/chats" });
  await button(page, /^Bo/).click();
  await field(page, "Message").fill("Half a thought");
  await page.goto("/app/chats");
  await expect(button(page, /^Bo/)).toBeVisible();
  await button(page, "New chat").click();
  await checkbox(page, "Bo").click();
  await page.route("**/conversations", (route) => route.abort());
  await button(page, "Start chat").click();
  await expect(field(page, "Message")).toHaveValue("Half a thought");

  await words(page, "Note 9").hover();
  await page.mouse.wheel(0, -3000);
  await expect(words(page, "Note 0")).toBeInViewport();
  await page.context().setOffline(true);
  await button(page, "Send").click();
  await expect(words(page, "Half a thought")).toBeInViewport();
  await button(page, "Back").click();
  await expect(button(page, /Pending: Half a thought/)).toBeVisible();
});
