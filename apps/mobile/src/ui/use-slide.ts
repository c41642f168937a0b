import { useContext, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from "react";
import { Animated, Easing, type GestureResponderHandlers, PanResponder, Platform } from "react-native";
import { space } from "@/theme/scales";
import { MotionContext } from "./Overlay";

const DISMISS_DRAG = 120;
const useNativeDriver = Platform.OS !== "web";
const slideIn = { toValue: 0, duration: 300, easing: Easing.out(Easing.cubic), useNativeDriver };
const slideOut = { duration: 250, easing: Easing.in(Easing.cubic), useNativeDriver };

type Slide = { offset: Animated.Value; dragHandlers: GestureResponderHandlers };

/** How far down a sheet is as it opens, is dragged and closes. At `distance` it is out of sight. */
export function useSlide(distance: number, onClose: () => void): Slide {
  const { reduced, leaving, onGone } = useContext(MotionContext);
  const [offset] = useState(() => new Animated.Value(reduced ? 0 : distance));

  const leave = useEffectEvent((): void => {
    if (reduced) onGone();
    else Animated.timing(offset, { ...slideOut, toValue: distance }).start(onGone);
  });
  useEffect(() => Animated.timing(offset, slideIn).start(), [offset]);
  useLayoutEffect(() => (leaving ? leave() : undefined), [leaving]);

  const drag = useMemo(() => {
    const settle = (): void => (reduced ? offset.setValue(0) : Animated.timing(offset, slideIn).start());
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dy }) => dy > space.sm,
      onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_event, { dy }) => {
        // It goes back even when it is told to close, since its owner may first ask about a draft.
        settle();
        if (dy > DISMISS_DRAG) onClose();
      },
    });
  }, [offset, reduced, onClose]);

  return { offset, dragHandlers: drag.panHandlers };
}
