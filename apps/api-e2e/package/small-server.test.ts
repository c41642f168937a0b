import { expect, test } from "bun:test";
import { execFileSync } from "node:child_process";
import { appendFileSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { osmBlock, osmExtract, SAMPLE_AREA } from "@watch/street-tiles/sample-extract";
import { ok } from "@watch/test-utils/http";
import { cameraPhoto, upload } from "@watch/test-utils/reports";
import { operatorsMachine } from "../operations/setting";
import { fire, street } from "../tests/alert-scene";

/** What a 1 GB server has left beside Debian, Caddy and the Node.js launchers. */
const CAP_MB = 700;
const REGION_BYTES = 300e6;

const { install } = await operatorsMachine({ withPostgres: false, timeoutMs: 600_000 });
const repository = resolve(import.meta.dirname, "../../..");

function residentMb(pid) {
  return Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))?.[1] ?? 0) / 1024;
}

/** Kills this test's child processes when together they pass the cap. A cgroup would need root. */
function capMemory() {
  let peak = 0;
  const timer = setInterval(() => {
    const children = readFileSync(`/proc/self/task/${process.pid}/children`, "utf8").match(/\d+/g) ?? [];
    const total = children.reduce((sum, pid) => sum + residentMb(pid), 0);
    peak = Math.max(peak, total);
    if (total > CAP_MB) for (const pid of children) process.kill(Number(pid), "SIGKILL");
  }, 20);
  return {
    [Symbol.dispose]: () => clearInterval(timer),
    async during(name, step) {
      peak = 0;
      const result = await step().finally(() => console.log(`${name}: ${Math.round(peak)} MB`));
      expect(peak).toBeWithin(100, CAP_MB);
      return result;
    },
  };
}

/** The sample area, and as much again and again of places far from it. */
function writeRegion(path) {
  const nodes = Array.from({ length: 8000 }, (_, at) => ({
    id: 1000 + at,
    lat: 62 + Math.sin(at * at),
    lng: 15 + Math.cos(at * at),
  }));
  const ways = Array.from({ length: 1000 }, (_, at) => ({
    id: 1000 + at,
    nodes: nodes.slice(8 * at, 8 * at + 8).map(({ id }) => id),
    tags: { highway: "residential", name: `Street ${at}` },
  }));
  const block = osmBlock({ nodes, ways });
  writeFileSync(path, osmExtract(SAMPLE_AREA));
  for (let bytes = 0; bytes < REGION_BYTES; bytes += block.length) appendFileSync(path, block);
}

test.skipIf(process.platform !== "linux")(
  "a 1 GB server is enough, from the first start to a restore",
  async () => {
    execFileSync(process.execPath, ["scripts/build-server.ts"], { cwd: repository });
    const watch = await install({
      command: [process.execPath, "--no-env-file", join(repository, "apps/api/dist/index.js")],
    });
    writeRegion(join(watch.folder, "region.osm.pbf"));
    const photo = await cameraPhoto(4000, 3000);
    using cap = capMemory();
    const run = async (...words) =>
      expect(await cap.during(words[0], () => watch.run(words))).toMatchObject({ status: 0 });

    await cap.during("first start", () => watch.start());
    const { anna, group } = await street(watch);
    await cap.during("2,000 invitations, a photo and an alert", async () => {
      const people = Array.from({ length: 2000 }, (_, flat) => ({
        name: `Resident ${flat}`,
        address: `Flat ${flat}`,
      }));
      await ok(anna.post(`/groups/${group.id}/invites`, { people }));
      await ok(upload(anna, photo));
      await fire(anna, [group]);
    });
    await run("import-map", "region.osm.pbf", "--centre", "59.3,18");
    await run("backup", "saved.tar");
    expect(await watch.stop()).toBe(0);
    await run("restore", "saved.tar", "--replace");
  },
);
