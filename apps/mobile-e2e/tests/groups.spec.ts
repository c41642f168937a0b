import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { inspect } from "../support/inspect";
import { button, field, signInByMail, skipFirstSteps, words } from "../support/steps";
import { expect, test } from "../support/test";

const tab = (page: Page, name: string) => page.getByRole("tab", { name: new RegExp(`^${name}`) });
const dialog = (page: Page) => page.getByRole("dialog");

test("2. B enters the group's code, appears in Members and cannot see A's e-mail address", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = await Promise.all([signUp(server, "Anna Lind"), signUp(server, "Bo Ek")]);
  const { id, inviteCode } = await groupOf([anna], { description: "Birch Lane 1 to 40, both sides." });
  const annas = await openApp(anna, { path: `/groups/${id}?section=members` });
  const bos = await openApp(bo);
  const answers: Promise<string>[] = [];
  bos.on("requestfinished", (request) =>
    answers.push(
      request
        .response()
        .then((response) => response!.text())
        .catch(() => ""),
    ),
  );

  await button(bos, "Join with code").click();
  const enter = async (code: string) => {
    await field(bos, "Code or link").fill(code);
    await button(bos, "Find the group").click();
  };
  await enter("AAAA AAA");
  await expect(words(bos, "You have entered 7").first()).toBeVisible();
  await enter("AAAA AAAA");
  await expect(words(bos, "No group has that code").first()).toBeVisible();
  await inspect(bos, "join-code");
  await enter(`${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`.toLowerCase());
  await expect(words(bos, "Neighbourhood watch · 1 member")).toBeVisible();
  await button(bos, "Join this group").click();
  await skipFirstSteps(bos);

  await tab(bos, "Members").click();
  await expect(button(bos, /Anna Lind.*Coordinator/)).toBeVisible();
  await expect(words(bos, "Bo Ek (you)")).toBeVisible();
  await expect(tab(bos, "Admin")).toHaveCount(0);
  await expect(button(annas, "Bo Ek")).toBeVisible();
  const received = (await Promise.all(answers)).join();
  expect(received).toContain("Anna Lind");
  expect(received + (await bos.content())).not.toContain(anna.email);
});

test("10. The only coordinator taps Leave, and is asked to promote another member first", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = await Promise.all([signUp(server, "Anna Lind"), signUp(server, "Bo Ek")]);
  const { id } = await groupOf([anna, bo]);
  const page = await openApp(anna, { path: `/groups/${id}` });

  await button(page, "About this group").click();
  await button(dialog(page), "Leave group").click();
  await expect(page.getByRole("heading", { name: "Promote another member first" })).toBeVisible();
  await expect(button(page, /^Bo Ek/)).toBeVisible();
  expect((await ok(anna.get(`/groups/${id}`))).role).toBe("coordinator");

  await button(page, /^Bo Ek/).click();
  await button(page, "Promote and leave").click();
  await expect(words(page, "You are not in a group yet")).toBeVisible();
  expect(await ok(bo.get(`/groups/${id}`))).toMatchObject({ role: "coordinator", memberCount: 1 });
});

