import { describe, expect, test } from "bun:test";
import { appointCoordinator } from "@watch/api/features/groups/roles";
import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { cast, noticesFor, refusalOf, rolesIn } from "./group-scenes";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

/** Anna coordinates; Bo and Cia are members. */
async function scene() {
  const [anna, bo, cia] = await cast(server, "Anna", "Bo", "Cia");
  const { id, inviteCode: code } = await groupOf([anna, bo, cia]);
  const at = `/groups/${id}`;
  return { anna, bo, cia, id, code, at, memberPath: (person) => `${at}/members/${person.id}` };
}

function adminWrites(person, at, other) {
  return [
    person.patch(at, { name: "Another name" }),
    person.patch(at, { pinnedNotice: "Hello" }),
    person.post(`${at}/code`),
    person.patch(`${at}/members/${other.id}`, { addressLabel: "No. 1" }),
    person.patch(`${at}/members/${other.id}`, { role: "member" }),
    person.delete(`${at}/members/${other.id}`),
    person.post(`${at}/requests/${other.id}`, { approve: true }),
    person.delete(`${at}/removed/${other.id}`),
  ];
}

test("a member can neither see nor do anything in Admin", async () => {
  const { bo, cia, at, memberPath } = await scene();
  const refusals = await Promise.all(
    [
      ...adminWrites(bo, at, cia),
      bo.patch(memberPath(bo), { role: "coordinator" }),
      bo.post(`${at}/hand-over`, { userId: cia.id }),
      bo.delete(at),
      ...["roster", "summary", "members.csv", "requests", "removed", "log"].map((page) =>
        bo.get(`${at}/${page}`),
      ),
    ].map(refusalOf),
  );
  expect(new Set(refusals)).toEqual(new Set(["403 not_coordinator"]));
});

describe("coordinators", () => {
  test("the last one can neither leave nor step down until another is promoted", async () => {
    const { anna, bo, id, memberPath } = await scene();
    expect((await anna.delete(memberPath(anna))).body).toMatchObject({
      code: "last_coordinator",
      groupIds: [id],
    });
    expect(await refusalOf(anna.patch(memberPath(anna), { role: "member" }))).toBe("409 last_coordinator");
    await ok(anna.patch(memberPath(bo), { role: "coordinator" }));
    await ok(anna.delete(memberPath(anna)));
    expect(await rolesIn(id, bo)).toEqual({ Bo: "coordinator", Cia: "member" });
    expect(await noticesFor(server, bo)).toContain("You are now a coordinator of this group.");
  });

  test("handing over promotes and steps down in one go, or does nothing", async () => {
    const { anna, bo, cia, id, at, memberPath } = await scene();
    await ok(cia.delete(memberPath(cia)));
    expect((await anna.post(`${at}/hand-over`, { userId: cia.id, leave: true })).status).toBe(404);
    expect((await anna.post(`${at}/hand-over`, { userId: anna.id })).status).toBe(422);
    await ok(anna.post(`${at}/hand-over`, { userId: bo.id }));
    expect(await rolesIn(id, bo)).toEqual({ Bo: "coordinator", Anna: "member" });
    expect(await ok(anna.get(at))).not.toHaveProperty("inviteCode");
  });

  test("someone alone cannot leave but can delete the group, which nobody with company can", async () => {
    const { anna, bo, cia, at, memberPath, code } = await scene();
    expect(await refusalOf(anna.delete(at))).toBe("409 has_members");
    for (const member of [bo, cia]) await ok(member.delete(memberPath(member)));
    await ok(anna.patch(at, { approvalRequired: true }));
    await ok(bo.post("/groups/join", { code }));
    expect(await refusalOf(anna.delete(memberPath(anna)))).toBe("409 last_coordinator");
    await ok(anna.delete(at));
    expect((await anna.get(at)).status).toBe(404);
    expect(await noticesFor(server, bo)).toEqual([expect.stringContaining("deleted")]);
  });

  test("the operator can appoint one, from inside the group or outside it", async () => {
    const { anna, bo, id } = await scene();
    const [dan] = await cast(server, "Dan");
    await appointCoordinator(server.runtime, id, ` ${bo.email.toUpperCase()}`);
    await appointCoordinator(server.runtime, id, dan.email);
    expect(await rolesIn(id, anna)).toMatchObject({ Bo: "coordinator", Dan: "coordinator" });
    const failure = await appointCoordinator(server.runtime, id, newEmail()).catch(String);
    expect(failure).toContain("sign in first");
  });
});

