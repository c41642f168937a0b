import { createContext, type ReactNode, use } from "react";
import { useWindowDimensions } from "react-native";

const WIDE_FROM_WIDTH = 1024;

const WideContext = createContext(false);

export function WideProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return <WideContext value={width / fontScale >= WIDE_FROM_WIDTH}>{children}</WideContext>;
}

/** True when there is room for the rail and a pane. Keep a field at one place in the tree either way, or resizing empties it. */
export function useWide(): boolean {
  return use(WideContext);
}
