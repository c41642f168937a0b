import { useAdminLog } from "@watch/client-core/features/groups/admin-queries";
import type { AdminAction, AdminLogEntry } from "@watch/shared/contracts/group-admin";
import { formatDate } from "@watch/shared/i18n/formats";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { SectionHeader } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { dayWords } from "@/ui/message-rules";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { t } from "@watch/shared/i18n/translate";

type Facts = { actor: string; subject: string; count: number };

const sentences: Record<AdminAction, (facts: Facts) => string> = {
  created: ({ actor }) => t("{actor} created the group", { actor }),
  edited: ({ actor }) => t("{actor} edited the group's details", { actor }),
  approval_on: ({ actor }) => t("{actor} turned approval of new members on", { actor }),
  approval_off: ({ actor }) => t("{actor} turned approval of new members off", { actor }),
  title_changed: ({ actor, subject }) => t("{actor} changed the title of {subject}", { actor, subject }),
  code_regenerated: ({ actor }) => t("{actor} made a new code", { actor }),
  pinned: ({ actor }) => t("{actor} pinned a notice", { actor }),
  notice_posted: ({ actor }) => t("{actor} posted a notice", { actor }),
  notice_changed: ({ actor }) => t("{actor} changed a notice", { actor }),
  notice_deleted: ({ actor }) => t("{actor} took a notice down", { actor }),
  notice_reminded: ({ actor }) => t("{actor} sent a reminder about a notice", { actor }),
  event_changed: ({ actor }) => t("{actor} changed someone else’s event", { actor }),
  unpinned: ({ actor }) => t("{actor} took the pinned notice down", { actor }),
  archived: ({ actor }) => t("{actor} archived the group", { actor }),
  unarchived: ({ actor }) => t("{actor} unarchived the group", { actor }),
  exported: ({ actor }) => t("{actor} exported the member list", { actor }),
  approved: ({ actor, subject }) => t("{actor} let {subject} in", { actor, subject }),
  declined: ({ actor, subject }) => t("{actor} declined a request from {subject}", { actor, subject }),
  promoted: ({ actor, subject }) => t("{actor} made {subject} a coordinator", { actor, subject }),
  demoted: ({ actor, subject }) => t("{actor} made {subject} an ordinary member", { actor, subject }),
  stepped_down: ({ actor }) => t("{actor} stepped down as coordinator", { actor }),
  coordinator_left: ({ actor }) => t("{actor} left the group", { actor }),
  appointed: ({ subject }) => t("Whoever runs the server made {subject} a coordinator", { subject }),
  relabelled: ({ actor, subject }) => t("{actor} changed the address of {subject}", { actor, subject }),
  sections_changed: ({ actor }) => t("{actor} changed the sections", { actor }),
  section_set: ({ actor }) => t("{actor} changed which section members are in", { actor }),
  list_applied: ({ actor }) => t("{actor} updated the member list from a resident list", { actor }),
  removed: ({ actor, subject }) => t("{actor} removed {subject}", { actor, subject }),
  moved_out: ({ actor, subject }) => t("{actor} marked {subject} as moved out", { actor, subject }),
  sheet_made: ({ actor, subject }) => t("{actor} made a new sheet for {subject}", { actor, subject }),
  account_replaced: ({ actor, subject }) =>
    t("{actor} joined with a new sheet, in place of the old account of {subject}", { actor, subject }),
  allowed_back: ({ actor, subject }) => t("{actor} allowed {subject} to join again", { actor, subject }),
  invited: ({ actor, count }) =>
    t("{actor} made {count, plural, one {# invitation} other {# invitations}}", { actor, count }),
  invitation_resent: ({ actor, count }) =>
    t("{actor} renewed {count, plural, one {# invitation} other {# invitations}}", { actor, count }),
  invitation_revoked: ({ actor, count }) =>
    t("{actor} cancelled {count, plural, one {# invitation} other {# invitations}}", { actor, count }),
  complaint_made: ({ subject }) => t("A member complained about a post by {subject}", { subject }),
  complaint_closed: ({ actor, subject }) =>
    t("{actor} closed a complaint about {subject}", { actor, subject }),
  message_deleted: ({ actor, subject }) => t("{actor} deleted a message by {subject}", { actor, subject }),
  comment_deleted: ({ actor, subject }) => t("{actor} deleted a comment by {subject}", { actor, subject }),
  report_deleted: ({ actor, subject }) => t("{actor} deleted a report by {subject}", { actor, subject }),
  alarm_deleted: ({ actor, subject }) =>
    t("{actor} deleted a burglar alarm notice by {subject}", { actor, subject }),
  event_deleted: ({ actor, subject }) => t("{actor} deleted an event by {subject}", { actor, subject }),
  recent_posts_deleted: ({ actor, subject }) =>
    t("{actor} deleted the recent posts of {subject}", { actor, subject }),
  posting_paused: ({ actor, subject }) => t("{actor} paused posting for {subject}", { actor, subject }),
  posting_resumed: ({ actor, subject }) => t("{actor} let {subject} post again", { actor, subject }),
  chat_closed: ({ actor }) => t("{actor} let only coordinators write in the chat", { actor }),
  chat_opened: ({ actor }) => t("{actor} let everyone write in the chat", { actor }),
  reach_reminded: ({ actor }) => t("{actor} reminded members to set up their phones", { actor }),
  drill_held: ({ actor }) => t("{actor} held a drill", { actor }),
  alert_closed: ({ actor }) => t("{actor} closed an alert", { actor }),
  alert_passed_on: ({ actor }) => t("{actor} passed an alert on to everyone", { actor }),
  alerts_held: ({ actor, subject }) =>
    t("{actor} made {subject}'s alerts go to coordinators only", { actor, subject }),
  alerts_freed: ({ actor, subject }) =>
    t("{actor} let {subject}'s alerts go to everyone again", { actor, subject }),
};

function sentence({ action, actorName, subjectName, count }: AdminLogEntry): string {
  return sentences[action]({ actor: actorName, subject: subjectName, count: count ?? 1 });
}

export function AdminLogScreen({ route }: ScreenProps<"AdminLog">): ReactNode {
  return (
    <FixedScreen>
      <PagedList
        empty={{ title: t("Nothing yet"), hint: t("What coordinators do in Admin is listed here.") }}
        keyOf={({ id }: AdminLogEntry) => id}
        query={useAdminLog(route.params.groupId)}
        renderItem={(entry, previous) => (
          <>
            {!(previous && isSameDay(entry.createdAt, previous.createdAt)) && (
              <SectionHeader title={dayWords(entry.createdAt)} />
            )}
            <ListRow detail={formatDate(entry.createdAt, "14:30")} title={sentence(entry)} />
          </>
        )}
      />
    </FixedScreen>
  );
}
