import type { AlarmNotice } from "./alarms";
import type { Alert, AlertReply, AlertResponse } from "./alerts";
import type { ChatMessage } from "./chat";
import type { AppNotification } from "./notifications";
import type { Problem } from "./problem";
import type { Report } from "./reports";

/** What the server sends over Socket.IO. */
export interface LiveEvents {
  /** Answers that have changed, by path. A path that ends in `/*` includes everything below it. */
  stale: { paths: string[] };
  "notice:new": AppNotification;
  "message:new": ChatMessage;

  "report:new": Report;
  /** For a new notice, and for each change of its status. */
  "alarm:update": AlarmNotice;

  "alert:new": Alert;
  "alert:update": Alert;
  "alert:reply": AlertReply;
  /** To a neighbour's own devices, so that answering on one quiets the others. */
  "alert:responded": { id: string; myResponse: AlertResponse };
}
export type LiveEventName = keyof LiveEvents;

/** The acknowledgement of an event that a client sent. */
export type Acknowledgement<Result> = ({ ok: true } & Result) | ({ ok: false; status: number } & Problem);
