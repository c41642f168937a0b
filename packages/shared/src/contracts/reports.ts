import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { changesSomething, instant, latitude, line, longitude, paragraph, targetGroupIds } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { photoUrl } from "./uploads";
import { t } from "../i18n/translate";

export const reportCategory = z.enum(
  ["suspicious_activity", "theft", "burglary", "vandalism", "natural_disaster", "other"],
  { error: () => t("Choose a category.") },
);
export type ReportCategory = z.output<typeof reportCategory>;

export const reportStatus = z.enum(["open", "resolved"]);
export type ReportStatus = z.output<typeof reportStatus>;

export const report = z.object({
  id: ids.report,
  authorId: ids.user.nullable(),
  authorName: z.string(),
  authorPhotoUrl: z.string().nullable(),
  groupIds: z.array(ids.group),
  category: reportCategory,
  description: z.string(),
  occurredAt: instant,
  lat: z.number(),
  lng: z.number(),
  /** The place in words. */
  place: z.string().nullable(),
  photoUrls: z.array(z.string()),
  status: reportStatus,
  /** The comments that the caller may read. Only reads and lists have it. */
  commentCount: z.number().optional(),
  createdAt: instant,
  updatedAt: instant,
  /** When its author last corrected its words. */
  editedAt: instant.nullable(),
});
export type Report = z.output<typeof report>;

export const newReport = z.object({
  id: ids.report.optional(),
  groupIds: targetGroupIds,
  category: reportCategory,
  description: paragraph(sizes.reportDescriptionMin, sizes.reportDescription),
  occurredAt: instant,
  lat: latitude,
  lng: longitude,
  place: line(0, sizes.reportPlace).nullish(),
  photoUrls: z
    .array(photoUrl)
    .max(sizes.photosPerReport, {
      error: () => t("Add {max} photos at most.", { max: sizes.photosPerReport }),
    })
    .overwrite((urls) => [...new Set(urls)])
    .default([]),
});
export type NewReport = z.output<typeof newReport>;

export const reportWords = newReport.pick({ description: true, place: true });

const reportChange = reportWords
  .extend({ status: reportStatus })
  .partial()
  .refine(...changesSomething("status"));
export type ReportChange = z.output<typeof reportChange>;

const reportListQuery = pageQuery.extend({
  status: reportStatus.optional(),
  category: reportCategory.optional(),
});
export type ReportListQuery = z.output<typeof reportListQuery>;

const reportComment = z.object({
  id: ids.comment,
  reportId: ids.report,
  /** A later comment on the same report has a higher position. */
  position: z.number(),
  /** Those of the report's groups that can read it. So can the report's author. */
  groupIds: z.array(ids.group),
  authorId: ids.user.nullable(),
  authorName: z.string(),
  authorPhotoUrl: z.string().nullable(),
  text: z.string(),
  createdAt: instant,
});
export type ReportComment = z.output<typeof reportComment>;

const newComment = z.object({ id: ids.comment.optional(), text: paragraph(1, sizes.comment) });
export type NewComment = z.output<typeof newComment>;

export const reportApi = {
  list: endpoint({
    method: "GET",
    path: "/reports",
    summary: "List the reports in your groups, newest first",
    query: reportListQuery,
    response: pageOf(report),
  }),
  create: endpoint({
    method: "POST",
    path: "/reports",
    summary: "Post a report to your groups",
    status: 201,
    body: newReport,
    response: report,
    errors: [403, 409, 429],
  }),
  read: endpoint({
    method: "GET",
    path: "/reports/:id",
    summary: "Read a report",
    response: report,
    errors: [403],
  }),
  change: endpoint({
    method: "PATCH",
    path: "/reports/:id",
    summary: "Correct your report, or resolve or reopen one as its author or a coordinator",
    body: reportChange,
    response: report,
    errors: [403],
  }),
  delete: endpoint({
    method: "DELETE",
    path: "/reports/:id",
    summary: "Delete your report, or take someone else's out of the groups that you coordinate",
    errors: [403],
  }),
  comments: endpoint({
    method: "GET",
    path: "/reports/:id/comments",
    summary: "List a report's comments, oldest first",
    query: pageQuery,
    response: pageOf(reportComment),
    errors: [403],
  }),
  comment: endpoint({
    method: "POST",
    path: "/reports/:id/comments",
    summary: "Comment on a report",
    status: 201,
    body: newComment,
    response: reportComment,
    errors: [403, 409, 429],
  }),
  deleteComment: endpoint({
    method: "DELETE",
    path: "/reports/:id/comments/:commentId",
    summary: "Delete a comment, as its author or a coordinator",
    errors: [403],
  }),
};
