import { describe, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { administer } from "@watch/test-utils/scratch";
import { listen } from "@watch/test-utils/sockets";
import { operatorsMachine } from "../operations/setting";
import { linksTo, street } from "../tests/alert-scene";

const { install, postgres } = await operatorsMachine();
const watch = await install({ postgresUrl: postgres?.url });
if (postgres) await watch.start();

const health = () => visitor(watch).get("/health");
const recovered = () => eventually(async () => (await health()).status === 200, 60_000);
const sql = (statement) => administer(watch.env.DATABASE_URL, statement);

describe.skipIf(!postgres)("PostgreSQL", () => {
  test.each(["orderly", "crash"])("stops under load (%s), and the server recovers by itself", async (how) => {
    const { anna, bo, group } = await street(watch);
    const phone = await listen(bo);
    const load = Array.from({ length: 200 }, (_, index) => bo.patch("/me", { areaLabel: `Area ${index}` }));
    await load[10];
    await postgres.stop(how);
    const statuses = (await Promise.all(load)).map(({ status }) => status);
    expect(statuses.filter((status) => status !== 200 && status !== 503)).toEqual([]);

    const alert = { id: randomUUID(), kind: "fire", groupIds: [group.id] };
    expect(await anna.post("/alerts", alert)).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining("call 112") },
    });
    expect(await health()).toMatchObject({ status: 503, body: { code: "database_down" } });

    await postgres.start();
    await recovered();
    // The app is made to reconnect, since other servers may have spoken meanwhile.
    await eventually(() => phone.socket.disconnected);
    await ok(anna.post("/alerts", alert));
    expect((await ok(bo.get("/alerts?status=active"))).items).toMatchObject([{ id: alert.id }]);
    await eventually(() => watch.mailbox.to(bo.email).some(linksTo(alert)), 60_000);
  });

  test("drops every connection again and again, and the server's pools do not run dry", async () => {
    const { anna } = await street(watch);
    for (let round = 0; round < 20; round++) {
      const load = Array.from({ length: 30 }, () => anna.patch("/me", { areaLabel: "Anna" }));
      await sql(
        "select pg_terminate_backend(pid) from pg_stat_activity where application_name ^@ 'neighbourhood'",
      );
      await Promise.all(load);
    }
    await recovered();
    await eventually(async () => (await anna.patch("/me", { areaLabel: "Anna" })).status === 200);
  });

  test("reports a full disk, and /health says so until writes work again", async () => {
    const { anna } = await street(watch);
    await sql(`
      create function no_space() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger no_space before update on users execute function no_space()`);
    expect((await anna.patch("/me", { areaLabel: "Anna B" })).status).toBe(503);
    expect(await health()).toMatchObject({ status: 503, body: { code: "disk_full" } });
    await sql("drop function no_space cascade");
    await recovered();
    expect(await watch.stop()).toBe(0);
  });
});
