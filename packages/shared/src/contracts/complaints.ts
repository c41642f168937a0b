import { z } from "zod";

/** What a member can complain about. */
export const postType = z.enum(["message", "comment", "report", "event"]);
export type PostType = z.output<typeof postType>;
