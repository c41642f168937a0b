import { ok } from "@watch/test-utils/http";
import { groupOf, type Person, signUp } from "@watch/test-utils/people";
import { reportBy, uploadedPhoto } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import type { TestServer } from "@watch/test-utils/test-server";

export const longName = "Hubert Wolfeschlegelsteinhausenbergerdorff";

/** An association in which every list has something, under long names. */
export async function busyAssociation(server: TestServer) {
  const [anna, hubert, bo, cleo] = await Promise.all([
    signUp(server, "Anna Berg"),
    signUp(server, longName),
    signUp(server, "Bo Ek"),
    signUp(server, "Cleo Lind"),
  ]);
  const group = await groupOf([anna, hubert, cleo], {
    name: "Bostadsrättsföreningen Lindblomsträdgården och Norra Kajen",
    type: "homeowners",
  });
  const groupIds = [group.id];
  await ok(anna.delete(`/groups/${group.id}/members/${cleo.id}`));
  const { pin } = await ok(
    anna.patch(`/groups/${group.id}`, { approvalRequired: true, pinnedNotice: "The water is off." }),
  );
  await ok(bo.post("/groups/join", { code: group.inviteCode, addressLabel: "1709" }));
  await ok(anna.post(`/groups/${group.id}/invites`, { people: [{ name: "Sven Ek", address: "1204" }] }));
  const report = await reportBy(hubert, [group], { photoUrls: [await uploadedPhoto(hubert)] });
  await ok(hubert.post(`/reports/${report.id}/comments`, { text: "The lock is mended." }));
  const alarm = await ok(hubert.post("/alarm-notices", { groupIds }));
  const chat = await ok(anna.post("/conversations", { userIds: [hubert.id] }));
  const { socket } = await listen(hubert);
  await socket.emitWithAck("message:send", { conversationId: group.id, text: "Who has the ladder?" });
  socket.close();
  const list = await ok(
    anna.post("/checklists", {
      title: "Cleaning day",
      sharedUserIds: [hubert.id],
      items: [{ text: "Rakes", done: true }, { text: "Bin bags" }],
    }),
  );
  await ok(
    anna.post("/events", {
      title: "Lift repairs",
      type: "other",
      startsAt: new Date().toISOString(),
      endsAt: new Date(Date.now() + 90 * 86_400_000).toISOString(),
      visibleGroupIds: groupIds,
    }),
  );
  const ended = async (sender: Person, path: string, fields: object) => {
    const { id } = await ok(sender.post(path, { kind: "fire", ...fields }));
    return ok(sender.post(`/alerts/${id}/resolve`, {}));
  };
  const drill = await ended(anna, `/groups/${group.id}/drills`, {});
  const mine = await ended(anna, "/alerts", { groupIds });
  const theirs = await ended(hubert, "/alerts", { groupIds });
  return { anna, ids: { group, pin, report, alarm, chat, list, drill, mine, theirs } };
}
