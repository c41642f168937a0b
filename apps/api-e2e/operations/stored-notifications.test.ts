// Upgrades a format-1 database in place. Restoring a backup would not do, since that empties the outbox.
import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { presentNotification } from "@watch/api/features/notifications/channels/in-app/list";
import { notifications } from "@watch/api/features/notifications/tables";
import { openDatabase } from "@watch/api/platform/db/database";
import { dropEverything, migrateUpTo, withMigrationLock } from "@watch/api/platform/db/migrate";
import { outbox } from "@watch/api/platform/outbox/tables";
import { ok, visitor } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { extract } from "tar";
import { serverForSuite } from "../tests/suite";

const server = await serverForSuite({ durable: true });
const { settings, log } = server.runtime;
await extract({
  file: join(import.meta.dirname, "format-1/backup.tar"),
  cwd: settings.dataDir,
  filter: (path) => path !== "secrets.json",
});
const unpacked = (file) => readFile(join(settings.dataDir, file));
const rowsOf = async (table) => JSON.parse(String(gunzipSync(await unpacked(`tables/${table}.0.json.gz`))));

const { format } = JSON.parse(String(await unpacked("manifest.json")));
const [users, groups, memberships, [alert], entries, notices] = await Promise.all(
  ["users", "groups", "memberships", "alerts", "feed_entries", "notices"].map(rowsOf),
);
const entry = entries.find(({ item_id }) => item_id === alert.id);
const groupId = entry.group_id;
const anna = users.find(({ email }) => email === "anna@example.org");
const sender = users.find(({ id }) => id === alert.sender_id);
const neighbours = users.filter(
  ({ id }) =>
    id !== sender.id &&
    memberships.some(
      (row) => row.user_id === id && row.group_id === groupId && row.joined_mark < entry.audience_mark,
    ),
);
const inHours = (hours, from = Date.now()) => new Date(from + hours * 3_600_000);

async function upgradeFrom(rows) {
  await server.restart(async () => {
    const database = await openDatabase(settings.database, log);
    await withMigrationLock(database.pool, async (client) => {
      await dropEverything(client);
      await migrateUpTo(client, format);
      await client.query("select setval('timeline', 10000), setval('outbox_id_seq', 10000)");
      const withoutPhotos = users.map((user) => ({ ...user, photo_id: null }));
      const tables = {
        users: withoutPhotos,
        groups,
        memberships,
        alerts: [alert],
        feed_entries: [entry],
        ...rows,
      };
      for (const [table, values] of Object.entries(tables)) {
        const insert = `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`;
        await client.query(insert, [JSON.stringify(values)]);
      }
    });
    await database.close();
  });
  await server.catchUp();
}

async function listOf({ display_name, email }) {
  const person = await signUp(server, display_name, email);
  return (await ok(person.get("/notices?limit=100"))).items;
}

function queued(jobs, now = Date.now()) {
  return jobs.map(([job, payload], id) => ({
    id,
    job,
    payload,
    lane: /(mail|code)$/.test(job) ? "mail" : "local",
    rank: 2,
    attempts: 0,
    due_at: new Date(now),
    give_up_at: inHours(job === "test alert mail" ? 1 : 24, now),
  }));
}

const mailsTo = ({ email }, pattern) =>
  server.mailbox.to(email).filter(({ subject }) => pattern.test(subject));

const call112 = "Call 112 if anyone may be in danger. Open the alert to see where, and to answer.";
const practice = "Nobody needs help. Do not call 112. Open it and answer, for practice.";
const over = "The alert has ended, and no more help is needed.";
const worried = "This is not an all-clear. If you are worried about them, call 112.";
const noAlerts = "Your alerts no longer reach this group, nor its alerts you.";
const testAlert = [
  "Test alert, not a real emergency",
  "You asked for this test, and nobody else got it. A real alert can reach you the same way.",
];
const name = "Bo (is safe) O'Neil";

