// Format 1 marked deletions in four ways. Each must still stop a late repeat after the migration.
import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { reportFields } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { serverForSuite } from "../tests/suite";
import { upgradeFormat1 } from "./upgrading";

const server = await serverForSuite();

test("what format 1 had deleted or withdrawn stays so, and the rest stays whole", async () => {
  const [user, group, keptReport, deletedReport, deletedMessage, withdrawnAlert, deletedChecklist] =
    Array.from({ length: 7 }, () => randomUUID());
  await upgradeFormat1(
    server.runtime,
    `
      select setval('timeline', 10);
      insert into users (id, email, created_at) values ('${user}', 'anna@example.org', now());
      insert into groups (id, name, description, type, invite_code, member_count, created_at)
        values ('${group}', 'Mill Road', '', 'other', 'ACDE3467', 1, now());
      insert into memberships (group_id, user_id, role, name_order, name_search, address_order, address_search,
          joined_at, joined_mark, feed_read_mark, chat_read_mark)
        values ('${group}', '${user}', 'coordinator', '', '', '1', '', now(), 1, 1, 1);
      insert into conversations (id, group_id, last_mark) values ('${group}', '${group}', 3);
      insert into chat_lines values
        (gen_random_uuid(), '${group}', 2, '${user}', 'Kept', false, now()),
        ('${deletedMessage}', '${group}', 3, '${user}', '', true, now());
      insert into reports values
        ('${keptReport}', '${user}', 'theft', 'Kept', now(), 59, 18, '{}', 'open', now(), now()),
        ('${deletedReport}', '${user}', 'other', '', now(), 0, 0, '{}', 'open', now(), now());
      insert into feed_entries (item_id, group_id, type, mark, created_at)
        values ('${keptReport}', '${group}', 'report', 4, now());
      insert into uploads values (gen_random_uuid(), '${user}', '${deletedReport}', 'epoch');
      insert into withdrawn_alerts values ('${user}', '${withdrawnAlert}');
      insert into erased_ids values ('${deletedChecklist}')`,
  );

  const anna = await signUp(server, "Anna", "anna@example.org");
  const { socket } = await listen(anna);
  const message = { id: deletedMessage, conversationId: group, text: "Rude" };
  expect(await socket.emitWithAck("message:send", message)).toMatchObject({ ok: true, text: "" });
  const report = reportFields([{ id: group }], { id: deletedReport });
  expect(await ok(anna.post("/reports", report))).toMatchObject({ description: "", groupIds: [] });
  const alert = await anna.post("/alerts", { id: withdrawnAlert, kind: "fire", groupIds: [group] });
  expect(alert.body.code).toBe("alert_withdrawn");
  expect((await anna.post("/checklists", { id: deletedChecklist, title: "Locks" })).status).toBe(404);

  expect((await ok(anna.get("/feed"))).items).toMatchObject([{ id: keptReport, description: "Kept" }]);
  expect((await ok(anna.get(`/conversations/${group}/messages`))).items).toMatchObject([{ text: "Kept" }]);
});
