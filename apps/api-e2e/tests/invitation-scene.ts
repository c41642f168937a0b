import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";

export async function association(server) {
  const secretary = await signUp(server, "Greta");
  const group = await groupOf([secretary], { name: "Linden Court", type: "homeowners" });
  const path = `/groups/${group.id}/invites`;
  const list = async (query = "", viewer = secretary) => (await ok(viewer.get(`${path}?${query}`))).items;
  const preview = (body, query = "") =>
    secretary.post(`${path}/preview?${query}`, Buffer.from(body), {
      "content-type": "application/octet-stream",
    });
  const inviteOne = async (person = {}) => {
    const email = person.email ?? newEmail();
    await ok(secretary.post(path, { people: [{ email, name: "Åsa Öberg", address: "0101", ...person }] }));
    await server.catchUp();
    return (await list(`search=${email}`))[0];
  };
  return { secretary, group, path, list, preview, inviteOne };
}

export async function secondCoordinator(server, secretary, group) {
  const chair = await signUp(server, "Chair");
  await ok(chair.post("/groups/join", { code: group.inviteCode }));
  await ok(secretary.patch(`/groups/${group.id}/members/${chair.id}`, { role: "coordinator" }));
  return chair;
}
