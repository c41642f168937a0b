import { z } from "zod";
import { endpoint } from "./endpoint";
import { instant } from "./fields";
import { anyId, ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { t } from "../i18n/translate";

/** What a member can complain about. */
export const postType = z.enum(["message", "comment", "report", "alarm", "event", "alert"], {
  error: () => t("Choose message, comment, report, alarm, event or alert."),
});
export type PostType = z.output<typeof postType>;

/** A coordinator closes an alert, and never deletes one. */
export type DeletablePostType = Exclude<PostType, "alert">;

const newComplaint = z.object({ postType, postId: anyId });
export type NewComplaint = z.output<typeof newComplaint>;

/** All complaints about one post. It never says who made them. */
export const complaint = z.object({
  id: ids.complaint,
  postType,
  authorId: ids.user.nullable(),
  authorName: z.string(),
  /** As it read at the first complaint. Empty for an alert. Null if its author has blocked the caller. */
  text: z.string().nullable(),
  /** It was sent to chosen people and not to the group, so a coordinator cannot delete it. */
  isPrivate: z.boolean(),
  count: z.number(),
  createdAt: instant,
});
export type Complaint = z.output<typeof complaint>;

export const settlement = z.object({ deletePost: z.boolean() });
export type Settlement = z.output<typeof settlement>;

export const complaintApi = {
  create: endpoint({
    method: "POST",
    path: "/complaints",
    summary: "Report a message, comment, report, event or alert to the coordinators",
    body: newComplaint,
    errors: [403, 404, 409, 429],
  }),
  list: endpoint({
    method: "GET",
    path: "/groups/:id/complaints",
    summary: "List the complaints that wait for a coordinator, oldest first",
    query: pageQuery,
    response: pageOf(complaint),
    errors: [403],
  }),
  settle: endpoint({
    method: "POST",
    path: "/groups/:id/complaints/:complaintId",
    summary: "Close a complaint, and keep the post or delete it from the group",
    body: settlement,
    errors: [403],
  }),
};
