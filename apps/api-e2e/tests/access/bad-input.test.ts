import { expect, test } from "bun:test";
import { ok, visitor } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";
import fc from "fast-check";
import { serverForSuite } from "../suite";
import { buildScene } from "./scene";
import { accessTable, socketTable } from "./table";

const server = await serverForSuite();
const { paths } = await ok(visitor(server).get("/openapi.json"));
const runs = { seed: 112, numRuns: 16, endOnFailure: true };
const cursorOf = (value) => Buffer.from(JSON.stringify(value) ?? "").toString("base64url");

const texts = ["", " ", "\u0000", "\ud800", "' or 1=1 --", "%_\\", "{a,b}", "x".repeat(5000), "NaN", "1e400"];
const times = ["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z"];
const numbers = [0, -1, "-1", 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308];
const shapes = [null, true, [], {}, [null], [[]], ["\u0000"], "00000000-0000-0000-0000-000000000000"];
const awkward = fc.constantFrom(...texts, ...times, ...numbers, ...shapes);
const badValue = fc.oneof(
  { arbitrary: awkward, weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
);
const badText = fc.oneof(
  badValue.map((value) => (typeof value === "string" ? value : JSON.stringify(value))),
  badValue.map(cursorOf),
  fc.tuple(badValue, fc.uuid()).map(cursorOf),
);

/** One field goes wrong at a time, so that the rest of the request gets past validation. */
function oneOf(names, value) {
  return names.length > 0
    ? fc.tuple(fc.constantFrom(...names), value).map(([name, bad]) => ({ [name]: bad }))
    : fc.constant({});
}

function fieldsOf(operation) {
  const [method, path] = operation.split(" ");
  const { parameters = [], requestBody } = paths[path][method.toLowerCase()];
  return {
    query: parameters.filter((parameter) => parameter.in === "query").map(({ name }) => name),
    body: Object.keys(requestBody?.content["application/json"]?.schema.properties ?? {}),
  };
}

let scene;

test.each(Object.keys(accessTable))("%s never answers bad input with a 5xx", async (operation) => {
  const { live, request, spoils } = accessTable[operation];
  scene ??= await buildScene(server, false);
  const send = scene.actors[live.at(-1)][operation.split(" ")[0].toLowerCase()];
  const { query, body } = fieldsOf(operation);
  const fault = fc.oneof(
    fc.record({ query: oneOf(query, badText) }),
    { arbitrary: fc.record({ fields: oneOf(body, badValue) }), weight: body.length > 0 ? 4 : 0 },
    {
      arbitrary: fc.record({ bytes: fc.uint8Array({ maxLength: 200 }) }),
      weight: operation.startsWith("GET") ? 0 : 1,
    },
    {
      arbitrary: fc.record({ id: fc.oneof(fc.uuid(), fc.webSegment()) }),
      weight: operation.includes("{") ? 1 : 0,
    },
  );

  await fc.assert(
    fc.asyncProperty(fault, async (bad) => {
      const [goodPath, goodBody, headers] = request(scene);
      const url = new URL(
        bad.id ? goodPath.replace(/[\da-f-]{36}(?!.*[\da-f-]{36})/, `${bad.id}`) : goodPath,
        server.url,
      );
      for (const [name, value] of Object.entries(bad.query ?? {})) url.searchParams.set(name, value);
      const sent = bad.bytes
        ? Buffer.from(bad.bytes)
        : bad.fields
          ? { ...goodBody, ...bad.fields }
          : goodBody;
      const reply = await send(url.pathname + url.search, sent, headers);
      expect(reply.status).toBeLessThan(500);
      if (reply.status >= 400)
        expect(reply.body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }),
    { ...runs, numRuns: Math.min(80, 4 + runs.numRuns * (query.length + body.length)) },
  );
  if (spoils || operation === "PATCH /groups/{id}") scene = undefined;
});

test.each(Object.keys(socketTable))(
  "%s answers bad input with a refusal, and unknown events do no harm",
  async (name) => {
    const fresh = await buildScene(server, false);
    const { socket } = await listen(fresh.member);
    const good = socketTable[name].request(fresh);
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          badValue,
          oneOf(["id", ...Object.keys(good)], badValue).map((bad) => ({ ...good, ...bad })),
        ),
        async (payload) => {
          socket.emit("no:such-event", payload);
          socket.emit(name, payload, "no acknowledgement wanted");
          const { status = 200 } = await socket.emitWithAck(name, payload);
          expect(status).toBeLessThan(500);
        },
      ),
      { ...runs, numRuns: 100 },
    );
  },
);
