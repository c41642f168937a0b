import { useAdminLog } from "@watch/client-core/features/groups/admin-queries";
import type { AdminAction, AdminLogEntry } from "@watch/shared/contracts/group-admin";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { SectionHeader } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { dayWords } from "@/ui/message-rules";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { countOf } from "@/widgets/groups/words";
import type { ScreenProps } from "@/navigation/routes";
import { t } from "@watch/shared/i18n/translate";

const deeds: Record<AdminAction, (subject: string, count: number) => string> = {
  created: () => "created the group",
  edited: () => "edited the group's details",
  approval_on: () => "turned approval of new members on",
  approval_off: () => "turned approval of new members off",
  title_changed: (subject) => `changed the title of ${subject}`,
  code_regenerated: () => "made a new code",
  pinned: () => "pinned a notice",
  notice_posted: () => "posted a notice",
  notice_changed: () => "changed a notice",
  notice_deleted: () => "took a notice down",
  notice_reminded: () => "sent a reminder about a notice",
  event_changed: () => "changed someone else’s event",
  unpinned: () => "took the pinned notice down",
  archived: () => "archived the group",
  unarchived: () => "unarchived the group",
  exported: () => "exported the member list",
  approved: (subject) => `let ${subject} in`,
  declined: (subject) => `declined a request from ${subject}`,
  promoted: (subject) => `made ${subject} a coordinator`,
  demoted: (subject) => `made ${subject} an ordinary member`,
  stepped_down: () => "stepped down as coordinator",
  coordinator_left: () => "left the group",
  appointed: (subject) => `made ${subject} a coordinator`,
  relabelled: (subject) => `changed the address of ${subject}`,
  sections_changed: () => "changed the sections",
  section_set: () => "changed which section members are in",
  list_applied: () => "updated the roster from a resident list",
  removed: (subject) => `removed ${subject}`,
  moved_out: (subject) => `marked ${subject} as moved out`,
  sheet_made: (subject) => `made a new sheet for ${subject}`,
  account_replaced: (subject) => `joined with a new sheet, in place of the old account of ${subject}`,
  allowed_back: (subject) => `allowed ${subject} to join again`,
  invited: (_subject, count) => `made ${countOf(count, "invitation")}`,
  invitation_resent: (_subject, count) => `renewed ${countOf(count, "invitation")}`,
  invitation_revoked: (_subject, count) => `revoked ${countOf(count, "invitation")}`,
  complaint_made: (subject) => `complained about a post by ${subject}`,
  complaint_closed: (subject) => `closed a complaint about ${subject}`,
  message_deleted: (subject) => `deleted a message by ${subject}`,
  comment_deleted: (subject) => `deleted a comment by ${subject}`,
  report_deleted: (subject) => `deleted a report by ${subject}`,
  alarm_deleted: (subject) => t("deleted an alarm notice by {subject}", { subject }),
  event_deleted: (subject) => `deleted an event by ${subject}`,
  recent_posts_deleted: (subject) => `deleted the recent posts of ${subject}`,
  posting_paused: (subject) => `paused posting for ${subject}`,
  posting_resumed: (subject) => `let ${subject} post again`,
  chat_closed: () => "let only coordinators write in the chat",
  chat_opened: () => "let everyone write in the chat",
  reach_reminded: () => "reminded members to set up their phones",
  drill_held: () => "held a drill",
  alert_closed: () => "closed an alert",
  alert_passed_on: () => "passed an alert on to everyone",
  alerts_held: (subject) => `made ${subject}'s alerts go to coordinators only`,
  alerts_freed: (subject) => `let ${subject}'s alerts go to everyone again`,
};

const unnamedActors: Partial<Record<AdminAction, string>> = {
  appointed: "The server's operator",
  complaint_made: "A member",
};

function sentence({ action, actorName, subjectName, count }: AdminLogEntry): string {
  const actor = unnamedActors[action] ?? actorName;
  return `${actor} ${deeds[action](subjectName, count ?? 1)}`;
}

export function AdminLogScreen({ route }: ScreenProps<"AdminLog">): ReactNode {
  return (
    <FixedScreen>
      <PagedList
        empty={{ title: "Nothing yet", hint: "What coordinators do in Admin is listed here." }}
        keyOf={({ id }: AdminLogEntry) => id}
        query={useAdminLog(route.params.groupId)}
        renderItem={(entry, previous) => (
          <>
            {!(previous && isSameDay(entry.createdAt, previous.createdAt)) && (
              <SectionHeader title={dayWords(entry.createdAt)} />
            )}
            <ListRow detail={format(entry.createdAt, "HH:mm")} title={sentence(entry)} />
          </>
        )}
      />
    </FixedScreen>
  );
}
