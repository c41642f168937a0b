import { afterAll, expect, test } from "bun:test";
import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { ok, visitor } from "@watch/test-utils/http";
import { osmExtract, SAMPLE_AREA } from "@watch/street-tiles/sample-extract";
import { uploadedPhoto } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { operatorsMachine } from "../operations/setting";
import { fire, street } from "../tests/alert-scene";

const { install } = await operatorsMachine({ withPostgres: false, timeoutMs: 900_000 });
const repository = resolve(import.meta.dirname, "../../..");
const outside = mkdtempSync(join(tmpdir(), "watch-package-"));
afterAll(() => rmSync(outside, { recursive: true, force: true }));

/** As from a new terminal: with nothing that the npm running these tests has set. */
function npm(cwd, ...words) {
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(package|lifecycle|config_(local_|global_)?prefix)|NODE_ENV)/.test(name),
    ),
  );
  env.PATH = env.PATH.split(":")
    .filter((folder) => !folder.includes("node_modules"))
    .join(":");
  return execFileSync("npm", words, { cwd, env, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] });
}

async function doesTheMainJob(command) {
  const watch = await (await install({ command: [command] })).start();
  const { anna, bo, group } = await street(watch);
  const phone = await listen(bo);
  const alert = await fire(anna, [group]);
  await phone.waitFor("alert:new", ({ id }) => id === alert.id);

  // Each of these needs a file or a library from outside the bundle.
  const page = String(await ok(visitor(watch).get("/app/")));
  const script = await visitor(watch).get(/src="([^"]+\.js)"/.exec(page)[1]);
  expect(script).toMatchObject({
    status: 200,
    headers: { "content-type": expect.stringContaining("javascript") },
  });
  await ok(visitor(watch).get("/docs/scalar.js"));
  await uploadedPhoto(anna);
  const list = Buffer.from("Name,E-mail\nÅsa,asa@example.org\n");
  const preview = anna.post(`/groups/${group.id}/invites/preview`, list, {
    "content-type": "application/octet-stream",
  });
  expect((await ok(preview)).people).toMatchObject([{ name: "Åsa" }]);
  writeFileSync(join(watch.folder, "area.osm.pbf"), osmExtract(SAMPLE_AREA));
  expect((await watch.run(["import-map", "area.osm.pbf"])).status).toBe(0);
  expect((await watch.run(["backup"])).status).toBe(0);
  expect(await watch.stop()).toBe(0);
}

test("the packed file is small, brings no build tools, and does the main job", async () => {
  const file = join(
    outside,
    npm(repository, "pack", "--pack-destination", outside).trim().split("\n").at(-1),
  );
  console.log(`The package is ${statSync(file).size} bytes`);
  expect(statSync(file).size).toBeLessThan(10e6);

  const prefix = join(outside, "global");
  npm(outside, "install", "--global", "--prefix", prefix, "--ignore-scripts", file);
  const installed = readdirSync(join(prefix, "lib/node_modules/neighbourhood-watch/node_modules"));
  expect(installed.filter((name) => /expo|react|metro|typescript|drizzle-kit/.test(name))).toEqual([]);
  await doesTheMainJob(join(prefix, "bin/neighbourhood-watch"));
});

// It installs the last commit, not the working tree.
test.skipIf(!existsSync(join(repository, ".git")))(
  "installed from a git URL, it does the main job",
  async () => {
    const project = mkdtempSync(join(outside, "project-"));
    npm(project, "install", "--prefix", project, `git+${pathToFileURL(repository).href}`);
    await doesTheMainJob(join(project, "node_modules/.bin/neighbourhood-watch"));
  },
);
