import { type ReactNode, useLayoutEffect, useRef } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";
import { placeInList } from "@/device/accessibility/reading-order";

/** The `CellRendererComponent` of every FlashList. */
export function ListCell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactNode {
  const currentIndex = useRef<number>(undefined);
  useLayoutEffect(() => {
    currentIndex.current = index;
    return () => void (currentIndex.current = undefined);
  }, [index]);

  // A measurement may arrive after the list has shrunk, and FlashList then throws "not enough layouts".
  function passOnIfCurrent(event: LayoutChangeEvent): void {
    if (currentIndex.current === index) onLayout?.(event);
  }

  return <View {...view} {...placeInList(index)} onLayout={passOnIfCurrent} />;
}
