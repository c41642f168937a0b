import { z } from "zod";
import { endpoint } from "./endpoint";
import { instant, line } from "./fields";
import { ids } from "./ids";
import { addressLabel, groupRole, member, memberQuery } from "./groups";
import { pageOf, pageQuery } from "./page";
import { alertChannel, waysToWake } from "./reach";
import { sizes } from "../limits";
import { t } from "../i18n/translate";

/** How the group's latest alert or drill reached a member. `untested`: there has been none, or it was not for them. */
export const lastReach = z.enum([...alertChannel.options, "missed", "untested"]);
export type LastReach = z.output<typeof lastReach>;

const rosterEntry = member.extend({
  addressLabel: z.string().nullable(),
  sectionId: ids.section.nullable(),
  pausedUntil: instant.nullable(),
  alertsToCoordinators: z.boolean().optional(),
  /** They have no e-mail address, so a lost phone needs a new sheet. */
  withoutEmail: z.boolean().optional(),
  lastReach,
  waysToWake,
});
export type RosterEntry = z.output<typeof rosterEntry>;

const rosterOrder = z.enum(["name", "address", "newest"]);
export type RosterOrder = z.output<typeof rosterOrder>;

const rosterQuery = memberQuery.extend({
  order: rosterOrder.default("name"),
  sectionId: ids.section.or(z.literal("none")).optional(),
  /** `missed`: the last alert reached them by mail at most. */
  only: z.enum(["coordinators", "missed", "cannot_be_woken"]).optional(),
});
export type RosterQuery = z.output<typeof rosterQuery>;

export const coordinatorTitle = line(0, sizes.coordinatorTitle);

const memberChange = z
  .object({
    role: groupRole,
    /** For a coordinator, and ends with that role. Null or empty takes it away. */
    title: coordinatorTitle.nullable(),
    /** Pauses their posting until then. Null ends a pause. */
    pausedUntil: instant.nullable(),
    addressLabel: addressLabel.nullable(),
    sectionId: ids.section.nullable(),
    alertsToCoordinators: z.boolean(),
  })
  .partial();
export type MemberChange = z.output<typeof memberChange>;

const removalOptions = z.object({
  /** They may come back with the code. */
  movedOut: z.stringbool().default(false),
  regenerateCode: z.stringbool().default(false),
  /** Their recent messages, comments, reports and events leave the group with them. */
  deletePosts: z.stringbool().default(false),
});
export type RemovalOptions = z.output<typeof removalOptions>;

export const handOver = z.object({ userId: ids.user, leave: z.boolean().default(false) });
export type HandOver = z.output<typeof handOver>;

/** Someone who has asked to join, or has been removed, and since when. */
const nonMember = z.object({
  userId: ids.user,
  displayName: z.string(),
  addressLabel: z.string().nullable(),
  since: instant,
});
export type NonMember = z.output<typeof nonMember>;

const groupSummary = z.object({
  /** Personal invitations that can still be used. */
  invited: z.number(),
  joined: z.number(),
  waiting: z.number(),
  removed: z.number(),
  coordinators: z.number(),
  /** Members for whom a text, ntfy or Night watch would ring now. */
  canBeWoken: z.number(),
  /** Posts that members have complained about, and that wait for the caller. */
  complaints: z.number(),
  /** Present members who have said that they read the pinned notice. Its author counts. */
  pinReaders: z.number(),
  lastAlert: z.object({ sentAt: instant, drill: z.boolean() }).nullable(),
  firstSteps: z.object({
    hidden: z.boolean(),
    invite: z.boolean(),
    secondCoordinator: z.boolean(),
    welcome: z.boolean(),
    drill: z.boolean(),
  }),
});
export type GroupSummary = z.output<typeof groupSummary>;

