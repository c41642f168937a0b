import { readdressAlerts } from "./features/alerts/change";
import { endExpiredAlerts } from "./features/alerts/ending";
import { blurEndedAlerts, eraseAlertsOf } from "./features/alerts/erasure";
import { dropLostResponses } from "./features/alerts/helpers";
import { passOnUnanswered } from "./features/alerts/holding";
import { findLastAlert } from "./features/alerts/last-alert";
import { identifyByLink } from "./features/alerts/link-access";
import { viewAlerts } from "./features/alerts/present";
import { alertQueries } from "./features/alerts/notification-queries";
import { refreshEndedAlerts } from "./features/alerts/notify";
import { alertRoutes } from "./features/alerts/routes";
import { loadAlarmNotices } from "./features/alarms/alarm-notices";
import { alarmRoutes } from "./features/alarms/routes";
import { purgeAccount } from "./features/accounts/erasure";
import { seesAnnouncement } from "./features/announcements/audience";
import { pinnedNotice } from "./features/announcements/pinned";
import { announcementRoutes } from "./features/announcements/routes";
import { endAnnouncements } from "./features/announcements/writing";
import type { AccountHooks } from "./features/accounts/hooks";
import { sessionRoutes } from "./features/accounts/session-routes";
import { confirmSession, deleteExpiredSessions, identify, probe } from "./features/accounts/sessions";
import { deleteExpiredCodes } from "./features/accounts/sign-in";
import { mailSignInCode } from "./features/accounts/sign-in-mail";
import { deleteExpiredEmails, mailAddressCode } from "./features/accounts/email-change";
import { mailUndoLink } from "./features/accounts/email-undo";
import { alertReplies } from "./features/alerts/tables";
import { chatMessages } from "./features/chat/tables";
import { exportRoutes } from "./features/export/routes";
import { reportComments } from "./features/reports/tables";
import { blockRoutes } from "./features/blocks/routes";
import { invalidateDirectChats, invalidateForAcquaintances } from "./features/chat/acquaintances";
import { createGroupChat } from "./features/chat/conversations";
import { hasMessageAt, unreadGroupMessages } from "./features/chat/unread";
import { checklistRoutes } from "./features/checklists/routes";
import { takeDownRecentPosts } from "./features/complaints/posts";
import { complaintRoutes } from "./features/complaints/routes";
import { countComplaints } from "./features/complaints/settling";
import { deleteEventsLeftTo, eraseEventsOf, leaveEventsToGroups } from "./features/calendar/leaving";
import { seesEvent } from "./features/calendar/reading";
import { calendarRoutes } from "./features/calendar/routes";
import type { FeedHooks } from "./features/feed/hooks";
import { feedRoutes } from "./features/feed/routes";
import { isInTheirFeed, unreadFeedItems } from "./features/feed/unread";
import { leaveEveryGroup, previewLeaving, purgeGroup } from "./features/groups/leaving";
import { renameMember } from "./features/groups/member-names";
import { groupQueries } from "./features/groups/notification-queries";
import { notificationToggleRoutes } from "./features/groups/notification-toggles";
import { chargeStorage } from "./features/groups/storage-caps";
import { groupRoutes } from "./features/groups/routes";
import { findInvitationsFor, resolvePersonalCode } from "./features/invitations/accepting";
import { eraseInvitationNotes, settleInvitationsOf } from "./features/invitations/departures";
import { countOpenInvitations } from "./features/invitations/status";
import { deleteReportsOnlyIn } from "./features/reports/deletion";
import { healthRoutes } from "./platform/health/routes";
import type { Authentication } from "./platform/authentication";
import type { Route } from "./platform/http/route";
import { mapRoutes } from "./features/map/routes";
import { mailInvitation } from "./features/invitations/mail";
import { invitationRoutes } from "./features/invitations/routes";
import { failingChannels } from "./features/notifications/channels/channels";
import { deleteOldNotifications, notificationJobs } from "./features/notifications/dispatch";
import { textPhoneCode } from "./features/notifications/channels/sms/phone-numbers";
import { notificationRoutes } from "./features/notifications/routes";
import { chatRoutes, sendMessageCommand } from "./features/chat/routes";
import { operatorMail } from "./platform/operator-mail";
import { deleteOldSends } from "./platform/outbox/allowances";
import type { Chore } from "./platform/outbox/chores";
import type { Job } from "./platform/outbox/jobs";
import { accountRoutes } from "./features/accounts/routes";
import type { SocketCommand } from "./platform/realtime/sockets";
import { loadReports } from "./features/reports/present";
import type { Hooks } from "./platform/runtime";
import { reportRoutes } from "./features/reports/routes";
import { deleteEndedWindows } from "./platform/rate-limit/rate-limit";
import { clearUnusedPhotos, erasePersonalPhotos, swapProfilePhoto } from "./features/uploads/attachments";
import { uploadRoutes } from "./features/uploads/routes";
import { hasCommentAt } from "./features/reports/comment-news";
import { unreadRoutes } from "./features/unread/routes";
import { fillInLooks } from "./features/groups/namesakes";

// Everything that the features add to the server.

export const authentication: Authentication = { identify, identifyByLink, confirmSession, probe };

export const hooks: Hooks = {
  health: { failingChannels },
  storage: { charge: chargeStorage },
  accounts: {
    erasers: [leaveEveryGroup, eraseEventsOf, eraseAlertsOf, erasePersonalPhotos, eraseInvitationNotes],
    messageAuthors: [chatMessages.authorId, reportComments.authorId, alertReplies.authorId],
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

export const routes: Route[] = [
  ...healthRoutes(authentication),
  ...sessionRoutes,
  ...accountRoutes,
  ...exportRoutes,
  ...blockRoutes,
  ...groupRoutes,
  ...announcementRoutes,
  ...invitationRoutes,
  ...alertRoutes,
  ...notificationRoutes,
  ...notificationToggleRoutes,
  ...uploadRoutes,
  ...reportRoutes,
  ...alarmRoutes,
  ...feedRoutes,
  ...chatRoutes,
  ...unreadRoutes,
  ...calendarRoutes,
  ...checklistRoutes,
  ...complaintRoutes,
  ...mapRoutes,
];

export const socketCommands: SocketCommand[] = [sendMessageCommand];

export const jobs: Job[] = [
  operatorMail,
  mailSignInCode,
  mailAddressCode,
  mailUndoLink,
  mailInvitation,
  refreshEndedAlerts,
  textPhoneCode,
  passOnUnanswered,
  purgeAccount,
  purgeGroup,
  ...notificationJobs,
];

export const chores: Chore[] = [
  fillInLooks,
  deleteExpiredCodes,
  deleteExpiredEmails,
  deleteExpiredSessions,
  deleteEndedWindows,
  deleteOldSends,
  endExpiredAlerts,
  blurEndedAlerts,
  deleteOldNotifications,
  clearUnusedPhotos,
  endAnnouncements,
];
