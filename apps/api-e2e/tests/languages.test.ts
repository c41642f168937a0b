import { expect, test } from "bun:test";
import { ok, visitor } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { association } from "./invitation-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const reading = (languages) => ({ "accept-language": languages });

test("errors follow Accept-Language, also side by side, and their codes stay", async () => {
  const refusals = await Promise.all(
    ["en-GB", "sv-SE,sv;q=0.9,en;q=0.8", "fi", "nl-BE", "fr, de-AT;q=0.5", "fr", ";;q=,*"].map(
      async (languages) =>
        (await visitor(server).post("/auth/request", { email: "anna" }, reading(languages))).body,
    ),
  );
  const [english] = refusals;
  expect(refusals.slice(5)).toEqual([english, english]);
  expect(new Set(refusals.map(({ code }) => code)).size).toBe(1);
  expect(new Set(refusals.map(({ message }) => message)).size).toBe(5);
  expect(new Set(refusals.map(({ fields }) => fields.email)).size).toBe(5);
});

test("a new address is mailed in the language it asked in, which its account then keeps", async () => {
  const email = newEmail();
  await ok(visitor(server).post("/auth/request", { email }, reading("sv-SE")));
  const mail = await server.mailbox.next(email);
  expect(mail.text).toContain("inloggningskod");
  const { user } = await ok(
    visitor(server).post("/auth/verify", { email, code: codeIn(mail) }, reading("sv-SE")),
  );
  expect(user.language).toBe("sv");

  await ok(visitor(server).post("/auth/request", { email }, reading("de")));
  expect((await server.mailbox.next(email)).text).toContain("inloggningskod");
});

test("a group starts in its maker's language, and invitations follow the group", async () => {
  const { secretary, group, inviteOne } = await association(server);
  const made = await ok(secretary.post("/groups", { name: "Koivukuja", type: "watch" }, reading("fi")));
  expect(made.language).toBe("fi");

  await ok(secretary.patch("/me", { language: "de" }));
  await ok(secretary.patch(`/groups/${group.id}`, { language: "sv" }));
  await ok(secretary.patch(`/groups/${group.id}`, { name: "Linden" }));
  const email = newEmail();
  await inviteOne({ email });
  const { subject, text } = await server.mailbox.next(email);
  expect(subject).toMatch(/bjud/);
  expect(text).not.toMatch(/\b(the|you|your)\b/i);
});

test("member lists are in the order of the reader's alphabet, across pages", async () => {
  const names = ["Aaron", "Örjan", "Åsa", "Zelda", "Ängla", "Olle", "Måns", "Mona", "Ülker", "Vera", "Émile"];
  const people = await Promise.all(names.map((name) => signUp(server, name)));
  const { id } = await groupOf(people);
  for (const language of ["en", "sv", "fi", "de", "nl"]) {
    for (const path of [`/groups/${id}/members?`, `/groups/${id}/roster?order=name&`, "/neighbours?"]) {
      const page = (query) => ok(people[0].get(path + query, undefined, reading(language)));
      const first = await page("limit=9");
      const listed = [...first.items, ...(await page(`cursor=${first.nextCursor}`)).items];
      expect(listed.map(({ displayName }) => displayName).slice(-10)).toEqual(
        names.slice(1).toSorted(new Intl.Collator(language).compare),
      );
    }
  }
});
