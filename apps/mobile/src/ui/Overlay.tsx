import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import { StyleSheet, View } from "react-native";
import { captureBackPress } from "@/device/lifecycle/back-press";
import { takeFocus } from "@/device/accessibility/focus";
import { useReducedMotion } from "@/device/accessibility/reduced-motion";
import { outOfReach } from "./Touchable";

export type Layer = {
  id: string;
  label: string;
  content: ReactNode;
  urgent: boolean;
  /** Its screen is behind another. It stays mounted, so that a draft in it survives. */
  parked: boolean;
  /** It has been closed, and is only a picture until its content has moved out of sight. */
  leaving?: boolean;
  onDismiss?: () => void;
};

type Layers = {
  show: (layer: Layer) => void;
  seeOut: (id: string) => void;
  remove: (id: string) => void;
};

type Motion = { reduced: boolean; leaving: boolean; onGone: () => void };

/** For the content of an overlay that `movesOut`: once `leaving`, it must call `onGone`. */
export const MotionContext = createContext<Motion>({ reduced: false, leaving: false, onGone: () => {} });

const LayersContext = createContext<Layers | null>(null);

/** True inside an urgent layer, so that what it opens comes above it. */
export const UrgentContext = createContext(false);

export function useLayers(): Layers {
  const layers = useContext(LayersContext);
  if (!layers) throw new Error("Overlays need an OverlayHost above them.");
  return layers;
}

/**
 * Draws sheets, dialogs and takeovers over the app, in one tree. Native modals would not do:
 * iOS shows only one at a time, and an alert must be able to cover any of them.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<Layer[]>([]);
  const [layers] = useState<Layers>(() => ({
    show: (layer) =>
      setOpen((all) =>
        all.some(({ id }) => id === layer.id)
          ? all.map((old) => (old.id === layer.id ? layer : old))
          : [...all, layer],
      ),
    seeOut: (id) => setOpen((all) => all.map((old) => (old.id === id ? { ...old, leaving: true } : old))),
    remove: (id) => setOpen((all) => all.filter((layer) => layer.id !== id)),
  }));

  const reduced = useReducedMotion();

  const stacked = [...open.filter((layer) => !layer.urgent), ...open.filter((layer) => layer.urgent)];
  const top = stacked.filter((layer) => !layer.parked && !layer.leaving).at(-1);

  return (
    <LayersContext value={layers}>
      <View collapsable={false} style={styles.app} {...outOfReach(top !== undefined)}>
        {children}
      </View>
      {stacked.map((layer) => (
        <LayerView key={layer.id} layer={layer} onTop={layer === top} reduced={reduced} />
      ))}
    </LayersContext>
  );
}

function LayerView({ layer, onTop, reduced }: { layer: Layer; onTop: boolean; reduced: boolean }): ReactNode {
  const view = useRef<View>(null);
  const { remove } = useLayers();
  const { id, onDismiss, parked, leaving = false } = layer;
  const motion = useMemo(
    () => ({ reduced, leaving, onGone: () => remove(id) }),
    [reduced, leaving, remove, id],
  );
  const inUse = !parked && !leaving;

  useEffect(() => (inUse && view.current ? takeFocus(view.current) : undefined), [inUse]);
  useEffect(() => (onTop ? captureBackPress(() => onDismiss?.()) : undefined), [onTop, onDismiss]);

  return (
    <View
      aria-label={layer.label}
      aria-modal={onTop}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      ref={view}
      role="dialog"
      style={[styles.layer, parked && styles.parked]}
      tabIndex={-1}
      {...outOfReach(!onTop)}
    >
      <UrgentContext value={layer.urgent}>
        <MotionContext value={motion}>{layer.content}</MotionContext>
      </UrgentContext>
    </View>
  );
}

type OverlayProps = {
  /** Names the layer to a screen reader. */
  label: string;
  children: ReactNode;
  /** Above every sheet and dialog: for an incoming alert. */
  urgent?: boolean;
  /** The children stay after it is unmounted, out of reach, until they are done with `MotionContext`. */
  movesOut?: boolean;
  /** Called by Android's back button and by Escape. */
  onDismiss?: () => void;
};

/** Covers the whole app while mounted. Its children see the app's providers and navigation, but no context of the screen's own. */
export function Overlay({ label, children, urgent = false, movesOut, onDismiss }: OverlayProps): ReactNode {
  const id = useId();
  const layers = useLayers();
  const insideUrgent = useContext(UrgentContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  const watchFocus = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener("focus", onChange), navigation?.addListener("blur", onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const parked = useSyncExternalStore(watchFocus, () => navigation?.isFocused() === false);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    layers.show({ id, label, content, urgent: urgent || insideUrgent, parked, onDismiss });
  }, [layers, id, label, children, urgent, insideUrgent, parked, onDismiss, navigation, route]);
  useLayoutEffect(() => () => (movesOut ? layers.seeOut(id) : layers.remove(id)), [layers, id, movesOut]);

  return null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { position: "absolute", inset: 0, overflow: "hidden", outlineWidth: 0 },
  parked: { display: "none" },
});
