import type { GroupRole } from "../contracts/groups";
import type { UserId } from "../contracts/ids";

/** Who may do what in a group, and whether it still works once the group is archived. */
const policy = {
  read: { coordinatorsOnly: false, whileArchived: true },
  post: { coordinatorsOnly: false, whileArchived: false },
  /** Posting new words, which a coordinator can pause. An alert is only a `post`, so no pause touches it. */
  publish: { coordinatorsOnly: false, whileArchived: false },
  deleteOwnPost: { coordinatorsOnly: false, whileArchived: true },
  editOwnMembership: { coordinatorsOnly: false, whileArchived: false },
  leave: { coordinatorsOnly: false, whileArchived: true },
  readAdmin: { coordinatorsOnly: true, whileArchived: true },
  administer: { coordinatorsOnly: true, whileArchived: false },
  handOver: { coordinatorsOnly: true, whileArchived: true },
  unarchive: { coordinatorsOnly: true, whileArchived: true },
  closeAlert: { coordinatorsOnly: true, whileArchived: true },
} as const;

export type GroupAction = keyof typeof policy;
export type GroupDenial = "not_member" | "not_coordinator" | "archived" | "paused";

export interface GroupAccess {
  /** Null for someone who is not a member. */
  role: GroupRole | null;
  archived: boolean;
  paused?: boolean;
}

export function groupDenial(
  { role, archived, paused }: GroupAccess,
  action: GroupAction,
): GroupDenial | null {
  if (role === null) return "not_member";
  if (policy[action].coordinatorsOnly && role !== "coordinator") return "not_coordinator";
  if (archived && !policy[action].whileArchived) return "archived";
  return paused && action === "publish" ? "paused" : null;
}

export function mayDo(access: GroupAccess, action: GroupAction): boolean {
  return groupDenial(access, action) === null;
}

/** What someone must be allowed to do, in one of its groups, to delete a report or an alarm notice. */
export function actionToDelete(authorId: UserId | null, userId: UserId): GroupAction {
  return authorId === userId ? "deleteOwnPost" : "administer";
}

export function isPaused({ pausedUntil }: { pausedUntil: Date | string | null }, now: Date): boolean {
  return pausedUntil !== null && new Date(pausedUntil) > now;
}
