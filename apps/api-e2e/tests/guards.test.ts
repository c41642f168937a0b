import { expect, test } from "bun:test";
import { chatMessages } from "@watch/api/features/chat/tables";
import { rateWindows } from "@watch/api/platform/rate-limit/tables";
import { rates } from "@watch/shared/limits";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { cameraPhoto, reportBy, reportFields, upload } from "@watch/test-utils/reports";
import { eq, sql } from "drizzle-orm";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const useUp = (rate) =>
  server.runtime.db
    .update(rateWindows)
    .set({ spent: rates[rate].most - 100 })
    .where(eq(rateWindows.rate, rate));

test("a day's caps on text and photos stop posts, and no alert", async () => {
  const { anna, bo, group } = await street(server);
  await reportBy(anna, [group]);
  await ok(upload(anna, await cameraPhoto()));
  await Promise.all([useUp("textBytesPerPerson"), useUp("fileBytesPerPerson")]);
  expect((await anna.post("/reports", reportFields([group]))).status).toBe(429);
  expect((await upload(anna, await cameraPhoto())).status).toBe(429);
  const { id } = await fire(anna, [group]);
  await ok(anna.post(`/alerts/${id}/replies`, { text: "The back door" }));
  await reportBy(bo, [group]);
});

test("accounts in no established group share one cap", async () => {
  const { anna, group } = await street(server);
  async function postAsStranger() {
    const stranger = await signUp(server, "Stranger");
    const own = await ok(stranger.post("/groups", { name: "My own", type: "watch" }));
    return (await stranger.post("/reports", reportFields([own]))).status;
  }
  expect(await postAsStranger()).toBe(201);
  await useUp("textBytesOfStrangers");
  expect(await postAsStranger()).toBe(429);
  await reportBy(anna, [group]);
});

test("a clock that is years ahead for a minute deletes nothing, and signs nobody out", async () => {
  const { anna, bo, group } = await street(server);
  const { id } = await fire(anna, [group]);
  await server.catchUp();
  const tenYears = 3650 * 86_400_000;
  await server.skip(tenYears);
  expect(await anna.refresh()).toBe(true);
  await server.skip(-tenYears);
  expect(await bo.refresh()).toBe(true);
  expect((await ok(bo.get(`/alerts/${id}`))).outcome).toBeNull();
  expect((await ok(bo.get("/notices"))).items).toMatchObject([{ title: "Fire: Anna needs help" }]);
});

test("alerts go while a large account is being deleted", async () => {
  const { anna, bo, cai, group } = await street(server);
  const { db } = server.runtime;
  await db.execute(sql`
    insert into chat_messages (id, conversation_id, seq, author_id, text, created_at)
    select gen_random_uuid(), id, nextval('timeline'), ${bo.id}, 'Hello', now()
    from conversations, generate_series(1, 10000) where group_id = ${group.id}`);
  const stillBos = () => db.$count(chatMessages, eq(chatMessages.authorId, bo.id));
  const deletion = ok(bo.delete("/me"));
  await eventually(async () => (await stillBos()) < 10_000);
  await fire(cai, [group]);
  expect(await stillBos()).toBeGreaterThan(0);
  await deletion;
  expect(await stillBos()).toBe(0);

  await ok(cai.delete("/me"));
  await ok(anna.delete("/me"));
  await server.catchUp();
  expect(await db.$count(chatMessages)).toBe(0);
});
