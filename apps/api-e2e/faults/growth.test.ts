import { expect, test } from "bun:test";
import { join } from "node:path";
import { openDatabase } from "@watch/api/platform/db/database";
import { usedBytes } from "@watch/api/platform/files/disk-space";
import { createLog } from "@watch/api/platform/log";
import { loadSecrets } from "@watch/api/platform/secrets";
import { operatorsMachine } from "../operations/setting";

const { install } = await operatorsMachine({ withPostgres: false, timeoutMs: 900_000 });

const databaseBytes = ({ env }) => usedBytes(join(env.DATA_DIR, "database"));

/** A server's daily bread: jobs that come and go, counters that change, and rows that stay. */
const smallWrites = [
  `insert into outbox (job, lane, rank, payload, due_at, give_up_at)
   values ('test', 'local', 0, to_jsonb(repeat(md5($1), 10)), now(), now())`,
  "update outbox set attempts = attempts + 1, lane = $1",
  "delete from outbox where lane = $1",
  `insert into rate_windows values ('test', right($1, 2), 1, now())
   on conflict (rate, holder) do update set spent = rate_windows.spent + 1`,
  "insert into users (id, email, created_at) values (gen_random_uuid(), $1, now())",
];

test("after 100,000 small writes the folder is under twice a fresh restore, and a backup made meanwhile is whole", async () => {
  const [used, fresh] = [await install(), await install()];
  const dataDir = used.env.DATA_DIR;
  await loadSecrets(dataDir);
  const { pool, close } = await openDatabase({ kind: "embedded", dataDir }, createLog());

  // A backup is made from under the writes, and must hold an unbroken run of them.
  let backingUp;
  for (let round = 1; round <= 100_000 / smallWrites.length; round++) {
    for (const statement of smallWrites) await pool.query(statement, [String(round)]);
    if (round === 10_000) backingUp = used.run(["backup", "live.tar"]);
  }
  const bytesInUse = await databaseBytes(used);
  await close();

  expect((await used.run(["backup", "final.tar"])).status).toBe(0);
  expect((await fresh.run(["restore", join(used.folder, "final.tar")])).status).toBe(0);
  console.log(`${bytesInUse} bytes in use, ${await databaseBytes(fresh)} bytes restored`);
  expect(bytesInUse).toBeLessThan(2 * (await databaseBytes(fresh)));

  expect((await backingUp).status).toBe(0);
  expect((await fresh.run(["restore", join(used.folder, "live.tar"), "--replace"])).status).toBe(0);
  const restored = await openDatabase({ kind: "embedded", dataDir: fresh.env.DATA_DIR }, createLog());
  const { rows } = await restored.pool.query(
    "select count(*)::int as users, max(email::int) as last from users",
  );
  await restored.close();
  expect(rows[0].users).toBe(rows[0].last);
  expect(rows[0].users).toBeGreaterThanOrEqual(10_000);
});
