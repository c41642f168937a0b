import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { spawnTestServer } from "@watch/test-utils/server-process";
import { inspect } from "../support/inspect";
import { button, field, watchDialler, words } from "../support/steps";
import { expect, test } from "../support/test";

test("1. After signing in with an e-mail code and entering a name, Home shows Create a group and Join with code", async ({
  openApp,
  server,
}) => {
  const email = newEmail();
  const page = await openApp(null);
  await field(page, "E-mail address").fill(` ${email.toUpperCase()} `);
  await inspect(page, "sign-in");
  await button(page, "Send me a code").click();

  const code = codeIn(await server.mailbox.next(email));
  await field(page, "Six-digit code").fill(code === "123456" ? "654321" : "123456");
  await button(page, "Sign in").click();
  await expect(words(page, /wrong|expired/i)).toBeVisible();
  await inspect(page, "sign-in-code");

  // The phone closes the app while its owner reads the mail.
  await page.reload();
  await field(page, "Six-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, "Sign in").click();

  await button(page, "Continue").click();
  await expect(words(page, "Fill this in.")).toBeVisible();
  await field(page, "Your name").fill("Åsa Lind");
  await button(page, "Continue").click();

  await expect(button(page, "Create a group")).toBeVisible();
  await expect(button(page, "Join with code")).toBeVisible();
  await expect(button(page, "Emergency")).toBeVisible();
});

test("Call 112 works with no account and no network", async ({ openApp }) => {
  const page = await openApp(null);
  const dialled = await watchDialler(page);
  await expect(button(page, "Call 112")).toBeVisible();
  await page.context().setOffline(true);

  await button(page, "Call 112").click();

  await expect.poll(() => dialled).toEqual(["tel:112"]);
  await expect(words(page, "dial it on any phone")).toBeVisible();
});

test("a request that hangs ends with a retry button, and a code can be sent again", async ({
  openApp,
  server,
}) => {
  const email = newEmail();
  const page = await openApp(null);
  // The browser times the request itself, so its 15 s are shortened here once they have been checked.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body && this.timeout === 15_000) {
        this.timeout = 200;
        XMLHttpRequest.prototype.send = send;
      }
      send.call(this, body);
    };
  });
  await page.route("**/auth/request", () => {}, { times: 1 });

  await field(page, "E-mail address").fill(email);
  await button(page, "Send me a code").click();
  await expect(words(page, "No connection to the server")).toBeVisible();
  await button(page, "Try again").click();
  await server.mailbox.next(email);

  await button(page, "Send a new code").click();
  await field(page, "Six-digit code").fill(codeIn(await server.mailbox.next(email)));
  await button(page, "Sign in").click();
  await expect(field(page, "Your name")).toBeVisible();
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
  async function arriveAt(name: string, shown: string) {
    await expect(words(page, shown).last()).toBeVisible();
    await inspect(page, `newcomer ${name}`);
  }

  await arriveAt("sign-in", "Join Birch Lane Watch");
  await expect(field(page, "E-mail address")).toBeInViewport();

  const email = newEmail();
  await field(page, "E-mail address").fill(email);
  await button(page, "Send me a code").click();
  await arriveAt("code", "A code is on its way");
  await field(page, "Six-digit code").fill(codeIn(await server.mailbox.next(email)));
  await button(page, "Sign in").click();
  await arriveAt("profile", "Set up your profile");
  await field(page, "Your name").fill("Ingeborg Gustafsson");
  await button(page, "Continue").click();
  await arriveAt("preview", "Join this group");
  await button(page, "Join this group").click();
  await arriveAt("home", "Street address");
  await button(page, "Not now").click();
  await arriveAt("position", "Help neighbours find you");
  await button(page, "Not now").click();
  await arriveAt("reach", "Start Night watch");
  await button(page, "Not now").click();
  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}`));
});

test("a real server with no mail set up says where the code is printed, and is not marked as a demo", async ({
  openApp,
}) => {
  const server = await spawnTestServer({ env: { SMTP_URL: "" } });
  try {
    const page = await openApp(null, { baseURL: server.url });
    await field(page, "E-mail address").fill(newEmail());
    await button(page, "Send me a code").click();
    await expect(words(page, "Nothing was e-mailed")).toBeVisible();
    await expect(words(page, "printed in the terminal")).toBeVisible();
    await expect(words(page, /on its way|demo/i)).toHaveCount(0);
    await page.close();
  } finally {
    await server.stop();
  }
});
