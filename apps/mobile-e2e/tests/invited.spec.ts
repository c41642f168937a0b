import { ok } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { inspect } from "../support/inspect";
import { button, field, skipFirstSteps, words } from "../support/steps";
import { expect, test } from "../support/test";

test("someone with no e-mail joins from paper, signs in a second device, and gets a new sheet", async ({
  server,
  openApp,
}) => {
  test.slow();
  const greta = await signUp(server, "Greta Holm");
  const group = await groupOf([greta], { name: "Linden Court", type: "renters" });
  const invites = `/groups/${group.id}/invites`;
  const people = [
    { name: "Elsa Berg", address: "0304" },
    { name: "Sven Ek", address: "0305" },
  ];
  await ok(greta.post(invites, { people }));
  const phone = await openApp(null, { path: `/join/${(await ok(greta.get(invites))).items[0].code}` });

  await test.step("one screen joins, even if its response is lost and the page reloaded", async () => {
    await expect(field(phone, "Your name")).toHaveValue("Elsa Berg");
    await inspect(phone, "invited on paper");
    await phone.route("**/auth/invitation", (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(phone, "Join this group").click();
    await expect(button(phone, "Try again")).toBeVisible();
    await phone.context().clearCookies();
    await phone.reload();
    await button(phone, "Finish joining").click();
    await expect(words(phone, "Where should help come?")).toBeVisible();
  });

  await test.step("signing out warns her, and her phone signs in another", async () => {
    await phone.goto("/app/settings");
    await expect(words(phone, "No e-mail address")).toBeVisible();
    await button(phone, "Sign out").click();
    await expect(words(phone, "You may not get back in")).toBeVisible();
    await button(phone, "Stay signed in").click();
    await button(phone, "Sign in on another device").click();
    await button(phone, "Get a code").click();
    const code = await words(phone, /^[A-Z\d]{4} [A-Z\d]{4} [A-Z\d]{4}$/).innerText();
    await inspect(phone, "other device");
    const tablet = await openApp(null);
    await button(tablet, "No e-mail? Use a code").click();
    await field(tablet, "Your code").fill(code);
    await inspect(tablet, "typed code");
    await button(tablet, "Continue").click();
    await skipFirstSteps(tablet);
    await expect(button(tablet, /^Emergency/).last()).toBeVisible();
  });

  await test.step("the roster shows the whole building, and makes a new sheet", async () => {
    const desk = await openApp(greta, { path: `/groups/${group.id}/roster` });
    await expect(button(desk, /Sven Ek.*On paper/)).toBeVisible();
    await inspect(desk, "roster on paper");
    await button(desk, /Elsa Berg/)
      .first()
      .click();
    await button(desk, "New sheet for a lost phone").click();
    await button(desk, "Make the sheet").click();
    await button(desk, /Elsa Berg.*On paper/).click();
    await inspect(desk, "new sheet");
    await button(desk, "Print").click();
    await expect(desk.frameLocator("#printed-page").locator("section")).toContainText(
      "You need no e-mail address",
    );
  });
});

test("a failed invitation is corrected, and its link leaves only the six digits to type", async ({
  server,
  openApp,
}) => {
  const greta = await signUp(server, "Greta Holm");
  const group = await groupOf([greta], { name: "Linden Court", type: "renters" });
  const [wrong, email] = [newEmail(), newEmail()];
  server.mailbox.gate = (address) => (address === wrong ? 550 : undefined);
  await ok(
    greta.post(`/groups/${group.id}/invites`, { people: [{ email: wrong, name: "Bo Ek", address: "0201" }] }),
  );
  const desk = await openApp(greta, { path: `/groups/${group.id}/invitations` });
  await button(desk, /Bo Ek.*Failed/).click();
  await button(desk, "Correct the e-mail address").click();
  await field(desk, "E-mail address").fill(email);
  await inspect(desk, "correct invitation");
  await button(desk, "Send to this address").click();

  const phone = await openApp(null);
  await phone.goto(/http\S+/.exec((await server.mailbox.next(email)).text)![0]);
  await expect(words(phone, "Join Linden Court")).toBeVisible();
  await expect(field(phone, "E-mail address")).toHaveValue(email);
  await inspect(phone, "invited by mail");
  await button(phone, "Send me a code").click();
  await field(phone, "Six-digit code").fill(codeIn(await server.mailbox.next(email)));
  await button(phone, "Sign in").click();
  await expect(field(phone, "Your name")).toHaveValue("Bo Ek");
  await button(phone, "Join this group").click();
  await expect(words(phone, "Where should help come?")).toBeVisible();
  await expect(field(phone, /^Flat/)).toHaveValue("0201");
});
