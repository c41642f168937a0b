import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";

const NEXT_YEAR = `Trappa;Lgh;Namn;E-post
A;1001;Greta Holm;
B;1303;Åsa Öberg;
A;1102;Anna Berg;anna,berg@example.org
B;1201;Bo Ek;`;

test("next year's list moves people out and into sections, and the rest are placed by hand", async ({
  server,
  openApp,
}) => {
  test.slow();
  const secretary = await signUp(server, "Greta Holm");
  const group = await groupOf([secretary], { name: "Linden Court", type: "homeowners" });
  for (const [name, addressLabel] of [
    ["Åsa Öberg", "A 1101"],
    ["Per Lind", "A 1102"],
    ["Lo Lodger", "B 1201"],
  ]) {
    await ok((await signUp(server, name)).post("/groups/join", { code: group.inviteCode, addressLabel }));
  }
  const page = await openApp(secretary, { path: `/groups/${group.id}/invite` });
  await button(page, /^Invite by e-mail or list/).click();
  await field(page, "Or type or paste").fill(NEXT_YEAR);
  await button(page, "Check the list").click();
  await expect(button(page, /^Anna Berg.*anna,berg@/)).toBeVisible();
  await inspect(page, "list-differs");
  await button(page, /^Sections/).click();
  await button(page.getByRole("dialog"), /^Trappa/).click();
  await expect(words(page, "From the column “Trappa”")).toBeVisible();

  await button(page, "See who has left or moved").click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
  await page.getByRole("checkbox", { name: "Per Lind" }).click();
  await page.getByRole("checkbox", { name: "A 1101 → B 1303" }).click();
  await inspect(page, "list-differences");
  await button(page, "Update (2)").click();
  await button(page, "Update the member list").click();
  await expect(words(page, "Not on this list: 1")).toBeVisible();
  await button(page, "Invite 1 person").click();
  await expect(page).toHaveURL(/invitations/);

  await page.goto(`/app/groups/${group.id}/roster`);
  await page.getByText("Select", { exact: true }).click();
  await page.getByText("Select all").click();
  await expect(button(page, "Put 3 in a section")).toBeVisible();
  await page.getByRole("checkbox", { name: "Åsa Öberg" }).click();
  await inspect(page, "roster-selecting");
  await button(page, "Put 2 in a section").click();
  await inspect(page, "roster-put-in-section");
  await button(page, "New section").click();
  await field(page, "Name of the section").fill("Garden house");
  await button(page, "Save").click();
  await page.getByText("Sort and filter").click();
  await page.getByRole("radio", { name: "Garden house" }).click();
  await button(page, "Done").click();
  await expect(words(page, "Åsa Öberg")).toHaveCount(0);
  await expect(words(page, "Lo Lodger")).toBeVisible();
  await inspect(page, "roster-section");

  await page.goto(`/app/groups/${group.id}`);
  await page.getByRole("tab", { name: "Admin" }).click();
  await button(page, /^Sections/).click();
  await expect(button(page, "Rename Garden house")).toBeVisible();
  await inspect(page, "sections");
});
