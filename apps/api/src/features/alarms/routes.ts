import { alarmApi } from "@watch/shared/contracts/alarms";
import { type Route, route } from "#platform/http/route";
import { changeAlarmNotice } from "./change";
import { deleteAlarmNotice } from "./deletion";
import { findOngoingNotice, listAlarmNotices, postAlarmNotice, readAlarmNotice } from "./alarm-notices";

export const alarmRoutes: Route[] = [
  route(alarmApi.list, ({ runtime, userId, query }) => listAlarmNotices(runtime, userId, query)),
  route(alarmApi.ongoing, async ({ runtime, userId }) => ({
    notice: await findOngoingNotice(runtime, userId),
  })),
  route(alarmApi.create, ({ runtime, userId, body }) => postAlarmNotice(runtime, userId, body)),
  route(alarmApi.read, ({ runtime, userId, params }) => readAlarmNotice(runtime, userId, params.id)),
  route(alarmApi.change, ({ runtime, userId, params, body }) =>
    changeAlarmNotice(runtime, userId, params.id, body),
  ),
  route(alarmApi.delete, ({ runtime, userId, params }) => deleteAlarmNotice(runtime, userId, params.id)),
];
