import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { emailAddress, instant, line } from "./fields";
import { joinCode, joining } from "./groups";
import { signedIn } from "./sessions";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { columnRole, listChanges, residentList } from "./resident-lists";
import { t } from "../i18n/translate";

/**
 * `sent`: the mail server took it. `unsent`: there was none, or the group was archived. `paper`: no e-mail address.
 * `held`: its mail waits until the operator approves the group. `barred`: not mailed, since the address is a removed member's.
 */
export const invitationStatus = z.enum([
  "queued",
  "held",
  "barred",
  "sent",
  "unsent",
  "failed",
  "paper",
  "accepted",
  "expired",
  "revoked",
]);
export type InvitationStatus = z.output<typeof invitationStatus>;

/** An accepted invitation is blank, so that nothing in it points to the member who used it. */
export const invitation = z.object({
  id: ids.invitation,
  groupId: ids.group,
  status: invitationStatus,
  /** Only for the coordinator who entered it. */
  email: z.string().nullable(),
  byMail: z.boolean(),
  /** Tells invitations apart for a coordinator who may not see their e-mail addresses. */
  number: z.number(),
  /** Who sent it last. */
  senderName: z.string().nullable(),
  note: z.string().nullable(),
  name: z.string().nullable(),
  address: z.string().nullable(),
  /** Only while it can be used. */
  code: z.string().nullable(),
  expiresAt: instant,
});
export type Invitation = z.output<typeof invitation>;

/** Without an e-mail address, the invitation is for printing. */
export const invitee = z
  .object({
    email: emailAddress.nullish(),
    /** The list has a slip in this address, so the next import knows the person by name and place. */
    corrected: z.boolean().optional(),
    name: line(0, sizes.inviteeName).nullish(),
    address: line(0, sizes.addressLabel).nullish(),
    section: line(0, sizes.sectionName)
      .nullish()
      .describe("A section's name. A new one is added to the group."),
  })
  .refine(({ email, name, address }) => email || name || address, {
    error: () => t("Give an e-mail address, a name or an address."),
    path: ["email"],
  });
export type Invitee = z.output<typeof invitee>;

const newInvitations = z.object({
  /** A sentence of the coordinator's own. */
  note: line(0, sizes.invitationNote).optional(),
  id: ids.invitationRound.optional(),
  people: z
    .array(invitee)
    .min(1, { error: () => t("Add at least one person.") })
    .max(sizes.residentListPeople, { error: () => t("Invite at most 2,000 people at a time.") }),
});
export type NewInvitations = z.output<typeof newInvitations>;

export const invitationRound = z.object({
  id: ids.invitationRound,
  queued: z.number(),
  held: z.number(),
  barred: z.number(),
  paper: z.number(),
  /** Repeats, and people whom the group had invited before. */
  skipped: z.number(),
});
export type InvitationRound = z.output<typeof invitationRound>;

const invitationCounts = z.record(invitationStatus, z.number());
export type InvitationCounts = z.output<typeof invitationCounts>;

/** `residents`: people with a name or a place who have not joined, whom the roster shows as on paper. */
const invitationFilter = z.enum([...invitationStatus.options, "unaccepted", "residents"]);
export type InvitationFilter = z.output<typeof invitationFilter>;

const invitationQuery = pageQuery.extend({
  status: invitationFilter.optional(),
  sectionId: ids.section.or(z.literal("none")).optional(),
  search: line(0, sizes.emailAddress).optional(),
});
export type InvitationQuery = z.output<typeof invitationQuery>;

export const stalledStatus = invitationStatus.extract(["failed", "unsent", "expired"]);
export type StalledStatus = z.output<typeof stalledStatus>;

const invitationLink = z.object({ code: joinCode, key: z.string().max(sizes.token).optional() });
export type InvitationLink = z.output<typeof invitationLink>;

