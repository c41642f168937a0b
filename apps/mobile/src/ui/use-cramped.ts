import { useWindowDimensions } from "react-native";

const CRAMPED_WIDTH = 280;

/** Very large text, or a zoomed browser, leaves room for only a few words a line. Decoration then gives way. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_WIDTH;
}
