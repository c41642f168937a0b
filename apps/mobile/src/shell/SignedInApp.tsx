import {
  DefaultTheme,
  getActionFromState,
  NavigationContainer,
  type Theme,
  useIsFocused,
  useNavigation,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";
import { Platform } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { AfterEarlyFlow } from "@/features/emergency/early/AfterEarlyFlow";
import { typeScale } from "@/theme/scales";
import { useColours, useScheme } from "@/theme/theme";
import { IconButton } from "@/ui/Button";
import { OverlayHost } from "@/ui/Overlay";
import { Stack } from "@/ui/Stack";
import type { RouteName, RouteParams } from "@/navigation/routes";
import { ConnectionStrip } from "./ConnectionStrip";
import { features } from "./features";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { OpenedContext } from "./opened";
import { paths } from "@/navigation/paths";
import { holdLink, stateFor, usePendingLink } from "@/navigation/pending-link";
import { Tabs } from "./Tabs";

const Root = createNativeStackNavigator<RouteParams>();

type StackScreen = [RouteName, { getComponent: () => ComponentType; options: NativeStackNavigationOptions }];

// FeatureScreens has already matched each component to its route.
const stackScreens = features.flatMap((feature) => Object.entries(feature.stack ?? {})) as StackScreen[];
const appWideParts = features.flatMap((feature) => feature.appWide ?? []);

const inBrowser = Platform.OS === "web";

/** Keeps a browser's address bar and history in step. Incoming links come through `usePendingLink`. */
const addressBar = { enabled: inBrowser, prefixes: [], config: paths };

const documentTitle = {
  formatter: (options?: { title?: string }, route?: { name: string }): string =>
    `${options?.title ?? route?.name} – Neighbourhood Watch`,
};

const screenOptions: NativeStackNavigationOptions = {
  headerTitleAlign: "center",
  headerTitleStyle: { ...typeScale.subheading, ...(inBrowser && { fontFamily: "System" }) },
  headerBackButtonDisplayMode: "minimal",
  // The web's stock back button is too small for a thumb.
  ...(inBrowser && { headerLeft: ({ canGoBack }) => canGoBack && <BackButton /> }),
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

/** A phone's screen reader says that another screen has opened. A browser's must be told. */
function SpokenTitle({ title }: { title: string | undefined }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && title) announce(title);
  }, [focused, title]);
  return null;
}

function BackButton(): ReactNode {
  return <IconButton icon={ChevronLeft} label="Back" onPress={useNavigation().goBack} />;
}

function useNavigationTheme(): Theme {
  const { page, line, blueText, textStrong } = useColours();
  const dark = useScheme() === "dark";
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        background: page,
        card: page,
        border: line,
        text: textStrong,
        primary: blueText,
        notification: blueText,
      },
    }),
    [dark, page, line, blueText, textStrong],
  );
}

function PendingLinkOpener(): ReactNode {
  const navigation = useNavigation();
  const link = usePendingLink((state) => state.link);

  // A layout effect, so that an emergency begun during the opening comes on top of it.
  useLayoutEffect(() => {
    if (!link || link.server) return;
    const state = stateFor(link.path);
    const action = state && getActionFromState(state, paths);
    holdLink(null);
    if (action) navigation.dispatch(action);
  }, [link, navigation]);

  return null;
}

export function SignedInApp({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  const opened = useContext(OpenedContext);

  return (
    <NavigationContainer<RouteParams>
      documentTitle={documentTitle}
      linking={addressBar}
      onReady={() => setReady(true)}
      theme={useNavigationTheme()}
    >
      <OverlayHost>
        <Root.Navigator screenLayout={screenLayout} screenOptions={screenOptions}>
          <Root.Screen component={Tabs} name="Tabs" options={{ headerShown: false }} />
          {stackScreens.map(([name, screen]) => (
            <Root.Screen key={name} name={name} {...screen} />
          ))}
        </Root.Navigator>
        {ready && <PendingLinkOpener />}
        {ready && opened && (
          <AfterEarlyFlow>
            {appWideParts.map((Part, index) => (
              <Part key={index} />
            ))}
          </AfterEarlyFlow>
        )}
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
