import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { pgTable, text } from "drizzle-orm/pg-core";
import pino from "pino";
import { isRetryableConflict } from "./conflicts";
import { runOnConnection, openDatabase } from "./database";
import { prepared, param } from "./prepared";
import { together } from "./together";

const log = pino({ level: "silent" });
const scratch = pgTable("scratch", { note: text() });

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
    const failing = runOnConnection(database.db, async (db) => {
      await db.execute(add("undo: mine"));
      await db.execute(add("undo: mine"));
    });
    const outcomes = await Promise.allSettled([failing, database.db.execute(add("undo: theirs"))]);
    expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
    expect(await notes("undo")).toEqual(["undo: theirs"]);
  });

  test("statements sent together fail as one, with the first cause", async () => {
    const insert = prepared("insert note", (db) => db.insert(scratch).values({ note: param("note") }));
    const addAll = (...texts: string[]) =>
      runOnConnection(database.db, (db) => together(...texts.map((note) => insert(db).execute({ note }))));

    const failure = await addAll("pair: a", "pair: a", "pair: b").catch((error) => error);
    expect(isRetryableConflict(failure)).toBe(true);
    await addAll("pair: c", "pair: d");
    expect(await notes("pair")).toEqual(["pair: c", "pair: d"]);
  });

  test("a write that goes out with the commit is stored by then, or else nothing is", async () => {
    const insert = prepared("insert last note", (db) => db.insert(scratch).values({ note: param("note") }));
    const addAll = (...texts: string[]) =>
      runOnConnection(database.db, async (db, withCommit) =>
        withCommit(...texts.map((note) => insert(db).execute({ note }))),
      );

    expect(isRetryableConflict(await addAll("last: a", "last: a").catch((error) => error))).toBe(true);
    await addAll("last: b", "last: c");
    expect(await notes("last")).toEqual(["last: b", "last: c"]);
  });

  test("urgent work goes ahead of waiting requests, in its own order", async () => {
    const busy = await database.pool.connect();
    const task = [
      database.db.execute(add("turn: chat")).execute(),
      runOnConnection(database.urgentDb, (db) => db.execute(add("turn: first alert"))),
      database.urgentDb.execute(add("turn: second alert")).execute(),
    ];
    busy.release();
    await Promise.all(task);
    expect(await notes("turn")).toEqual(["turn: first alert", "turn: second alert", "turn: chat"]);
  });

  test("prepared statements outlive a refused statement and a new connection", async () => {
    const divide = (by: number) =>
      database.pool.query({ name: "divide", text: "select 6 / $1::int as result", values: [by] });
    await expect(divide(0)).rejects.toThrow("division by zero");
    expect((await divide(2)).rows).toEqual([{ result: 3 }]);
    (await database.pool.connect()).release(true);
    expect((await divide(3)).rows).toEqual([{ result: 2 }]);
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
