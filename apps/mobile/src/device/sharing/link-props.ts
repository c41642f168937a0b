import type { TextProps } from "react-native";
import { openInOtherApp } from "./other-apps";

/** Makes a text open a web address. */
export function linkProps(url: string): TextProps {
  // Android finds no browser for a scheme with a capital, which keyboards give the first word.
  return {
    role: "link",
    onPress: () => void openInOtherApp(url.replace(/^\w+/, (scheme) => scheme.toLowerCase())),
  };
}
