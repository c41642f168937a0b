import { createContext, use } from "react";

export const CrampedContext = createContext(false);

/** Very large text, or a zoomed browser, leaves room for only a few words a line. Decoration then gives way. */
export function useCramped(): boolean {
  return use(CrampedContext);
}
