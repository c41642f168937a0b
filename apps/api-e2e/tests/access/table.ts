import { randomUUID } from "node:crypto";
import { newEmail } from "@watch/test-utils/people";
import { newEvent, newReport, photoForm } from "./scene";

export const outsiders = ["stranger", "pending", "removed"];
const nobody = [];
const author = ["author"];
const coordinator = ["coordinator"];
const authorOrCoordinator = ["author", "coordinator"];
const members = ["member", "author", "coordinator"];
const alerted = ["member", "coordinator"];
const sharers = ["member", "author"];
const signedIn = [...outsiders, ...members];
export const everybody = ["signedOut", ...signedIn];

/**
 * A row: who may call the route in a live group, who may in an archived one, and the request as
 * [path, body]. `spoils` marks a call after which the scene is of no more use.
 */
const row = (live, archived, request, spoils = false) => ({ live, archived, request, spoils });
const always = (who, request, spoils) => row(who, who, request, spoils);
const whileLive = (who, request, spoils) => row(who, nobody, request, spoils);
const own = (path, body) => always(signedIn, () => [path, body]);
/** Reaches its handler for anyone, and is then turned down for a reason other than who is asking. */
const answers = (status, entry) => ({ ...entry, status });
const spoils = true;

/**
 * The blocked caller: a member or a coordinator whom `author` has blocked. They keep their place in each row,
 * unless its request names one of these things of the author's, which no answer to them may name either.
 */
export const blocked = {
  callers: ["member", "coordinator"],
  hiddenIds: (s) => [
    s.photo.url,
    ...[s.alert, s.report, s.comment, s.alarm, s.event, s.checklist, s.line].map(({ id }) => id),
  ],
};