describe("removal", () => {
  test("it is told to each of their devices, and no code lets them back until a coordinator allows it", async () => {
    const { anna, bo, at, memberPath, code } = await scene();
    const devices = await Promise.all([listen(bo), listen(bo)]);
    await ok(anna.delete(memberPath(bo)));
    for (const device of devices) await device.waitFor("stale", ({ paths }) => paths.includes("/groups"));
    expect(await noticesFor(server, bo)).toContainEqual(expect.stringContaining("no longer reach"));
    expect(await refusalOf(bo.get(at))).toBe("403 not_member");
    expect(await refusalOf(bo.get(`/groups/preview?code=${code}`))).toBe("403 removed");
    expect(await refusalOf(bo.post("/groups/join", { code }))).toBe("403 removed");

    expect((await ok(anna.get(`${at}/removed`))).items).toMatchObject([{ userId: bo.id }]);
    await ok(anna.delete(`${at}/removed/${bo.id}`));
    expect((await bo.get(at)).status).toBe(403);
    expect((await ok(bo.post("/groups/join", { code }))).role).toBe("member");
  });

  test("someone who moved out, or left, may come back", async () => {
    const { anna, bo, cia, memberPath, code } = await scene();
    await ok(anna.delete(`${memberPath(bo)}?movedOut=true`));
    await ok(cia.delete(memberPath(cia)));
    for (const person of [bo, cia]) expect((await person.post("/groups/join", { code })).status).toBe(200);
  });

  test("it voids the invitations that they sent, and can replace the code that they know", async () => {
    const { anna, bo, at, memberPath, code } = await scene();
    const [friend] = await cast(server, "Friend");
    const email = newEmail();
    await ok(anna.patch(memberPath(bo), { role: "coordinator" }));
    await ok(bo.post(`${at}/invites`, { people: [{ email }] }));
    const link = /\S+\/join\/\w+/.exec((await server.mailbox.next(email)).text)?.[0];
    await ok(anna.delete(`${memberPath(bo)}?regenerateCode=true`));
    for (const dead of [link, code])
      expect((await friend.post("/groups/join", { code: dead })).status).toBe(404);
  });
});

describe("the pinned notice", () => {
  test("it carries its author, notifies members once, and counts its readers", async () => {
    const { anna, bo, cia, at } = await scene();
    const pin = (pinnedNotice) => ok(anna.patch(at, { pinnedNotice }));
    const readers = async () => (await ok(anna.get(`${at}/summary`))).pinReaders;
    await pin("Meeting on Monday");
    const first = (await pin("Meeting on Monday")).pin;
    expect(await noticesFor(server, bo)).toEqual(["Pinned notice: Meeting on Monday"]);
    expect((await ok(bo.get(at))).pin).toMatchObject({ authorName: "Anna", read: false });
    expect((await ok(bo.put(`${at}/pins/${first.id}/read`))).pin.read).toBe(true);
    expect(await readers()).toBe(2);

    await pin("Moved to Tuesday");
    expect((await ok(cia.put(`${at}/pins/${first.id}/read`))).pin.read).toBe(false);
    expect(await readers()).toBe(1);
    expect(await pin(" ")).toMatchObject({ pinnedNotice: null, pin: null });
  });
});

describe("an archived group", () => {
  test("it tells its members, can be read, and takes no change until it is unarchived", async () => {
    const { anna, bo, at, memberPath, code } = await scene();
    const [dan] = await cast(server, "Dan");
    await ok(anna.patch(at, { archived: true }));
    expect(await noticesFor(server, bo)).toEqual([expect.stringContaining("no more alerts")]);
    const refusals = await Promise.all(
      [
        ...adminWrites(anna, at, bo),
        bo.patch(memberPath(bo), { addressLabel: "No. 2" }),
        dan.post("/groups/join", { code }),
      ].map(refusalOf),
    );
    expect(new Set(refusals)).toEqual(new Set(["403 archived"]));
    for (const page of ["members", "roster", "members.csv"]) await ok(anna.get(`${at}/${page}`));
    await ok(anna.patch(at, { archived: false }));
    expect((await dan.post("/groups/join", { code })).status).toBe(200);
  });

  test("it can still be handed over and left", async () => {
    const { anna, bo, cia, id, at, memberPath } = await scene();
    await ok(anna.patch(at, { archived: true }));
    expect(await refusalOf(anna.delete(memberPath(anna)))).toBe("409 last_coordinator");
    await ok(anna.post(`${at}/hand-over`, { userId: bo.id, leave: true }));
    await ok(cia.delete(memberPath(cia)));
    expect(await rolesIn(id, bo)).toEqual({ Bo: "coordinator" });
  });
});

test("an edit changes only what it names, and the log says who did what", async () => {
  const { anna, bo, cia, at, memberPath } = await scene();
  await ok(anna.patch(at, { description: "Nos. 1 to 40", rules: "Be kind." }));
  expect(await ok(anna.patch(at, { type: "community" }))).toMatchObject({
    description: "Nos. 1 to 40",
    rules: "Be kind.",
  });
  await ok(anna.patch(at, { type: "community", firstStepsHidden: true }));
  await ok(anna.patch(memberPath(bo), { role: "coordinator" }));
  await ok(bo.delete(memberPath(cia)));
  await ok(bo.get(`${at}/members.csv`));

  const first = await ok(anna.get(`${at}/log?limit=3`));
  const rest = await ok(anna.get(`${at}/log?cursor=${first.nextCursor}`));
  expect([...first.items, ...rest.items]).toMatchObject([
    { actorName: "Bo", action: "exported" },
    { actorName: "Bo", action: "removed", subjectName: "Cia" },
    { actorName: "Anna", action: "promoted", subjectName: "Bo" },
    { action: "edited" },
    { action: "edited" },
    { action: "created" },
  ]);
});
