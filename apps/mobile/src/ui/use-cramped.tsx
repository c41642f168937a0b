import { createContext, type ReactNode, use } from "react";
import { useWindowDimensions } from "react-native";

const CRAMPED_WIDTH = 280;

const CrampedContext = createContext(false);

export function CrampedProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return <CrampedContext value={width / fontScale < CRAMPED_WIDTH}>{children}</CrampedContext>;
}

/** True when large text or zoom leaves room for only a few words on a line. */
export function useCramped(): boolean {
  return use(CrampedContext);
}
