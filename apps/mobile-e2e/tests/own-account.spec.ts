import { readFileSync } from "node:fs";
import { ok, visitor } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { newEmail, signUp } from "@watch/test-utils/people";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";

test("sign in by link, sign out a lost phone, download the data, change the address and undo that", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna");
  const nextLink = async () => /http\S+/.exec((await server.mailbox.next(anna.email)).text)[0];
  const page = await openApp(null);
  await words(page, "What is stored, and by whom").click();
  await expect(words(page, "Who runs this server")).toBeVisible();
  await inspect(page, "what-is-stored");

  await ok(visitor(server).post("/auth/request", { email: anna.email }));
  await page.goto(await nextLink());
  await expect(words(page, "Sign in only if")).toBeVisible();
  expect(page.url()).not.toContain("token");
  await button(page, "Sign in").click();

  await button(page, "Settings").click();
  await button(page, "Your devices").click();
  await expect(words(page, /^Chrome on/)).toBeVisible();
  await inspect(page, "devices");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(words(page, "Last used")).toHaveCount(0);
  expect((await anna.get("/me")).status).toBe(401);

  await page.goBack();
  await button(page, /^Your data/).click();
  const download = page.waitForEvent("download");
  await button(page, "Download my data").click();
  expect(JSON.parse(readFileSync(await (await download).path(), "utf8")).account[0].email).toBe(anna.email);

  const email = newEmail();
  await page.goBack();
  await button(page, "Change e-mail address").click();
  await field(page, "New e-mail address").fill(email);
  await button(page, "Send me a code").click();
  await field(page, "Six-digit code").fill(codeIn(await server.mailbox.next(email)));
  await inspect(page, "email-code");
  await button(page, "Use this address").click();
  await expect(words(page, "Your e-mail address is saved.")).toBeVisible();

  await page.goto(await nextLink());
  await button(page, "Undo the change").click();
  await page.getByRole("link", { name: "Sign in" }).click();
  await expect(field(page, "E-mail address")).toBeVisible();
});
