import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { anyId, ids } from "./ids";
import { notification } from "./notifications";

const seenMark = z.object({
  /** A report, alarm notice, alert, chat or notification. */
  subjectId: anyId,
  /** Of the last message, comment or change that was seen in it. */
  position: z.int().nonnegative().default(0),
});
export type SeenMark = z.output<typeof seenMark>;

const unreadPost = z.object({ id: anyId, type: z.string(), groupIds: z.array(ids.group) });
export type UnreadPost = z.output<typeof unreadPost>;

export const unread = z.object({
  /** `muted` lists the types of post, and `chat`, that light no tab. */
  groups: z.array(z.object({ id: ids.group, postCount: z.number(), muted: z.array(z.string()) })),
  /** At most 100 reports, alerts and alarm notices, each once. Muted ones come last. */
  posts: z.array(unreadPost),
  /** Those with unread messages. `position` is that of the last. */
  chats: z.array(z.object({ id: ids.conversation, count: z.number(), position: z.number() })),
  /** The newest 100 unread lines of the inbox. */
  notifications: z.array(notification.pick({ id: true, subjectId: true, position: true, line: true })),
});
export type Unread = z.output<typeof unread>;

export const unreadApi = {
  read: endpoint({
    method: "GET",
    path: "/unread",
    summary: "List what you have not yet seen",
    response: unread,
  }),
  markSeen: endpoint({
    method: "POST",
    path: "/seen",
    summary: "Record what you have seen; a mark never moves back, and an unknown subject is skipped",
    body: z.object({ marks: z.array(seenMark).min(1).max(sizes.unreadCounted) }),
  }),
};
