import { expect, test } from "bun:test";
import { ok, visitor } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const anyone = visitor(server);
const anna = await signUp(server, "Anna");
const json = { "content-type": "application/json" };

test("health and the OpenAPI document need no token", async () => {
  expect(await ok(anyone.get("/health"))).toMatchObject({ status: "ok" });
  const { paths } = await ok(anyone.get("/openapi.json"));
  expect(paths["/groups"].post.requestBody.content["application/json"].schema.required).toEqual([
    "name",
    "type",
  ]);
});

test("each route lists its own failures", async () => {
  const { paths } = await ok(anyone.get("/openapi.json"));
  const statuses = ({ responses }) => Object.keys(responses).join(" ");
  expect(statuses(paths["/about"].get)).toBe("200 503");
  expect(statuses(paths["/groups/{id}"].get)).toBe("200 401 403 404 503");
  expect(statuses(paths["/alerts"].post)).toBe("201 400 401 403 404 409 413 422 429 503");
});

test("the API reference is served from this server alone", async () => {
  expect(String(await ok(anyone.get("/docs")))).not.toMatch(/https?:\/\//);
  expect((await anyone.get("/docs/scalar.js")).status).toBe(200);
});

test("every error has a code and a message", async () => {
  const replies = [
    await anna.post("/groups", Buffer.from("{not json"), json),
    await anyone.get("/groups"),
    await anna.get("/groups/not-an-id"),
    await anna.get("/nowhere"),
    await anna.post("/groups", { name: "x".repeat(1_100_000) }),
    await anna.get("/groups?limit=201"),
    await anna.get("/groups?cursor=nonsense"),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 401, 404, 404, 413, 422, 422]);
  for (const { body } of replies)
    expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test("a 422 names each field, and text is trimmed before it is measured", async () => {
  const { body } = await anna.post("/groups", { name: "  ab  ", type: "club" });
  expect(body.fields).toEqual({ name: "Write at least 3 characters.", type: "Choose a type." });
});

test("characters that cannot be stored are dropped, and the rest stays as typed", async () => {
  const me = await ok(anna.patch("/me", { displayName: ' Åsa\u0000 "A",\n<b>Ö</b>\ud800 🙂 ' }));
  expect(me.displayName).toBe('Åsa "A", <b>Ö</b> 🙂');
});

test("a list can be read page by page", async () => {
  const bo = await signUp(server, "Bo");
  for (const name of ["First", "Second", "Third"]) await groupOf([bo], { name });
  const first = await ok(bo.get("/groups?limit=2"));
  const last = await ok(bo.get(`/groups?limit=2&cursor=${first.nextCursor}`));
  expect([...first.items, ...last.items].map(({ name }) => name)).toEqual(["First", "Second", "Third"]);
  expect(last.nextCursor).toBeNull();
});

test("answers carry security headers and the server's time", async () => {
  const { headers } = await anyone.get("/nowhere");
  expect(headers["content-security-policy"]).toContain("default-src 'self'");
  expect(headers["x-content-type-options"]).toBe("nosniff");
  expect(Date.parse(headers["server-time"])).toBeGreaterThan(0);
});

test("the root and invitation links lead into the web app", async () => {
  expect((await anyone.get("/")).headers.location).toBe("/app/");
  expect((await anyone.get("/join/ACDE3467")).headers.location).toBe("/app/join/ACDE3467");
});