const adminAction = z.enum([
  "created",
  "edited",
  "approval_on",
  "approval_off",
  "code_regenerated",
  "pinned",
  "unpinned",
  "notice_posted",
  "notice_changed",
  "notice_deleted",
  "notice_reminded",
  "event_changed",
  "archived",
  "unarchived",
  "exported",
  "approved",
  "declined",
  "promoted",
  "demoted",
  "stepped_down",
  "coordinator_left",
  "appointed",
  "relabelled",
  "title_changed",
  "sections_changed",
  "section_set",
  "list_applied",
  "removed",
  "moved_out",
  "allowed_back",
  "sheet_made",
  "account_replaced",
  "invited",
  "invitation_resent",
  "invitation_revoked",
  "complaint_made",
  "complaint_closed",
  "message_deleted",
  "comment_deleted",
  "report_deleted",
  "event_deleted",
  "alarm_deleted",
  "recent_posts_deleted",
  "posting_paused",
  "posting_resumed",
  "chat_closed",
  "chat_opened",
  "drill_held",
  "reach_reminded",
  "alert_closed",
  "alert_passed_on",
  "alerts_held",
  "alerts_freed",
]);
export type AdminAction = z.output<typeof adminAction>;

const adminLogEntry = z.object({
  id: z.string(),
  action: adminAction,
  actorName: z.string(),
  /** Whom it was done to. It has a meaning only for an action that is done to someone. */
  subjectName: z.string(),
  count: z.number().nullable(),
  createdAt: instant,
});
export type AdminLogEntry = z.output<typeof adminLogEntry>;

const timeZone = z.string().refine(
  (name) => {
    try {
      return Boolean(new Intl.DateTimeFormat("en", { timeZone: name }));
    } catch {
      return false;
    }
  },
  { error: () => t("Give a time zone such as Europe/Stockholm.") },
);

export const groupAdminApi = {
  summary: endpoint({
    method: "GET",
    path: "/groups/:id/summary",
    summary: "Count who is invited, joined and waiting",
    response: groupSummary,
    errors: [403],
  }),
  roster: endpoint({
    method: "GET",
    path: "/groups/:id/roster",
    summary: "List or search the members, with what coordinators may see",
    query: rosterQuery,
    response: pageOf(rosterEntry),
    errors: [403],
  }),
  exportMembers: endpoint({
    method: "GET",
    path: "/groups/:id/members.csv",
    summary: "Export the members' names and join dates",
    query: z.object({ timeZone: timeZone.default("UTC") }),
    download: "text/csv",
    errors: [403],
  }),
  exportRoster: endpoint({
    method: "GET",
    path: "/groups/:id/roster.csv",
    summary: "Export the members with their place, section and role",
    query: z.object({ timeZone: timeZone.default("UTC") }),
    download: "text/csv",
    errors: [403],
  }),
  changeMember: endpoint({
    method: "PATCH",
    path: "/groups/:id/members/:userId",
    summary: "Change a member's role or address label",
    body: memberChange,
    response: rosterEntry.omit({ lastReach: true, waysToWake: true }),
    errors: [403, 409],
  }),
  removeMember: endpoint({
    method: "DELETE",
    path: "/groups/:id/members/:userId",
    summary: "Remove a member or, with your own id, leave",
    query: removalOptions,
    errors: [403, 409],
  }),
  handOver: endpoint({
    method: "POST",
    path: "/groups/:id/hand-over",
    summary: "Make a member coordinator, and step down or leave",
    body: handOver,
    errors: [403, 409],
  }),
  requests: endpoint({
    method: "GET",
    path: "/groups/:id/requests",
    summary: "List who is waiting to join, oldest first",
    query: pageQuery,
    response: pageOf(nonMember),
    errors: [403],
  }),
  decideRequest: endpoint({
    method: "POST",
    path: "/groups/:id/requests/:userId",
    summary: "Approve or decline a request to join",
    body: z.object({ approve: z.boolean() }),
    errors: [403, 409],
  }),
  removed: endpoint({
    method: "GET",
    path: "/groups/:id/removed",
    summary: "List who is barred from the group, latest first",
    query: pageQuery,
    response: pageOf(nonMember),
    errors: [403],
  }),
  allowBack: endpoint({
    method: "DELETE",
    path: "/groups/:id/removed/:userId",
    summary: "Let a removed person join again",
    errors: [403],
  }),
  log: endpoint({
    method: "GET",
    path: "/groups/:id/log",
    summary: "List what coordinators have done, latest first",
    query: pageQuery,
    response: pageOf(adminLogEntry),
    errors: [403],
  }),
};
