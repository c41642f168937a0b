import { createContext, type ReactNode, useContext, useState } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { PlainScroll, type ScrollProps } from "./plain-scroll";

export type KeyboardFrameProps = {
  children: ReactNode;
  /** The room that the content keeps for the home bar, which the keyboard covers. */
  bottomInset: number;
};

type KeyboardScrollProps = KeyboardFrameProps & ScrollProps;

const ROOM_UNDER_FIELD = 40;

const HasRoot = createContext(false);

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  // On iOS, preloading the keyboard would hold up the main thread at each start, ahead of the Emergency button.
  return (
    <KeyboardProvider preload={false}>
      <HasRoot value>{children}</HasRoot>
    </KeyboardProvider>
  );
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

/** The app's opening has no fields, and does not wait for the keyboard's library. */
export function KeyboardScroll(props: KeyboardScrollProps): ReactNode {
  return useContext(HasRoot) ? <ScrollAboveKeyboard {...props} /> : <PlainScroll {...props} />;
}

/** Scrolls the focused field clear of the keyboard, and of the footer that rides on it. */
function ScrollAboveKeyboard({
  children,
  contentStyle,
  footer,
  bottomInset,
}: KeyboardScrollProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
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
