// `npm run screenshots` takes the pictures in docs/screenshots from the demo.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type BrowserContextOptions, chromium, type Page } from "@playwright/test";
import { startDemo } from "@watch/api/ops/demo/start-demo";
import { demo } from "@watch/shared/rules/demo";
import sharp from "sharp";
import { button, checkbox, field, words } from "../apps/mobile-e2e/support/steps";
import config from "../apps/mobile-e2e/playwright.config";

const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };
const laptop = { viewport: { width: 1280, height: 800 } };
const residents = `Flat,Surname,First name,E-mail
1001,Nordin,Pia,pia@example.org
1002,Ek,Sven,
1003,Rahman,Leila,leila@example.org
1004,Dahl,Tom,tom@example
1005,Kowalska,Ewa,ewa@example.org`;

const scratchDir = await mkdtemp(join(tmpdir(), "watch-screenshots-"));
const server = await startDemo(scratchDir, 0);
const browser = await chromium.launch(config.use?.launchOptions);

async function signIn(email: string, device: BrowserContextOptions, longitude: number = 18): Promise<Page> {
  const page = await browser.newPage({
    ...device,
    locale: "en-GB",
    geolocation: { latitude: 59.3006, longitude, accuracy: 12 },
    permissions: ["geolocation"],
    serviceWorkers: "block",
  });
  // The guides show a server that has its address and mail set up, which the demo has not.
  await page.route(`${server.url}/about`, async (route) => {
    const facts = (await (await fetch(route.request().url())).json()) as object;
    await route.fulfill({
      headers: { "server-time": new Date().toISOString() },
      json: { ...facts, mail: "smtp", publicUrl: "https://watch.example.org" },
    });
  });
  await page.goto(server.url);
  await field(page, "E-mail address").fill(email);
  await button(page, "Send me a code").click();
  await field(page, "Six-digit code").fill(demo.signInCode);
  await button(page, "Sign in").click();
  await button(page, "Hide this").click();
  return page;
}

async function take(page: Page, name: string, shown: string): Promise<void> {
  await words(page, shown).first().waitFor();
  await page.mouse.move(0, 0);
  // Lets a map draw its streets.
  await page.waitForTimeout(2500);
  await sharp(await page.screenshot())
    .png({ palette: true, dither: 0 })
    .toFile(`docs/screenshots/${name}.png`);
  console.log(`Took ${name}`);
}

async function openAdmin(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Groups" }).click();
  await button(page, /^Birch Lane Watch/).click();
  await page.getByRole("tab", { name: "Admin" }).click();
}

async function everyDay(anna: Page): Promise<void> {
  await take(anna, "home", "Vandalism");
  await anna.getByRole("tab", { name: "Map" }).click();
  await take(anna, "map", "Everything");
  await openAdmin(anna);
  await take(anna, "group-admin", "First steps");
  await button(anna, /^Invite people/).click();
  await take(anna, "invite", "Copy link");
}

async function atALaptop(anna: Page): Promise<void> {
  await button(anna.getByRole("navigation"), /^Birch Lane Watch/).click();
  await button(anna, /^Admin(?! log)/).click();
  await button(anna, /^Member list/).click();
  await take(anna, "roster", "Samir Haddad");
  await button(anna, /^Invite by e-mail or list/).click();
  await field(anna, "Or type or paste").fill(residents);
  await button(anna, "Check the list").click();
  await take(anna, "import-residents", "Nothing has been sent yet");
}

async function anEmergency(greta: Page, erik: Page): Promise<void> {
  await button(greta, "Emergency").click();
  await take(greta, "emergency-kinds", "Injury");
  await button(greta, /^Fire/).click();
  await take(greta, "emergency-call", "Alert my groups");
  await button(greta, "Alert my groups").click();
  await button(greta, "Send").click();
  await take(erik, "alert-neighbour", "needs help");
  await checkbox(erik, "I called 112").click();
  await checkbox(erik, "I'm coming").click();
  await take(greta, "alert-sent", "is coming");
}

try {
  await everyDay(await signIn(demo.coordinatorEmail, phone));
  await atALaptop(await signIn(demo.coordinatorEmail, laptop));
  await anEmergency(
    await signIn("greta@example.org", phone, 17.9968),
    await signIn("erik@example.org", phone, 17.9952),
  );
} finally {
  await browser.close();
  await server.stop();
  await rm(scratchDir, { recursive: true, force: true });
}
