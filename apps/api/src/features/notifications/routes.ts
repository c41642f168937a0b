import { noticeApi } from "@watch/shared/contracts/notifications";
import { type Route, route } from "#platform/http/route";
import { listNotices, markNoticesRead } from "./list";
import { enableTopic, readTopic, revokeTopic } from "./ntfy/topics";
import { sendTestAlert } from "./test-alert";
import { listToggles, setToggles } from "./toggles";

export const noticeRoutes: Route[] = [
  route(noticeApi.list, ({ runtime, userId, query }) => listNotices(runtime, userId, query)),
  route(noticeApi.markRead, ({ runtime, userId }) => markNoticesRead(runtime, userId)),
  route(noticeApi.registerToken, ({ runtime, sessionId, body }) =>
    runtime.push.register({ ...body, sessionId }),
  ),
  route(noticeApi.unregisterToken, ({ runtime, sessionId, query }) =>
    runtime.push.unregister({ ...query, sessionId }),
  ),
  route(noticeApi.toggles, ({ runtime, userId, query }) => listToggles(runtime, userId, query)),
  route(noticeApi.setToggles, ({ runtime, userId, params, body }) =>
    setToggles(runtime, userId, params.id, body),
  ),
  route(noticeApi.ntfy, ({ runtime, userId }) => readTopic(runtime, userId)),
  route(noticeApi.enableNtfy, ({ runtime, userId, sessionId }) =>
    enableTopic(runtime, { userId, sessionId }),
  ),
  route(noticeApi.revokeNtfy, ({ runtime, userId }) => revokeTopic(runtime, userId)),
  route(noticeApi.testAlert, ({ runtime, userId, body }) => sendTestAlert(runtime, userId, body.inSeconds)),
];
