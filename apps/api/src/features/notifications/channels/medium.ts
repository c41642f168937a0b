import type { NotificationData } from "@watch/shared/rules/notification-kinds";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type { JobOutcome } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import type { AlertMessageRow } from "../tables";

/** One alert in a mail or a text, as it is at this moment. */
export interface AlertItem {
  notification: NotificationData;
  /** The door, or that they are not at home. */
  place: string | undefined;
  /** The reader's own. */
  link: string;
}

/** What differs between mail and texts. Both go to one person at a time, by the same rules. */
export interface Medium {
  name: AlertMessageRow["channel"];
  isSetUp(runtime: Pick<Runtime, "texts">): boolean;
  /** Null for someone who has none. */
  addressOf(userId: SQLWrapper): SQL<string | null>;
  /** It may sound on a silenced phone, so it waits while its reader may be hiding. */
  isLoud: boolean;
  /** Calls for help come first among the items. */
  sendAlerts(runtime: Runtime, to: string, items: [AlertItem, ...AlertItem[]]): Promise<JobOutcome>;
  sendTest(runtime: Runtime, to: string, test: NotificationData): Promise<JobOutcome>;
}
