import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { distinctIds, instant, latitude, line, longitude, paragraph, targetGroupIds } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { withFallback } from "./tolerance";
import { alertChannel } from "./reach";
import { t } from "../i18n/translate";

/** In the order in which they are offered. */
export const alertKinds = ["crime", "scared", "injury", "fire"] as const;

export const alertKind = z.enum(alertKinds);
export type AlertKind = z.output<typeof alertKind>;

/** An alert of a kind that only a newer server knows still rings, and is shown as an emergency. */
export const shownAlertKind = withFallback(alertKind, "unknown");
export type ShownAlertKind = z.output<typeof shownAlertKind>;

const alertStatus = z.enum(["active", "resolved"]);

const chosenOutcome = z.enum(["safe", "help_arrived", "mistake"]);
/** `unconfirmed`: it ended by itself, and nobody said that the sender is safe. */
const alertOutcome = z.enum([...chosenOutcome.options, "unconfirmed"]);
export type AlertOutcome = z.output<typeof alertOutcome>;

/** What the sender has said about 112. The app never knows by itself. */
export const senderCall = z.enum(["called", "please_call"]);
export type SenderCall = z.output<typeof senderCall>;

export const helpAnswer = z.enum(["coming", "watching", "cannot_help"]);
export type HelpAnswer = z.output<typeof helpAnswer>;

export const responseStatus = z.enum(["delivered", "seen", ...helpAnswer.options, "called_112"]);
export type ResponseStatus = z.output<typeof responseStatus>;

/** One neighbour's response so far. */
export const alertResponse = z.object({
  delivered: z.boolean(),
  seen: z.boolean(),
  answer: withFallback(helpAnswer.nullable(), null),
  called112: z.boolean(),
  /** For a helper: the alert's revision at the latest change or ending that they must not miss. */
  news: z.object({ revision: z.number(), seen: z.boolean() }).optional(),
});
export type AlertResponse = z.output<typeof alertResponse>;

const door = z.object({ street: z.string(), stair: z.string(), floor: z.string(), flat: z.string() });
export type Door = z.output<typeof door>;

const responder = alertResponse.omit({ news: true }).extend({
  userId: ids.user,
  displayName: z.string(),
  /** Only in the results of a drill. */
  reachedBy: withFallback(alertChannel, null).nullable().optional(),
});
export type Responder = z.output<typeof responder>;

const changedPart = z.enum(["kind", "place"]);
export type ChangedPart = z.output<typeof changedPart>;

/** The same for everyone who may see it, so it holds group ids and never group names. */
export const alert = z.object({
  id: ids.alert,
  senderId: ids.user.nullable(),
  senderName: z.string(),
  groupIds: z.array(ids.group),
  kind: shownAlertKind,
  drill: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  locatedAt: instant.nullable(),
  /** The sender's saved home, in English; null when they have none or are away from it. */
  homeAddress: z.string().nullable(),
  /** The same address in parts, so that each reader gets it in their own language. Older alerts have none. */
  door: door.nullable().default(null),
  awayFromHome: z.boolean(),
  /** The sender has said whether they are at home. Until then, their position decides. */
  awayStated: z.boolean().default(false),
  /** Where the sender says that they are, in their own words. */
  place: z.string().default(""),
  cannotTalk: z.boolean(),
  senderCall: withFallback(senderCall.nullable(), null),
  note: z.string(),
  // What the app cannot read is never taken for an all-clear.
  status: withFallback(alertStatus, "active"),
  outcome: withFallback(alertOutcome.nullable(), "unconfirmed"),
  /** It has ended, but its sender has another alert that has not. Whatever the outcome, that is no all-clear. */
  anotherIsActive: z.boolean(),
  /** When Send was pressed. On a bad signal this is well before `createdAt`. */
  raisedAt: instant,
  createdAt: instant,
  /** When everyone was last told again. Responses start afresh from then. */
  reopenedAt: instant.nullable(),
  /** How often everyone was told again while it was active. */
  repeatCount: withFallback(z.number(), 0),
  reopenedAfterEnd: withFallback(z.boolean(), false),
  /** The latest change of its kind, or of where help should come. */
  lastChange: withFallback(z.object({ what: changedPart, at: instant }).nullable(), null),
  /** The groups in which only the coordinators have it so far. */
  heldGroupIds: z.array(ids.group).optional(),
  resolvedAt: instant.nullable(),
  /** Grows with every change: of two copies, keep the higher. */
  revision: z.number(),
  /** People, each counted once, never the sender. */
  reach: z.object({ members: z.number(), delivered: z.number(), seen: z.number(), coming: z.number() }),
  cannotHelpCount: withFallback(z.number(), 0),
  called112Count: z.number(),
  /** The first who called 112, are coming or are watching, in that order. */
  helpers: z.array(responder),
});
export type Alert = z.output<typeof alert>;

