import { ok } from "@watch/test-utils/http";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("a member complains about a message and blocks its writer, and the coordinator pauses them", async ({
  server,
  openApp,
}) => {
  test.slow();
  const { anna, bo, cleo, group } = await street(server);
  const open = (person, section) => openApp(person, { path: `/groups/${group.id}?section=${section}` });
  const [annas, bos, cleos] = [await open(anna, "chat"), await open(bo, "chat"), await open(cleo, "admin")];
  await field(annas, "Message").fill("Away until Sunday");
  await button(annas, "Send").click();
  await expect(words(bos, /^Away until Sunday$/)).toBeVisible();
  await field(bos, "Message").fill("I know where you live");
  await button(bos, "Send").click();

  await button(annas, "Options for the message from Bo Ek").click();
  await inspect(annas, "message-options");
  await button(annas, "Report to the coordinators").click();
  await button(annas, "Send complaint").click();
  await expect(words(annas, "Your complaint is sent.").first()).toBeVisible();
  await annas.getByRole("tab", { name: "Members" }).click();
  await expect(button(annas, "Options for Bo Ek")).toBeVisible();
  await inspect(annas, "members");
  await button(annas, "Options for Bo Ek").click();
  await button(annas, /^Block Bo Ek/).click();
  await annas.getByRole("switch", { name: /Get their emergency alerts/ }).click();
  await inspect(annas, "block");
  await button(annas, "Block").click();
  await expect(words(bos, /^Away until Sunday$/)).toHaveCount(0);

  await button(cleos, /^Complaints/).click();
  await button(cleos, /^Message from Bo Ek/).click();
  await inspect(cleos, "complaint");
  await button(cleos, "Pause their posting").click();
  await button(cleos, "Pause for a day").click();
  await expect(words(bos, /has paused your posting until/)).toBeVisible();
  await expect(field(bos, "Message")).toHaveCount(0);
  await inspect(bos, "paused");
  await button(cleos, /^Message from Bo Ek/).click();
  await button(cleos, "Delete from the group").click();
  await expect(words(bos, /^I know where you live$/)).toHaveCount(0);

  await annas.goto("/app/settings/blocked");
  await button(annas, /Bo Ek.*You do not get their alerts/).click();
  await button(annas, "Unblock").click();
  await expect(words(annas, "Nobody is blocked")).toBeVisible();
});

test("an open app follows a neighbour's new name, and drops a deleted account's alarm notice", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await street(server);
  await ok(bo.post("/alarm-notices", { groupIds: [group.id] }));
  const page = await openApp(anna);
  await expect(words(page, "Bo Ek’s burglar alarm").first()).toBeVisible();
  await ok(bo.patch("/me", { displayName: "Bo Lund" }));
  await expect(words(page, "Bo Lund’s burglar alarm")).toBeVisible();
  await ok(bo.delete("/me"));
  await expect(words(page, /Bo (Ek|Lund)/)).toHaveCount(0);
});
