import { describe, expect, test } from "bun:test";
import { socketCommands } from "@watch/api/features";
import { ok, visitor } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";
import { serverForSuite } from "../suite";
import { buildScene, secret } from "./scene";
import { accessTable, blocked, everybody, outsiders, socketTable } from "./table";

const server = await serverForSuite();
const { paths } = await ok(visitor(server).get("/openapi.json"));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
);

const textOf = (answer) => (Buffer.isBuffer(answer) ? answer.toString() : JSON.stringify(answer));

function expectNoLeak(scene, role, answer) {
  const text = textOf(answer);
  const allowed = [scene.actors[role].email, role === "coordinator" && scene.invitee];
  expect(
    (text.match(/[\w.+-]+@example\.org/g) ?? []).filter((address) => !allowed.includes(address)),
  ).toEqual([]);
  if (role === "signedOut" || outsiders.includes(role)) expect(text).not.toContain(secret);
  if (role !== "coordinator") expect(text).not.toContain(scene.group.inviteCode);
}

test("every route and socket event has a row in the table, and every row a route", () => {
  expect(Object.keys(accessTable).toSorted()).toEqual(operations.toSorted());
  expect(Object.keys(socketTable)).toEqual(socketCommands.map(({ name }) => name));
});

describe.each(["live", "archived"])("in a group that is %s", (state) => {
  let current;
  const heard = [];

  async function sceneNow() {
    if (current) return current;
    const scene = await buildScene(server, state === "archived");
    const phones = {};
    for (const role of everybody.slice(1)) phones[role] = await listen(scene.actors[role]);
    heard.push({ scene, phones });
    return (current = { ...scene, phones });
  }

  test.each(operations)("%s lets in those whom the table names, and nobody else", async (operation) => {
    const { [state]: allowed, request, spoils, once, status, statusFor = {} } = accessTable[operation];
    const call = async (role) => {
      const scene = await sceneNow();
      const reply = await scene.actors[role][operation.split(" ")[0].toLowerCase()](...request(scene));
      expectNoLeak(scene, role, reply.body);
      return reply.status;
    };

    for (const role of everybody.filter((candidate) => !allowed.includes(candidate))) {
      // Events and checklists do not even admit that they exist.
      const refusals = /\/(events|checklists)\//.test(operation) ? [403, 404] : [403];
      expect(await call(role), role).toBeOneOf(role === "signedOut" ? [401] : refusals);
    }
    try {
      for (const role of allowed) {
        const got = await call(role);
        expect([role, got < 300 ? "success" : got]).toEqual([role, statusFor[role] ?? status ?? "success"]);
        if (once) current = undefined;
      }
    } finally {
      if (spoils && allowed.length > 0) current = undefined;
    }
  });

  test.each(Object.keys(socketTable))(
    "%s is taken from those whom the table names, and nobody else",
    async (name) => {
      const scene = await sceneNow();
      for (const [role, { socket }] of Object.entries(scene.phones)) {
        const { ok: taken } = await socket.emitWithAck(name, socketTable[name].request(scene));
        expect([role, taken]).toEqual([role, socketTable[name][state].includes(role)]);
      }
      expect(await listen({ serverUrl: server.url }).catch((error) => error.data.code)).toBe("signed_out");
    },
  );

  test("through all of that, no socket was sent what its owner may not see", async () => {
    await server.catchUp();
    expect(heard.flatMap(({ phones }) => phones.member.events)).not.toBeEmpty();
    for (const { scene, phones } of heard) {
      for (const [role, { events, socket }] of Object.entries(phones)) {
        expectNoLeak(scene, role, events);
        socket.close();
      }
    }
  });
});

describe("for someone whom the author has blocked", () => {
  let current;

  async function sceneNow() {
    if (current) return current;
    current = await buildScene(server, false);
    for (const role of blocked.callers) await ok(current.author.put(`/me/blocks/${current[role].id}`));
    return current;
  }

  test.each(operations)(
    "%s gives nothing of the author's, and otherwise works as before",
    async (operation) => {
      const { live, request, spoils, once, status, statusFor = {} } = accessTable[operation];
      for (const role of blocked.callers.filter((caller) => live.includes(caller))) {
        const scene = await sceneNow();
        const hidden = new RegExp(blocked.hiddenIds(scene).join("|"));
        const sent = request(scene);
        const reply = await scene.actors[role][operation.split(" ")[0].toLowerCase()](...sent);
        const outcome = reply.status < 300 ? "success" : reply.status;
        const expected = hidden.test(JSON.stringify(sent))
          ? [403, 404]
          : [statusFor[role] ?? status ?? "success"];
        if (outcome === "success" && (spoils || once)) current = undefined;
        expect(outcome, role).toBeOneOf(expected);
        expect(textOf(reply.body), role).not.toMatch(hidden);
      }
    },
  );
});
