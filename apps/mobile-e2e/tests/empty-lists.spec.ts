import { groupOf, signUp } from "@watch/test-utils/people";
import { inspect } from "../support/inspect";
import { button, screenshot, words } from "../support/steps";
import { expect, test } from "../support/test";

test("an empty list gives a hint and a button that fills it", async ({ server, openApp }) => {
  test.slow();
  const anna = await signUp(server, "Anna Berg");

  async function expectWayOut(lists: Record<string, [hint: string, button: string]>) {
    // A phone that has seen her without a group would welcome her to her first.
    const page = await openApp(anna, { viewport: { width: 320, height: 640 } });
    for (const [path, [hint, name]] of Object.entries(lists)) {
      await page.goto(`/app${path}`);
      await expect(words(page, hint)).toBeVisible();
      await expect(button(page, name)).toBeVisible();
      await screenshot(page, `empty ${path.replace(/[\da-f-]{36}/, "")} ${name}`);
    }
    await inspect(page, "empty");
  }

  await expectWayOut({
    "/": ["An alert reaches only", "Create a group"],
    "/groups": ["Your alerts reach only", "Create a group"],
    "/chats": ["Every group has a chat", "Create a group"],
    "/chats/new": ["You are not in an active group", "Create a group"],

    "/alarm-notices": ["You are not in an active group", "Create a group"],
    "/calendar": ["Add a meeting", "New event"],
    "/checklists": ["Make one for locking up", "New checklist"],
  });
  const { id } = await groupOf([anna]);
  await expectWayOut({
    "/": ["Reports, alerts and alarm notices", "Write a report"],
    "/map": ["Open reports and alerts", "New report"],
    "/chats/new": ["Nobody else is in your groups", "Invite people"],
    [`/groups/${id}/roster?list=waiting`]: ["People with the code join at once", "Invite people"],
    [`/groups/${id}/invitations`]: ["Type a few e-mail addresses", "Invite by e-mail or list"],
    [`/groups/${id}/drills`]: ["Hold one once", "Hold a drill"],
  });
});
