import type { AlarmStatus } from "../contracts/alarms";
import type { NotificationContent } from "../contracts/notifications";
import { t } from "../i18n/translate";
import { alarmWords } from "./alarms";
import { alertHeadline, changeHeadline, endingHeadline, heldAlertsWarning, isAllClear } from "./alert-words";
import type {
  AboutGroup,
  NotificationData,
  NotificationKind,
  NotificationParams,
} from "./notification-kinds";
import { categoryWords } from "./reports";

export type NotificationWords = Pick<NotificationContent, "title" | "body">;

const alarmBodies: Record<AlarmStatus, () => string> = {
  triggered: () => t("Their burglar alarm has gone off. It is not known yet whether it is real."),
  false_alarm: () => t("Their burglar alarm went off, but it was a false alarm."),
  real_incident: () => t("Their burglar alarm went off, and they say that it is a real incident."),
};

function endingBody(ending: NotificationParams["alert_ended"]): string {
  if (ending.drill) return t("Thank you for taking part.");
  return isAllClear(ending)
    ? t("The alert has ended, and no more help is needed.")
    : t("This is not an all-clear. If you are worried about them, call 112.");
}

function groupNews(body: () => string): (params: AboutGroup) => NotificationWords {
  return ({ groupName }) => ({ title: groupName, body: body() });
}

