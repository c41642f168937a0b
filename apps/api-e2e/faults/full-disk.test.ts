import { expect, test } from "bun:test";
import { spawnSync } from "node:child_process";
import { existsSync, rmSync, statSync, truncateSync, writeFileSync } from "node:fs";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { commandInCheckout } from "@watch/test-utils/installation";
import { groupOf, signUp } from "@watch/test-utils/people";
import { cameraPhoto, reportBy, reportFields, upload } from "@watch/test-utils/reports";
import { operatorsMachine } from "../operations/setting";
import { fire, linksTo, street } from "../tests/alert-scene";

const DISK_BYTES = 120_000_000;
const { install } = await operatorsMachine({ withPostgres: false });

/** A small disk in memory, which only the server's own process has mounted. Linux only. */
const onSmallDisk = [
  ..."unshare --map-root-user --mount sh -c".split(" "),
  `mkdir -p "$DATA_DIR" && mount -t tmpfs -o size=${DISK_BYTES} small "$DATA_DIR" && exec "$@"`,
  "sh",
];
const canMount = spawnSync("unshare", ["--map-root-user", "--mount", "true"]).status === 0;

/** About a megabyte of writes. */
async function inviteAStreet(watch) {
  const coordinator = await signUp(watch, "Dee");
  const { id } = await groupOf([coordinator]);
  const people = Array.from({ length: 1000 }, (_, flat) => ({
    name: `Resident ${flat}`,
    address: `Flat ${flat}`,
  }));
  await coordinator.post(`/groups/${id}/invites`, { people });
}

test.skipIf(!canMount)(
  "on a full disk writes fail clearly, and all works again once there is space",
  async () => {
    const watch = await (await install({ command: [...onSmallDisk, ...commandInCheckout] })).start();
    const { anna, bo, group } = await street(watch);
    const health = () => visitor(watch).get("/health");
    const filler = `/proc/${watch.pid}/root${watch.env.DATA_DIR}/filler`;
    expect(() => writeFileSync(filler, Buffer.alloc(DISK_BYTES))).toThrow("ENOSPC");
    expect(await health()).toMatchObject({ status: 503, body: { code: "disk_full" } });
    expect((await upload(anna, await cameraPhoto())).status).toBe(503);

    // A post is refused to keep room for alerts, unless a table that cannot grow fails it first.
    const acknowledged = [];
    const refusal = await eventually(async () => {
      const reply = await anna.post("/reports", reportFields([group]));
      if (reply.status >= 300) return reply;
      acknowledged.push(reply.body.id);
    }, 60_000);
    expect(refusal).toMatchObject({
      status: 503,
      body: { code: expect.stringMatching(/^(disk_full|unavailable)$/) },
    });

    // A write-ahead log that cannot grow is fatal to the database, and must not be to the server.
    // Leave room for tables but not for the log's next 16 MB, and write until that is needed.
    truncateSync(filler, statSync(filler).size - 15e6);
    await eventually(async () => {
      await inviteAStreet(watch).catch(() => {});
      return watch.output.includes("embedded database stopped");
    }, 120_000);

    rmSync(filler);
    await eventually(async () => (await health()).status === 200, 60_000);
    for (const id of acknowledged) expect((await bo.get(`/reports/${id}`)).status).toBe(200);
    await fire(anna, [group]);
    await reportBy(anna, [group]);
    await ok(upload(anna, await cameraPhoto()));
    expect(await watch.stop()).toBe(0);
  },
);

test.skipIf(!existsSync("/dev/full"))("a log that cannot be written stops nothing", async () => {
  const watch = await install({
    command: ["sh", "-c", 'exec "$@" >/dev/full 2>&1', "sh", ...commandInCheckout],
  });
  watch.launch();
  await eventually(() => ok(visitor(watch).get("/health")), 120_000);
  const { anna, bo, group } = await street(watch);
  const alert = await fire(anna, [group]);
  await eventually(() => watch.mailbox.to(bo.email).some(linksTo(alert)), 60_000);
  expect(await watch.stop()).toBe(0);
});
