import { palettes } from "@watch/shared/design/colours";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { Appearance, Platform, View } from "react-native";
import { readSystemScheme, watchSystemScheme } from "@/device/accessibility/system-scheme";
import { SchemeContext, useThemeChoice } from "./theme";

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const system = useSyncExternalStore(watchSystemScheme, readSystemScheme);
  const choice = useThemeChoice((state) => state.choice);
  const scheme = choice === "system" ? system : choice;

  useEffect(() => {
    // The system's own parts, such as pickers and Android's navigation bar, follow the choice too.
    if (Platform.OS !== "web") Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  }, [choice]);

  return (
    <SchemeContext value={scheme}>
      <View style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        {children}
      </View>
    </SchemeContext>
  );
}