/** Every sentence that format 1 wrote: by topic and path, the kind that it should become, its title and body. */
const sentences = {
  [`alert /alerts/${alert.id}`]: [
    ["alert_active", `Crime in progress: ${name} needs help`, call112],
    ["alert_active", "Drill, not a real emergency: Feeling scared", practice],
    ["alert_ended", `All clear: ${name} is safe`, over],
    ["alert_ended", `All clear: help has reached ${name}`, over],
    ["alert_ended", `All clear: ${name} sent it by mistake`, over],
    ["alert_ended", `Ended, nobody confirmed that ${name} is safe`, worried],
    ["alert_ended", `${name} still has another active alert`, worried],
    ["alert_ended", "The drill is over", "Thank you for taking part."],
    [
      "alert_closed",
      `A coordinator closed ${name}'s alert for your group`,
      "This is not an all-clear. Open it to read why.",
    ],
  ],
  "alert /settings/alert-reach": [["test_alert", ...testAlert]],
  [`report /reports/${alert.id}`]: [
    [
      "report_posted",
      "New report: Natural disaster",
      `${name} has posted a report. Open it to see what happened and where.`,
    ],
    ["verbatim", "Theft", "Words that no kind has"],
  ],
  [`alarm /alarm-notices/${alert.id}`]: [
    [
      "alarm_status",
      `${name}’s alarm: Triggered`,
      "Their alarm has gone off. It is not known yet whether it is real.",
    ],
    ["alarm_status", `${name}’s alarm: False alarm`, "Their alarm went off, but it was a false alarm."],
    [
      "alarm_status",
      `${name}’s alarm: Real incident`,
      "Their alarm went off, and they say that it is a real incident.",
    ],
  ],
  [`chat /conversation/${alert.id}`]: [
    ["chat_message", name, "New message"],
    ["chat_message", "Mill Road", `New message from ${name}`],
  ],
  [`group /groups/${alert.id}/roster`]: [
    ["member_joined", "Mill Road", `${name} has joined.`],
    ["join_requested", "Mill Road", `${name} asks to join.`],
  ],
  [`group /groups/${alert.id}`]: [
    ["notice_pinned", "Mill Road", "Pinned notice: Two lines.\nBo has joined."],
    ["join_approved", "Mill Road", "Your request was approved. You are now a member."],
    ["member_promoted", "Mill Road", "You are now a coordinator of this group."],
    ["member_demoted", "Mill Road", "You are no longer a coordinator of this group. You are still a member."],
    [
      "group_archived",
      "Mill Road",
      "This group has been archived. It will carry no more alerts. In an emergency, call 112.",
    ],
    ["group_unarchived", "Mill Road", "This group is open again, and carries alerts as before."],
  ],
  "group /groups": [
    ["join_declined", "Mill Road", "Your request to join was declined."],
    ["member_removed", "Mill Road", `A coordinator has removed you. ${noAlerts}`],
    ["member_moved_out", "Mill Road", `A coordinator has marked you as moved out. ${noAlerts}`],
    ["member_allowed_back", "Mill Road", "You may join again, with the group's code."],
    ["group_deleted", "Mill Road", "The group that you asked to join has been deleted."],
  ],
};