/** What the holder of a code sees before they sign in. */
export const welcome = z.object({
  groupId: ids.group,
  groupName: z.string(),
  /** Null for the group's own code. */
  personal: z
    .object({
      name: z.string().nullable(),
      address: z.string().nullable(),
      /** Only with the key from the mailed link. */
      email: z.string().nullable(),
      rules: z.string(),
    })
    .nullable(),
});
export type Welcome = z.output<typeof welcome>;

const paperEntry = joining.pick({ code: true, displayName: true }).extend({
  /** A random secret. With the same one, the call can be repeated for a while after a lost response. */
  attempt: z.string().min(20).max(sizes.token).optional(),
});
export type PaperEntry = z.output<typeof paperEntry>;

export const invitationApi = {
  welcome: endpoint({
    method: "POST",
    path: "/auth/invitation/preview",
    summary: "See what an invitation is for, without using it",
    open: true,
    body: invitationLink,
    response: welcome,
    errors: [404, 429],
  }),
  signIn: endpoint({
    method: "POST",
    path: "/auth/invitation",
    summary: "Sign in to a new account, and join, with a paper invitation's code",
    open: true,
    body: paperEntry,
    response: signedIn,
    errors: [403, 404, 409],
  }),
  newSheet: endpoint({
    method: "POST",
    path: "/groups/:id/members/:userId/sheet",
    summary: "Make a paper invitation that replaces the account of a member who has no e-mail address",
    response: invitation,
    errors: [403, 409, 429],
  }),
  correct: endpoint({
    method: "PATCH",
    path: "/groups/:id/invites/:inviteId",
    summary: "Send an invitation to another e-mail address or, with null, put it on paper",
    body: z.object({ email: emailAddress.nullable() }),
    response: invitation,
    errors: [403, 409, 429],
  }),
  preview: endpoint({
    method: "POST",
    path: "/groups/:id/invites/preview",
    summary: "Read a pasted list, a spreadsheet or contacts, and compare it with the group. Nothing is sent",
    upload: { mediaType: "application/octet-stream", maxBytes: sizes.residentListBytes },
    query: z.object({
      columns: z
        .string()
        .transform((roles) => roles.split(","))
        .pipe(z.array(columnRole))
        .optional()
        .describe(`What each column holds, separated by commas: ${columnRole.options.join(", ")}.`),
      sheet: z.string().optional(),
      sectionColumn: z.coerce
        .number<number>()
        .int()
        .min(0)
        .max(sizes.residentListColumns)
        .optional()
        .describe("The column, counted from 0, that names sections. It is remembered, as `columns` is."),
    }),
    response: residentList,
    errors: [403, 429],
  }),
  applyList: endpoint({
    method: "POST",
    path: "/groups/:id/roster/changes",
    summary: "Move out or update the people whom a new list shows to have left or moved",
    body: listChanges,
    errors: [403, 409],
  }),
  create: endpoint({
    method: "POST",
    path: "/groups/:id/invites",
    summary: "Invite people by e-mail or on paper",
    status: 201,
    body: newInvitations,
    response: invitationRound,
    errors: [403, 409, 429],
  }),
  list: endpoint({
    method: "GET",
    path: "/groups/:id/invites",
    summary: "List a group's personal invitations",
    query: invitationQuery,
    response: pageOf(invitation),
    errors: [403],
  }),
  counts: endpoint({
    method: "GET",
    path: "/groups/:id/invites/counts",
    summary: "Count a group's invitations by status",
    response: invitationCounts,
    errors: [403],
  }),
  resend: endpoint({
    method: "POST",
    path: "/groups/:id/invites/:inviteId/resend",
    summary: "Renew an invitation for 14 days, and mail it again",
    response: invitation,
    errors: [403, 409, 429],
  }),
  resendAll: endpoint({
    method: "POST",
    path: "/groups/:id/invites/resend",
    summary: "Renew every invitation that has this status",
    body: z.object({ status: stalledStatus }),
    response: z.object({ renewed: z.number() }),
    errors: [403, 429],
  }),
  revoke: endpoint({
    method: "DELETE",
    path: "/groups/:id/invites/:inviteId",
    summary: "Revoke an invitation",
    errors: [403, 409],
  }),
};
