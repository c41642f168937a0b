import { followAlerts } from "../alerts/follow";
import { confirmDeliveries } from "../alerts/responses";
import { followChats } from "../chat/incoming";
import { senderOf } from "../emergency/account-sender";
import { flowOf } from "../emergency/flow";
import { followConnection } from "../live/connection";
import { followFeeds } from "../live/feeds";
import { followNotices } from "../notices/follow";
import { forgetLostGroups } from "../queries/groups";
import { followPins } from "../queries/map";
import { runWriteQueue } from "../write-queue/write-kinds";
import type { Account } from "./account";

/** What runs for as long as someone is signed in. Each starts once the stored cache is back. */
export const accountParts: ((account: Account) => unknown)[] = [
  followConnection,
  forgetLostGroups,
  senderOf,
  flowOf,
  confirmDeliveries,
  followAlerts,
  followNotices,
  runWriteQueue,
  followFeeds,
  followChats,
  followPins,
];