test("stored notifications become data, and read as they did", async () => {
  const written = Object.entries(sentences).flatMap(([place, list]) =>
    list.map(([kind, title, body]) => {
      const [topic, path] = place.split(" ");
      const rings = ["alert_active", "test_alert"].includes(kind);
      const people = { recipient_ids: [anna.id], group_ids: [], author_id: null };
      return { id: randomUUID(), kind, topic, title, body, path, rings, subject_id: alert.id, ...people };
    }),
  );
  const stored = [...notices.filter(({ recipient_ids }) => recipient_ids.includes(anna.id)), ...written].map(
    (row, index) => ({ ...row, mark: 5000 + index, created_at: new Date() }),
  );
  const readMark = stored.at(-3).mark;
  await upgradeFrom({ notices: stored, notice_readers: [{ user_id: anna.id, read_mark: readMark }] });

  const rows = await server.runtime.db.select().from(notifications).orderBy(notifications.seq);
  expect(rows.map((row) => presentNotification(row))).toMatchObject(
    stored.map(({ id, topic, title, body, path, rings, ...row }) => ({
      id,
      topic,
      title: title.replace("’s alarm:", "’s burglar alarm:"),
      body: body.replace("Their alarm", "Their burglar alarm"),
      path,
      rings,
      subjectId: row.subject_id,
      authorId: row.author_id,
      createdAt: row.created_at.toISOString(),
    })),
  );
  const listed = (await listOf(anna)).filter(({ line }) => line === null);
  const wasRead = ({ id }) => stored.find((row) => row.id === id).mark < readMark;
  expect(listed.map(({ read }) => read)).toEqual(listed.map(wasRead));
  expect(listed.filter(({ read }) => !read)).toHaveLength(3);
  expect(rows.slice(-written.length).map(({ kind }) => kind)).toEqual(written.map(({ kind }) => kind));
  expect(rows.filter(({ kind }) => kind === "verbatim")).toHaveLength(1);
});

test("what was read in a feed and a chat stays read, and the rest unread", async () => {
  const [reader, other] = neighbours;
  await upgradeFrom({
    memberships: memberships.map((row) => {
      const mark = row.user_id === reader.id ? 6001 : row.joined_mark;
      return { ...row, feed_read_mark: mark, chat_read_mark: mark };
    }),
    conversations: [{ id: groupId, group_id: groupId, last_mark: 6002 }],
    chat_lines: [6001, 6002].map((mark) => ({
      id: randomUUID(),
      conversation_id: groupId,
      mark,
      author_id: sender.id,
      text: "Hello",
      deleted: false,
      created_at: new Date(),
    })),
  });
  const unreadOf = async ({ email }) =>
    (await ok((await signUp(server, "Reader", email)).get(`/groups/${groupId}`))).unread;
  expect(await unreadOf(reader)).toEqual({ feed: 0, chat: 1 });
  expect(await unreadOf(other)).toEqual({ feed: 1, chat: 2 });
});

test("an alert and news that were still queued are delivered, once", async () => {
  const [first, second, ...others] = neighbours;
  const news = (body) => ({
    id: randomUUID(),
    topic: "group",
    title: "Mill Road",
    body,
    path: `/groups/${groupId}`,
    subjectId: groupId,
    authorId: null,
    rings: false,
  });
  const [title, body] = testAlert;
  const testPayload = {
    ...news(body),
    topic: "alert",
    title,
    path: "/settings/alert-reach",
    subjectId: first.id,
    groupIds: [],
    rings: true,
  };
  const about = { alertId: alert.id, wave: entry.audience_mark };
  await upgradeFrom({
    alerts: [{ ...alert, outcome: null, resolved_at: null, expires_at: inHours(1) }],
    alert_mails: [{ alert_id: alert.id, user_id: first.id, sent: false }],
    outbox: queued([
      ["alert announcement", { ...about, noticeId: randomUUID(), toldAt: inHours(1) }],
      ["alert follow-up", { ...about, unless: "seen" }],
      ["alert mail", { alertId: alert.id, userId: first.id }],
      [
        "group notice",
        {
          payload: { ...news("Pinned notice: Hello"), groupIds: [groupId] },
          mark: 9000,
          coordinatorsOnly: false,
        },
      ],
      [
        "group notice",
        {
          payload: { ...news("Pinned notice: Before they joined"), groupIds: [groupId] },
          mark: 0,
          coordinatorsOnly: false,
        },
      ],
      ["personal notice", { payload: testPayload, userIds: [first.id] }],
      ["test alert mail", { userId: first.id }],
      ["test alert mail", { userId: second.id }],
    ]),
  });

  const needsHelp = `Injury: ${sender.display_name} needs help`;
  expect((await listOf(first)).map((item) => item.title)).toEqual([title, "Mill Road", needsHelp]);
  expect(await listOf(second)).toMatchObject([
    { body: "Pinned notice: Hello" },
    { title: needsHelp, rings: true },
  ]);
  expect(neighbours.map((user) => mailsTo(user, /needs help/).length)).toEqual([
    1,
    1,
    ...others.map(() => 1),
  ]);
  expect([first, second].map((user) => mailsTo(user, /^Test alert/).length)).toEqual([1, 1]);
});

