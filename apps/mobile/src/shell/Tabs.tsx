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
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { Platform } from "react-native";
import { HomeScreen } from "@/features/feed/HomeScreen";
import { AboveTabBar } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { TabBar, TabButton } from "@/ui/TabBar";
import type { FeatureScreens, TabParams } from "@/navigation/routes";
import { useWide } from "@/ui/use-wide";
import { t } from "@watch/shared/i18n/translate";
import { ConnectionStrip } from "./ConnectionStrip";
import { features } from "./features";
import { NewBuildLoader } from "./NewBuildLoader";
import { Prompt } from "./Prompt";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { SoundStrip } from "./SoundStrip";
import { TabsHeader } from "./TabsHeader";

const Tab = createBottomTabNavigator<TabParams>();

const homeCards = [
  ...features.flatMap((feature) => feature.homeTop ?? []),
  Prompt,
  ...features.flatMap((feature) => feature.homeNews ?? []),
];

/** Rendered ahead of their first use, since each is a screenful of rows. */
const PRELOADED_TABS = ["Groups", "Chats"] as const;

function useHasBeen(isNow: boolean): boolean {
  const [hasBeen, setHasBeen] = useState(isNow);
  if (isNow && !hasBeen) setHasBeen(true);
  return hasBeen;
}

/** Fetches nothing until it is first seen, so that a linked screen, such as an alert, loads alone. */
function Home(): ReactNode {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const wasOpened = useHasBeen(useIsFocused());

  useEffect(() => {
    if (wasOpened) for (const name of PRELOADED_TABS) navigation.preload(name);
  }, [wasOpened, navigation]);

  return wasOpened && <HomeScreen top={homeCards} />;
}

const tabScreens: NonNullable<FeatureScreens["tabs"]> = Object.assign(
  { Home: { getComponent: () => Home } },
  ...features.map((feature) => feature.tabs),
);

const icons = { Home: House, Groups: Users, Map: MapIcon, Calendar: CalendarDays, Chats: MessageCircle };

const titles = {
  Home: () => t("Home", {}, "tab"),
  Groups: () => t("Groups"),
  Map: () => t("Map"),
  Calendar: () => t("Calendar"),
  Chats: () => t("Chats"),
};

export const tabs = (["Home", "Groups", "Map", "Calendar", "Chats"] as const).flatMap((name) => {
  const screen = tabScreens[name];
  return screen
    ? [{ name, title: titles[name], icon: icons[name], useBadge: (): number => 0, ...screen }]
    : [];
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
      label={tab.title()}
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
      <TabsHeader isHome={state.index === 0} title={tabs[state.index]!.title()} />
      <ConnectionStrip />
      <SoundStrip />
      <NewBuildLoader tabIndex={state.index} />
      {children}
    </Stack>
  );
}

// A browser only stacks inactive tabs behind the open one, where the Tab key would still reach them.
const hidden: object = Platform.OS === "web" ? { visibility: "hidden" } : {};
// Skips layout for a tab that was open before. A preloaded tab still needs its first layout.
const skipLayout: object = Platform.OS === "web" ? { contentVisibility: "hidden" } : {};

function TabPage({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const wasOpened = useHasBeen(focused);
  // A preloaded tab renders at low priority, so that it never delays a tap on Emergency.
  const isRendered = useDeferredValue(true, focused) || wasOpened;
  return (
    <Stack gap="none" grow style={!focused && [hidden, wasOpened && skipLayout]}>
      <AboveTabBar value>
        <ScreenErrorBoundary>{isRendered && children}</ScreenErrorBoundary>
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
      tabBar={useWide() ? () => null : tabBar}
    >
      {tabs.map(({ name, title, getComponent }) => (
        <Tab.Screen getComponent={getComponent} key={name} name={name} options={{ title: title() }} />
      ))}
    </Tab.Navigator>
  );
}
