import { z } from "zod";
import { readJoinCode } from "../rules/join-code";
import { sizes } from "../rules/limits";
import { endpoint } from "./endpoint";
import { id, instant, line, paragraph } from "./fields";
import { pageOf, pageQuery } from "./page";

export const groupType = z.enum(["watch", "community", "homeowners", "renters", "other"], "Choose a type.");
export type GroupType = z.output<typeof groupType>;

export const groupRole = z.enum(["member", "coordinator"]);
export type GroupRole = z.output<typeof groupRole>;

/** A group as one of its members sees it. */
export const group = z.object({
  id,
  name: z.string(),
  description: z.string(),
  type: groupType,
  rules: z.string(),
  emergencyInstructions: z.string(),
  archived: z.boolean(),
  pinnedNotice: z.string().nullable(),
  memberCount: z.number(),
  createdAt: instant,
  role: groupRole,
  /** For coordinators only. */
  inviteCode: z.string().optional(),
});
export type Group = z.output<typeof group>;

export const newGroup = z.object({
  id: id.optional(),
  name: line(sizes.groupNameMin, sizes.groupName),
  description: paragraph(0, sizes.groupDescription).default(""),
  type: groupType,
});
export type NewGroup = z.output<typeof newGroup>;

export const joinCode = z
  .string("Enter the code.")
  .max(2000)
  .overwrite(readJoinCode)
  .min(1, "Enter the code.");

export const groupApi = {
  list: endpoint({
    method: "GET",
    path: "/groups",
    summary: "List your groups",
    query: pageQuery,
    answer: pageOf(group),
  }),
  create: endpoint({
    method: "POST",
    path: "/groups",
    summary: "Create a group and become its coordinator",
    status: 201,
    body: newGroup,
    answer: group,
  }),
  join: endpoint({
    method: "POST",
    path: "/groups/join",
    summary: "Join a group with a code or link",
    body: z.object({ code: joinCode }),
    answer: group.extend({ membership: z.literal("active") }),
  }),
  read: endpoint({ method: "GET", path: "/groups/:id", summary: "Read a group", answer: group }),
};
