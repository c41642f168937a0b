import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { useColours, useScheme } from "@/theme/theme";

export function useNavigationTheme(): Theme {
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
