import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { itemsOf } from "../tests/posting";
import { serverForSuite } from "../tests/suite";
import { upgradeFormat1 } from "./upgrading";

const server = await serverForSuite();

test("format 1's pinned notice tops the noticeboard, read by those who had read it", async () => {
  const [anna, bo, group, pin] = Array.from({ length: 4 }, () => randomUUID());
  const member = (user, read) =>
    `('${group}', '${user}', 'coordinator', '', '', '1', '', now(), 1, 1, 1, '${read}')`;
  await upgradeFormat1(
    server.runtime,
    `
      insert into users (id, email, created_at)
        values ('${anna}', 'anna@example.org', now()), ('${bo}', 'bo@example.org', now());
      insert into groups (id, name, description, type, invite_code, member_count, created_at,
          pinned_notice, pin_id, pinned_by, pinned_at)
        values ('${group}', 'North', '', 'other', 'ACDE3467', 2, now(), 'Welcome', '${pin}', '${anna}', now());
      insert into memberships (group_id, user_id, role, name_order, name_search, address_order, address_search,
          joined_at, joined_mark, feed_read_mark, chat_read_mark, read_pin_id)
        values ${member(anna, pin)}, ${member(bo, randomUUID())}`,
  );

  const reader = await signUp(server, "Anna", "anna@example.org");
  expect(await ok(reader.get(`/groups/${group}`))).toMatchObject({
    pinnedNotice: "Welcome",
    pin: { id: pin, authorName: "Anna", read: true },
  });
  expect(await itemsOf(await signUp(server, "Bo", "bo@example.org"), "/announcements")).toMatchObject([
    { id: pin, text: "Welcome", pinned: true, read: false },
  ]);
});
