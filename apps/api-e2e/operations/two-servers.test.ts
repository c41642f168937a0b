import { afterAll, describe, expect, test } from "bun:test";
import { get } from "node:http";
import { rates } from "@watch/shared/limits";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { asPerson, newEmail, signUp } from "@watch/test-utils/people";
import { reportBy, uploadedPhoto } from "@watch/test-utils/reports";
import { administer } from "@watch/test-utils/scratch";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";

const { install, postgres } = await operatorsMachine();
const east = await install({ postgresUrl: postgres?.url });
const west = await east.twin();
// Together, on an empty database and an empty folder.
if (postgres) await Promise.all([east.start(), west.start()]);

const viaWest = (person) => asPerson(west, person);
const sql = (statement) => administer(east.env.DATABASE_URL, statement);

describe.skipIf(!postgres)("two servers on one PostgreSQL", () => {
  afterAll(() => west.stop());

  test("an alert reaches each device once, whichever server it is on, and so does a large event", async () => {
    const { anna, bo, group } = await street(east);
    const phones = [await listen(bo), await listen(viaWest(bo))];
    const alert = await fire(anna, [group]);
    await ok(viaWest(anna).post(`/alerts/${alert.id}/resolve`, {}));
    // Too large for a notification once it is escaped, so it goes through the adapter's table.
    const report = await reportBy(anna, [group], { description: '"'.repeat(2000) });
    for (const phone of phones) {
      await phone.waitFor("alert:update", ({ status }) => status === "resolved");
      await phone.waitFor("report:new", ({ id }) => id === report.id);
      expect(phone.received("alert:new")).toHaveLength(1);
    }
    expect(phones[1].received("report:new")).toEqual(phones[0].received("report:new"));
  });

  test("an alert reaches the ntfy streams of both servers", async () => {
    const { anna, bo, group } = await street(east);
    const { topic } = (await ok(bo.put("/me/ntfy"))).subscription;
    const texts = ["", ""];
    const streams = await Promise.all(
      [east, west].map(({ url }) => new Promise((resolve) => get(`${url}/${topic}/json`, resolve))),
    );
    streams.forEach((stream, index) =>
      stream.on("data", (chunk) => (texts[index] += chunk)).on("error", () => {}),
    );
    await fire(anna, [group]);
    await eventually(() => texts.every((text) => text.includes("needs help")));
    for (const stream of streams) stream.destroy();
    expect(texts.map((text) => text.match(/needs help/g).length)).toEqual([1, 1]);
  });

  test("a member removed through one server hears nothing from the other", async () => {
    const { anna, bo, cai, group } = await street(east);
    const [removed, staying] = [await listen(viaWest(bo)), await listen(viaWest(cai))];
    await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
    await fire(viaWest(anna), [group]);
    await staying.waitFor("notice:new", ({ topic }) => topic === "alert");
    expect(removed.received("alert:new")).toEqual([]);
  });

  test("what is changed through one server shows in the other's next feed", async () => {
    const { anna, bo, group } = await street(east);
    const { id } = await reportBy(anna, [group]);
    const feed = async () => (await ok(viaWest(bo).get("/feed"))).items;
    expect(await feed()).toMatchObject([{ status: "open", authorName: "Anna" }]);
    await ok(anna.patch(`/reports/${id}`, { status: "resolved" }));
    expect(await feed()).toMatchObject([{ status: "resolved" }]);
    await ok(anna.patch("/me", { displayName: "Anna Berg" }));
    expect(await feed()).toMatchObject([{ authorName: "Anna Berg" }]);
  });

  test("signing out through one server closes that session's socket on the other, and no other's", async () => {
    const anna = await signUp(east, "Anna");
    const tablet = await listen(viaWest(await signUp(east, "Anna", anna.email)));
    const phone = await listen(viaWest(anna));
    await ok(anna.post("/auth/sign-out", { refreshToken: anna.refreshToken }));
    await eventually(() => phone.socket.disconnected);
    expect((await viaWest(anna).get("/me")).status).toBe(401);
    expect(tablet.socket.connected).toBe(true);
  });

  test("rate limits count across both", async () => {
    const { anna, group } = await street(east);
    const alerts = [anna, viaWest(anna)].map((each) =>
      each.post("/alerts", { kind: "fire", groupIds: [group.id] }),
    );
    expect((await Promise.all(alerts)).filter(({ status }) => status === 429)).toHaveLength(1);

    const email = newEmail();
    for (let asked = 0; asked < rates.signInCodesPerAddress.most; asked++) {
      await ok(visitor(asked % 2 ? east : west).post("/auth/request", { email }));
    }
    expect((await visitor(west).post("/auth/request", { email })).status).toBe(429);
  });

  test("a photo sent to one is served by the other", async () => {
    const anna = await signUp(east, "Anna");
    expect((await viaWest(anna).get(await uploadedPhoto(anna))).status).toBe(200);
  });

  test("each mail goes once", async () => {
    const { anna, group } = await street(east);
    await sql("update groups set established = true");
    const people = Array.from({ length: 60 }, () => ({ email: newEmail() }));
    await ok(anna.post(`/groups/${group.id}/invites`, { people }));
    await eventually(
      async () => (await sql("select from outbox where job = 'invitation'")).rowCount === 0,
      60_000,
    );
    expect(people.map(({ email }) => east.mailbox.to(email).length)).toEqual(people.map(() => 1));
  });

  test("after the link between them drops, apps are made to catch up, and events flow again", async () => {
    const { anna, bo, group } = await street(east);
    const phone = await listen(viaWest(bo));
    const reasons = [];
    phone.socket.on("disconnect", (reason) => reasons.push(reason));
    await sql(
      "select pg_terminate_backend(pid) from pg_stat_activity where query ~ '^(LISTEN|select pg_listening)'",
    );
    const alert = await fire(anna, [group]);

    // A client reconnects by itself after this reason, and the app then fetches what is active.
    await eventually(() => reasons.length > 0);
    expect(reasons).toEqual(["transport close"]);
    expect((await ok(viaWest(bo).get("/alerts?status=active"))).items).toMatchObject([{ id: alert.id }]);
    const reconnected = await listen(viaWest(bo));
    await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
    await reconnected.waitFor("alert:update", ({ status }) => status === "resolved");
  });

  test("a server with other secrets is refused", async () => {
    expect(await west.run(["serve"], { PORT: "0", DATA_DIR: "elsewhere" })).toEqual({
      status: 1,
      output: expect.stringContaining("different secrets.json"),
    });
  });

  test("when one dies, the other runs its timers", async () => {
    const { anna, bo, group } = await street(east);
    await fire(anna, [group]);
    await east.stop("SIGKILL");
    await eventually(() => east.mailbox.to(bo.email).some(({ subject }) => subject.includes("Anna")), 60_000);
    expect(await ok(visitor(west).get("/health"))).toMatchObject({ status: "ok" });
  });
});
