import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { KeyboardFrameProps, KeyboardScrollProps } from "./keyboard";

// A browser makes room for its keyboard by itself.

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function KeyboardFrame({ children }: KeyboardFrameProps): ReactNode {
  return children;
}

export function KeyboardScroll({ children, contentStyle, footer }: KeyboardScrollProps): ReactNode {
  return (
    <>
      <ScrollView contentContainerStyle={contentStyle} tabIndex={0}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
