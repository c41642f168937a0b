import { reportApi } from "@watch/shared/contracts/reports";
import { type Route, route } from "#platform/http/route";
import { addComment, deleteComment, listComments } from "./comments";
import { changeReport, deleteReport, listReports, postReport, readReport } from "./reports";

export const reportRoutes: Route[] = [
  route(reportApi.list, ({ runtime, userId, query }) => listReports(runtime, userId, query)),
  route(reportApi.create, ({ runtime, userId, body }) => postReport(runtime, userId, body)),
  route(reportApi.read, ({ runtime, userId, params }) => readReport(runtime, userId, params.id)),
  route(reportApi.change, ({ runtime, userId, params, body }) =>
    changeReport(runtime, userId, params.id, body),
  ),
  route(reportApi.delete, ({ runtime, userId, params }) => deleteReport(runtime, userId, params.id)),
  route(reportApi.comments, ({ runtime, userId, params, query }) =>
    listComments(runtime, userId, params.id, query),
  ),
  route(reportApi.comment, ({ runtime, userId, params, body }) =>
    addComment(runtime, userId, params.id, body),
  ),
  route(reportApi.deleteComment, ({ runtime, userId, params }) =>
    deleteComment(runtime, userId, params.id, params.commentId),
  ),
];
