import { getTableColumns, notLike, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { omit, pick } from "es-toolkit";
import { sessions } from "#features/accounts/session-tables";
import { awaitedEmails, formerEmails, users } from "#features/accounts/tables";
import { alarmNotices } from "#features/alarms/tables";
import { alertClosures, alertReplies, alertResponses, alerts } from "#features/alerts/tables";
import { announcements } from "#features/announcements/tables";
import { notBlocked } from "#features/blocks/conditions";
import { blocks } from "#features/blocks/tables";
import { eventPeople, events } from "#features/calendar/tables";
import { chatMessages, chatParticipants } from "#features/chat/tables";
import { checklistPeople, checklists } from "#features/checklists/tables";
import { complaints } from "#features/complaints/tables";
import { feedEntries } from "#features/feed/tables";
import {
  adminLog,
  groups,
  joinRequests,
  keptPlaces,
  knownNames,
  leftPauses,
  memberships,
  removals,
} from "#features/groups/tables";
import { invitations } from "#features/invitations/tables";
import {
  alertMessages,
  newsMailings,
  ntfyTopics,
  phoneNumbers,
  seenNotifications,
} from "#features/notifications/tables";
import { reportComments, reports } from "#features/reports/tables";
import { seenMarks } from "#features/seen/tables";
import { uploads } from "#features/uploads/tables";

/** The rows whose `owner` column names the person. */
export interface Part {
  owner: PgColumn;
  columns: Record<string, PgColumn>;
  where?: SQL;
}

type ColumnName<Table extends PgTable> = keyof Table["_"]["columns"] & string;

function whole(owner: PgColumn): Part {
  return { owner, columns: getTableColumns(owner.table) };
}

function without<Table extends PgTable>(
  table: Table,
  owner: ColumnName<Table>,
  ...hidden: ColumnName<Table>[]
): Part {
  const columns = getTableColumns(table);
  return { owner: columns[owner] as PgColumn, columns: omit(columns, hidden) };
}

/** For a row that also holds a secret, or something of another person's. */
function only<Table extends PgTable>(
  table: Table,
  owner: ColumnName<Table>,
  ...shown: ColumnName<Table>[]
): Part {
  const columns = getTableColumns(table);
  return { owner: columns[owner] as PgColumn, columns: pick(columns, shown) };
}

function sharedWith(person: PgColumn, itemId: PgColumn, items: typeof events | typeof checklists): Part {
  return {
    ...whole(person),
    where: sql`exists (select from ${items} where ${items.id} = ${itemId} and ${notBlocked(items.ownerId, person)})`,
  };
}

/**
 * A test fails when a column that refers to `users` is missing here. The ids of other people's posts
 * are left out, since one that can no longer be opened would give away a block. So are the notifications
 * that they caused, since none is stored for a message that a block has stopped.
 */
export const parts: Record<string, Part> = {
  account: whole(users.id),
  devices: without(sessions, "userId", "refreshTokenFingerprint"),
  unconfirmedEmail: only(awaitedEmails, "userId", "awaited"),
  formerEmails: only(formerEmails, "userId", "email", "expiresAt"),
  mobileNumber: only(phoneNumbers, "userId", "confirmed", "awaited"),
  ntfy: only(ntfyTopics, "userId", "sessionId", "heardAt"),
  newsByEmail: whole(newsMailings.userId),
  blocks: whole(blocks.blockerId),
  complaints: only(complaints, "complainantId", "id", "groupId", "postType", "createdAt"),

  memberships: without(
    memberships,
    "userId",
    "nameOrder",
    "nordicOrder",
    "nameSearch",
    "addressOrder",
    "addressSearch",
  ),
  groupsCreated: only(groups, "createdBy", "id", "name", "createdAt"),
  joinRequests: whole(joinRequests.userId),
  namesInGroups: only(knownNames, "userId", "groupId", "look"),
  removals: whole(removals.userId),
  keptPlaces: whole(keptPlaces.userId),
  pausesInGroupsLeft: whole(leftPauses.userId),
  adminActionsByYou: only(adminLog, "actorId", "groupId", "action", "count", "createdAt"),
  adminActionsAboutYou: {
    ...only(adminLog, "subjectId", "groupId", "action", "createdAt"),
    where: notLike(adminLog.action, "complaint%"),
  },
  invitationsMade: only(invitations, "invitedBy", "id", "groupId"),
  invitationsSent: only(invitations, "sentBy", "id", "groupId", "note"),
  paperInvitations: only(invitations, "paperAccountId", "groupId", "name", "address", "state"),
  announcements: only(announcements, "authorId", "id", "groupId", "title", "text", "files", "createdAt"),

  alerts: without(
    alerts,
    "senderId",
    "revision",
    "memberCount",
    "deliveredCount",
    "seenCount",
    "comingCount",
    "cannotHelpCount",
    "called112Count",
  ),
  alertResponses: without(alertResponses, "userId", "alertId"),
  alertReplies: without(alertReplies, "authorId", "alertId"),
  alertsClosed: without(alertClosures, "closedBy", "alertId"),
  alertMailsAndTexts: without(alertMessages, "userId", "alertId"),

  reports: whole(reports.authorId),
  comments: without(reportComments, "authorId", "reportId"),
  alarmNotices: whole(alarmNotices.ownerId),
  postedInGroups: only(feedEntries, "authorId", "itemId", "type", "groupId", "createdAt"),
  uploads: whole(uploads.ownerId),
  chats: whole(chatParticipants.userId),
  messages: without(chatMessages, "authorId", "withheldFrom"),
  events: whole(events.ownerId),
  eventsEdited: only(events, "editorId", "type"),
  eventsSharedWithYou: sharedWith(eventPeople.userId, eventPeople.eventId, events),
  checklists: whole(checklists.ownerId),
  checklistsSharedWithYou: sharedWith(checklistPeople.userId, checklistPeople.checklistId, checklists),

  notificationsSeen: whole(seenNotifications.userId),
  readMarks: without(seenMarks, "userId", "subjectId"),
};
