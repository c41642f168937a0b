import Bell from "lucide-react-native/icons/bell";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { announce } from "@/device/accessibility/announce";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

/** Clears the tab bar or a pinned footer. The top belongs to the Emergency button. */
const ABOVE_BOTTOM_BAR = 88;

function show(type: "success" | "news" | "error", words: string, visibilityTime: number): void {
  Toast.show({ type, text1: words, visibilityTime });
  announce(words);
}

/** Briefly confirms that something worked. */
export function toast(words: string): void {
  show("success", words, 4000);
}

/** Reports an event from elsewhere, in a neutral style. */
export function toastInfo(words: string): void {
  show("news", words, 8000);
}

/** Says that an action with no form of its own failed: `onError: toastError`. */
export function toastError(error: unknown): void {
  show("error", typeof error === "string" ? error : errorMessage(error), 8000);
}

function ToastBar({ text1, type, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles();
  const failed = type === "error";
  const tone = failed ? "danger" : "onHeader";
  if (!isVisible) return null;
  return (
    <Row style={[styles.bar, failed && styles.failed]}>
      <Icon glyph={failed ? CircleAlert : type === "news" ? Bell : CircleCheck} tone={tone} />
      <Text tone={tone} variant="message">
        {text1}
      </Text>
    </Row>
  );
}

const bar = (params: ToastConfigParams<unknown>): ReactNode => <ToastBar {...params} />;
const config: ToastConfig = { success: bar, news: bar, error: bar };

/** Touches pass through a toast, so it never blocks a button. */
export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + ABOVE_BOTTOM_BAR;
  return (
    <View pointerEvents="none" style={[StyleSheet.absoluteFill, useStyles().host]}>
      <Toast bottomOffset={bottomOffset} config={config} position="bottom" swipeable={false} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  host: { overflow: "hidden" },
  bar: {
    maxWidth: "90%",
    pointerEvents: "none",
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.fieldEdge,
    backgroundColor: colours.header,
  },
  failed: { borderColor: colours.dangerText, backgroundColor: colours.dangerFill },
}));
