import { z } from "zod";
import { endpoint } from "./endpoint";
import { skippingUnknown } from "./tolerance";

export const alertChannel = z.enum(["app", "sms", "ntfy", "mail"]);
export type AlertChannel = z.output<typeof alertChannel>;

/** The channels that carry a link to an alert. */
export const linkChannel = alertChannel.exclude(["app"]);
export type LinkChannel = z.output<typeof linkChannel>;

const wayToWake = z.enum(["sms", "ntfy", "night_watch"]);
export type WayToWake = z.output<typeof wayToWake>;

/** What would ring for a sleeping person at this moment. A channel that is failing is left out. */
export const waysToWake = skippingUnknown(wayToWake);

const myReach = z.object({
  ways: waysToWake,
  /** The channels that are failing, by their names in `/health`. */
  failing: z.array(z.string()),
  /** They have an address, and the server's mail works. */
  getsMail: z.boolean(),
});
export type MyReach = z.output<typeof myReach>;

export const reachApi = {
  mine: endpoint({
    method: "GET",
    path: "/me/reach",
    summary: "Read how an alert could wake you now",
    response: myReach,
  }),
  remind: endpoint({
    method: "POST",
    path: "/groups/:id/reach-reminders",
    summary: "Remind the members whom no alert could wake to set up their phones",
    response: z.object({ reminded: z.number() }),
    errors: [403, 409, 429],
  }),
};