const words: { [Kind in NotificationKind]: (params: NotificationParams[Kind]) => NotificationWords } = {
  alert_active: (alert) => ({
    title: alertHeadline(alert),
    body: alert.drill
      ? t("Nobody needs help. Do not call 112. Open it and answer, for practice.")
      : t("Call 112 if anyone may be in danger. Open the alert to see where, and to answer."),
  }),
  alert_ended: (ending) => ({ title: endingHeadline(ending), body: endingBody(ending) }),
  alert_changed: (alert) => ({
    title: changeHeadline(alert.what, alert),
    body:
      alert.what === "kind"
        ? t(
            "The danger has changed. Read the alert before you go closer. Call 112 if anyone may be in danger.",
          )
        : t("Open the alert to see where help is needed. Call 112 if anyone may be in danger."),
  }),
  // Not the reply itself, which may say where they are hiding.
  alert_reply: ({ senderName }) => ({
    title: t("{name} has written to those who are helping", { name: senderName }),
    body: t("Open the alert and read it before you go closer."),
  }),
  // It is erased with the sender's account only, so it does not name the coordinator.
  alert_closed: ({ senderName }) => ({
    title: t("A coordinator closed {name}'s alert for your group", { name: senderName }),
    body: t("This is not an all-clear. Open it to read why."),
  }),
  test_alert: () => ({
    title: t("Test alert, not a real emergency"),
    body: t("You asked for this test, and nobody else got it. A real alert can reach you the same way."),
  }),
  // Not the description, in which people write addresses.
  report_posted: ({ category, authorName }) => ({
    title: t("New report: {category}", { category: categoryWords[category]() }),
    body: t("{name} has posted a report. Open it to see what happened and where.", { name: authorName }),
  }),
  report_commented: ({ category, authorName }) => ({
    title: t("New comment: {category}", { category: categoryWords[category]() }),
    body: t("{name} has commented on the report.", { name: authorName }),
  }),
  alarm_status: ({ ownerName, status }) => ({
    title: t("{name}’s burglar alarm: {status}", { name: ownerName, status: alarmWords[status]() }),
    body: alarmBodies[status](),
  }),
  chat_message: ({ groupName, authorName }) =>
    groupName === null
      ? { title: authorName, body: t("New message") }
      : { title: groupName, body: t("New message from {name}", { name: authorName }) },
  member_joined: ({ groupName, memberName }) => ({
    title: groupName,
    body: t("{name} has joined.", { name: memberName }),
  }),
  join_requested: ({ groupName, memberName }) => ({
    title: groupName,
    body: t("{name} asks to join.", { name: memberName }),
  }),
  member_renamed: ({ groupName, memberName, oldName }) => ({
    title: groupName,
    body: t("{oldName} has changed their name to {memberName}.", { oldName, memberName }),
  }),
  name_clash: ({ groupName, memberName, withCoordinator }) => ({
    title: groupName,
    body: withCoordinator
      ? t(
          "Someone now has the same name as a coordinator: {memberName}. Check in the member list who it is.",
          {
            memberName,
          },
        )
      : t("More than one member is now called {memberName}. The app shows a number beside each.", {
          memberName,
        }),
  }),
  join_approved: groupNews(() => t("Your request was approved. You are now a member.")),
  join_declined: groupNews(() => t("Your request to join was declined.")),
  join_closed: groupNews(() =>
    t("The group that you asked to join has been archived. It takes no new members."),
  ),
  member_replaced: groupNews(() =>
    t(
      "A new invitation sheet has moved your membership to another phone. Alerts from this one no longer reach the group.",
    ),
  ),
  member_promoted: groupNews(() => t("You are now a coordinator of this group.")),
  member_demoted: groupNews(() =>
    t("You are no longer a coordinator of this group. You are still a member."),
  ),
  // They must know about the alerts, or they would count on neighbours who will not hear them.
  member_removed: groupNews(() =>
    t("A coordinator has removed you. Your alerts no longer reach this group, nor its alerts you."),
  ),
  member_moved_out: groupNews(() =>
    t(
      "A coordinator has marked you as moved out. Your alerts no longer reach this group, nor its alerts you.",
    ),
  ),
  member_alerts_held: groupNews(heldAlertsWarning),
  member_alerts_freed: groupNews(() => t("Your alerts go straight to everyone in this group again.")),
  reach_reminder: ({ groupName }) => ({
    title: t("Would an alert wake you?"),
    body: t(
      "A coordinator of {groupName} asks you to check that your phone rings when a neighbour needs help at night.",
      { groupName },
    ),
  }),
  member_allowed_back: groupNews(() => t("You may join again, with the group's code.")),
  posting_paused: groupNews(() =>
    t("A coordinator has paused your posting in this group. You can still send an emergency alert."),
  ),
  posting_resumed: groupNews(() => t("You can post in this group again.")),
  complaint_made: groupNews(() => t("A member has complained about a post.")),
  announcement_posted: ({ groupName, title, text }) =>
    title
      ? { title: `${groupName}: ${title}`, body: text }
      : { title: groupName, body: t("Pinned notice: {text}", { text }) },
  announcement_changed: ({ groupName, title, text }) => ({
    title: t("Changed notice: {title}", { title: title || groupName }),
    body: text,
  }),
  announcement_reminder: ({ groupName, title, text }) => ({
    title: t("Reminder: {title}", { title: title || groupName }),
    body: text,
  }),
  // Not the time, since the server does not know the reader's time zone.
  event_added: ({ title }) => ({
    title: t("New event: {title}", { title }),
    body: t("Open it to see when it is."),
  }),
  event_changed: ({ title }) => ({
    title: t("Changed event: {title}", { title }),
    body: t("Open it to check the time and the details."),
  }),
  notice_pinned: ({ groupName, text }) => ({ title: groupName, body: t("Pinned notice: {text}", { text }) }),
  group_archived: groupNews(() =>
    t("This group has been archived. It will carry no more alerts. In an emergency, call 112."),
  ),
  group_unarchived: groupNews(() => t("This group is open again, and carries alerts as before.")),
  group_deleted: groupNews(() => t("The group that you asked to join has been deleted.")),
  verbatim: ({ title, body }) => ({ title, body }),
};

export function notificationWords<Kind extends NotificationKind>(
  data: NotificationData<Kind>,
): NotificationWords {
  return words[data.kind](data.params);
}

/** The words of a line of the inbox, from its latest notification and the number of people that it is about. */
export function inboxWords(latest: NotificationData, people: number): NotificationWords {
  const { title, body } = notificationWords(latest);
  if (people > 1 && latest.kind === "member_joined")
    return {
      title,
      body: t(
        "{people, plural, one {# person has joined.} other {# people have joined.}} The latest is {name}.",
        { people, name: latest.params.memberName },
      ),
    };
  if (people > 1 && latest.kind === "join_requested")
    return {
      title,
      body: t(
        "{people, plural, one {# person has asked to join.} other {# people have asked to join.}} The latest is {name}.",
        { people, name: latest.params.memberName },
      ),
    };
  return { title, body };
}
