import { type Colours, palettes, type Scheme } from "@watch/shared/design/colours";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { storage } from "@/device/storage/storage";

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

/** A context, since nearly every component reads it and a store would cost each of them a subscription. */
export const SchemeContext = createContext<Scheme>("light");

export function useScheme(): Scheme {
  return use(SchemeContext);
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
