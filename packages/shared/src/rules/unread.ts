import type { SeenMark, Unread, UnreadPost } from "../contracts/unread";

function mutes(groups: Unread["groups"], groupId: string, what: string): boolean {
  return groups.some(({ id, muted }) => id === groupId && muted.includes(what));
}

export function isMuted(groups: Unread["groups"], { type, groupIds }: UnreadPost): boolean {
  return groupIds.every((id) => mutes(groups, id, type));
}

/** The numbers on the tabs and the bell. */
export function badgesOf(unread: Unread): Record<"posts" | "messages" | "notifications", number> {
  const { groups, posts, chats, notifications } = unread;
  return {
    posts: posts.filter((post) => !isMuted(groups, post)).length,
    // A group's chat has the group's id.
    messages: chats.reduce((sum, { id, count }) => sum + (mutes(groups, id, "chat") ? 0 : count), 0),
    notifications: notifications.length,
  };
}

/** What the server will say once it has these marks. A chat that is partly read keeps its count until then. */
export function withoutSeen(unread: Unread, marks: SeenMark[]): Unread {
  const covers = (id: string, position: number | null): boolean =>
    position !== null && marks.some((mark) => mark.subjectId === id && mark.position >= position);
  const seenPosts = unread.posts.filter(({ id }) => covers(id, 0));
  return {
    groups: unread.groups.map((group) => ({
      ...group,
      postCount: group.postCount - seenPosts.filter(({ groupIds }) => groupIds.includes(group.id)).length,
    })),
    posts: unread.posts.filter((post) => !seenPosts.includes(post)),
    chats: unread.chats.filter(({ id, position }) => !covers(id, position)),
    notifications: unread.notifications.filter(
      ({ id, subjectId, position }) => !covers(id, 0) && !covers(subjectId, position),
    ),
  };
}

/** The post is unread, or a comment or a change that they were told of is. */
export function isNew({ posts, notifications }: Unread, postId: string): boolean {
  return posts.some(({ id }) => id === postId) || notifications.some(({ subjectId }) => subjectId === postId);
}
