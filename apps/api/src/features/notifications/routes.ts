import { notificationApi } from "@watch/shared/contracts/notifications";
import { type Route, route } from "#platform/http/route";
import { listNotifications, markNotificationsRead } from "./list";
import { enableTopic, readTopic, revokeTopic } from "./ntfy/topics";
import { sendTestAlert } from "./test-alert";
import { listToggles, setToggles } from "./toggles";

export const notificationRoutes: Route[] = [
  route(notificationApi.list, ({ runtime, userId, query }) => listNotifications(runtime, userId, query)),
  route(notificationApi.markRead, ({ runtime, userId }) => markNotificationsRead(runtime, userId)),
  route(notificationApi.registerToken, ({ runtime, sessionId, body }) =>
    runtime.push.register({ ...body, sessionId }),
  ),
  route(notificationApi.unregisterToken, ({ runtime, sessionId, query }) =>
    runtime.push.unregister({ ...query, sessionId }),
  ),
  route(notificationApi.toggles, ({ runtime, userId, query }) => listToggles(runtime, userId, query)),
  route(notificationApi.setToggles, ({ runtime, userId, params, body }) =>
    setToggles(runtime, userId, params.id, body),
  ),
  route(notificationApi.ntfy, ({ runtime, userId }) => readTopic(runtime, userId)),
  route(notificationApi.enableNtfy, ({ runtime, userId, sessionId }) =>
    enableTopic(runtime, { userId, sessionId }),
  ),
  route(notificationApi.revokeNtfy, ({ runtime, userId }) => revokeTopic(runtime, userId)),
  route(notificationApi.testAlert, ({ runtime, userId, body }) =>
    sendTestAlert(runtime, userId, body.inSeconds),
  ),
];
