import { z } from "zod";
import { endpoint } from "./endpoint";
import { ids } from "./ids";

const coordinatorMark = z.object({ userId: ids.user, groupId: ids.group, title: z.string().nullable() });
export type CoordinatorMark = z.output<typeof coordinatorMark>;

const namesakeMark = z.object({
  userId: ids.user,
  /** 1 for whoever had the name first in the caller's groups. Null for someone who has left them. */
  number: z.number().nullable(),
});
export type NamesakeMark = z.output<typeof namesakeMark>;

const nameMarks = z.object({ coordinators: z.array(coordinatorMark), namesakes: z.array(namesakeMark) });
export type NameMarks = z.output<typeof nameMarks>;

export const nameMarkApi = {
  read: endpoint({
    method: "GET",
    path: "/name-marks",
    summary: "See who in your groups is a coordinator, and whose names look the same",
    response: nameMarks,
  }),
};
