import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useFollowEnd } from "./use-follow-end";

export type KeyboardFrameProps = {
  children: ReactNode;
  /** The content's padding for the home bar, which the keyboard covers. */
  bottomInset: number;
};

export type KeyboardScrollProps = KeyboardFrameProps & {
  contentStyle: StyleProp<ViewStyle>;
  footer: ReactNode;
  /** Scrolls to the end each time that this grows. */
  additions?: number;
};

const ROOM_UNDER_FIELD = 40;

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  // On iOS, preloading the keyboard would hold up the main thread at each start, ahead of the Emergency button.
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

/** Shrinks to the room above the keyboard. */
export function KeyboardFrame({ children, bottomInset }: KeyboardFrameProps): ReactNode {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field clear of the keyboard, and of the footer above it. */
export function KeyboardScroll({
  children,
  contentStyle,
  footer,
  bottomInset,
  additions,
}: KeyboardScrollProps): ReactNode {
  const following = useFollowEnd<KeyboardAwareScrollViewRef>(additions);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        {...following}
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
