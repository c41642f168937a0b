import { randomUUID } from "node:crypto";
import type { Group } from "@watch/shared/contracts/groups";
import { type HttpClient, httpClient, ok, request, visitor } from "./http";
import { codeIn } from "./mailbox";
import { groupApprovers, type TestServer } from "./test-server";

export interface Identity {
  id: string;
  name: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

export interface Person extends Identity, HttpClient {
  serverUrl: string;
  /** Gets a new access token, as is needed after the clock has skipped. HTTP calls do this by themselves. */
  refresh(): Promise<boolean>;
}

export function asPerson({ url }: { url: string }, identity: Identity): Person {
  const person: Person = {
    ...identity,
    serverUrl: url,
    refresh: async () => {
      const { status, body } = await request(`${url}/auth/refresh`, "POST", {
        refreshToken: person.refreshToken,
      });
      if (status === 200) person.accessToken = body.accessToken;
      return status === 200;
    },
    ...httpClient(async (method, path, body, headers) => {
      const send = (): ReturnType<typeof request> =>
        request(url + path, method, body, { authorization: `Bearer ${person.accessToken}`, ...headers });
      const reply = await send();
      return reply.status === 401 && (await person.refresh()) ? send() : reply;
    }),
  };
  return person;
}

export function newEmail(): string {
  return `resident-${randomUUID().slice(0, 13)}@example.org`;
}

/** Signs in with the code from the real mail, and sets the name. Pass an `email` again for a second device. */
export async function signUp(
  server: Pick<TestServer, "url" | "mailbox">,
  name: string,
  email: string = newEmail(),
): Promise<Person> {
  await ok(visitor(server).post("/auth/request", { email }));
  let mail = await server.mailbox.next(email);
  while (!mail.text.includes("sign-in code")) mail = await server.mailbox.next(email);
  const { user, ...tokens } = await ok(visitor(server).post("/auth/verify", { email, code: codeIn(mail) }));
  const person = asPerson(server, { ...tokens, id: user.id, name, email });
  await ok(person.patch("/me", { displayName: name }));
  return person;
}

/** A group made by the first person, which the others have joined with its code. A test server approves it. */
export async function groupOf(
  [coordinator, ...members]: [Person, ...Person[]],
  fields: object = {},
): Promise<Group & { inviteCode: string }> {
  const group = await ok(coordinator.post("/groups", { name: "Birch Lane Watch", type: "watch", ...fields }));
  await groupApprovers.get(coordinator.serverUrl)?.(group.id);
  for (const member of members) await ok(member.post("/groups/join", { code: group.inviteCode }));
  return group;
}
