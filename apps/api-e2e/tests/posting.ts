import { ok } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";

/** The socket's acknowledgement: the message, or the refusal. */
export async function say(person, { id }, text) {
  const { socket } = await listen(person);
  const reply = await socket.emitWithAck("message:send", { conversationId: id, text });
  socket.close();
  return reply;
}

export async function itemsOf(person, path) {
  return (await ok(person.get(path))).items;
}

export async function textsOf(person, path) {
  return (await itemsOf(person, path)).map(({ text }) => text);
}

export function eventFields(groups) {
  const [startsAt, endsAt] = ["2040-01-01T10:00:00Z", "2040-01-01T11:00:00Z"];
  return { title: "Party", type: "meeting", startsAt, endsAt, visibleGroupIds: groups.map(({ id }) => id) };
}
