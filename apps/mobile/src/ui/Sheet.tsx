import X from "lucide-react-native/icons/x";
import { NavigationRouteContext } from "@react-navigation/native";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useContext } from "react";
import { Animated, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardFrame } from "@/device/controls/keyboard";
import { columnWidth, radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { IconButton } from "./Button";
import type { Glyph } from "./Icon";
import { ListRow } from "./ListRow";
import { Overlay } from "./Overlay";
import { Divider, Row, Stack } from "./Stack";
import { Text } from "./Text";
import { useSlide } from "./use-slide";
import { useConfirm } from "./confirm";
import { oncePerTap } from "./double-tap";
import { discardQuestion, useLeaveGuard } from "./Form";

export type SheetAction = {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  hint?: string;
  /** Goes last, in red, after a divider. */
  destructive?: boolean;
};

export type SheetProps = {
  title: string;
  subtitle?: string;
  /** Leave it out to show the sheet for as long as it is mounted. */
  open?: boolean;
  onClose: () => void;
  /** Rows under the children. Choosing one closes the sheet. */
  actions?: SheetAction[];
  children?: ReactNode;
  /** The sheet's main button. It stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Closing asks first. */
  unsaved?: boolean;
  /** For the emergency flow. */
  large?: boolean;
};

export function Sheet({ open = true, ...sheet }: SheetProps): ReactNode {
  return open && <OpenSheet {...sheet} />;
}

/** A browser's Back closes the screen under the sheet. */
function ScreenGuard(): null {
  useLeaveGuard(true);
  return null;
}

function OpenSheet(sheet: SheetProps): ReactNode {
  const confirm = useConfirm();
  const isOnScreen = useContext(NavigationRouteContext) !== undefined;

  function dismiss(): void {
    if (sheet.unsaved) void confirm(discardQuestion()).then((sure) => sure && sheet.onClose());
    else sheet.onClose();
  }

  return (
    <>
      {sheet.unsaved && isOnScreen && !sheet.large && <ScreenGuard />}
      <Overlay label={sheet.title} animatesOut onDismiss={dismiss}>
        <SheetPanel {...sheet} onDismiss={dismiss} />
      </Overlay>
    </>
  );
}

function SheetPanel(props: SheetProps & { onDismiss: () => void }): ReactNode {
  const { title, subtitle, onClose, onDismiss, actions = [], children, footer, large } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // In a wide window it is a centred dialog.
  const floats = width >= columnWidth.wide;
  const { offset, dragHandlers } = useSlide(height, onDismiss);
  const dimming = offset.interpolate({ inputRange: [0, height], outputRange: [1, 0] });

  const rowFor = ({ label, icon, hint, destructive, onPress }: SheetAction): ReactNode => (
    <ListRow
      icon={icon}
      key={label}
      onPress={() => {
        onClose();
        onPress();
      }}
      subtitle={hint}
      title={label}
      tone={destructive ? "danger" : undefined}
    />
  );
  const ordinary = actions.filter((action) => !action.destructive);
  const destructive = actions.filter((action) => action.destructive);
  const outside = (
    <Pressable
      aria-hidden
      onPress={oncePerTap(onDismiss)}
      style={[styles.outside, { minHeight: top + space.xxl }]}
      tabIndex={-1}
    />
  );

  return (
    <View style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: dimming }]} />
      <KeyboardFrame bottomInset={bottom}>
        {outside}
        <Animated.View
          style={[
            styles.panel,
            floats && styles.floating,
            { paddingBottom: bottom, transform: [{ translateY: offset }] },
          ]}
        >
          <View {...dragHandlers}>
            {!floats && <View style={styles.handle} />}
            <Row style={styles.heading}>
              <Stack gap="none" grow style={styles.titles}>
                <Text numberOfLines={3} variant="subheading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text tone="muted" variant="secondary">
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              <IconButton icon={X} label={t("Close")} large={large} onPress={onDismiss} tone="muted" />
            </Row>
          </View>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            tabIndex={footer ? 0 : undefined}
          >
            {children ? <Stack style={styles.children}>{children}</Stack> : null}
            {ordinary.map(rowFor)}
            {ordinary.length > 0 && destructive.length > 0 && <Divider />}
            {destructive.map(rowFor)}
          </ScrollView>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </Animated.View>
        {floats && outside}
      </KeyboardFrame>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colours.scrim },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: columnWidth.normal,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.page,
  },
  floating: { paddingTop: space.sm, borderRadius: radius.sheet, overflow: "hidden" },
  handle: {
    width: 36,
    height: 5,
    marginTop: space.sm,
    alignSelf: "center",
    borderRadius: 3,
    backgroundColor: colours.line,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.xs },
  titles: { paddingTop: space.sm, paddingBottom: space.xs },
  content: { paddingBottom: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
  children: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