const closure = z.object({ groupId: ids.group, byName: z.string(), reason: z.string(), closedAt: instant });

/** An alert with what is particular to the person asking. */
export const alertView = alert.extend({
  myResponse: alertResponse,
  /** Coordinators' closures: all of them for the sender, those of their own groups for a neighbour. */
  closures: z.array(closure),
  /** Closed in every group through which it reached this neighbour. This is no all-clear. */
  closedForMe: z.boolean(),
  /** For coordinators only: the sender's place on their roster, while the alert is active and may be from there. */
  rosterPlace: z.string().optional(),
});
export type AlertView = z.output<typeof alertView>;

const addressedAlert = alertView.extend({
  /** Groups that were asked for but not alerted, being archived or no longer the sender's. */
  skippedGroupIds: z.array(ids.group),
});
export type AddressedAlert = z.output<typeof addressedAlert>;

// Ages rather than times, so that a wrong clock on the phone does not matter.
const ageSeconds = z.number().min(0).max(86_400);

const alertDetails = z
  .object({
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    accuracyM: z.number().min(0).max(40_000_000).nullable(),
    fixAgeSeconds: ageSeconds,
    note: paragraph(0, sizes.alertNote),
    place: line(0, sizes.addressLabel),
    /** Either value overrules the position. Leave it out unless the sender has said so. */
    awayFromHome: z.boolean(),
    cannotTalk: z.boolean(),
    senderCall: senderCall.nullable(),
  })
  .partial();

function hasWholePosition({ lat, lng }: z.output<typeof alertDetails>): boolean {
  return typeof lat === typeof lng || (typeof lat !== "number" && typeof lng !== "number");
}
const halfPosition = { path: ["lng"], error: () => t("Give both lat and lng, or neither.") };

const newAlert = alertDetails
  .extend({
    id: ids.alert.optional(),
    kind: alertKind,
    groupIds: distinctIds(ids.group, 0, sizes.groupsPerPerson, () => t("Choose at least one group.")),
    /** Alerts every group of the sender's, for a phone that could not load the list. */
    allGroups: z.boolean().optional(),
    raisedSecondsAgo: ageSeconds.optional(),
  })
  .refine(hasWholePosition, halfPosition)
  .refine(({ groupIds, allGroups }) => allGroups === true || groupIds.length > 0, {
    path: ["groupIds"],
    error: () => t("Choose at least one group."),
  });
export type NewAlert = z.output<typeof newAlert>;

export const alertChange = alertDetails
  .extend({ kind: alertKind.optional(), groupIds: targetGroupIds.optional() })
  .refine(hasWholePosition, halfPosition);
export type AlertChange = z.output<typeof alertChange>;

export const alertReply = z.object({
  id: ids.reply,
  alertId: ids.alert,
  authorId: ids.user.nullable(),
  authorName: z.string(),
  text: z.string(),
  createdAt: instant,
});
export type AlertReply = z.output<typeof alertReply>;

const newAlertReply = z.object({ id: ids.reply.optional(), text: paragraph(1, sizes.alertReply) });
export type NewAlertReply = z.output<typeof newAlertReply>;

export const newClosure = z.object({ groupId: ids.group, reason: line(1, sizes.alertNote) });
export type NewClosure = z.output<typeof newClosure>;

export const newDrill = z.object({ id: ids.alert.optional(), kind: alertKind });
export type NewDrill = z.output<typeof newDrill>;

const alertListQuery = pageQuery.extend({
  status: alertStatus.optional(),
  /** With `active`: also those that ended in the last day, if the caller was helping and has not seen how. */
  unseenEndings: z.stringbool().optional(),
});
export type AlertListQuery = z.output<typeof alertListQuery>;

const alertLinkAccess = z.object({ alertId: ids.alert, accessToken: z.string() });
export type AlertLinkAccess = z.output<typeof alertLinkAccess>;

