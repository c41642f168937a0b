import type { AlertId, GroupId, NotificationId, UserId } from "@watch/shared/contracts/ids";
import type { NotificationData } from "@watch/shared/rules/notification-kinds";

/** With `groupIds`, each is told only while they are in one of those groups. */
export interface PeopleAudience {
  userIds: UserId[];
  groupIds?: GroupId[];
}

/** The members of these groups, according to their toggles, other than the author. */
export interface GroupAudience {
  groupIds: GroupId[];
  coordinatorsOnly?: boolean;
}

/** The neighbours whom an alert reaches. With `firstReachedAt`, only those whom that sequence number added. */
export interface AlertAudience {
  alertId: AlertId;
  firstReachedAt?: number;
}

export type Audience = PeopleAudience | GroupAudience | AlertAudience;

export type AuthoredData = NotificationData & {
  /** Whose name or words it holds. It is erased with their account. */
  authorId: UserId | null;
};

/** A queued notification. It is stored in outbox jobs, so changing its shape takes a migration. */
export type Notification = AuthoredData & {
  id: NotificationId;
  audience: Audience;
  /** Members who joined after this sequence number are not told. */
  audienceSeq: number;
  position?: number;
  /** When it was first due. A channel's waits count from here. */
  dueAt: string;
};

export function groupIdsOf(audience: Audience): GroupId[] {
  return ("groupIds" in audience && audience.groupIds) || [];
}

export function isDrill({ params }: NotificationData): boolean {
  return "drill" in params && params.drill;
}
