import { dataOf } from "@watch/api/features/notifications/stored";
import { notifications } from "@watch/api/features/notifications/tables";
import { notificationWords } from "@watch/shared/rules/notification-words";
import { ok, type Reply } from "@watch/test-utils/http";
import type { InProcessServer } from "@watch/test-utils/in-process-server";
import { type Person, signUp } from "@watch/test-utils/people";
import { arrayContains } from "drizzle-orm";

export function cast<Names extends string[]>(server: InProcessServer, ...names: Names) {
  return Promise.all(names.map((name) => signUp(server, name))) as Promise<{
    [Index in keyof Names]: Person;
  }>;
}

/** Such as "403 archived". */
export async function refusalOf(pending: Promise<Reply>) {
  const { status, body } = await pending;
  return `${status} ${body.code}`;
}

export async function rolesIn(groupId: string, viewer: Person) {
  const { items } = await ok(viewer.get(`/groups/${groupId}/members`));
  return Object.fromEntries(items.map(({ displayName, role }) => [displayName, role]));
}

/** The words of everything that was stored for this person, in alphabetical order. */
export async function noticesFor(server: InProcessServer, { id }: Person) {
  await server.catchUp();
  const rows = await server.runtime.db
    .select()
    .from(notifications)
    .where(arrayContains(notifications.recipientIds, [id]));
  return rows.map((row) => notificationWords(dataOf(row)).body).toSorted();
}
