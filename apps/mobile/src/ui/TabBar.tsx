import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { CountBadge } from "./Badge";
import { type Glyph, Icon } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useCramped } from "./use-cramped";

export function TabBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <Column aria-label={t("Main")} role="tablist" style={styles.tabs}>
        {children}
      </Column>
    </View>
  );
}

type TabButtonProps = { label: string; icon: Glyph; active: boolean; unread: number; onPress: () => void };

export function TabButton({ label, icon, active, unread, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  const tone = active ? "blue" : "muted";
  return (
    <Touchable
      aria-selected={active}
      onPress={onPress}
      role="tab"
      style={[styles.tab, !cramped && styles.equal]}
    >
      <Icon glyph={icon} size={24} tone={tone} />
      <Text
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={cramped && styles.small}
        tone={tone}
        variant="caption"
        weight={active ? "bold" : "medium"}
      >
        {label}
      </Text>
      <View style={[styles.badge, cramped ? styles.atEdge : styles.besideIcon]}>
        <CountBadge count={unread} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.page, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colours.line },
  tabs: { flexDirection: "row" },
  // All five must fit, even in a browser that is zoomed in.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    alignItems: "center",
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: 6,
  },
  equal: { flexBasis: 0, minWidth: "auto" },
  small: { fontSize: 11 },
  badge: { position: "absolute", top: 2 },
  besideIcon: { left: "55%" },
  atEdge: { right: 0 },
}));
