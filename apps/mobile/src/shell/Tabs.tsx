import {
  type BottomTabBarProps,
  type BottomTabNavigationProp,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { type NavigationState, useIsFocused, useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import MapIcon from "lucide-react-native/icons/map";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Users from "lucide-react-native/icons/users";
import { memo, type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { Platform } from "react-native";
import { HomeScreen } from "@/features/home/HomeScreen";
import { AboveTabBar } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { TabBar, TabButton } from "@/ui/TabBar";
import type { FeatureScreens, TabParams } from "@/navigation/routes";
import { APP_NAME } from "./AppHeader";
import { ConnectionStrip } from "./ConnectionStrip";
import { features } from "./features";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { TabsHeader } from "./TabsHeader";

const Tab = createBottomTabNavigator<TabParams>();

const homeParts = {
  top: features.flatMap((feature) => feature.homeTop ?? []),
  Feed: features.find((feature) => feature.homeFeed)?.homeFeed,
  useUnreadNotifications: features.find((feature) => feature.useUnreadNotifications)?.useUnreadNotifications,
};

/** Drawn ahead, in spare moments, since each is a screenful of rows. */
const PREPARED_TABS = ["Groups", "Chats"] as const;

function useHasBeen(isNow: boolean): boolean {
  const [hasBeen, setHasBeen] = useState(isNow);
  if (isNow && !hasBeen) setHasBeen(true);
  return hasBeen;
}

const HomeContent = memo(() => <HomeScreen {...homeParts} />);

/** It is drawn after the tab bar, and not behind a screen that the app opened with. */
function Home(): ReactNode {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const isDrawn = useHasBeen(useDeferredValue(useIsFocused(), false));

  useEffect(() => {
    if (isDrawn) for (const name of PREPARED_TABS) navigation.preload(name);
  }, [isDrawn, navigation]);

  return isDrawn && <HomeContent />;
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

/** One header over all five tabs, so the Emergency button never moves. */
function underHeader({ state, children }: { state: NavigationState; children: ReactNode }): ReactElement {
  return (
    <Stack gap="none" grow>
      <TabsHeader title={state.index === 0 ? APP_NAME : state.routeNames[state.index]} />
      <ConnectionStrip />
      {children}
    </Stack>
  );
}

// In a browser the other tabs only lie behind the open one, where the keyboard would still reach them.
const behind: object = Platform.OS === "web" ? { visibility: "hidden" } : {};
// This spares restyling each row of the tab that is left. One that is being prepared still needs laying out.
const leftBehind: object = Platform.OS === "web" ? { contentVisibility: "hidden" } : {};

function TabPage({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const wasOpened = useHasBeen(focused);
  // Drawing a tab that is only being prepared gives way to any touch.
  const isDrawn = useDeferredValue(true, focused) || wasOpened;
  return (
    <Stack gap="none" grow style={!focused && [behind, wasOpened && leftBehind]}>
      <AboveTabBar value>
        <ScreenErrorBoundary>{isDrawn && children}</ScreenErrorBoundary>
      </AboveTabBar>
    </Stack>
  );
}

function tabPage({ children }: { children: ReactNode }): ReactElement {
  return <TabPage>{children}</TabPage>;
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      layout={underHeader}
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
