import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import { mkdtempSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DataFolderLocked, OtherPostgresVersion } from "./errors";
import { openEmbeddedPostgres } from "./open";
import { databaseFolder } from "./paths";
import { snapshotFolder } from "./snapshot";

const open = (dataDir: string | null) => openEmbeddedPostgres({ dataDir, onBackgroundError: () => {} });

describe("in memory", () => {
  let database: Awaited<ReturnType<typeof open>>;
  beforeAll(async () => {
    database = await open(null);
    await database.pool.query("create table scratch (id serial primary key, note text unique)");
  }, 60_000);
  afterAll(() => database.close());

  test("a transaction that its connection leaves open is rolled back", async () => {
    const client = await database.pool.connect();
    await client.query("begin; insert into scratch (note) values ('abandoned')");
    client.release(true);
    expect((await database.pool.query("select from scratch where note = 'abandoned'")).rowCount).toBe(0);
  });

  test("the urgent pool goes ahead of waiting queries, in its own order", async () => {
    const busy = await database.pool.connect();
    const order: string[] = [];
    const queries = [
      database.pool.query("select").then(() => order.push("ordinary")),
      database.urgentPool.query("select").then(() => order.push("first")),
      database.urgentPool.query("select").then(() => order.push("second")),
    ];
    busy.release();
    await Promise.all(queries);
    expect(order).toEqual(["first", "second", "ordinary"]);
  });

  test("a long query leaves the event loop free", async () => {
    let turns = 0;
    const timer = setInterval(() => turns++, 1);
    await database.pool.query("select count(*) from generate_series(1, 1000000)");
    clearInterval(timer);
    expect(turns).toBeGreaterThan(1);
  });

  test("dead rows are vacuumed without being asked", async () => {
    await database.pool.query("insert into scratch (note) values ('churn')");
    for (let write = 0; write < 2100; write++) {
      await database.pool.query("update scratch set note = note where note = 'churn'");
    }
    const { rows } = await database.pool.query(
      "select vacuum_count::int from pg_stat_user_tables where relname = 'scratch'",
    );
    expect(rows[0].vacuum_count).toBeGreaterThan(0);
  }, 60_000);
});

describe("in a folder", () => {
  const root = mkdtempSync(join(tmpdir(), "embedded-postgres-"));
  const dataDir = join(root, "data");
  afterAll(() => rmSync(root, { recursive: true }));

  test("a second opener is refused, and a snapshot of the open database holds its rows", async () => {
    const first = await open(dataDir);
    await expect(open(dataDir)).rejects.toBeInstanceOf(DataFolderLocked);
    await first.pool.query("create table copied as select 1 as id");
    await snapshotFolder(databaseFolder(dataDir), databaseFolder(join(root, "copy")));
    await first.close();
    const copy = await open(join(root, "copy"));
    expect((await copy.pool.query("select id from copied")).rows).toEqual([{ id: 1 }]);
    await copy.close();
  }, 60_000);

  test("it starts again after a fatal error, with every committed row", async () => {
    const database = await open(dataDir);
    await database.pool.query("create table kept as select 1 as id");
    await database.pool.query("select pg_switch_wal()");
    const writeAheadLog = join(dataDir, "database", "pg_wal");
    renameSync(writeAheadLog, `${writeAheadLog}.away`);
    await expect(database.pool.query("insert into kept values (2)")).rejects.toThrow("database stopped");
    renameSync(`${writeAheadLog}.away`, writeAheadLog);
    expect((await database.pool.query("select id from kept")).rows).toEqual([{ id: 1 }]);
    await database.close();
  }, 60_000);

  test("a folder of another PostgreSQL version is refused", async () => {
    writeFileSync(join(databaseFolder(dataDir), "PG_VERSION"), "99\n");
    await expect(open(dataDir)).rejects.toBeInstanceOf(OtherPostgresVersion);
  });
});
