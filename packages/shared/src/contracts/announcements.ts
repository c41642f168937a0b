import { z } from "zod";
import { t } from "../i18n/translate";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { instant, line, paragraph } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { audienceSectionIds, namedPerson } from "./sharing";
import { photoUrl } from "./uploads";

const namedUpload = z.object({ url: photoUrl, name: line(0, sizes.fileName).default("") });
export type NamedUpload = z.output<typeof namedUpload>;

const attachedFile = z.object({ url: z.string(), name: z.string(), format: z.enum(["jpg", "pdf"]) });
export type AttachedFile = z.output<typeof attachedFile>;

/** A notice on a group's noticeboard. */
export const announcement = z.object({
  id: ids.announcement,
  groupId: ids.group,
  /** Empty for one that was made through a group's `pinnedNotice`. */
  title: z.string(),
  text: z.string(),
  files: z.array(attachedFile),
  sectionIds: z.array(ids.section),
  pinned: z.boolean(),
  endsAt: instant.nullable(),
  /** Who last changed what it says. */
  authorName: z.string(),
  authorId: ids.user.nullish(),
  createdAt: instant,
  editedAt: instant.nullable(),
  /** Seeing it up to this position reads it. It rises when what it says is changed. */
  position: z.number(),
  read: z.boolean(),
});
export type Announcement = z.output<typeof announcement>;

const announcementFields = z.object({
  title: line(1, sizes.announcementTitle),
  text: paragraph(1, sizes.announcementText),
  files: z.array(namedUpload).max(sizes.filesPerAnnouncement, {
    error: () => t("A notice can have {count} files at most.", { count: sizes.filesPerAnnouncement }),
  }),
  sectionIds: audienceSectionIds,
  /** It takes the top from the one that was pinned, which stays on the board. */
  pinned: z.boolean(),
  endsAt: instant
    .refine((time) => time >= "2000" && time < "2200", { error: () => t("Check the year.") })
    .nullable(),
});

export const newAnnouncement = announcementFields
  .partial({ files: true, sectionIds: true, pinned: true, endsAt: true })
  .extend({ id: ids.announcement.optional() });
export type NewAnnouncement = z.output<typeof newAnnouncement>;

const announcementChange = announcementFields.partial();
export type AnnouncementChange = z.output<typeof announcementChange>;

/** `ended` lists those past their end date instead, which only coordinators see. */
const boardQuery = pageQuery.extend({ ended: z.stringbool().optional() });
export type BoardQuery = z.output<typeof boardQuery>;

const readership = z.object({ read: z.number(), audience: z.number(), remindedAt: instant.nullable() });
export type Readership = z.output<typeof readership>;

const nonReader = namedPerson.extend({ addressLabel: z.string().nullable() });
export type NonReader = z.output<typeof nonReader>;

export const announcementApi = {
  mine: endpoint({
    method: "GET",
    path: "/announcements",
    summary: "List the current announcements of all your open groups: pinned first, then newest",
    query: pageQuery,
    response: pageOf(announcement),
  }),
  list: endpoint({
    method: "GET",
    path: "/groups/:id/announcements",
    summary: "List a group's noticeboard: pinned first, then newest",
    query: boardQuery,
    response: pageOf(announcement),
    errors: [403],
  }),
  create: endpoint({
    method: "POST",
    path: "/groups/:id/announcements",
    summary: "Post an announcement, and notify its audience",
    status: 201,
    body: newAnnouncement,
    response: announcement,
    errors: [403, 409, 429],
  }),
  read: endpoint({
    method: "GET",
    path: "/announcements/:id",
    summary: "Fetch an announcement; `POST /seen` with its position marks it as read",
    response: announcement,
    errors: [403],
  }),
  change: endpoint({
    method: "PATCH",
    path: "/announcements/:id",
    summary: "Change an announcement; new words or files make it unread again",
    body: announcementChange,
    response: announcement,
    errors: [403, 429],
  }),
  delete: endpoint({
    method: "DELETE",
    path: "/announcements/:id",
    summary: "Take an announcement down, with its files",
    errors: [403],
  }),
  readership: endpoint({
    method: "GET",
    path: "/announcements/:id/readers",
    summary: "Count the audience, and those of it who have read the announcement",
    response: readership,
    errors: [403],
  }),
  nonReaders: endpoint({
    method: "GET",
    path: "/announcements/:id/readers/missing",
    summary: "List who has not read the announcement, by place",
    query: pageQuery,
    response: pageOf(nonReader),
    errors: [403],
  }),
  remind: endpoint({
    method: "POST",
    path: "/announcements/:id/remind",
    summary: "Notify those who have not read the announcement again",
    response: z.object({ reminded: z.number() }),
    errors: [403, 409, 429],
  }),
};
