import type { Door } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import type { NotificationTopic } from "@watch/shared/contracts/notifications";
import type { NotificationKind } from "@watch/shared/rules/notification-kinds";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import type { Priority } from "#platform/outbox/priorities";
import type { Runtime } from "#platform/runtime";
import type { AlertAudience, AuthoredData, GroupAudience } from "./notification";

/** What notifications need to know about groups. Each `SQL` is a condition. */
export interface GroupQueries {
  /** The members whose toggles let this topic through. */
  listMembers(db: Db, audience: GroupAudience, topic: NotificationTopic): Promise<UserId[]>;
  isInEstablishedGroup(db: Db, userId: UserId): Promise<boolean>;
  /** They are in one of the groups, and joined it before the sequence number. */
  isMemberSince(userId: SQLWrapper, groupIds: SQLWrapper, seq: SQLWrapper): SQL;
}

/** All that a text or a mail may say about where the sender is. It is read at sending, and never stored. */
export interface Whereabouts {
  /** The home address, if the alert is active and the sender has confirmed it and is not away from it. */
  homeAddress: string | null;
  door: Door | null;
  awayFromHome: boolean;
}

/** What notifications need to know about alerts. Each `SQL` is a condition. */
export interface AlertQueries {
  listAudience(db: Db, audience: AlertAudience): Promise<UserId[]>;
  /** What there is to say about the alert now: `alert_active` or `alert_ended`. */
  describe(db: Db, alertId: AlertId): Promise<AuthoredData & { whereabouts: Whereabouts }>;
  /** Coordinators first, then those who live nearest. */
  sortByNeed(db: Db, alertId: AlertId, userIds: UserId[]): Promise<UserId[]>;
  /** Lower for a drill, and for an alert that is in no established group. */
  priorityOf(db: Db, alertId: AlertId): Promise<Priority>;
  /** Someone has been mailed or texted, which coordinators may be watching for. */
  showSent(runtime: Runtime, alertId: AlertId): Promise<void>;
  /** They may see the alert. */
  reaches(db: Db, userId: SQLWrapper, alertId: SQLWrapper): SQL;
  /** They may see it through a group whose coordinator has not closed it. */
  isOpenFor(db: Db, userId: SQLWrapper, alertId: SQLWrapper): SQL;
  hasConfirmed(userId: SQLWrapper, alertId: AlertId | SQLWrapper, status: "delivered" | "seen"): SQL;
  /** They have an active alert of their own, of a kind in which a sound could give them away. */
  mayBeHiding(userId: SQLWrapper): SQL;
}

/** A condition: what a notification tells of has not been deleted, and this person may still see it. */
export type StillThere = (userId: SQLWrapper, subjectId: SQLWrapper, position: SQLWrapper) => SQL;

declare module "#platform/runtime" {
  interface Hooks {
    notifications: {
      groups: GroupQueries;
      alerts: AlertQueries;
      stillThere: Partial<Record<NotificationKind, StillThere>>;
    };
  }
}
