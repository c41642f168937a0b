import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { ids } from "@watch/shared/contracts/ids";
import { stackAddresses, tabAddresses, WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import type { RouteParams } from "./routes";

/** Turns the text of a link into route params. A malformed id throws. */
const parse = {
  alertId: ids.alert.parse,
  announcementId: ids.announcement.parse,
  checklistId: ids.checklist.parse,
  conversationId: ids.conversation.parse,
  eventId: ids.event.parse,
  groupId: ids.group.parse,
  noticeId: ids.alarm.parse,
  reportId: ids.report.parse,
  userIds: (text: string) => ids.user.array().parse(text.split(",")),
  practice: (text: string) => text === "true",
};

const addresses: Record<Exclude<keyof RouteParams, "Tabs">, string> = stackAddresses;

export const paths: LinkingOptions<RouteParams>["config"] = {
  path: WEB_APP_ROOT.slice(1),
  initialRouteName: "Tabs",
  screens: {
    Tabs: { screens: tabAddresses },
    ...Object.fromEntries(Object.entries(addresses).map(([name, path]) => [name, { path, parse }])),
  },
};

/** Undefined for an unknown address, and for one with a malformed id. */
export function stateFor(path: string): ReturnType<typeof getStateFromPath> {
  try {
    return getStateFromPath<RouteParams>(path, paths);
  } catch {
    return undefined;
  }
}
