import { feedApi } from "@watch/shared/contracts/feed";
import { type Route, route } from "#platform/http/route";
import { readFeed } from "./feed";
import { markFeedRead } from "./unread";

export const feedRoutes: Route[] = [
  route(feedApi.home, ({ runtime, userId, query }) => readFeed(runtime, userId, query)),
  route(feedApi.group, ({ runtime, userId, params, query }) => readFeed(runtime, userId, query, params.id)),
  route(feedApi.markRead, ({ runtime, userId, params, body }) =>
    markFeedRead(runtime, userId, params.id, body.upToId),
  ),
];
