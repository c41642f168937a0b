import { NavigationContainer, useIsFocused } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useOwnFlowOpen } from "@watch/client-core/features/emergency/presence";
import { type ComponentType, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { LinkServerCheck } from "@/navigation/LinkServerCheck";
import { paths, stateFor } from "@/navigation/paths";
import { clearPendingEmergency, usePendingEmergency } from "@/navigation/pending-emergency";
import { PendingScreenOpener } from "@/navigation/PendingScreenOpener";
import type { RouteName, RouteParams } from "@/navigation/routes";
import { stackOptions } from "@/navigation/stack-options";
import { useNavigationTheme } from "@/navigation/use-navigation-theme";
import { OverlayHost } from "@/ui/Overlay";
import { Stack } from "@/ui/Stack";
import { HeaderEmergency } from "@/widgets/HeaderEmergency";
import { useWide } from "@/ui/use-wide";
import { t } from "@watch/shared/i18n/translate";
import { ConnectionStrip } from "./ConnectionStrip";
import { Desk, type DeskProps } from "./Desk";
import { features } from "./features";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { Tabs } from "./Tabs";
import type { KeptPlace } from "./use-redrawing";

const Root = createNativeStackNavigator<RouteParams>();

type StackScreen = [
  RouteName,
  { getComponent: () => ComponentType; options: () => NativeStackNavigationOptions },
];

// FeatureScreens has already matched each component to its route.
const stackScreens = features.flatMap((feature) => Object.entries(feature.stack ?? {})) as StackScreen[];
const appWideParts = features.flatMap((feature) => feature.appWide ?? []);

const inBrowser = Platform.OS === "web";

/** Keeps a browser's address bar and history in step. Incoming links come through `usePendingLink`. */
const addressBar = { enabled: inBrowser, prefixes: [], config: paths, getStateFromPath: stateFor };

const screenOptions: NativeStackNavigationOptions = {
  ...stackOptions,
  headerRight: () => <HeaderEmergency />,
};

const besideRail: NativeStackNavigationOptions = { ...screenOptions, headerTitleAlign: "left" };

function onDesk(props: DeskProps): ReactElement {
  return <Desk {...props} />;
}

const documentTitle = {
  formatter: (options?: { title?: string }, route?: { name: string }): string =>
    `${options?.title ?? route?.name} – ${t("Neighbourhood Watch")}`,
};

function screenLayout({
  options,
  children,
}: {
  options: NativeStackNavigationOptions;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="none" grow>
      {options.headerShown !== false && <ConnectionStrip />}
      {options.headerShown !== false && inBrowser && <SpokenTitle title={options.title} />}
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </Stack>
  );
}

/** On a phone the screen reader announces a new screen by itself. In a browser it does not. */
function SpokenTitle({ title }: { title: string | undefined }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && title) announce(title);
  }, [focused, title]);
  return null;
}

/** If the flow fails to render, neighbours' alerts must still get through. */
const FLOW_OPENS_WITHIN_MS = 2000;

/** Someone who tapped Emergency may be hiding, so a neighbour's alert must not ring before their flow is in view. */
function AppWideParts(): ReactNode {
  const emergencyPending = usePendingEmergency();
  const ownFlowOpen = useOwnFlowOpen();
  const [mounted, setMounted] = useState(false);
  if (!emergencyPending && !mounted) setMounted(true);

  useEffect(() => {
    if (!emergencyPending) return;
    const timer = setTimeout(clearPendingEmergency, ownFlowOpen ? 0 : FLOW_OPENS_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [emergencyPending, ownFlowOpen]);

  return mounted && appWideParts.map((Part, index) => <Part key={index} />);
}

export function RootNavigator({ navigation, place }: KeptPlace): ReactNode {
  const [ready, setReady] = useState(false);
  const wide = useWide();

  return (
    <NavigationContainer<RouteParams>
      documentTitle={documentTitle}
      initialState={place}
      linking={addressBar}
      onReady={() => setReady(true)}
      ref={navigation}
      theme={useNavigationTheme()}
    >
      <OverlayHost>
        <Root.Navigator
          layout={onDesk}
          screenLayout={screenLayout}
          screenOptions={wide ? besideRail : screenOptions}
        >
          <Root.Screen component={Tabs} name="Tabs" options={{ headerShown: false }} />
          {stackScreens.map(([name, screen]) => (
            <Root.Screen key={name} name={name} {...screen} />
          ))}
        </Root.Navigator>
        {ready && <PendingScreenOpener />}
        {ready && <AppWideParts />}
        <LinkServerCheck />
      </OverlayHost>
    </NavigationContainer>
  );
}
