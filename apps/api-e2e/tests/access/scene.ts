import { randomUUID } from "node:crypto";
import { sendMessage } from "@watch/api/features/chat/sending";
import { seedMembers } from "@watch/test-utils/crowd";
import { ok, visitor } from "@watch/test-utils/http";
import { asPerson, groupOf, newEmail, signUp } from "@watch/test-utils/people";
import sharp from "sharp";

/** In everything that only the group may read. Its name, description and rules are open to whoever has the code. */
export const secret = "MEMBERS-ONLY";

const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
  .jpeg()
  .toBuffer();

export function photoForm() {
  const form = new FormData();
  form.set("file", new File([jpeg], "photo.jpg"));
  return form;
}

export function newReport(groupIds, photoUrls = []) {
  const occurredAt = new Date().toISOString();
  return {
    groupIds,
    photoUrls,
    category: "theft",
    description: `${secret} report`,
    occurredAt,
    lat: 59.3,
    lng: 18,
  };
}

export function newEvent(visibleGroupIds) {
  const [startsAt, endsAt] = ["2030-01-01T10:00:00Z", "2030-01-01T11:00:00Z"];
  return { title: secret, type: "meeting", startsAt, endsAt, visibleGroupIds };
}

async function postOneOfEverything({ author, member, removed }, groupId) {
  const groupIds = [groupId];
  const photo = await ok(author.post("/uploads", photoForm()));
  const report = await ok(author.post("/reports", newReport(groupIds, [photo.url])));
  const checklist = await ok(
    author.post("/checklists", {
      title: secret,
      items: [{ text: secret }],
      sharedUserIds: [member.id, removed.id],
    }),
  );
  return {
    photo,
    report,
    checklist,
    comment: await ok(author.post(`/reports/${report.id}/comments`, { text: secret })),
    alarm: await ok(author.post("/alarm-notices", { groupIds, note: secret })),
    event: await ok(author.post("/events", newEvent(groupIds))),
    alert: await ok(author.post("/alerts", { kind: "fire", groupIds, note: secret, lat: 59.3, lng: 18 })),
  };
}

/** A group with one of everything in it, and one person of each standing. `author` is the member who posted it all. */
export async function buildScene(server, archived, fillGroup = async (_groupId) => {}) {
  const coordinator = await signUp(server, `${secret} coordinator`);
  const group = await groupOf([coordinator], { emergencyInstructions: secret });
  await fillGroup(group.id);
  const names = [
    `${secret} author`,
    `${secret} member`,
    "Removed",
    "Pending",
    "Stranger",
    `${secret} bystander`,
  ];
  const seeded = await seedMembers(server.runtime, group.id, names.length, (index) => names[index]);
  const [author, member, removed, pending, stranger, bystander] = seeded.map((identity) =>
    asPerson(server, identity),
  );
  const people = { coordinator, author, member, removed, pending, stranger };
  const inGroup = `/groups/${group.id}`;

  for (const leaver of [pending, stranger]) await ok(leaver.delete(`${inGroup}/members/${leaver.id}`));
  const things = await postOneOfEverything(people, group.id);
  const line = await sendMessage(server.runtime, author.id, { conversationId: group.id, text: secret });
  await ok(bystander.post("/complaints", { postType: "message", postId: line.id }));
  const [complaint] = (await ok(coordinator.get(`${inGroup}/complaints`))).items;
  const { pin } = await ok(coordinator.patch(inGroup, { approvalRequired: true, pinnedNotice: secret }));
  await ok(pending.post("/groups/join", { code: group.inviteCode, addressLabel: "Mill Road 1" }));
  const section = await ok(coordinator.post(`${inGroup}/sections`, { name: "A" }));
  const invitee = newEmail();
  await ok(coordinator.post(`${inGroup}/invites`, { id: randomUUID(), people: [{ email: invitee }] }));
  const [invitation] = (await ok(coordinator.get(`${inGroup}/invites`))).items;
  await ok(coordinator.delete(`${inGroup}/members/${removed.id}`));
  if (archived) await ok(coordinator.patch(inGroup, { archived: true }));

  return {
    ...things,
    actors: { ...people, signedOut: visitor(server) },
    ...people,
    bystander,
    group,
    inGroup,
    line,
    complaint,
    pin,
    section,
    invitee,
    invitation,
  };
}
