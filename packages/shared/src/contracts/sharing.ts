import { z } from "zod";
import { sizes } from "../rules/limits";
import { distinctIds, id } from "./fields";

/** The people whom an event or a checklist is shared with, one by one. */
export const sharedWithIds = distinctIds(0, sizes.peopleSharedWith, "Give a list of people.");

export const namedPerson = z.object({ userId: id, displayName: z.string() });
export type NamedPerson = z.output<typeof namedPerson>;
