import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { KeyboardFrameProps, KeyboardScrollProps } from "./keyboard";
import { useFollowEnd } from "./use-follow-end";

// A browser makes room for its keyboard by itself.

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function KeyboardFrame({ children }: KeyboardFrameProps): ReactNode {
  return children;
}

export function KeyboardScroll({
  children,
  contentStyle,
  footer,
  additions,
}: KeyboardScrollProps): ReactNode {
  const following = useFollowEnd<ScrollView>(additions);
  return (
    <>
      <ScrollView contentContainerStyle={contentStyle} tabIndex={0} {...following}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