test("a watch started from a poster", async ({ server, openApp }) => {
  const anna = await signUp(server, "Anna Lind");
  const annas = await openApp(anna);
  await button(annas, "Create a group").click();
  await field(annas, "Group name").fill("Birch Lane Watch");
  await button(annas, "Create group").dblclick();
  await skipFirstSteps(annas);
  await expect(words(annas, "0 of 4 done")).toBeVisible();

  await button(annas, /^Pin a welcome/).click();
  await field(annas, "Title").fill("Hello");
  await field(annas, "Text").fill("Welcome! We meet at the playground on the first Monday of each month.");
  await button(annas, "Post and notify").click();
  await expect(words(annas, "Read by 1 of 1")).toBeVisible();
  await button(annas, "Back").click();
  await expect(words(annas, "1 of 4 done")).toBeVisible();
  const { items } = await ok(anna.get("/groups"));
  expect(items).toHaveLength(1);

  // Greta has no account and no app. She scans the poster, and her browser reloads on the way.
  const gretas = await openApp(null);
  await gretas.goto(`/join/${items[0].inviteCode}`);
  await expect(field(gretas, "E-mail address")).toBeVisible();
  await gretas.reload();
  await signInByMail(gretas, server, newEmail(), "Greta Holm");
  await field(gretas, "Your house (optional)").fill("Birch Lane 12");
  await button(gretas, "Join this group").click();
  await skipFirstSteps(gretas);
  await expect(words(gretas, "We meet at the playground")).toBeVisible();
  await inspect(gretas, "group-feed");
  await button(gretas, "I have read it").click();
  await expect(button(gretas, "I have read it")).toHaveCount(0);

  await button(annas, /^Name a second coordinator/).click();
  await button(annas, /^Greta Holm.*Birch Lane 12/).click();
  await button(annas, "Make coordinator").click();
  await expect(words(annas, "3 of 4 done")).toBeVisible();
  await expect(tab(gretas, "Admin")).toBeVisible();

  await tab(gretas, "Chat").click();
  await field(gretas, "Message").fill("Hello, neighbours");
  await tab(gretas, "Members").click();
  await tab(gretas, "Chat").click();
  await button(gretas, "Send").click();
  await expect(tab(annas, "Chat")).toHaveAccessibleName(/1 unread/);
  await tab(annas, "Chat").click();
  await expect(words(annas, "Hello, neighbours")).toBeVisible();
  await tab(annas, "Members").click();
  await expect(tab(annas, "Chat")).toHaveAccessibleName("Chat");
  await field(gretas, "Message").fill("Anyone there?");
  await button(gretas, "Send").click();
  await expect(tab(annas, "Chat")).toHaveAccessibleName(/1 unread/);
  await tab(annas, "Chat").click();
  await expect(words(annas, "Anyone there?")).toBeInViewport();
  await tab(annas, "Members").click();
  await button(annas, /^Greta Holm/).click();
  await expect(words(annas, "No messages yet")).toBeVisible();
});

test("a community with approval", async ({ server, openApp }) => {
  const [anna, bo] = await Promise.all([signUp(server, "Anna Lind"), signUp(server, "Bo Ek")]);
  const { id, inviteCode } = await groupOf([anna], { name: "Mill Village" });
  const annas = await openApp(anna, { path: `/groups/${id}` });
  await button(annas, /^Edit group/).click();
  await annas.getByRole("radio", { name: "Community" }).click();
  await expect(field(annas, "Rules")).toHaveValue(/Be kind/);
  await annas.getByRole("switch", { name: "Approve new members" }).click();
  await button(annas, "Save changes").click();
  await expect(button(annas, /^Member list.*0 waiting/)).toBeVisible();

  const bos = await openApp(bo, { path: "/join" });
  const ask = async () => {
    await field(bos, "Code or link").fill(`${server.url}/join/${inviteCode}`);
    await button(bos, "Find the group").click();
    await button(bos, "Ask to join").click();
    await expect(field(bos, "Your area")).toHaveAttribute("aria-invalid", "true");
    await expect(field(bos, "Your area")).toHaveAccessibleDescription(
      /^Give your area.*Only coordinators see this/,
    );
    await field(bos, "Your area").fill("By the mill");
    await button(bos, "Ask to join").click();
    await expect(button(annas, /^Requests to join.*1 waiting/)).toBeVisible();
  };
  await ask();
  await inspect(bos, "groups-waiting");
  await button(bos, "Withdraw request").click();
  await button(bos.getByRole("dialog"), "Withdraw request").click();
  await expect(button(annas, /^Member list.*0 waiting/)).toBeVisible();
  await button(bos, "Join with code").click();
  await ask();

  await button(annas, /^Requests to join.*1 waiting/).click();
  await expect(words(annas, "By the mill")).toBeVisible();
  await button(annas, "Approve Bo Ek").click();
  await expect(field(bos, "Street address")).toHaveValue("By the mill");
  await skipFirstSteps(bos);
  await button(bos, /^Mill Village/).click();
  await expect(tab(bos, "Members")).toBeVisible();

  await tab(annas, "Members").click();
  await button(annas, /^Bo Ek.*By the mill/).click();
  await button(annas, /^Remove from group/).click();
  await expect(dialog(annas)).toContainText("By the mill · Joined");
  await button(annas, "Remove Bo Ek").click();
  await expect(words(bos, "You are not in this group")).toBeVisible();
  await bos.goto(`/join/${inviteCode}`);
  await expect(words(bos, "You were removed from this group").first()).toBeVisible();

  await tab(annas, "Removed").click();
  await expect(button(annas, "Allow back Bo Ek")).toBeVisible();
  await button(annas, "Allow back Bo Ek").click();
  await button(dialog(annas), "Allow back").click();
  await expect(words(annas, "Nobody is barred")).toBeVisible();
  await button(bos, "Find the group").click();
  await expect(button(bos, "Ask to join")).toBeVisible();
});

