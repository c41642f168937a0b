import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

export const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for a moment after appearing, so that the second touch of a double tap
 * lands on nothing. A screen reader's and a keyboard's presses go past it.
 */
export function TapGuard(): ReactNode {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}
