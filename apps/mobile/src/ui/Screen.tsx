import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardFrame, KeyboardScroll } from "@/device/controls/keyboard";
import { space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Column } from "./Stack";
import { useCramped } from "./use-cramped";

type FrameProps = {
  children: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A wider column in a wide window, for the coordinator's lists. */
  wide?: boolean;
  /** The screen has no navigation bar, so it keeps clear of the status bar by itself. */
  headerless?: boolean;
};

export type ScreenLayoutProps = FrameProps & {
  /** The side margin. With `none` the children also touch each other, as rows do. */
  margin?: keyof typeof margins;
  /** Centres short content from top to bottom. */
  centred?: boolean;
  /** Counts what the person has added at the end of the page. Each one scrolls into view. */
  additions?: number;
};

const margins = { none: 0, list: space.lg, settings: space.xl, form: space.xxl };

/** True inside a tab, where the tab bar already pads for the home bar. */
export const AboveTabBar = createContext(false);

function useEdges(headerless = false): { sides: object; bottom: number } {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const aboveTabBar = useContext(AboveTabBar);
  return {
    sides: { paddingTop: headerless ? top : 0, paddingLeft: left, paddingRight: right },
    bottom: aboveTabBar ? 0 : bottom,
  };
}

/** A scrolling page whose children stand 16 apart, clear of the keyboard and the phone's edges. */
export function Screen(props: ScreenLayoutProps): ReactNode {
  const { children, footer, wide, headerless, margin = "list", centred, additions } = props;
  const styles = useStyles();
  const { sides, bottom } = useEdges(headerless);
  const side = Math.min(margins[margin], useCramped() ? space.md : Infinity);

  return (
    <View style={[styles.page, sides]}>
      <KeyboardScroll
        additions={additions}
        bottomInset={bottom}
        contentStyle={[styles.scroll, !footer && { paddingBottom: bottom }]}
        footer={
          footer ? (
            <View style={[styles.footer, { paddingBottom: bottom }]}>
              <Column style={[styles.actions, { paddingHorizontal: side || space.lg }]} wide={wide}>
                {footer}
              </Column>
            </View>
          ) : null
        }
      >
        <Column
          style={[
            styles.scroll,
            margin !== "none" && styles.spaced,
            centred && styles.centred,
            { paddingHorizontal: side },
          ]}
          wide={wide}
        >
          {children}
        </Column>
      </KeyboardScroll>
    </View>
  );
}

/** A page that does not scroll, for content that does so itself: a list, a chat or a map. */
export function FixedScreen({ children, footer, wide, headerless }: FrameProps): ReactNode {
  const styles = useStyles();
  const { sides, bottom } = useEdges(headerless);

  return (
    <View style={[styles.page, sides]}>
      <KeyboardFrame bottomInset={bottom}>
        <Column style={[styles.fill, { paddingBottom: bottom }]} wide={wide}>
          <View style={styles.fill}>{children}</View>
          {footer}
        </Column>
      </KeyboardFrame>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  scroll: { flexGrow: 1 },
  spaced: { gap: space.lg, paddingVertical: space.lg },
  centred: { justifyContent: "center" },
  footer: {
    backgroundColor: colours.page,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
  actions: { gap: space.sm, paddingVertical: space.md },
}));
