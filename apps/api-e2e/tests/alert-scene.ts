import { idPrefixesIn } from "@watch/api/features/notifications/alert-link";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";

/** Anna coordinates a group with Bo and Cai in it. */
export async function street(server) {
  const [anna, bo, cai] = await Promise.all(["Anna", "Bo", "Cai"].map((name) => signUp(server, name)));
  return { anna, bo, cai, group: await groupOf([anna, bo, cai]) };
}

export function fire(sender, groups, fields = {}) {
  return ok(sender.post("/alerts", { kind: "fire", groupIds: groups.map(({ id }) => id), ...fields }));
}

export function answer(person, { id }, status) {
  return ok(person.post(`/alerts/${id}/responses`, { status }));
}

/** What the person was told about the alert, oldest first. */
export async function noticeTitles(server, person, { id }) {
  await server.catchUp();
  const { items } = await ok(person.get("/notices"));
  return items.flatMap(({ subjectId, title }) => (subjectId === id ? title : [])).toReversed();
}

/** Whether a mail holds a link to the alert. */
export const linksTo =
  ({ id }) =>
  ({ text }) =>
    [...text.matchAll(/\/a\/(\w+)/g)].some(([, key]) => id.startsWith(idPrefixesIn(key).alert));
