import type { AccountHooks } from "./features/accounts/hooks";
import { loadAlarmNotices } from "./features/alarms/alarm-notices";
import { readdressAlerts } from "./features/alerts/change";
import { eraseAlertsOf } from "./features/alerts/erasure";
import { dropLostResponses } from "./features/alerts/recounting";
import { findLastAlert } from "./features/alerts/last-alert";
import { alertQueries } from "./features/alerts/notification-queries";
import { viewAlerts } from "./features/alerts/views";
import { alertReplies } from "./features/alerts/tables";
import { seesAnnouncement } from "./features/announcements/audience";
import { pinnedNotice } from "./features/announcements/pinned";
import { copyBlocks } from "./features/blocks/copying";
import { deleteEventsLeftTo, eraseEventsOf, leaveEventsToGroups } from "./features/calendar/leaving";
import { seesEvent } from "./features/calendar/reading";
import { events } from "./features/calendar/tables";
import { invalidateDirectChats, invalidateForAcquaintances } from "./features/chat/acquaintances";
import { createGroupChat } from "./features/chat/conversations";
import { chatMessages } from "./features/chat/tables";
import { hasMessageAt, unreadGroupMessages } from "./features/chat/unread";
import { takeDownRecentPosts } from "./features/complaints/posts";
import { countComplaints } from "./features/complaints/settling";
import type { FeedHooks } from "./features/feed/hooks";
import { feedEntries } from "./features/feed/tables";
import { isInTheirFeed, unreadFeedItems } from "./features/feed/unread";
import { leaveEveryGroup, previewLeaving } from "./features/groups/leaving";
import { renameMember } from "./features/groups/member-names";
import { groupQueries } from "./features/groups/notification-queries";
import { chargeStorage } from "./features/groups/storage-caps";
import { findInvitationsFor, resolvePersonalCode } from "./features/invitations/accepting";
import { eraseInvitationNotes, settleInvitationsOf } from "./features/invitations/departures";
import { isResidentsAddress } from "./features/invitations/known-addresses";
import { countOpenInvitations } from "./features/invitations/status";
import { failingChannels } from "./features/notifications/channels/channels";
import { removePhone } from "./features/notifications/channels/sms/phone-numbers";
import { hasCommentAt } from "./features/reports/comment-news";
import { deleteReportsOnlyIn } from "./features/reports/deletion";
import { loadReports } from "./features/reports/present";
import { reportComments, reports } from "./features/reports/tables";
import { erasePersonalPhotos, swapProfilePhoto } from "./features/uploads/attachments";
import type { Hooks } from "./platform/runtime";

const messageAuthors = [chatMessages.authorId, reportComments.authorId, alertReplies.authorId];

/** What each feature needs from those above it, as its `hooks.ts` declares. */
export const hooks: Hooks = {
  health: { failingChannels },
  storage: { charge: chargeStorage },
  accounts: {
    erasers: [leaveEveryGroup, eraseEventsOf, eraseAlertsOf, erasePersonalPhotos, eraseInvitationNotes],
    messageAuthors,
    postAuthors: [...messageAuthors, feedEntries.authorId, reports.authorId, events.ownerId],
    copyBlocks,
    takenBack: removePhone,
    isResidentsAddress,
    previewErasure: previewLeaving,
    replacePhoto: swapProfilePhoto,
    homeChanged: readdressAlerts,
    renamed: renameMember,
    appearanceChanged: invalidateForAcquaintances,
  } satisfies AccountHooks,
  notifications: {
    groups: groupQueries,
    alerts: alertQueries,
    stillThere: {
      report_posted: isInTheirFeed,
      report_commented: hasCommentAt,
      alarm_status: isInTheirFeed,
      chat_message: hasMessageAt,
      announcement_posted: seesAnnouncement,
      announcement_changed: seesAnnouncement,
      announcement_reminder: seesAnnouncement,
      event_added: seesEvent,
      event_changed: seesEvent,
    },
  },
  groups: {
    afterCreate: createGroupChat,
    async deleteSomePosts(tx, groupId) {
      await deleteEventsLeftTo(tx, groupId);
      return deleteReportsOnlyIn(tx, groupId);
    },
    async afterLeaving(tx, userId, groupIds) {
      await dropLostResponses(tx, userId, groupIds);
      await leaveEventsToGroups(tx, userId, groupIds);
    },
    pinnedNotice,
    afterRemoval: settleInvitationsOf,
    findInvitationsFor,
    groupsChanged: invalidateDirectChats,
    resolvePersonalCode,
    countOpenInvitations,
    countComplaints,
    takeDownRecentPosts,
    findLastAlert,
    unreadCounts: { feed: unreadFeedItems, chat: unreadGroupMessages },
  },
  uploads: { seesAnnouncement },
  feed: {
    report: ({ db }, viewerId, ids) => loadReports(db, ids, viewerId),
    alert: ({ db }, viewerId, ids) => viewAlerts(db, viewerId, ids),
    alarm: ({ db, clock }, _viewerId, ids) => loadAlarmNotices(db, ids, clock.now()),
  } satisfies FeedHooks,
};
