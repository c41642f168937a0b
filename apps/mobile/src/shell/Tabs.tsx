import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type NavigationState, useIsFocused } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import MapIcon from "lucide-react-native/icons/map";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { Platform } from "react-native";
import { HomeScreen } from "../features/home/HomeScreen";
import { Stack } from "../ui/Stack";
import { TabBar, TabButton } from "../ui/TabBar";
import type { FeatureScreens, TabParams } from "../widgets/routes";
import { Band } from "./Band";
import { ConnectionStrip } from "./ConnectionStrip";
import { features } from "./features";
import { Fence } from "./Fence";

const Tab = createBottomTabNavigator<TabParams>();

const homeParts = {
  top: features.flatMap((feature) => feature.homeTop ?? []),
  Feed: features.find((feature) => feature.homeFeed)?.homeFeed,
  useUnreadNotices: features.find((feature) => feature.useUnreadNotices)?.useUnreadNotices,
};

/** It is drawn straight after the Emergency button, which then does not wait for the feed. */
function Home(): ReactNode {
  return useDeferredValue(true, false) && <HomeScreen {...homeParts} />;
}

const tabScreens: NonNullable<FeatureScreens["tabs"]> = Object.assign(
  { Home: { getComponent: () => Home } },
  ...features.map((feature) => feature.tabs),
);

const icons = { Home: House, Groups: Users, Map: MapIcon, Calendar: CalendarDays, Chats: MessageCircle };

const tabs = (["Home", "Groups", "Map", "Calendar", "Chats"] as const).flatMap((name) => {
  const screen = tabScreens[name];
  return screen ? [{ name, icon: icons[name], useBadge: (): number => 0, ...screen }] : [];
});

function BadgedTab({
  tab,
  state,
  navigation,
}: BottomTabBarProps & { tab: (typeof tabs)[number] }): ReactNode {
  const { name, icon, useBadge } = tab;
  // oxlint-disable-next-line react/hooks -- each tab keeps the hook that its feature declared
  const unread = useBadge();
  return (
    <TabButton
      active={state.routes[state.index]?.name === name}
      icon={icon}
      label={name}
      onPress={() => navigation.navigate(name)}
      unread={unread}
    />
  );
}

function tabBar(props: BottomTabBarProps): ReactNode {
  return (
    <TabBar>
      {tabs.map((tab) => (
        <BadgedTab key={tab.name} tab={tab} {...props} />
      ))}
    </TabBar>
  );
}

/** One band over all five tabs, so the Emergency button never moves. */
function underBand({ state, children }: { state: NavigationState; children: ReactNode }): ReactElement {
  return (
    <Stack gap="none" grow>
      <Band title={state.index === 0 ? "Neighbourhood Watch" : state.routeNames[state.index]} />
      <ConnectionStrip />
      {children}
    </Stack>
  );
}

// In a browser the other tabs only lie behind the open one, where the keyboard would still reach them.
const behind: object = Platform.OS === "web" ? { visibility: "hidden" } : {};

function TabPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack gap="none" grow style={!useIsFocused() && behind}>
      <Fence>{children}</Fence>
    </Stack>
  );
}

function tabPage({ children }: { children: ReactNode }): ReactElement {
  return <TabPage>{children}</TabPage>;
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      layout={underBand}
      screenLayout={tabPage}
      screenOptions={{ headerShown: false }}
      tabBar={tabBar}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen getComponent={getComponent} key={name} name={name} />
      ))}
    </Tab.Navigator>
  );
}
