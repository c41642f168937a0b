import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { openDatabase } from "@watch/api/platform/db/database";
import { readSettings } from "@watch/api/platform/settings";
import { createLog } from "@watch/api/platform/log";
import { loadSecrets } from "@watch/api/platform/secrets";
import { seedMembers } from "@watch/test-utils/crowd";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { asPerson, groupOf, signUp } from "@watch/test-utils/people";
import { reportBy } from "@watch/test-utils/reports";
import fc from "fast-check";
import { operatorsMachine } from "../operations/setting";
import { fire } from "../tests/alert-scene";
import { linksTo } from "../tests/alert-scene";

const KILLS = Number(process.env.KILLS ?? 50);
const WRITERS = 4;
const SENDERS_A_ROUND = 60;
const { install, databases } = await operatorsMachine({ timeoutMs: 900_000 });

/** Opens the stopped server's database. */
async function inspect(watch, look) {
  const database = await openDatabase(readSettings(watch.env).database, createLog());
  try {
    return await look(database);
  } finally {
    await database.close();
  }
}

async function seedCrowd(watch) {
  await watch.start();
  const { id } = await groupOf([await signUp(watch, "Anna")]);
  await watch.stop();
  const parts = { secrets: await loadSecrets(watch.env.DATA_DIR), clock: { now: () => new Date() } };
  const crowd = await inspect(watch, ({ db }) =>
    seedMembers({ db, ...parts }, id, KILLS * SENDERS_A_ROUND + 1),
  );
  return crowd.map((identity) => asPerson(watch, identity));
}

/** Notes each write the moment that it is acknowledged, and goes on until the server is gone. */
async function keepWriting(crowd, acknowledged) {
  try {
    while (crowd.length > 1) {
      const [sender, neighbour] = [crowd.pop(), crowd.at(-1)];
      const group = await groupOf([sender], { id: randomUUID() });
      acknowledged.push(`group ${group.id}`);
      await ok(neighbour.post("/groups/join", { code: group.inviteCode }));
      acknowledged.push(`member ${group.id} ${neighbour.id}`);
      acknowledged.push(`alert ${(await fire(sender, [group])).id}`);
      acknowledged.push(`report ${(await reportBy(neighbour, [group])).id}`);
    }
  } catch (error) {
    if (!error.isAxiosError) throw error;
  }
}

const EVERYTHING_STORED = `
  select 'group ' || id as write from groups union all select 'alert ' || id from alerts
  union all select 'report ' || id from reports
  union all select 'member ' || group_id || ' ' || user_id from memberships`;

const HALF_MADE_GROUPS = `
  select id from groups g
  where not exists (select from memberships where group_id = g.id and role = 'coordinator')
    or member_count <> (select count(*) from memberships where group_id = g.id)
    or not exists (select from conversations where group_id = g.id)`;

const ALERTS_AND_NEIGHBOURS = `
  select a.id, u.email, exists (select from notifications where subject_id = a.id and u.id = any(recipient_ids)) as noticed
  from alerts a left join feed_entries f on f.item_id = a.id
    left join memberships m on m.group_id = f.group_id and m.user_id <> a.sender_id
    left join users u on u.id = m.user_id`;

test.each(databases)(`on %s, ${KILLS} kills lose no write and no alert`, async (_name, options) => {
  const watch = await install(options);
  // The very first start is cut short too, while the database is being made.
  watch.launch();
  await sleep(1500);
  await watch.stop("SIGKILL");
  const crowd = await seedCrowd(watch);

  const acknowledged = [];
  const moments = fc.sample(fc.noBias(fc.integer({ min: 0, max: 250 })), { seed: 112, numRuns: KILLS });
  for (const [round, delayMs] of moments.entries()) {
    if (round % 10 === 5) {
      // During recovery from the last kill.
      watch.launch();
      await sleep(delayMs * 4);
      await watch.stop("SIGKILL");
    }
    await watch.start();
    const before = acknowledged.length;
    const senders = [crowd.at(-SENDERS_A_ROUND - 1), ...crowd.splice(-SENDERS_A_ROUND)];
    const writers = Promise.all(Array.from({ length: WRITERS }, () => keepWriting(senders, acknowledged)));
    await Promise.race([writers, eventually(() => acknowledged.length >= before + 2 * WRITERS, 60_000)]);
    await sleep(delayMs);
    await watch.stop("SIGKILL");
    await writers;
  }

  const ask = (statement) => inspect(watch, async ({ pool }) => (await pool.query(statement)).rows);
  const stored = new Set((await ask(EVERYTHING_STORED)).map(({ write }) => write));
  expect(acknowledged.filter((write) => !stored.has(write))).toEqual([]);
  expect(await ask(HALF_MADE_GROUPS)).toEqual([]);

  // No app confirmed any alert, so each is owed to its neighbour by mail, acknowledged or not.
  const alerts = await ask(ALERTS_AND_NEIGHBOURS);
  expect(alerts.length).toBeGreaterThan(0);
  await watch.start();
  const isMailed = ({ id, email }) => watch.mailbox.to(email).some(linksTo({ id }));
  await eventually(() => alerts.every(isMailed), 180_000);
  await watch.stop();
  expect((await ask(ALERTS_AND_NEIGHBOURS)).filter(({ noticed }) => !noticed)).toEqual([]);
  console.log(`${acknowledged.length} acknowledged writes, ${alerts.length} stored alerts`);
});
