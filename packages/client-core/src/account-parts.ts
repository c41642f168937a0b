import { followAlerts } from "./features/alerts/live";
import { confirmDeliveries } from "./features/alerts/responses";
import { followChats } from "./features/chat/live";
import { senderOf } from "./features/emergency/account-sender";
import { flowOf } from "./features/emergency/flow";
import { recoverInterruptedAlert } from "./features/emergency/interrupted";
import { followConnection } from "./platform/query/connection";
import { followAlarms } from "./features/alarms/live";
import { followAlertsInFeeds } from "./features/alerts/feed-items";
import { followReports } from "./features/reports/live";
import { followNotifications } from "./features/notifications/live";
import { forgetLostGroups } from "./features/groups/queries";
import { followPins } from "./features/map/queries";
import { followUnread } from "./features/unread/live";
import { runWriteQueue } from "./write-kinds";
import type { AccountPart } from "./platform/session/account";

/** What runs for as long as someone is signed in. Each starts once the stored cache is back. */
export const accountParts: AccountPart[] = [
  followConnection,
  forgetLostGroups,
  senderOf,
  flowOf,
  recoverInterruptedAlert,
  confirmDeliveries,
  followAlerts,
  followNotifications,
  runWriteQueue,
  followAlertsInFeeds,
  followReports,
  followAlarms,
  followChats,
  followUnread,
  followPins,
];
