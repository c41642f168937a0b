import { complaintApi } from "@watch/shared/contracts/complaints";
import { type Route, route } from "#platform/http/route";
import { complain } from "./complaining";
import { listComplaints, settleComplaint } from "./settling";

export const complaintRoutes: Route[] = [
  route(complaintApi.create, ({ runtime, userId, body }) => complain(runtime, userId, body)),
  route(complaintApi.list, ({ runtime, userId, params, query }) =>
    listComplaints(runtime, userId, params.id, query),
  ),
  route(complaintApi.settle, ({ runtime, userId, params, body }) =>
    settleComplaint(runtime, userId, params.id, params.complaintId, body),
  ),
];
