import { afterAll, expect, setDefaultTimeout, test } from "bun:test";
import { startDemo } from "@watch/api/ops/demo/start-demo";
import { demo } from "@watch/shared/rules/demo";
import { ok, visitor } from "@watch/test-utils/http";
import { makeScratch } from "@watch/test-utils/scratch";

setDefaultTimeout(60_000);
const scratch = await makeScratch("");
const server = await startDemo(scratch.dataDir, 0);
afterAll(async () => {
  await server.stop();
  await scratch.remove();
});

async function signIn(email) {
  const { accessToken } = await ok(visitor(server).post("/auth/verify", { email, code: "123456" }));
  return visitor(server, accessToken);
}

test("the demo says that it is one, and takes any address with 123456 and no other code", async () => {
  expect(await ok(visitor(server).get("/about"))).toMatchObject({ demo: true, database: "memory" });
  expect(
    (await visitor(server).post("/auth/verify", { email: "new@example.org", code: "654321" })).status,
  ).toBe(400);
  const newcomer = await signIn("new@example.org");
  expect((await ok(newcomer.get("/groups"))).items).toEqual([]);
  expect((await ok(newcomer.post("/groups/join", { code: demo.joinCode }))).name).toBe("Birch Lane Watch");
});

test("the sample coordinator has something in every list", async () => {
  const anna = await signIn(demo.coordinatorEmail);
  const feed = (await ok(anna.get("/feed"))).items;
  expect(feed.map(({ type }) => type)).toEqual(["report", "alarm", "report", "alert"]);
  for (const path of ["/groups", "/conversations", "/events", "/checklists", "/notices"]) {
    expect((await ok(anna.get(path))).items).not.toBeEmpty();
  }
});
