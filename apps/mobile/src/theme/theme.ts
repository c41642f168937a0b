import { type Colours, palettes, type Scheme } from "@watch/shared/design/colours";
import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { storage } from "../device/storage";

export type ThemeChoice = Scheme | "system";

export const useThemeChoice = create(
  persist<{ choice: ThemeChoice }>(() => ({ choice: "system" }), {
    name: "theme",
    storage: createJSONStorage(() => storage),
  }),
);

export function chooseTheme(choice: ThemeChoice): void {
  useThemeChoice.setState({ choice });
}

function readSystemScheme(): Scheme {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

// One listener for the whole app: react-native-web's `useColorScheme` misses a change that comes mid-render.
const useSystemScheme = create(readSystemScheme);
Appearance.addChangeListener(() => useSystemScheme.setState(readSystemScheme(), true));

export function useScheme(): Scheme {
  const system = useSystemScheme();
  const choice = useThemeChoice((state) => state.choice);
  return choice === "system" ? system : choice;
}

export function useColours(): Colours {
  return palettes[useScheme()];
}

/** Turns styles that depend on the colours into a hook. Each scheme's sheet is built once, when first used. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
