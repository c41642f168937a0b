import type { Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { workbookOf } from "@watch/resident-list/test/workbook";
import { inspect } from "../support/inspect";
import { button, field, signInByMail, skipFirstSteps, words } from "../support/steps";
import { expect, test } from "../support/test";

const firstNames = ["Åsa", "Per", "Zoë", "Päivi", "Søren", "Amir", "Ingrid"];
const lastNames = ["Öberg", "Lind", "Maréchal", "Mäkelä", "Haddad"];

/** 400 flats as a secretary keeps them: 12 without e-mail, one slip and one owner of two flats. */
function residentRegister(): Buffer {
  const flats = Array.from({ length: 400 }, (_, index) => {
    const owner = index === 9 ? 0 : index;
    const email = index === 7 ? "zoe@example" : `flat-${101 + owner}@example.org`;
    const lastName = index === 388 ? "<b>Ek</b>" : lastNames[owner % 5]!;
    return [
      { padded: 101 + index },
      lastName,
      firstNames[owner % 7]!,
      "070 123 45 67",
      index < 388 ? email : "",
      `P${index}`,
    ];
  });
  const header = ["Lgh", "Efternamn", "Förnamn", "Telefon", "E-post", "P-plats"];
  return Buffer.from(workbookOf({ Boende: [["Brf Linden 2027"], [], header, ...flats] }));
}

function printedPages(page: Page) {
  return page.frameLocator("#printed-page").locator("section");
}

test("an association goes from a 400-row spreadsheet to members, by mail and on paper", async ({
  server,
  openApp,
}) => {
  test.slow();
  const secretary = await signUp(server, "Greta Holm");
  const group = await groupOf([secretary], { name: "Linden Court", type: "homeowners" });
  await ok(secretary.patch(`/groups/${group.id}`, { approvalRequired: true }));
  const page = await openApp(secretary, { path: `/groups/${group.id}/invite` });

  async function chooseRegister() {
    await button(page, /^Invite by e-mail or list/).click();
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Choose a file").click();
    await (
      await chooser
    ).setFiles({ name: "boende.xlsx", mimeType: "application/octet-stream", buffer: residentRegister() });
    await expect(words(page, "402 rows in boende.xlsx")).toBeVisible();
  }

  await test.step("the preview accounts for every row, and takes corrections", async () => {
    await chooseRegister();
    await expect(
      words(page, "386 to invite by e-mail, 12 without e-mail, 1 to correct, 1 repeated, 2 headings"),
    ).toBeVisible();
    await inspect(page, "list-preview");
    await button(page, "Show 2 unused columns").click();
    for (const [role, label] of [
      ["Address or flat", "0101 P0"],
      ["Not used", "0101"],
    ]) {
      await button(page, /^P-plats/).click();
      if (role === "Not used") await inspect(page, "list-column");
      await page.getByRole("radio", { name: role }).click();
      await expect(page.getByRole("checkbox", { name: `${label} · flat-101@example.org` })).toBeChecked();
    }
    await button(page, /zoe@example/).click();
    await field(page, "E-mail address").fill("zoe@example.org");
    await inspect(page, "list-correction");
    await button(page, "Use this address").click();
    expect(server.mailbox.to("flat-101@example.org")).toEqual([]);
  });

  await test.step("mail goes out with progress, and the rest is printed", async () => {
    let letMailThrough = (): void => {};
    const heldUp = new Promise<undefined>((resolve) => (letMailThrough = () => resolve(undefined)));
    server.mailbox.gate = () => heldUp;
    await button(page, "Invite 399 people").click();
    await expect(words(page, "Sending: 387 e-mails to go")).toBeVisible().finally(letMailThrough);
    await expect(words(page, "387 e-mails sent")).toBeVisible({ timeout: 60_000 });
    await inspect(page, "invitations");
    await button(page, "Print the 12 not mailed").click();
    await expect(printedPages(page)).toHaveCount(12);
    await expect(printedPages(page).first()).toContainText("For Päivi <b>Ek</b> · 0489");
    await expect(printedPages(page).first()).toContainText("tap Join this group");
  });

  await test.step("one resident joins from the mail, and one by typing what the paper says", async () => {
    const mail = await server.mailbox.next("flat-101@example.org");
    const onPaper = await printedPages(page).first().locator(".typed").textContent();
    for (const link of [/http\S+/.exec(mail.text)![0], `http://${onPaper}`]) {
      const phone = await openApp(null);
      await phone.goto(link);
      await (link.includes("key=") ? signInByMail(phone, server, newEmail()) : skipFirstSteps(phone));
      await field(phone, "Your name").fill("A resident");
      await button(phone, "Join this group").click();
      await expect(phone.getByRole("tab", { name: "Members" })).toBeVisible();
    }
    await expect(words(page, "2 of 399 accepted")).toBeVisible();
    await expect(words(page, "flat-101@example.org")).toHaveCount(0);
    const roster = await ok(secretary.get(`/groups/${group.id}/roster`));
    expect(roster.items.map(({ addressLabel }: { addressLabel: string }) => addressLabel)).toEqual(
      expect.arrayContaining(["0101", "0489"]),
    );
  });

  await test.step("an invitation is found and revoked", async () => {
    await field(page, "Search the invitations").fill("0250");
    await button(page, /flat-250@/).click();
    await button(page, "Cancel the invitation").click();
    await button(
      page.getByRole("dialog", { name: "Cancel this invitation?" }),
      "Cancel the invitation",
    ).click();
    await expect(button(page, /flat-250@.*Cancelled/)).toBeVisible();
  });

  await test.step("next month the same list invites nobody twice", async () => {
    await page.goto(`/app/groups/${group.id}/invite`);
    await chooseRegister();
    await expect(words(page, "399 invited before")).toBeVisible();
    await expect(button(page, "Nobody new to invite")).toBeDisabled();
    expect(server.mailbox.to("flat-102@example.org")).toHaveLength(1);
  });
});

test("a coordinator copies, shows, prints and replaces the group's code", async ({ server, openApp }) => {
  const coordinator = await signUp(server, "Greta Holm");
  const group = await groupOf([coordinator], { name: 'Birch <i>"Lane"</i> & Co', approvalRequired: true });
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await openApp(coordinator, { path: `/groups/${group.id}/invite`, permissions });
  const halves = group.inviteCode.replace(/..../, "$& ");

  await expect(words(page, halves)).toBeVisible();
  await button(page, "Copy link").click();
  await expect(button(page, "Copied")).toBeVisible();
  expect(await page.evaluate("navigator.clipboard.readText()")).toBe(
    `${server.url}/join/${group.inviteCode}`,
  );

  await button(page, /^Show the QR code/).click();
  await page.setViewportSize({ width: 195, height: 422 });
  await expect(page.getByRole("img", { name: "QR code of the invitation link" })).toBeInViewport({
    ratio: 1,
  });
  await button(page, "Close").click();

  await button(page, /^Print an invitation/).click();
  await expect(printedPages(page).locator("h1")).toHaveText(`Join ${group.name}`);
  await expect(printedPages(page)).toContainText(halves);
  await expect(printedPages(page)).toContainText("tap Ask to join");

  await button(page, "Replace the group’s code").click();
  await expect(words(page, /Posters.*stop working/)).toBeVisible();
  await button(page, "Replace the code").click();
  await expect(words(page, "The group has a new code")).toBeVisible();
  await expect(words(page, halves)).toHaveCount(0);
});
