import { expect, test } from "bun:test";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { operatorsMachine } from "../operations/setting";

const { install } = await operatorsMachine({ withPostgres: false, timeoutMs: 900_000 });
const repository = resolve(import.meta.dirname, "../../..");

async function npmRun(script, env) {
  // The shell drops the word `serve`, which an installation adds to its command.
  const command = ["sh", "-c", `exec npm --prefix "$0" run ${script}`, repository];
  const watch = await install({ command, env: { HOME: process.env.HOME, ...env } });
  watch.launch();
  await eventually(() => !watch.pid || watch.output.includes(`running at ${watch.url}`), 600_000);
  expect(String(await ok(visitor(watch).get("/app/")))).toContain("<script");
  return watch;
}

async function signInWithDemoCode(watch) {
  const email = "anna@example.org";
  await ok(visitor(watch).post("/auth/request", { email }));
  return (await visitor(watch).post("/auth/verify", { email, code: "123456" })).status;
}

test("npm start serves the app, builds it only once, and stops with npm", async () => {
  const first = await npmRun("start");
  expect(await signInWithDemoCode(first)).toBe(400);
  await first.stop();
  await eventually(() =>
    visitor(first)
      .get("/health")
      .then(
        () => false,
        () => true,
      ),
  );

  const second = await npmRun("start", { DATA_DIR: first.env.DATA_DIR });
  expect(second.output).not.toMatch(/Building|Installing|Setting up/);
  await second.stop();
});

test("npm run demo accepts 123456, and ignores the settings that lead to real data", async () => {
  const demo = await npmRun("demo", { HOST: "no such host", DATABASE_URL: "not a database" });
  expect(await signInWithDemoCode(demo)).toBe(200);
  expect([existsSync(demo.env.DATA_DIR), demo.mailbox.all]).toEqual([false, []]);
  // Killing npm, as the clean-up does, would leave the demo running.
  await demo.stop();
});
