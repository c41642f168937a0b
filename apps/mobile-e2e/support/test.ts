import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";
import type { Person } from "@watch/test-utils/people";
import { spawnTestServer } from "@watch/test-utils/server-process";
import type { TestServer } from "@watch/test-utils/test-server";
import { storedSession } from "./stored-session";

export { expect };

/** `path` is under /app. The rest are Playwright's own: `geolocation` with `permissions`, `colorScheme`, `viewport`. */
type PhoneOptions = BrowserContextOptions & { path?: string; before?: (page: Page) => unknown };

type Fixtures = {
  /** Opens the app in a browser of its own, signed in as the person, or signed out with `null`. */
  openApp: (person: Person | null, options?: PhoneOptions) => Promise<Page>;
};

/** Notes every uncaught error, crashed screen, blocked load, and request to another host. */
function watchForFaults(context: BrowserContext, serverUrl: string, faults: string[]): void {
  const checkHost = (address: string): void => {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)/.test(protocol) && host !== new URL(serverUrl).host) faults.push(`Asked for ${address}`);
  };
  context.on("request", (request) => checkHost(request.url()));
  context.on("page", (page) => page.on("websocket", (socket) => checkHost(socket.url())));
  context.on("weberror", (error) => faults.push(error.error().stack ?? error.error().message));
  context.on("console", (message) => {
    const text = message.text();
    if (message.type() === "error" && /^\w*Error\b|Content Security Policy/.test(text)) faults.push(text);
  });
}

/** One server serves all tests, each with its own people. Its clock only ever moves forward. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await spawnTestServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 90_000 },
  ],

  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (person, { path = "/", before, ...options } = {}) => {
      const serverUrl = person?.serverUrl ?? options.baseURL ?? server.url;
      const context = await browser.newContext({
        baseURL: serverUrl,
        storageState: person ? storedSession(person) : undefined,
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, serverUrl, faults);
      const page = await context.newPage();
      await before?.(page);
      await page.goto(`/app${path}`);
      await page.locator("#cover").waitFor({ state: "detached" });
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, "The app must ask no other host for anything, and throw no error").toEqual([]);
  },
});
