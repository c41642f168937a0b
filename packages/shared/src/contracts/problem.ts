import { z } from "zod";
import { ids } from "./ids";

/** The one shape of every error. `message` is written for the person who will read it. */
export const problem = z.object({
  code: z.string(),
  message: z.string(),
  /** With 422: a message for each field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With 429: seconds to wait. */
  retryAfter: z.number().optional(),
  /** With `alert_too_soon`: the earlier alert. */
  alertId: ids.alert.optional(),
  /** With `last_coordinator`: the groups to hand over. */
  groupIds: z.array(ids.group).optional(),
});
export type Problem = z.output<typeof problem>;
