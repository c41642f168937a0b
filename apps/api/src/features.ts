import { deleteExpiredEmails, mailAddressCode } from "./features/accounts/email-change";
import { mailUndoLink } from "./features/accounts/email-undo";
import { purgeAccount } from "./features/accounts/erasure";
import { accountRoutes } from "./features/accounts/routes";
import { sessionRoutes } from "./features/accounts/session-routes";
import { confirmSession, deleteExpiredSessions, identify, probe } from "./features/accounts/sessions";
import { deleteExpiredCodes } from "./features/accounts/sign-in";
import { mailSignInCode } from "./features/accounts/sign-in-mail";
import { alarmRoutes } from "./features/alarms/routes";
import { endExpiredAlerts } from "./features/alerts/ending";
import { blurEndedAlerts } from "./features/alerts/erasure";
import { passOnUnanswered } from "./features/alerts/holding";
import { identifyByLink } from "./features/alerts/link-access";
import { refreshEndedAlerts } from "./features/alerts/notify";
import { alertRoutes } from "./features/alerts/routes";
import { announcementRoutes } from "./features/announcements/routes";
import { endAnnouncements } from "./features/announcements/writing";
import { blockRoutes } from "./features/blocks/routes";
import { calendarRoutes } from "./features/calendar/routes";
import { chatRoutes, sendMessageCommand } from "./features/chat/routes";
import { checklistRoutes } from "./features/checklists/routes";
import { complaintRoutes } from "./features/complaints/routes";
import { exportRoutes } from "./features/export/routes";
import { feedRoutes } from "./features/feed/routes";
import { purgeGroup } from "./features/groups/leaving";
import { fillInLooks } from "./features/groups/namesakes";
import { notificationToggleRoutes } from "./features/groups/notification-toggles";
import { groupRoutes } from "./features/groups/routes";
import { mailInvitation } from "./features/invitations/mail";
import { invitationRoutes } from "./features/invitations/routes";
import { mapRoutes } from "./features/map/routes";
import { textPhoneCode } from "./features/notifications/channels/sms/phone-numbers";
import { deleteOldNotifications, notificationJobs } from "./features/notifications/dispatch";
import { notificationRoutes } from "./features/notifications/routes";
import { reportRoutes } from "./features/reports/routes";
import { unreadRoutes } from "./features/unread/routes";
import { clearUnusedPhotos } from "./features/uploads/attachments";
import { uploadRoutes } from "./features/uploads/routes";
import type { Authentication } from "./platform/authentication";
import { healthRoutes } from "./platform/health/routes";
import type { Route } from "./platform/http/route";
import { operatorMail } from "./platform/operator-mail";
import { deleteOldSends } from "./platform/outbox/allowances";
import type { Chore } from "./platform/outbox/chores";
import type { Job } from "./platform/outbox/jobs";
import { deleteEndedWindows } from "./platform/rate-limit/rate-limit";
import type { SocketCommand } from "./platform/realtime/sockets";

// Everything that the features add to the server.

export const authentication: Authentication = { identify, identifyByLink, confirmSession, probe };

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
