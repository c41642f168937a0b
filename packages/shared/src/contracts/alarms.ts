import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { changesSomething, instant, paragraph, targetGroupIds } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { t } from "../i18n/translate";

export const alarmStatus = z.enum(["triggered", "false_alarm", "real_incident"], {
  error: () => t("Choose a status."),
});
export type AlarmStatus = z.output<typeof alarmStatus>;

export const alarmNotice = z.object({
  id: ids.alarm,
  ownerId: ids.user,
  ownerName: z.string(),
  ownerAreaLabel: z.string().nullable(),
  groupIds: z.array(ids.group),
  status: alarmStatus,
  /** Still triggered after 24 hours. */
  unconfirmed: z.boolean(),
  note: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type AlarmNotice = z.output<typeof alarmNotice>;

export const newAlarmNotice = z.object({
  id: ids.alarm.optional(),
  groupIds: targetGroupIds,
  status: alarmStatus.default("triggered"),
  note: paragraph(0, sizes.alarmNote).nullish(),
});
export type NewAlarmNotice = z.output<typeof newAlarmNotice>;

const alarmChange = newAlarmNotice
  .pick({ groupIds: true, note: true })
  .extend({ status: alarmStatus })
  .partial()
  .refine(...changesSomething("status"));
export type AlarmChange = z.output<typeof alarmChange>;

export const alarmApi = {
  list: endpoint({
    method: "GET",
    path: "/alarm-notices",
    summary: "List the alarm notices in your groups, newest first",
    query: pageQuery,
    response: pageOf(alarmNotice),
  }),
  ongoing: endpoint({
    method: "GET",
    path: "/alarm-notices/ongoing",
    summary: "Your own latest notice of the last 24 hours that is still triggered",
    response: z.object({ notice: alarmNotice.nullable() }),
  }),
  create: endpoint({
    method: "POST",
    path: "/alarm-notices",
    summary: "Tell your groups that your alarm has gone off",
    status: 201,
    body: newAlarmNotice,
    response: alarmNotice,
    errors: [403, 409, 429],
  }),
  read: endpoint({
    method: "GET",
    path: "/alarm-notices/:id",
    summary: "Read an alarm notice",
    response: alarmNotice,
    errors: [403],
  }),
  change: endpoint({
    method: "PATCH",
    path: "/alarm-notices/:id",
    summary: "Say whether your alarm was false or real, or change its note or groups",
    body: alarmChange,
    response: alarmNotice,
    errors: [403, 409, 429],
  }),
  delete: endpoint({
    method: "DELETE",
    path: "/alarm-notices/:id",
    summary: "Delete your alarm notice, or take someone else's out of the groups that you coordinate",
    errors: [403],
  }),
};
