import { z } from "zod";
import { t } from "../i18n/translate";
import { sizes } from "../limits";
import { distinctIds } from "./fields";
import { ids } from "./ids";

/** The people whom an event or a checklist is shared with, one by one. */
export const sharedWithIds = distinctIds(ids.user, 0, sizes.peopleSharedWith, () =>
  t("Give a list of people."),
);

/** Narrows a notice or an event to these sections of its group. None means the whole group. */
export const audienceSectionIds = distinctIds(ids.section, 0, sizes.sectionsPerGroup, () =>
  t("Give a list of sections."),
);

export const namedPerson = z.object({ userId: ids.user, displayName: z.string() });
export type NamedPerson = z.output<typeof namedPerson>;
