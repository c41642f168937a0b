import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import type { TestServer } from "@watch/test-utils/test-server";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";

async function street(server: TestServer) {
  const [anna, cleo, dag] = [
    await signUp(server, "Anna"),
    await signUp(server, "Cleo"),
    await signUp(server, "Dag"),
  ];
  return { anna, cleo, dag, group: await groupOf([anna, cleo, dag]) };
}

const meeting = {
  title: "Spring meeting",
  type: "meeting",
  startsAt: "2099-04-10T16:00:00Z",
  endsAt: "2099-04-10T18:00:00Z",
};

test("8. an event that is visible to member C only is not in member D's calendar", async ({
  server,
  openApp,
}) => {
  const { anna, cleo, dag, group } = await street(server);
  await ok(anna.post("/events", { ...meeting, visibleGroupIds: [group.id] }));
  const cleos = await openApp(cleo, { path: "/calendar" });
  await cleos.getByRole("tab", { name: "List" }).click();
  await expect(words(cleos, "Spring meeting")).toBeVisible();

  const page = await openApp(anna, { path: "/calendar" });
  await button(page, "New event").click();
  await field(page, "Title").fill("Away in Portugal, and the spare key is with Cleo");
  await page.getByRole("checkbox", { name: group.name }).click();
  await page.getByRole("radio", { name: "Away" }).click();
  await expect(page.getByRole("checkbox", { name: group.name })).toBeChecked();
  await page.getByRole("checkbox", { name: group.name }).click();
  await expect(words(page, "People who join later do not.")).toBeVisible();
  await inspect(page, "event-form");
  await button(page, "Choose members").click();
  await page.getByRole("checkbox", { name: "Cleo" }).click();
  await button(page, "Done").click();
  await button(page, "Save event").click();

  await button(cleos, /^Away in Portugal/).click();
  await expect(words(cleos.getByRole("dialog"), "Away · Anna")).toBeVisible();
  await expect(button(cleos, "Edit")).toBeHidden();
  const dags = await openApp(dag, { path: "/calendar" });
  await dags.getByRole("tab", { name: "List" }).click();
  await expect(words(dags, "Spring meeting")).toBeVisible();
  await expect(words(dags, "Away in Portugal")).toHaveCount(0);

  await ok(anna.delete(`/groups/${group.id}/members/${dag.id}`));
  await expect(words(dags, "Nothing is coming up")).toBeVisible();
});

test("an event made offline is pending, keeps its content when refused, and can be corrected and deleted", async ({
  server,
  openApp,
}) => {
  const { anna, cleo, group } = await street(server);
  const page = await openApp(cleo, { path: "/calendar" });
  await page.getByRole("tab", { name: "List" }).click();
  await button(page, "New event").click();
  await page.getByRole("checkbox", { name: group.name }).click();
  await page.context().setOffline(true);
  await field(page, "Title").fill("Roofers");
  await page.getByRole("radio", { name: "Workers visiting" }).click();
  await page.getByLabel("Starts").fill("2099-10-30T08:00");
  await page.getByLabel("Ends").fill("2099-10-30T07:00");
  await button(page, "Save event").click();
  await expect(words(page, "The end must be after the start.").first()).toBeVisible();
  await page.getByLabel("Ends").fill("2099-11-01T16:00");
  await button(page, "Save event").click();
  await expect(button(page, /^Roofers.*Pending/)).toBeVisible();

  await ok(anna.patch(`/groups/${group.id}`, { archived: true }));
  await page.context().setOffline(false);
  await button(page, /^Roofers.*Not saved/).click();
  await expect(words(page.getByRole("dialog"), `${group.name} is archived`)).toBeVisible();
  await inspect(page, "event-refused");
  await button(page, "Edit").click();
  await expect(words(page, /not in an active group/)).toBeVisible();
  await button(page, "Save event").click();
  const stored = async () => (await ok(cleo.get("/events"))).items;
  await expect
    .poll(stored)
    .toMatchObject([{ title: "Roofers", startsAt: "2099-10-30T07:00:00.000Z", visibleGroupIds: [] }]);

  await button(page, /^Roofers.*You$/).click();
  await button(page, "Delete").click();
  await button(page, "Delete event").click();
  await expect(words(page, "Nothing is coming up")).toBeVisible();
  expect(await stored()).toEqual([]);
});
