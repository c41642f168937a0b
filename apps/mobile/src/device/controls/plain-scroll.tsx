import type { ReactNode } from "react";
import { ScrollView, type StyleProp, type ViewStyle } from "react-native";

export type ScrollProps = { children: ReactNode; contentStyle: StyleProp<ViewStyle>; footer: ReactNode };

/** For where no keyboard needs making room for. */
export function PlainScroll({ children, contentStyle, footer }: ScrollProps): ReactNode {
  return (
    <>
      <ScrollView contentContainerStyle={contentStyle} tabIndex={0}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
