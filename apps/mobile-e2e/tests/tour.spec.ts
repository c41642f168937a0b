import type { Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { reportBy, uploadedPhoto } from "@watch/test-utils/reports";
import type { TestServer } from "@watch/test-utils/test-server";
import { button, expectAccessible, field, screenshot, words } from "../support/steps";
import { expect, test } from "../support/test";

const viewport = { width: 320, height: 640 };
const pageColours = { light: "rgb(255, 255, 255)", dark: "rgb(26, 29, 33)" };
const longName = "Hubert Wolfeschlegelsteinhausenbergerdorff";

async function switchTo(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("#root > div")).toHaveCSS("background-color", pageColours[colorScheme]);
}

function textPastTheEdge(page: Page): Promise<string[]> {
  return page.evaluate(`[...document.querySelectorAll("[dir=auto]")]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }))
    .filter((text) => text.getBoundingClientRect().left < -1 || text.getBoundingClientRect().right > innerWidth + 1)
    .map((text) => text.textContent)`);
}

/** Checks the screen once it shows these words. */
function inspect(page: Page, name: string, shown: string | RegExp) {
  return test.step(name, async () => {
    await expect(words(page, shown).last()).toBeVisible();
    expect(await textPastTheEdge(page)).toEqual([]);
    await expectAccessible(page);
    await switchTo(page, "dark");
    await expectAccessible(page, ["color-contrast"]);
    await switchTo(page, "light");
    await screenshot(page, `tour${name.replace(/[\da-f-]{36}|\W+/g, "-")}`);
  });
}

/** An association in which every list has something, under long names. */
async function busyAssociation(server: TestServer) {
  const [anna, hubert, bo] = await Promise.all([
    signUp(server, "Anna Berg"),
    signUp(server, longName),
    signUp(server, "Bo Ek"),
  ]);
  const group = await groupOf([anna, hubert], {
    name: "Bostadsrättsföreningen Lindblomsträdgården och Norra Kajen",
    type: "homeowners",
  });
  const groupIds = [group.id];
  await ok(anna.patch(`/groups/${group.id}`, { approvalRequired: true, pinnedNotice: "The water is off." }));
  await ok(bo.post("/groups/join", { code: group.inviteCode, addressLabel: "1709" }));
  await ok(anna.post(`/groups/${group.id}/invites`, { people: [{ name: "Sven Ek", address: "1204" }] }));
  const report = await reportBy(hubert, [group], { photoUrls: [await uploadedPhoto(hubert)] });
  await ok(hubert.post(`/reports/${report.id}/comments`, { text: "The lock is mended." }));
  const alarm = await ok(hubert.post("/alarm-notices", { groupIds }));
  const chat = await ok(anna.post("/conversations", { userIds: [hubert.id] }));
  const list = await ok(
    hubert.post("/checklists", {
      title: "Cleaning day",
      sharedUserIds: [anna.id],
      items: [{ text: "Rakes", done: true }, { text: "Bin bags" }],
    }),
  );
  await ok(
    hubert.post("/events", {
      title: "Lift repairs",
      type: "other",
      startsAt: new Date().toISOString(),
      endsAt: new Date(Date.now() + 90 * 86_400_000).toISOString(),
      visibleGroupIds: groupIds,
    }),
  );
  return { anna, group, report, alarm, chat, list };
}

test("a coordinator's every screen fits a small phone, and passes axe in light and dark", async ({
  server,
  openApp,
}) => {
  test.setTimeout(8 * 60_000);
  const { anna, group, report, alarm, chat, list } = await busyAssociation(server);
  const inGroup = `/groups/${group.id}`;
  const screens = {
    "/": `${longName}’s alarm`,
    "/groups": "1 waiting",
    "/map": "Everything",
    "/calendar": "New event",
    "/chats": "New chat",
    "/groups/new": "Approve new members",
    "/join": "Enter your code",
    [`${inGroup}?section=feed`]: "Burglary",
    [`${inGroup}?section=chat`]: "No messages yet",
    [`${inGroup}?section=members`]: longName,
    [`${inGroup}?section=admin`]: "Admin log",
    [`${inGroup}/edit`]: "Approve new members",
    [`${inGroup}/roster?list=members`]: longName,
    [`${inGroup}/roster?list=waiting`]: "Approve",
    [`${inGroup}/log`]: "made 1 invitation",
    [`${inGroup}/invite`]: "Show the QR code",
    [`${inGroup}/import`]: "Choose a file",
    [`${inGroup}/invitations`]: "0 of 1 accepted",
    "/reports/new": "What happened?",
    [`/reports/${report.id}`]: "The lock is mended.",
    "/alarm-notices": "2 members",
    [`/alarm-notices/${alarm.id}`]: "Triggered",
    "/event": "Who can see it",
    "/checklists": "1 of 2 done",
    [`/checklists/${list.id}`]: "Bin bags",
    "/chats/new": longName,
    [`/conversation/${chat.id}`]: "No messages yet",
    "/notices": "asks to join",
    "/settings": "Anna Berg",
    "/settings/profile": "Your name",
    "/settings/home-address": "Street address",
    "/settings/notifications": "Alarms",
    "/settings/alert-reach": "By e-mail",
    "/settings/delete-account": "What stays",
  };

  const page = await openApp(anna, { viewport, path: `${inGroup}/roster?list=members` });
  await button(page, new RegExp(longName)).click();
  await inspect(page, " a member's sheet", "Make coordinator");
  for (const [path, shown] of Object.entries(screens)) {
    await page.goto(`/app${path}`);
    await inspect(page, path, shown);
  }
});

test("a newcomer joins from paper in a browser zoomed to 200%, where each step fits and passes axe", async ({
  server,
  openApp,
}) => {
  const group = await groupOf([await signUp(server, "Anna Berg")], { name: "Birch Lane Watch" });
  const page = await openApp(null, {
    viewport: { width: 195, height: 380 },
    path: `/join/${group.inviteCode}`,
  });
  await inspect(page, " sign-in", "Your invitation is waiting");
  await expect(field(page, "E-mail address")).toBeInViewport();

  const email = newEmail();
  await field(page, "E-mail address").fill(email);
  await button(page, "Send me a code").click();
  await inspect(page, " code", "A code is on its way");
  await field(page, "Six-digit code").fill(codeIn(await server.mailbox.next(email)));
  await button(page, "Sign in").click();
  await inspect(page, " profile", "Set up your profile");
  await field(page, "Your name").fill("Ingeborg Gustafsson");
  await button(page, "Continue").click();
  await inspect(page, " position", "Help neighbours find you");
  await button(page, "Not now").click();
  await inspect(page, " preview", "Join this group");
  await button(page, "Join this group").click();
  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}`));
});