export const alertApi = {
  openLink: endpoint({
    method: "POST",
    path: "/auth/alert-link",
    summary: "Turn the key in an alert's link into a token that reads and answers that alert only",
    open: true,
    body: z.object({ key: z.string().max(sizes.token) }),
    response: alertLinkAccess,
    errors: [401],
  }),
  send: endpoint({
    method: "POST",
    path: "/alerts",
    summary: "Alert your groups",
    urgent: true,
    status: 201,
    body: newAlert,
    response: addressedAlert,
    errors: [403, 409, 429],
  }),
  list: endpoint({
    method: "GET",
    path: "/alerts",
    summary: "List the alerts that you sent or were sent, newest first",
    query: alertListQuery,
    response: pageOf(alertView),
  }),
  read: endpoint({
    method: "GET",
    path: "/alerts/:id",
    summary: "Read an alert",
    byLink: true,
    response: alertView,
    errors: [403],
  }),
  change: endpoint({
    method: "PATCH",
    path: "/alerts/:id",
    summary: "Update your alert; groups can be added but not taken away",
    urgent: true,
    body: alertChange,
    response: addressedAlert,
    errors: [403, 409, 429],
  }),
  resolve: endpoint({
    method: "POST",
    path: "/alerts/:id/resolve",
    summary: "End your alert and give the all-clear",
    urgent: true,
    body: z.object({ outcome: chosenOutcome.default("safe") }),
    response: alertView,
    errors: [403],
  }),
  reopen: endpoint({
    method: "POST",
    path: "/alerts/:id/reopen",
    summary:
      "Tell everyone again: twice while the alert is active, 2 minutes apart, and once after it has ended",
    urgent: true,
    response: alertView,
    errors: [403, 409],
  }),
  withdraw: endpoint({
    method: "POST",
    path: "/alerts/:id/withdraw",
    summary: "Cancel an alert that may not have arrived: it ends as a mistake, or is refused when it comes",
    response: z.object({ hadArrived: z.boolean() }),
    errors: [403, 429],
  }),
  respond: endpoint({
    method: "POST",
    path: "/alerts/:id/responses",
    summary: "Confirm or answer an alert",
    byLink: true,
    body: z.object({ status: responseStatus }),
    response: alertResponse,
    errors: [403, 409],
  }),
  takeBack: endpoint({
    method: "DELETE",
    path: "/alerts/:id/responses",
    summary: "Take back one answer, or all of them",
    byLink: true,
    query: z.object({ status: responseStatus.exclude(["delivered", "seen"]).optional() }),
    response: alertResponse,
    errors: [403, 409],
  }),
  seeNews: endpoint({
    method: "POST",
    path: "/alerts/:id/seen",
    summary: "As a helper, confirm that you have seen the changes or the ending up to this revision",
    body: z.object({ revision: z.int32().min(1) }),
    response: alertResponse,
    errors: [403],
  }),
  responders: endpoint({
    method: "GET",
    path: "/alerts/:id/responses",
    summary: "Who got it and who answered: for the sender, and for a drill's coordinators",
    query: pageQuery,
    response: pageOf(responder),
    errors: [403],
  }),
  replies: endpoint({
    method: "GET",
    path: "/alerts/:id/replies",
    summary: "Read an alert's thread, newest first",
    byLink: true,
    query: pageQuery,
    response: pageOf(alertReply),
    errors: [403],
  }),
  reply: endpoint({
    method: "POST",
    path: "/alerts/:id/replies",
    summary: "Reply to an active alert",
    status: 201,
    body: newAlertReply,
    response: alertReply,
    errors: [403, 409, 429],
  }),
  close: endpoint({
    method: "POST",
    path: "/alerts/:id/closures",
    summary: "Close an alert for a group that you coordinate",
    body: newClosure,
    response: alertView,
    errors: [403, 409],
  }),
  passOn: endpoint({
    method: "POST",
    path: "/alerts/:id/pass-on",
    summary: "Pass an alert that went only to the coordinators on to their whole group",
    urgent: true,
    body: z.object({ groupId: ids.group }),
    response: alertView,
    errors: [403, 409],
  }),
  drills: endpoint({
    method: "GET",
    path: "/groups/:id/drills",
    summary: "List a group's drills, newest first",
    query: pageQuery,
    response: pageOf(alertView),
    errors: [403],
  }),
  holdDrill: endpoint({
    method: "POST",
    path: "/groups/:id/drills",
    summary: "Hold a drill",
    status: 201,
    body: newDrill,
    response: alertView,
    errors: [403, 409, 429],
  }),
};
