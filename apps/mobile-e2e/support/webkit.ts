// Drives real WebKit, the engine of every browser on an iPhone, through Debian's webkit2gtk-driver.
import { spawn } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { eventually } from "@watch/test-utils/eventually";
import { storedSession } from "@watch/test-utils/fake-device";
import { freePort } from "@watch/test-utils/free-port";
import type { Person } from "@watch/test-utils/people";

export interface WebKitPage extends AsyncDisposable {
  goto(url: string): Promise<void>;
  /** Runs a function's body in the page. */
  run<Result>(script: string, ...args: unknown[]): Promise<Result>;
  /** Clicks, as a person would, the button in front whose label starts with these words. */
  press(label: string): Promise<void>;
  waitForText(text: string): Promise<void>;
}

const TIMEOUT_MS = 45_000;

/** Undefined where WebKit is not installed. */
export const webKitBrowser = existsSync("/usr/bin/WebKitWebDriver")
  ? readdirSync("/usr/lib")
      .map((folder) => `/usr/lib/${folder}/webkit2gtk-4.1/MiniBrowser`)
      .find((path) => existsSync(path))
  : undefined;

const environment = {
  LIBGL_ALWAYS_SOFTWARE: "1",
  WEBKIT_DISABLE_DMABUF_RENDERER: "1",
  // Its sandbox does not start as root, and it visits only the test's own server.
  ...(process.getuid?.() === 0 && { WEBKIT_DISABLE_SANDBOX_THIS_IS_DANGEROUS: "1" }),
};

const findButton = `return [...document.querySelectorAll("[role=button]")].findLast((button) =>
  !button.closest("[aria-hidden=true]") && (button.ariaLabel ?? button.textContent).startsWith(arguments[0]))`;

async function ask<Result>(method: string, url: string, body?: object): Promise<Result> {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { value } = (await response.json()) as { value: Result };
  if (!response.ok) throw new Error(`WebKit refused: ${JSON.stringify(value)}`);
  return value;
}

export async function startWebKit(): Promise<WebKitPage> {
  const port = await freePort();
  const { pid } = spawn("xvfb-run", ["-a", "dbus-run-session", "WebKitWebDriver", `--port=${port}`], {
    env: { ...process.env, ...environment },
    stdio: "ignore",
    // A process group of its own, so that the display and the bus end with it.
    detached: true,
  });
  function stop(): void {
    if (pid) process.kill(-pid);
  }
  const driver = `http://127.0.0.1:${port}`;
  const alwaysMatch = {
    pageLoadStrategy: "none",
    "webkitgtk:browserOptions": { binary: webKitBrowser, args: ["--automation"] },
  };
  const { sessionId } = await eventually(() => ask("GET", `${driver}/status`), TIMEOUT_MS)
    .then(() => ask<{ sessionId: string }>("POST", `${driver}/session`, { capabilities: { alwaysMatch } }))
    .catch((error: unknown) => {
      stop();
      throw error;
    });
  const session = `${driver}/session/${sessionId}`;
  const command = <Result>(path: string, body: object = {}): Promise<Result> =>
    ask("POST", session + path, body);
  const run: WebKitPage["run"] = (script, ...args) => command("/execute/sync", { script, args });

  return {
    run,
    async goto(url) {
      await run("window.isOldPage = true");
      await command("/url", { url });
      await eventually(
        () => run(`return !window.isOldPage && document.readyState === "complete"`),
        TIMEOUT_MS,
      );
    },
    async press(label) {
      await eventually(async () => {
        const element = await run<Record<string, string> | null>(findButton, label);
        if (!element) throw new Error(`There is no button named ${label}.`);
        return command(`/element/${Object.values(element)[0]}/click`);
      }, TIMEOUT_MS);
    },
    async waitForText(text) {
      await eventually(async () => {
        const shown = await run<string>("return document.body.innerText");
        if (!shown.includes(text)) throw new Error(`"${text}" is not in: ${shown}`);
        return true;
      }, TIMEOUT_MS);
    },
    async [Symbol.asyncDispose]() {
      await ask("DELETE", session).finally(stop);
    },
  };
}

/** `path` is under /app. */
export async function openAppAs(page: WebKitPage, person: Person, path: string = "/"): Promise<void> {
  await page.goto(`${person.serverUrl}/about`);
  await page.run(`localStorage.setItem("secure/session", arguments[0])`, storedSession(person));
  await page.goto(`${person.serverUrl}/app${path}`);
}
