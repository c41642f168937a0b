import { readFile } from "node:fs/promises";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { GATEWAY_NUMBER, hasKannel, startKannel } from "@watch/test-utils/kannel";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { spawnTestServer } from "@watch/test-utils/server-process";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";

test.skip(!hasKannel, "Kannel is not installed");

test("six screens lead from a group's link to being woken by text, and the coordinator sees it", async ({
  openApp,
}) => {
  test.slow();
  const kannel = await startKannel();
  const server = await spawnTestServer({ env: { ...kannel.env, SMS_PER_MINUTE: "60" } });
  try {
    const greta = await signUp(server, "Greta Holm");
    const group = await groupOf([greta, await signUp(server, "Sven Ek")]);
    const email = newEmail();
    const phone = await openApp(null, {
      baseURL: server.url,
      path: `/join/${group.inviteCode}`,
      userAgent: "Mozilla/5.0 (iPhone)",
    });

    await field(phone, "E-mail address").fill(email);
    await button(phone, "Send me a code").click();

    await field(phone, "Six-digit code").fill(codeIn(await server.mailbox.next(email)));
    await button(phone, "Sign in").click();

    await field(phone, "Your name").fill("Bo Ek");
    await expect(phone.getByRole("textbox")).toHaveCount(1);
    await button(phone, "Continue").click();

    await field(phone, /^Your house/).fill("Birch Lane 9");
    await button(phone, "Join this group").click();

    await expect(field(phone, "Street address")).toHaveValue("Birch Lane 9");
    await button(phone, "Save").click();

    await expect(words(phone, "No, an alert would not wake you").first()).toBeVisible();
    await field(phone, "Mobile number").fill("08-465 004 00");
    await button(phone, "Text me a code").click();
    await expect(words(phone, "This is not a mobile number").first()).toBeVisible();
    await field(phone, "Mobile number").fill("070-174 06 05");
    await button(phone, "Text me a code").click();
    await field(phone, "Six-digit code").fill((await eventually(() => kannel.texts[0])).text.slice(0, 6));
    await inspect(phone, "reach number");
    await button(phone, "Confirm my number").click();
    const [card] = await Promise.all([
      phone.waitForEvent("download"),
      button(phone, "Get the contact card").click(),
    ]);
    expect(await readFile(await card.path(), "utf8")).toContain(`TEL;TYPE=CELL:${GATEWAY_NUMBER}\r\n`);
    await inspect(phone, "reach contact");
    await button(phone, "I have done this").click();
    await button(phone, "Done").click();
    await expect(button(phone, "About this group")).toBeVisible();

    const desk = await openApp(greta, { path: `/groups/${group.id}` });
    await desk.getByRole("tab", { name: "Admin" }).click();
    await expect(words(desk, "1 of 3 can be woken at night")).toBeVisible();
    await button(desk, "Remind the rest").click();
    await button(desk, "Send the reminder").click();
    await expect(words(desk, "1 member will be reminded").first()).toBeVisible();
    await inspect(desk, "reach admin");
    await button(desk, /^Member list/).click();
    await expect(button(desk, /Bo Ek/)).toContainText("Woken by text");
    await inspect(desk, "reach roster");

    await phone.goto("/app/settings/alert-reach");
    await kannel.unplugModem();
    await button(phone, "Send me a test alert").click();
    await expect(words(phone, "Texts are not getting through").first()).toBeVisible({ timeout: 20_000 });
    expect((await ok(greta.get(`/groups/${group.id}/summary`))).canBeWoken).toBe(0);

    await button(phone, "More choices").click();
    await inspect(phone, "reach failing");
    await button(phone, "Alerts by text").click();
    await button(phone, "Remove my number").click();
    await button(phone, "Remove it").click();
    await expect(field(phone, "Mobile number")).toHaveValue("");
  } finally {
    await Promise.all([server.stop(), kannel.stop()]);
  }
});
