import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import pino from "pino";
import { openDatabase } from "./database";

const log = pino({ level: "silent" });

describe("the in-memory database", () => {
  let database: Awaited<ReturnType<typeof openDatabase>>;
  beforeAll(async () => {
    database = await openDatabase({ kind: "memory" }, log);
    await database.pool.query("create table scratch (id serial primary key, note text unique)");
  }, 60_000);
  afterAll(() => database.close());

  const notes = async (prefix: string) =>
    (await database.pool.query("select note from scratch where note ^@ $1 order by id", [prefix])).rows.map(
      (row) => row.note,
    );
  const add = (note: string) => sql`insert into scratch (note) values (${note})`;

  test("a failed transaction undoes its own writes and nobody else's", async () => {
    const failing = database.db.transaction(async (db) => {
      await db.execute(add("undo: mine"));
      await db.execute(add("undo: mine"));
    });
    const outcomes = await Promise.allSettled([failing, database.db.execute(add("undo: theirs"))]);
    expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
    expect(await notes("undo")).toEqual(["undo: theirs"]);
  });

  test("urgent work goes ahead of waiting requests, in its own order", async () => {
    const busy = await database.pool.connect();
    const queries = [
      database.db.execute(add("turn: chat")).execute(),
      database.urgentDb.transaction((db) => db.execute(add("turn: first alert"))),
      database.urgentDb.execute(add("turn: second alert")).execute(),
    ];
    busy.release();
    await Promise.all(queries);
    expect(await notes("turn")).toEqual(["turn: first alert", "turn: second alert", "turn: chat"]);
  });
});

describe("the embedded database", () => {
  const dataDir = mkdtempSync(join(tmpdir(), "watch-database-"));
  const open = () => openDatabase({ kind: "embedded", dataDir }, log);
  afterAll(() => rmSync(dataDir, { recursive: true }));

  test("a second opener is refused until the first has closed", async () => {
    const first = await open();
    await expect(open()).rejects.toThrow("Another Neighbourhood Watch process");
    await first.close();
    await (await open()).close();
  }, 60_000);

  test("one from a newer version is refused", async () => {
    const database = await open();
    await database.pool.query(
      "insert into drizzle.__drizzle_migrations (hash, created_at) values ('future', 9000000000000)",
    );
    await database.close();
    await expect(open()).rejects.toThrow("newer version");
    writeFileSync(join(dataDir, "database", "PG_VERSION"), "99\n");
    await expect(open()).rejects.toThrow("another version");
  }, 60_000);
});
