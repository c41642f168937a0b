import { ok } from "@watch/test-utils/http";
import { eventually } from "@watch/test-utils/eventually";
import { here } from "../support/emergency";
import { expectAccessible } from "../support/inspect";
import { button, heading, screenshot, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("the link in a mail opens the alert with no sign-in, and an answer outlasts a gap in the signal", async ({
  server,
  page,
  context,
}) => {
  const { anna, bo, raise } = await street(server);
  const alert = await raise(anna, "injury", here);
  await server.skip(5000);
  const link = await eventually(() => /http\S+\/a\/\w+/.exec(server.mailbox.to(bo.email).at(-1).text)?.[0]);
  const reach = async () => (await ok(anna.get(`/alerts/${alert.id}`))).reach;

  await page.goto(link);
  await expect(heading(page, "Injury: Anna Berg needs help")).toBeVisible();
  await expect(button(page, "I can't help")).toBeInViewport();
  await expectAccessible(page.mainFrame());
  await screenshot(page, "alert-link");
  expect(await reach()).toMatchObject({ seen: 0 });
  await heading(page, /^Injury/).tap();
  await expect.poll(reach).toMatchObject({ seen: 1, coming: 0 });

  await context.setOffline(true);
  await button(page, "I'm coming").tap();
  await expect(words(page, /Your answer has not been sent yet/)).toBeVisible();
  await context.setOffline(false);
  await expect(words(page, /Your answer has been sent/)).toBeVisible();
  expect(await reach()).toMatchObject({ coming: 1 });
  await page.emulateMedia({ colorScheme: "dark" });
  await expectAccessible(page.mainFrame());
  await screenshot(page, "alert-link-answered");

  await ok(anna.post(`/alerts/${alert.id}/resolve`));
  await expect(heading(page, "All clear: Anna Berg is safe")).toBeVisible();
});
