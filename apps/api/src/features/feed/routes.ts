import { feedApi } from "@watch/shared/contracts/feed";
import { type Route, route } from "#platform/http/route";
import { type FeedPorts, markFeedRead, readFeed } from "./feed";

export function feedRoutes(ports: FeedPorts): Route[] {
  return [
    route(feedApi.home, ({ runtime, userId, query }) => readFeed(runtime, ports, userId, query)),
    route(feedApi.group, ({ runtime, userId, params, query }) =>
      readFeed(runtime, ports, userId, query, params.id),
    ),
    route(feedApi.markRead, ({ runtime, userId, params, body }) =>
      markFeedRead(runtime, userId, params.id, body.upToId),
    ),
  ];
}
