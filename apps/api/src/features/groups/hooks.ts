import type { LastReach } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId, SectionId, UserId } from "@watch/shared/contracts/ids";
import type { SQL } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import type { Transaction } from "#platform/transaction";
import type { UserRow } from "#features/accounts/tables";
import type { GroupRow } from "./tables";

/** Look it up with the group locked before calling `accept`. */
export interface PersonalInvitation {
  addressLabel: string | null;
  sectionId: SectionId | null;
  /** It has not expired, and is known to be theirs, so they need no approval. */
  admits: boolean;
  accept(group: GroupRow, userId: UserId): Promise<void>;
}

/** What a code lets its holder into. */
export interface Admission {
  groupId: GroupId;
  invitation?: PersonalInvitation;
}

export interface LastAlert {
  createdAt: Date;
  drill: boolean;
  /** How it reached each member, as a column for a query over `memberships`. */
  reach: SQL<LastReach>;
}

export interface PinnedNoticeHooks {
  /** A column for a query over `memberships`. */
  shown: SQL<(NonNullable<Group["pin"]> & { text: string }) | null>;
  /** Call with the group locked for a change. Null takes the notice down. */
  set(tx: Transaction, group: GroupRow, userId: UserId, text: string | null): Promise<void>;
  countReaders(db: Db, groupId: GroupId): Promise<number>;
}

/** What groups need from the features that live in them. */
export interface GroupHooks {
  afterCreate(tx: Transaction, groupId: GroupId): Promise<void>;
  /** One short step towards deleting what foreign keys alone would leave. Called until it returns false. */
  deleteSomePosts(tx: Transaction, groupId: GroupId): Promise<boolean>;
  /** A coordinator has removed this member, or marked them as moved out. */
  afterRemoval(tx: Transaction, groupId: GroupId, userId: UserId, how: { movedOut: boolean }): Promise<void>;
  /** The person has joined or left a group, in whatever way. */
  groupsChanged(tx: Transaction, userId: UserId): Promise<void>;
  /** They are out of one or more groups, for whatever reason. */
  afterLeaving(tx: Transaction, userId: UserId, groupIds: GroupId[]): Promise<void>;
  /** Looks up a code that is no group's own. */
  resolvePersonalCode(tx: Transaction, code: string, userId: UserId): Promise<Admission | undefined>;
  /** The unused invitations that were made for this person, whichever code they came with. */
  findInvitationsFor(
    tx: Transaction,
    groupId: GroupId,
    user: UserRow,
    addressLabel?: string | null,
  ): Promise<PersonalInvitation[]>;
  countOpenInvitations(db: Db, groupId: GroupId, now: Date): Promise<number>;
  countComplaints(db: Db, coordinatorId: UserId, groupId: GroupId): Promise<number>;
  takeDownRecentPosts(tx: Transaction, groupId: GroupId, authorId: UserId): Promise<void>;
  findLastAlert(db: Db, viewerId: UserId, groupId: GroupId, only?: "drills"): Promise<LastAlert | undefined>;
  pinnedNotice: PinnedNoticeHooks;
  /** Columns for a query over `memberships`. */
  unreadCounts: Record<keyof Group["unread"], SQL<number>>;
}

declare module "#platform/runtime" {
  interface Hooks {
    groups: GroupHooks;
  }
}
