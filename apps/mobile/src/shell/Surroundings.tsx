import { palettes } from "@watch/shared/design/colours";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { Appearance, Platform, useWindowDimensions, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { readSystemScheme, watchSystemScheme } from "@/device/accessibility/system-scheme";
import { SchemeContext, useThemeChoice } from "@/theme/theme";
import { CrampedContext } from "@/ui/use-cramped";

const CRAMPED_WIDTH = 280;

/** Tells everything inside it the colour scheme, how much room there is, and where the phone's edges are. */
export function Surroundings({ children }: { children: ReactNode }): ReactNode {
  const system = useSyncExternalStore(watchSystemScheme, readSystemScheme);
  const choice = useThemeChoice((state) => state.choice);
  const scheme = choice === "system" ? system : choice;
  const { width, fontScale } = useWindowDimensions();

  useEffect(() => {
    // The system's own parts, such as pickers and Android's navigation bar, follow the choice too.
    if (Platform.OS !== "web") Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  }, [choice]);

  return (
    <SchemeContext value={scheme}>
      <CrampedContext value={width / fontScale < CRAMPED_WIDTH}>
        <View style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
        </View>
      </CrampedContext>
    </SchemeContext>
  );
}
