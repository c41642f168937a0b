import { z } from "zod";
import { alarmNotice } from "./alarms";
import { alert, alertReply, alertResponse } from "./alerts";
import { chatMessage } from "./chat";
import { ids } from "./ids";
import { notification } from "./notifications";
import type { Problem } from "./problem";
import { report } from "./reports";

/** What the server sends over Socket.IO. Both sides parse each payload with its schema. */
export const liveEvents = {
  /** Responses that have changed, by path. A path that ends in `/*` includes everything below it. */
  stale: z.object({ paths: z.array(z.string()) }),
  "notice:new": notification,
  "message:new": chatMessage,

  "report:new": report,
  /** For a new alarm notice, and for each change of its status. */
  "alarm:update": alarmNotice,

  "alert:new": alert,
  "alert:update": alert,
  "alert:reply": alertReply,
  /** To a neighbour's own devices, so that answering on one quiets the others. */
  "alert:responded": z.object({ id: ids.alert, myResponse: alertResponse }),
};
export type LiveEventName = keyof typeof liveEvents;
export type LiveEvents = { [Name in LiveEventName]: z.output<(typeof liveEvents)[Name]> };

/** The acknowledgement of an event that a client sent. */
export type Acknowledgement<Result> = ({ ok: true } & Result) | ({ ok: false; status: number } & Problem);

/** Sent by an app, with `true` while it is on Night watch with its sound armed. It lasts as long as the socket. */
export const nightWatchEvent = "night-watch:set";
