import type { AlarmStatus } from "../contracts/alarms";
import type { Alert, ChangedPart } from "../contracts/alerts";
import type {
  AlarmId,
  AlertId,
  AnnouncementId,
  ConversationId,
  EventId,
  GroupId,
  ReportId,
  UserId,
} from "../contracts/ids";
import type { NotificationContent, NotificationTopic } from "../contracts/notifications";
import type { ReportCategory } from "../contracts/reports";
import { screenPath } from "../contracts/screens";

export interface AboutGroup {
  groupId: GroupId;
  groupName: string;
}

type AboutAnnouncement = { announcementId: AnnouncementId; groupName: string; title: string; text: string };
type AboutEvent = { eventId: EventId; title: string };

/**
 * Each kind of notification, with its params. Both are stored, so changing one takes a migration.
 * Params leave our app, so they never hold a position, an address or an alert's note.
 */
export interface NotificationParams {
  alert_active: { alertId: AlertId } & Pick<Alert, "kind" | "drill" | "senderName">;
  alert_ended: { alertId: AlertId } & Pick<Alert, "outcome" | "drill" | "senderName" | "anotherIsActive">;
  alert_changed: { alertId: AlertId; what: ChangedPart } & Pick<Alert, "kind" | "senderName">;
  alert_reply: { alertId: AlertId; senderName: string };
  alert_closed: { alertId: AlertId; senderName: string };
  test_alert: { userId: UserId };
  report_posted: { reportId: ReportId; category: ReportCategory; authorName: string };
  report_commented: { reportId: ReportId; category: ReportCategory; authorName: string };
  alarm_status: { alarmId: AlarmId; status: AlarmStatus; ownerName: string };
  /** A direct chat has no group name. */
  chat_message: { conversationId: ConversationId; groupName: string | null; authorName: string };
  member_joined: AboutGroup & { memberName: string };
  join_requested: AboutGroup & { memberName: string };
  member_renamed: AboutGroup & { memberName: string; oldName: string };
  name_clash: AboutGroup & { memberName: string; withCoordinator: boolean };
  join_approved: AboutGroup;
  join_declined: AboutGroup;
  join_closed: AboutGroup;
  member_replaced: AboutGroup;
  member_promoted: AboutGroup;
  member_demoted: AboutGroup;
  member_removed: AboutGroup;
  member_moved_out: AboutGroup;
  member_allowed_back: AboutGroup;
  posting_paused: AboutGroup;
  posting_resumed: AboutGroup;
  complaint_made: AboutGroup;
  member_alerts_held: AboutGroup;
  member_alerts_freed: AboutGroup;
  announcement_posted: AboutAnnouncement;
  announcement_changed: AboutAnnouncement;
  announcement_reminder: AboutAnnouncement;
  event_added: AboutEvent;
  event_changed: AboutEvent;
  /** Stored by format 1. */
  notice_pinned: AboutGroup & { text: string };
  reach_reminder: AboutGroup;
  group_archived: AboutGroup;
  group_unarchived: AboutGroup;
  group_deleted: AboutGroup;
  /** Stored by format 1 as finished sentences, which matched no kind. */
  verbatim: Omit<NotificationContent, "authorId">;
}

export type NotificationKind = keyof NotificationParams;

export type NotificationData<Kind extends NotificationKind = NotificationKind> = {
  [Each in Kind]: { kind: Each; params: NotificationParams[Each] };
}[Kind];

/** All that follows from a notification's data, other than its words. */
export type NotificationFacts = Pick<NotificationContent, "topic" | "subjectId" | "path" | "rings">;

function quiet(topic: NotificationTopic, subjectId: string, path: string): NotificationFacts {
  return { topic, subjectId, path, rings: false };
}

const opensAlert = ({ alertId }: { alertId: AlertId }): NotificationFacts =>
  quiet("alert", alertId, screenPath("Alert", { alertId }));
const opensReport = ({ reportId }: { reportId: ReportId }): NotificationFacts =>
  quiet("report", reportId, screenPath("Report", { reportId }));
const opensAnnouncement = ({ announcementId }: AboutAnnouncement): NotificationFacts =>
  quiet("group", announcementId, screenPath("Announcement", { announcementId }));
const opensEvent = ({ eventId }: AboutEvent): NotificationFacts =>
  quiet("group", eventId, `${screenPath("Calendar")}?eventId=${eventId}`);
const opensGroup = ({ groupId }: AboutGroup): NotificationFacts =>
  quiet("group", groupId, screenPath("Group", { groupId }));
const opensRoster = ({ groupId }: AboutGroup): NotificationFacts =>
  quiet("group", groupId, screenPath("Roster", { groupId }));
/** For someone who is not in the group, and so cannot open it. */
const opensGroupList = ({ groupId }: AboutGroup): NotificationFacts =>
  quiet("group", groupId, screenPath("Groups"));

const facts: { [Kind in NotificationKind]: (params: NotificationParams[Kind]) => NotificationFacts } = {
  alert_active: (params) => ({ ...opensAlert(params), rings: true }),
  alert_ended: opensAlert,
  alert_changed: (params) => ({ ...opensAlert(params), rings: true }),
  alert_reply: opensAlert,
  alert_closed: opensAlert,
  test_alert: ({ userId }) => ({ ...quiet("alert", userId, screenPath("AlertReach")), rings: true }),
  report_posted: opensReport,
  report_commented: opensReport,
  alarm_status: ({ alarmId }) => quiet("alarm", alarmId, screenPath("MyAlarm", { noticeId: alarmId })),
  chat_message: ({ conversationId }) =>
    quiet("chat", conversationId, screenPath("Conversation", { conversationId })),
  member_joined: opensRoster,
  join_requested: opensRoster,
  member_renamed: opensRoster,
  name_clash: opensRoster,
  join_approved: opensGroup,
  join_declined: opensGroupList,
  join_closed: opensGroupList,
  member_replaced: opensGroupList,
  member_promoted: opensGroup,
  member_demoted: opensGroup,
  member_removed: opensGroupList,
  member_moved_out: opensGroupList,
  member_allowed_back: opensGroupList,
  posting_paused: opensGroup,
  posting_resumed: opensGroup,
  complaint_made: ({ groupId }) => quiet("group", groupId, screenPath("Complaints", { groupId })),
  member_alerts_held: opensGroup,
  member_alerts_freed: opensGroup,
  announcement_posted: opensAnnouncement,
  announcement_changed: opensAnnouncement,
  announcement_reminder: opensAnnouncement,
  event_added: opensEvent,
  event_changed: opensEvent,
  notice_pinned: opensGroup,
  reach_reminder: ({ groupId }) => quiet("group", groupId, screenPath("AlertReach")),
  group_archived: opensGroup,
  group_unarchived: opensGroup,
  group_deleted: opensGroupList,
  verbatim: ({ topic, subjectId, path, rings }) => ({ topic, subjectId, path, rings }),
};

export function notificationFacts<Kind extends NotificationKind>(
  data: NotificationData<Kind>,
): NotificationFacts {
  return facts[data.kind](data.params);
}