test("a coordinator searches the roster, exports it, archives the group and in the end deletes it", async ({
  server,
  openApp,
}) => {
  const names = [
    "Karin Berg",
    "Åsa Öberg",
    "Anna",
    "Anna",
    "Maximiliana Featherstonehaugh-Wolfeschlegelstein",
  ];
  const [karin, ...residents] = await Promise.all(names.map((name) => signUp(server, name)));
  const { id, inviteCode: code } = await groupOf([karin!], {
    name: "Linden Court Housing Association, stairs A to F",
    type: "homeowners",
  });
  for (const [index, resident] of residents.entries()) {
    await ok(resident.post("/groups/join", { code, addressLabel: `A ${[7, 10, 2, 1102][index]}` }));
  }
  await ok(
    karin!.patch(`/groups/${id}`, {
      firstStepsHidden: true,
      pinnedNotice: "The water is off on Friday from 9 to 12.",
    }),
  );
  const page = await openApp(karin!, { path: "/groups" });
  await expect(button(page, /^Linden Court/)).toBeVisible();
  await button(page, /^Linden Court/).click();
  await tab(page, "Admin").click();
  await expect(button(page, /^Member list 5 joined/)).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /^Export members/).click(),
  ]);
  expect(await readFile(await download.path(), "utf8")).toMatch(/^\uFEFFName,Joined\r\nAnna,[^]*Åsa Öberg/);

  await button(page, /^Member list 5 joined/).click();
  await expect(button(page, /^Anna/)).toHaveText([/A 2 /, /A 10 /]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(button(page, "Sorted by Name")).toBeVisible();
  await inspect(page, "roster-laptop");
  await page.setViewportSize({ width: 390, height: 844 });
  await field(page, "Search by name or flat").fill("asa");
  await expect(button(page, /^Anna/)).toHaveCount(0);
  await button(page, /^Åsa Öberg/).click();
  await button(page, "Change flat").click();
  await field(page, "Flat").fill("B 1201");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(button(page, /^Åsa Öberg.*B 1201/)).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Archive group").click();
  await expect(dialog(page)).toContainText("no more alerts");
  await button(page, "Archive").click();
  await expect(button(page, /^Invite people/)).toHaveCount(0);
  await inspect(page, "group-archived");
  await button(page, /^Admin log/).click();
  await expect(words(page, "Karin Berg changed the address of Åsa Öberg")).toBeVisible();
  await button(page, "Back").click();

  for (const resident of residents) await ok(resident.delete(`/groups/${id}/members/${resident.id}`));
  await button(page, "Leave or delete group").click();
  await inspect(page, "leave-alone");
  await button(page, "Delete group").click();
  await field(page, /to confirm/).fill("delete");
  await button(page, "Delete for good").click();
  await expect(words(page, "You are not in a group yet")).toBeVisible();
});
