import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, type PanGesture, PointerType } from "react-native-gesture-handler";
import { radius } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

/** Until a finger has gone this far, it may be a tap or a scroll. */
const SLACK = 12;
const DRAWER_WIDTH = 96;

/** A mouse does not swipe: letting go of it is a click on the row. */
function travelOf({ pointerType, translationX }: { pointerType: PointerType; translationX: number }): number {
  return pointerType === PointerType.MOUSE ? 0 : translationX;
}

type SwipeToDeleteProps = { name: string; onDelete: () => void; children: ReactNode };

/** A swipe to the left uncovers Delete, which then takes a tap. Offer a button too: a screen reader cannot swipe. */
export function SwipeToDelete({ name, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const [travel, setTravel] = useState(0);
  const uncoveredAt = (distance: number): number =>
    Math.max(0, Math.min(DRAWER_WIDTH, (open ? DRAWER_WIDTH : 0) - distance));
  const uncovered = uncoveredAt(travel);

  function swipe(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLACK, SLACK])
      .failOffsetY([-SLACK, SLACK])
      .onUpdate((event) => setTravel(travelOf(event)))
      .onEnd((event) => setOpen(uncoveredAt(travelOf(event)) > DRAWER_WIDTH / 2))
      .onFinalize(() => setTravel(0));
  }

  return (
    <GestureDetector gesture={swipe()} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {/* The row narrows, so that it still says what would be deleted. */}
        <Row gap="none" grow>
          {children}
        </Row>
        {uncovered > 0 && (
          <View style={[styles.drawer, { width: uncovered }]}>
            <Touchable
              aria-label={t("Delete {name}", { name })}
              onPress={onDelete}
              role="button"
              style={styles.action}
            >
              <Text maxFontSizeMultiplier={1.5} tone="danger" variant="action">
                {t("Delete")}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flex: 1, flexDirection: "row" },

  drawer: { overflow: "hidden", borderRadius: radius.button, backgroundColor: colours.dangerFill },
  action: { flex: 1, width: DRAWER_WIDTH, alignItems: "center", justifyContent: "center" },
}));
