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
import { inertProps } from "./Touchable";

export type Layer = {
  id: string;
  label: string;
  content: ReactNode;
  urgent: boolean;
  /** Its screen is behind another. It stays mounted, so that a draft in it survives. */
  suspended: boolean;
  /** It has been closed and takes no input, but stays mounted for its exit animation. */
  leaving?: boolean;
  onDismiss?: () => void;
};

type Layers = {
  show: (layer: Layer) => void;
  startExit: (id: string) => void;
  remove: (id: string) => void;
};

type Motion = { reduced: boolean; leaving: boolean; onGone: () => void };

/** For the content of an overlay that `animatesOut`: once `leaving`, it must call `onGone`. */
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
    startExit: (id) => setOpen((all) => all.map((old) => (old.id === id ? { ...old, leaving: true } : old))),
    remove: (id) => setOpen((all) => all.filter((layer) => layer.id !== id)),
  }));

  const reduced = useReducedMotion();

  const stacked = [...open.filter((layer) => !layer.urgent), ...open.filter((layer) => layer.urgent)];
  const top = stacked.filter((layer) => !layer.suspended && !layer.leaving).at(-1);

  return (
    <LayersContext value={layers}>
      <View collapsable={false} style={styles.app} {...inertProps(top !== undefined)}>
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
  const { id, onDismiss, suspended, leaving = false } = layer;
  const motion = useMemo(
    () => ({ reduced, leaving, onGone: () => remove(id) }),
    [reduced, leaving, remove, id],
  );
  const inUse = !suspended && !leaving;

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
      style={[styles.layer, suspended && styles.suspended]}
      tabIndex={-1}
      {...inertProps(!onTop)}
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
  /** The children stay, inert, after it unmounts, until they call `onGone` from `MotionContext`. */
  animatesOut?: boolean;
  /** Called by Android's back button and by Escape. */
  onDismiss?: () => void;
};

/** Covers the whole app while mounted. Its children see the app's providers and navigation, but no context of the screen's own. */
export function Overlay({
  label,
  children,
  urgent = false,
  animatesOut,
  onDismiss,
}: OverlayProps): ReactNode {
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
  const suspended = useSyncExternalStore(watchFocus, () => navigation?.isFocused() === false);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    layers.show({ id, label, content, urgent: urgent || insideUrgent, suspended, onDismiss });
  }, [layers, id, label, children, urgent, insideUrgent, suspended, onDismiss, navigation, route]);
  useLayoutEffect(
    () => () => (animatesOut ? layers.startExit(id) : layers.remove(id)),
    [layers, id, animatesOut],
  );

  return null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { position: "absolute", inset: 0, overflow: "hidden", outlineWidth: 0 },
  suspended: { display: "none" },
});
