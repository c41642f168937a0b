import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { distinctIds, instant, line, paragraph } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { audienceSectionIds, namedPerson, sharedWithIds } from "./sharing";
import { t } from "../i18n/translate";

export const eventType = z.enum(
  ["away", "cleaning_day", "workers_visiting", "meeting", "board_meeting", "other"],
  { error: () => t("Choose a type.") },
);
export type EventType = z.output<typeof eventType>;

/** An event as one viewer sees it. Only its owner learns who else may see it. */
const calendarEvent = z.object({
  id: ids.event,
  /** Null once its maker has left it to the group. */
  ownerId: ids.user.nullable(),
  ownerName: z.string(),
  /** The coordinator who changed it last, unless its owner did. */
  editorName: z.string().nullish(),
  title: z.string(),
  type: eventType,
  startsAt: instant,
  endsAt: instant,
  /** It then runs from one midnight to another. */
  allDay: z.boolean().optional(),
  note: z.string().nullable(),
  visibleGroupIds: z.array(ids.group),
  sectionIds: z.array(ids.section).optional(),
  visibleUserIds: z.array(ids.user),
  visiblePeople: z.array(namedPerson),
});
export type CalendarEvent = z.output<typeof calendarEvent>;

const eventTime = instant.refine((time) => time >= "2000" && time < "2200", {
  error: () => t("Check the year."),
});

const eventFields = z.object({
  title: line(1, sizes.eventTitle),
  type: eventType,
  startsAt: eventTime,
  endsAt: eventTime,
  allDay: z.boolean().optional(),
  note: paragraph(0, sizes.eventNote).nullable(),
  visibleGroupIds: distinctIds(ids.group, 0, sizes.groupsPerPerson, () => t("Give a list of groups.")),
  sectionIds: audienceSectionIds.optional(),
  visibleUserIds: sharedWithIds,
});

export const newEvent = eventFields
  .extend({
    id: ids.event.optional(),
    note: eventFields.shape.note.default(null),
    visibleGroupIds: eventFields.shape.visibleGroupIds.default([]),
    visibleUserIds: sharedWithIds.default([]),
  })
  .refine(({ startsAt, endsAt }) => !(Date.parse(endsAt) <= Date.parse(startsAt)), {
    path: ["endsAt"],
    error: () => t("The end must be after the start."),
  });
export type NewEvent = z.output<typeof newEvent>;

const eventChange = eventFields.partial();
export type EventChange = z.output<typeof eventChange>;

const eventQuery = pageQuery.extend({ from: eventTime.optional(), to: eventTime.optional() });
export type EventQuery = z.output<typeof eventQuery>;

export const calendarApi = {
  list: endpoint({
    method: "GET",
    path: "/events",
    summary: "List the events that you may see, earliest first, optionally those that overlap a period",
    query: eventQuery,
    response: pageOf(calendarEvent),
  }),
  create: endpoint({
    method: "POST",
    path: "/events",
    summary: "Create an event",
    status: 201,
    body: newEvent,
    response: calendarEvent,
    errors: [403, 409, 429],
  }),
  read: endpoint({ method: "GET", path: "/events/:id", summary: "Read an event", response: calendarEvent }),
  change: endpoint({
    method: "PATCH",
    path: "/events/:id",
    summary: "Change your event or, as a coordinator, your group's; only its owner chooses groups and people",
    body: eventChange,
    response: calendarEvent,
    errors: [403, 429],
  }),
  delete: endpoint({ method: "DELETE", path: "/events/:id", summary: "Delete your event", errors: [403] }),
};