test("a reopened alert's mail is sent, though the mail of its earlier ending was still queued", async () => {
  const [first] = neighbours;
  const counts = () => [/needs help/, /^All clear/].map((subject) => mailsTo(first, subject).length);
  const [calls, endings] = counts();
  const addressee = { alertId: alert.id, userId: first.id };
  await upgradeFrom({
    alerts: [{ ...alert, outcome: null, resolved_at: null, reopened_at: new Date(), expires_at: inHours(1) }],
    alert_mails: [{ alert_id: alert.id, user_id: first.id, sent: false }],
    outbox: queued([
      ["alert ending mail", addressee],
      ["alert mail", addressee],
    ]),
  });
  expect(counts()).toEqual([calls + 1, endings]);
});

test("the link works in a sign-in mail that was still queued", async () => {
  const { secrets } = server.runtime;
  const [codeId, email] = [randomUUID(), "newcomer@example.org"];
  const sealed = { sealedEmail: await secrets.seal(email), sealedCode: await secrets.seal("123456") };
  await upgradeFrom({
    sign_in_codes: [
      {
        id: codeId,
        email_fingerprint: secrets.fingerprint(email),
        code_fingerprint: secrets.fingerprint(`${email} 123456`),
        wrong_tries: 0,
        expires_at: inHours(0.25),
      },
    ],
    outbox: queued([["sign-in code", { codeId, ...sealed }]]),
  });
  const [, token] = /#token=(\S+)/.exec((await server.mailbox.next(email)).text);
  expect(await ok(visitor(server).post("/auth/verify", { token }))).toMatchObject({ user: { email } });
});

test("a request to join a group that was archived ends, and its maker is told", async () => {
  const asker = { ...anna, id: randomUUID(), email: "asker@example.org" };
  const [archived, open] = groups;
  await upgradeFrom({
    users: [...users, asker],
    groups: groups.map((group) => ({ ...group, archived: group === archived })),
    join_requests: [archived, open].map(({ id }, mark) => ({
      group_id: id,
      user_id: asker.id,
      mark: mark + 1,
      requested_at: new Date(),
      declined: false,
    })),
  });
  const person = await signUp(server, "Asker", asker.email);
  expect((await ok(person.get("/join-requests"))).items).toMatchObject([{ groupId: open.id }]);
  expect(await listOf(asker)).toMatchObject([
    { title: archived.name, body: expect.stringContaining("archived") },
  ]);
});

test.each([
  ["with its notification", [["alert ending", { alertId: alert.id, noticeId: randomUUID() }]]],
  ["alone", []],
])("an ending's mail that was still queued %s is sent once", async (_name, jobs) => {
  const [first] = neighbours;
  const before = mailsTo(first, /^All clear/).length;
  await upgradeFrom({
    alert_mails: [{ alert_id: alert.id, user_id: first.id, sent: true }],
    outbox: queued([...jobs, ["alert ending mail", { alertId: alert.id, userId: first.id }]]),
  });
  expect(mailsTo(first, /^All clear/)).toHaveLength(before + 1);
  expect(await server.runtime.db.select().from(outbox)).toEqual([]);
  expect(await listOf(first)).toHaveLength(jobs.length);
});
