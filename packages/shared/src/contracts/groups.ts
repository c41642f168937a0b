import { z } from "zod";
import { readJoinCode } from "./join-code";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { instant, language, line, paragraph } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { namedPerson } from "./sharing";
import { withFallback } from "./tolerance";
import { t } from "../i18n/translate";

export const groupType = z.enum(["watch", "community", "homeowners", "renters", "other"], {
  error: () => t("Choose a type."),
});
export type GroupType = z.output<typeof groupType>;

export const groupRole = z.enum(["member", "coordinator"], {
  error: () => t("Choose member or coordinator."),
});
export type GroupRole = z.output<typeof groupRole>;

/** A member's house, area, flat or unit. Only they and the group's coordinators see it. */
export const addressLabel = line(0, sizes.addressLabel);

const groupOutline = z.object({
  id: ids.group,
  name: z.string(),
  description: z.string(),
  // A group must stay in the list, or its member could not alert it.
  type: withFallback(groupType, "other"),
  rules: z.string(),
  archived: z.boolean(),
  approvalRequired: z.boolean(),
  memberCount: z.number(),
});

/** A group as one of its members sees it. */
export const group = groupOutline.extend({
  emergencyInstructions: z.string(),
  /** Of its invitations and posters. */
  language: withFallback(language, "en").default("en"),
  /** False lets only coordinators write in the chat. */
  chatOpen: z.boolean(),
  /** The caller cannot post before this time, other than alerts. */
  pausedUntil: instant.nullable(),
  /** The text of the pinned announcement. */
  pinnedNotice: z.string().nullable(),
  pin: z
    .object({
      id: ids.announcement,
      title: z.string().optional(),
      authorId: ids.user.nullish(),
      authorName: z.string(),
      pinnedAt: instant,
      read: z.boolean(),
    })
    .nullable(),
  createdBy: ids.user.nullable(),
  createdAt: instant,
  role: withFallback(groupRole, "member"),
  /** The caller's own. */
  addressLabel: z.string().nullable(),
  /** The caller's alerts go to this group's coordinators first. */
  alertsToCoordinators: z.boolean().optional(),
  /** Other people's items that the caller has not yet seen. Each count stops at 100. */
  unread: z.object({ feed: z.number(), chat: z.number() }),
  /** For coordinators only. */
  inviteCode: z.string().optional(),
  /** For coordinators only: requests to join that are not yet approved or declined. */
  waitingCount: z.number().optional(),
});
export type Group = z.output<typeof group>;

/** What the holder of a code sees before they are in. It names no member. */
const groupPreview = groupOutline.extend({
  membership: z.enum(["none", "pending", "active"]),
  /** The caller has a personal invitation, which needs no approval. */
  personal: z.boolean(),
  /** The caller's place, if the group knows it already. */
  addressLabel: z.string().optional(),
});
export type GroupPreview = z.output<typeof groupPreview>;

const joinOutcome = z.discriminatedUnion("membership", [
  group.extend({ membership: z.literal("active") }),
  groupOutline.extend({ membership: z.literal("pending") }),
]);
export type JoinOutcome = z.output<typeof joinOutcome>;

export const groupDetails = z.object({
  name: line(sizes.groupNameMin, sizes.groupName),
  description: paragraph(0, sizes.groupDescription),
  type: groupType,
  rules: paragraph(0, sizes.groupRules),
  emergencyInstructions: paragraph(0, sizes.emergencyInstructions),
  approvalRequired: z.boolean(),
  language: language.optional(),
});
export type GroupDetails = z.output<typeof groupDetails>;

/** Without `rules`, a group gets the starter rules of its type. */
export const newGroup = groupDetails
  .partial({ description: true, rules: true, emergencyInstructions: true, approvalRequired: true })
  .extend({ id: ids.group.optional() });
export type NewGroup = z.output<typeof newGroup>;

const groupChange = groupDetails
  .extend({
    /** Null or empty takes the notice down. */
    pinnedNotice: paragraph(0, sizes.pinnedNotice).nullable(),
    archived: z.boolean(),
    chatOpen: z.boolean(),
    firstStepsHidden: z.boolean(),
  })
  .partial();
