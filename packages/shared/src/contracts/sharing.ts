import { z } from "zod";
import { sizes } from "../limits";
import { distinctIds } from "./fields";
import { ids } from "./ids";

/** The people whom an event or a checklist is shared with, one by one. */
export const sharedWithIds = distinctIds(ids.user, 0, sizes.peopleSharedWith, "Give a list of people.");

export const namedPerson = z.object({ userId: ids.user, displayName: z.string() });
export type NamedPerson = z.output<typeof namedPerson>;
