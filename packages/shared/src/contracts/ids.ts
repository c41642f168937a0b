import { z } from "zod";
import { t } from "../i18n/translate";

/** An id of no particular kind. */
export const anyId = z.guid({ error: () => t("That is not a valid id.") }).toLowerCase();

/** Each kind of id is a type of its own, so that a user's cannot be passed as a group's. */
export const ids = {
  user: anyId.brand<"user", "inout">(),
  session: anyId.brand<"session", "inout">(),
  group: anyId.brand<"group", "inout">(),
  section: anyId.brand<"section", "inout">(),
  invitation: anyId.brand<"invitation", "inout">(),
  invitationRound: anyId.brand<"invitationRound", "inout">(),
  announcement: anyId.brand<"announcement", "inout">(),
  alert: anyId.brand<"alert", "inout">(),
  reply: anyId.brand<"reply", "inout">(),
  report: anyId.brand<"report", "inout">(),
  comment: anyId.brand<"comment", "inout">(),
  complaint: anyId.brand<"complaint", "inout">(),
  alarm: anyId.brand<"alarm", "inout">(),
  conversation: anyId.brand<"conversation", "inout">(),
  message: anyId.brand<"message", "inout">(),
  event: anyId.brand<"event", "inout">(),
  checklist: anyId.brand<"checklist", "inout">(),
  checklistItem: anyId.brand<"checklistItem", "inout">(),
  upload: anyId.brand<"upload", "inout">(),
  notification: anyId.brand<"notification", "inout">(),
};

export type IdKind = keyof typeof ids;
export type Id<Kind extends IdKind> = z.output<(typeof ids)[Kind]>;

export type UserId = Id<"user">;
export type SessionId = Id<"session">;
export type GroupId = Id<"group">;
export type SectionId = Id<"section">;
export type InvitationId = Id<"invitation">;
export type InvitationRoundId = Id<"invitationRound">;
export type AnnouncementId = Id<"announcement">;
export type AlertId = Id<"alert">;
export type ReplyId = Id<"reply">;
export type ReportId = Id<"report">;
export type CommentId = Id<"comment">;
export type ComplaintId = Id<"complaint">;
export type AlarmId = Id<"alarm">;
export type ConversationId = Id<"conversation">;
export type MessageId = Id<"message">;
export type EventId = Id<"event">;
export type ChecklistId = Id<"checklist">;
export type ChecklistItemId = Id<"checklistItem">;
export type UploadId = Id<"upload">;
export type NotificationId = Id<"notification">;

export type FeedItemId = AlertId | ReportId | AlarmId;

/** A group's chat has the group's id. */
export function groupChatId(groupId: GroupId): ConversationId {
  return ids.conversation.parse(groupId);
}

/** In a path, the segment before a parameter says what kind of id it is. */
export interface IdAfterSegment {
  "alarm-notices": AlarmId;
  alerts: AlertId;
  announcements: AnnouncementId;
  blocks: UserId;
  checklists: ChecklistId;
  comments: CommentId;
  complaints: ComplaintId;
  conversations: ConversationId;
  events: EventId;
  groups: GroupId;
  invites: InvitationId;
  items: ChecklistItemId;
  "join-requests": GroupId;
  members: UserId;
  messages: MessageId;
  pins: AnnouncementId;
  removed: UserId;
  reports: ReportId;
  requests: UserId;
  sections: SectionId;
  sessions: SessionId;
  uploads: UploadId;
}