export type GroupChange = z.output<typeof groupChange>;

export const joinCode = z
  .string({ error: () => t("Enter the code.") })
  .max(sizes.joinLink, { error: () => t("That is too long to be a code or a link.") })
  .overwrite(readJoinCode)
  .min(1, { error: () => t("Enter the code.") });

export const joining = z.object({
  code: joinCode,
  addressLabel: addressLabel.optional(),
  /** For an account that has no name yet. */
  displayName: line(1, sizes.displayName).optional(),
});
export type Joining = z.output<typeof joining>;

/** A request to join, as the person who made it sees it. */
const myJoinRequest = z.object({
  groupId: ids.group,
  groupName: z.string(),
  groupType,
  addressLabel: z.string().nullable(),
  requestedAt: instant,
  declined: z.boolean(),
});
export type MyJoinRequest = z.output<typeof myJoinRequest>;

export const member = z.object({
  userId: ids.user,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  role: withFallback(groupRole, "member"),
  /** A coordinator's, such as "Secretary". */
  title: z.string().nullish(),
  joinedAt: instant,
});
export type Member = z.output<typeof member>;

export const neighbour = namedPerson.extend({
  /** The groups that the two have in common. */
  groupIds: z.array(ids.group),
});
export type Neighbour = z.output<typeof neighbour>;

export const memberQuery = pageQuery.extend({ search: line(0, sizes.memberSearch).default("") });
export type MemberQuery = z.output<typeof memberQuery>;

export const groupApi = {
  list: endpoint({
    method: "GET",
    path: "/groups",
    summary: "List your groups",
    query: pageQuery,
    response: pageOf(group),
  }),
  create: endpoint({
    method: "POST",
    path: "/groups",
    summary: "Create a group and become its coordinator",
    status: 201,
    body: newGroup,
    response: group,
    errors: [403, 409, 429],
  }),
  preview: endpoint({
    method: "GET",
    path: "/groups/preview",
    summary: "See which group a code or link leads to, without using it",
    query: z.object({ code: joinCode }),
    response: groupPreview,
    errors: [403, 404, 429],
  }),
  join: endpoint({
    method: "POST",
    path: "/groups/join",
    summary: "Join a group with a code or link, or ask to",
    body: joining,
    response: joinOutcome,
    errors: [403, 409, 429],
  }),
  myRequests: endpoint({
    method: "GET",
    path: "/join-requests",
    summary: "List your own requests to join",
    query: pageQuery,
    response: pageOf(myJoinRequest),
  }),
  withdrawRequest: endpoint({
    method: "DELETE",
    path: "/join-requests/:groupId",
    summary: "Withdraw your request to join, or clear one that was declined",
  }),
  read: endpoint({
    method: "GET",
    path: "/groups/:id",
    summary: "Read a group",
    response: group,
    errors: [403],
  }),
  change: endpoint({
    method: "PATCH",
    path: "/groups/:id",
    summary: "Edit a group, pin a notice, archive or unarchive",
    body: groupChange,
    response: group,
    errors: [403, 429],
  }),
  delete: endpoint({
    method: "DELETE",
    path: "/groups/:id",
    summary: "Delete a group in which you are alone",
    errors: [403, 409],
  }),
  regenerateCode: endpoint({
    method: "POST",
    path: "/groups/:id/code",
    summary: "Replace the group's code",
    response: z.object({ inviteCode: z.string() }),
    errors: [403],
  }),
  readPinnedNotice: endpoint({
    method: "PUT",
    path: "/groups/:id/pins/:pinId/read",
    summary: "Say that you have read the pinned notice",
    response: group,
    errors: [403],
  }),
  members: endpoint({
    method: "GET",
    path: "/groups/:id/members",
    summary: "List or search the members: coordinators first, then by name",
    query: memberQuery,
    response: pageOf(member),
    errors: [403],
  }),
  neighbours: endpoint({
    method: "GET",
    path: "/neighbours",
    summary: "List or search the other people in all your groups, by name",
    query: memberQuery,
    response: pageOf(neighbour),
  }),
};
