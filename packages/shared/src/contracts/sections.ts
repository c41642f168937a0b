import { z } from "zod";
import { t } from "../i18n/translate";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { distinctIds, line } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";

/** A part of a group, such as a stairwell or a street. */
export const section = z.object({ id: ids.section, name: z.string() });
export type Section = z.output<typeof section>;

export const sectionName = line(1, sizes.sectionName);
const sectionNaming = z.object({ name: sectionName });

const sectionAssignment = z.object({
  sectionId: ids.section.nullable(),
  userIds: distinctIds(ids.user, 1, sizes.membersPerGroup, () => t("Choose at least one member.")),
});
export type SectionAssignment = z.output<typeof sectionAssignment>;

export const sectionApi = {
  list: endpoint({
    method: "GET",
    path: "/groups/:id/sections",
    summary: "List a group's sections, in natural order",
    // Unless fewer are asked for, one page holds them all.
    query: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(sizes.sectionsPerGroup) }),
    response: pageOf(section),
    errors: [403],
  }),
  create: endpoint({
    method: "POST",
    path: "/groups/:id/sections",
    summary: "Add a section, or get the one that has this name already",
    status: 201,
    body: sectionNaming,
    response: section,
    errors: [403, 409],
  }),
  assign: endpoint({
    method: "POST",
    path: "/groups/:id/sections/assign",
    summary: "Put many members in one section, or in none",
    body: sectionAssignment,
    response: z.object({ changed: z.number() }),
    errors: [403],
  }),
  rename: endpoint({
    method: "PATCH",
    path: "/groups/:id/sections/:sectionId",
    summary: "Rename a section",
    body: sectionNaming,
    response: section,
    errors: [403],
  }),
  delete: endpoint({
    method: "DELETE",
    path: "/groups/:id/sections/:sectionId",
    summary: "Delete a section. Its members stay in the group",
    errors: [403],
  }),
};
