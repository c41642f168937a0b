import GripVertical from "lucide-react-native/icons/grip-vertical";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { radius, target } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "@/ui/Icon";

type DraggableRowsProps<Item> = {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  onMove: (item: Item, position: number) => void;
};

/** The index of a row dragged this far. It passes another row at that row's middle. */
function landingPlace(heights: number[], from: number, distance: number): number {
  const step = Math.sign(distance);
  let place = from;
  let left = Math.abs(distance);
  for (let next = heights[place + step]; next && left > next / 2; next = heights[place + step]) {
    left -= next;
    place += step;
  }
  return place;
}

/** Rows that are reordered by dragging their handles. Offer buttons too: a screen reader cannot drag. */
export function DraggableRows<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: DraggableRowsProps<Item>): ReactNode {
  const styles = useStyles();
  const [heightById, setHeightById] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ id: string; distance: number }>();
  const heights = items.map(({ id }) => heightById[id] ?? target.normal);
  const from = items.findIndex(({ id }) => id === drag?.id);
  const to = landingPlace(heights, from, drag?.distance ?? 0);

  function shiftOf(place: number): number {
    if (place === from) return drag?.distance ?? 0;
    const isPassed = place >= Math.min(from, to) && place <= Math.max(from, to);
    return isPassed ? Math.sign(from - to) * (heights[from] ?? 0) : 0;
  }

  function dragging(item: Item, place: number): ReturnType<typeof Gesture.Pan> {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onUpdate(({ translationY }) => setDrag({ id: item.id, distance: translationY }))
      .onEnd(({ translationY }, completed) => {
        const landing = landingPlace(heights, place, translationY);
        if (completed && landing !== place) onMove(item, landing);
      })
      .onFinalize(() => setDrag(undefined));
  }

  return (
    <GestureHandlerRootView style={styles.rows}>
      {items.map((item, place) => (
        <View
          key={item.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setHeightById((known) => ({ ...known, [item.id]: layout.height }))
          }
          style={[
            styles.row,
            place === from && styles.lifted,
            { transform: [{ translateY: shiftOf(place) }] },
          ]}
        >
          {renderItem(item)}
          <GestureDetector gesture={dragging(item, place)}>
            <View aria-hidden collapsable={false} style={styles.handle} testID="drag-handle">
              <Icon glyph={GripVertical} tone="muted" />
            </View>
          </GestureDetector>
        </View>
      ))}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colours) => ({
  // Without a style of its own, the root view would fill the screen.
  rows: { flexGrow: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  lifted: { zIndex: 1, backgroundColor: colours.selected, borderRadius: radius.card },
  handle: { width: target.normal, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
}));
