import { describe, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { openDatabase } from "@watch/api/platform/db/database";
import { deadlines, withLongDeadline } from "@watch/api/platform/db/deadlines";
import { createLog } from "@watch/api/platform/log";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { startTestServer } from "@watch/test-utils/in-process-server";
import { asPerson } from "@watch/test-utils/people";
import { makeScratch } from "@watch/test-utils/scratch";
import { openSilentProxy } from "@watch/test-utils/silent-proxy";
import { listen } from "@watch/test-utils/sockets";
import { fire, linksTo, street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";

const PROMISED_MS = 15_000;
const { postgres } = await operatorsMachine();

/** A server whose pools are full of idle connections, all through the proxy. */
async function behindProxy() {
  const scratch = await makeScratch(postgres.url);
  const proxy = await openSilentProxy(scratch.databaseUrl);
  const server = await startTestServer({ env: { DATABASE_URL: proxy.url, DATA_DIR: scratch.dataDir } });
  const people = await street(server);
  const { db, urgentDb } = server.runtime;
  await Promise.all(
    [db, urgentDb].flatMap((each) => Array.from({ length: 10 }, () => each.transaction(() => sleep(50)))),
  );
  const stop = async () => {
    await server.stop();
    proxy.close();
    await scratch.remove();
  };
  return { ...people, server, proxy, scratch, [Symbol.asyncDispose]: stop };
}

async function withinPromise(task) {
  const start = performance.now();
  await task();
  expect(performance.now() - start).toBeLessThan(PROMISED_MS);
}

// Side by side, since each spends its time waiting for deadlines.
describe.skipIf(!postgres).concurrent("when every connection to PostgreSQL goes silent", () => {
  test.each([
    ["before the request", (proxy) => proxy.silenceOpen()],
    ["while its transaction holds locks", (proxy) => proxy.silenceOpenAt('insert into "alerts"')],
  ])("%s, an alert reaches a neighbour once, and its mail leaves", async (_, silence) => {
    await using scene = await behindProxy();
    const { server, proxy, anna, bo, cai, group } = scene;
    const phone = await listen(bo);
    // Cut off from other servers, this one makes apps reconnect and fetch what they missed.
    const knows = async (id) =>
      phone.received("alert:new").length > 0 ||
      (phone.socket.disconnected && (await ok(bo.get("/alerts?status=active"))).items[0]?.id === id);
    silence(proxy);
    const id = randomUUID();
    await withinPromise(async () => {
      await fire(anna, [group], { id });
      await eventually(() => knows(id));
    });
    expect(proxy.isWaiting()).toBe(false);
    await eventually(() => server.mailbox.to(cai.email).some(linksTo({ id })), 60_000);
    expect((await ok(bo.get("/alerts?status=active"))).items).toMatchObject([{ id }]);
  });

  test("at the commit, the sender is not told that it went, and sending again works", async () => {
    await using scene = await behindProxy();
    const { server, proxy, anna, bo, group } = scene;
    const alert = { id: randomUUID(), kind: "fire", groupIds: [group.id] };
    await server.catchUp();
    proxy.silenceOpenAt("commit\0");
    await withinPromise(async () => {
      expect((await anna.post("/alerts", alert)).status).toBe(503);
      await ok(anna.post("/alerts", alert));
    });
    expect((await ok(bo.get("/alerts?status=active"))).items).toMatchObject([{ id: alert.id }]);
  });

  test("a server that no longer hears the others makes its apps fetch what they missed", async () => {
    await using scene = await behindProxy();
    const { proxy, scratch, anna, bo, group } = scene;
    const other = await startTestServer({
      env: { DATABASE_URL: scratch.databaseUrl, DATA_DIR: scratch.dataDir },
    });
    try {
      const phone = await listen(bo);
      proxy.silenceOpen();
      await withinPromise(async () => {
        const { id } = await fire(asPerson(other, anna), [group]);
        await eventually(() => phone.socket.disconnected);
        expect((await ok(bo.get("/alerts?status=active"))).items).toMatchObject([{ id }]);
      });
    } finally {
      await other.stop();
    }
  });

  test("and new ones too, /health and the sender are told, and both recover", async () => {
    await using scene = await behindProxy();
    const { server, proxy, anna, group } = scene;
    const health = () => visitor(server).get("/health");
    const alert = { id: randomUUID(), kind: "fire", groupIds: [group.id] };
    proxy.silenceNew(true);
    proxy.silenceOpen();
    // The alert comes while another request is already stuck.
    const stuck = health();
    await sleep(200);
    await withinPromise(async () => {
      expect(await Promise.all([anna.post("/alerts", alert), stuck])).toMatchObject([
        { status: 503, body: { message: expect.stringContaining("call 112") } },
        { status: 503, body: { code: "database_down" } },
      ]);
    });
    proxy.silenceNew(false);
    await withinPromise(() => ok(anna.post("/alerts", alert)));
    await ok(health());
  });

  test("a migration or a backup may take longer than a request's statement", async () => {
    const { databaseUrl, remove } = await makeScratch(postgres.url);
    const { pool, close } = await openDatabase(
      { kind: "postgres", url: databaseUrl },
      createLog({ write() {} }),
    );
    const slow = `select pg_sleep(${deadlines.ordinaryMs / 1000 + 2})`;
    const outcomes = await Promise.allSettled([
      pool.query(slow),
      withLongDeadline(pool, (client) => client.query(slow)),
    ]);
    await close();
    await remove();
    expect(outcomes).toMatchObject([
      { reason: { message: "PostgreSQL did not respond in time" } },
      { status: "fulfilled" },
    ]);
  });
});
