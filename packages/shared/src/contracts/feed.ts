import { z } from "zod";
import { alarmNotice } from "./alarms";
import { alertView } from "./alerts";
import { endpoint } from "./endpoint";
import { anyId, type GroupId } from "./ids";
import { pageOf, pageQuery } from "./page";
import { type ApiPath, pathOf } from "./paths";
import { report } from "./reports";

const feedItem = z.discriminatedUnion("type", [
  report.extend({ type: z.literal("report") }),
  alertView.extend({ type: z.literal("alert") }),
  alarmNotice.extend({ type: z.literal("alarm") }),
]);
export type FeedItem = z.output<typeof feedItem>;

export const feedApi = {
  home: endpoint({
    method: "GET",
    path: "/feed",
    summary: "List the reports, alerts and alarm notices of all your groups, newest first",
    query: pageQuery,
    response: pageOf(feedItem),
  }),
  group: endpoint({
    method: "GET",
    path: "/groups/:id/feed",
    summary: "List a group's reports, alerts and alarm notices, newest first",
    query: pageQuery,
    response: pageOf(feedItem),
    errors: [403],
  }),
  markRead: endpoint({
    method: "POST",
    path: "/groups/:id/feed/read",
    summary: "Mark a group's feed as read, up to one item or altogether",
    body: z.object({ upToId: anyId.optional() }),
    errors: [403],
  }),
};

/** The feeds that show these groups' items. */
export function feedPaths(groupIds: GroupId[]): ApiPath[] {
  return [pathOf(feedApi.home), ...groupIds.map((id) => pathOf(feedApi.group, { id }))];
}
