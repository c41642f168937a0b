import { notificationApi } from "@watch/shared/contracts/notifications";
import { phoneApi } from "@watch/shared/contracts/phone";
import { reachApi } from "@watch/shared/contracts/reach";
import { type Route, route } from "#platform/http/route";
import { listNotifications, markNotificationsRead } from "./channels/in-app/list";
import { localPushGateway } from "./channels/in-app/local-gateway";
import { chooseFrequency } from "./channels/news/channel";
import { readFrequency } from "./channels/news/subscription";
import { enableTopic, readTopic, revokeTopic } from "./channels/ntfy/topics";
import { readPhone, removePhone, setPhone, verifyPhone } from "./channels/sms/phone-numbers";
import { sendTestAlert } from "./test-alert";
import { readMyReach } from "./within-reach";

export const notificationRoutes: Route[] = [
  route(notificationApi.list, ({ runtime, userId, query }) => listNotifications(runtime, userId, query)),
  route(notificationApi.markRead, ({ runtime, userId }) => markNotificationsRead(runtime, userId)),
  route(notificationApi.registerToken, ({ runtime, sessionId, body }) =>
    localPushGateway(runtime).register({ ...body, sessionId }),
  ),
  route(notificationApi.unregisterToken, ({ runtime, sessionId, query }) =>
    localPushGateway(runtime).unregister({ ...query, sessionId }),
  ),
  route(notificationApi.newsMail, async ({ runtime, userId }) => ({
    frequency: await readFrequency(runtime.db, userId),
  })),
  route(notificationApi.chooseNewsMail, ({ runtime, userId, body }) =>
    chooseFrequency(runtime, userId, body.frequency),
  ),
  route(notificationApi.ntfy, ({ runtime, userId }) => readTopic(runtime, userId)),
  route(notificationApi.enableNtfy, ({ runtime, userId, sessionId }) =>
    enableTopic(runtime, { userId, sessionId }),
  ),
  route(notificationApi.revokeNtfy, ({ runtime, userId }) => revokeTopic(runtime, userId)),
  route(reachApi.mine, ({ runtime, userId }) => readMyReach(runtime, userId)),
  route(phoneApi.read, ({ runtime, userId }) => readPhone(runtime, userId)),
  route(phoneApi.set, ({ runtime, userId, body }) => setPhone(runtime, userId, body.number)),
  route(phoneApi.verify, ({ runtime, userId, body }) => verifyPhone(runtime, userId, body.code)),
  route(phoneApi.remove, ({ runtime, userId }) => removePhone(runtime, userId)),
  route(notificationApi.testAlert, ({ runtime, userId, body }) =>
    sendTestAlert(runtime, userId, body.inSeconds),
  ),
];
