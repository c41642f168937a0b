import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
  StackActions,
} from "@react-navigation/native";
import type { Place, RouteName, RouteParams, TabParams } from "./routes";

/** Their address names no group, so they keep the pane of the screen that opened them. */
const details = new Set<string>(["Announcement", "DrillResults", "Report"] satisfies RouteName[]);

const chatScreens = new Set<string>(["Conversation", "NewChat"] satisfies RouteName[]);

export function placeOf({ routes }: NavigationState): Place {
  const route = routes.findLast(({ name }) => !details.has(name))!;
  const { groupId, section, conversationId } = (route.params ?? {}) as Partial<Place>;
  const openTab = (getFocusedRouteNameFromRoute(route) ?? "Home") as keyof TabParams;
  return {
    screen: route.name as RouteName,
    inFront: routes.at(-1)!.name as RouteName,
    tab: route.name === "Tabs" ? openTab : chatScreens.has(route.name) ? "Chats" : undefined,
    groupId,
    section,
    conversationId,
  };
}

/** Screens do not pile up as they do on a phone: `popTo` takes the place of the one in front, unless a group is open under it. */
export function switchToGroup({ inFront }: Place, params: RouteParams["Group"]): NavigationAction {
  return inFront === "Tabs" ? StackActions.push("Group", params) : StackActions.popTo("Group", params);
}
