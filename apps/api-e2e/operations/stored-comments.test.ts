import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { signUp } from "@watch/test-utils/people";
import { textsOf } from "../tests/posting";
import { serverForSuite } from "../tests/suite";
import { upgradeFormat1 } from "./upgrading";

const server = await serverForSuite();

test("format 1's comments stay with the report's author and their writers' groups", async () => {
  const [author, nora, sam, north, south, inBoth, inSouth] = Array.from({ length: 7 }, () => randomUUID());
  const member = (group, user) => `('${group}', '${user}', 'coordinator', '', '', '1', '', now(), 1, 1, 1)`;
  const report = (id) =>
    `('${id}', '${author}', 'theft', 'A bicycle', now(), 59, 18, '{}', 'open', now(), now())`;
  const entry = (id, group, seq) => `('${id}', '${group}', 'report', ${seq}, now(), '${author}')`;
  await upgradeFormat1(
    server.runtime,
    `
      select setval('timeline', 10);
      insert into users (id, email, created_at) values ('${author}', 'author@example.org', now()),
        ('${nora}', 'nora@example.org', now()), ('${sam}', 'sam@example.org', now());
      insert into groups (id, name, description, type, invite_code, member_count, created_at) values
        ('${north}', 'North', '', 'other', 'ACDE3467', 2, now()), ('${south}', 'South', '', 'other', 'ACDE3469', 2, now());
      insert into memberships (group_id, user_id, role, name_order, name_search, address_order, address_search,
          joined_at, joined_mark, feed_read_mark, chat_read_mark)
        values ${member(north, author)}, ${member(south, author)}, ${member(north, nora)}, ${member(south, sam)};
      insert into reports values ${report(inBoth)}, ${report(inSouth)};
      insert into feed_entries (item_id, group_id, type, mark, created_at, author_id)
        values ${entry(inBoth, north, 2)}, ${entry(inBoth, south, 2)}, ${entry(inSouth, south, 3)};
      insert into report_comments (id, report_id, author_id, text, mark, created_at) values
        (gen_random_uuid(), '${inBoth}', '${nora}', 'Away', 4, now()),
        (gen_random_uuid(), '${inBoth}', '${author}', 'Thanks', 5, now()),
        (gen_random_uuid(), '${inBoth}', null, 'Former', 6, now()),
        (gen_random_uuid(), '${inSouth}', null, 'Former', 7, now())`,
  );

  const readBy = async (name, id) =>
    textsOf(await signUp(server, name, `${name}@example.org`), `/reports/${id}/comments`);
  expect(await readBy("author", inBoth)).toEqual(["Away", "Thanks", "Former"]);
  expect(await readBy("nora", inBoth)).toEqual(["Away", "Thanks"]);
  expect(await readBy("sam", inBoth)).toEqual(["Thanks"]);
  expect(await readBy("sam", inSouth)).toEqual(["Former"]);
});
