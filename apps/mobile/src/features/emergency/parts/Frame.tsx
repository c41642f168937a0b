import { t } from "@watch/shared/i18n/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { takeFocus } from "@/device/accessibility/focus";
import { radius, space, target } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { Screen } from "@/ui/Screen";
import { Column, Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Call112 } from "@/widgets/Call112";
import { TapGuard } from "@/ui/TapGuard";
import { NeighboursInTrouble } from "./NeighboursInTrouble";

/** With less height than this, counted at normal text size, a fixed bar and footer would leave no room for the content. */
const ROOMY_HEIGHT = 520;

/** The props that all steps of the flow share. */
export type FrameBasics = {
  onBack: () => void;
  /** Marks the screen as practice, and leads out of it into the real flow. */
  onLeavePractice?: () => void;
};

type FrameProps = FrameBasics & {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Only the choice of kind comes before Call 112. */
  beforeCall?: boolean;
  onCall?: () => void;
  /** When this changes, the page scrolls to the top and briefly ignores taps. Call 112 never moves. */
  arrangement?: string;
  /** The screen opened without a tap, so Call 112 needs no guard against a double tap. */
  cameByItself?: boolean;
  /** Otherwise neighbours' alerts come last, where a new one moves no button. */
  placesOthersAlerts?: boolean;
};

export function Frame(props: FrameProps): ReactNode {
  const { title, children, footer, beforeCall, onCall, arrangement, cameByItself, onBack, onLeavePractice } =
    props;
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const heading = useRef<View>(null);
  const call = !beforeCall && <Call112 onPress={onCall} practice={Boolean(onLeavePractice)} />;

  useEffect(() => {
    if (heading.current) takeFocus(heading.current);
  }, []);

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <View style={[{ paddingLeft: left, paddingRight: right }, roomy && call && styles.pinned]}>
        {onLeavePractice && <PracticeMark onLeave={onLeavePractice} />}
        <Column>
          <Row gap="none" style={styles.bar}>
            <Touchable
              aria-label={t("Back")}
              feedback="fill"
              onPress={onBack}
              role="button"
              style={styles.back}
            >
              <Icon glyph={ChevronLeft} size={28} tone="blue" />
            </Touchable>
            <View accessible ref={heading} style={[styles.title, roomy && styles.balanced]} tabIndex={-1}>
              <Text centred={roomy} maxFontSizeMultiplier={1.5} variant="heading">
                {title}
              </Text>
            </View>
          </Row>
          {roomy && call && <View style={styles.call}>{call}</View>}
        </Column>
      </View>
      <Stack gap="none" grow key={arrangement}>
        <Screen footer={footer}>
          {!roomy && call}
          {children}
          {!onLeavePractice && !props.placesOthersAlerts && <NeighboursInTrouble />}
        </Screen>
        <TapGuard />
      </Stack>
      {!cameByItself && <TapGuard />}
    </View>
  );
}

function PracticeMark({ onLeave }: { onLeave: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onLeave} role="button" style={styles.practice}>
      <Text centred maxFontSizeMultiplier={1.3} tone="onWarning" variant="action">
        {t("PRACTICE: nothing is sent")}
      </Text>
      <Text
        centred
        maxFontSizeMultiplier={1.3}
        style={styles.underlined}
        tone="onWarning"
        variant="secondary"
      >
        {t("Real emergency? Tap here")}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  pinned: { borderBottomWidth: 1, borderColor: colours.line },
  bar: { paddingRight: space.lg },
  back: {
    minWidth: target.emergency,
    minHeight: target.emergency,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  title: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  balanced: { paddingRight: target.emergency - space.lg },
  call: { paddingHorizontal: space.lg, paddingBottom: space.md },
  practice: {
    minHeight: target.emergency,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    backgroundColor: colours.warningFill,
  },
  underlined: { textDecorationLine: "underline" },
}));
