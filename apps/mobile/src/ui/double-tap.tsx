import { type ReactNode, useEffect } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";
import { target } from "@/theme/scales";
import { DOUBLE_TAP_MS } from "./TapGuard";

type Tap = { pageX: number; pageY: number; timestamp: number };

/** How far a finger strays between the two touches. The middle of the next row is further. */
const REACH = target.normal / 2;

const useLastTap = create<Tap | null>(() => null);

function repeats(last: Tap, tap: Tap): boolean {
  const distance = Math.hypot(tap.pageX - last.pageX, tap.pageY - last.pageY);
  return distance < REACH && tap.timestamp - last.timestamp < DOUBLE_TAP_MS;
}

/** Makes a press handler after which the same spot takes no touch for a moment. */
export function oncePerTap(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    const { pageX = 0, pageY = 0, timestamp = NaN } = event?.nativeEvent ?? {};
    // A keyboard's press has no position.
    if (pageX !== 0 || pageY !== 0) {
      const tap = { pageX, pageY, timestamp };
      const last = useLastTap.getState();
      // A busy phone may take the second touch before it has drawn the shield.
      if (last && repeats(last, tap)) return;
      useLastTap.setState(tap, true);
    }
    onPress();
  };
}

/** Covers the spot that was just tapped, whatever has come to lie there: another button, a tab, a map. */
export function DoubleTapShield(): ReactNode {
  const tap = useLastTap();
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => useLastTap.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    tap && (
      <View aria-hidden style={styles.frame}>
        <View
          collapsable={false}
          style={[styles.spot, { left: tap.pageX - REACH, top: tap.pageY - REACH }]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  spot: { position: "absolute", width: 2 * REACH, height: 2 * REACH, userSelect: "none" },
});
