import type { ReactNode } from "react";
import type { KeyboardFrameProps } from "./keyboard";

// A browser makes room for its keyboard by itself.

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function KeyboardFrame({ children }: KeyboardFrameProps): ReactNode {
  return children;
}

export { PlainScroll as KeyboardScroll } from "./plain-scroll";
