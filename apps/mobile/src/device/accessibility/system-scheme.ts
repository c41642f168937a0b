import type { Scheme } from "@watch/shared/design/colours";
import { Appearance } from "react-native";

export function readSystemScheme(): Scheme {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

export function watchSystemScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}
