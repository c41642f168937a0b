import { useRef, useState } from "react";
import type { ViewProps } from "react-native";
import { DOUBLE_TAP_MS } from "@/ui/TapGuard";

/** Whether a finger is on the view that takes these props, or may be about to come down a second time. */
export function useTouching(): [touching: boolean, watch: ViewProps] {
  const [touching, setTouching] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function down(): void {
    clearTimeout(timer.current);
    setTouching(true);
  }

  function up(): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setTouching(false), DOUBLE_TAP_MS);
  }

  // A browser's mouse gives pointer events only, and a phone gives touch events only.
  return [touching, { onPointerDown: down, onTouchStart: down, onPointerUp: up, onTouchEnd: up }];
}