export const accessTable = {
  "GET /health": always(everybody, () => ["/health"]),
  "GET /about": always(everybody, () => ["/about"]),
  "POST /auth/request": always(everybody, () => ["/auth/request", { email: newEmail() }]),
  "POST /auth/verify": answers(
    400,
    always(everybody, (s) => ["/auth/verify", { email: s.author.email, code: "123456" }]),
  ),
  "POST /auth/refresh": answers(
    401,
    always(everybody, () => ["/auth/refresh", { refreshToken: "guess" }]),
  ),
  "POST /auth/resume": answers(
    401,
    always(everybody, () => ["/auth/resume"]),
  ),
  "POST /auth/alert-link": answers(
    401,
    always(everybody, () => ["/auth/alert-link", { key: "guess" }]),
  ),
  "POST /auth/invitation/preview": always(everybody, (s) => [
    "/auth/invitation/preview",
    { code: s.invitation.code },
  ]),
  "POST /auth/invitation": answers(
    400,
    always(everybody, (s) => ["/auth/invitation", { code: s.invitation.code }]),
  ),
  "POST /auth/device": answers(
    400,
    always(everybody, () => ["/auth/device", { code: "ACDEFGHJKMNP" }]),
  ),
  "POST /me/device-code": own("/me/device-code"),
  "POST /auth/sign-out": always(everybody, () => ["/auth/sign-out", { refreshToken: "guess" }]),

  "GET /me": own("/me"),
  "PATCH /me": own("/me", { areaLabel: "North" }),
  "DELETE /me": { ...always(signedIn, () => ["/me"], spoils), statusFor: { coordinator: 409 } },
  "GET /me/deletion": own("/me/deletion"),
  "GET /me/export": own("/me/export"),
  // Their export repeats this address, and one at example.org would be taken for another person's.
  "PUT /me/email": always(signedIn, () => ["/me/email", { email: `${randomUUID()}@example.net` }]),
  "POST /me/email/verify": answers(400, own("/me/email/verify", { code: "123456" })),
  "GET /me/sessions": own("/me/sessions"),
  "DELETE /me/sessions/{id}": answers(404, own(`/me/sessions/${randomUUID()}`)),
  "GET /me/blocks": own("/me/blocks"),
  "PUT /me/blocks/{userId}": always(signedIn, (s) => [`/me/blocks/${s.bystander.id}`]),
  "DELETE /me/blocks/{userId}": always(signedIn, (s) => [`/me/blocks/${s.bystander.id}`]),
  "GET /me/notifications": own("/me/notifications"),
  "PUT /me/push-token": own("/me/push-token", { token: randomUUID() }),
  "DELETE /me/push-token": own(`/me/push-token?token=${randomUUID()}`),
  "GET /me/phone": own("/me/phone"),
  "PUT /me/phone": answers(409, own("/me/phone", { number: "+46701740605" })),
  "POST /me/phone/verify": answers(400, own("/me/phone/verify", { code: "123456" })),
  "DELETE /me/phone": own("/me/phone"),
  "GET /me/reach": own("/me/reach"),
  "GET /me/ntfy": own("/me/ntfy"),
  "PUT /me/ntfy": own("/me/ntfy"),
  "DELETE /me/ntfy": own("/me/ntfy"),
  "POST /me/test-alert": own("/me/test-alert"),
  "GET /notices": own("/notices"),
  "POST /notices/read": own("/notices/read"),
  "GET /me/news-mail": own("/me/news-mail"),
  "PUT /me/news-mail": always(signedIn, () => ["/me/news-mail", { frequency: "daily" }]),
  "GET /unread": own("/unread"),
  "POST /seen": always(signedIn, (s) => ["/seen", { marks: [{ subjectId: s.group.id }] }]),

  "GET /groups": own("/groups"),
  "POST /groups": always(signedIn, () => ["/groups", { name: "Another", type: "other" }], spoils),
  "GET /groups/preview": always(["stranger", "pending", ...members], (s) => [
    `/groups/preview?code=${s.group.inviteCode}`,
  ]),
  "POST /groups/join": row(
    ["stranger", "pending", ...members],
    members,
    (s) => ["/groups/join", { code: s.group.inviteCode, addressLabel: "Mill Road 2" }],
    spoils,
  ),
  "GET /join-requests": own("/join-requests"),
  "DELETE /join-requests/{groupId}": always(signedIn, (s) => [`/join-requests/${s.group.id}`], spoils),
  "GET /groups/{id}": always(members, (s) => [s.inGroup]),
  "PATCH /groups/{id}": whileLive(coordinator, (s) => [s.inGroup, { description: "New" }]),
  "DELETE /groups/{id}": answers(
    409,
    always(coordinator, (s) => [s.inGroup]),
  ),
  "POST /groups/{id}/code": whileLive(coordinator, (s) => [`${s.inGroup}/code`], spoils),
  "PUT /groups/{id}/pins/{pinId}/read": whileLive(members, (s) => [`${s.inGroup}/pins/${s.pin.id}/read`]),
  "PATCH /groups/{id}/notifications": whileLive(members, (s) => [
    `${s.inGroup}/notifications`,
    { notifyChat: true },
  ]),
  "GET /groups/{id}/members": always(members, (s) => [`${s.inGroup}/members`]),
  "GET /name-marks": own("/name-marks"),
  "GET /neighbours": own("/neighbours"),
  "GET /groups/{id}/members.csv": always(coordinator, (s) => [`${s.inGroup}/members.csv`]),
  "GET /groups/{id}/roster.csv": always(coordinator, (s) => [`${s.inGroup}/roster.csv`]),
  "POST /groups/{id}/roster/changes": whileLive(coordinator, (s) => [
    `${s.inGroup}/roster/changes`,
    { movers: [{ userId: s.bystander.id, to: { addressLabel: "Mill Road 3" } }] },
  ]),
  "GET /groups/{id}/summary": always(coordinator, (s) => [`${s.inGroup}/summary`]),
  "GET /groups/{id}/roster": always(coordinator, (s) => [`${s.inGroup}/roster`]),
  "GET /groups/{id}/log": always(coordinator, (s) => [`${s.inGroup}/log`]),
  "GET /groups/{id}/requests": always(coordinator, (s) => [`${s.inGroup}/requests`]),
  "GET /groups/{id}/removed": always(coordinator, (s) => [`${s.inGroup}/removed`]),
  "PATCH /groups/{id}/members/{userId}": always(
    coordinator,
    (s) => [`${s.inGroup}/members/${s.bystander.id}`, { role: "coordinator" }],
    spoils,
  ),
  "DELETE /groups/{id}/members/{userId}": whileLive(
    coordinator,
    (s) => [`${s.inGroup}/members/${s.bystander.id}`],
    spoils,
  ),
  "POST /groups/{id}/hand-over": always(
    coordinator,
    (s) => [`${s.inGroup}/hand-over`, { userId: s.bystander.id }],
    spoils,
  ),
  "POST /groups/{id}/requests/{userId}": whileLive(
    coordinator,
    (s) => [`${s.inGroup}/requests/${s.pending.id}`, { approve: true }],
    spoils,
  ),
  "DELETE /groups/{id}/removed/{userId}": whileLive(
    coordinator,
    (s) => [`${s.inGroup}/removed/${s.removed.id}`],
    spoils,
  ),

  "GET /announcements": own("/announcements"),
  "GET /groups/{id}/announcements": always(members, (s) => [`${s.inGroup}/announcements`]),
  "POST /groups/{id}/announcements": whileLive(coordinator, (s) => [
    `${s.inGroup}/announcements`,
    { title: "Water", text: "Off on Friday" },
  ]),
  "GET /announcements/{id}": always(members, (s) => [`/announcements/${s.pin.id}`]),
  "PATCH /announcements/{id}": whileLive(coordinator, (s) => [
    `/announcements/${s.pin.id}`,
    { title: "Gate" },
  ]),
  "DELETE /announcements/{id}": {
    ...whileLive(coordinator, (s) => [`/announcements/${s.pin.id}`], spoils),
    once: true,
  },
  "GET /announcements/{id}/readers": always(coordinator, (s) => [`/announcements/${s.pin.id}/readers`]),
  "GET /announcements/{id}/readers/missing": always(coordinator, (s) => [
    `/announcements/${s.pin.id}/readers/missing`,
  ]),
  "POST /announcements/{id}/remind": whileLive(
    coordinator,
    (s) => [`/announcements/${s.pin.id}/remind`],
    spoils,
  ),

  "GET /groups/{id}/sections": always(members, (s) => [`${s.inGroup}/sections`]),
  "POST /groups/{id}/sections": whileLive(coordinator, (s) => [`${s.inGroup}/sections`, { name: "B" }]),
  "POST /groups/{id}/sections/assign": whileLive(coordinator, (s) => [
    `${s.inGroup}/sections/assign`,
    { sectionId: null, userIds: [s.bystander.id] },
  ]),
  "PATCH /groups/{id}/sections/{sectionId}": whileLive(coordinator, (s) => [
    `${s.inGroup}/sections/${s.section.id}`,
    { name: "A" },
  ]),
  "DELETE /groups/{id}/sections/{sectionId}": whileLive(
    coordinator,
    (s) => [`${s.inGroup}/sections/${s.section.id}`],
    spoils,
  ),

  "GET /groups/{id}/invites": always(coordinator, (s) => [`${s.inGroup}/invites`]),
  "GET /groups/{id}/invites/counts": always(coordinator, (s) => [`${s.inGroup}/invites/counts`]),
  "POST /groups/{id}/invites/preview": whileLive(coordinator, (s) => [
    `${s.inGroup}/invites/preview`,
    Buffer.from(s.invitee),
    { "content-type": "application/octet-stream" },
  ]),
  "POST /groups/{id}/invites": whileLive(coordinator, (s) => [
    `${s.inGroup}/invites`,
    { people: [{ email: s.invitee }] },
  ]),
  "POST /groups/{id}/invites/resend": whileLive(coordinator, (s) => [
    `${s.inGroup}/invites/resend`,
    { status: "failed" },
  ]),
  "POST /groups/{id}/invites/{inviteId}/resend": whileLive(coordinator, (s) => [
    `${s.inGroup}/invites/${s.invitation.id}/resend`,
  ]),
  "PATCH /groups/{id}/invites/{inviteId}": whileLive(coordinator, (s) => [
    `${s.inGroup}/invites/${s.invitation.id}`,
    { email: s.invitee },
  ]),
  "POST /groups/{id}/members/{userId}/sheet": answers(
    409,
    whileLive(coordinator, (s) => [`${s.inGroup}/members/${s.author.id}/sheet`]),
  ),
  "DELETE /groups/{id}/invites/{inviteId}": whileLive(
    coordinator,
    (s) => [`${s.inGroup}/invites/${s.invitation.id}`],
    spoils,
  ),

  "POST /alerts": {
    ...whileLive(members, (s) => ["/alerts", { kind: "fire", groupIds: [s.group.id] }], spoils),
    statusFor: { author: 429 },
  },
  "GET /alerts": own("/alerts"),
  "GET /alerts/{id}": always(members, (s) => [`/alerts/${s.alert.id}`]),
  "PATCH /alerts/{id}": always(author, (s) => [`/alerts/${s.alert.id}`, { kind: "injury" }]),
  "POST /alerts/{id}/resolve": always(author, (s) => [`/alerts/${s.alert.id}/resolve`], spoils),
  "POST /alerts/{id}/reopen": always(author, (s) => [`/alerts/${s.alert.id}/reopen`]),
  "POST /alerts/{id}/withdraw": always(author, (s) => [`/alerts/${s.alert.id}/withdraw`], spoils),
  "POST /alerts/{id}/responses": always(alerted, (s) => [
    `/alerts/${s.alert.id}/responses`,
    { status: "coming" },
  ]),
  "DELETE /alerts/{id}/responses": always(alerted, (s) => [`/alerts/${s.alert.id}/responses`]),
  "GET /alerts/{id}/responses": always(author, (s) => [`/alerts/${s.alert.id}/responses`]),
  "GET /alerts/{id}/replies": always(members, (s) => [`/alerts/${s.alert.id}/replies`]),
  "POST /alerts/{id}/replies": always(members, (s) => [`/alerts/${s.alert.id}/replies`, { text: "Coming" }]),
  "POST /alerts/{id}/closures": always(coordinator, (s) => [
    `/alerts/${s.alert.id}/closures`,
    { groupId: s.group.id, reason: "Over" },
  ]),
  "POST /alerts/{id}/seen": always(members, (s) => [`/alerts/${s.alert.id}/seen`, { revision: 1 }]),
  "POST /alerts/{id}/pass-on": always(coordinator, (s) => [
    `/alerts/${s.alert.id}/pass-on`,
    { groupId: s.group.id },
  ]),
  "POST /groups/{id}/reach-reminders": whileLive(coordinator, (s) => [`${s.inGroup}/reach-reminders`]),
  "GET /groups/{id}/drills": always(coordinator, (s) => [`${s.inGroup}/drills`]),
  "POST /groups/{id}/drills": whileLive(coordinator, (s) => [`${s.inGroup}/drills`, { kind: "fire" }]),

  "GET /feed": own("/feed"),
  "GET /groups/{id}/feed": always(members, (s) => [`${s.inGroup}/feed`]),
  "POST /groups/{id}/feed/read": always(members, (s) => [`${s.inGroup}/feed/read`]),
  "POST /uploads": always(signedIn, () => ["/uploads", photoForm()]),
  "POST /uploads/documents": always(signedIn, () => ["/uploads/documents", new Blob(["%PDF-1.4"])]),
  "GET /uploads/{id}": always(members, (s) => [s.photo.url]),
  "GET /reports": own("/reports"),
  "POST /reports": whileLive(members, (s) => ["/reports", newReport([s.group.id])]),
  "GET /reports/{id}": always(members, (s) => [`/reports/${s.report.id}`]),
  "PATCH /reports/{id}": whileLive(authorOrCoordinator, (s) => [
    `/reports/${s.report.id}`,
    { status: "resolved" },
  ]),
  "DELETE /reports/{id}": {
    ...row(authorOrCoordinator, author, (s) => [`/reports/${s.report.id}`], spoils),
    once: true,
  },
  "GET /reports/{id}/comments": always(members, (s) => [`/reports/${s.report.id}/comments`]),
  "POST /reports/{id}/comments": whileLive(members, (s) => [
    `/reports/${s.report.id}/comments`,
    { text: "Seen" },
  ]),
  "DELETE /reports/{id}/comments/{commentId}": {
    ...whileLive(authorOrCoordinator, (s) => [`/reports/${s.report.id}/comments/${s.comment.id}`], spoils),
    once: true,
  },
  "GET /alarm-notices": own("/alarm-notices"),
  "GET /alarm-notices/ongoing": own("/alarm-notices/ongoing"),
  "POST /alarm-notices": whileLive(members, (s) => ["/alarm-notices", { groupIds: [s.group.id] }]),
  "GET /alarm-notices/{id}": always(members, (s) => [`/alarm-notices/${s.alarm.id}`]),
  "DELETE /alarm-notices/{id}": {
    ...row(authorOrCoordinator, author, (s) => [`/alarm-notices/${s.alarm.id}`], spoils),
    once: true,
  },
  "PATCH /alarm-notices/{id}": whileLive(author, (s) => [
    `/alarm-notices/${s.alarm.id}`,
    { status: "false_alarm" },
  ]),

  "GET /conversations": own("/conversations"),
  "POST /conversations": always(members, (s) => ["/conversations", { userIds: [s.bystander.id] }]),
  "GET /conversations/{id}": always(members, (s) => [`/conversations/${s.group.id}`]),
  "GET /conversations/{id}/messages": always(members, (s) => [`/conversations/${s.group.id}/messages`]),
  "POST /conversations/{id}/read": always(members, (s) => [
    `/conversations/${s.group.id}/read`,
    { position: 1 },
  ]),
  "DELETE /conversations/{id}/messages/{messageId}": whileLive(authorOrCoordinator, (s) => [
    `/conversations/${s.group.id}/messages/${s.line.id}`,
  ]),

  "POST /complaints": {
    ...whileLive(members, (s) => ["/complaints", { postType: "report", postId: s.report.id }]),
    archived: author,
    statusFor: { author: 422 },
  },
  "GET /groups/{id}/complaints": always(coordinator, (s) => [`${s.inGroup}/complaints`]),
  "POST /groups/{id}/complaints/{complaintId}": whileLive(
    coordinator,
    (s) => [`${s.inGroup}/complaints/${s.complaint.id}`, { deletePost: true }],
    spoils,
  ),

  "GET /events": own("/events"),
  "POST /events": whileLive(members, (s) => ["/events", newEvent([s.group.id])]),
  "GET /events/{id}": always(members, (s) => [`/events/${s.event.id}`]),
  "PATCH /events/{id}": whileLive(authorOrCoordinator, (s) => [`/events/${s.event.id}`, { note: "Changed" }]),
  // Nobody should have to leave an away event on show.
  "DELETE /events/{id}": {
    ...row(authorOrCoordinator, author, (s) => [`/events/${s.event.id}`], spoils),
    once: true,
  },
  "GET /checklists": own("/checklists"),
  "POST /checklists": always(members, (s) => [
    "/checklists",
    { title: "Mine", sharedUserIds: [s.bystander.id] },
  ]),
  "GET /checklists/{id}": always(sharers, (s) => [`/checklists/${s.checklist.id}`]),
  "PATCH /checklists/{id}": always(author, (s) => [
    `/checklists/${s.checklist.id}`,
    { title: s.checklist.title },
  ]),
  "DELETE /checklists/{id}": always(author, (s) => [`/checklists/${s.checklist.id}`], spoils),
  "POST /checklists/{id}/items": always(sharers, (s) => [
    `/checklists/${s.checklist.id}/items`,
    { text: "More" },
  ]),
  "PATCH /checklists/{id}/items/{itemId}": always(sharers, (s) => [
    `/checklists/${s.checklist.id}/items/${s.checklist.items[0].id}`,
    { done: true },
  ]),
  "DELETE /checklists/{id}/items/{itemId}": always(
    sharers,
    (s) => [`/checklists/${s.checklist.id}/items/${s.checklist.items[0].id}`],
    spoils,
  ),

  "GET /map/pins": own("/map/pins"),
  "GET /map/streets": own("/map/streets"),
  "GET /map/streets.pmtiles": answers(404, own("/map/streets.pmtiles?version=1&offset=0&length=1")),
};

export const socketTable = {
  "message:send": whileLive(members, (s) => ({ conversationId: s.group.id, text: "Hello" })),
};
