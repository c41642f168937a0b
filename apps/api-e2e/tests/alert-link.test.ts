import { expect, test } from "bun:test";
import { alertKey } from "@watch/api/features/notifications/alert-link";
import { ok, visitor } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const anyone = visitor(server);
const hour = 3_600_000;

const keyOf = (alert, person) => alertKey(server.runtime, alert.id, person.id);
const pageOf = async (key) => String((await anyone.get(`/a/${key}`)).body);
const open = (key) => anyone.post("/auth/alert-link", { key });
const holderOf = async (key) => visitor(server, (await ok(open(key))).accessToken);

test("the page shows the alert as text in a few kilobytes, and a scanner's visit changes nothing", async () => {
  const { anna, bo, group } = await street(server);
  await ok(anna.patch("/me", { home: { street: "Mill Road 4" } }));
  const alert = await fire(anna, [group], { note: "<script>alert(1)</script>" });
  const { status, headers, body } = await anyone.get(`/a/${keyOf(alert, bo)}`);
  await ok(open(keyOf(alert, bo)));

  expect([status, headers["cache-control"], headers["referrer-policy"]]).toEqual([
    200,
    "no-store",
    "no-referrer",
  ]);
  for (const words of ["Fire: Anna needs help", "Mill Road 4", 'href="tel:112"', "&lt;script&gt;alert(1)"])
    expect(String(body)).toContain(words);
  expect(body.length).toBeLessThan(8000);
  expect((await ok(anna.get(`/alerts/${alert.id}`))).reach).toMatchObject({ delivered: 0, seen: 0 });
});

test("its buttons answer and take back, and pressing one twice does it once", async () => {
  const { anna, bo, group } = await street(server);
  const alert = await fire(anna, [group]);
  const key = keyOf(alert, bo);
  const reach = async () => (await ok(anna.get(`/alerts/${alert.id}`))).reach;

  for (const _ of [1, 2]) expect((await anyone.post(`/a/${key}?give=coming`)).status).toBe(303);
  expect(await reach()).toMatchObject({ seen: 1, coming: 1 });
  expect(await pageOf(key)).toContain("Your answer has been sent");
  await anyone.post(`/a/${key}?retract=coming`);
  expect(await reach()).toMatchObject({ seen: 1, coming: 0 });

  await ok(anna.post(`/alerts/${alert.id}/resolve`));
  expect((await anyone.post(`/a/${key}?give=coming`)).status).toBe(303);
  expect(await pageOf(key)).toMatch(/All clear: Anna is safe(?![^]*<button)/);
});

test("its token reads and answers that alert, and opens nothing else", async () => {
  const { anna, bo, cai, group } = await street(server);
  const [alert, other] = [await fire(anna, [group]), await fire(cai, [group])];
  const { alertId, accessToken } = await ok(open(keyOf(alert, bo)));
  const holder = visitor(server, accessToken);

  expect(alertId).toBe(alert.id);
  await ok(holder.post(`/alerts/${alert.id}/responses`, { status: "watching" }));
  expect((await ok(bo.get(`/alerts/${alert.id}`))).myResponse.answer).toBe("watching");
  expect((await holder.get(`/alerts/${other.id}`)).status).toBe(403);

  const { paths } = await ok(anyone.get("/openapi.json"));
  const opened = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      if (security.length === 0) continue;
      const { status } = await holder[method](path.replace(/{\w+}/g, alert.id));
      if (status !== 401) opened.push(`${method} ${path}`);
    }
  }
  expect(opened.toSorted((a, b) => a.localeCompare(b))).toEqual([
    "delete /alerts/{id}/responses",
    "get /alerts/{id}",
    "get /alerts/{id}/replies",
    "post /alerts/{id}/responses",
  ]);
  await expect(listen({ ...bo, accessToken })).rejects.toThrow();
});

test("a wrong key, or one for someone whom the alert does not reach, shows only Call 112", async () => {
  const { anna, bo, group } = await street(server);
  const alert = await fire(anna, [group]);
  const key = keyOf(alert, bo);
  const changed = key.slice(0, -1) + (key.endsWith("a") ? "b" : "a");

  for (const wrong of [changed, "z".repeat(25), "x", keyOf(alert, await signUp(server, "Dee"))]) {
    expect((await open(wrong)).status).toBe(401);
    expect(await pageOf(wrong)).toMatch(/^(?![^]*Anna)[^]*no longer works[^]*tel:112/);
  }
  expect(await pageOf(`${key.toUpperCase()}.`)).toContain("Anna needs help");
});

test("it stops with the right to the alert, and a day after the end", async () => {
  const { anna, bo, cai, group } = await street(server);
  const alert = await fire(anna, [group]);
  const [bos, cais] = [await holderOf(keyOf(alert, bo)), await holderOf(keyOf(alert, cai))];
  const statusFor = async (holder) => (await holder.get(`/alerts/${alert.id}`)).status;

  await ok(anna.delete(`/groups/${group.id}/members/${cai.id}`));
  expect([await statusFor(bos), await statusFor(cais)]).toEqual([200, 401]);
  await ok(anna.post(`/alerts/${alert.id}/resolve`));
  await server.skip(23 * hour);
  expect(await statusFor(bos)).toBe(200);
  await server.skip(hour + 1000);
  expect(await statusFor(bos)).toBe(401);
  expect(await pageOf(keyOf(alert, bo))).toContain("no longer works");
});
