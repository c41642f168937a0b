import { announceAlert, announceEnding } from "./alerts/announce";
import { endExpiredAlerts } from "./alerts/ending";
import { blurEndedAlerts } from "./alerts/erasure";
import { mailAlert, mailEnding, mailTheUnreached } from "./alerts/mails";
import { alertRoutes } from "./alerts/routes";
import { alarmRoutes } from "./alarm-notices/routes";
import { authRoutes } from "./auth/routes";
import { forgetExpiredSessions } from "./auth/sessions";
import { forgetExpiredCodes, mailSignInCode } from "./auth/sign-in";
import { checklistRoutes } from "./checklists/routes";
import { eventRoutes } from "./events/routes";
import { feedRoutes } from "./feed/routes";
import { groupRoutes } from "./groups/routes";
import { healthRoutes } from "./health/routes";
import type { Route } from "./http/route";
import { mapRoutes } from "./map/routes";
import { mailInvitation } from "./invitations/mail";
import { invitationRoutes } from "./invitations/routes";
import { deliverGroupNotice, deliverPersonalNotice } from "./notices/notify";
import { forgetOldNotices } from "./notices/notice-list";
import { noticeRoutes } from "./notices/routes";
import { mailTestAlert } from "./notices/test-alert";
import { chatRoutes, sendLineCommand } from "./conversations/routes";
import type { Chore } from "./outbox/chores";
import type { Job } from "./outbox/jobs";
import { peopleRoutes } from "./people/routes";
import type { SocketCommand } from "./realtime/sockets";
import { reportRoutes } from "./reports/routes";
import { forgetSpentWindows } from "./throttle/throttle";
import { clearUnusedPhotos } from "./uploads/attachments";
import { uploadRoutes } from "./uploads/routes";

// Everything that the features add to the server.

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...peopleRoutes,
  ...groupRoutes,
  ...invitationRoutes,
  ...alertRoutes,
  ...noticeRoutes,
  ...uploadRoutes,
  ...reportRoutes,
  ...alarmRoutes,
  ...feedRoutes,
  ...chatRoutes,
  ...eventRoutes,
  ...checklistRoutes,
  ...mapRoutes,
];

export const socketCommands: SocketCommand[] = [sendLineCommand];

export const jobs: Job[] = [
  mailSignInCode,
  mailInvitation,
  announceAlert,
  announceEnding,
  mailTheUnreached,
  mailAlert,
  mailEnding,
  deliverGroupNotice,
  deliverPersonalNotice,
  mailTestAlert,
];

export const chores: Chore[] = [
  forgetExpiredCodes,
  forgetExpiredSessions,
  forgetSpentWindows,
  endExpiredAlerts,
  blurEndedAlerts,
  forgetOldNotices,
  clearUnusedPhotos,
];
